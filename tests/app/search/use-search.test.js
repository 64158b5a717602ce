import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { readLexiconFile } from '../../../api/lexicon/read-lexicon-file';
import { useSearch } from '../../../components/search/use-search.js';
import { useSourceStatus } from '../../../components/data/use-source-status.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { eventually, renderAppHook } from '../../support/render-hook.js';
import { ONLINE_ONLY_WORD, RAIN_EXTRAS } from '../../support/stand-in/index.js';
import { standIn } from '../../support/stand-in/jest.js';

const EXTRA = RAIN_EXTRAS.datamuse.word;
const REQUESTS_PER_SEARCH = 9;
const realSetTimeout = setTimeout;

// The first second ends only when a test says so, however slow the machine.
let firstSeconds;
beforeEach(() => {
  firstSeconds = [];
  readLexiconFile.mockClear();
  // Testing Library would take a Jest spy for fake timers.
  globalThis.setTimeout = (callback, delay, ...rest) => {
    if (delay !== 1000) return realSetTimeout(callback, delay, ...rest);
    firstSeconds.push(callback);
    return undefined;
  };
});
afterEach(() => {
  globalThis.setTimeout = realSetTimeout;
  onlineManager.setOnline(true);
});
const endFirstSecond = () => act(async () => firstSeconds.at(-1)());
const pause = () => act(() => new Promise((resolve) => realSetTimeout(resolve, 100)));

function startSearch(query = 'rain', { isFiltered, ...options } = {}) {
  const hook = renderAppHook(
    (props) => ({ ...useSearch(props.query, { ...props, isFiltered }), ...useSourceStatus() }),
    {
      initialProps: { query, runId: 1 },
      ...options,
    },
  );
  const words = (type = 'perfect') => hook.result.current.groups[type].rows.map(({ word }) => word);
  return {
    ...hook,
    words,
    shown: () => eventually(() => expect(words()).not.toEqual([])),
    settled: () => eventually(() => expect(hook.result.current).toMatchObject({ isWaiting: false, groups: {} })),
  };
}

function holdReplies(id = 'all') {
  let release;
  standIn.behave(id, { until: new Promise((resolve) => (release = resolve)) });
  return release;
}

const askedSources = () => [...new Set(standIn.requests.map(({ sourceId }) => sourceId))].sort();

test('with no query, the lexicon loads, the definitions do not, and nothing is sent', async () => {
  const { result } = startSearch(null);
  await pause();
  expect(result.current).toMatchObject({ groups: null, isWaiting: false, failedSources: [], isOffline: false });
  expect(readLexiconFile.mock.calls).toEqual([['words']]);
  expect(standIn.requests).toEqual([]);
});

test('on-device rows show while the services hang, and early replies re-rank them', async () => {
  onlineManager.setOnline(false);
  const release = holdReplies();
  const { result, words, shown, settled } = startSearch();
  await shown();
  expect(words()).toHaveLength(18);
  expect(result.current.isWaiting).toBe(true);

  release();
  await settled();
  for (const { type, word } of Object.values(RAIN_EXTRAS)) expect(words(type)).toContain(word);
  expect(result.current).toMatchObject({ hasUpdate: false, failedSources: [], isOffline: false });
});

test.each([
  ['the first second', endFirstSecond],
  ['a touch', (search) => act(async () => search.markTouched())],
])('after %s, replies wait behind an update', async (_, holdList) => {
  const releaseFirst = holdReplies('datamuse');
  const releaseSecond = holdReplies('rhymebrain');
  const { result, words, shown, settled } = startSearch();
  await shown();
  await holdList(result.current);
  const before = words();

  releaseFirst();
  await eventually(() => expect(result.current.groups.perfect.rows.length && result.current.hasUpdate).toBe(true));
  expect(words()).toEqual(before);
  await eventually(() => {
    act(() => result.current.applyUpdate());
    expect(words()).toContain(EXTRA);
  });

  releaseSecond();
  await settled();
  expect(result.current.hasUpdate).toBe(true);
  expect(words()).not.toContain(ONLINE_ONLY_WORD);
});

test('a late reply that moves no row needs no update, and still names its source', async () => {
  let release;
  const until = new Promise((resolve) => (release = resolve));
  standIn.behave('all', { body: [] });
  const { result, words, shown, settled } = startSearch();
  standIn.behave('rhymebrain', { until, body: () => [{ word: words()[0], score: 300 }] });
  await shown();
  await endFirstSecond();
  release();
  await settled();
  expect(result.current.hasUpdate).toBe(false);
  expect(result.current.groups.perfect.rows[0].sources).toEqual(['device', 'rhymebrain']);
});

test('a new search aborts the one before, which raises no notice', async () => {
  standIn.behave('all', 'hang');
  const { result, words, rerender, settled } = startSearch();
  await eventually(() => expect(standIn.requests).toHaveLength(REQUESTS_PER_SEARCH));
  const first = [...standIn.requests];
  standIn.behave('all', 'ok');
  rerender({ query: 'light', runId: 2 });
  await settled();
  await eventually(() => expect(first.filter(({ isAborted }) => !isAborted)).toEqual([]));
  expect(words()).toContain('night');
  expect(result.current.failedSources).toEqual([]);
});

test('only a new run asks again: not focus, a reconnection, a filter or a source switched on', async () => {
  const { words, rerender, settled, changeSettings } = startSearch('rain', {
    isPro: true,
    settings: { sourcesOff: ['rhymebrain'] },
  });
  await settled();
  standIn.reset();
  await changeSettings({ sortMode: 'alpha', filters: { syllables: 2, about: 'night' }, sourcesOff: [] });
  for (const isOn of [false, true]) {
    focusManager.setFocused(isOn);
    onlineManager.setOnline(isOn);
  }
  await pause();
  expect(standIn.requests).toEqual([]);
  expect(words()).not.toContain('pain');

  rerender({ query: 'rain', runId: 2 });
  await settled();
  expect(standIn.requests).toHaveLength(REQUESTS_PER_SEARCH);
});

