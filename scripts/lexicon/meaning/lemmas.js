import sumBy from 'lodash/sumBy.js';
import { isSlur } from '../../../api/text/offensive.js';
import { ADJECTIVE, ADVERB, INFLECTIONS, NOUN, VERB } from '../../../api/lexicon/parts-of-speech.js';
import { PASTS_BY_SENSE, formTakesSense } from '../../../api/words/sense-forms.js';
import { inflect } from './inflect.js';

/** Roughly what share of a word's uses each inflection takes. */
const INFLECTION_SHARES = {
  plural: 0.3,
  thirdPerson: 0.08,
  past: 0.3,
  pastParticiple: 0.15,
  presentParticiple: 0.12,
  comparative: 0.08,
  superlative: 0.05,
};
const RAREST_PHRASE_WORD = 15000;
const LEAST_PAIR_USES = 4;

/** How much a sense is used: its count in the tagged corpus, with WordNet's order standing in where that is silent. */
export const weightOfSense = ({ count, number }) => count + 1 / number;

/** The word of a phrase that inflects ("gave up", "love songs"), if any. */
function inflectingWordOf(text, part) {
  const words = text.split(' ');
  if (words.length === 1) return text;
  if (part === VERB) return words[0];
  return part === NOUN && words.length === 2 ? words[1] : undefined;
}

/** How often WordNet's own text uses each of its two-word entries: the only sign that "ice cream" is an everyday one. */
function countPairUses({ synsets, sensesOf }) {
  const uses = new Map();
  for (const { definition, examples } of synsets) {
    const words = [definition, ...examples].join(' . ').split(/[^a-z.]+/);
    for (let at = 1; at < words.length; at++) {
      if (words[at - 1].length < 3 || words[at].length < 3) continue;
      const pair = `${words[at - 1]} ${words[at]}`;
      if (sensesOf.has(pair)) uses.set(pair, (uses.get(pair) ?? 0) + 1);
    }
  }
  return uses;
}

/**
 * The dictionary forms that the thesaurus and the definitions are built on, each in its listed spelling.
 *
 * A lemma is `{ text, id, rank, terms, weight }`, with `id` set for offered words. A term is a lemma in one word
 * class: `{ lemma, part, senses, groups, weight, forms }`, where `forms` holds the spellings for each of its INFLECTIONS.
 */
export function buildLemmas(words, wordNet, mobyHeadwords) {
  const { sensesOf } = wordNet;
  const pairUses = countPairUses(wordNet);
  const isPlainPhrase = (text) => text.split(/[ -]/).every((word) => words.rankOf(word) < RAREST_PHRASE_WORD);
  function isWorthKeeping(text, senses) {
    if (!/[ -]/.test(text)) {
      return (
        words.isOffered(text) ||
        (words.isKnown(text) && isSlur(text)) ||
        (mobyHeadwords.has(text) && /^[a-z]{4,}$/.test(text))
      );
    }
    if (words.isOffered(text)) return true;
    if (!isPlainPhrase(text)) return false;
    if (mobyHeadwords.has(text) || pairUses.get(text) >= LEAST_PAIR_USES) return true;
    return senses.some(({ synset, count }) => count > 1 || synset.part === VERB);
  }

  const lemmas = new Map();
  function termFor(text, part) {
    if (!lemmas.has(text)) {
      lemmas.set(text, { text, id: words.offeredIdOf(text), rank: words.rankOf(text), terms: [], weight: 0 });
    }
    const lemma = lemmas.get(text);
    let term = lemma.terms.find((candidate) => candidate.part === part);
    if (!term) lemma.terms.push((term = { lemma, part, senses: [], groups: [], weight: 0, forms: [] }));
    return term;
  }

  for (const [spelling, allSenses] of sensesOf) {
    const text = words.listedSpellingOf(spelling);
    const senses = allSenses.filter((sense) => !sense.isName);
    if (!isWorthKeeping(text, senses)) continue;
    for (const sense of senses) {
      const term = termFor(text, sense.synset.part);
      const twin = term.senses.find(({ synset }) => synset === sense.synset);
      const { synset, count, number } = sense;
      const use = { count, number, weight: weightOfSense(sense) };
      if (!twin) term.senses.push({ term, synset, spelling, ...use });
      else if (use.weight > twin.weight) Object.assign(twin, use);
    }
  }

  const mobyOnly = [...mobyHeadwords].filter(
    (text) => !lemmas.has(text) && (/[ -]/.test(text) ? isPlainPhrase(text) : words.isOffered(text)),
  );
  return { lemmas, mobyOnly, termFor };
}

/** The senses that a term can have in one of its forms: "lied" is never "was lying down". */
export const sensesOfForm = (term, form) =>
  term.senses.filter(({ synset }) => formTakesSense(form, term.lemma.text, synset.id));

const weightOfForm = (term, form) =>
  PASTS_BY_SENSE.includes(form) ? sumBy(sensesOfForm(term, form), 'weight') : term.weight;

/** Gives a lemma's terms their `forms`. */
export function inflectLemma(lemma, isWord) {
  for (const term of lemma.terms) {
    const word = inflectingWordOf(lemma.text, term.part);
    // An adverb that is also an adjective (fast) would only repeat that adjective's forms.
    const isRepeat = term.part === ADVERB && lemma.terms.some(({ part }) => part === ADJECTIVE);
    if (word && !isRepeat) term.forms = inflect(word, term.part, isWord);
  }
}

/**
 * Maps each inflected word to the ways of reading it, likeliest first: `{ term, slot, share }`. What the shares leave
 * of 1 belongs to the word as a lemma of its own ("saw" is mostly "see", but also a tool).
 */
export function buildReadings(lemmas) {
  const readingsOf = new Map();
  for (const lemma of lemmas.values()) {
    if (lemma.text.includes(' ')) continue;
    for (const term of lemma.terms) {
      term.forms.forEach((spellings, slot) => {
        for (const form of spellings.filter((spelling) => spelling !== lemma.text)) {
          if (!readingsOf.has(form)) readingsOf.set(form, []);
          const weight = weightOfForm(term, form) * INFLECTION_SHARES[INFLECTIONS[term.part][slot]];
          const sameTerm = readingsOf.get(form).find((reading) => reading.term === term);
          if (sameTerm) sameTerm.weight += weight;
          else readingsOf.get(form).push({ term, slot, weight });
        }
      });
    }
  }
  for (const [form, readings] of readingsOf) {
    const total = readings.reduce((sum, { weight }) => sum + weight, lemmas.get(form)?.weight ?? 0);
    for (const reading of readings) reading.share = reading.weight / total;
    readings.sort((a, b) => b.share - a.share);
  }
  return readingsOf;
}
