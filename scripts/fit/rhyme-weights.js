// The fitted weights as one list. The engine reads their tables when it is created, so a fit tries values in place.
import { readFileSync, writeFileSync } from 'node:fs';
import * as soundTables from '../../api/words/sound/weights.js';
import * as usabilityTables from '../lexicon/rhymes/usability-weights.js';

const FILES = [
  { tables: soundTables, url: new URL('../../api/words/sound/weights.js', import.meta.url) },
  { tables: usabilityTables, url: new URL('../lexicon/rhymes/usability-weights.js', import.meta.url) },
];

// A weight with little evidence stays near its table's prior, which owes nothing to any pair. No change of sound is free.
const CONSONANTS = { prior: 70, least: 10 };
const BELIEFS = {
  CODA_COSTS: CONSONANTS,
  INNER_COSTS: CONSONANTS,
  WEAK_CODA_COSTS: CONSONANTS,
  LEANING_COSTS: CONSONANTS,
  VOWEL_COSTS: { prior: 200, least: 10 },
  SYLLABLE_COSTS: { prior: 300, least: 10 },
  PAIR_COSTS: { prior: 0, least: -Infinity },
  VERSE_TRAIT_COSTS: { prior: 0, least: -Infinity },
  TRAIT_COSTS: { prior: 0, least: -Infinity },
};

/** `{ table, tableName, name, value, prior, least, url }` for each weight, with its value as it now is. */
export const listWeights = () =>
  FILES.flatMap(({ tables, url }) =>
    Object.entries(tables).flatMap(([tableName, table]) =>
      Object.entries(table).map(([name, value]) => ({ table, tableName, name, value, url, ...BELIEFS[tableName] })),
    ),
  );

export function setWeights(values) {
  listWeights().forEach(({ table, name }, at) => (table[name] = Math.round(values[at])));
}

/** Puts the present values into the source files. */
export function writeWeights() {
  for (const { tableName, name, value, url } of listWeights()) {
    const line = new RegExp(`(const ${tableName} = [^}]*?\\n  ${name}: )-?\\d+`);
    writeFileSync(url, readFileSync(url, 'utf8').replace(line, `$1${value}`));
  }
}
