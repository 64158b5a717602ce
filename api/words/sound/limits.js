// What is set by reading the lists, not fitted: a writer's choices say what to show, but not what to keep out.
// Costs are in the points of weights.js.

/** Where a list of near rhymes ends. Three values are for tails of one, two, and three or more syllables. */
export const LIMITS = {
  /** The greatest distance between tails. */
  furthest: [520, 600, 700],
  furthestConsonant: 620,
  /** Past this distance, rhymes share only their vowels. */
  close: [300, 300, 150],
  /** Past this cost a word is too obscure for anything but a perfect rhyme. */
  obscure: 800,
  /** Past these costs a near rhyme is both remote and rare. */
  ceiling: [900, 1020, 1020],
  /** A filter leaves so few words that rarer ones are welcome. */
  filterAllowance: 150,
};

/** The one of three values that is for a tail. */
export const limitFor = (values, { syllables }) => values[Math.min(syllables.length, values.length) - 1];

/** How much the consonants between vowels count in a tail of three syllables or two beats, where vowels carry the rhyme. */
export const LONG_TAIL_SHARE = 0.25;

/** An unlike vowel after the stress, weak (echo, better) or full (echo, decade). Singers bend these, but a list cannot. */
export const UNLIKE_VOWEL_COSTS = { weak: 470, full: 300 };

/** What keeps a weaker reason for a rhyme behind a stronger one. */
export const HANDICAPS = {
  otherReading: 60,
  rarerPronunciation: 200,
  // A word is common in its usual reading, which says little for another: youth, miNUTE.
  looseOtherReading: [80, 0],
  laterStress: 500,
  // A query with two beats wants both answered (sunrise, sunshine).
  bothBeats: -120,
  inflectedPerfect: [70, 0],
  droppedSyllable: 80,
  // For a query that keeps its own g.
  droppedG: 200,
  // A word that differs by one close sound (sun, some) comes to mind first, and most of all if only in voice (bug, buck).
  minimalPair: -50,
  voicingTwin: -270,
  sameStem: 150,
};

/**
 * What each further row of one kind costs, so that none crowds out the rest. Poets leave the beat
 * for one syllable (love, prove) or a light ending (memory, free), but hardly ever for two (fashion, station).
 */
export const CROWDING_COSTS = {
  consonant: [3, 30, 30],
  weakEnding: [3, 100, 12],
  otherAccent: [10],
};
