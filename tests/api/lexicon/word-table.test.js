import { COMMON_COUNT } from '../../../api/lexicon/word-table.js';
import { isExplicit, isSlur } from '../../../api/text/offensive.js';
import { isPrimary, toArpabet } from '../../../api/lexicon/phones.js';
import { words } from '../../support/vocabulary.js';

const idsBelow = (count) => Array.from({ length: count }, (_, id) => id);
const isOffered = (word) => words.isOffered(words.idOf(word));
const soundsOf = (word) => words.pronunciationsOf(words.idOf(word)).map(toArpabet);
const rowOf = (word) => words.rowOf(words.idOf(word));

describe('the table', () => {
  test('finds every word under its own id', () => {
    expect(idsBelow(words.count).filter((id) => words.idOf(words.textOf(id)) !== id)).toEqual([]);
  });

  test.each(['', "'", 'zzzzzzzz', 'moonx', '__proto__', 'любовь', 'two words'])('does not find %j', (text) => {
    expect(words.idOf(text)).toBe(-1);
  });

  test('gives every pronunciation exactly one primary stress', () => {
    const isFaulty = (id) => {
      const pronunciations = words.pronunciationsOf(id);
      return pronunciations.length === 0 || pronunciations.some((phones) => phones.filter(isPrimary).length !== 1);
    };
    expect(idsBelow(words.count).filter(isFaulty).map(words.textOf)).toEqual([]);
  });

  test('keeps offered ids within 16 bits', () => {
    expect(words.offeredCount).toBeLessThan(2 ** 16);
  });

  test('describes a word as a row', () => {
    expect(rowOf('remember')).toMatchObject({
      word: 'remember',
      syllables: 3,
      stress: '010',
      frequency: expect.any(Number),
      isCommon: true,
      isExplicit: false,
      hasDefinition: true,
    });
    expect(rowOf('quatrain')).toMatchObject({ isCommon: false, frequency: undefined });
    expect(words.rowOf(COMMON_COUNT - 1).frequency).toBeCloseTo(0.61);
  });
});

describe('what is offered', () => {
  test.each(['Paris', 'TV', 'I', "I'm", 'iPhone', "McDonald's", 'T-shirt', 'DJs'])(
    '%s shows its capitals',
    (display) => {
      expect(rowOf(display.toLowerCase())).toMatchObject({ word: display.toLowerCase(), display });
    },
  );

  test.each(['moon', 'march', 'polish'])('%s has none', (word) => {
    expect(rowOf(word).display).toBeUndefined();
  });

  test('a dropped-g form is as common as its full form, and has its definition', () => {
    const { frequency } = rowOf('dreaming');
    expect(rowOf("dreamin'")).toMatchObject({ frequency, isCommon: true, hasDefinition: true, syllables: 2 });
    expect(soundsOf("dreamin'")).toEqual(['D R IY1 M IH0 N']);
    expect(["kin'", "sprin'", "beijin'"].filter(isOffered)).toEqual([]);
  });

  test('forms that nobody uses are not', () => {
    expect(['austerer', 'serest', 'sadnesses', 'wiser', 'loneliest'].filter(isOffered)).toEqual(['wiser', 'loneliest']);
  });

  test.each(
    "i don't ain't gonna o'er monday christmas paris selfie tryna café heartsick nightgown old-fashioned colour".split(
      ' ',
    ),
  )('%s is', (word) => {
    expect(isOffered(word)).toBe(true);
  });

  test.each('kowalski henry johnny irc q mr ln'.split(' '))('%s is a query only', (word) => {
    expect(words.idOf(word)).toBeGreaterThanOrEqual(words.offeredCount);
  });

  test('no slur is, and all swearing is flagged', () => {
    const offered = idsBelow(words.offeredCount);
    expect(offered.map(words.textOf).filter(isSlur)).toEqual([]);
    expect(offered.filter((id) => words.isExplicit(id) !== isExplicit(words.textOf(id)))).toEqual([]);
  });
});

test.each([
  ["don't", 'love'],
  ['i', 'the'],
  ['moon', 'john'],
  ['bike', 'mike'],
  ['dances', 'chuckles'],
  ['heaven', 'haven'],
  ['colour', 'hue'],
  ['drowse', 'colossally'],
  ['meadow', 'skrrt'],
  ['lantern', 'balenciaga'],
])('%s ranks above %s', (commoner, rarer) => {
  expect(words.idOf(commoner)).toBeLessThan(words.idOf(rarer));
});

describe('pronunciations', () => {
  test.each([
    ['a weak form', 'to', ['T UW1']],
    ['a reading letter by letter', 'cod', ['K AA1 D']],
    ['the reading of a name', 'nice', ['N AY1 S']],
    ['a slip', 'disability', ['D IH2 S AH0 B IH1 L IH0 T IY0']],
    ["a slip in a word's stem", 'scythes', ['S AY1 DH Z']],
    ['an old-fashioned hw', 'whale', ['W EY1 L']],
  ])('leave out %s', (_, word, expected) => {
    expect(soundsOf(word)).toEqual(expected);
  });

  test('start with the usual one', () => {
    expect(soundsOf('wind')).toEqual(['W IH1 N D', 'W AY1 N D']);
    expect(soundsOf('row')).toEqual(['R OW1', 'R AW1']);
  });

  test('stress the right half of a word that CMUdict stresses twice', () => {
    expect(rowOf('thirteen').stress).toBe('01');
    expect(rowOf('baseball').stress).toBe('10');
  });

  test('keep a secondary stress for compounds, not for weak endings', () => {
    expect(soundsOf('earpiece')[0]).toMatch(/P IY2 S$/);
    expect(soundsOf('potato')[0]).toMatch(/OW0$/);
    expect(soundsOf('swallow')[0]).toMatch(/OW0$/);
    expect(soundsOf('rainbow')[0]).toMatch(/OW2$/);
  });
});
