import { array, constantFrom, integer, property, record, stringMatching } from 'fast-check';
import { RESULT_TYPES } from '../../../api/words/result-types.js';
import { indexAt, layOutLines, offsetOf, placeAt } from '../../../components/search/lay-out-lines';
import { assertProperty } from '../../support/property.js';

const groupOf = (words) => ({ rows: words.map((word) => ({ word })), total: words.length });
const anyGroup = array(stringMatching(/^[a-z][a-z ]{0,39}$/), { maxLength: 30 }).map(groupOf);
const anyGroups = record(Object.fromEntries(RESULT_TYPES.map((type) => [type, anyGroup])));

function wordsByLine(words, size) {
  const groups = Object.fromEntries(RESULT_TYPES.map((type) => [type, groupOf(type === 'near' ? words : [])]));
  return layOutLines(groups, size).flatMap(({ rows }) => (rows ? [rows.map(({ word }) => word)] : []));
}

test('every group keeps its heading and its order, on thumb-sized lines that leave no gap', () => {
  assertProperty(
    property(anyGroups, integer({ min: 280, max: 720 }), constantFrom(0.85, 1, 2, 3), (groups, width, scale) => {
      const lines = layOutLines(groups, { width, scale });
      expect(lines.filter(({ kind }) => kind === 'heading').map(({ type }) => type)).toEqual(RESULT_TYPES);
      expect(lines.flatMap(({ rows = [] }) => rows)).toEqual(RESULT_TYPES.flatMap((type) => groups[type].rows));
      expect(Math.min(...lines.map(({ height }) => height))).toBeGreaterThanOrEqual(44);
      expect(lines.slice(1).map(({ offset }) => offset)).toEqual(lines.slice(0, -1).map((l) => l.offset + l.height));
    }),
    { numRuns: 50 },
  );
});

test('a phone has two columns, and a long phrase has a line to itself', () => {
  expect(wordsByLine(['sea', 'key', 'me', 'somewhere beyond the sea', 'tree'], { width: 390, scale: 1 })).toEqual([
    ['sea', 'key'],
    ['me'],
    ['somewhere beyond the sea'],
    ['tree'],
  ]);
});

test('200% text falls to one column', () => {
  expect(wordsByLine(['sea', 'key'], { width: 390, scale: 2 })).toEqual([['sea'], ['key']]);
});

test('a place leads back to its offset, and stays in its group whatever the other lists become', () => {
  assertProperty(
    property(anyGroups, anyGroups, integer({ min: 0, max: 99 }), (before, after, percent) => {
      const [lines, changed] = [before, after].map((groups) => layOutLines(groups, { width: 390, scale: 1 }));
      const offset = Math.floor((lines.at(-1).offset * percent) / 100);
      const place = placeAt(lines, offset);
      expect(Math.abs(offsetOf(lines, place) - offset)).toBeLessThanOrEqual(1);
      expect(changed[Math.floor(indexAt(changed, offsetOf(changed, place)))].type).toBe(place.type);
    }),
    { numRuns: 50 },
  );
});

test('a short phrase wraps in its column, and a long word does not', () => {
  expect(wordsByLine(['hello', 'let them know', 'overwhelmingly'], { width: 390, scale: 1 })).toEqual([
    ['hello', 'let them know'],
    ['overwhelmingly'],
  ]);
});
