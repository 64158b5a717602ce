import { isExplicit, isSlur } from '../text/offensive.js';
import { lastWordOf } from '../text/clean-query.js';

const barest = (text) =>
  text
    .normalize('NFD')
    .replace(/in'$/, 'ing')
    .replace(/[\u0300-\u036f']/g, '');

const isQuery = (query, text) => [query, lastWordOf(query)].map(barest).includes(barest(text));

/** Takes the engine's place when the lexicon cannot be read, with the checks on online rows that need no lexicon. */
export const missingEngine = {
  isMissing: true,
  analyse: () => ({ readings: [], isGuess: false }),
  find: () => [],
  vet: (query, type, word) =>
    isQuery(query, word) || isSlur(word) ? null : { type, row: { word, isExplicit: isExplicit(word) }, isKnown: false },
  describe: (word) => ({ word, isGuess: false }),
  relatedTo: () => () => 0,
};
