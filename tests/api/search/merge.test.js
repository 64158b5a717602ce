import * as fc from 'fast-check';
import { DEVICE_SOURCE_ID, ONLINE_SOURCES } from '../../../api/providers/sources.js';
import { mergeLists } from '../../../api/search/merge.js';
import { curveOf } from '../../../api/search/normalise.js';
import { RESULT_TYPES } from '../../../api/words/result-types.js';
import { assertProperty } from '../../support/property.js';

const SERVICES = ONLINE_SOURCES.map(({ id }) => id);
const WORDS = Array.from({ length: 320 }, (_, index) => `word${index}`);

const listOf = (source, words) => ({ source, rows: words.map((word) => ({ word, frequency: word.length })) });
const wordsOf = (matches) => matches.map(({ row }) => row.word);
const scoresOf = (lists, type) => new Map(mergeLists(lists, type).map(({ row, score }) => [row.word, score]));

const anyType = fc.constantFrom(...RESULT_TYPES);
const anyList = (source) => fc.shuffledSubarray(WORDS).map((words) => listOf(source, words));
const listsFrom = (sources, maxLength) =>
  fc.shuffledSubarray(sources, { minLength: 1, maxLength }).chain((chosen) => fc.tuple(...chosen.map(anyList)));
// No type has more than four sources.
const anyLists = listsFrom([DEVICE_SOURCE_ID, ...SERVICES], 4);

test('one more source listing a word never lowers its score, and changes no other', () => {
  assertProperty(
    fc.property(anyType, anyLists, (type, [added, ...others]) => {
      const after = scoresOf([added, ...others], type);
      const listed = new Set(added.rows.map(({ word }) => word));
      return [...scoresOf(others, type)].every(([word, score]) =>
        listed.has(word) ? after.get(word) > score : after.get(word) === score,
      );
    }),
  );
});

test('every source counts: a word scores more when any one source ranks it higher', () => {
  assertProperty(
    fc.property(anyType, anyLists, fc.nat(), (type, [list, ...others], pick) => {
      fc.pre(list.rows.length > 1);
      const raised = list.rows[1 + (pick % (list.rows.length - 1))];
      const reordered = { ...list, rows: [raised, ...list.rows.filter((row) => row !== raised)] };
      const scoreWith = (one) => scoresOf([one, ...others], type).get(raised.word);
      return scoreWith(reordered) > scoreWith(list);
    }),
  );
});

test('scores stay under the cap and in order, even for a word that every source lists first', () => {
  assertProperty(
    fc.property(anyType, anyLists, (type, lists) => {
      const unanimous = lists.map(({ source, rows }) => ({ source, rows: [{ word: 'best' }, ...rows] }));
      const matches = mergeLists(unanimous, type);
      expect(matches[0].row.word).toBe('best');
      return matches.every(({ score }, at) => score > 0 && score < 1 && score <= (matches[at - 1]?.score ?? 1));
    }),
  );
});

test('ties break by frequency, then spelling', () => {
  const rows = [{ word: 'c' }, { word: 'b' }, { word: 'd', frequency: 2 }].map((row) => ({ ...row, position: 4 }));
  expect(wordsOf(mergeLists([{ source: 'datamuse', rows }], 'near'))).toEqual(['d', 'b', 'c']);
});

test('the order in which replies arrive changes nothing', () => {
  const twoOrders = anyLists.chain((lists) =>
    fc.tuple(fc.constant(lists), fc.shuffledSubarray(lists, { minLength: lists.length })),
  );
  assertProperty(
    fc.property(anyType, twoOrders, (type, [a, b]) => {
      expect(mergeLists(a, type)).toEqual(mergeLists(b, type));
    }),
  );
});

test("a service that lists words at random leaves the lexicon's best five on a Free screen, and its worst off it", () => {
  assertProperty(
    fc.property(anyType, listsFrom(SERVICES, 1), (type, lists) => {
      const screen = wordsOf(mergeLists([listOf(DEVICE_SOURCE_ID, WORDS), ...lists], type)).slice(0, 18);
      expect(screen).toEqual(expect.arrayContaining(WORDS.slice(0, 5)));
      expect(screen.filter((word) => WORDS.indexOf(word) >= 96)).toEqual([]);
    }),
  );
});

test("two sources score the mean of their own scores and a tenth more, as the spec's formula says", () => {
  const lists = [listOf(DEVICE_SOURCE_ID, ['a', 'b']), listOf('rhymebrain', ['c', 'd', 'b'])];
  const mean = (curveOf(DEVICE_SOURCE_ID, 'near')(1) + curveOf('rhymebrain', 'near')(2)) / 2;
  expect(mergeLists(lists, 'near').find(({ row }) => row.word === 'b')).toMatchObject({
    score: expect.closeTo(mean * 1.1, 10),
    sources: ['device', 'rhymebrain'],
  });
});

test("a service's own word goes where the lexicon would have ranked it, and after its best if it cannot", () => {
  const rows = [{ word: 'unranked' }, { word: 'weak', lexiconPosition: 250 }, { word: 'good', lexiconPosition: 6 }];
  const merged = mergeLists([listOf(DEVICE_SOURCE_ID, WORDS), { source: 'datamuse', rows }], 'perfect');
  expect(
    wordsOf(merged)
      .slice(0, 18)
      .filter((word) => !WORDS.includes(word)),
  ).toEqual(['good']);
  expect(merged.find(({ row }) => row.word === 'good').sources).toEqual(['datamuse']);
});
