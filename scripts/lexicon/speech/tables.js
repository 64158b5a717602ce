// The tables in data/ are derived from CMU Sphinx's model of spoken English by `npm run speech`, and committed so that
// a build needs no system package. Each is gzipped lines of a text and its whole numbers, with tabs between.
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

const fileOf = (name) => new URL(`data/${name}.tsv.gz`, import.meta.url);

/** Logarithms are stored in tenths. */
export const LOG_STEPS = 10;

/** A table's rows, each `[text, ...numbers]`. */
export const readTable = (name) =>
  gunzipSync(readFileSync(fileOf(name)))
    .toString()
    .split('\n')
    .map((line) => line.split('\t').map((field, at) => (at === 0 ? field : Number(field))));

export function writeTable(name, rows) {
  const lines = rows.map(([text, ...numbers]) => [text, ...numbers.map(Math.round)].join('\t'));
  writeFileSync(fileOf(name), gzipSync(lines.sort().join('\n'), { level: 9 }));
}
