import * as fc from 'fast-check';
import { ONLINE_PROVIDERS } from '../../../api/providers/index.js';
import { askProvider, failuresOf, readCachedReply } from '../../../api/search/gather.js';
import { createCaches } from '../../../api/store/persistence/caches.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { assertProperty } from '../../support/property.js';
import { standIn } from '../../support/stand-in/jest.js';
import { wordsFor } from '../../support/stand-in/words.js';
import { until } from '../../support/until.js';

const providerOf = (id) => ONLINE_PROVIDERS.find((provider) => provider.id === id);
const ask = (id, query = 'rain', options) => askProvider(providerOf(id), query, options);
const wordsIn = (reply) =>
  Object.fromEntries(Object.entries(reply).map(([type, rows]) => [type, rows.map(({ word }) => word)]));
const useFakeClock = () => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
const urls = () => standIn.requests.map(({ url }) => url).sort();

afterEach(() => {
  jest.useRealTimers();
  for (const name of ['DATAMUSE_KEY', 'DATAMUSE_KEY_PARAM', 'CONTACT']) delete process.env[`EXPO_PUBLIC_${name}`];
  delete process.env.EXPO_OS;
});

describe.each(ONLINE_PROVIDERS)('$name', (provider) => {
  const { id, types } = provider;
  const listed = (query) => Object.fromEntries(types.map((type) => [type, wordsFor(id, query, type)]));

  test.each(['ok', 'malformed'])('lists its good rows in order from a reply that is %s', async (behaviour) => {
    standIn.behave(id, behaviour);
    expect(wordsIn((await ask(id)).reply)).toEqual(listed('rain'));
    expect(standIn.requests).toHaveLength(id === 'datamuse' ? 5 : 1);
  });

  test('scores rows from 1 down', async () => {
    const [first, second] = await provider.fetchType('rain', types[0]);
    expect(first.score).toBe(1);
    expect(second.score).toBeLessThan(1);
  });

  test('takes an unknown word as an empty success', async () => {
    expect(await ask(id, 'qwzx')).toEqual({ reply: listed('qwzx') });
  });

  test.each([
    ['offline', 'network'],
    ['error', 'status'],
    ['html', 'shape'],
    [{ body: '' }, 'shape'],
    [{ body: { error: { code: 'internal' } } }, 'shape'],
    [{ body: [{ term: 'a new format' }] }, 'shape'],
    ['rateLimit', 'rateLimited'],
  ])('fails without a retry on %j', async (behaviour, failure) => {
    standIn.behave(id, behaviour);
    expect(await ask(id)).toEqual({ failure });
    expect(new Set(urls()).size).toBe(urls().length);
  });

  test('gives up after six seconds, and hangs up', async () => {
    useFakeClock();
    standIn.behave(id, 'hang');
    const settled = jest.fn();
    const outcome = ask(id).finally(settled);
    await until(() => standIn.requests.length > 0);
    await jest.advanceTimersByTimeAsync(5999);
    expect(settled).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(await outcome).toEqual({ failure: 'timeout' });
    await until(() => standIn.requests.every(({ isAborted }) => isAborted));
  });

  test('stops when its search is aborted', async () => {
    standIn.behave(id, 'hang');
    const controller = new AbortController();
    const outcome = ask(id, 'rain', { signal: controller.signal });
    await until(() => standIn.requests.length === (id === 'datamuse' ? 5 : 1));
    controller.abort();
    expect(await outcome).toEqual({ failure: 'cancelled' });
  });

  test('answers any JSON with words or a failure of shape', async () => {
    const row = fc.dictionary(
      fc.constantFrom('word', 'score', 'tags', 'meanings', 'senses', 'synonyms'),
      fc.jsonValue(),
    );
    const body = fc.oneof(fc.jsonValue(), fc.array(row), fc.record({ entries: fc.array(row), parse: row }));
    await assertProperty(
      fc.asyncProperty(body, async (value) => {
        standIn.behave(id, { body: JSON.stringify(value) });
        const rows = await provider.fetchType('rain', types[0]).catch(({ kind }) => kind);
        return rows === 'shape' || rows.every(({ word }) => typeof word === 'string' && word !== '');
      }),
      { numRuns: 40 },
    );
  });
});