test('some failures are named, and a retry asks only those again', async () => {
  standIn.behave('rhymebrain', 'error');
  standIn.behave('wiktionary', 'html');
  const { result, words, settled } = startSearch();
  await settled();
  await endFirstSecond();
  expect(result.current).toMatchObject({ failedSources: ['rhymebrain', 'wiktionary'], isOffline: false });
  expect(words()).toContain(EXTRA);

  standIn.reset();
  act(() => result.current.retry());
  await eventually(() => expect(words()).toContain(ONLINE_ONLY_WORD));
  await settled();
  expect(askedSources()).toEqual(['rhymebrain', 'wiktionary']);
  expect(result.current.failedSources).toEqual([]);
});

test('a retry leaves out a failed source that has been switched off since', async () => {
  standIn.behave('rhymebrain', 'error');
  standIn.behave('wiktionary', 'error');
  const { result, settled, changeSettings } = startSearch();
  await settled();
  await changeSettings({ sourcesOff: ['rhymebrain'] });
  standIn.reset();
  act(() => result.current.retry());
  await eventually(() => expect(askedSources()).toContain('wiktionary'));
  await pause();
  expect(askedSources()).toEqual(['wiktionary']);
});

test('offline after a restart, cached rows show with the notice', async () => {
  const disk = createMemoryDisk();
  const first = startSearch('rain', { disk });
  await first.settled();
  await first.store.caches.replies.get('');
  first.unmount();

  standIn.behave('all', 'offline');
  const { result, words, settled } = startSearch('rain', { disk });
  await settled();
  expect(result.current.isOffline).toBe(true);
  expect(words()).toEqual(expect.arrayContaining([EXTRA, 'pain']));
});

test('a source saved as off is sent nothing at launch, shows no cached rows and raises no notice', async () => {
  const disk = createMemoryDisk();
  const first = startSearch('rain', { disk });
  await first.settled();
  await first.changeSettings({ sourcesOff: ['datamuse', 'rhymebrain', 'wiktionary', 'freedictionary'] });
  expect(first.words()).not.toContain(EXTRA);
  await act(() => first.store.persistence.save());
  first.unmount();
  standIn.reset();

  const { result, words } = startSearch('rain', { disk });
  await eventually(() => expect(words('synonym')).toContain(RAIN_EXTRAS.dictionaryapi.word));
  expect(askedSources()).toEqual(['dictionaryapi']);
  expect(words()).not.toContain(EXTRA);
  expect(result.current).toMatchObject({ failedSources: [], isOffline: false });
});

test('Datamuse refusing a build with no key raises no notice, and Settings can say why', async () => {
  standIn.behave('datamuse', 'refuse');
  const { result, settled } = startSearch();
  expect(result.current.isDatamuseKeyNeeded).toBe(false);
  await settled();
  expect(result.current).toMatchObject({ failedSources: [], isDatamuseKeyNeeded: true });
});

test('an unreadable lexicon leaves the online rows, and a retry reads it again', async () => {
  readLexiconFile.mockResolvedValueOnce(new Uint8Array(64));
  const { result, words, settled } = startSearch();
  await settled();
  expect(result.current.isLexiconBroken).toBe(true);
  expect(words().sort()).toEqual(['again', 'chain', EXTRA, ONLINE_ONLY_WORD, 'pain', 'remain', 'train']);

  act(() => result.current.retry());
  await eventually(() => expect(words()).toHaveLength(18));
  expect(result.current.isLexiconBroken).toBe(false);
  expect(standIn.requests).toHaveLength(REQUESTS_PER_SEARCH);
});

test.each([
  ['Free', { isPro: false }, 18, true],
  ['Pro', { isPro: true }, 96, false],
  ['an unfiltered look-up', { isPro: true, isFiltered: false }, 96, true],
])('%s has its cap, and the filters that apply to it', async (_, options, cap, hasShortWords) => {
  const { words, settled } = startSearch('light', { ...options, settings: { filters: { syllables: 2 } } });
  await settled();
  expect(words('near')).toHaveLength(cap);
  expect(words().includes('night')).toBe(hasShortWords);
});

describe('only words with definitions', () => {
  const options = { isPro: true, settings: { filters: { withDefinitionOnly: true } } };
  const rowFor = ({ current }, wanted) => current.groups.perfect.rows.find(({ word }) => word === wanted);

  test('drops what the dictionaries lack, and sends them only what the device cannot settle', async () => {
    const { result, words, settled } = startSearch('rain', options);
    await settled();
    expect(rowFor(result, ONLINE_ONLY_WORD)).toMatchObject({ hasDefinition: true });
    expect(words()).not.toContain(EXTRA);
    expect(result.current.groups.perfect.rows.filter(({ isUnchecked }) => isUnchecked)).toEqual([]);
    expect(standIn.requests.filter(({ url }) => url.endsWith('/pain'))).toEqual([]);
  });

  test('keeps and marks what stays unknown', async () => {
    standIn.behave('freedictionary', 'error');
    standIn.behave('wiktionary', 'error');
    const { result, settled } = startSearch('rain', options);
    await settled();
    expect(rowFor(result, EXTRA).isUnchecked).toBe(true);
    expect(rowFor(result, 'pain').isUnchecked).toBeUndefined();
  });
});
