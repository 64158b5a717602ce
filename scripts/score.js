// How often does the on-device search show the word that a real writer chose? The pairs are not part of the project.
import memoize from 'lodash/memoize.js';
import { parseArgs } from 'node:util';
import { cleanQuery } from '../api/text/clean-query.js';
import { startSearch } from '../api/search/results.js';
import { createEngine } from '../api/words/engine.js';
import { CAPS, formatPercents, percentsShown, readPairs, RHYME_TYPES } from './gold/pairs.js';
import { readEngineFilesSync } from './lexicon-files.js';

const SETS = {
  poems: { types: RHYME_TYPES, targets: [72, 85] },
  pop: { types: RHYME_TYPES, targets: [60, 80] },
  rap: { types: RHYME_TYPES, targets: [58, 78] },
  phrases: { types: RHYME_TYPES, targets: [8, 15] },
  synonyms: { types: ['synonym'], targets: [39, 68] },
  homophones: { types: ['homophone'], targets: [85, 85] },
};

const { values: options } = parseArgs({ options: { gold: { type: 'string' }, check: { type: 'boolean' } } });
if (!options.gold) {
  console.error('Usage: npm run score -- --gold <folder> [--check]');
  process.exit(2);
}

const engine = createEngine(...readEngineFilesSync());

function listsOf(typed, types) {
  const { query } = cleanQuery(typed);
  const groups = query && startSearch(engine, query, { cap: Math.max(...CAPS) })();
  return groups ? types.map((type) => groups[type].rows) : [];
}

const table = {};
for (const [set, { types, targets }] of Object.entries(SETS)) {
  const pairs = readPairs(options.gold, set);
  const percents = percentsShown(
    pairs,
    memoize((query) => listsOf(query, types)),
  );
  const isMet = percents.every((percent, at) => percent >= targets[at]);
  table[set] = { pairs: pairs.length, shown: formatPercents(percents), target: targets.join(' / '), met: isMet };
  if (options.check && !isMet) process.exitCode = 1;
}
console.log(`Percent of writers' words shown within ${CAPS.join(' / ')} rows`);
console.table(table);
