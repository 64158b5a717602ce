import { openDictionary } from '../../../api/lexicon/dictionary.js';
import { createDeviceCheck, nextBatch } from '../../../api/search/check-definitions.js';
import { startSearch } from '../../../api/search/results.js';
import { createEngine } from '../../../api/words/engine.js';
import { RESULT_TYPES } from '../../../api/words/result-types.js';
import { readEngineFilesSync, readLexiconFileSync } from '../../support/lexicon.js';

const engine = createEngine(...readEngineFilesSync());

const search = (query, options, replies) => startSearch(engine, query, { cap: 300, ...options })(replies);
const wordsOf = ({ rows }) => rows.map(({ word }) => word);
const allWords = (groups) => Object.values(groups).flatMap(wordsOf);
const rowFor = (group, wanted) => group.rows.find(({ word }) => word === wanted);
const reply = (lists) =>
  Object.fromEntries(
    Object.entries(lists).map(([type, rows]) => [type, rows.map((row) => (row.word ? row : { word: row }))]),
  );

describe('the lexicon alone', () => {
  test('gives five capped groups that know whether there are more than any plan shows', () => {
    const groups = search('light', { cap: 18 });
    expect(Object.keys(groups)).toEqual(RESULT_TYPES);
    expect(groups.near.rows).toHaveLength(18);
    expect(groups.near.total).toBeGreaterThan(96);
    expect(rowFor(groups.perfect, 'night')).toEqual({
      word: 'night',
      type: 'perfect',
      kind: 'exact',
      variant: 0,
      score: expect.any(Number),
      sources: ['device'],
      syllables: 1,
      frequency: expect.any(Number),
      hasDefinition: true,
    });
  });

  test('sorts one search either way, in any order, as a fresh search would', () => {
    const groupsWith = startSearch(engine, 'light', { cap: 96 });
    for (const sortMode of ['alpha', 'best', 'alpha']) {
      expect(groupsWith({}, { sortMode })).toEqual(search('light', { cap: 96, sortMode }));
    }
  });

  test.each(['light', 'policy', 'toward', 'success', 'hold me', 'cut words'])(
    'no row of %s moves when the deeper ones are fetched',
    (query) => {
      const groupsWith = startSearch(engine, query, { cap: 96 });
      expect(allWords(groupsWith({ datamuse: {} }))).toEqual(allWords(groupsWith()));
    },
  );

  test('sorts the best 300 from A to Z before the cap', () => {
    const best = wordsOf(search('light').near);
    const alphabetical = best.sort((a, b) => a.localeCompare(b, 'en')).slice(0, 96);
    expect(wordsOf(search('light', { cap: 96, sortMode: 'alpha' }).near)).toEqual(alphabetical);
  });

  test.each([
    [{ syllables: 3 }, (row) => row.syllables === 3],
    [{ stress: '01' }, (row) => row.stress === '01'],
    [{ commonOnly: true, syllables: 2 }, (row) => row.isCommon && row.syllables === 2],
  ])('the filter %j reaches past the unfiltered 300', (filters, isWanted) => {
    const unfiltered = wordsOf(search('light').near);
    const filtered = search('light', { filters }).near.rows;
    expect(filtered.filter(({ word, variant }) => !isWanted(engine.describe(word, { variant })))).toEqual([]);
    expect(filtered.some(({ word }) => !unfiltered.includes(word))).toBe(true);
  });

  test('the filter for five syllables takes longer rows too', () => {
    const counts = search('nation', { filters: { syllables: 5 } }).perfect.rows.map(({ syllables }) => syllables);
    expect(Math.min(...counts)).toBe(5);
    expect(counts).toContain(6);
  });

  test('"about" lifts a related rhyme from past the 300th place, and keeps the rest in order', () => {
    const plain = wordsOf(search('light').near);
    const deep = engine.find('light', 'near', { limit: 1000 }).findLast(({ isExplicit }) => !isExplicit).word;
    const related = { ...engine, relatedTo: (about) => (word) => Number(about === 'sea' && word === deep) };
    const { near } = startSearch(related, 'light', { cap: 300, filters: { about: ' Sea ' } })();
    expect(wordsOf(near).slice(0, 200)).toEqual([deep, ...plain.slice(0, 199)]);
  });

  test('"about" finds meaning through the thesaurus', () => {
    const rhymes = (about) => wordsOf(search('day', { cap: 5, filters: { about } }).perfect);
    expect(rhymes('')).not.toContain('bay');
    expect(rhymes('ocean')).toContain('bay');
  });
});

