// What `npm run fit` learns about the words that writers end a line on. It rewrites the numbers in this file.

/** Points for each unit of a trait in usability.js. */
export const TRAIT_COSTS = {
  rarity: 100,
  rank: 0,
  spokenRarity: 0,
  midSentence: 0,
  breadth: -8,
  endings: -25,
  senses: 0,
  syllables: 42,
  letters: 0,
  imagery: -50,
  feeling: 0,
  isAdverb: -45,
  isVerb: 0,
  isAdjective: 0,
  isPrefixed: -30,
  isPast: 35,
  isPlural: 0,
  isParticiple: 0,
  isCompound: 0,
  missingSources: 30,
  isOpening: 280,
  isLinking: 100,
};
