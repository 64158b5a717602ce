import * as fc from 'fast-check';

import { fitsLimit, titleOf, wholeTextOf } from '../../../api/store/draft/draft.js';
import { filledLines } from '../../../api/store/draft/lines.js';
import { shorten, shortenKeepingEnd } from '../../../api/text/shorten.js';
import { assertProperty } from '../../support/property.js';

const graphemesOf = (text) => [...new Intl.Segmenter().segment(text)].map(({ segment }) => segment);

const piece = fc.constantFrom('a', 'love', 'e\u0301', '夜', ' ', ', ', ' – ', '🎵', '👩🏽‍🎤', '👨‍👩‍👧', '🇳🇱', '❤️');
const title = fc.array(piece, { maxLength: 40, size: 'max' }).map((pieces) => pieces.join('').trim());

test.each([
  ['Exactly twenty-five chars', 'Exactly twenty-five chars'],
  ['The long and winding road that leads', 'The long and winding…'],
  ['Goodbye for now, sweetheart', 'Goodbye for now…'],
  ['O Supercalifragilisticexpialidocious', 'O Supercalifragilisticex…'],
  ['🇳🇱'.repeat(30), `${'🇳🇱'.repeat(24)}…`],
  ['-'.repeat(30), `${'-'.repeat(24)}…`],
])('%j shortens to %j', (text, short) => expect(shorten(text, 25)).toBe(short));

test('a shortened title fits, starts the original, cuts no character in two, and is stable', () => {
  assertProperty(
    fc.property(title, fc.integer({ min: 8, max: 30 }), (text, max) => {
      const short = shorten(text, max);
      expect(graphemesOf(shortenKeepingEnd(text, max)).length).toBeLessThanOrEqual(max);
      if (graphemesOf(text).length <= max) return expect(short).toBe(text);
      const kept = graphemesOf(short).slice(0, -1);
      expect(short).toMatch(/\S…$/);
      expect(kept.length).toBeLessThan(max);
      expect(kept).toEqual(graphemesOf(text).slice(0, kept.length));
      expect(shorten(short, max)).toBe(short);
    }),
  );
});

test.each([
  [{ title: ' Harbour  lights ', body: 'First' }, 'Harbour lights'],
  [{ title: '  ', body: '\n \u200B\n\t First\tline \nSecond' }, 'First line'],
  [{ title: '', body: 'la '.repeat(100) }, `${'la '.repeat(26).trim()}…`],
  [{ title: '', body: '[Intro]\n(ooh)\n\nVerse 1:\nCame up slow (yeah)' }, 'Came up slow (yeah)'],
  [{ title: '', body: '[Intro]\nChorus' }, '[Intro]'],
  [{ title: '', body: '🌊\nThe tide' }, '🌊'],
  [{ title: 'Coda', body: 'First' }, 'Coda'],
  [{ title: '', body: ' \n' }, ''],
])('the title of %j is %j', (draft, expected) => expect(titleOf(draft)).toBe(expected));

test('blank lines are not counted', () => {
  expect(filledLines('\none\n \u00A0\n two\n\u200B\nthree\n')).toEqual(['one', 'two', 'three']);
});

test('limits count an emoji as one character', () => {
  expect([80, 81].map((count) => fitsLimit('title', '🎵'.repeat(count)))).toEqual([true, false]);
  expect([50000, 50001].map((count) => fitsLimit('body', 'a'.repeat(count)))).toEqual([true, false]);
});

test('a whole draft has its title above it, unless that is only its first line', () => {
  expect(wholeTextOf({ title: 'Rain', body: ' one\ntwo\n' })).toBe('Rain\n\n one\ntwo\n');
  expect(wholeTextOf({ title: '', body: 'one\ntwo' })).toBe('one\ntwo');
});
