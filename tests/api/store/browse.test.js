import * as fc from 'fast-check';

import {
  arrangeFavourites,
  createDraftFinder,
  createFavouriteFinder,
  createSearchFinder,
  listWords,
  starredFor,
  writeLines,
} from '../../../api/store/browse.js';
import { makeDraft } from '../../support/drafts.js';
import { assertProperty } from '../../support/property.js';

const DRAFTS = [
  makeDraft('song', { title: 'Night Song', body: 'Oh, the river—\nit’s wide' }),
  makeDraft('poem', { title: '', body: 'River\nrun' }),
];

const FAVOURITES = [
  ['zest', 'synonym', 'élan', { note: 'For the bridge, maybe' }],
  ['night', 'near', 'mind', { draftIds: ['deleted'] }],
  ['éclair', 'perfect', 'air', { draftIds: ['poem', 'song'] }],
  ['night', 'perfect', 'light', { draftIds: ['song'] }],
  ['bright', 'perfect', 'light', { display: 'Bright' }],
].map(([word, type, fromQuery, rest]) => ({ word, type, fromQuery, ...rest }));

const arrange = (order, type = null) => arrangeFavourites(FAVOURITES, { type, order }, DRAFTS);
const words = (lines) => lines.map(({ favourite }) => favourite.word).join(' ');

function findSearches(queries, typed, starred = {}) {
  const find = createSearchFinder(
    queries.map((query) => ({ query })),
    new Map(Object.entries(starred)),
  );
  return find(typed).map(({ query }) => query);
}

test.each([
  [' LIGHT ', ['light', 'delight']],
  ['cafe', ['café']],
  ['cafe\u0301', ['café']],
  ['O’er', ["o'er"]],
  ['oer', ["o'er"]],
  ['let\u00A0 go', ['let go']],
  ['hip hop', ['hip-hop']],
  ['“light.”', ['light', 'delight']],
  ['.*', []],
])('finding %j in History', (typed, expected) => {
  expect(findSearches(['café', "o'er", 'let go', 'hip-hop', 'delight', 'light'], typed)).toEqual(expected);
});

test('the exact word is first, then those that start with it, then a whole word anywhere, then the rest', () => {
  const starred = { smart: [{ word: 'art' }], party: [{ word: 'hearty' }], tidy: [{ word: 'smarty' }] };
  const queries = ['tidy', 'heart', 'smart', 'pop art', 'artist', 'party', 'art', 'arty'];
  expect(findSearches(queries, 'art', starred)).toEqual([
    'art',
    'artist',
    'arty',
    'smart',
    'pop art',
    'heart',
    'party',
    'tidy',
  ]);
});

test('find gives exactly the searches that hold the text, led by the exact one', () => {
  const word = fc.stringMatching(/^[ab]{1,4}$/);
  assertProperty(
    fc.property(fc.uniqueArray(word), word, (queries, typed) => {
      const found = findSearches(queries, typed);
      expect([...found].sort()).toEqual(queries.filter((query) => query.includes(typed)).sort());
      expect(found.indexOf(typed)).toBeLessThanOrEqual(0);
    }),
  );
});

test.each([
  ['newest', 'light', 'night bright'],
  ['newest', 'ecl', 'éclair'],
  ['newest', 'BRIDGE maybe', 'zest'],
  ['newest', 'night light', ''],
  ['source', 'night', 'night night'],
  ['draft', 'river', 'éclair'],
  ['draft', 'night', 'night éclair night'],
])('favourites in %s order are found by %j', (order, typed, expected) => {
  expect(words(createFavouriteFinder(arrange(order))(typed))).toBe(expected);
});

test.each([
  [null, 'newest', 'zest night éclair night bright'],
  [null, 'alphabetical', 'bright éclair night night zest'],
  [null, 'source', 'éclair zest bright night night'],
  [null, 'draft', 'éclair night éclair zest night bright'],
  ['perfect', 'alphabetical', 'bright éclair night'],
])('favourites of type %s in %s order', (type, order, expected) => {
  expect(words(arrange(order, type))).toBe(expected);
});

test('a copied list keeps its headings, and has each word once under each', () => {
  const nameOf = ({ draft }) => draft?.id ?? 'none';
  expect(writeLines(arrange('newest'), nameOf)).toBe('zest\nnight\néclair\nBright');
  expect(writeLines(arrange('draft'), nameOf)).toBe('song\néclair\nnight\n\npoem\néclair\n\nnone\nzest\nnight\nBright');
});

test('the words kept from a search are led by those being found', () => {
  expect(listWords(FAVOURITES, 'bri')).toEqual(['Bright', 'zest', 'night', 'éclair']);
});

test('a draft is offered its own words first, and each word once', () => {
  const [own, others] = starredFor(FAVOURITES, 'song');
  expect([listWords(own), others.map(({ word }) => word)]).toEqual([
    ['éclair', 'night'],
    ['zest', 'bright'],
  ]);
});

test('drafts are found by their title before their text', () => {
  const find = (typed) => createDraftFinder(DRAFTS)(typed).map(({ id }) => id);
  expect([find('river'), find("river it's"), find('song')]).toEqual([['poem', 'song'], ['song'], ['song']]);
});
