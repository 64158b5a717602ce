// The model-written entries in own-entries/. A line is `words | class | definition | example`, one per sense.
import { readdirSync, readFileSync } from 'node:fs';
import { ENTRY_PARTS } from '../../../api/lexicon/entry-format.js';

const FOLDER = new URL('own-entries/', import.meta.url);
const ADDED_SENSES = 'added-senses.txt';

function readLines(file) {
  const lines = readFileSync(new URL(file, FOLDER), 'utf8').split('\n');
  return lines
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => {
      const [words, className, text, example] = line.split(' | ');
      const part = ENTRY_PARTS.findIndex((name) => name.startsWith(className));
      if (part < 0 || !text) throw new Error(`${file} has a malformed line: ${line}`);
      return { words: words.toLowerCase().split(', '), part, text, example };
    });
}

/** The entries for what WordNet lacks. Of several words the first is the headword, and the others borrow its meanings. */
export function readOwnEntries() {
  const entries = new Map();
  function meaningOf(word, part, blank) {
    const meanings = entries.get(word) ?? entries.set(word, []).get(word);
    if (!meanings.some((meaning) => meaning.part === part)) meanings.push({ part, ...blank });
    return meanings.find((meaning) => meaning.part === part);
  }
  const files = readdirSync(FOLDER).filter((file) => file !== ADDED_SENSES);
  for (const { words, part, text, example } of files.sort().flatMap(readLines)) {
    const [headword, ...others] = words;
    meaningOf(headword, part, { senses: [] }).senses.push({ text, example });
    for (const other of others) meaningOf(other, part, { lemma: headword });
  }
  return entries;
}

/** Senses that join a word's others, each at the `place` that follows the word in its line: "lit 2". */
export const readAddedSenses = () =>
  readLines(ADDED_SENSES).flatMap(({ words, ...sense }) =>
    words.map((placed) => ({ word: placed.slice(0, -2), place: Number(placed.at(-1)), ...sense })),
  );
