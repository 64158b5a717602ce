/** WordNet's four word classes. A class is stored as its index here. */
export const PARTS_OF_SPEECH = ['noun', 'verb', 'adjective', 'adverb'];
export const [NOUN, VERB, ADJECTIVE, ADVERB] = PARTS_OF_SPEECH.keys();

/** Each class's inflections, in the order in which a word's forms are stored. */
export const INFLECTIONS = [
  ['plural'],
  ['thirdPerson', 'past', 'pastParticiple', 'presentParticiple'],
  ['comparative', 'superlative'],
  ['comparative', 'superlative'],
];
export const MAX_INFLECTIONS = 4;
