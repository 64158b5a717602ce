// What `npm run fit` learns from real writers' rhymes. It rewrites the numbers in this file.
// Every cost is in points, and lower ranks first. 100 points is about e times less likely to be a writer's choice.

/** What it costs to change the consonants that close a stressed syllable: tiMe, miNe. */
export const CODA_COSTS = {
  // Any change pays one of these three, by how many consonants the other word has.
  sameCount: 34,
  moreSounds: 10,
  fewerSounds: 71,
  // Consonants on one side only: go, home.
  openSyllable: 46,
  // The consonant next to the vowel colours it, so a change there counts again.
  firstSound: 87,
  // An R or L on one side only bends the vowel: feet, field.
  colouringL: 44,
  colouringR: 129,
  voicing: 137,
  place: 94,
  nasalPlace: 10,
  manner: 172,
  sonority: 123,
  gap: 181,
  hissGap: 128,
  stopGap: 80,
};

/** The same, for the consonants between two vowels: moNey, luCKy. */
export const INNER_COSTS = {
  sameCount: 10,
  moreSounds: 22,
  fewerSounds: 60,
  openSyllable: 128,
  firstSound: 45,
  colouringL: 22,
  colouringR: 101,
  voicing: 107,
  place: 94,
  nasalPlace: 60,
  manner: 133,
  sonority: 138,
  gap: 150,
  hissGap: 257,
  stopGap: 74,
};

/** The percent of those costs that counts in a tail of three syllables or more, where the vowels carry the rhyme. */
export const LONG_TAIL_SHARES = {
  inner: 34,
};

/** The same, for the consonants that close a weak last syllable: opeN, focuS. */
export const WEAK_CODA_COSTS = {
  sameCount: 10,
  moreSounds: 46,
  fewerSounds: 74,
  openSyllable: 10,
  firstSound: 14,
  colouringL: 135,
  colouringR: 89,
  voicing: 101,
  place: 87,
  nasalPlace: 10,
  manner: 114,
  sonority: 102,
  gap: 136,
  hissGap: 57,
  stopGap: 81,
};

/** The same, when the query ends in a word that leans on the one before: check iT, necklaCe. */
export const LEANING_COSTS = {
  sameCount: 28,
  moreSounds: 48,
  fewerSounds: 97,
  openSyllable: 144,
  firstSound: 13,
  colouringL: 66,
  colouringR: 71,
  voicing: 52,
  place: 143,
  nasalPlace: 10,
  manner: 99,
  sonority: 113,
  gap: 54,
  hissGap: 64,
  stopGap: 64,
};

/** What it costs to hear one vowel in place of another. */
export const VOWEL_COSTS = {
  merged: 83,
  kindred: 246,
  unrelated: 472,
  // ER, and another vowel with an R: word, lord.
  beforeR: 287,
  // For each step that the tongue has to move.
  step: 47,
  // The rest are for syllables after the stress.
  schwaAndEr: 111,
  schwaAndI: 10,
  eeAndI: 169,
  otherWeak: 303,
  weakAndFull: 117,
};

/** What it costs for one tail to have a syllable more than the other. */
export const SYLLABLE_COSTS = {
  addedLast: 501,
  droppedLast: 677,
  addedInner: 417,
  droppedInner: 349,
};

/** What a pair of words costs or earns, beyond the distance between their tails. "Own" is the query's side. */
export const PAIR_COSTS = {
  ownSecondaryStress: 253,
  ownLightEnding: 401,
  ownFaintEnding: 368,
  ownWeakEnding: 643,
  secondaryStress: 91,
  lightEnding: 152,
  weakEnding: 255,
  faintEnding: 210,
  bothLight: 142,
  otherAccent: 90,
  // On top of that, for a rhyme that is not perfect even there.
  looseAccent: 29,
  rarerPronunciation: 79,
  repeatedOnset: 70,
  alliteration: 20,
  sameLastLetters: -33,
  sameSpelling: -30,
  eyeRhyme: -199,
  speltEnding: -47,
  // The lead is the vowel before the tail: rEpeat, dEfeat.
  sameLead: -72,
  sameWeakLead: 19,
  phraseLead: -98,
  addedLead: 46,
  droppedLead: 15,
  // A match that reaches into a phrase's earlier words.
  longerMatch: -541,
};
