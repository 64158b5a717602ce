// What is set by reading the lists, not fitted: a writer's choices say what to show, but not what to keep out.
// Costs are in the points of weights.js.

/** Where a list of near rhymes ends. Three values are for tails of one, two, and three or more syllables. */
export const LIMITS = {
  /** The greatest distance between tails. */
  furthest: [520, 600, 600],
  furthestConsonant: 620,
  /** Past this distance, rhymes share only their vowels. */
  close: [300, 300, 150],
  /** Past this cost a word is too obscure for anything but a perfect rhyme. */
  obscure: 800,
  /** Past these costs a near rhyme is both remote and rare. */
  ceiling: [900, 1020, 1020],
};

/** The one of three values that is for a tail. */
export const limitFor = (values, { syllables }) => values[Math.min(syllables.length, values.length) - 1];

/** What keeps a weaker reason for a rhyme behind a stronger one. */
export const HANDICAPS = {
  otherReading: 60,
  rarerPronunciation: 200,
  laterStress: 500,
  inflectedPerfect: 70,
  droppedSyllable: 80,
  // For a query that keeps its own g.
  droppedG: 200,
  // A word that differs by one close sound (bug, buck) is the first that a writer thinks of.
  minimalPair: -100,
  sameStem: 150,
};

/** What each further row from one stem, or of one kind, costs, so that none crowds out the rest. */
export const CROWDING_COSTS = {
  stem: 15,
  consonant: 3,
  weakEnding: 3,
  otherAccent: 10,
};
