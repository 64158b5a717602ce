// The one rule for the order of a word's senses, in the thesaurus and in the definitions.
import sumBy from 'lodash/sumBy.js';
import { PARTS_OF_SPEECH } from '../../../api/lexicon/parts-of-speech.js';
import { readDataLines } from './data-lines.js';
import { nearWordsOf } from './near-words.js';
import { linkedSynsets } from './wordnet.js';

const FACTORS = { slang: 0.15, sexual: 0.1, offensive: 0.05, technical: 0.6, example: 1.2 };
// A sense that a synonym group stands for is in everyday use, whatever the corpus says.
const GROUP_USES = 1.5;
const GROUP_SHARE = 0.12;
// Each sense that data/main-senses.txt lists for a word is this much rarer than the one before.
const MAIN_SENSE_STEP = 0.7;
const LEAST_MAIN_WEIGHT = 3;
// The weight of a word class that only the groups know.
const UNDEFINED_WEIGHT = 0.5;

/** WordNet orders the senses that its corpus lacks by chance, so other signs of use are counted. */
function guessedUses({ synset, number, term }, mobyWords) {
  let nearness = 0;
  if (mobyWords) {
    for (const [word, strength] of nearWordsOf(synset))
      if (word !== term.lemma.text && strength > 1 && mobyWords.has(word)) nearness += strength;
  }
  const offshoots = linkedSynsets(synset, 'narrower', 'derived', 'part').length;
  const signs = (1 + Math.log1p(nearness) / 2) * (1 + Math.log1p(offshoots) / 3);
  return (signs * (synset.examples.length > 0 ? FACTORS.example : 1)) / (1 + number);
}

function weightOf(sense, mobyWords) {
  const { count, synset } = sense;
  const factors = [
    synset.isSlang && count < 2 && FACTORS.slang,
    synset.isSexual && FACTORS.sexual,
    synset.isOffensive && FACTORS.offensive,
    synset.isTechnical && FACTORS.technical,
  ];
  return factors.reduce((weight, factor) => weight * (factor || 1), count + guessedUses(sense, mobyWords));
}

function liftGroupSenses({ senses, groups }) {
  const most = Math.max(...senses.map(({ weight }) => weight));
  for (const sense of new Set(groups.filter(({ isCore }) => isCore).map(({ sense }) => sense))) {
    if (sense && !sense.synset.isSexual) sense.weight = Math.max(sense.weight + GROUP_USES, GROUP_SHARE * most);
  }
}

/** A line is `word | class: words of a definition | …`, and puts those senses first, in that order. */
function liftMainSenses(lemmas) {
  for (const line of readDataLines('main-senses.txt')) {
    const [word, ...listed] = line.split(' | ');
    const senses = lemmas.get(word)?.terms.flatMap((term) => term.senses) ?? [];
    const most = Math.max(LEAST_MAIN_WEIGHT, ...senses.map(({ weight }) => weight));
    listed.forEach((item, at) => {
      const [, name, words] = item.match(/^(\w+): (.*)/);
      const sense = senses.find(
        ({ synset }) => PARTS_OF_SPEECH[synset.part].startsWith(name) && synset.definition.includes(words),
      );
      if (!sense) throw new Error(`main-senses.txt names a sense that "${word}" lacks: ${item}`);
      sense.weight = most / MAIN_SENSE_STEP ** (listed.length - at);
    });
  }
}

/** Sets the `weight` of every sense, term and lemma, and sorts each term's senses by it. */
export function weighSenses(lemmas, moby) {
  for (const { text, terms } of lemmas.values()) {
    const hasChoice = terms.some(({ senses }) => senses.length > 1);
    const mobyWords = hasChoice && moby.has(text) ? new Set(moby.get(text).split(',')) : undefined;
    for (const term of terms) {
      for (const sense of term.senses) sense.weight = weightOf(sense, mobyWords);
      liftGroupSenses(term);
    }
  }
  liftMainSenses(lemmas);
  for (const lemma of lemmas.values()) {
    for (const term of lemma.terms) {
      term.senses.sort((a, b) => b.weight - a.weight);
      term.weight = term.senses.length > 0 ? sumBy(term.senses, 'weight') : UNDEFINED_WEIGHT;
    }
    lemma.weight = sumBy(lemma.terms, 'weight');
  }
}
