import { createCache } from '../../../api/store/persistence/caches.js';
import { createMemoryDisk } from '../../support/memory-storage.js';

const openCache = (disk, bounds) =>
  createCache(disk.connect(), 'replies', { maxEntries: 100, maxCharacters: 1_000_000, ...bounds });
const getAll = (cache, keys) => Promise.all([...keys].map((key) => cache.get(key)));

test('a value outlasts a restart under any key, and a new one replaces it', async () => {
  const disk = createMemoryDisk();
  const cache = openCache(disk);
  const keys = ['constructor', 'a/b', 'café au lait', ''];
  await Promise.all([...keys, ...keys].map((key, index) => cache.set(key, { index })));
  expect(await getAll(openCache(disk), keys)).toEqual([4, 5, 6, 7].map((index) => ({ index })));
  expect(Object.keys(disk.values)).toHaveLength(4);
});

test.each([{ maxEntries: 3 }, { maxCharacters: 10 }])('the oldest entries go beyond %j', async (bounds) => {
  const disk = createMemoryDisk();
  for (const key of 'abcad') await openCache(disk, bounds).set(key, key);
  expect(await getAll(openCache(disk), 'abcd')).toEqual(['a', undefined, 'c', 'd']);
});

test('a value too large for Android to read back is not stored', async () => {
  const disk = createMemoryDisk();
  await openCache(disk).set('huge', 'x'.repeat(700_000));
  expect(disk.values).toEqual({});
});

test('a failed write keeps the old value, and a failed or damaged read is a miss', async () => {
  const disk = createMemoryDisk();
  const cache = openCache(disk);
  await cache.set('rain', 'old');
  disk.failsWrite = () => true;
  await cache.set('rain', 'new');
  expect(await cache.get('rain')).toBe('old');

  disk.values[Object.keys(disk.values)[0]] = '{"cut';
  expect(await cache.get('rain')).toBeUndefined();
  disk.failsRead = () => true;
  expect(await cache.get('rain')).toBeUndefined();
});

test('a forgotten word leaves every key, of any format, and other words stay', async () => {
  const disk = createMemoryDisk({ 'cache/replies/1/1/2/wiktionary:rain': '[]' });
  const cache = openCache(disk);
  for (const key of ['datamuse:rain', 'rhymebrain:rain', 'datamuse:brain']) await cache.set(key, []);
  await cache.forget('rain');
  expect(Object.keys(disk.values)).toEqual([expect.stringMatching(/datamuse:brain$/)]);
});

test.each([
  ['forget', ['snow']],
  ['clear', []],
])('an answer that lands after %s is not stored, but one asked for since is', async (method, kept) => {
  const disk = createMemoryDisk();
  const cache = openCache(disk);
  const writers = ['a:rain', 'a:snow'].map(cache.writerFor);
  cache[method]('rain');
  await Promise.all([...writers, cache.writerFor('b:rain')].map((keep) => keep(1)));
  expect(Object.keys(disk.values).map((key) => key.split('/').at(-1))).toEqual([
    ...kept.map((word) => `a:${word}`),
    'b:rain',
  ]);
});

test('a deletion that fails hides the entry, and is finished when storage works again', async () => {
  const disk = createMemoryDisk();
  const cache = openCache(disk);
  await cache.set('a:rain', 1);
  disk.failsWrite = () => true;
  await cache.forget('rain');
  expect(await cache.get('a:rain')).toBeUndefined();
  disk.failsWrite = () => false;
  await cache.get('a:snow');
  expect(disk.values).toEqual({});
});
