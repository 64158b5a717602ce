import { readFileSync } from 'node:fs';

import { engineFilesFor } from '../api/lexicon/accents.js';

export const LEXICON_FOLDER = new URL('../assets/lexicon/', import.meta.url);

/** The bytes of a built file: 'words', 'definitions' or an accent's. */
export function readLexiconFileSync(name) {
  // A plain Uint8Array, as the app's loaders give.
  const { buffer, byteOffset, length } = readFileSync(new URL(`${name}.bin`, LEXICON_FOLDER));
  return new Uint8Array(buffer, byteOffset, length);
}

/** The files that createEngine and readSections take. */
export const readEngineFilesSync = (accent = 'us') => engineFilesFor(accent).map(readLexiconFileSync);
