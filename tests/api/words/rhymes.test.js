import { constantFrom, integer, property } from 'fast-check';
import { readSections } from '../../../api/lexicon/sections.js';
import { openWordTable } from '../../../api/lexicon/word-table.js';
import { createEngine } from '../../../api/words/engine.js';
import { RHYME_KINDS, isOffBeat } from '../../../api/words/sound/kinds.js';
import { isFiller } from '../../../scripts/lexicon/rhymes/word-classes.js';
import { readEngineFilesSync } from '../../support/lexicon.js';
import { assertProperty } from '../../support/property.js';

const files = readEngineFilesSync();
const engine = createEngine(...files);
const words = openWordTable(readSections(...files));

const found = (query, type, options) => engine.find(query, type, options).map(({ word }) => word);
const hintsOf = (query) => engine.analyse(query).readings.map(({ hint }) => hint);
const commonWord = integer({ min: 0, max: 15000 }).map(words.textOf);

test.each([
  ['a long word rhymes from its beat', 'miracle', 'near', 18, ['physical'], ['all', 'call']],
  ['the vowels carry a long tail', 'kennedy', 'near', 18, ['remedy', 'enemy'], ['me', 'be']],
  ['two beats are both answered', 'sunrise', 'near', 18, ['sunshine'], ['money', 'numbers']],
  ['a weak ending does not answer a second beat', 'heartbeat', 'near', 18, [], ['party', 'parties']],
  ['a line cannot lean on the syllable after the stress', 'hungry', 'near', 18, ['country'], ['sea', 'free']],
  ['a consonant rhyme changes nothing but the vowel', 'curtain', 'near', 96, ['person'], ['starting']],
  ['the last vowel counts too', 'echo', 'near', 18, ['ghetto', 'yellow'], ['never', 'weather']],
  ['a short list keeps its rhymes in another accent', 'radio', 'near', 18, ['stereo'], []],
  ['a light ending sits behind phrases where no word rhymes', 'studio', 'near', 18, ['know'], []],
  ['a weak middle syllable starts no rhyme', 'hospital', 'near', 18, ['possible'], ['middle']],
  ['a change of voice alone', 'cap', 'near', 18, ['cab'], []],
  ['a t for a d between vowels', 'metal', 'near', 18, ['pedal'], []],
  ['a slang word’s own plural', 'homie', 'near', 96, ['lonely'], ['homies']],
  ['the query’s root goes last', 'dislike', 'perfect', 3, [], ['like']],
  ['a word built on the query goes last', 'located', 'perfect', 4, ['waited'], ['relocated', 'made']],
  ['a whole word comes before a dropped g', 'uncertain', 'perfect', 1, ['curtain'], []],
  ['a dropped g answers a whole word', 'chicken', 'perfect', 18, ["kickin'"], []],
  ['a clinical word never leads', 'venus', 'perfect', 1, [], ['penis']],
  ['a full vowel before a weak ending has a stress', 'library', 'perfect', 18, ['scary'], []],
  ['a suffix has none', 'bus', 'perfect', 96, ['fuss'], ['campus', 'treasonous']],
])('%s: %s', (_kind, query, type, within, has, keepsOut) => {
  const first = found(query, type).slice(0, within);
  expect(first).toEqual(expect.arrayContaining(has));
  expect(first.filter((word) => keepsOut.includes(word))).toEqual([]);
});

test('a first screen has no function word, and at most two rows off the beat, none of them in the first three', () => {
  assertProperty(
    property(commonWord, (query) => {
      const rows = engine.find(query, 'near').slice(0, 18);
      const offBeatPlaces = rows.flatMap(({ kind }, at) => (isOffBeat(kind) ? [at] : []));
      expect(offBeatPlaces.filter((place, at) => place < 3 || at >= 2)).toEqual([]);
      expect(rows.filter(({ word }) => isFiller(word))).toEqual([]);
    }),
  );
});

test('the two places off the beat go to different sounds', () => {
  const first = found('symphony', 'near').slice(0, 18);
  expect(first.filter((word) => word === 'sea' || word === 'see')).toHaveLength(1);
});

test('a filter by kind gives only that kind, and more of it', () => {
  assertProperty(
    property(commonWord, constantFrom(...RHYME_KINDS), (query, kind) => {
      const picked = engine.find(query, 'near', { kinds: [kind] });
      const mixed = engine.find(query, 'near').filter((row) => row.kind === kind);
      expect(picked.filter((row) => row.kind !== kind)).toEqual([]);
      expect(picked.length).toBeGreaterThanOrEqual(mixed.length);
    }),
    { numRuns: 40 },
  );
});

test('a row carries the pronunciation that rhymes', () => {
  const readFor = (query) => engine.find(query, 'perfect').find(({ word }) => word === 'read');
  const said = ['bed', 'need'].map((query) => engine.describe('read', { variant: readFor(query).variant }).ipa);
  expect(said).toEqual(['ɹɛd', 'ɹid']);
});

test('readings that differ in their stress are named by it', () => {
  expect(['combat', 'upset', 'in combat'].map(hintsOf)).toEqual([
    ['COMbat', 'comBAT'],
    ['upSET', 'UPset'],
    ['COMbat', 'comBAT'],
  ]);
});

test.each(['separate', 'moderate', 'graduate'])('only the verb %s rhymes with late', (query) => {
  const rhymesWithLate = ({ id }) => found(query, 'perfect', { reading: id }).includes('late');
  expect(engine.analyse(query).readings.map(rhymesWithLate).sort()).toEqual([false, true]);
});

test('no two readings of a common word share a name', () => {
  const texts = Array.from({ length: 20000 }, (_, id) => words.textOf(id));
  expect(texts.map(hintsOf).filter((hints) => new Set(hints).size < hints.length)).toEqual([]);
});

test.each(['xyz', 'nz', 'kzz'])('%s ends in zee, and in Britain in zed', (letters) => {
  const british = createEngine(...readEngineFilesSync('gb'));
  expect(engine.describe(letters).ipa).toMatch(/zi$/);
  expect(british.describe(letters).ipa).toMatch(/zɛd$/);
});
