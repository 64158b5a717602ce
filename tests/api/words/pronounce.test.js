import * as fc from 'fast-check';

import { isPrimary, toArpabet } from '../../../api/lexicon/phones.js';
import { createPronouncer } from '../../../api/words/pronounce.js';
import { assertProperty } from '../../support/property.js';
import { sections, words } from '../../support/vocabulary.js';

const pronounce = createPronouncer(sections, words);
const said = (word) => toArpabet(pronounce(word).pronunciations[0]);

describe('a form of a known word is no guess', () => {
  test.each([
    ["shinin'", 'SH AY1 N IH0 N'],
    ['dreamin', 'D R IY1 M IH0 N'],
    ["moon's", 'M UW1 N Z'],
    ["rose's", 'R OW1 Z IH0 Z'],
    ["angels'", 'EY1 N JH AH0 L Z'],
    ["kowalski's", 'K AH0 W AA1 L S K IY0 Z'],
    ["rain'll", 'R EY1 N AH0 L'],
    ["kiss'd", 'K IH1 S T'],
    ["wand'ring", 'W AA1 N D R IH0 NG'],
    ["heav'n", 'HH EH1 V AH0 N'],
    ['walketh', 'W AO1 K AH0 TH'],
    ['dreamz', 'D R IY1 M Z'],
    ['vibed', 'V AY1 B D'],
    ['selfied', 'S EH1 L F IY0 D'],
    ['memeing', 'M IY1 M IH0 NG'],
    ['naïve', 'N AY2 IY1 V'],
    ['loooove', 'L AH1 V'],
    ['goood', 'G UH1 D'],
    ['heyy', 'HH EY1'],
    ['dont', 'D OW1 N T'],
    ['neighbour', 'N EY1 B ER0'],
    ['moon-kissed', 'M UW2 N K IH1 S T'],
  ])('%s', (word, arpabet) => {
    expect([said(word), pronounce(word).isGuess]).toEqual([arpabet, false]);
  });
});

describe('a new word is a guess', () => {
  test.each([
    ['unkissed', 'AH0 N K IH1 S T'],
    ['overdreaming', 'OW2 V ER0 D R IY1 M IH0 NG'],
    ['moondrunk', 'M UW1 N D R AH2 NG K'],
    ['dreamsick', 'D R IY1 M S IH2 K'],
    ['snorb', 'S N AO1 R B'],
    ['frake', 'F R EY1 K'],
    ["blorpin'", 'B L AO1 R P IH0 N'],
    ['brrt', 'B ER1 T'],
    ['grix', 'G R IH1 K S'],
    ['hmu', 'EY2 CH EH2 M Y UW1'],
    ['brt', 'B IY2 AA2 R T IY1'],
  ])('%s', (word, arpabet) => {
    expect([said(word), pronounce(word).isGuess]).toEqual([arpabet, true]);
  });

  test.each([
    ['glimmeration', /EY1 SH AH0 N$/],
    ['framboozle', /Z AH0 L$/],
    ['plissé', /S EY1$/],
  ])('%s is said as its ending demands', (word, ending) => {
    expect(said(word)).toMatch(ending);
  });
});

test.each(['любовь', '愛', 'αγάπη', 'love-любовь', 'loveж', "'", '-', ''])('%j cannot be said', (text) => {
  expect(pronounce(text).pronunciations).toEqual([]);
});

test('any run of Latin letters, apostrophes and hyphens is said with one main stress', () => {
  const text = fc.string({
    unit: fc.constantFrom(..."abcdefghijklmnopqrstuvwxyzeeaaiooéñß'-"),
    maxLength: 40,
    size: 'max',
  });
  assertProperty(
    fc.property(text, (word) => {
      fc.pre(/[^'-]/.test(word));
      const { pronunciations } = pronounce(word);
      expect(pronunciations.length).toBeGreaterThan(0);
      for (const phones of pronunciations) expect(phones.filter(isPrimary)).toHaveLength(1);
    }),
    { numRuns: 1000 },
  );
});

test('no text at all makes it throw', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'binary', maxLength: 40 }), (text) => {
      expect(pronounce(text).pronunciations).toBeInstanceOf(Array);
    }),
  );
});
