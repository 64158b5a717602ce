import { readFileSync } from 'node:fs';

export const LEXICON_FOLDER = new URL('../assets/lexicon/', import.meta.url);

/** The bytes of the built 'words' or 'definitions' file. */
export function readLexiconFileSync(name) {
  // A plain Uint8Array, as the app's loaders give.
  const { buffer, byteOffset, length } = readFileSync(new URL(`${name}.bin`, LEXICON_FOLDER));
  return new Uint8Array(buffer, byteOffset, length);
}
