import { openDictionary } from '../../../api/lexicon/dictionary.js';
import { createDeviceCheck } from '../../../api/search/check-definitions.js';
import { NO_SAVED_FILTERS } from '../../../api/search/filters.js';
import { openSearch } from '../../../api/search/open-search.js';
import { createCaches } from '../../../api/store/persistence/caches.js';
import { createEngine } from '../../../api/words/engine.js';
import { readEngineFilesSync, readLexiconFileSync } from '../../support/lexicon.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { ONLINE_ONLY_WORD, RAIN_EXTRAS } from '../../support/stand-in/index.js';
import { standIn } from '../../support/stand-in/jest.js';
import { until } from '../../support/until.js';

const engine = createEngine(...readEngineFilesSync());
const EXTRA = RAIN_EXTRAS.datamuse.word;
const ALL_BUT_ONE = ['datamuse', 'rhymebrain', 'wiktionary', 'freedictionary'];
const WITH_DEFINITIONS = {
  savedFilters: { ...NO_SAVED_FILTERS, withDefinitionOnly: true },
  isDefinedOnDevice: createDeviceCheck(openDictionary(readLexiconFileSync('definitions'))),
};

let caches;
let searches;
let now;
beforeEach(() => {
  caches = createCaches(createMemoryDisk().connect());
  searches = [];
  // The first second ends only when a test says so, however slow the machine.
  now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});
afterEach(() => {
  searches.forEach((search) => search.stop());
  jest.restoreAllMocks();
});

const endFirstSecond = () => (now += 1000);
const askedSources = () => [...new Set(standIn.requests.map(({ sourceId }) => sourceId))].sort();

/** Time enough for a request that should not be made to reach the stand-in. */
const pause = () => new Promise((resolve) => setTimeout(resolve, 100));

function holdReplies(id = 'all') {
  let release;
  standIn.behave(id, { until: new Promise((resolve) => (release = resolve)) });
  return release;
}

function start(query = 'rain', { choices, ...given } = {}) {
  const opened = openSearch(query, choices);
  let conditions = { engine, caches, cap: 96, canFilter: true, savedFilters: NO_SAVED_FILTERS, sourcesOff: [] };
  const change = (changes) => opened.configure((conditions = { ...conditions, ...changes }));
  change(given);
  opened.start();
  searches.push(opened);
  const rows = (type = 'perfect') => opened.current().groups[type].rows;
  return {
    ...opened,
    change,
    rows,
    words: (type) => rows(type).map(({ word }) => word),
    settled: () => until(() => !opened.current().isWaiting && !opened.current().isChecking),
  };
}

