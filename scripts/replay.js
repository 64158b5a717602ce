// Does merging help? Replays recorded Datamuse lists, and counts how often a real writer's rhyme is on screen with
// Datamuse alone, the lexicon alone and the two merged. No request is made.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startSearch } from '../api/search/results.js';
import { createEngine } from '../api/words/engine.js';
import { GROUP_LIMIT } from '../api/words/result-types.js';
import { CAPS, formatPercents, percentsShown, readPairs, RHYME_TYPES } from './gold/pairs.js';
import { readLexiconFileSync } from './lexicon-files.js';

const USAGE = 'Usage: npm run replay -- --replies <folder> --gold <folder>';
const SETS = ['poems', 'pop', 'rap'];
/** How many points the merged list may fall under the lexicon's. */
const ALLOWED_LOSS = 1;

// Each file is `{ query: [words] }`. The 2025 lists cover too few pairs to be split by set.
const RECORDINGS = [
  { name: '2019', files: { perfect: 'bulk_rel_rhy_2019_words_only.json' }, groupsOfSets: SETS.map((set) => [set]) },
  {
    name: '2025',
    files: { perfect: 'bulk_rel_rhy_2025_words_only.json', near: 'bulk_rel_nry_2025_words_only.json' },
    groupsOfSets: [SETS],
  },
];

const { values: folders } = parseArgs({ options: { replies: { type: 'string' }, gold: { type: 'string' } } });
if (!folders.replies || !folders.gold) {
  console.error(USAGE);
  process.exit(2);
}

const engine = createEngine(readLexiconFileSync('words'));

/** Each recorded query's reply, as the Datamuse adapter would hand it on. */
function readReplies(files) {
  const replies = new Map();
  for (const [type, file] of Object.entries(files)) {
    const lists = JSON.parse(readFileSync(join(folders.replies, 'datamuse', file), 'utf8'));
    for (const [query, words] of Object.entries(lists)) {
      replies.set(query, { ...replies.get(query), [type]: words.slice(0, GROUP_LIMIT).map((word) => ({ word })) });
    }
  }
  return replies;
}

/** The rhyme lists that each of the three would show. */
function listsFor(query, reply) {
  const groupsWith = startSearch(engine, query, { cap: Math.max(...CAPS) });
  const rhymesIn = (groups) => RHYME_TYPES.map((type) => groups[type].rows);
  return {
    datamuse: Object.values(reply),
    lexicon: rhymesIn(groupsWith()),
    merged: rhymesIn(groupsWith({ datamuse: reply })),
  };
}

function measure(pairs, replies) {
  const queries = new Set(pairs.map(([query]) => query));
  const lists = new Map([...queries].map((query) => [query, listsFor(query, replies.get(query))]));
  const percentsFor = (source) => percentsShown(pairs, (query) => lists.get(query)[source]);
  return { datamuse: percentsFor('datamuse'), lexicon: percentsFor('lexicon'), merged: percentsFor('merged') };
}

const table = {};
for (const { name, files, groupsOfSets } of RECORDINGS) {
  const replies = readReplies(files);
  for (const sets of groupsOfSets) {
    const pairs = sets.flatMap((set) => readPairs(folders.gold, set)).filter(([query]) => replies.has(query));
    const { datamuse, lexicon, merged } = measure(pairs, replies);
    const holds = merged.every((percent, at) => percent > datamuse[at] && percent >= lexicon[at] - ALLOWED_LOSS);
    table[`${name}: ${sets.join(', ')}`] = {
      pairs: pairs.length,
      datamuse: formatPercents(datamuse),
      lexicon: formatPercents(lexicon),
      merged: formatPercents(merged),
      holds,
    };
    if (!holds) process.exitCode = 1;
  }
}
console.log(`Percent of writers' rhymes shown within ${CAPS.join(' / ')} rows`);
console.table(table);
