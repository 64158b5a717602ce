import { getDefinition, getRecording } from '../../../api/definitions/get-definition.js';
import { checkBatch } from '../../../api/search/check-definitions.js';
import { createCaches } from '../../../api/store/persistence/caches.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { standIn } from '../../support/stand-in/jest.js';
import { until } from '../../support/until.js';

const DAY = 24 * 60 * 60 * 1000;
const RAIN_NOUN = { text: 'Water that falls from clouds in drops.', example: 'The rain kept us in.' };
const asked = () => standIn.requests.map(({ sourceId }) => sourceId);

let cache;
beforeEach(() => {
  cache = createCaches(createMemoryDisk().connect()).definitions;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});
afterEach(() => jest.useRealTimers());

test('the first dictionary answers, with its credits', async () => {
  expect(await getDefinition('rain', { cache })).toMatchObject({
    word: 'rain',
    phonetics: { us: '/ɹeɪn/', gb: '/ɹeɪn/' },
    notFound: false,
    meanings: [{ partOfSpeech: 'noun', definitions: [RAIN_NOUN], antonyms: ['drought'] }, { partOfSpeech: 'verb' }],
    credits: [
      { name: 'Wiktionary', url: 'https://en.wiktionary.org/wiki/rain', licence: 'CC BY-SA 4.0' },
      { name: 'FreeDictionaryAPI.com' },
    ],
  });
  expect(asked()).toEqual(['freedictionary']);
});

test.each(['error', 'html', 'rateLimit', 'offline', { status: 404, body: '' }])(
  'Wiktionary answers, in English and plain text, when the first gives %j',
  async (behaviour) => {
    standIn.behave('freedictionary', behaviour);
    standIn.behave('wiktionary', 'malformed');
    expect(await getDefinition('rain', { cache })).toMatchObject({
      meanings: [{ partOfSpeech: 'noun', definitions: [RAIN_NOUN] }, { partOfSpeech: 'verb' }],
      credits: [{ name: 'Wiktionary' }],
    });
  },
);

test('entries for one part of speech are joined, with disused senses last and rude synonyms left out', async () => {
  const entries = [
    {
      partOfSpeech: 'noun',
      senses: [
        { definition: 'Old.', tags: ['obsolete'], synonyms: ['olden'] },
        { definition: 'Main.', subsenses: [{ definition: 'Rude.', tags: ['vulgar'], synonyms: ['rude'] }] },
      ],
    },
    { partOfSpeech: 'verb', senses: [] },
    { partOfSpeech: 'Noun', senses: [{ definition: 'Main.' }, { definition: 'Other.', synonyms: ['else'] }] },
  ];
  standIn.behave('freedictionary', { body: { entries } });
  const definitions = ['Main.', 'Rude.', 'Old.', 'Other.'].map((text) => ({ text }));
  expect((await getDefinition('x')).meanings).toEqual([
    { partOfSpeech: 'noun', definitions, synonyms: ['else'], antonyms: [] },
  ]);
});

test.each([
  ['rain', false],
  ['constructor', true],
])('the answer for %s is cached for 30 days', async (word, notFound) => {
  await getDefinition(word, { cache });
  jest.setSystemTime(Date.now() + 30 * DAY - 1);
  expect(await getDefinition(word, { cache })).toMatchObject({ notFound });
  expect(asked()).toHaveLength(1);
  jest.setSystemTime(Date.now() + 1);
  await getDefinition(word, { cache });
  expect(asked()).toHaveLength(2);
});

test('an expired entry still serves when no dictionary answers', async () => {
  const first = await getDefinition('rain', { cache });
  jest.setSystemTime(Date.now() + 90 * DAY);
  standIn.behave('all', 'offline');
  expect(await getDefinition('rain', { cache })).toEqual(first);
});

