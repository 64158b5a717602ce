import { arrangeFavourites, findFavourites, findSearches, listWords } from '../../../api/store/browse.js';

const SEARCHES = ['café', "o'er", 'let go', 'hip-hop', 'delight', 'light'].map((query) => ({ query }));

const FAVOURITES = [
  ['zest', 'synonym', 'élan'],
  ['night', 'near', 'mind'],
  ['éclair', 'perfect', 'air'],
  ['night', 'perfect', 'light'],
  ['bright', 'perfect', 'light'],
].map(([word, type, fromQuery]) => ({ word, type, fromQuery }));

const words = (favourites) => favourites.map(({ word }) => word).join(' ');

test.each([
  [' LIGHT ', ['delight', 'light']],
  ['cafe', ['café']],
  ['cafe\u0301', ['café']],
  ['O’er', ["o'er"]],
  ['oer', ["o'er"]],
  ['let\u00A0 go', ['let go']],
  ['hip hop', ['hip-hop']],
  ['.*', []],
])('finding %j in History', (typed, expected) => {
  expect(findSearches(SEARCHES, typed).map(({ query }) => query)).toEqual(expected);
});

test('favourites are found by their word or their search, never across the two', () => {
  expect(words(findFavourites(FAVOURITES, 'light'))).toBe('night bright');
  expect(words(findFavourites(FAVOURITES, 'ecl'))).toBe('éclair');
  expect(findFavourites(FAVOURITES, 'night light')).toEqual([]);
});

test.each([
  [null, 'newest', 'zest night éclair night bright'],
  [null, 'alphabetical', 'bright éclair night night zest'],
  [null, 'source', 'éclair zest bright night night'],
  ['perfect', 'alphabetical', 'bright éclair night'],
])('favourites of type %s in %s order', (type, order, expected) => {
  expect(words(arrangeFavourites(FAVOURITES, { type, order }))).toBe(expected);
});

test('a copied list has each word once', () => {
  expect(listWords(FAVOURITES)).toBe('zest\nnight\néclair\nbright');
});