describe('replies', () => {
  test('nothing is sent without a query, an engine or the list of sources that are off', async () => {
    expect(start(null).current().groups).toBeNull();
    expect(start('rain', { engine: null }).current().groups).toBeNull();
    const search = start('rain', { sourcesOff: null });
    expect(search.words()).toContain('pain');
    await pause();
    expect(standIn.requests).toEqual([]);

    search.change({ sourcesOff: ALL_BUT_ONE });
    await search.settled();
    expect(askedSources()).toEqual(['dictionaryapi']);
  });

  test('the lexicon’s rows show at once, and early replies re-rank them', async () => {
    const search = start();
    const listener = jest.fn();
    search.subscribe(listener);
    expect(search.words()).toContain('pain');
    await search.settled();
    for (const { type, word } of Object.values(RAIN_EXTRAS)) expect(search.words(type)).toContain(word);
    expect(search.current()).toMatchObject({ hasUpdate: false, failedSources: [], isOffline: false });
    expect(listener).toHaveBeenCalled();
  });

  test.each([
    ['the first second', endFirstSecond],
    ['a touch', (search) => search.hold()],
  ])('after %s, replies wait behind an update', async (_, holdList) => {
    const search = start();
    const before = search.words();
    holdList(search);
    await search.settled();
    expect(search.current().hasUpdate).toBe(true);
    expect(search.words()).toEqual(before);

    search.applyUpdate();
    expect(search.current().hasUpdate).toBe(false);
    expect(search.words()).toContain(EXTRA);
  });

  test('a late reply that moves no row needs no update, and still names its source', async () => {
    standIn.behave('all', { body: [] });
    const search = start();
    standIn.behave('rhymebrain', { body: [{ word: search.words()[0], score: 300 }] });
    endFirstSecond();
    await search.settled();
    expect(search.current().hasUpdate).toBe(false);
    expect(search.rows()[0].sources).toEqual(['device', 'rhymebrain']);
  });

  test('stopping aborts what is under way, and starting again asks only that', async () => {
    standIn.behave('rhymebrain', 'hang');
    const search = start('rain', { sourcesOff: ['datamuse', 'wiktionary', 'freedictionary'] });
    await until(() => askedSources().length === 2 && search.words('synonym').includes('sky water'));
    search.stop();
    await until(() => standIn.requests.some(({ sourceId, isAborted }) => sourceId === 'rhymebrain' && isAborted));

    standIn.reset();
    search.start();
    await search.settled();
    expect(askedSources()).toEqual(['rhymebrain']);
    expect(search.current().failedSources).toEqual([]);
  });

  test('offline, cached rows show with the notice', async () => {
    await start().settled();
    standIn.behave('all', 'offline');
    const search = start();
    await search.settled();
    expect(search.current().isOffline).toBe(true);
    expect(search.words()).toContain(EXTRA);
  });

  test('a 404 from dictionaryapi.dev does not erase its cached words', async () => {
    await start().settled();
    standIn.behave('dictionaryapi', { status: 404, body: { title: 'No Definitions Found' } });
    for (const search of [start(), start()]) {
      await search.settled();
      expect(search.words('synonym')).toContain(RAIN_EXTRAS.dictionaryapi.word);
    }
  });

  test('a retry shows that it waits, asks only what failed and is still on, and keeps the list’s key', async () => {
    for (const id of ['rhymebrain', 'wiktionary', 'freedictionary']) standIn.behave(id, 'error');
    const search = start();
    await search.settled();
    search.change({ sourcesOff: ['freedictionary'] });
    const { listKey, failedSources } = search.current();
    expect(failedSources).toEqual(['rhymebrain', 'wiktionary']);

    standIn.reset();
    endFirstSecond();
    const retrying = search.retry();
    expect(search.current()).toMatchObject({ isRetrying: true, failedSources });
    await retrying;
    expect(askedSources()).toEqual(failedSources);
    expect(search.current()).toMatchObject({ isRetrying: false, failedSources: [], listKey });
    expect(search.words()).toContain(ONLINE_ONLY_WORD);
  });

  test('a source that is resting is named, and a retry leaves it alone', async () => {
    standIn.behave('rhymebrain', 'rateLimit');
    const search = start();
    await search.settled();
    standIn.reset();
    await search.retry();
    expect(standIn.requests).toEqual([]);
    expect(search.current()).toMatchObject({ failedSources: ['rhymebrain'], restingSources: ['rhymebrain'] });
  });

  test('a source switched off loses its rows at once, and its request', async () => {
    holdReplies('rhymebrain');
    const search = start();
    await until(() => search.words().includes(EXTRA) && askedSources().includes('rhymebrain'));
    search.hold();
    search.change({ sourcesOff: ['datamuse', 'rhymebrain'] });
    expect(search.words()).not.toContain(EXTRA);
    await until(() => standIn.requests.some(({ sourceId, isAborted }) => sourceId === 'rhymebrain' && isAborted));
  });

  test('no choice asks again, and a source switched on is sent nothing, even to check definitions', async () => {
    const search = start('rain', { sourcesOff: ['wiktionary', 'freedictionary'] });
    await search.settled();
    standIn.reset();
    search.change({ ...WITH_DEFINITIONS, sourcesOff: [], sortMode: 'alpha' });
    search.choose({ filters: { syllables: 2 } });
    await search.settled();
    await pause();
    expect(standIn.requests).toEqual([]);
    expect(search.rows().find(({ word }) => word === ONLINE_ONLY_WORD).isUnchecked).toBe(true);
  });
});

