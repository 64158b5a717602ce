import { createEngine } from '../../api/words/engine.js';
import { useLexiconFile } from './use-lexicon-file.js';

/** `{ engine, isBroken, isLoading, retry }`. The engine is null until the lexicon has been read. */
export function useEngine() {
  const { opened, ...status } = useLexiconFile('words', createEngine);
  return { engine: opened, ...status };
}
