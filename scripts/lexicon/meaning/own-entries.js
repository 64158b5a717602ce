import { readFileSync } from 'node:fs';
import { ENTRY_PARTS } from '../../../api/lexicon/entry-format.js';

const FILES = ['function-words.txt', 'contractions.txt', 'informal-words.txt'];

/**
 * The model-written entries for what WordNet lacks. A line is `words | class | definition | example`, one per sense.
 * Of several words the first is the headword, and the others borrow its meanings.
 */
export function readOwnEntries() {
  const entries = new Map();
  function meaningOf(word, part, blank) {
    const meanings = entries.get(word) ?? entries.set(word, []).get(word);
    if (!meanings.some((meaning) => meaning.part === part)) meanings.push({ part, ...blank });
    return meanings.find((meaning) => meaning.part === part);
  }
  for (const file of FILES) {
    for (const line of readFileSync(new URL(`own-entries/${file}`, import.meta.url), 'utf8').split('\n')) {
      if (!line || line.startsWith('#')) continue;
      const [words, className, text, example] = line.split(' | ');
      const part = ENTRY_PARTS.findIndex((name) => name.startsWith(className));
      if (part < 0 || !text) throw new Error(`${file} has a malformed line: ${line}`);
      const [headword, ...others] = words.split(', ');
      meaningOf(headword, part, { senses: [] }).senses.push({ text, example });
      for (const other of others) meaningOf(other, part, { lemma: headword });
    }
  }
  return entries;
}
