import * as fc from 'fast-check';
import {
  cleanQuery,
  cleanSelection,
  isOtherScript,
  MAX_QUERY_LENGTH,
  suggestQuery,
} from '../../../api/text/clean-query.js';
import { assertProperty } from '../../support/property.js';

test.each([
  ['  Let   It\tGo ', 'let it go'],
  ['Don’t', "don't"],
  ['don´t', "don't"],
  ['donʼt', "don't"],
  ['well‑known', 'well-known'],
  ['well–known', 'well-known'],
  ['ice\u00a0cream', 'ice cream'],
  ['CAFÉ', 'café'],
  ['cafe\u0301', 'café'],
  ['\ufeffmid\u00adnight\u200b', 'midnight'],
  ['ﬁre', 'fire'],
  ['ｒａｉｎ', 'rain'],
  ['constructor', 'constructor'],
  [` ${'é'.repeat(MAX_QUERY_LENGTH)} `, 'é'.repeat(MAX_QUERY_LENGTH)],
])('%j is searched as %j', (typed, query) => expect(cleanQuery(typed)).toEqual({ query }));

test.each([
  ['', 'empty'],
  [' \u00a0\u200b', 'empty'],
  ['2night', 'letters'],
  ['light!', 'letters'],
  ["' -", 'letters'],
  ['light™', 'letters'],
  ['rain 🌧️', 'letters'],
  ['../x', 'letters'],
  ['a\ud800', 'letters'],
  ['a'.repeat(MAX_QUERY_LENGTH + 1), 'tooLong'],
])('%j is refused as %s', (typed, error) => expect(cleanQuery(typed)).toEqual({ error }));

test('a pasted book is refused as too long', () => {
  expect(cleanQuery('Once, upon a time. '.repeat(50_000))).toEqual({ error: 'tooLong' });
});

test('whatever is accepted is short, can go in an address, and stays the same when cleaned again', () => {
  const letter = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
  const typed = fc.array(fc.oneof(letter, fc.constantFrom(..."aZéİßŉǅﬁΣ ’-'\u0301")), { maxLength: 6 });
  assertProperty(
    fc.property(typed, (pieces) => {
      const { query, error } = cleanQuery(pieces.join(''));
      if (error) return;
      expect(cleanQuery(query)).toEqual({ query });
      expect(decodeURIComponent(encodeURIComponent(query))).toMatch(/^[\p{L}\p{M}' -]{1,40}$/u);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['night,', { query: 'night' }],
  ['“Night!”\n', { query: 'night' }],
  ['‘night’', { query: 'night' }],
  ['(let it go)…', { query: 'let it go' }],
  ['—go—', { query: 'go' }],
  ['drivin’,', { query: "drivin'" }],
  ['‘rain’', { query: 'rain' }],
  ['‘again’', { query: 'again' }],
  ['’Tis', { query: "'tis" }],
  ['o’er.', { query: "o'er" }],
  ['2night', { error: 'letters' }],
  ['…', { error: 'empty' }],
])('the selection %j gives %j', (selection, expected) => expect(cleanSelection(selection)).toEqual(expected));

test.each([
  ['Rain.', 'rain'],
  ['“Let it go!”', 'let it go'],
  ['night,day', 'night day'],
  ['‘again’?', 'again'],
  ['drivin’…', "drivin'"],
  ['1. rain 🌧️', 'rain'],
  ['light™', 'light'],
  ['I walked the long road home again beneath the falling rain', 'road home again beneath the falling rain'],
  ['gr8', undefined],
  ['2night', undefined],
  ['?!', undefined],
  ['a'.repeat(MAX_QUERY_LENGTH + 1), undefined],
])('for the refused %j, %j is offered', (typed, query) => expect(suggestQuery(typed)).toBe(query));

test('whatever is offered is accepted as it stands', () => {
  assertProperty(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (typed) => {
      const query = suggestQuery(typed);
      if (query !== undefined) expect(cleanQuery(query)).toEqual({ query });
    }),
  );
});

test.each([
  ['любовь', true],
  ['雨', true],
  ['my любовь', true],
  ['café', false],
  ['ø', false],
])('%s is in another script: %s', (query, expected) => expect(isOtherScript(query)).toBe(expected));
