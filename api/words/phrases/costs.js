// Every cost is in points, and lower ranks first. A phrase's own oddness, from 0 to about 500, is added to them.

/** What it costs to hear one consonant in place of another, as distance.js reckons it. */
export const CONSONANT_COSTS = { voicing: 50, place: 45, nasalPlace: 25, manner: 70, sonority: 40 };

/** What it costs for a syllable to differ from the query's. */
export const SYLLABLE_COSTS = {
  anyChange: 70,
  // For each consonant more or fewer, and for a syllable that only one side closes.
  extraConsonant: 25,
  openSyllable: 110,
  // A word that rhymes may be followed by any other: top spot, pop shot.
  otherOnset: 10,
  // But inside a word the next sound is heard as part of the rhyme: highway, my way before my day.
  otherInnerOnset: 70,
  otherVowel: 50,
  otherStress: 110,
  // For a phrase in which every syllable rhymes: let it go, let it show.
  wholeRhyme: -150,
};

/** How much the consonants after a vowel count, by where it is. */
export const RUN_SHARES = { lastBeat: 1, earlierBeat: 0.7, weakEnd: 0.6, weakInside: 0.25 };

/** What a span of the query costs or earns. */
export const SPAN_COSTS = {
  extraSyllable: -110,
  weakOpener: 130,
  lastWordOnly: 120,
  otherReading: 200,
  // A last word said in its second weak way: "you" as "ya".
  slurredEnding: 60,
  // A phrase that starts before the span, so that only its end rhymes.
  longerPhrase: 150,
};

/** What each further phrase costs that starts or ends with the same word, or does both, or ends in a pronoun. */
export const CROWDING_COSTS = { firstWord: 45, lastWord: 40, bothWords: 120, leaningEnd: 45, mostUses: 7 };

/**
 * How phrases share a list with single words. The first may stand at `firstPlace`, each further one at least `gap`
 * later (or `laterGap`, past the first screen), and none before its cost has fallen due at `pointsPerPlace` past
 * `freeCost`. None costs more than `ceiling`.
 */
export const SHARES = {
  // Few single words answer both beats of "top spot".
  endsOnBeat: {
    perfect: { firstPlace: 0, gap: 2, freeCost: 250, pointsPerPlace: 6, ceiling: 600 },
    near: { firstPlace: 0, gap: 1.2, laterGap: 2, freeCost: 450, pointsPerPlace: 6, ceiling: 620 },
  },
  // Many answer "check it".
  leans: {
    perfect: { firstPlace: 0, gap: 1.4, freeCost: 250, pointsPerPlace: 6, ceiling: 600 },
    near: { firstPlace: 1, gap: 5, freeCost: 300, pointsPerPlace: 4, ceiling: 550 },
  },
  word: {
    perfect: { firstPlace: 3, gap: 5, freeCost: 150, pointsPerPlace: 8, ceiling: 500 },
    near: { firstPlace: 8, gap: 9, laterGap: 14, freeCost: 300, pointsPerPlace: 8, ceiling: 550 },
  },
};
