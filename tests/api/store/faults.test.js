import { deleteSearch, history } from '../../../api/store/history.js';
import { favourites } from '../../../api/store/favourites.js';
import { keyOf } from '../../../api/store/persistence/pages.js';
import { selectSettings, settingsChanged } from '../../../api/store/settings.js';
import {
  selectHasUnsavedChanges,
  selectIsLoaded,
  selectLoadStatus,
  selectSetAsideCount,
} from '../../../api/store/status.js';
import { closeApps, createFilledDisk, launch, manyRecords, open, restart } from '../../support/saved-work.js';
import { createMemoryDisk } from '../../support/memory-storage.js';

const SIZES = { searches: 1500, starred: 40 };
const SAVED = manyRecords(SIZES);
const SAVED_QUERIES = SAVED.history.map(({ query }) => query);
const SAVED_WORDS = SAVED.favourites.map(({ word }) => word);
const [OLD_QUERY] = SAVED_QUERIES.slice(-1);

let disk;

const setAside = () => Object.entries(disk.values).filter(([key]) => key.startsWith('set-aside/'));

// Loading pauses on a timer between turns, so only the tests of retries stop the clock.
const stopClock = () => jest.useFakeTimers({ doNotFake: ['Date'] });

function expectEverythingSaved(app, { queries = [], words = [] } = {}) {
  expect(app.allQueries()).toEqual([...queries, ...SAVED_QUERIES.filter((query) => !queries.includes(query))]);
  expect(app.starredWords()).toEqual([...words, ...SAVED_WORDS]);
}

beforeEach(async () => {
  disk = await createFilledDisk(SIZES);
});

afterEach(() => {
  closeApps();
  jest.useRealTimers();
});

describe('a write that fails', () => {
  async function searchWhileFailing() {
    const app = await launch(disk);
    stopClock();
    disk.failsWrite = () => true;
    app.search('rain');
    expect(await app.persistence.save()).toBe(false);
    expect(app.select(selectHasUnsavedChanges)).toBe(true);
    expectEverythingSaved(app, { queries: ['rain'] });
    return app;
  }

  async function expectRecovered(app, added) {
    expect(app.select(selectHasUnsavedChanges)).toBe(false);
    jest.useRealTimers();
    expectEverythingSaved(await launch(disk), added);
  }

  test('is retried on the next change', async () => {
    const app = await searchWhileFailing();
    disk.failsWrite = () => false;
    app.star('pain');
    await jest.advanceTimersByTimeAsync(0);
    await expectRecovered(app, { queries: ['rain'], words: ['pain'] });
  });

  test('is retried on a timer for as long as it takes, and tells who is waiting for it', async () => {
    const app = await searchWhileFailing();
    const onSaved = jest.fn();
    app.persistence.whenSaved(history, 'rain').then(onSaved);
    await jest.advanceTimersByTimeAsync(600_000);
    expect(onSaved).not.toHaveBeenCalled();

    disk.failsWrite = () => false;
    await jest.advanceTimersByTimeAsync(15_000);
    expect(onSaved).toHaveBeenCalled();
    await expectRecovered(app, { queries: ['rain'] });
  });

  test('does not hold back changes to other pages', async () => {
    const app = await launch(disk);
    disk.failsWrite = (key) => key === keyOf(history, 'rain');
    app.search('rain', 'snow');
    app.star('glow');
    expectEverythingSaved(await restart(app), { queries: ['snow'], words: ['glow'] });
  });
});

describe('a full store', () => {
  test('gives up the caches to save a search', async () => {
    const app = await launch(disk);
    await app.caches.replies.set('datamuse:light', 'x'.repeat(500));
    disk.capacity = disk.size();
    app.search('rain');
    expect(await app.persistence.save()).toBe(true);
    expect(await app.caches.replies.get('datamuse:light')).toBeUndefined();
    expectEverythingSaved(await restart(app), { queries: ['rain'] });
  });

  test('with no cache left says so, and saves once the writer has made room', async () => {
    const app = await launch(disk);
    disk.capacity = disk.size();
    app.search('rain');
    await app.persistence.save();
    expect(app.select(selectHasUnsavedChanges)).toBe(true);
    expectEverythingSaved(await launch(createMemoryDisk(disk.values)));

    SAVED_QUERIES.slice(0, 2).forEach((query) => app.dispatch(deleteSearch(query)));
    expect((await restart(app)).allQueries()).toEqual(['rain', ...SAVED_QUERIES.slice(2)]);
  });
});

