// Finding and ordering in History and Favourites.
import deburr from 'lodash/deburr.js';

const NOT_A_PLAIN_LETTER = /[^a-z]/;

/** What is compared: no case, accents or apostrophes, and any dash or run of spaces as one space. */
function fold(text) {
  if (!NOT_A_PLAIN_LETTER.test(text)) return text;
  return deburr(text.toLowerCase())
    .replace(/['‘’ʼ`´]/g, '')
    .replace(/[\s\u2010-\u2015-]+/g, ' ');
}

/** Returns `(records, typed)` → the records whose text contains what was typed. Each list is folded once. */
function createFinder(textOf) {
  const foldedLists = new WeakMap();
  return (records, typed) => {
    const wanted = fold(typed).trim();
    if (wanted === '') return records;
    if (!foldedLists.has(records)) foldedLists.set(records, records.map(textOf));
    const texts = foldedLists.get(records);
    return records.filter((_, index) => texts[index].includes(wanted));
  };
}

export const findSearches = createFinder(({ query }) => fold(query));

/** Matches the word, or the search that it came from. */
export const findFavourites = createFinder(({ word, fromQuery }) => `${fold(word)}\n${fold(fromQuery)}`);

// Folded keys stand in for a collator, which on Hermes calls into the system for every comparison.
const SORT_KEYS = {
  alphabetical: ({ word }) => fold(word),
  source: ({ word, fromQuery }) => `${fold(fromQuery)}\n${fromQuery}\n${fold(word)}`,
};

export const FAVOURITE_ORDERS = ['newest', ...Object.keys(SORT_KEYS)];

/** Takes favourites newest first, and gives those of `type` (null for all) in one of `FAVOURITE_ORDERS`. */
export function arrangeFavourites(favourites, { type, order }) {
  const chosen = type ? favourites.filter((favourite) => favourite.type === type) : favourites;
  if (order === 'newest') return chosen;
  return chosen
    .map((favourite) => ({ favourite, key: SORT_KEYS[order](favourite) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ favourite }) => favourite);
}

/** One word to a line. A word saved under two types is listed once. */
export const listWords = (favourites) => [...new Set(favourites.map(({ word }) => word))].join('\n');
