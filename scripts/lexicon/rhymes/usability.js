// How usable a word is at the end of a line, as a cost in the engine's points.
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';

import { ADVERB } from '../../../api/lexicon/parts-of-speech.js';
import { countSyllables, stressPatternOf } from '../../../api/lexicon/phones.js';
import { weightOfSense } from '../meaning/lemmas.js';
import { LINKING_WORDS, NOISES, OPENING_WORDS } from './word-classes.js';

const BASE_COST = 230;

/** Points for each unit of a trait. */
const TRAIT_COSTS = {
  rarity: 100,
  breadth: -8,
  endings: -25,
  syllables: 42,
  imagery: -50,
  isAdverb: -45,
  isPrefixed: -30,
  isPast: 35,
  missingSources: 30,
  isProper: 100,
  isOpening: 280,
  isLinking: 100,
  isNoise: 110,
};

// WordNet's fields for what songs and poems are about: qualities, the body, feelings, nature, states, motion, weather.
const IMAGERY_FIELDS = [7, 8, 11, 12, 17, 19, 22, 26, 28, 29, 37, 38, 43];
// The commonest words are about equally familiar, so rarity only starts to tell past this rank.
const FAMILIAR_WORDS = 1000;
// WordNet and Moby leave out the words of grammar, which are all commoner than this.
const GRAMMAR_WORDS = 300;
// Below, away, despair: the iambs that verse is built from.
const WEAK_PREFIX = /^(?:a|be|de|dis|re|un)/;

function traitsOf({ word, id, pronunciations, isProper = false }, { lemmaOf, wordNet, evidence }) {
  const lemma = lemmaOf.get(word) ?? word;
  const senses = wordNet.sensesOf.get(lemma)?.filter(({ isName }) => !isName) ?? [];
  const mainSynset = maxBy(senses, 'count')?.synset;
  const breadth = evidence.breadth.get(lemma) ?? 0;
  const lemmaEndings = lemma === word ? 0 : (evidence.endings.get(lemma) ?? 0);
  return {
    rarity: Math.log1p(id / FAMILIAR_WORDS),
    breadth: Math.log1p(breadth / 10),
    endings: Math.log1p((evidence.endings.get(word) ?? 0) + lemmaEndings / 10),
    syllables: countSyllables(pronunciations[0]) - 1,
    imagery:
      sumBy(
        senses.filter(({ synset }) => IMAGERY_FIELDS.includes(synset.field)),
        weightOfSense,
      ) / (sumBy(senses, weightOfSense) || 1),
    isAdverb: mainSynset?.part === ADVERB && !word.endsWith('ly'),
    isPrefixed: WEAK_PREFIX.test(word) && stressPatternOf(pronunciations[0]) === '01',
    isPast: lemma !== word && word.endsWith('ed'),
    missingSources: id > GRAMMAR_WORDS ? !mainSynset + !evidence.headwords.has(lemma) + (breadth === 0) : 0,
    isProper,
    isOpening: OPENING_WORDS.has(word),
    isLinking: LINKING_WORDS.has(word),
    isNoise: NOISES.has(word),
  };
}

export const usabilityCostOf = (entry, sources) =>
  Object.entries(traitsOf(entry, sources)).reduce(
    (cost, [name, amount]) => cost + TRAIT_COSTS[name] * amount,
    BASE_COST,
  );
