import * as fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';

import { isPrimary, parsePhones, toArpabet } from '../../../api/lexicon/phones.js';
import { asHeard } from '../../../api/words/sound/as-heard.js';
import { suffixSplitsOf } from '../../../api/words/word-parts.js';
import { addSecondReadings } from '../../../scripts/lexicon/vocabulary/second-readings.js';
import { tidyPronunciations } from '../../../scripts/lexicon/vocabulary/tidy-pronunciations.js';
import { followFamilies } from '../../../scripts/lexicon/vocabulary/word-families.js';
import { assertProperty } from '../../support/property.js';
import { openWords } from '../../support/vocabulary.js';

const parseAll = (sounds) => sounds.split(' | ').map(parsePhones);
const dictionaryOf = (entries) => new Map(Object.entries(entries).map(([word, sounds]) => [word, parseAll(sounds)]));
const written = (pronunciations) => pronunciations.map(toArpabet).join(' | ');

test.each([
  ["takes its stem's vowel", { crawl: 'K R AO1 L', crawling: 'K R AA1 L IH0 NG' }, 'K R AO1 L IH0 NG'],
  [
    "takes the verb's stress",
    { permit: 'P ER1 M IH2 T | P ER0 M IH1 T', permitted: 'P ER1 M IH2 T IH0 D' },
    'P ER0 M IH1 T IH0 D',
  ],
  ["mends a past tense's ending", { rob: 'R AA1 B', robbed: 'R AA1 B AH0 D' }, 'R AA1 B D'],
  ['keeps a voiced ending', { path: 'P AE1 TH', paths: 'P AE1 DH Z' }, 'P AE1 DH Z'],
  [
    'stresses the end of a compound',
    { hair: 'HH EH1 R', cut: 'K AH1 T', haircut: 'HH EH1 R K AH0 T' },
    'HH EH1 R K AH2 T',
  ],
  ['is no compound by chance', { car: 'K AA1 R', pet: 'P EH1 T', carpet: 'K AA1 R P AH0 T' }, 'K AA1 R P AH0 T'],
  ['is no derivative by chance', { unite: 'Y UW1 N AY2 T', unity: 'Y UW1 N AH0 T IY0' }, 'Y UW1 N AH0 T IY0'],
])('a word %s', (_, entries, expected) => {
  const dictionary = dictionaryOf(entries);
  const sizes = new Map(Object.keys(entries).map((word) => [word, 10]));
  const lists = { sizes, corrections: new Map(), irregularWords: new Set(), secondReadings: new Map() };
  followFamilies(dictionary, new Set(sizes.keys()), lists);
  expect(written([...dictionary.values()].at(-1))).toBe(expected);
});

test.each([
  ['export', 'noun', 'EH1 K S P AO0 R T', 'EH1 K S P AO2 R T | IH0 K S P AO1 R T'],
  ['rewind', 'verb', 'R IY1 W AY2 N D', 'R IH0 W AY1 N D | R IY1 W AY2 N D'],
  ['estimate', 'weak', 'EH1 S T AH0 M EY2 T', 'EH1 S T AH0 M AH0 T | EH1 S T AH0 M EY2 T'],
  ['friday', undefined, 'F R AY1 D IY0', 'F R AY1 D EY2 | F R AY1 D IY0'],
])('%s gains its second reading', (word, usual, listed, expected) => {
  const dictionary = dictionaryOf({ [word]: listed });
  addSecondReadings(dictionary, { secondReadings: new Map(usual && [[word, usual]]) });
  expect(written(dictionary.get(word))).toBe(expected);
});

test.each([
  ['a lost T', 'winter', 'W IH1 N T ER0 | W IH1 N ER0', 'W IH1 N T ER0'],
  ['a lost R', 'bars', 'B AA1 R Z | B AA1 Z', 'B AA1 R Z'],
  ['a lost last o', 'fellow', 'F EH1 L OW0 | F EH1 L AH0', 'F EH1 L OW0'],
  ['a stress on a weak syllable', 'medium', 'M IY1 D IY2 AH0 M', 'M IY1 D IY0 AH0 M'],
  ['no stress on a full vowel', 'insect', 'IH1 N S EH0 K T', 'IH1 N S EH2 K T'],
  ['the vowel of lot for aw', 'yawn', 'Y AA1 N | Y AO1 N', 'Y AO1 N'],
])('%s is mended', (_, word, listed, expected) => {
  expect(written(tidyPronunciations(word, parseAll(listed)))).toBe(expected);
});

describe.each(['us', 'gb'])('over the whole lexicon in %s', (accent) => {
  const words = openWords(accent);
  const isWord = (text) => words.offeredIdOf(text) >= 0;

  function tailsOf(word) {
    const ways = asHeard(word, words.pronunciationsOf(words.offeredIdOf(word)), isWord, accent);
    return ways.map(({ phones }) => toArpabet(phones.slice(phones.findIndex(isPrimary))));
  }

  // A stem with one reading, whose past shows that it is a regular verb. Housing and crooked go their own way.
  const formsByStem = new Map();
  for (let id = 0; id < words.offeredCount; id++) {
    const word = words.textOf(id);
    const splits = suffixSplitsOf(word).filter(
      ({ stem, suffix }) => /^(?:ed|ing)$/.test(suffix.letters) && isWord(stem),
    );
    if (splits.length !== 1) continue;
    const [{ stem, suffix }] = splits;
    formsByStem.set(stem, { ...formsByStem.get(stem), [suffix.letters]: word });
  }
  const verbs = [...formsByStem.keys()].filter((stem) => {
    const { ed, ing } = formsByStem.get(stem);
    return ed && ing && tailsOf(stem).length === 1 && !['house', 'crook'].includes(stem);
  });
  const rhymingVerbs = Object.values(groupBy(verbs, tailsOf)).filter((group) => group.length > 1);

  const tailsOfForm = (stem, ending) => tailsOf(formsByStem.get(stem)[ending]);

  test('any two stems that rhyme have inflections that rhyme', () => {
    const pairs = fc.constantFrom(...rhymingVerbs).chain((group) => fc.shuffledSubarray(group, { minLength: 2 }));
    expect(rhymingVerbs.flat().length).toBeGreaterThan(1000);
    assertProperty(
      fc.property(pairs, fc.constantFrom('ed', 'ing'), ([one, other], ending) => {
        expect(intersection(tailsOfForm(one, ending), tailsOfForm(other, ending))).not.toEqual([]);
      }),
      { numRuns: 5000 },
    );
  });
});
