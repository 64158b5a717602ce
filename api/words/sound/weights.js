// What `npm run fit` learns from real writers' rhymes. It rewrites the numbers in this file.
// Every cost is in points, and lower ranks first. 100 points is about e times less likely to be a writer's choice.

/** What it costs to change the consonants that close a stressed syllable: tiMe, miNe. */
export const CODA_COSTS = {
  // Any change pays one of these three, by how many consonants the other word has.
  sameCount: 39,
  moreSounds: 10,
  fewerSounds: 72,
  // Consonants on one side only: go, home.
  openSyllable: 54,
  // The consonant next to the vowel colours it, so a change there counts again.
  firstSound: 91,
  // An R or L on one side only bends the vowel: feet, field.
  colouringL: 65,
  colouringR: 141,
  // A nasal or a hiss on one side only: bend, bed; best, bet.
  loneNasal: 16,
  loneHiss: 62,
  // The whole cost of a lone T for a lone D, which many say alike between vowels: writer, rider.
  tAndD: 278,
  // The same for F and V, or the two THs: loVe, enouGH.
  softVoicing: 125,
  voicing: 233,
  place: 69,
  nasalPlace: 10,
  manner: 123,
  sonority: 103,
  gap: 165,
  hissGap: 67,
  stopGap: 85,
};

/** The same, for the consonants between two vowels: moNey, luCKy. */
export const INNER_COSTS = {
  sameCount: 85,
  moreSounds: 90,
  fewerSounds: 116,
  openSyllable: 141,
  firstSound: 42,
  colouringL: 85,
  colouringR: 138,
  loneNasal: 99,
  loneHiss: 77,
  tAndD: 10,
  softVoicing: 10,
  voicing: 157,
  place: 10,
  nasalPlace: 35,
  manner: 28,
  sonority: 69,
  gap: 60,
  hissGap: 147,
  stopGap: 19,
};

/** The same, for the consonants that close a weak last syllable: opeN, focuS. */
export const WEAK_CODA_COSTS = {
  sameCount: 10,
  moreSounds: 29,
  fewerSounds: 65,
  openSyllable: 10,
  firstSound: 17,
  colouringL: 162,
  colouringR: 74,
  loneNasal: 10,
  loneHiss: 40,
  tAndD: 37,
  softVoicing: 70,
  voicing: 102,
  place: 71,
  nasalPlace: 10,
  manner: 99,
  sonority: 39,
  gap: 168,
  hissGap: 11,
  stopGap: 79,
};

/** The same, when the query ends in a word that leans on the one before: check iT, necklaCe. */
export const LEANING_COSTS = {
  sameCount: 10,
  moreSounds: 10,
  fewerSounds: 85,
  openSyllable: 140,
  firstSound: 10,
  colouringL: 80,
  colouringR: 71,
  loneNasal: 10,
  loneHiss: 50,
  tAndD: 63,
  softVoicing: 70,
  voicing: 51,
  place: 70,
  nasalPlace: 10,
  manner: 38,
  sonority: 70,
  gap: 103,
  hissGap: 69,
  stopGap: 78,
};

/** What it costs to hear one vowel in place of another. */
export const VOWEL_COSTS = {
  merged: 89,
  kindred: 225,
  unrelated: 462,
  // ER, and another vowel with an R: word, lord.
  beforeR: 260,
  // For each step that the tongue has to move.
  step: 59,
  // The rest are for syllables after the stress.
  schwaAndEr: 125,
  schwaAndI: 10,
  eeAndI: 157,
};

/** What it costs for one tail to have a syllable more than the other. */
export const SYLLABLE_COSTS = {
  addedLast: 525,
  droppedLast: 691,
  addedInner: 438,
  droppedInner: 485,
};

/** What a pair of words costs or earns, beyond the distance between their tails. "Own" is the query's side. */
export const PAIR_COSTS = {
  ownSecondaryStress: 85,
  ownLightEnding: 427,
  ownFaintEnding: 368,
  ownWeakEnding: 691,
  secondaryStress: 79,
  lightEnding: 141,
  weakEnding: 237,
  faintEnding: 172,
  bothLight: 127,
  otherAccent: 91,
  // On top of that, for a rhyme that is not perfect even there.
  looseAccent: 27,
  // For any difference between tails of two syllables or more.
  looseLongTail: 43,
  // The same, if the tail has a second beat: SUNRISE.
  looseTwoBeats: -224,
  rarerPronunciation: 71,
  repeatedOnset: 58,
  alliteration: 5,
  longAlliteration: -37,
  // A near rhyme that is spelt like a perfect one: finger, singer.
  looseSpelling: -60,
  sameLastLetters: -29,
  sameSpelling: -32,
  eyeRhyme: -190,
  speltEnding: -64,
  // The lead is the vowel before the tail: rEpeat, dEfeat.
  sameLead: -90,
  sameWeakLead: 16,
  phraseLead: -105,
  addedLead: 43,
  droppedLead: 17,
  // A match that reaches into a phrase's earlier words.
  longerMatch: -467,
};
