import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { ONLINE_ONLY_WORD, RAIN_EXTRAS } from '../support/stand-in/index.js';
import { standIn } from '../support/stand-in/jest.js';

const installed = mkdtempSync(join(tmpdir(), 'rhyme-search-'));
const SCRIPT = join(installed, 'scripts/search.js');

/** Lays the command out in a folder as an install does, freshly bundled, without its lexicon or packages. */
function installIn(folder) {
  for (const path of ['package.json', 'scripts/search.js']) cpSync(path, join(folder, path));
  execFileSync(process.execPath, ['scripts/bundle-search.js', folder]);
}

beforeAll(() => {
  installIn(installed);
  for (const path of ['assets', 'node_modules']) symlinkSync(resolve(path), join(installed, path));
});
afterAll(() => rmSync(installed, { recursive: true }));

const start = (args, script = SCRIPT) =>
  spawn(process.execPath, [script, ...args], { cwd: tmpdir(), env: process.env });

async function run(args, { input = '', script } = {}) {
  const child = start(args, script);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { stdout, stderr, code };
}

const answersIn = ({ stdout }) =>
  stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
const resultsFor = async (...args) => answersIn(await run(['--json', ...args]))[0].results;
const wordsOf = (rows) => rows.map(({ word }) => word);

test('prints five groups for a person, from any folder, and sends nothing', async () => {
  const { stdout, stderr, code } = await run(['light']);
  expect(stdout).toMatch(/^light\n\nPerfect rhymes \(18 of 96\)\n[^(]*\bnight,/);
  expect(stdout).toMatch(/Near rhymes[^]+Synonyms[^]+Sound-alikes[^]+Homophones/);
  expect({ stderr, code, requests: standIn.requests }).toEqual({ stderr: '', code: 0, requests: [] });
});

test.each([
  [[], 18],
  [['--plan', 'pro'], 96],
])('with %j, --json caps each group at %i', async (flags, cap) => {
  const results = await resultsFor('light', ...flags);
  expect(Object.keys(results)).toEqual(RESULT_TYPES);
  expect(Math.max(...Object.values(results).map((rows) => rows.length))).toBe(cap);
  expect(results.perfect).toContainEqual(
    expect.objectContaining({ word: 'night', type: 'perfect', sources: ['device'] }),
  );
});

test('the source answers as its bundle does', async () => {
  const args = ['hold me', '--json'];
  const [bundled, source] = await Promise.all([run(args), run(args, { script: resolve('scripts/search/main.js') })]);
  expect(source).toEqual({ stdout: bundled.stdout, stderr: '', code: 0 });
});

test('several words are one phrase', async () => {
  expect(answersIn(await run(['--json', 'Let', 'it', 'go']))).toMatchObject([{ query: 'let it go' }]);
});

test('answers every line of standard input, however it was saved, and carries on after a refusal', async () => {
  const input = `\ufeffLight\r\n\r\n2night\r\n${'a'.repeat(41)}\nдождь\n Don’t `;
  const outcome = await run(['--json'], { input });
  expect(answersIn(outcome).map(({ query, error, results }) => [query, error ?? Object.keys(results)])).toEqual([
    ['light', RESULT_TYPES],
    ['', 'Type a word or phrase'],
    ['2night', 'Use letters only'],
    ['a'.repeat(41), 'Use at most 40 characters'],
    ['дождь', RESULT_TYPES],
    ["don't", RESULT_TYPES],
  ]);
  expect(outcome.code).toBe(0);
});

test('a refused query fails the plain output', async () => {
  expect(await run(['2night'])).toEqual({ stdout: '', stderr: 'rhyme-search: "2night": Use letters only\n', code: 1 });
});

test('blank lines of input are passed over in the plain output, but a blank argument is refused', async () => {
  const [spaced, clean, blank] = await Promise.all([
    run([], { input: '\nlight\r\n \t\r\nrain\n\n' }),
    run([], { input: 'light\nrain' }),
    run([' ']),
  ]);
  expect(spaced).toEqual({ stdout: clean.stdout, stderr: '', code: 0 });
  expect(blank).toMatchObject({ stderr: expect.stringContaining('Type a word or phrase'), code: 1 });
});

test('the filter and sort flags reach the search', async () => {
  const [iambs, alphabetical, about, clean, explicit, common, all] = await Promise.all([
    resultsFor('light', '--stress', 'da-DUM'),
    resultsFor('light', '--sort', 'alpha', '--syllables', '3'),
    resultsFor('day', '--about', 'Ocean'),
    resultsFor('wit', '--plan', 'pro'),
    resultsFor('wit', '--plan', 'pro', '--explicit'),
    resultsFor('heart', '--plan', 'pro', '--common'),
    resultsFor('heart', '--plan', 'pro'),
  ]);
  expect(wordsOf(iambs.perfect)).toContain('tonight');
  expect(wordsOf(iambs.perfect)).not.toContain('midnight');
  expect(wordsOf(alphabetical.perfect)).toEqual(wordsOf(alphabetical.perfect).sort((a, b) => a.localeCompare(b, 'en')));
  expect(new Set(alphabetical.perfect.map(({ syllables }) => syllables))).toEqual(new Set([3]));
  expect(wordsOf(about.perfect).slice(0, 5)).toContain('bay');
  expect([clean, explicit].map(({ perfect }) => wordsOf(perfect).includes('shit'))).toEqual([false, true]);
  expect(common.perfect.length).toBeLessThan(all.perfect.length);
});

test('counts promise only the rows that a plan shows', async () => {
  const [best, alphabetical, lettered] = await Promise.all([
    run(['day', '--plan', 'pro']),
    run(['day', '--plan', 'pro', '--sort', 'alpha']),
    resultsFor('day', '--sort', 'alpha', '--first-letter', 'W'),
  ]);
  expect(best.stdout).toContain('Perfect rhymes (best 96)');
  expect(alphabetical.stdout).toContain('Perfect rhymes (first 96)');
  expect(wordsOf(lettered.perfect)).toContain('way');
  expect(wordsOf(lettered.perfect).filter((word) => !word.startsWith('w'))).toEqual([]);
});

test('a row has its kind and the pronunciation that matched, and capitals beside its lower-case word', async () => {
  const [bed, said] = await Promise.all([resultsFor('bed', '--plan', 'pro'), resultsFor('embarrass')]);
  expect(bed.perfect).toContainEqual(expect.objectContaining({ word: 'read', kind: 'exact', ipa: 'ɹɛd' }));
  expect(said.perfect).toContainEqual(expect.objectContaining({ word: 'paris', display: 'Paris' }));
  expect((await run(['embarrass'])).stdout).toContain('Paris');
});

test('--kind, --match and --accent reach the search', async () => {
  const [kinds, matched, british, american] = await Promise.all([
    resultsFor('nervous wreck', '--kind', 'Phrase, same-vowels'),
    resultsFor('nervous wreck', '--match', '3'),
    resultsFor('dawn', '--accent', 'GB'),
    resultsFor('dawn'),
  ]);
  expect(new Set(kinds.perfect.map(({ kind }) => kind))).toEqual(new Set(['phrase']));
  expect(kinds.near.filter(({ kind }) => kind !== 'phrase' && kind !== 'sameVowels')).toEqual([]);
  expect(wordsOf(matched.near)).toContain('surf the net');
  expect(wordsOf(matched.perfect)).not.toContain('check');
  expect([british, american].map(({ perfect }) => wordsOf(perfect).includes('born'))).toEqual([true, false]);
});

test('a pronunciation and a meaning are chosen by number or by label', async () => {
  const [{ readings, senses }] = answersIn(await run(['tear', '--json']));
  const [first, second, named, meant, numbered] = await Promise.all([
    resultsFor('tear', '--reading', '1'),
    resultsFor('tear', '--reading', '2'),
    resultsFor('tear', '--reading', readings[1].toUpperCase()),
    resultsFor('tear', '--sense', senses[1].label),
    resultsFor('tear', '--sense', '2'),
  ]);
  const rhymesOf = ({ perfect }) => ['care', 'fear'].filter((word) => wordsOf(perfect).includes(word));
  expect([first, second].map(rhymesOf).sort()).toEqual([['care'], ['fear']]);
  expect(named).toEqual(second);
  expect(new Set(meant.synonym.map(({ sense }) => sense))).toEqual(new Set([senses[1].id]));
  expect(numbered).toEqual(meant);
});

test('a choice that the query lacks is refused with those that it has', async () => {
  expect(await run(['tear', '--reading', '3'])).toEqual({
    stdout: '',
    stderr: expect.stringMatching(/"tear": --reading takes one of: 1 \w+, 2 \w+\n$/),
    code: 1,
  });
  expect(answersIn(await run(['zzyx', '--sense', '1', '--json']))).toEqual([
    { query: 'zzyx', error: 'It has no choice of --sense' },
  ]);
});

test('an unknown subject is named, and changes nothing', async () => {
  const [about, plain] = await Promise.all([run(['day', '--about', 'zzyx']), run(['day'])]);
  expect(about).toEqual({ ...plain, stderr: expect.stringContaining('"zzyx" is not a known subject') });
});

test.each([
  [['--plan', 'gold'], '--plan takes one of: free, pro'],
  [['--plan'], '--plan'],
  [['--sort', 'constructor'], '--sort takes one of'],
  [['--syllables', '0'], '--syllables takes one of: 1, 2, 3, 4, 5'],
  [['--stress', 'loud'], '--stress takes a pattern'],
  [['--about', '42'], '--about: Use letters only'],
  [['--accent', 'uk'], '--accent takes one of: us, gb'],
  [['--match', '5'], '--match takes one of: 2, 3, 4'],
  [['--kind', 'phrase,slant'], '--kind takes one of: exact, close'],
  [['--first-letter', 'ab'], '--first-letter takes one letter'],
  [['--rhyme'], "Unknown option '--rhyme'"],
])('%j is refused with its cause', async (flags, message) => {
  expect(await run(['light', ...flags])).toEqual({ stdout: '', stderr: expect.stringContaining(message), code: 2 });
});

test('--help prints the usage', async () => {
  expect(await run(['--help'])).toEqual({ stdout: expect.stringMatching(/^Usage: rhyme-search/), stderr: '', code: 0 });
});

test('ends quietly when its reader does', async () => {
  const child = start(['--json', '--plan', 'pro']);
  child.stdin.end('light\n'.repeat(500));
  await once(child.stdout, 'data');
  child.stdout.destroy();
  expect(await Promise.all([text(child.stderr), once(child, 'close')])).toEqual(['', [0, null]]);
});

describe('--online', () => {
  test.each(Object.entries(RAIN_EXTRAS))('merges in what only %s lists', async (id, { type, word }) => {
    const results = await resultsFor('rain', '--online', '--plan', 'pro');
    expect(results[type]).toContainEqual(expect.objectContaining({ word, sources: [id] }));
  });

  test.each([
    ['rhymebrain', 'Some sources unavailable: RhymeBrain.com (unreadable reply)\n'],
    ['all', 'No connection — try again: Datamuse'],
  ])('still answers when %s fails, and says so on standard error', async (id, notice) => {
    standIn.behave(id, 'html');
    const outcome = await run(['rain', '--online', '--json']);
    expect(outcome).toMatchObject({ stderr: expect.stringContaining(notice), code: 0 });
    expect(wordsOf(answersIn(outcome)[0].results.perfect)).toContain('pain');
  });

  test('checks unsettled words for definitions, and keeps the "about" word to itself', async () => {
    const { perfect } = await resultsFor(
      'rain',
      '--online',
      '--with-definition',
      '--about',
      'xylophone',
      '--plan',
      'pro',
    );
    expect(wordsOf(perfect)).toContain(ONLINE_ONLY_WORD);
    expect(wordsOf(perfect)).not.toContain(RAIN_EXTRAS.datamuse.word);
    expect(JSON.stringify(standIn.requests)).not.toMatch(/xylophone|\/pain"/);
  });
});

describe('in a copy with no packages installed', () => {
  let folder;
  let script;
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'rhyme-search-'));
    installIn(folder);
    mkdirSync(join(folder, 'assets/lexicon'), { recursive: true });
    script = join(folder, 'scripts/search.js');
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  test('an on-device search needs nothing but words.bin and its accent', async () => {
    for (const file of ['assets/lexicon/words.bin', 'assets/lexicon/us.bin'])
      symlinkSync(resolve(file), join(folder, file));
    expect(await run(['light'], { script })).toEqual({ stdout: expect.stringContaining('night'), stderr: '', code: 0 });
  });

  test.each([[[]], [['--online']]])('with %j, a damaged lexicon is named and nothing is listed', async (flags) => {
    writeFileSync(join(folder, 'assets/lexicon/words.bin'), 'not a lexicon');
    expect(await run(['rain', ...flags], { script })).toEqual({
      stdout: '',
      stderr: expect.stringContaining('words.bin or us.bin cannot be read'),
      code: 1,
    });
  });
});
