// Does the on-device search show the words that real writers chose, and keep junk out? The pairs are not part of the project.
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { parseArgs } from 'node:util';
import { startSearch } from '../api/search/results.js';
import { cleanQuery } from '../api/text/clean-query.js';
import { createEngine } from '../api/words/engine.js';
import { isOffBeat } from './gold/off-beat.js';
import { CAPS, formatPercents, percentsShown, readPairs, RHYME_TYPES } from './gold/pairs.js';
import { readRhymeSets, withItsG } from './gold/rhyme-sets.js';
import { readEngineFilesSync } from './lexicon-files.js';
import { isFiller } from './lexicon/rhymes/word-classes.js';

// Percents within the Free and Pro caps: the `least` of the wanted pairs, and the `most` of the unwanted.
const PAIR_SETS = {
  poems: { types: RHYME_TYPES, least: [70, 87] },
  pop: { types: RHYME_TYPES, least: [61, 79] },
  rap: { types: RHYME_TYPES, least: [60, 80] },
  multis: { types: RHYME_TYPES, least: [60, 78] },
  phrases: { types: RHYME_TYPES, least: [17, 29] },
  perfect: { types: ['perfect'], least: [0, 99] },
  british: { accent: 'gb', types: ['perfect'], least: [0, 85] },
  'not-british': { accent: 'gb', types: ['perfect'], most: [15, 15] },
  synonyms: { types: ['synonym'], least: [48, 68] },
  'not-synonyms': { types: ['synonym'], most: [3, 6] },
  'sound-alikes': { types: ['soundAlike'], least: [75, 95] },
  homophones: { types: ['homophone'], least: [90, 90] },
};

// Percents of the near rows within the Free cap, for the queries of poems, pop and rap.
const JUNK_ROWS = {
  'off-beat': { isJunk: isOffBeat, most: [8] },
  filler: { isJunk: (_query, word) => isFiller(word), most: [0.5] },
};

const { values: options } = parseArgs({ options: { gold: { type: 'string' }, check: { type: 'boolean' } } });
if (!options.gold) {
  console.error('Usage: npm run score -- --gold <folder> [--check]');
  process.exit(2);
}

const engineFor = memoize((accent) => createEngine(...readEngineFilesSync(accent)));
const rhymeSets = readRhymeSets(options.gold, engineFor('us'));

function listsOf(typed, types, accent = 'us') {
  const { query } = cleanQuery(typed);
  const groups = query && startSearch(engineFor(accent), query, { cap: Math.max(...CAPS) })();
  return groups ? types.map((type) => groups[type].rows.map(({ word }) => ({ word: withItsG(word) }))) : [];
}

const lineOf = (count, percents, { least, most }) => ({
  count,
  percent: formatPercents(percents),
  target: `${least ? '≥' : '≤'} ${(least ?? most).join(' / ')}`,
  met: percents.every((percent, at) => (least ? percent >= least[at] : percent <= most[at])),
});

function measurePairs(set, name) {
  const pairs = rhymeSets[name] ?? readPairs(options.gold, name);
  const listsFor = memoize((query) => listsOf(query, set.types, set.accent));
  return lineOf(pairs.length, percentsShown(pairs, listsFor), set);
}

const { poems, pop, rap } = rhymeSets;
const nearRows = [...new Set([...poems, ...pop, ...rap].map(([query]) => query))].flatMap((query) =>
  listsOf(query, ['near'])[0]
    .slice(0, CAPS[0])
    .map(({ word }) => [query, word]),
);

const measureJunk = (set) =>
  lineOf(nearRows.length, [(100 * nearRows.filter((row) => set.isJunk(...row)).length) / nearRows.length], set);

const table = { ...mapValues(PAIR_SETS, measurePairs), ...mapValues(JUNK_ROWS, measureJunk) };
console.log(`Percent shown within ${CAPS.join(' / ')} rows. Weights are fitted on these pairs: see \`npm run fit\`.`);
console.table(table);
if (options.check && Object.values(table).some(({ met }) => !met)) process.exitCode = 1;
