// How usable a word is at the end of a line, as a cost in the engine's points.
import { countSyllables } from '../../../api/words/phones.js';
import { LINKING_WORDS, NOISES, OPENING_WORDS } from './word-classes.js';

const BASE_COST = 150;

/** Points for each unit of a trait. */
const TRAIT_COSTS = {
  rarity: 90,
  breadth: -8,
  endings: -25,
  syllables: 18,
  isPast: 35,
  isUndefined: 60,
  isOpening: 300,
  isLinking: 130,
  isNoise: 180,
};

// The few hundred commonest words are about equally familiar, and WordNet leaves out those that are grammar.
const EVERYDAY_WORDS = 300;

function traitsOf({ word, id, pronunciations }, { lemmaOf, wordNet, evidence }) {
  const lemma = lemmaOf.get(word) ?? word;
  return {
    rarity: Math.log1p(id / EVERYDAY_WORDS),
    breadth: Math.log1p((evidence.breadth.get(lemma) ?? 0) / 10),
    endings: Math.log1p(evidence.endings.get(word) ?? 0),
    syllables: countSyllables(pronunciations[0]) - 1,
    isPast: lemma !== word && word.endsWith('ed'),
    isUndefined: id > EVERYDAY_WORDS && !wordNet.sensesOf.get(lemma)?.some(({ isName }) => !isName),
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
