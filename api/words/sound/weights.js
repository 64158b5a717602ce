// What `npm run fit` learns from real writers' rhymes. It rewrites the numbers in this file.
// Every cost is in points, and lower ranks first. 100 points is about e times less likely to be a writer's choice.

/** What it costs to change the consonants that close a stressed syllable: tiMe, miNe. */
export const CODA_COSTS = {
  // Any change pays one of these three, by how many consonants the other word has.
  sameCount: 41,
  moreSounds: 10,
  fewerSounds: 74,
  // Consonants on one side only: go, home.
  openSyllable: 55,
  // The consonant next to the vowel colours it, so a change there counts again.
  firstSound: 92,
  // An R or L on one side only bends the vowel: feet, field.
  colouringL: 64,
  colouringR: 150,
  // A nasal or a hiss on one side only: bend, bed; best, bet.
  loneNasal: 18,
  loneHiss: 62,
  // The whole cost of a lone T for a lone D, which many say alike between vowels: writer, rider.
  tAndD: 280,
  // The same for F and V, or the two THs: loVe, enouGH.
  softVoicing: 124,
  voicing: 244,
  place: 67,
  nasalPlace: 10,
  manner: 123,
  sonority: 84,
  gap: 164,
  hissGap: 69,
  stopGap: 86,
};

/** The same, for the consonants between two vowels: moNey, luCKy. */
export const INNER_COSTS = {
  sameCount: 80,
  moreSounds: 80,
  fewerSounds: 108,
  openSyllable: 141,
  firstSound: 46,
  colouringL: 78,
  colouringR: 137,
  loneNasal: 92,
  loneHiss: 77,
  tAndD: 10,
  softVoicing: 10,
  voicing: 161,
  place: 10,
  nasalPlace: 32,
  manner: 30,
  sonority: 76,
  gap: 67,
  hissGap: 170,
  stopGap: 24,
};

/** The same, for the consonants that close a weak last syllable: opeN, focuS. */
export const WEAK_CODA_COSTS = {
  sameCount: 10,
  moreSounds: 34,
  fewerSounds: 66,
  openSyllable: 10,
  firstSound: 12,
  colouringL: 160,
  colouringR: 78,
  loneNasal: 10,
  loneHiss: 38,
  tAndD: 29,
  softVoicing: 70,
  voicing: 95,
  place: 67,
  nasalPlace: 10,
  manner: 102,
  sonority: 41,
  gap: 166,
  hissGap: 10,
  stopGap: 69,
};

/** The same, when the query ends in a word that leans on the one before: check iT, necklaCe. */
export const LEANING_COSTS = {
  sameCount: 10,
  moreSounds: 30,
  fewerSounds: 89,
  openSyllable: 156,
  firstSound: 10,
  colouringL: 79,
  colouringR: 71,
  loneNasal: 36,
  loneHiss: 42,
  tAndD: 53,
  softVoicing: 70,
  voicing: 83,
  place: 123,
  nasalPlace: 10,
  manner: 71,
  sonority: 101,
  gap: 33,
  hissGap: 52,
  stopGap: 50,
};

/** What it costs to hear one vowel in place of another. */
export const VOWEL_COSTS = {
  merged: 85,
  kindred: 224,
  unrelated: 450,
  // ER, and another vowel with an R: word, lord.
  beforeR: 266,
  // For each step that the tongue has to move.
  step: 63,
  // The rest are for syllables after the stress.
  schwaAndEr: 123,
  schwaAndI: 10,
  eeAndI: 153,
};

/** What it costs for one tail to have a syllable more than the other. */
export const SYLLABLE_COSTS = {
  addedLast: 519,
  droppedLast: 692,
  addedInner: 434,
  droppedInner: 491,
};

/** What a pair of words costs or earns, beyond the distance between their tails. "Own" is the query's side. */
export const PAIR_COSTS = {
  ownSecondaryStress: 15,
  ownLightEnding: 428,
  ownFaintEnding: 376,
  ownWeakEnding: 692,
  secondaryStress: 82,
  lightEnding: 169,
  weakEnding: 241,
  faintEnding: 187,
  bothLight: 126,
  otherAccent: 97,
  // On top of that, for a rhyme that is not perfect even there.
  looseAccent: 19,
  // For any difference between tails of two syllables or more.
  looseLongTail: 48,
  // The same, if the tail has a second beat: SUNRISE.
  looseTwoBeats: -266,
  rarerPronunciation: 75,
  repeatedOnset: 62,
  alliteration: 8,
  longAlliteration: -37,
  // A near rhyme that is spelt like a perfect one: finger, singer.
  looseSpelling: -39,
  sameLastLetters: -32,
  sameSpelling: -32,
  eyeRhyme: -193,
  speltEnding: -66,
  // The lead is the vowel before the tail: rEpeat, dEfeat.
  sameLead: -95,
  sameWeakLead: 11,
  phraseLead: -105,
  addedLead: 44,
  droppedLead: 12,
  // A match that reaches into a phrase's earlier words.
  longerMatch: -452,
};
