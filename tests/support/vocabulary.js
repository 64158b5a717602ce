import { readSections } from '../../api/lexicon/sections.js';
import { openWordTable } from '../../api/lexicon/word-table.js';
import { readEngineFilesSync } from './lexicon.js';

export const openSections = (accent) => readSections(...readEngineFilesSync(accent));
export const openWords = (accent) => openWordTable(openSections(accent));

/** The built lexicon, opened in American. */
export const sections = openSections('us');
export const words = openWordTable(sections);