test('the word, encoded, is all that is sent', async () => {
  await Promise.all(ONLINE_PROVIDERS.map(({ id }) => ask(id, 'black café')));
  expect(urls()).toEqual([
    '/api/v1/entries/en/black%20caf%C3%A9',
    '/api/v2/entries/en/black%20caf%C3%A9',
    '/talk?function=getRhymes&word=caf%C3%A9&lang=en',
    '/w/api.php?action=parse&page=black+caf%C3%A9&prop=wikitext&format=json&formatversion=2&origin=*',
    '/words?ml=black+caf%C3%A9&max=100&md=fsp',
    '/words?rel_hom=black+caf%C3%A9&max=100&md=fsp',
    '/words?rel_nry=caf%C3%A9&max=100&md=fsp',
    '/words?rel_rhy=caf%C3%A9&max=300&md=fsp',
    '/words?sl=black+caf%C3%A9&max=100&md=fsp',
  ]);
  for (const { method, body, headers } of standIn.requests) {
    expect({ method, body }).toEqual({ method: 'GET', body: '' });
    expect(Object.keys(headers).sort()).toEqual([
      'accept',
      'accept-encoding',
      'cache-control',
      'connection',
      'host',
      'user-agent',
    ]);
  }
});

test.each([
  ['ios', 'user-agent'],
  ['web', 'api-user-agent'],
])('on %s, Wiktionary is told the app and its contact in %s', async (platform, header) => {
  Object.assign(process.env, { EXPO_OS: platform, EXPO_PUBLIC_CONTACT: 'words@example.org' });
  await ask('wiktionary');
  expect(standIn.requests[0].headers[header]).toBe('RhymeSearch/1.0 (words@example.org)');
});

test.each([
  ['', 'k'],
  ['key', 'key'],
])('with the parameter name %j, Datamuse alone gets its key as %s', async (setting, name) => {
  Object.assign(process.env, { EXPO_PUBLIC_DATAMUSE_KEY: 'a&b', EXPO_PUBLIC_DATAMUSE_KEY_PARAM: setting });
  await Promise.all(ONLINE_PROVIDERS.map(({ id }) => ask(id)));
  const withKey = standIn.requests.filter(({ url }) => url.endsWith(`&${name}=a%26b`));
  expect(withKey.map(({ sourceId }) => sourceId)).toEqual(Array(5).fill('datamuse'));
});

test("Datamuse's syllables, frequency and name tag are read, and a bad field spoils only itself", async () => {
  const body = [
    { word: 'brain', numSyllables: 1, tags: ['n', 'f:71.5'] },
    { word: 'duane', numSyllables: -2, tags: ['prop', 'f:none'] },
  ];
  standIn.behave('datamuse', { body });
  expect((await ask('datamuse')).reply.perfect).toEqual([
    { word: 'brain', syllables: 1, frequency: 71.5 },
    { word: 'duane', isName: true },
  ]);
});

describe("Datamuse's synonyms", () => {
  const synonymsOf = async (query, hints) =>
    (await providerOf('datamuse').fetchType(query, 'synonym', undefined, hints)).map(({ word }) => word);

  test.each([
    ['rain', { isThesaurusThin: false }, 'rel_syn'],
    ['rain', { isThesaurusThin: true }, 'ml'],
    ['heavy rain', { isThesaurusThin: false }, 'ml'],
  ])('for %s, given %j, come from %s', async (query, hints, relation) => {
    await synonymsOf(query, hints);
    expect(urls()).toEqual([expect.stringContaining(`/words?${relation}=`)]);
  });

  test('are only the tagged rows of a list by meaning, or its first five if it tags none', async () => {
    const loose = [...'abcdefg'].map((word) => ({ word, tags: ['n'] }));
    standIn.behave('datamuse', { body: [...loose, { word: 'downpour', tags: ['syn', 'n'] }] });
    expect(await synonymsOf('heavy rain')).toEqual(['downpour']);
    standIn.behave('datamuse', { body: loose });
    expect(await synonymsOf('heavy rain')).toEqual([...'abcde']);
  });
});

