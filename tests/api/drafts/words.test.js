import * as fc from 'fast-check';

import { trackCaret } from '../../../api/drafts/caret.js';
import { insertWord, pickWord } from '../../../api/drafts/words.js';
import { assertProperty } from '../../support/property.js';

/** Reads text in which | marks the caret, or two of them a selection. */
function marked(text) {
  const start = text.indexOf('|');
  const last = text.lastIndexOf('|');
  return [text.replaceAll('|', ''), { start, end: last > start ? last - 1 : start }];
}

const word = fc.stringMatching(/^[a-zé]{1,9}$/);
const gap = fc.constantFrom(' ', '  ', ', ', '—', ' – ', '--', '\u00A0', '… ', '\t', ' / ');
const ending = fc.constantFrom('', ' ', '.', '?!', ',”', ')', ' —', '…', ' 🎵', '"  ');
const line = fc.array(fc.tuple(word, gap), { maxLength: 6 }).map((parts) => parts.flat().join(''));
const anyText = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom('a', 'b', 'é', '1', ' ', '\n', "'", '’', '"', '-', '—', ',', '(', ')', '🎵') }),
);
const textAndPosition = anyText.chain((text) => fc.tuple(fc.constant(text), fc.nat(text.length)));

describe('the word to look up', () => {
  test.each([
    ['I saw the Light,\nand then|', 'light'],
    ['one\ntwo\n|three\nfour', 'two'],
    ['into the night\n\n[Chorus]\n* * *\n|', 'night'],
    ['and I keep runnin’\n|', "runnin'"],
    ['she said ‘goodbye’\n|', 'goodbye'],
    ['under the moon-light\n|', 'moon-light'],
    ['at the cafe\u0301\n|', 'café'],
    ['it isn’t\n|', "isn't"],
    ['above\nthe |“rain,” |falls', 'rain'],
    ['mid|night|', 'night'],
    ['|a secret line\nand its end|', 'end'],
  ])('in %j is %j', (text, query) => expect(pickWord(...marked(text))).toEqual({ query }));

  test.each([
    ['|', 'empty'],
    ['a first line|', 'empty'],
    ['\n\n|', 'empty'],
    ['above\nbut| … |here', 'empty'],
    ['summer of 69\n|', 'letters'],
    [`${'a'.repeat(41)}\n|`, 'tooLong'],
  ])('in %j is refused as %s', (text, error) => expect(pickWord(...marked(text))).toEqual({ error }));

  test('is the last word above the caret, however that line ends and wherever the caret is on its own', () => {
    const blankLines = fc.constantFrom('\n', '\n\n', '\n \t\n');
    assertProperty(
      fc.property(line, word, ending, blankLines, line, fc.nat(), (start, last, end, breaks, current, offset) => {
        const above = `earlier line\n${start}${last.toUpperCase()}${end}${breaks}`;
        const caret = above.length + (offset % (current.length + 1));
        expect(pickWord(`${above}${current}\nlater`, { start: caret, end: caret })).toEqual({ query: last });
      }),
    );
  });

  test('is never more than one word', () => {
    assertProperty(
      fc.property(textAndPosition, fc.nat(), ([text, end], offset) => {
        const { query, error } = pickWord(text, { start: offset % (end + 1), end });
        expect(query ?? error).toMatch(/^\S+$/);
      }),
    );
  });
});

describe('an inserted word', () => {
  test.each([
    ['|', 'night|'],
    ['into the|', 'into the night|'],
    ['into the |', 'into the night|'],
    ['one\n|\nthree', 'one\nnight|\nthree'],
    ['the |falls', 'the night| falls'],
    ['the| falls', 'the night| falls'],
    ['the|, she said', 'the night|, she said'],
    ['oh,|', 'oh, night|'],
    ['(|)', '(night|)'],
    ['said "|"', 'said "night|"'],
    ['said "no"|', 'said "no" night|'],
    ['“|”', '“night|”'],
    ['|"oh"', 'night| "oh"'],
    ['runnin’|', 'runnin’ night|'],
    ['day—|', 'day—night|'],
    ['sum|mer falls', 'summer night| falls'],
    ['don|’t', 'don’t night|'],
  ])('turns %j into %j', (before, after) => {
    const [body, { start }] = marked(before);
    const [expected, { start: caret }] = marked(after);
    expect(insertWord(body, start, 'night')).toEqual({ body: expected, caret });
  });

  test('replaces nothing, splits and joins no word, doubles no space, and has the caret after it', () => {
    const wordsOf = (text) => text.match(/[\p{L}\p{N}]+/gu) ?? [];
    assertProperty(
      fc.property(textAndPosition, ([text, position]) => {
        fc.pre(text.slice(0, position).isWellFormed());
        const { body, caret } = insertWord(text, position, 'NIGHT');
        const [before, after] = [body.slice(0, caret - 5), body.slice(caret)];
        expect(body.slice(caret - 5, caret)).toBe('NIGHT');
        const heads = [before, before.replace(/(?<=\S) $/, '')];
        const tails = [after, after.replace(/^ (?=\S)/, '')];
        expect(heads.flatMap((head) => tails.map((tail) => head + tail))).toContain(text);
        expect(wordsOf(body).filter((each) => each !== 'NIGHT')).toEqual(wordsOf(text));
      }),
      { numRuns: 1000 },
    );
  });
});

describe('the place for a word', () => {
  const move = (caret, ...positions) => positions.forEach((at) => caret.selected({ start: at, end: at }));

  function tap(caret, position) {
    caret.pressed();
    move(caret, position);
  }

  function doubleTap(caret, start, end) {
    tap(caret, start + 1);
    caret.pressed();
    caret.selected({ start, end });
  }

  test('stays where the writer was typing while they select one word, then another', () => {
    const caret = trackCaret(40);
    caret.typed();
    move(caret, 41);
    doubleTap(caret, 5, 10);
    doubleTap(caret, 20, 25);
    expect([caret.insertionPoint(), caret.selection()]).toEqual([41, { start: 20, end: 25 }]);
  });

  test('follows typing whose move of the caret is reported first', () => {
    const caret = trackCaret(40);
    move(caret, 41);
    caret.typed();
    doubleTap(caret, 5, 10);
    expect(caret.insertionPoint()).toBe(41);
  });

  test('is where the caret was put before selecting, or has been put since', () => {
    const caret = trackCaret(40);
    tap(caret, 30);
    doubleTap(caret, 5, 10);
    expect(caret.insertionPoint()).toBe(30);
    tap(caret, 7);
    expect(caret.insertionPoint()).toBe(7);
  });

  test('is not anywhere that the caret passed on its way to the selection', () => {
    const caret = trackCaret(40);
    move(caret, 18, 12, 11, 10);
    caret.selected({ start: 9, end: 10 });
    caret.selected({ start: 5, end: 10 });
    expect(caret.insertionPoint()).toBe(40);
  });

  test('ignores several taps on the word that is then selected', () => {
    const caret = trackCaret(40);
    tap(caret, 10);
    tap(caret, 5);
    doubleTap(caret, 5, 10);
    expect(caret.insertionPoint()).toBe(40);
  });
});
