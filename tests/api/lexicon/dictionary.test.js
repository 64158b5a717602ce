import * as fc from 'fast-check';
import { openDictionary } from '../../../api/lexicon/dictionary.js';
import { readSections } from '../../../api/lexicon/sections.js';
import { openWordTable } from '../../../api/lexicon/word-table.js';
import { isExplicit, isSlur } from '../../../api/text/offensive.js';
import { readLexiconFileSync } from '../../support/lexicon.js';
import { assertProperty } from '../../support/property.js';

const { lookUp } = openDictionary(readLexiconFileSync('definitions'));
const words = openWordTable(readSections(readLexiconFileSync('words')));

const partsOf = (word) => lookUp(word).meanings.map((meaning) => meaning.partOfSpeech);
const firstTextOf = (word) => lookUp(word).meanings[0].definitions[0].text;
const listedWordsOf = (entry) => entry.meanings.flatMap(({ synonyms, antonyms }) => [...synonyms, ...antonyms]);

test('gives definitions, examples, synonyms and antonyms', () => {
  const { meanings, headword } = lookUp('happy');
  expect(headword).toBeUndefined();
  expect(meanings[0]).toMatchObject({ partOfSpeech: 'adjective', antonyms: ['unhappy'] });
  expect(meanings[0].synonyms).toContain('glad');
  expect(meanings[0].definitions[0]).toEqual({
    text: 'enjoying or showing or marked by joy or pleasure',
    example: 'a happy smile',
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
  expect(partsOf(word)[0]).toBe(part);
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
  ["singin'", 'sing'],
  ["heart's", 'heart'],
  ['gave up', 'give up'],
  ['mondays', 'monday'],
])('defines %s by %s', (word, headword) => {
  expect(lookUp(word).headword).toBe(headword);
  expect(firstTextOf(word)).toBe(
    lookUp(headword).meanings.find((meaning) => meaning.partOfSpeech === partsOf(word)[0]).definitions[0].text,
  );
});

test.each([
  ['flavour', 'flavor'],
  ['neighbours', 'neighbors'],
  ['café', 'cafe'],
  ['well known', 'well-known'],
  ['Moon', 'moon'],
])('defines %s as it does %s', (typed, standard) => {
  expect(firstTextOf(typed)).toBe(firstTextOf(standard));
});

test('says which word a sense belongs to where two are spelt alike', () => {
  const { headword, meanings } = lookUp('wolves');
  expect(headword).toBe('wolf');
  expect(meanings[0].definitions[0].text).not.toMatch(/^\((as|from) “/);
  const noun = lookUp('leaves').meanings.find((meaning) => meaning.partOfSpeech === 'noun');
  expect(noun.definitions[0].text).toMatch(/^\(from “leaf”\) /);
});

test('takes a name for a word only where it is used as one', () => {
  expect(JSON.stringify([lookUp('me'), lookUp('or'), lookUp('hi')])).not.toMatch(/\bstate in\b/);
  expect(firstTextOf('paris')).toMatch(/France/);
  expect(JSON.stringify(lookUp('march'))).toMatch(/month/);
});

test('puts slang after the plain sense', () => {
  expect(firstTextOf('lettuce')).toMatch(/plant/);
});

test('lists swearing only when asked', () => {
  expect(listedWordsOf(lookUp('crap', { showExplicit: true })).some(isExplicit)).toBe(true);
  expect(listedWordsOf(lookUp('crap')).some(isExplicit)).toBe(false);
});

test.each(['zzxq', '', ' ', "'", '__proto__', 'love\tx', '雨'])('has no entry for %j', (word) => {
  expect(lookUp(word)).toBeNull();
});

test('defines each of the 2,000 commonest words', () => {
  const common = Array.from({ length: 2000 }, (_, id) => words.rowOf(id));
  expect(common.filter((row) => !row.hasDefinition).map((row) => row.word)).toEqual([]);
});

test('has a whole, clean entry for every word that is flagged as defined', () => {
  assertProperty(
    fc.property(fc.nat(words.offeredCount - 1), (id) => {
      const { word, hasDefinition } = words.rowOf(id);
      fc.pre(hasDefinition);
      const entry = lookUp(word, { showExplicit: true });
      expect(new Set(partsOf(word)).size).toBe(entry.meanings.length);
      expect(listedWordsOf(entry).filter((other) => other === word || isSlur(other))).toEqual([]);
      for (const { definitions } of entry.meanings) {
        expect([1, 2, 3]).toContain(definitions.length);
        for (const { text } of definitions) expect(text).toMatch(/^[^@|\\{~`]{2,}$/);
      }
    }),
    { numRuns: 500 },
  );
});
