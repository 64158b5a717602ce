import { readSections } from '../../api/lexicon/sections.js';
import { openWordTable } from '../../api/lexicon/word-table.js';
import { readLexiconFileSync } from './lexicon.js';

/** The built words file, opened. */
export const sections = readSections(readLexiconFileSync('words'));
export const words = openWordTable(sections);
