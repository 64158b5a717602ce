import { openDictionary } from '../../api/lexicon/dictionary.js';
import { useLexiconFile } from './use-lexicon-file.js';

/** `{ dictionary, isBroken, isLoading, retry }`. The definitions are read the first time that they are needed. */
export function useDictionary({ isNeeded } = {}) {
  const { opened, ...status } = useLexiconFile('definitions', openDictionary, { isNeeded });
  return { dictionary: opened, ...status };
}
