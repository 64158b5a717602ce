// Derives the committed tables of spoken English from the trigram model in Debian's pocketsphinx-en-us package.
import { readFileSync } from 'node:fs';

import { readLanguageModel } from './lexicon/speech/language-model.js';
import { writeTable } from './lexicon/speech/tables.js';
import { wordRowsOf } from './lexicon/speech/word-use.js';

const [file = '/usr/share/pocketsphinx/model/en-us/en-us.lm.bin'] = process.argv.slice(2);
const model = readLanguageModel(readFileSync(file));

writeTable('words', wordRowsOf(model));
