// The sets of real writers' rhymes, and what counts in each.
import memoize from 'lodash/memoize.js';
import { cleanQuery } from '../../api/text/clean-query.js';
import { isFiller } from '../lexicon/rhymes/word-classes.js';
import { readPairs } from './pairs.js';

export const withItsG = (text) => text.replace(/in'(?= |$)/g, 'ing');

/** `{ poems, pop, rap, multis, phrases }`, each a list of `[query, word]`. Multis rhyme over two syllables or more. */
export function readRhymeSets(folder, engine) {
  const read = (set) =>
    readPairs(folder, set)
      .map(([typed, word]) => [cleanQuery(typed).query, withItsG(word)])
      .filter(([query, word]) => query && !isFiller(word));
  const hasLongTail = memoize((word) => /1./.test(engine.describe(word).stress));
  const [poems, pop, rap, phrases] = ['poems', 'pop', 'rap', 'phrases'].map(read);
  return { poems, pop, rap, multis: [...pop, ...rap].filter((pair) => pair.every(hasLongTail)), phrases };
}
