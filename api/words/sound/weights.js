// What `npm run fit` learns from real writers' rhymes. It rewrites the numbers in this file.
// Every cost is in points, and lower ranks first. 100 points is about e times less likely to be a writer's choice.

/** What it costs to change the consonants that close a stressed syllable: tiMe, miNe. */
export const CODA_COSTS = {
  // Any change pays one of these three, by how many consonants the other word has.
  sameCount: 33,
  moreSounds: 10,
  fewerSounds: 68,
  // Consonants on one side only: go, home.
  openSyllable: 37,
  // The consonant next to the vowel colours it, so a change there counts again.
  firstSound: 80,
  // An R or L on one side only bends the vowel: feet, field.
  colouringL: 41,
  colouringR: 125,
  voicing: 161,
  place: 103,
  nasalPlace: 11,
  manner: 184,
  sonority: 129,
  gap: 202,
  hissGap: 137,
  stopGap: 89,
};

/** The same, for the consonants between two vowels: moNey, luCKy. */
export const INNER_COSTS = {
  sameCount: 10,
  moreSounds: 27,
  fewerSounds: 70,
  openSyllable: 164,
  firstSound: 39,
  colouringL: 32,
  colouringR: 111,
  voicing: 100,
  place: 91,
  nasalPlace: 56,
  manner: 131,
  sonority: 127,
  gap: 143,
  hissGap: 205,
  stopGap: 72,
};

/** The same, for the consonants that close a weak last syllable: opeN, focuS. */
export const WEAK_CODA_COSTS = {
  sameCount: 10,
  moreSounds: 81,
  fewerSounds: 105,
  openSyllable: 10,
  firstSound: 10,
  colouringL: 135,
  colouringR: 90,
  voicing: 69,
  place: 123,
  nasalPlace: 16,
  manner: 174,
  sonority: 60,
  gap: 142,
  hissGap: 24,
  stopGap: 38,
};

/** The same, when the query ends in a word that leans on the one before: check iT, necklaCe. */
export const LEANING_COSTS = {
  sameCount: 27,
  moreSounds: 43,
  fewerSounds: 97,
  openSyllable: 161,
  firstSound: 10,
  colouringL: 66,
  colouringR: 70,
  voicing: 44,
  place: 143,
  nasalPlace: 10,
  manner: 73,
  sonority: 87,
  gap: 49,
  hissGap: 69,
  stopGap: 53,
};

/** What it costs to hear one vowel in place of another. */
export const VOWEL_COSTS = {
  merged: 81,
  kindred: 241,
  unrelated: 465,
  // ER, and another vowel with an R: word, lord.
  beforeR: 285,
  // For each step that the tongue has to move.
  step: 49,
  // The rest are for syllables after the stress.
  schwaAndEr: 113,
  schwaAndI: 10,
  eeAndI: 148,
  otherWeak: 333,
  weakAndFull: 112,
};

/** What it costs for one tail to have a syllable more than the other. */
export const SYLLABLE_COSTS = {
  addedLast: 494,
  droppedLast: 674,
  addedInner: 417,
  droppedInner: 298,
};

/** What a pair of words costs or earns, beyond the distance between their tails. "Own" is the query's side. */
export const PAIR_COSTS = {
  ownSecondaryStress: 279,
  ownLightEnding: 429,
  ownFaintEnding: 446,
  ownWeakEnding: 641,
  secondaryStress: 96,
  lightEnding: 152,
  weakEnding: 255,
  faintEnding: 207,
  bothLight: 97,
  otherAccent: 92,
  // On top of that, for a rhyme that is not perfect even there.
  looseAccent: 29,
  rarerPronunciation: 75,
  repeatedOnset: 68,
  alliteration: -29,
  sameLastLetters: -36,
  sameSpelling: -30,
  eyeRhyme: -199,
  speltEnding: -40,
  // The lead is the vowel before the tail: rEpeat, dEfeat.
  sameLead: -43,
  sameWeakLead: 37,
  phraseLead: -89,
  addedLead: 46,
  droppedLead: 18,
  // A match that reaches into a phrase's earlier words.
  longerMatch: -580,
};