describe('only words with definitions', () => {
  const rowFor = (search, wanted) => search.rows().find(({ word }) => word === wanted);

  test('drops what the dictionaries lack, however late, and sends only what the device cannot settle', async () => {
    const search = start();
    await search.settled();
    search.change(WITH_DEFINITIONS);
    endFirstSecond();
    await search.settled();
    expect(rowFor(search, ONLINE_ONLY_WORD)).toMatchObject({ hasDefinition: true });
    expect(search.words()).not.toContain(EXTRA);
    expect(search.rows().filter(({ isUnchecked }) => isUnchecked)).toEqual([]);
    expect(standIn.requests.filter(({ url }) => url.endsWith('/pain'))).toEqual([]);
  });

  test('waits for the device’s dictionary before any word is sent', async () => {
    const search = start();
    await search.settled();
    standIn.reset();
    search.change({ ...WITH_DEFINITIONS, isDefinedOnDevice: null });
    await pause();
    expect(search.current().isChecking).toBe(true);
    expect(standIn.requests).toEqual([]);
  });

  test('keeps and marks what stays unknown, until a retry settles it', async () => {
    standIn.behave('freedictionary', 'error');
    standIn.behave('wiktionary', 'error');
    const search = start('rain', WITH_DEFINITIONS);
    await search.settled();
    expect(rowFor(search, ONLINE_ONLY_WORD).isUnchecked).toBe(true);
    expect(rowFor(search, 'pain').isUnchecked).toBeUndefined();

    standIn.reset();
    await search.retry();
    await search.settled();
    expect(rowFor(search, ONLINE_ONLY_WORD).isUnchecked).toBeUndefined();
  });
});

describe('choices', () => {
  const offline = (query, given) => start(query, { sourcesOff: null, ...given });

  test('an emptied group counts what its filters hide, and History’s counts ignore every choice', () => {
    const search = offline('tear');
    const { counts, readings } = search.current();
    search.choose({ reading: readings[0].id });
    const homophones = search.words('homophone');
    search.choose({ filters: { syllables: 3 } });
    expect(search.current()).toMatchObject({ counts, hidden: { perfect: 0, homophone: homophones.length } });

    search.choose({ filters: null });
    expect(search.current()).toMatchObject({ hidden: { homophone: 0 } });
    expect(search.current().choices).toEqual({ reading: readings[0].id });
  });

  test('a plan without filters ignores them, and they return with it', () => {
    const search = offline('light', { choices: { filters: { syllables: 2 } }, canFilter: false, cap: 18 });
    expect(search.words()).toContain('night');
    search.change({ canFilter: true });
    expect(search.words()).not.toContain('night');
  });

  test('a reading or a sense that the query does not have is ignored', () => {
    const search = offline('light', { choices: { reading: 7, sense: 'n00000000' } });
    expect(search.current().groups).toEqual(offline('light').current().groups);
  });

  test('a sense narrows the synonyms and keeps the list’s key', () => {
    const search = offline('leaves');
    const { senses, listKey } = search.current();
    const rhymes = search.words();
    search.choose({ sense: senses[1].id });
    expect(new Set(search.rows('synonym').map(({ sense }) => sense))).toEqual(new Set([senses[1].id]));
    expect(search.words()).toEqual(rhymes);
    expect(search.current().listKey).toBe(listKey);
  });

  test('from A to Z, the letters together reach every row past the cap', () => {
    const search = offline('light', { sortMode: 'alpha' });
    const { letters, total } = search.current().groups.perfect;
    expect(total).toBeGreaterThan(96);
    const reached = letters.flatMap((firstLetter) => {
      search.choose({ filters: { firstLetter } });
      return search.words();
    });
    expect(new Set(reached).size).toBe(total);

    search.change({ sortMode: 'best' });
    expect(search.words()).toHaveLength(96);
  });

  test('an unknown subject is told, and changes no order', () => {
    const search = offline('day');
    const plain = search.words();
    search.choose({ filters: { about: 'zzyzzxq' } });
    expect(search.current().isSubjectUnknown).toBe(true);
    expect(search.words()).toEqual(plain);
    search.choose({ filters: { about: 'ocean' } });
    expect(search.current().isSubjectUnknown).toBe(false);
  });
});
