// What `npm run fit` learns from real writers' rhymes. It rewrites the numbers in this file.
// Every cost is in points, and lower ranks first. 100 points is about e times less likely to be a writer's choice.

/** What it costs to change the consonants that close a stressed syllable: tiMe, miNe. */
export const CODA_COSTS = {
  anyChange: 50,
  // Consonants on one side only: go, home.
  openSyllable: 50,
  // The consonant next to the vowel colours it, so a change there counts again.
  firstSound: 50,
  // An R or L on one side only bends the vowel: feet, field.
  colouring: 100,
  voicing: 170,
  place: 110,
  nasalPlace: 70,
  manner: 200,
  sonority: 140,
  gap: 200,
  hissGap: 110,
  stopGap: 110,
};

/** The same, for the consonants between two vowels: moNey, luCKy. */
export const INNER_COSTS = {
  anyChange: 50,
  openSyllable: 50,
  firstSound: 30,
  colouring: 50,
  voicing: 100,
  place: 60,
  nasalPlace: 40,
  manner: 120,
  sonority: 80,
  gap: 120,
  hissGap: 70,
  stopGap: 70,
};

/** The same, for the consonants that close a weak last syllable: opeN, focuS. */
export const WEAK_CODA_COSTS = {
  anyChange: 50,
  openSyllable: 50,
  firstSound: 30,
  colouring: 50,
  voicing: 100,
  place: 60,
  nasalPlace: 40,
  manner: 120,
  sonority: 80,
  gap: 120,
  hissGap: 70,
  stopGap: 70,
};

/** What it costs to hear one vowel in place of another. */
export const VOWEL_COSTS = {
  merged: 100,
  kindred: 150,
  unrelated: 420,
  // For each step that the tongue has to move.
  step: 70,
  // The rest are for syllables after the stress.
  schwaAndEr: 90,
  schwaAndI: 60,
  eeAndI: 100,
  otherWeak: 150,
  weakAndFull: 250,
  otherFull: 350,
};

/** What it costs for one tail to have a syllable more than the other. */
export const SYLLABLE_COSTS = {
  addedLast: 600,
  droppedLast: 500,
  addedInner: 280,
  droppedInner: 280,
};

/** What a pair of words costs or earns, beyond the distance between their tails. "Own" is the query's side. */
export const PAIR_COSTS = {
  ownSecondaryStress: 130,
  ownLightEnding: 230,
  ownWeakEnding: 370,
  secondaryStress: 130,
  lightEnding: 230,
  weakEnding: 370,
  bothLight: 170,
  otherAccent: 120,
  rarerPronunciation: 150,
  repeatedOnset: 50,
  sameSpelling: -45,
  eyeRhyme: -200,
  speltEnding: -50,
  // The lead is the vowel before the tail: rEpeat, dEfeat.
  sameLead: -30,
  sameWeakLead: -30,
  phraseLead: -250,
  addedLead: 0,
  droppedLead: 0,
  // A match that reaches into a phrase's earlier words.
  longerMatch: -400,
};