test('a kill between any two writes loses nothing that was saved', async () => {
  const other = await launch();
  other.search('imported', 'also imported', OLD_QUERY);
  other.star('borrowed');
  const backup = await other.exportText();

  disk.values[keyOf(history, OLD_QUERY)] += '\n[1,"cut of';
  disk.isRecording = true;
  const app = await launch(disk);
  app.search('rain', OLD_QUERY);
  app.star('pain');
  app.dispatch(settingsChanged({ uiLanguage: 'nl' }));
  await app.importText(backup);
  app.setPlan('free');
  app.search(...'abcdefg');
  await app.persistence.save();

  expect(disk.snapshots.length).toBeGreaterThan(12);
  for (const values of disk.snapshots) {
    const next = await launch(createMemoryDisk(values), { plan: 'free' });
    const queries = new Set(next.allQueries());
    expect(SAVED_QUERIES.filter((query) => !queries.has(query))).toEqual([]);
    expect(next.starredWords()).toEqual(expect.arrayContaining(SAVED_WORDS));
    expect(Object.values(next.disk.values).join()).toContain('[1,"cut of');
  }
});

describe('a corrupt record', () => {
  const key = keyOf(history, OLD_QUERY);
  const lineOf = (text) => text.split('\n').find((line) => line.includes(`"${OLD_QUERY}"`));

  function damage(change) {
    const damaged = change(lineOf(disk.values[key]));
    disk.values[key] = disk.values[key].replace(lineOf(disk.values[key]), damaged);
    return damaged;
  }

  test.each([
    ['cut short', (line) => line.slice(0, 30)],
    ['with a wrong value', (line) => line.replace('[18,', '["many",')],
    ['with an impossible date', (line) => line.replace(/-\d\d-\d\dT/, '-13-45T')],
    ['with a changed id', (line) => line.replace(OLD_QUERY, 'other')],
    ['that is other JSON', () => 'null'],
  ])('%s is set aside, and its neighbours load', async (_, change) => {
    expect(disk.values[key].split('\n').length).toBeGreaterThan(1);
    const damaged = damage(change);
    const app = await launch(disk);
    expect(app.allQueries()).toEqual(SAVED_QUERIES.slice(0, -1));
    expect(app.select(selectSetAsideCount)).toBe(1);

    app.search(OLD_QUERY);
    const next = await restart(app);
    expectEverythingSaved(next, { queries: [OLD_QUERY] });
    expect(next.select(selectSetAsideCount)).toBe(0);
    expect(setAside().map(([, text]) => text)).toEqual([damaged]);
  });

  test('is not overwritten by a search made before it was read', async () => {
    const damaged = damage((line) => line.replace('[18,', '[null,'));
    const app = open(disk);
    app.search(OLD_QUERY);
    await app.loading;
    expect(setAside().map(([, text]) => text)).toEqual([damaged]);
  });

  test('from a newer release stays in place for that release', async () => {
    const newer = damage((line) => line.replace(/\d+/, '99'));
    const app = await launch(disk);
    app.allQueries().forEach((query) => app.dispatch(deleteSearch(query)));
    await app.persistence.save();
    expect(disk.values[key]).toBe(newer);
  });

  test('among the settings costs only that setting', async () => {
    const app = await launch(disk);
    app.dispatch(settingsChanged({ uiLanguage: 'fr', sortMode: 'alpha' }));
    await app.persistence.save();
    disk.values['settings/0'] = disk.values['settings/0'].replace('"alpha"', '7');
    expect((await restart(app)).select(selectSettings)).toMatchObject({ uiLanguage: 'fr', sortMode: 'best' });
  });
});

