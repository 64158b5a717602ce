// What the stand-in knows. All of it is model-written, and none is copied from a service.

/** For "rain", a row that only that source supplies, listed high enough to show within the Free cap. */
export const RAIN_EXTRAS = {
  datamuse: { type: 'perfect', word: 'midnight train' },
  rhymebrain: { type: 'perfect', word: 'moonlane' },
  wiktionary: { type: 'homophone', word: 'wrain' },
  freedictionary: { type: 'synonym', word: 'liquid sunshine' },
  dictionaryapi: { type: 'synonym', word: 'sky water' },
};

/** A word that the stand-in's dictionaries define and the lexicon does not. */
export const ONLINE_ONLY_WORD = RAIN_EXTRAS.rhymebrain.word;

const LISTS = new Map(
  Object.entries({
    rain: {
      perfect: ['pain', 'again', 'chain', 'train', 'remain'],
      near: ['same', 'flame', 'change'],
      synonym: ['rainfall', 'shower'],
      soundAlike: ['ran', 'run'],
      homophone: ['reign', 'rein'],
    },
    light: {
      perfect: ['night', 'right', 'bright', 'sight', 'tonight'],
      near: ['life', 'like', 'side'],
      synonym: ['glow', 'lamp'],
      soundAlike: ['late', 'lit'],
      homophone: ['lite'],
    },
    heart: { perfect: ['start', 'apart', 'part'], near: ['dark', 'hard'], synonym: ['core'], homophone: ['hart'] },
  }),
);

/** The words that a source lists for a query, best first. */
export function wordsFor(sourceId, query, type) {
  const extra = RAIN_EXTRAS[sourceId];
  const words = LISTS.get(query)?.[type] ?? [];
  return query === 'rain' && extra.type === type ? [extra.word, ...words] : words;
}

export const ENTRIES = new Map(
  Object.entries({
    rain: {
      phonetic: '/ɹeɪn/',
      senses: [
        { partOfSpeech: 'noun', text: 'Water that falls from clouds in drops.', example: 'The rain kept us in.' },
        { partOfSpeech: 'verb', text: 'To fall from the clouds as water.' },
      ],
      antonyms: ['drought'],
    },
    light: {
      phonetic: '/laɪt/',
      senses: [{ partOfSpeech: 'noun', text: 'What lets the eye see.', example: 'Light came under the door.' }],
      antonyms: ['darkness'],
    },
    heart: { phonetic: '/hɑɹt/', senses: [{ partOfSpeech: 'noun', text: 'The organ that pumps blood.' }] },
    night: { phonetic: '/naɪt/', senses: [{ partOfSpeech: 'noun', text: 'The dark hours.' }], antonyms: ['day'] },
    bright: { phonetic: '/bɹaɪt/', senses: [{ partOfSpeech: 'adjective', text: 'Giving much light.' }] },
    [ONLINE_ONLY_WORD]: {
      phonetic: '/ˈmunˌleɪn/',
      senses: [
        { partOfSpeech: 'noun', text: 'The track of moonlight on water.', example: 'We rowed up the moonlane.' },
        { partOfSpeech: 'noun', text: 'A road best walked at night.' },
        { partOfSpeech: 'noun', text: 'A course that cannot be followed.' },
        { partOfSpeech: 'noun', text: 'A pale stripe in cloth.' },
        { partOfSpeech: 'verb', text: 'To wander after dark.' },
      ],
      synonyms: ['moonglade'],
      antonyms: ['shadow'],
    },
  }),
);
