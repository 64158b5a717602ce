// Every cost is in points, and lower ranks first. 100 points is about e times less likely to be a writer's choice.

/** What it costs to swap, add or drop one sound. */
export const SOUND_COSTS = {
  voicing: 110,
  place: 110,
  manner: 130,
  sonority: 70,
  vowelChange: 230,
  vowelStep: 60,
  accentVowel: 130,
  weakVowel: 110,
  gap: 240,
  suffixGap: 130,
  accentGap: 130,
};

/** How much each part of a tail counts, in percent of its stressed vowel. */
export const TAIL_SHARES = {
  innerConsonants: 65,
  weakVowel: 70,
  weakCoda: 55,
  // Past this many points, consonants are simply different and only the vowel carries the rhyme.
  knee: 300,
  pastKnee: 40,
};

/** Costs and rewards of a pair of words, beyond the distance between their tails. */
export const PAIR_COSTS = {
  extraSyllable: 450,
  secondaryStress: 60,
  lightEnding: 230,
  weakEnding: 380,
  rarerPronunciation: 120,
  repeatedOnset: 90,
  syllableDifference: 30,
  leadVowel: -70,
  eyeRhyme: -150,
  longerMatch: -350,
  repeatedStem: 90,
  repeatedPhrase: 25,
};
