// What `npm run fit` learns from real writers' rhymes. It rewrites the numbers in this file.
// Every cost is in points, and lower ranks first. 100 points is about e times less likely to be a writer's choice.

/** What it costs to change the consonants that close a stressed syllable: tiMe, miNe. */
export const CODA_COSTS = {
  // Any change pays one of these three, by how many consonants the other word has.
  sameCount: 35,
  moreSounds: 10,
  fewerSounds: 68,
  // Consonants on one side only: go, home.
  openSyllable: 49,
  // The consonant next to the vowel colours it, so a change there counts again.
  firstSound: 82,
  // An R or L on one side only bends the vowel: feet, field.
  colouring: 67,
  voicing: 166,
  place: 107,
  nasalPlace: 20,
  manner: 186,
  sonority: 97,
  gap: 209,
  hissGap: 148,
  stopGap: 96,
};

/** The same, for the consonants between two vowels: moNey, luCKy. */
export const INNER_COSTS = {
  sameCount: 10,
  moreSounds: 24,
  fewerSounds: 64,
  openSyllable: 179,
  firstSound: 31,
  colouring: 45,
  voicing: 109,
  place: 104,
  nasalPlace: 59,
  manner: 142,
  sonority: 202,
  gap: 156,
  hissGap: 168,
  stopGap: 86,
};

/** The same, for the consonants that close a weak last syllable: opeN, focuS. */
export const WEAK_CODA_COSTS = {
  sameCount: 10,
  moreSounds: 54,
  fewerSounds: 82,
  openSyllable: 12,
  firstSound: 10,
  colouring: 127,
  voicing: 53,
  place: 122,
  nasalPlace: 10,
  manner: 161,
  sonority: 70,
  gap: 137,
  hissGap: 50,
  stopGap: 58,
};

/** What it costs to hear one vowel in place of another. */
export const VOWEL_COSTS = {
  merged: 82,
  kindred: 245,
  unrelated: 469,
  // ER, and another vowel with an R: word, lord.
  beforeR: 293,
  // For each step that the tongue has to move.
  step: 48,
  // The rest are for syllables after the stress.
  schwaAndEr: 125,
  schwaAndI: 10,
  eeAndI: 181,
  otherWeak: 335,
  weakAndFull: 211,
  otherFull: 10,
};

/** What it costs for one tail to have a syllable more than the other. */
export const SYLLABLE_COSTS = {
  addedLast: 524,
  droppedLast: 674,
  addedInner: 421,
  droppedInner: 313,
};

/** What a pair of words costs or earns, beyond the distance between their tails. "Own" is the query's side. */
export const PAIR_COSTS = {
  ownSecondaryStress: 174,
  ownLightEnding: 476,
  ownWeakEnding: 622,
  secondaryStress: 101,
  lightEnding: 191,
  weakEnding: 251,
  bothLight: 86,
  otherAccent: 128,
  rarerPronunciation: 79,
  repeatedOnset: 68,
  alliteration: -27,
  sameLastLetters: -40,
  sameSpelling: -31,
  eyeRhyme: -206,
  speltEnding: -28,
  // The lead is the vowel before the tail: rEpeat, dEfeat.
  sameLead: -52,
  sameWeakLead: 29,
  phraseLead: -124,
  addedLead: 59,
  droppedLead: -7,
  // A match that reaches into a phrase's earlier words.
  longerMatch: -662,
};