describe('online rows', () => {
  test('join the same word from the lexicon, whatever its case, and count once per source', () => {
    const replies = { rhymebrain: reply({ perfect: ['Night', 'night'], near: ['NIGHT'] }) };
    const { perfect, near } = search('light', {}, replies);
    expect(rowFor(perfect, 'night').sources).toEqual(['device', 'rhymebrain']);
    expect(wordsOf(near)).not.toContain('night');
  });

  test('are moved when the lexicon knows better, and rank last there', () => {
    const groups = search('double', { cap: 18 }, { datamuse: reply({ perfect: ['dribble', 'pineapple'] }) });
    expect(allWords(groups)).not.toContain('pineapple');
    expect(wordsOf(groups.perfect)).not.toContain('dribble');
  });

  test('are kept when new to the lexicon, with their details filled in', () => {
    const replies = { datamuse: reply({ perfect: ['pale moonlight', { word: 'glimmerbright', frequency: 0.01 }] }) };
    const { perfect } = search('night', {}, replies);
    expect(rowFor(perfect, 'pale moonlight')).toMatchObject({ syllables: 3, sources: ['datamuse'] });
    expect(rowFor(perfect, 'glimmerbright')).toMatchObject({ syllables: 3, frequency: 0.01 });
    expect(allWords(search('night', { filters: { commonOnly: true } }, replies))).not.toContain('glimmerbright');
  });

  describe('once vetted', () => {
    const synonyms = (query, rows, options) =>
      startSearch(engine, query, { cap: 300, ...options })({ datamuse: reply({ synonym: rows }) })
        .synonym.rows.filter(({ sources }) => sources.includes('datamuse'))
        .map(({ word }) => word)
        .sort();

    test('are never the query, a slur, a name or not a word', () => {
      const name = { word: 'zorblatt', isName: true };
      const rows = ['Black Café', 'cafe', 'gypsy', 'gypsy caravan', name, 'x', 'gr8', '<b>', 'constructor'];
      expect(synonyms('black café', rows, { showExplicit: true })).toEqual(['constructor']);
    });

    test('hold swearing only on request', () => {
      const rows = ['shit', 'holy shit', 'rubbish'];
      expect(synonyms('nonsense', rows)).toEqual(['rubbish']);
      expect(synonyms('nonsense', rows, { showExplicit: true })).toEqual(['holy shit', 'rubbish', 'shit']);
    });

    test('are in one sound group only, however the services disagree', () => {
      const replies = {
        datamuse: reply({ near: ['wrayn'], perfect: ['wrayn'] }),
        wiktionary: reply({ homophone: ['wrayn'] }),
      };
      const { perfect, near, homophone } = startSearch(engine, 'rain', { cap: 300 })(replies);
      expect([perfect, near, homophone].map((group) => Boolean(rowFor(group, 'wrayn')))).toEqual([false, false, true]);
    });
  });
});

describe('only words with definitions', () => {
  const invented = [...'bcdfghjklmnprstv'].flatMap((letter) => [`${letter}azz`, `${letter}ozz`]);
  const replies = { datamuse: reply({ synonym: invented }) };
  const options = { cap: 12, filters: { withDefinitionOnly: true } };
  const vet = (query, type, word) => ({ type, row: { word }, isKnown: false });
  const withNoRows = { ...engine, find: () => [], vet };
  const groupsGiven = (isDefined) => startSearch(withNoRows, 'rain', options, isDefined)(replies);

  test('asks ten at a time, drops the undefined, marks the unknown, and stops when the cap is full', () => {
    const isDefined = new Map();
    const answers = new Map([...invented.slice(0, 3).map((word) => [word, false]), [invented[3], undefined]]);
    const batches = [];
    for (let batch; (batch = nextBatch(groupsGiven(isDefined), isDefined)).length > 0; batches.push(batch)) {
      batch.forEach((word) => isDefined.set(word, answers.has(word) ? answers.get(word) : true));
    }
    expect(batches).toEqual([invented.slice(0, 10), invented.slice(10, 15)]);
    const { synonym } = groupsGiven(isDefined);
    expect(wordsOf(synonym)).toEqual(invented.slice(3, 15));
    expect(synonym.rows.filter(({ isUnchecked }) => isUnchecked)).toMatchObject([{ word: invented[3] }]);
  });

  test('sends no word or phrase that the device can define', () => {
    const isDefinedOnDevice = createDeviceCheck(openDictionary(readLexiconFileSync('definitions')));
    const listed = { datamuse: reply({ synonym: ['give in', 'sky water'] }) };
    const groups = search('yield', { ...options, cap: 300, isDefinedOnDevice }, listed);
    expect(rowFor(groups.synonym, 'give in')).toMatchObject({ hasDefinition: true });
    expect(rowFor(groups.synonym, 'sky water')).toMatchObject({ isUnchecked: true });
    expect(nextBatch(groups, new Map()).filter(isDefinedOnDevice)).toEqual([]);
  });
});
