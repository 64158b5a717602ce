// Every cost is in points, and lower ranks first. 100 points is about e times less likely to be a writer's choice.

/** What it costs to swap, add or drop one sound. */
export const SOUND_COSTS = {
  voicing: 200,
  place: 130,
  manner: 240,
  sonority: 170,
  gap: 240,
  suffixGap: 130,
  vowelChange: 420,
  kindredVowel: 150,
  vowelStep: 70,
  mergedVowel: 100,
  beforeR: 300,
  weakVowel: 110,
};

/** How much each part of a tail counts, in percent. */
export const TAIL_SHARES = {
  coda: 85,
  innerConsonants: 50,
  weakCoda: 55,
  weakVowel: 60,
  // The consonant next to the vowel colours it, so it counts again.
  firstConsonant: 30,
  // Consonants that are far apart are simply different, so points past the knee count for less.
  pastKnee: 70,
  // What is left of a vowel's cost when the two words are spelt alike (love, prove).
  eyeRhyme: 25,
};

/** What it costs for two tails to differ in shape. */
export const TAIL_COSTS = {
  otherConsonants: 60,
  knee: 250,
  extraSyllable: 630,
  innerSyllable: 280,
  // Without a consonant to share, another vowel is hardly a rhyme (see, so).
  bareVowel: 190,
  furthest: 760,
};

/** What a pair of words costs or earns, beyond the distance between their tails. */
export const PAIR_COSTS = {
  secondaryStress: 130,
  otherAccent: 120,
  lightEnding: 230,
  weakEnding: 370,
  sameEnding: 170,
  otherReading: 30,
  rarerPronunciation: 150,
  repeatedOnset: 50,
  sameSpelling: -45,
  leadVowel: -30,
  phraseLeadVowel: -250,
  longerMatch: -550,
};

/** What each further result of one kind costs, so that no kind crowds out the rest. */
export const CROWDING_COSTS = {
  stem: 40,
  consonantRhyme: 10,
  unstressedEnding: 12,
  phrase: 25,
};
