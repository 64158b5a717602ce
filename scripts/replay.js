// Does merging help? Replays recorded replies, and counts a real writer's words and the junk on screen with the
// services alone, the lexicon alone and all merged. No service is called.
import memoize from 'lodash/memoize.js';
import { parseArgs } from 'node:util';
import { startSearch } from '../api/search/results.js';
import { createEngine } from '../api/words/engine.js';
import { CAPS, formatPercents, percentsShown, readPairs, RHYME_TYPES } from './gold/pairs.js';
import { isOffBeat } from './gold/off-beat.js';
import { readRhymeSets, withItsG } from './gold/rhyme-sets.js';
import { readEngineFilesSync } from './lexicon-files.js';
import { isFiller } from './lexicon/rhymes/word-classes.js';
import { fitCurves } from './replay/fit-curves.js';
import { readRecordings } from './replay/recordings.js';

const { values: options } = parseArgs({
  options: { replies: { type: 'string' }, gold: { type: 'string' }, fit: { type: 'boolean' } },
});
if (!options.replies || !options.gold) {
  console.error('Usage: npm run replay -- --replies <folder> --gold <folder> [--fit]');
  process.exit(2);
}

const engine = createEngine(...readEngineFilesSync());
const { poems, pop, rap } = readRhymeSets(options.gold, engine);
const sung = [...poems, ...pop, ...rap];
const [synonyms, notSynonyms] = ['synonyms', 'not-synonyms'].map((set) => readPairs(options.gold, set));
const recordings = await readRecordings(
  options.replies,
  new Set([...sung, ...synonyms, ...notSynonyms].map(([query]) => query)),
);

/** The lists of some types that each of the three would show. Of the services, only `source` counts as "alone". */
const screensOf = (source, types) =>
  memoize((query) => {
    const replies = recordings.get(query);
    const groupsWith = startSearch(engine, query, { cap: Math.max(...CAPS) });
    const listsIn = (groups) =>
      types.map((type) => groups[type].rows.map((row) => ({ ...row, word: withItsG(row.word) })));
    return {
      service: types.map((type) => replies[source][type]),
      lexicon: listsIn(groupsWith()),
      merged: listsIn(groupsWith(replies)),
    };
  });

const table = {};

/** `figuresOf(listsOf, covered)` gives percents, for the pairs whose query `source` has a recording of. */
function report(name, source, types, pairs, figuresOf, isJunk) {
  const covered = pairs.filter(([query]) => types.some((type) => recordings.get(query)?.[source]?.[type].length));
  const screens = screensOf(source, types);
  const [service, lexicon, merged] = ['service', 'lexicon', 'merged'].map((screen) =>
    figuresOf(covered, (query) => screens(query)[screen]),
  );
  const holds = merged.every((percent, at) => (isJunk ? percent <= lexicon[at] : percent >= lexicon[at]));
  table[`${source}: ${name}`] = {
    pairs: covered.length,
    service: formatPercents(service),
    lexicon: formatPercents(lexicon),
    merged: formatPercents(merged),
    holds,
  };
  if (!holds) process.exitCode = 1;
}

/** The percent of a Free screen's rows that pass `isCounted(query, row)`. */
const percentOfRows = (isCounted) => (pairs, listsOf) => {
  const verdicts = [...new Set(pairs.map(([query]) => query))].flatMap((query) =>
    listsOf(query).flatMap((rows) => rows.slice(0, CAPS[0]).map((row) => isCounted(query, row))),
  );
  return [(100 * verdicts.filter(Boolean).length) / verdicts.length];
};

const junkRhymes = percentOfRows((query, { word }) => isFiller(word) || isOffBeat(query, word));

if (options.fit) {
  console.table(fitCurves(engine, { perfect: sung, near: sung, synonym: synonyms }, recordings));
} else {
  for (const [name, pairs] of Object.entries({ poems, pop, rap }))
    report(name, 'datamuse', RHYME_TYPES, pairs, percentsShown);
  report('junk near rows', 'datamuse', ['near'], sung, junkRhymes, true);
  report('poems, pop, rap', 'rhymebrain', RHYME_TYPES, sung, percentsShown);
  report('junk near rows', 'rhymebrain', ['near'], sung, junkRhymes, true);
  report('synonyms', 'dictionaryapi', ['synonym'], synonyms, percentsShown);
  report('not synonyms', 'dictionaryapi', ['synonym'], notSynonyms, percentsShown, true);
  console.log(`Percent shown within ${CAPS.join(' / ')} rows. Junk near rows are off the beat or function words.`);
  console.table(table);
}
