// How usable a word is at the end of a line, as a cost in the engine's points.
import maxBy from 'lodash/maxBy.js';
import mean from 'lodash/mean.js';
import sumBy from 'lodash/sumBy.js';

import { ADJECTIVE, ADVERB, VERB } from '../../../api/lexicon/parts-of-speech.js';
import { countSyllables, stressPatternOf } from '../../../api/lexicon/phones.js';
import { weightOfSense } from '../meaning/lemmas.js';
import { TRAIT_COSTS, VERSE_TRAIT_COSTS } from './usability-weights.js';
import { LINKING_WORDS, NOISES, OPENING_WORDS } from './word-classes.js';

/** The fit sees only ordinary dictionary words, so it cannot say what these should cost. */
const MARK_COSTS = {
  isProper: 120,
  isSlang: 120,
  isClinical: 250,
  isNoise: 200,
  isOpening: 150,
  isLinking: 100,
  dropsG: 60,
};

// Costs are shifted so that the commonest words average this, and a limit means the same after any fit.
const FAMILIAR_COST = 250;
const FAMILIAR_WORDS = 1000;

// WordNet's fields for what songs and poems are about: qualities, the body, nature, states, motion and weather.
const IMAGERY_FIELDS = [7, 8, 11, 17, 19, 22, 26, 28, 29, 38, 43];
const FEELING_FIELDS = [12, 37];
// WordNet and Moby leave out the words of grammar, which are all commoner than this.
const GRAMMAR_WORDS = 300;
// Below, away, despair: the iambs that verse is built from.
const WEAK_PREFIX = /^(?:a|be|de|dis|re|un)/;
// The ranking marks down words that are also names (buck, grace), but songs use them freely.
const RAREST_SONG_WORD = 4000;
const UNHEARD = { perMillion: 0, endShare: 0.08 };

const shareIn = (fields, senses) =>
  sumBy(senses, (sense) => (fields.includes(sense.synset.field) ? weightOfSense(sense) : 0)) /
  (sumBy(senses, weightOfSense) || 1);

/** What TRAIT_COSTS prices. */
export function traitsOf({ word, id, stem, pronunciations }, { lemmaOf, wordNet, evidence, wordUse }) {
  const lemma = lemmaOf.get(word) ?? word;
  const senses = wordNet.sensesOf.get(lemma)?.filter(({ isName }) => !isName) ?? [];
  const part = maxBy(senses, 'count')?.synset.part;
  const breadth = evidence.breadth.get(lemma) ?? 0;
  const lemmaEndings = lemma === word ? 0 : (evidence.endings.get(lemma) ?? 0);
  const { perMillion, endShare } = wordUse.get(word) ?? UNHEARD;
  const { pop, rap, verse } = evidence.stocks;
  const rank = pop.has(word) || rap.has(word) ? Math.min(id, RAREST_SONG_WORD) : id;
  // The commonest words are about equally familiar, so rarity only starts to tell past them.
  const rarity = Math.log1p(rank / FAMILIAR_WORDS);
  // Fewer words rhyme over several syllables, so writers reach further for them.
  const hasLongTail = !stressPatternOf(pronunciations[0]).endsWith('1');
  return {
    rarity,
    longTailRarity: hasLongTail ? rarity : 0,
    isLongSongWord: hasLongTail && (pop.has(word) || rap.has(word)),
    isLongInflection: hasLongTail && lemma !== word,
    rank: Math.log1p(rank / 100),
    spokenRarity: -Math.log(Math.min(perMillion, 300) + 0.3),
    midSentence: -Math.log(endShare + 0.01),
    breadth: Math.log1p(breadth / 10),
    endings: Math.log1p((evidence.endings.get(word) ?? 0) + lemmaEndings / 10),
    senses: Math.log1p(senses.length),
    syllables: countSyllables(pronunciations[0]) - 1,
    letters: word.length,
    imagery: shareIn(IMAGERY_FIELDS, senses),
    feeling: shareIn(FEELING_FIELDS, senses),
    isAdverb: part === ADVERB && !word.endsWith('ly'),
    isVerb: part === VERB,
    isAdjective: part === ADJECTIVE,
    isPrefixed: WEAK_PREFIX.test(word) && stressPatternOf(pronunciations[0]) === '01',
    isPast: lemma !== word && word.endsWith('ed'),
    isPlural: lemma !== word && word.endsWith('s'),
    isParticiple: lemma !== word && word.endsWith('ing'),
    isCompound: stem !== lemma,
    isPopWord: pop.has(word),
    isRapWord: rap.has(word),
    isVerseWord: verse.has(word),
    inflectsSongWord: lemma !== word && !pop.has(word) && !rap.has(word) && (pop.has(lemma) || rap.has(lemma)),
    inflectsVerseWord: lemma !== word && !verse.has(word) && verse.has(lemma),
    missingSources: id > GRAMMAR_WORDS ? (senses.length === 0) + !evidence.headwords.has(lemma) + (breadth === 0) : 0,
    anyWord: 1,
  };
}

const priceOf = (amounts, costs) => sumBy(Object.keys(costs), (name) => costs[name] * (amounts[name] ?? 0));

const marksOf = (word) => ({
  ...word,
  isNoise: NOISES.has(word.word),
  isOpening: OPENING_WORDS.has(word.word),
  isLinking: LINKING_WORDS.has(word.word),
  dropsG: word.fullForm !== undefined,
});

/** Words with `traits`, each with its `cost` in song and its `verseCost`. */
export function priceWords(words) {
  const songCosts = words.map((word) => priceOf(word.traits, TRAIT_COSTS) + priceOf(marksOf(word), MARK_COSTS));
  const shift = FAMILIAR_COST - mean(songCosts.slice(0, FAMILIAR_WORDS));
  return words.map((word) => {
    const cost = songCosts[word.id] + shift;
    return { ...word, cost, verseCost: cost + priceOf(word.traits, VERSE_TRAIT_COSTS) };
  });
}
