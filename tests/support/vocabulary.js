import { readSections } from '../../api/lexicon/sections.js';
import { openWordTable } from '../../api/lexicon/word-table.js';
import { readEngineFilesSync } from './lexicon.js';

/** The built lexicon, opened in American. */
export const sections = readSections(...readEngineFilesSync());
export const words = openWordTable(sections);
