import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { engineFilesFor } from '../../api/lexicon/accents.js';

/** The bytes of a built file: 'words', 'definitions' or an accent's. */
export const readLexiconFileSync = (name) =>
  new Uint8Array(readFileSync(join(__dirname, '../../assets/lexicon', `${name}.bin`)));

/** The files that createEngine and readSections take. */
export const readEngineFilesSync = (accent = 'us') => engineFilesFor(accent).map(readLexiconFileSync);
