import { startSearch } from '../../../api/search/results.js';
import { createEngine } from '../../../api/words/engine.js';
import { readEngineFilesSync } from '../../support/lexicon.js';

const engines = { us: createEngine(...readEngineFilesSync('us')), gb: createEngine(...readEngineFilesSync('gb')) };

/** The groups on show once one service has listed `rows` under `type`. */
function search(query, type, rows, { accent = 'us', ...options } = {}) {
  const reply = { [type]: rows.map((row) => (row.word ? row : { word: row })) };
  return startSearch(engines[accent], query, { cap: 300, ...options })({ datamuse: reply });
}

const listedIn = ({ rows }) => rows.filter(({ sources }) => sources.includes('datamuse'));
const wordsIn = (group) => listedIn(group).map(({ word }) => word);
const everyWord = (groups) => Object.values(groups).flatMap(wordsIn);

test.each([
  '雨',
  'дождь',
  'βροχή',
  '\u200b\u200d',
  '\u3164\u3164',
  '-ane',
  'plane-',
  'sky--water',
  'sky - water',
  "''",
  'a',
])('%j is not a word in any group', (text) => {
  for (const type of ['perfect', 'synonym', 'soundAlike']) expect(everyWord(search('rain', type, [text]))).toEqual([]);
});

test('a phrase that rhymes reaches the first 18, and a false one is nowhere', () => {
  const groups = search('trouble', 'perfect', ['tiny table', 'thought bubble', 'dribble'], { cap: 18 });
  expect(wordsIn(groups.perfect)).toEqual(['thought bubble']);
  expect(everyWord(groups)).toEqual(['thought bubble']);
});

test("a service's phrases are kept to one for each last word, and to a few on the first screen", () => {
  const phrases = ['part', 'art', 'chart', 'cart', 'start', 'tart', 'dart'].flatMap((last) => [
    `odd ${last}`,
    `old ${last}`,
  ]);
  const { perfect } = search('heart', 'perfect', phrases);
  expect(wordsIn(perfect).sort()).toEqual(phrases.filter((phrase) => phrase.startsWith('odd')).sort());
  expect(listedIn({ rows: perfect.rows.slice(0, 18) }).length).toBeLessThanOrEqual(2);
});

test('a name in common use is shown with its capital, and a rare one is not shown', () => {
  const names = [
    { word: 'zorblane', isName: true, frequency: 4 },
    { word: 'quorvane', isName: true, frequency: 0.01 },
  ];
  expect(listedIn(search('rain', 'perfect', names).perfect)).toMatchObject([{ word: 'zorblane', display: 'Zorblane' }]);
});

test('an unknown word with no sign of use goes after the lexicon’s own', () => {
  const { rows } = search('soil', 'perfect', ['scroyle']).perfect;
  expect(rows.at(-1).word).toBe('scroyle');
});

test('rows obey the chosen pronunciation', () => {
  const perfectFor = (reading) => wordsIn(search('tear', 'perfect', ['care', 'fear'], { reading }).perfect);
  expect([perfectFor(0), perfectFor(1)].sort()).toEqual([['care'], ['fear']]);
});

test('rows are checked in the chosen accent', () => {
  const perfectIn = (accent) => wordsIn(search('dawn', 'perfect', ['born', 'swan'], { accent }).perfect);
  expect([perfectIn('us'), perfectIn('gb')]).toEqual([['swan'], ['born']]);
});

test('a service cannot pad the near rhymes, nor lift weak ones onto the first screen', () => {
  const own = engines.us.find('love', 'near');
  const weak = own.filter(({ kind }) => kind === 'consonant').map(({ word }) => word);
  const { near } = search('love', 'near', ['telephone', 'window', ...weak.reverse()]);
  expect(wordsIn(near).filter((word) => !weak.includes(word))).toEqual([]);
  expect(near.rows.slice(0, 18).filter(({ kind }) => kind === 'consonant').length).toBeLessThanOrEqual(2);
});

test("a dictionary's synonym joins the sense that it came from, and an antonym is refused", () => {
  const rows = [
    ...['depart', 'go', 'skedaddle off'].map((word) => ({ word, partOfSpeech: 'verb', senseNumber: 0 })),
    { word: 'arrive', partOfSpeech: 'verb', senseNumber: 1 },
  ];
  const listed = listedIn(search('leave', 'synonym', rows).synonym);
  const senseOf = (wanted) => listed.find(({ word }) => word === wanted)?.sense;
  expect(senseOf('depart')).toMatch(/^v/);
  expect(senseOf('skedaddle off')).toBe(senseOf('depart'));
  expect(listed.map(({ word }) => word)).not.toContain('arrive');

  const other = engines.us.analyse('leave').senses.find(({ partOfSpeech }) => partOfSpeech === 'noun').id;
  expect(wordsIn(search('leave', 'synonym', rows, { sense: other }).synonym)).toEqual([]);
});
