import { firstIndexWhere } from '../../order/first-index-where.js';
import { PhraseRow } from './phrase-row.js';

export const MOST_WORDS = 4;

/** A phrase's oddness is stored in a byte, in steps of this many points. */
export const ODDNESS_STEP = 10;

/**
 * Reads the phrases in place. A shelf holds those whose spans have one key, the most natural first, and shelves are in
 * order of key. A phrase is `MOST_WORDS` word ids, each plus one, and its span is a run of numbered syllables.
 */
export function openPhraseTable({ phraseShelfKeys: keys, phraseWords }, words) {
  /** The first shelf whose key is this or higher. */
  const shelfFrom = (key) => firstIndexWhere(0, keys.length, (shelf) => keys[shelf] >= key);

  function wordsOf(phrase) {
    const ids = [];
    for (let at = phrase * MOST_WORDS, end = at + MOST_WORDS; at < end && phraseWords[at] > 0; at++)
      ids.push(phraseWords[at] - 1);
    return ids;
  }

  function rowOf(ids) {
    const rows = ids.map((id) => words.rowOf(id));
    return new PhraseRow(rows, ids.some(words.isExplicit));
  }

  return { shelfFrom, wordsOf, rowOf };
}
