import * as fc from 'fast-check';
import { openDictionary } from '../../../api/lexicon/dictionary.js';
import { ENTRY_PARTS } from '../../../api/lexicon/entry-format.js';
import { readSections } from '../../../api/lexicon/sections.js';
import { openWordTable } from '../../../api/lexicon/word-table.js';
import { isSlur } from '../../../api/text/offensive.js';
import { readEngineFilesSync, readLexiconFileSync } from '../../support/lexicon.js';
import { assertProperty } from '../../support/property.js';

const { lookUp, has } = openDictionary(readLexiconFileSync('definitions'));
const words = openWordTable(readSections(...readEngineFilesSync()));

const firstTextOf = (word) => lookUp(word)[0].text;
const textsOf = (word, count) =>
  lookUp(word)
    .slice(0, count)
    .map(({ text }) => text)
    .join(' | ');

test('gives a sense with its class, id, example and antonyms', () => {
  expect(lookUp('happy')[0]).toEqual({
    lemma: 'happy',
    part: ENTRY_PARTS.indexOf('adjective'),
    sense: expect.stringMatching(/^a\d{8}$/),
    text: 'enjoying or showing or marked by joy or pleasure',
    example: 'a happy smile',
    antonyms: ['unhappy'],
  });
});

test.each([
  ['walk', 'verb'],
  ['water', 'noun'],
  ['green', 'adjective'],
  ['me', 'pronoun'],
  ['who', 'pronoun'],
  ['are', 'verb'],
  ['in', 'preposition'],
  ["ain't", 'contraction'],
  ['gonna', 'contraction'],
  ['ice cream', 'noun'],
  ['yeah', 'interjection'],
])('starts %s with the %s', (word, part) => {
  expect(ENTRY_PARTS[lookUp(word)[0].part]).toBe(part);
});

test.each([
  ['ran', 'run'],
  ['loved', 'love'],
  ['hoping', 'hope'],
  ['hopping', 'hop'],
  ['does', 'do'],
  ['mice', 'mouse'],
  ['chiefs', 'chief'],
  ['happiest', 'happy'],
  ["hopin'", 'hope'],
  ["heart's", 'heart'],
  ['gave up', 'give up'],
  ['mondays', 'monday'],
])('defines %s by %s', (word, headword) => {
  const [first] = lookUp(word);
  expect(first.lemma).toBe(headword);
  expect(first).toEqual(lookUp(headword).find(({ part }) => part === first.part));
});

test.each([
  ['flavour', 'flavor'],
  ['neighbours', 'neighbors'],
  ['café', 'cafe'],
  ["singin'", 'singing'],
  ['well known', 'well-known'],
  ['Moon', 'moon'],
])('defines %s as it does %s', (typed, standard) => {
  expect(firstTextOf(typed)).toBe(firstTextOf(standard));
});

test('an inflection of two words has senses of both among its first three', () => {
  const lemmas = lookUp('leaves').map(({ lemma }) => lemma);
  expect(new Set(lemmas.slice(0, 3))).toEqual(new Set(['leave', 'leaf']));
});

test.each([
  ['lied', /untruth/, /located|horizontal/],
  ['lain', /horizontal/, /untruth/],
  ['hanged', /kill/, /suspended or hanging/],
])('%s has only the senses that take that form', (word, wanted, unwanted) => {
  expect(textsOf(word, 3)).toMatch(wanted);
  expect(textsOf(word)).not.toMatch(unwanted);
});

test.each([
  ['blues', /depression/],
  ['chip', /potato/],
  ['john', /name/],
  ['lit', /exciting/],
  ['flexing', /show off/],
  ['bars', /rap/],
  ['rizz', /charm/],
  ['march', /month/],
])('%s has the sense that a writer means among its first three', (word, wanted) => {
  expect(textsOf(word, 3)).toMatch(wanted);
});

test('a gloss that is only a label gives way to a definition', () => {
  expect(textsOf('alright')).not.toMatch(/nonstandard usage/);
  expect(firstTextOf('pooch')).toBe('(informal) dogs');
});

test.each(['long', 'short', 'cold', 'well', 'much'])("%s's definitions hold no lexicographer's note", (word) => {
  expect(textsOf(word, 2)).not.toMatch(/(temporal|spatial) sense|extended meanings|quantifier|\(often used as/);
});

test('senses of different classes keep their places among the first three', () => {
  const partsOf = (word) => lookUp(word).map(({ part }) => ENTRY_PARTS[part]);
  expect(partsOf('flex').slice(0, 3)).toEqual(['verb', 'verb', 'noun']);
  expect(partsOf('either').slice(0, 2)).toEqual(['determiner', 'adverb']);
});

test('takes a name for a word only where it is used as one', () => {
  expect(['me', 'or', 'hi'].map((word) => textsOf(word)).join()).not.toMatch(/\bstate in\b/);
  expect(firstTextOf('paris')).toMatch(/France/);
});

test('puts slang after the plain sense', () => {
  expect(firstTextOf('lettuce')).not.toMatch(/money/);
});

test.each(['zzxq', '', ' ', "'", '__proto__', 'love\tx', '雨'])('has no entry for %j', (word) => {
  expect(lookUp(word)).toEqual([]);
  expect(has(word)).toBe(false);
});

test('defines each of the 2,000 commonest words', () => {
  const common = Array.from({ length: 2000 }, (_, id) => words.rowOf(id));
  expect(common.filter((row) => !has(row.word)).map((row) => row.word)).toEqual([]);
});

test('has a whole, clean entry for every word that is flagged as defined', () => {
  assertProperty(
    fc.property(fc.nat(words.offeredCount - 1), (id) => {
      const { word, hasDefinition } = words.rowOf(id);
      fc.pre(hasDefinition);
      const senses = lookUp(word);
      expect(senses.length).toBeGreaterThan(0);
      for (const { text, antonyms } of senses) {
        expect(text).toMatch(/^[^@|\\{}~`]{2,}$/);
        expect(antonyms.filter(isSlur)).toEqual([]);
      }
    }),
    { numRuns: 500 },
  );
});
