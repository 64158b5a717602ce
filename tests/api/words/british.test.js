import * as fc from 'fast-check';

import { accentOfRegion } from '../../../api/lexicon/accents.js';
import { isPrimary, isVowel, nameOf, PHONE, toArpabet } from '../../../api/lexicon/phones.js';
import { createEngine } from '../../../api/words/engine.js';
import { createPronouncer } from '../../../api/words/pronounce.js';
import { readEngineFilesSync } from '../../support/lexicon.js';
import { assertProperty } from '../../support/property.js';
import { openSections, openWords } from '../../support/vocabulary.js';

const [us, gb] = ['us', 'gb'].map((accent) => createEngine(...readEngineFilesSync(accent)));
const words = openWords('gb');
const pronounce = createPronouncer(openSections('gb'), words);
const found = (engine, query, type) => engine.find(query, type).map(({ word }) => word);

const isBritish = (phones) =>
  phones.filter(isPrimary).length === 1 &&
  phones.every(
    (code, at) => nameOf(code) !== 'AA' && code !== PHONE.ER && (code !== PHONE.R || isVowel(phones[at + 1])),
  );

test.each([
  ['GB', 'gb'],
  ['AU', 'gb'],
  ['NZ', 'gb'],
  ['ZA', 'gb'],
  ['US', 'us'],
  ['DE', 'us'],
  [null, 'us'],
])('the region %s starts with the accent %s', (region, accent) => {
  expect(accentOfRegion(region)).toBe(accent);
});

test('an engine knows its accent', () => {
  expect([us.accent, gb.accent]).toEqual(['us', 'gb']);
});

test.each([
  ['no r after a vowel', 'harbour', 'ˈhɑːbə'],
  ['an r before one', 'starring', 'ˈstɑːɹɪŋ'],
  ['lot', 'cloth', 'klɒθ'],
  ['lot after w', 'swan', 'swɒn'],
  ['thought', 'stalk', 'stɔːk'],
  ['palm', 'drama', 'ˈdɹɑːmə'],
  ['bath', 'plaster', 'ˈplɑːstə'],
  ['trap', 'plastic', 'ˈplæstɪk'],
  ['marry', 'marry', 'ˈmæɹi'],
  ['merry', 'merry', 'ˈmɛɹi'],
  ['Mary', 'vary', 'ˈvɛəɹi'],
  ['mirror', 'spirit', 'ˈspɪɹɪt'],
  ['nearer', 'hero', 'ˈhɪəɹəʊ'],
  ['hurry', 'hurry', 'ˈhʌɹi'],
  ['furry', 'furry', 'ˈfɜːɹi'],
  ['forest', 'forest', 'ˈfɒɹɪst'],
  ['a y before u', 'tune', 'tjuːn'],
  ['a word that differs outright', 'clerk', 'klɑːk'],
  ['its inflection', 'tomatoes', 'təˈmɑːtəʊz'],
  ['a name that is only a query', 'gibbons', 'ˈɡɪbənz'],
  ['a name with an r', 'porter', 'ˈpɔːtə'],
  ['an unknown word', 'snorb', 'snɔːb'],
  ['an unknown word with a known stem', 'grassless', 'ˈɡɹɑːsləs'],
  ['an unknown word on a stem in r', 'cigarish', 'sɪˈɡɑːɹɪʃ'],
])('%s: %s is /%s/', (_, word, ipa) => {
  expect(gb.describe(word).ipa).toBe(ipa);
});

test('every offered word has only British sounds, and one main stress', () => {
  const ids = Array.from({ length: words.offeredCount }, (_, id) => id);
  const faulty = ids.filter((id) => !words.pronunciationsOf(id).every(isBritish));
  expect(faulty.map((id) => `${words.textOf(id)}: ${words.pronunciationsOf(id).map(toArpabet)}`)).toEqual([]);
});

test('and so has any word that is typed', () => {
  assertProperty(
    fc.property(fc.stringMatching(/^(?:non|over|un)?[a-z]{1,12}(?:er|ing|'s|-[a-z]{2,4})?$/), (word) => {
      const { pronunciations } = pronounce(word);
      expect(pronunciations.length).toBeGreaterThan(0);
      expect(pronunciations.filter((phones) => !isBritish(phones)).map(toArpabet)).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['thought', 'short', gb, us],
  ['calmer', 'drama', gb, us],
  ['path', 'math', us, gb],
  ['bother', 'father', us, gb],
])('%s and %s are perfect in one accent, and in the other a near rhyme that says so', (query, word, own, other) => {
  expect(found(own, query, 'perfect')).toContain(word);
  expect(found(other, query, 'perfect')).not.toContain(word);
  expect(other.find(query, 'near').find((row) => row.word === word)).toMatchObject({ kind: 'otherAccent' });
});

test.each([
  ['caught', 'court', gb, us],
  ['father', 'farther', gb, us],
  ['metal', 'medal', us, gb],
  ['due', 'do', us, gb],
])('%s and %s are homophones in one accent only', (query, word, own, other) => {
  expect(found(own, query, 'homophone')).toContain(word);
  expect(found(other, query, 'homophone')).not.toContain(word);
  expect(own.vet(query, 'homophone', word)).toMatchObject({ type: 'homophone' });
  expect(other.vet(query, 'homophone', word)?.type).not.toBe('homophone');
});

test('syllables follow the accent', () => {
  expect([us, gb].map((engine) => engine.describe('idea').syllables)).toEqual([3, 2]);
});

test('so does the spelling shown, unless the query has its own', () => {
  const grey = (engine, query) => found(engine, query, 'perfect').filter((word) => /^gr[ae]y$/.test(word));
  expect([grey(us, 'day'), grey(gb, 'day'), grey(us, 'colour day')]).toEqual([['gray'], ['grey'], ['grey']]);
});
