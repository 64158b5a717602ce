import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { createRecoveryCopies } from '../../../api/device/recovery-copies';
import { COLLECTIONS } from '../../../api/store/collections.js';
import { drafts } from '../../../api/store/drafts.js';
import { createSqliteStorage } from '../../../api/store/persistence/sqlite-storage.js';
import { selectSettings, settingsChanged } from '../../../api/store/settings.js';
import { selectHasUnsavedChanges, selectLoadStatus } from '../../../api/store/status.js';
import { oldStorage } from '../../support/async-storage.js';
import { makeDraft, storedValuesOf } from '../../support/drafts.js';
import { createMemoryDisk } from '../../support/memory-storage.js';
import { phoneStorage, storedValues } from '../../support/phone-storage.js';
import { closeApps, launch } from '../../support/saved-work.js';
import { sqlite } from '../../support/sqlite.js';

const FORMAT_1 = JSON.parse(readFileSync('tests/fixtures/format-1/storage.json', 'utf8'));
const FIFTY = Array.from({ length: 50 }, (_, age) => makeDraft(`d${age}`, { age }));

/** Stores values as the first release did. */
const storeOld = (pairs) =>
  AsyncStorage.multiSet(pairs.map(([key, text]) => [key, Platform.OS === 'ios' ? text.padEnd(1025) : text]));

function startProcess() {
  closeApps();
  oldStorage.startProcess();
  return launch({ connect: createSqliteStorage }, { plan: null });
}

const database = () => [...sqlite.databases.values()][0];
const everythingIn = (app) => COLLECTIONS.map(({ selectAll }) => app.select(selectAll));

function fillDisk() {
  const [[pages]] = database().exec('PRAGMA page_count')[0].values;
  database().run(`PRAGMA max_page_count = ${pages}`);
}

beforeEach(() => {
  oldStorage.reset();
  sqlite.databases.clear();
  sqlite.fails = () => false;
});
afterEach(closeApps);

test('the database is in a folder that cloud backup leaves out', async () => {
  await startProcess();
  const folders = {
    ios: 'file:///var/mobile/Containers/Data/Application/1F2E/Library/Application%20Support/app.rhymesearch/RCTAsyncLocalStorage_V1',
    android: '/data/data/app.rhymesearch/files/SQLite',
  };
  expect([...sqlite.databases.keys()]).toEqual([`${folders[Platform.OS]}/rhyme-search.db`]);

  // Another release of AsyncStorage might exempt another folder, and ours would then be backed up.
  const source = readFileSync('node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm', 'utf8');
  expect(source).toContain('RCTStorageDirectory = @"RCTAsyncLocalStorage_V1"');
  expect(source).toContain('SetExcludedFromBackup(RCTCreateStorageDirectoryPath(RCTStorageDirectory)');
});

test('any text comes back under any key, and a deleted one leaves no trace in the file', async () => {
  const storage = createSqliteStorage();
  const pairs = ['a/%_', "a/o'er", 'a/🌊', 'a/"\\', 'a/007'].map((key) => [key, `${key} secret\n `]);
  await storage.update([], () => [...pairs, ['a', '007'], ['b/1', '']]);
  expect((await storage.keys('a/')).sort()).toEqual(pairs.map(([key]) => key).sort());
  expect(await storage.read(['none', 'a', 'b/1', 'a/🌊'])).toEqual([null, '007', '', 'a/🌊 secret\n ']);

  await storage.update([], () => pairs.map(([key]) => [key, null]));
  expect(Buffer.from(database().export()).includes('secret')).toBe(false);
});

test('a failed read loses nothing, and a later write erases nothing', async () => {
  await createSqliteStorage().update([], () => storedValuesOf(FIFTY));
  sqlite.fails = (sql) => sql.startsWith('SELECT key, text');
  const app = await startProcess();
  expect(app.select(selectLoadStatus, 'drafts')).toBe('failed');

  sqlite.fails = () => false;
  app.search('rain');
  await app.persistence.load();
  expect(app.select(drafts.selectAll)).toEqual(FIFTY);
  expect((await startProcess()).select(drafts.selectAll)).toEqual(FIFTY);
});

test('an import that fills the disk halfway is called that, and changes nothing', async () => {
  const app = await startProcess();
  app.search('rain');
  await app.persistence.save();
  const before = everythingIn(app);
  fillDisk();
  const list = [makeDraft('short'), makeDraft('long', { body: 'la '.repeat(10000) })];
  const report = await app.importText(JSON.stringify({ app: 'rhyme-search-backup', format: 1, drafts: list }));
  expect(report).toEqual({ error: 'noSpace' });
  expect(everythingIn(await startProcess())).toEqual(before);
});

test('fast typing stores the latest recovery copy, ahead of a save that follows it', async () => {
  const copies = createRecoveryCopies();
  const update = jest.spyOn(phoneStorage, 'update');
  for (const text of ['o', 'on', 'one']) copies.write('a', text);
  expect(await phoneStorage.read(['recovery/a'])).toEqual(['one']);
  expect(update).toHaveBeenCalledTimes(1);
  copies.remove('a');
  expect(await storedValues()).toEqual([]);
});

describe('what the first release stored', () => {
  const OLD = [...Object.entries(FORMAT_1), ...storedValuesOf(FIFTY)];
  let whole;

  beforeEach(async () => {
    whole = everythingIn(await launch(createMemoryDisk(Object.fromEntries(OLD)), { plan: null }));
    await storeOld([...OLD, ['recovery/a', '{}'], ['cache/replies/1/1/2/datamuse:rain', '{}'], ['testStore', 'pro']]);
  });

  test('moves over whole, and leaves the old storage', async () => {
    expect(everythingIn(await startProcess())).toEqual(whole);
    expect(await createSqliteStorage().read(['recovery/a'])).toEqual(['{}']);
    expect(await AsyncStorage.getAllKeys()).toEqual(['testStore']);
    expect(everythingIn(await startProcess())).toEqual(whole);
  });

  test('outlasts a failed read of it, which is never taken for an empty one', async () => {
    oldStorage.failsRead = (key) => /^(drafts|settings)\//.test(key);
    const app = await startProcess();
    expect(['drafts', 'settings', 'history'].map((name) => app.select(selectLoadStatus, name))).toEqual([
      'failed',
      'failed',
      'loaded',
    ]);

    oldStorage.failsRead = () => false;
    app.dispatch(settingsChanged({ englishAccent: 'gb' }));
    await app.persistence.load();
    await app.persistence.save();
    // iOS has forgotten the keys until the next launch.
    expect(app.select(selectHasUnsavedChanges)).toBe(Platform.OS === 'ios');

    const next = await startProcess();
    expect(next.select(drafts.selectAll)).toHaveLength(54);
    expect(next.select(selectSettings).sourcesOff).toEqual(['rhymebrain']);
    expect(await AsyncStorage.getAllKeys()).toEqual(['testStore']);
  });

  test.each([1, 4, 60, 131, 133, 140])('outlasts a move that ends at statement %i', async (last) => {
    let count = 0;
    sqlite.fails = (sql) => sql !== 'ROLLBACK' && ++count >= last;
    await startProcess();
    sqlite.fails = () => false;
    expect(everythingIn(await startProcess())).toEqual(whole);
  });

  test('does not come back once deleted, even if the old storage could not be emptied', async () => {
    oldStorage.failsWrite = true;
    const app = await startProcess();
    app.dispatch(drafts.changed({ remove: ['d0'] }));
    await app.persistence.save();
    expect((await startProcess()).select(drafts.selectById, 'd0')).toBeUndefined();
  });
});
