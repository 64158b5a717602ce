import * as fc from 'fast-check';
import { DEVICE_SOURCE_ID, ONLINE_SOURCES } from '../../../api/providers/sources.js';
import { mergeLists } from '../../../api/search/merge.js';
import { scoreAt } from '../../../api/search/normalise.js';
import { assertProperty } from '../../support/property.js';

const SOURCES = [DEVICE_SOURCE_ID, ...ONLINE_SOURCES.map(({ id }) => id)];
const STANDINGS = ['newToLexicon', 'knownToLexicon', 'movedFromAnotherGroup'];
const WORDS = Array.from({ length: 320 }, (_, index) => `word${index}`);

const rowOf = (source, word) => ({
  word,
  frequency: word.length,
  standing: source === DEVICE_SOURCE_ID ? undefined : STANDINGS[word.slice(4) % STANDINGS.length],
});
const anyList = (source) =>
  fc.shuffledSubarray(WORDS).map((words) => ({ source, rows: words.map((word) => rowOf(source, word)) }));
const anyLists = fc.shuffledSubarray(SOURCES, { minLength: 1 }).chain((sources) => fc.tuple(...sources.map(anyList)));

const deviceList = (words) => ({ source: DEVICE_SOURCE_ID, rows: words.map((word) => ({ word })) });
const onlineList = (source, words, standing) => ({ source, rows: words.map((word) => ({ word, standing })) });
const wordsOf = (matches) => matches.map(({ row }) => row.word);

test('a score is the mean of the normalised scores, plus a tenth for each further source', () => {
  const lists = [
    deviceList(['a', 'b', 'c']),
    onlineList('datamuse', ['b', 'c'], 'knownToLexicon'),
    onlineList('rhymebrain', ['c'], 'knownToLexicon'),
  ];
  const { a, b, c } = Object.fromEntries(mergeLists(lists).map((match) => [match.row.word, match]));
  expect(a.score).toBe(scoreAt(0));
  expect(b.score).toBeCloseTo(((scoreAt(1) + 0.63) / 2) * 1.1, 10);
  expect(c.score).toBeCloseTo(((scoreAt(2) + 0.63 + 0.525) / 3) * 1.2, 10);
  expect(c.sources).toEqual(['device', 'datamuse', 'rhymebrain']);
});

test('one more source listing a word always raises its score, and changes no other', () => {
  assertProperty(
    fc.property(anyLists, ([added, ...others]) => {
      const after = new Map(mergeLists([added, ...others]).map(({ row, score }) => [row.word, score]));
      const listed = new Set(added.rows.map(({ word }) => word));
      return mergeLists(others).every(({ row: { word }, score }) =>
        listed.has(word) ? after.get(word) > score : after.get(word) === score,
      );
    }),
  );
});

test('scores stay under the cap and in order, even for a word that every source lists first', () => {
  const [unanimous] = mergeLists(SOURCES.map((source) => ({ source, rows: [rowOf(source, 'word0')] })));
  expect(unanimous.score).toBeLessThan(1);
  assertProperty(
    fc.property(anyLists, (lists) =>
      mergeLists(lists).every(({ score }, at, all) => score > 0 && score < 1 && score <= (all[at - 1]?.score ?? 1)),
    ),
  );
});

test('the order in which replies arrive changes nothing', () => {
  const twoOrders = anyLists.chain((lists) =>
    fc.tuple(fc.constant(lists), fc.shuffledSubarray(lists, { minLength: lists.length })),
  );
  assertProperty(fc.property(twoOrders, ([a, b]) => JSON.stringify(mergeLists(a)) === JSON.stringify(mergeLists(b))));
});

test('ties break by frequency, then spelling', () => {
  const first = (source, word, frequency) => ({ source, rows: [{ word, frequency, standing: 'newToLexicon' }] });
  const lists = [first('datamuse', 'c'), first('rhymebrain', 'b'), first('wiktionary', 'd', 2)];
  expect(wordsOf(mergeLists(lists))).toEqual(['d', 'b', 'c']);
});

test("a service that lists the lexicon's worst words first leaves its best in place", () => {
  const backwards = onlineList('datamuse', WORDS.slice(100).reverse(), 'knownToLexicon');
  const top = wordsOf(mergeLists([deviceList(WORDS), backwards])).slice(0, 18);
  expect(top.slice(0, 8)).toEqual(WORDS.slice(0, 8));
  expect(top.filter((word) => WORDS.indexOf(word) >= 100).length).toBeLessThanOrEqual(2);
});

test.each([
  ['newToLexicon', 18],
  ['knownToLexicon', 101],
])("a service's best word (%s) is within the first %d, among 300 of the lexicon's", (standing, within) => {
  const merged = mergeLists([deviceList(WORDS), onlineList('datamuse', ['constructor'], standing)]);
  expect(wordsOf(merged).slice(0, within)).toContain('constructor');
});
