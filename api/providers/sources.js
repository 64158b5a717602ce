import { RESULT_TYPES } from '../words/result-types.js';

export const DEVICE_SOURCE_ID = 'device';

/** The online services, in the order in which a result names them. */
export const ONLINE_SOURCES = [
  { id: 'datamuse', name: 'Datamuse', types: RESULT_TYPES, homepage: 'https://www.datamuse.com/api/' },
  { id: 'rhymebrain', name: 'RhymeBrain.com', types: ['perfect', 'near'], homepage: 'https://rhymebrain.com' },
  { id: 'wiktionary', name: 'Wiktionary', types: ['homophone'], homepage: 'https://en.wiktionary.org' },
  {
    id: 'freedictionary',
    name: 'FreeDictionaryAPI.com',
    types: ['synonym'],
    homepage: 'https://freedictionaryapi.com',
  },
  { id: 'dictionaryapi', name: 'dictionaryapi.dev', types: ['synonym'], homepage: 'https://dictionaryapi.dev' },
];

export const onlineSource = (id) => ONLINE_SOURCES.find((source) => source.id === id);
