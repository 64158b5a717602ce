// What `npm run fit` learns from real writers' rhymes. It rewrites the numbers in this file.
// Every cost is in points, and lower ranks first. 100 points is about e times less likely to be a writer's choice.

/** What it costs to change the consonants that close a stressed syllable: tiMe, miNe. */
export const CODA_COSTS = {
  // Any change pays one of these three, by how many consonants the other word has.
  sameCount: 43,
  moreSounds: 10,
  fewerSounds: 75,
  // Consonants on one side only: go, home.
  openSyllable: 52,
  // The consonant next to the vowel colours it, so a change there counts again.
  firstSound: 92,
  // An R or L on one side only bends the vowel: feet, field.
  colouringL: 75,
  colouringR: 148,
  // A nasal or a hiss on one side only: bend, bed; best, bet.
  loneNasal: 26,
  loneHiss: 62,
  // The whole cost of a lone T for a lone D, which many say alike between vowels: writer, rider.
  tAndD: 273,
  // The same for F and V, or the two THs: loVe, enouGH.
  softVoicing: 125,
  voicing: 248,
  place: 63,
  nasalPlace: 10,
  manner: 115,
  sonority: 61,
  gap: 158,
  hissGap: 61,
  stopGap: 81,
};

/** The same, for the consonants between two vowels: moNey, luCKy. */
export const INNER_COSTS = {
  sameCount: 74,
  moreSounds: 76,
  fewerSounds: 99,
  openSyllable: 139,
  firstSound: 48,
  colouringL: 85,
  colouringR: 127,
  loneNasal: 97,
  loneHiss: 75,
  tAndD: 10,
  softVoicing: 10,
  voicing: 152,
  place: 10,
  nasalPlace: 34,
  manner: 34,
  sonority: 56,
  gap: 68,
  hissGap: 156,
  stopGap: 31,
};

/** The same, for the consonants that close a weak last syllable: opeN, focuS. */
export const WEAK_CODA_COSTS = {
  sameCount: 10,
  moreSounds: 41,
  fewerSounds: 71,
  openSyllable: 10,
  firstSound: 10,
  colouringL: 131,
  colouringR: 95,
  loneNasal: 10,
  loneHiss: 41,
  tAndD: 25,
  softVoicing: 70,
  voicing: 242,
  place: 36,
  nasalPlace: 10,
  manner: 116,
  sonority: 164,
  gap: 125,
  hissGap: 10,
  stopGap: 58,
};

/** The same, when the query ends in a word that leans on the one before: check iT, necklaCe. */
export const LEANING_COSTS = {
  sameCount: 10,
  moreSounds: 38,
  fewerSounds: 96,
  openSyllable: 158,
  firstSound: 10,
  colouringL: 72,
  colouringR: 73,
  loneNasal: 10,
  loneHiss: 40,
  tAndD: 65,
  softVoicing: 70,
  voicing: 85,
  place: 130,
  nasalPlace: 10,
  manner: 75,
  sonority: 113,
  gap: 38,
  hissGap: 45,
  stopGap: 42,
};

/** What it costs to hear one vowel in place of another. */
export const VOWEL_COSTS = {
  merged: 83,
  kindred: 223,
  unrelated: 455,
  // ER, and another vowel with an R: word, lord.
  beforeR: 257,
  // For each step that the tongue has to move.
  step: 62,
  // The rest are for syllables after the stress.
  schwaAndEr: 119,
  schwaAndI: 10,
  eeAndI: 174,
  otherWeak: 309,
  weakAndFull: 200,
};

/** What it costs for one tail to have a syllable more than the other. */
export const SYLLABLE_COSTS = {
  addedLast: 517,
  droppedLast: 680,
  addedInner: 426,
  droppedInner: 479,
};

/** What a pair of words costs or earns, beyond the distance between their tails. "Own" is the query's side. */
export const PAIR_COSTS = {
  ownSecondaryStress: 9,
  ownLightEnding: 426,
  ownFaintEnding: 362,
  ownWeakEnding: 675,
  secondaryStress: 80,
  lightEnding: 161,
  weakEnding: 238,
  faintEnding: 189,
  bothLight: 129,
  otherAccent: 92,
  // On top of that, for a rhyme that is not perfect even there.
  looseAccent: 21,
  // For any difference between tails of two syllables or more.
  looseLongTail: 50,
  // The same, if the tail has a second beat: SUNRISE.
  looseTwoBeats: -264,
  rarerPronunciation: 74,
  repeatedOnset: 59,
  alliteration: -15,
  sameLastLetters: -38,
  sameSpelling: -33,
  eyeRhyme: -192,
  speltEnding: -65,
  // The lead is the vowel before the tail: rEpeat, dEfeat.
  sameLead: -93,
  sameWeakLead: 17,
  phraseLead: -105,
  addedLead: 46,
  droppedLead: 15,
  // A match that reaches into a phrase's earlier words.
  longerMatch: -454,
};