describe('a read that fails at launch', () => {
  test('leaves the app usable, overwrites nothing, and is retried', async () => {
    const before = { ...disk.values };
    stopClock();
    disk.failsRead = () => true;
    const app = await launch(disk, { plan: 'free' });
    expect(app.select(selectIsLoaded)).toBe(true);
    expect(app.select(selectLoadStatus, 'history')).toBe('failed');

    app.search(OLD_QUERY, ...'abcdef');
    app.star('pain');
    await jest.advanceTimersByTimeAsync(5000);
    expect(disk.values).toEqual(before);

    disk.failsRead = () => false;
    await jest.advanceTimersByTimeAsync(30_000);
    expect(app.select(selectLoadStatus, 'history')).toBe('loaded');
    jest.useRealTimers();
    expectEverythingSaved(await restart(app), { queries: [...'fedcb', OLD_QUERY], words: ['pain'] });
  });

  test('on one page costs only that page, until it can be read', async () => {
    const key = keyOf(history, OLD_QUERY);
    disk.failsRead = (each) => each === key;
    const app = await launch(disk);
    expect(app.allQueries()).toEqual(SAVED_QUERIES.filter((query) => keyOf(history, query) !== key));

    disk.failsRead = () => false;
    expect(await app.persistence.load()).toBe(true);
    expectEverythingSaved(app);
  });
});

describe('before loading ends', () => {
  test('settings and the entitlement arrive without waiting for history', async () => {
    const app = open(disk);
    await new Promise((resolve) => app.subscribe(() => app.select(selectIsLoaded) && resolve()));
    expect(app.allQueries()).toEqual([]);
  });

  test('searches on Free join what is stored, and a repeated Pro entry is not trimmed', async () => {
    const app = open(disk);
    app.setPlan('free');
    app.search(OLD_QUERY, ...'abcdef');
    await app.loading;
    expectEverythingSaved(await restart(app), { queries: [...'fedcb', OLD_QUERY] });
  });

  test('a star is kept, and starring a saved word leaves it as it was', async () => {
    const app = open(disk);
    const saved = SAVED.favourites.at(-1);
    app.star(saved.word, saved.type, 'elsewhere');
    app.star('pain');
    await app.loading;
    expect(app.select(favourites.selectById, saved.id)).toEqual(saved);
    expectEverythingSaved(await restart(app), { words: ['pain'] });
  });
});

describe('two tabs', () => {
  const sorted = (list) => [...list].sort();

  test('never erase each other’s records, even when neither hears of the other', async () => {
    const [left, right] = [
      await launch(disk, { hearsOtherTabs: false }),
      await launch(disk, { hearsOtherTabs: false }),
    ];
    const added = manyRecords({ searches: 1800, starred: 0 }).history.slice(SIZES.searches);
    for (const [index, { query }] of added.entries()) {
      const tab = index % 2 ? left : right;
      tab.search(query);
      tab.star(query);
      await tab.persistence.save();
    }
    left.dispatch(settingsChanged({ uiLanguage: 'de', sourcesOff: ['datamuse'] }));
    right.dispatch(settingsChanged({ themeId: 'winter', sourcesOff: ['wiktionary'] }));
    await left.persistence.save();

    const next = await restart(right);
    const queries = added.map(({ query }) => query);
    expect(sorted(next.allQueries())).toEqual(sorted([...SAVED_QUERIES, ...queries]));
    expect(sorted(next.starredWords())).toEqual(sorted([...SAVED_WORDS, ...queries]));
    expect(next.select(selectSettings)).toMatchObject({ uiLanguage: 'de', themeId: 'winter' });
    expect(sorted(next.select(selectSettings).sourcesOff)).toEqual(['datamuse', 'wiktionary']);
  });

  test('a tab that is still on Free does not trim what the other saved on Pro', async () => {
    const free = await launch(disk, { plan: 'free', hearsOtherTabs: false });
    free.search('rain');
    await free.persistence.save();
    await launch(disk, { plan: 'pro' });
    free.search(...'abcde');
    expectEverythingSaved(await restart(free), { queries: [...'edcba', 'rain'] });
  });

  test('show each other’s changes and cached replies', async () => {
    const [left, right] = [await launch(disk), await launch(disk)];
    expect(await right.caches.replies.get('rain')).toBeUndefined();
    left.search('rain');
    left.dispatch(deleteSearch(OLD_QUERY));
    await left.persistence.save();
    await left.caches.replies.set('rain', ['pain']);
    await right.persistence.save();
    expect(right.allQueries()).toEqual(['rain', ...SAVED_QUERIES.slice(0, -1)]);
    expect(await right.caches.replies.get('rain')).toEqual(['pain']);
  });
});
