import { constantFrom, integer, oneof, property, stringMatching } from 'fast-check';
import { readSections } from '../../../api/lexicon/sections.js';
import { openWordTable } from '../../../api/lexicon/word-table.js';
import { createEngine } from '../../../api/words/engine.js';
import { RESULT_TYPES } from '../../../api/words/result-types.js';
import { readEngineFilesSync } from '../../support/lexicon.js';
import { assertProperty } from '../../support/property.js';

const files = readEngineFilesSync();
const engine = createEngine(...files);
const words = openWordTable(readSections(...files));

const found = (query, type, options) => engine.find(query, type, options).map(({ word }) => word);

test.each([
  ['the same sounds from the stress on', 'moon', 'perfect', 18, ['soon', 'tune'], ['moon']],
  ['a true secondary stress', 'fall', 'perfect', 96, ['waterfall'], []],
  ['a weak ending', 'motion', 'perfect', 96, ['ocean'], ['nation', 'sun']],
  ['a weak vowel', 'rabbit', 'perfect', 18, ['habit'], []],
  ['a vowel before r', 'cheer', 'perfect', 96, ['here', 'near'], []],
  ['both pronunciations', 'bow', 'perfect', 18, ['now', 'know'], []],
  ['an o that accents say differently', 'frog', 'perfect', 18, ['dog', 'jog'], []],
  ['a rhyme in another accent', 'paw', 'near', 96, ['door'], []],
  ['the same sound, which is a homophone instead', 'flower', 'perfect', 96, ['power'], ['flour']],
  ['a homophone', 'flower', 'homophone', 18, ['flour'], ['flower']],
  ['no surnames', 'brown', 'perfect', 96, ['town'], ['braun', 'downe']],
  ['no false rhyme', 'bubble', 'perfect', 18, ['trouble'], ['nibble']],
  ['no t lost in quick speech', 'glass', 'perfect', 18, ['pass'], ['last', 'forecasts']],
  ['no d lost in quick speech', 'town', 'perfect', 18, ['down'], ['around']],
  ['a lost t, which is near instead', 'glass', 'near', 18, ['last'], []],
  ['close consonants', 'dream', 'near', 18, ['seen'], ['seem']],
  ['vowel rhymes before consonant rhymes', 'start', 'near', 8, ['dark'], ['heart']],
  ['a weak last syllable', 'history', 'near', 96, ['free'], []],
  ['no false stress', 'window', 'perfect', 96, [], ['go', 'snow']],
  ['no false stress the other way', 'tree', 'perfect', 96, ['free'], ['gravity', 'happily']],
  ['a consonant rhyme', 'blood', 'near', 96, ['good'], ['flood']],
  ['no perfect rhyme', 'silver', 'near', 96, ['river'], []],
  ['a made-up word', 'snorp', 'perfect', 18, ['warp'], []],
  ['a compound that no dictionary says', 'starsick', 'perfect', 96, ['trick'], []],
  ['a dropped g', "burnin'", 'perfect', 18, ["turnin'"], ['burning']],
  ['an accent on a letter', 'cliché', 'perfect', 96, ['day'], ['cliche']],
  ['a British spelling', 'flavour', 'perfect', 18, ['favour'], ['flavor', 'favor']],
  ['a phrase, by its last word', 'all my life', 'perfect', 18, ['wife'], ['life']],
  ['a phrase, longer matches first', 'told me', 'near', 18, ['slowly'], []],
  ['a phrase for a word', 'lucky', 'near', 96, ['trust me'], []],
  ['a whole word that sounds alike', 'boat', 'soundAlike', 96, ['bought'], ['boat']],
  ['a name that objects also have', 'constructor', 'perfect', 18, ['instructor'], []],
])('%s: %s', (_kind, query, type, within, has, lacks) => {
  const list = found(query, type);
  expect(list.slice(0, within)).toEqual(expect.arrayContaining(has));
  expect(list.filter((word) => lacks.includes(word))).toEqual([]);
});

test('each reading has a hint that rhymes with it, and narrows the list', () => {
  const { readings } = engine.analyse('wind');
  const lists = readings.map(({ id }) => found('wind', 'perfect', { reading: id }));
  expect(lists.map((list) => list.filter((word) => ['mind', 'sinned'].includes(word)).join()).sort()).toEqual([
    'mind',
    'sinned',
  ]);
  readings.forEach(({ hint }, at) => expect(lists[at]).toContain(hint));
});

test('only a word that is in no dictionary is called a guess', () => {
  expect(['moon', 'snorp'].map((query) => engine.analyse(query).isGuess)).toEqual([false, true]);
});

test.each([
  ['a true rhyme stays', 'perfect', 'stubble', 'perfect'],
  ['a known false rhyme is moved', 'perfect', 'couple', 'near'],
  ['an unknown word that may rhyme is kept', 'perfect', 'zubble', 'perfect'],
  ['an unknown word with another vowel is dropped', 'perfect', 'zibble', undefined],
  ['a perfect rhyme called near is moved', 'near', 'trouble', 'perfect'],
  ['the query is dropped', 'perfect', 'bubble', undefined],
])('of a service’s rows for bubble, %s', (_what, listedAs, word, belongs) => {
  expect(engine.vet('bubble', listedAs, word)?.type).toBe(belongs);
});

const anyWord = integer({ min: 0, max: words.offeredCount - 1 }).map(words.textOf);
const anyQuery = oneof(anyWord, stringMatching(/^[a-zéж]{1,13}( [a-z']{1,12}){0,2}$/));

test('no list repeats a word or holds the query, and a word is in only one of homophone, perfect and near', () => {
  assertProperty(
    property(anyQuery, (query) => {
      const lists = Object.fromEntries(RESULT_TYPES.map((type) => [type, found(query, type)]));
      for (const list of [[...lists.homophone, ...lists.perfect, ...lists.near], lists.synonym, lists.soundAlike]) {
        expect(new Set([query, ...list]).size).toBe(list.length + 1);
      }
    }),
    { numRuns: 60 },
  );
});

test('a strict filter finds the rows that filtering every row would', () => {
  assertProperty(
    property(anyWord, constantFrom('1', '01', '10', '100'), (query, stress) => {
      const accepts = (row) => row.stress === stress;
      const every = found(query, 'perfect', { accepts, limit: 5000 });
      expect(found(query, 'perfect', { accepts, isStrict: true, limit: 5000 })).toEqual(expect.arrayContaining(every));
    }),
    { numRuns: 60 },
  );
});
