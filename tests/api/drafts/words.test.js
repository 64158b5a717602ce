import * as fc from 'fast-check';

import { placeAt, putWord } from '../../../api/drafts/insertion.js';
import { pickWord } from '../../../api/drafts/words.js';
import { assertProperty } from '../../support/property.js';

/** Reads text in which | marks the caret, or two of them a selection. */
function marked(text) {
  const start = text.indexOf('|');
  const last = text.lastIndexOf('|');
  return [text.replaceAll('|', ''), { start, end: last > start ? last - 1 : start }];
}

function insertWord(text, position, word) {
  const { body, end } = putWord(text, placeAt(text, position), word);
  return { body, caret: end };
}

// With no English vowel, none is a pronoun or a label.
const word = fc.stringMatching(/^[b-df-hj-né]{1,9}$/);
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
    ['above\nthe mid|night train', 'midnight'],
    ['above\nthe |midnight train', 'above'],
    ['come and hold me\n|', 'hold me'],
    ['come and |hold me,| dear', 'hold me'],
    ['come and hold |me|', 'me'],
    ['we can’t doubt ’em (ooh)\n|', "doubt 'em"],
    ['I did it for you\n|', 'you'],
    ['who, me?\n|', 'me'],
    ['let it be\n|', 'be'],
    ['over the bridge\n|', 'bridge'],
    ['and then she said:\n|', 'said'],
    ['Chorus: all night long x2\n|', 'long'],
    ['and so am\nI\n|', 'i'],
  ])('in %j is %j', (text, query) => expect(pickWord(...marked(text))).toEqual({ query }));

  test.each([
    'Chorus:',
    'VERSE 2',
    'Verse two (Ann):',
    '-- Pre-Chorus --',
    'Final chorus x2',
    'Repeat chorus',
    '2nd verse',
    'Strophe 1',
    '(x2)',
    '×3',
    '(ooh, ooh)',
    'II.',
    '3',
  ])('is not in the label or aside %j', (label) => {
    expect(pickWord(...marked(`into the night\n${label}\n|`))).toEqual({ query: 'night' });
  });

  test.each([
    ['|', 'empty'],
    ['a first line|', 'empty'],
    ['\n\n|', 'empty'],
    ['above\nbut| … |here', 'empty'],
    ['summer of 69\n|', 'letters'],
    [`${'a'.repeat(41)}\n|`, 'tooLong'],
  ])('in %j is refused as %s', (text, error) => expect(pickWord(...marked(text))).toEqual({ error }));

  test('is the last word above the caret, however that line ends and between whichever words the caret is', () => {
    const blankLines = fc.constantFrom('\n', '\n\n', '\n \t\n');
    assertProperty(
      fc.property(line, word, ending, blankLines, line, fc.nat(), (start, last, end, breaks, current, offset) => {
        const above = `earlier line\n${start}${last.toUpperCase()}${end}${breaks}`;
        const caret = above.length + (offset % (current.length + 1));
        fc.pre(!/\p{L}{2}/u.test(`${above}${current}`.slice(caret - 1, caret + 1)));
        expect(pickWord(`${above}${current}\nlater`, { start: caret, end: caret })).toEqual({ query: last });
      }),
    );
  });

  test('is never more than two words', () => {
    assertProperty(
      fc.property(textAndPosition, fc.nat(), ([text, end], offset) => {
        const { query, error } = pickWord(text, { start: offset % (end + 1), end });
        expect(query ?? error).toMatch(/^\S+( \S+)?$/);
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

test.each([
  ['a |cold| day', 'a icy day'],
  ['|Cold|, she said', 'Icy, she said'],
  ['SO |COLD|!', 'SO ICY!'],
  ['(|cold|)', '(icy)'],
])('a word that replaces another turns %j into %j', (before, after) => {
  expect(putWord(...marked(before), 'icy').body).toBe(after);
});
