/** What each kind of evidence adds to a candidate's score: roughly the log-odds that a writer would make the swap. */
export const WEIGHTS = {
  sameSense: 2.2,
  linkedSense: 1.6,
  inDefinition: 1,
  inMoby: 0.9,
  mobyOnlyForThing: -0.9,
  mobyOverlap: 1.8,
  fieldOverlap: 0.4,
  wordClass: 0.65,
  rarity: -0.13,
  agreement: 3.5,
  speaksForSense: 0.7,
  phraseWord: -0.55,
};
