// Fits the ranking's weights to real writers' choices, which are not part of the project.
import mapValues from 'lodash/mapValues.js';
import mean from 'lodash/mean.js';
import { parseArgs } from 'node:util';
import { readSections } from '../api/lexicon/sections.js';
import { writeWeights } from './fit/rhyme-weights.js';
import { createRhymeFitter, FOLDS } from './fit/rhymes.js';
import { fitSynonyms } from './fit/synonyms.js';
import { CAPS, formatPercents } from './gold/pairs.js';
import { readEngineFilesSync } from './lexicon-files.js';
import { describeRhymeWords } from './lexicon/rhymes/rhyme-words.js';
import { inEachAccent } from './lexicon/vocabulary/accents.js';
import { buildVocabulary } from './lexicon/vocabulary/index.js';

const { values: options } = parseArgs({ options: { gold: { type: 'string' }, write: { type: 'boolean' } } });
if (!options.gold) {
  console.error('Usage: npm run fit -- --gold <folder> [--write]');
  process.exit(2);
}

const sections = readSections(...readEngineFilesSync());
const vocabulary = buildVocabulary();
const [american] = inEachAccent(vocabulary);
const rhymes = createRhymeFitter(options.gold, sections, describeRhymeWords(american));

console.log(`Percent of writers' rhymes shown within ${CAPS.join(' / ')} rows, cross-validated in ${FOLDS} folds`);
console.table(mapValues(rhymes.crossValidate(), ({ pairs, percents }) => ({ pairs, shown: formatPercents(percents) })));
const moves = rhymes.fit();
console.log(
  `Fitted on every pair, the ${moves.length} weights move ${mean(moves).toFixed(1)} points on average, and ${Math.max(...moves)} at most.`,
);
const synonyms = fitSynonyms(options.gold, vocabulary);
console.table(synonyms.table);

if (options.write) {
  writeWeights();
  synonyms.write();
  console.log('Wrote the weights fitted on every pair. Run `npm run lexicon` to use them.');
}
