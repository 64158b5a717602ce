import { datamuse } from './datamuse.js';
import { dictionaryApi } from './dictionary-api.js';
import { freeDictionary } from './free-dictionary.js';
import { rhymeBrain } from './rhyme-brain.js';
import { wiktionary } from './wiktionary.js';

export { DEVICE_SOURCE_ID, ONLINE_SOURCES } from './sources.js';

/** Each has `id`, `types` and `fetchType(query, type, signal)` → `{ word, score, syllables?, frequency? }[]`, best first. */
export const ONLINE_PROVIDERS = [datamuse, rhymeBrain, wiktionary, freeDictionary, dictionaryApi];