test.each([
  ['freedictionary', (partOfSpeech, senses, synonyms) => ({ entries: [{ partOfSpeech, senses, synonyms }] })],
  ['dictionaryapi', (partOfSpeech, definitions, synonyms) => [{ meanings: [{ partOfSpeech, definitions, synonyms }] }]],
])("%s's synonyms keep the sense and word class that they came from", async (id, bodyOf) => {
  const senses = [
    { definition: 'To go.', synonyms: ['depart', 'go'] },
    { definition: 'To give.', synonyms: ['bequeath', 'go'] },
  ];
  standIn.behave(id, { body: bodyOf('verb', senses, ['quit']) });
  expect((await ask(id)).reply.synonym).toEqual([
    { word: 'depart', partOfSpeech: 'verb', senseNumber: 0 },
    { word: 'go', partOfSpeech: 'verb', senseNumber: 0 },
    { word: 'bequeath', partOfSpeech: 'verb', senseNumber: 1 },
    { word: 'quit', partOfSpeech: 'verb', senseNumber: 2 },
  ]);
});

test("RhymeBrain's frequency, under either name, becomes uses per million", async () => {
  const body = [{ freq: 19 }, { frequency: '22' }, { freq: 5000 }, {}].map((row) => ({
    word: 'pain',
    score: 300,
    ...row,
  }));
  standIn.behave('rhymebrain', { body });
  const { perfect } = (await ask('rhymebrain')).reply;
  expect(perfect.map(({ frequency }) => frequency)).toEqual([1, 8, undefined, undefined]);
});

test("RhymeBrain's rows are split by score, less the weak and the offensive", async () => {
  const row = (word, score, flags = 'bc') => ({ word, score, flags, syllables: '1' });
  const body = [row('pain', '300'), row('rude', 300, 'abc'), row('same', 228), row('run', 227), row('odd', 'high')];
  standIn.behave('rhymebrain', { body });
  expect((await ask('rhymebrain')).reply).toEqual({
    perfect: [{ word: 'pain', syllables: 1 }],
    near: [{ word: 'same', syllables: 1 }],
  });
});

describe('resting', () => {
  test.each([
    ['429 with seconds', 429, () => '120', 120, 'rateLimited'],
    ['429 with a date', 429, () => new Date(Date.now() + 600_000).toUTCString(), 600, 'rateLimited'],
    ['429 with nonsense', 429, () => 'soon', 300, 'rateLimited'],
    ['429 with a year to wait', 429, () => '31536000', 86_400, 'rateLimited'],
    ['401', 401, () => '', 3600, 'refused'],
    ['403', 403, () => '', 3600, 'refused'],
  ])('after %s, the service is left alone until its time is up', async (_, status, retryAfter, seconds, failure) => {
    useFakeClock();
    standIn.behave('rhymebrain', { status, headers: { 'Retry-After': retryAfter() }, body: '' });
    await ask('rhymebrain');
    standIn.reset();

    jest.setSystemTime(Date.now() + (seconds - 2) * 1000);
    expect(await ask('rhymebrain', 'light')).toEqual({ failure });
    expect(standIn.requests).toEqual([]);
    expect(await ask('wiktionary')).toHaveProperty('reply');
    jest.setSystemTime(Date.now() + 2000);
    expect(await ask('rhymebrain', 'light')).toHaveProperty('reply');
  });

  test.each([
    ['', 'needsKey', []],
    ['expired', 'refused', ['datamuse']],
  ])('Datamuse refusing the key %j is %s', async (key, failure, failedSources) => {
    process.env.EXPO_PUBLIC_DATAMUSE_KEY = key;
    standIn.behave('datamuse', 'refuse');
    expect(await ask('datamuse')).toEqual({ failure });
    expect(failuresOf([{ id: 'datamuse', failure }]).failedSources).toEqual(failedSources);
  });
});

test('a reply is cached, a failure never replaces it, and a damaged entry is ignored', async () => {
  const cache = createCaches(createMemoryDisk().connect()).replies;
  const provider = providerOf('datamuse');
  const { reply } = await ask('datamuse', 'rain', { cache });
  standIn.behave('all', 'html');
  await ask('datamuse', 'rain', { cache });
  expect(await readCachedReply(provider, 'rain', cache)).toEqual(reply);
  expect(await readCachedReply(provider, 'constructor', cache)).toBeNull();

  await cache.set('datamuse:rain', { perfect: [null] });
  expect(await readCachedReply(provider, 'rain', cache)).toBeNull();
});