test.each(['error', 'html', 'rateLimit', 'offline', { body: {} }, { body: { title: 'Error' } }])(
  '%j is never cached as "not found"',
  async (behaviour) => {
    standIn.behave('all', behaviour);
    expect(await getDefinition('rain', { cache })).toBeNull();
    standIn.reset();
    jest.setSystemTime(Date.now() + DAY);
    expect(await getDefinition('rain', { cache })).toMatchObject({ notFound: false });
  },
);

test('a source that is off is sent nothing', async () => {
  expect(await getDefinition('qwzx', { sourcesOff: ['freedictionary'] })).toMatchObject({ notFound: true });
  expect(await getDefinition('rain', { sourcesOff: ['freedictionary', 'wiktionary'] })).toBeNull();
  expect(await getRecording('rain', { sourcesOff: ['dictionaryapi'] })).toBeNull();
  expect(asked()).toEqual(['wiktionary']);
});

test('a batch ends after four seconds, keeping what it has learned', async () => {
  await Promise.all(['rain', 'qwzx'].map((word) => getDefinition(word, { cache })));
  standIn.reset();
  standIn.behave('all', 'hang');
  const answers = checkBatch(['rain', 'qwzx', 'light'], (word, limit) => getDefinition(word, { ...limit, cache }));
  await until(() => asked().length === 1);
  jest.advanceTimersByTime(4000);
  expect(Object.fromEntries(await answers)).toStrictEqual({ rain: true, qwzx: false, light: undefined });
  expect(asked()).toEqual(['freedictionary']);
});

test('Wiktionary is asked three things at a time at most', async () => {
  const waiting = [];
  let busiest = 0;
  // A thenable, so that the test sees each request start to wait.
  standIn.behave('wiktionary', { until: { then: (release) => (busiest = Math.max(busiest, waiting.push(release))) } });
  const answers = Promise.all([...'abcdefg'].map((word) => getDefinition(word, { sourcesOff: ['freedictionary'] })));
  for (let left = 7; left > 0; left -= 1) {
    await until(() => waiting.length >= Math.min(3, left));
    waiting.shift()();
  }
  expect((await answers).map(({ word }) => word).join('')).toBe('abcdefg');
  expect(busiest).toBe(3);
});

test('a look-up that is still waiting its turn ends on time too', async () => {
  standIn.behave('wiktionary', 'hang');
  const options = { sourcesOff: ['freedictionary'] };
  const ahead = [...'abc'].map((word) => getDefinition(word, options));
  const waiting = getDefinition('d', { ...options, timeoutMs: 4000 });
  await until(() => asked().length === 3);
  jest.advanceTimersByTime(4000);
  expect(await waiting).toBeNull();
  jest.advanceTimersByTime(2000);
  expect(await Promise.all(ahead)).toEqual([null, null, null]);
  expect(asked()).toHaveLength(3);
});

test('a recording is cached with its own licence, but its absence is not', async () => {
  standIn.behave('dictionaryapi', { status: 404, body: { title: 'No Definitions Found' } });
  expect(await getRecording('rain', { cache })).toBeNull();
  standIn.reset();
  await getRecording('rain', { cache });
  expect(await getRecording('rain', { cache })).toMatchObject({
    audioUrl: expect.stringMatching(/\/rain-us\.mp3$/),
    credit: { name: 'dictionaryapi.dev', licence: 'CC BY-SA 3.0' },
  });
  expect(asked()).toHaveLength(1);
});

test.each(['javascript:alert(1)', 'file:///words.mp3', '//example.org/a.mp3', 'data:audio/mp3,http://a', 'https://'])(
  'the address %s is neither played nor linked',
  async (url) => {
    standIn.behave('dictionaryapi', { body: [{ phonetics: [{ audio: url }], meanings: [] }] });
    standIn.behave('freedictionary', { body: { entries: [], source: { url } } });
    expect(await getRecording('a b')).toBeNull();
    expect((await getDefinition('a b')).credits[0].url).toBe('https://en.wiktionary.org/wiki/a%20b');
  },
);
