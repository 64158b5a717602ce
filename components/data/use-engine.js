import { engineFilesFor } from '../../api/lexicon/accents.js';
import { createEngine } from '../../api/words/engine.js';
import { useAccent } from './use-accent.js';
import { useLexiconFile } from './use-lexicon-file.js';

/** `{ engine, isBroken, isLoading, retry }`. The engine is null until the chosen accent's lexicon has been read. */
export function useEngine() {
  const [accent] = useAccent();
  const { opened, ...status } = useLexiconFile('words', createEngine, { files: engineFilesFor(accent) });
  return { engine: opened, ...status };
}
