import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The bytes of the built 'words' or 'definitions' file. */
export const readLexiconFileSync = (name) =>
  new Uint8Array(readFileSync(join(__dirname, '../../assets/lexicon', `${name}.bin`)));
