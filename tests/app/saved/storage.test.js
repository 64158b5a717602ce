import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { act, screen } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';
import { clearStorage, phoneStorage } from '../../support/phone-storage.js';
import { eventually, findText, launchApp, press, relaunchApp, search } from '../../support/render-app.js';
import { expectRows, fillStorage } from '../../support/saved-screens.js';
import { sqlite } from '../../support/sqlite.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const IS_IOS = Platform.OS === 'ios';
const folder = new Directory(Paths.document, 'chosen');
const share = jest.spyOn(Share, 'share');
const pickFolder = jest.spyOn(Directory, 'pickDirectoryAsync');
const { read } = phoneStorage;

const namesIn = (directory) => directory.list().flatMap((each) => (each instanceof File ? each.name : namesIn(each)));

/** Makes the share sheet or the folder picker save to `folder`. */
function chooseFolder() {
  pickFolder.mockResolvedValue(folder);
  share.mockImplementation(async ({ url }) => {
    folder.createFile(new File(url).name, null).write(await new File(url).text());
    return { action: Share.sharedAction };
  });
}

function writeFile(directory, name, text) {
  directory.create({ idempotent: true });
  const file = directory.createFile(name, null);
  file.write(text);
  return file;
}

/** The picker hands over a copy in the app's cache. */
async function importText(text) {
  const { uri } = writeFile(new Directory(Paths.cache, 'DocumentPicker'), 'picked', text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  await press('Import backup');
}

async function openSettings() {
  await fillStorage({ searches: ['rain', 'light'], starred: [{ word: 'night', type: 'perfect', fromQuery: 'light' }] });
  await launchApp({ plan: 'free', url: '/settings' });
  await findText('No backup yet');
}

beforeEach(() => {
  [share, pickFolder].forEach((mock) => mock.mockReset());
  if (folder.exists) folder.delete();
  folder.create();
});

afterEach(() => {
  sqlite.fails = () => false;
  phoneStorage.read = read;
});

test('a backup goes out, comes back through the picker, and leaves no copy in the cache', async () => {
  await openSettings();
  chooseFolder();
  await press('Export backup');
  await findText(/^Last backup: /);
  expect([share, pickFolder].map(({ mock }) => mock.calls.length)).toEqual(IS_IOS ? [1, 0] : [0, 1]);
  expect(namesIn(folder)).toEqual([expect.stringMatching(/^rhyme-search-backup-[\d-]+\.json$/)]);
  expect(namesIn(Paths.cache)).toEqual([]);

  await clearStorage();
  await relaunchApp({ url: '/settings' });
  await importText(await folder.list()[0].text());
  await findText('1 favourite added\n2 searches added');
  expect(namesIn(Paths.cache)).toEqual([]);
  await press('History');
  await expectRows('history-entry', ['rain', 'light']);
});

test('a dismissed share sheet or folder picker claims nothing', async () => {
  await openSettings();
  share.mockResolvedValue({ action: Share.dismissedAction });
  pickFolder.mockRejectedValue(Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' }));
  await press('Export backup');
  await eventually(() => expect(IS_IOS ? share : pickFolder).toHaveBeenCalled());
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect([screen.queryByRole('alert'), namesIn(Paths.cache)]).toEqual([null, []]);
  screen.getByText('No backup yet');
});

test('a file that cannot be written is reported, and no part of it stays', async () => {
  await openSettings();
  chooseFolder();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await press('Export backup');
  await findText(/^The backup could not be made/);
  expect([namesIn(folder), namesIn(Paths.cache)]).toEqual([[], []]);
  screen.getByText('No backup yet');
});

test('copies that were left in the cache go at launch, and nothing else does', async () => {
  writeFile(Paths.cache, 'rhyme-search-backup-2027-01-06.json', '{}');
  writeFile(new Directory(Paths.cache, 'DocumentPicker'), 'picked', '{}');
  const other = writeFile(Paths.cache, 'font.ttf', '');
  await launchApp({ plan: 'free' });
  await eventually(() => expect(namesIn(Paths.cache)).toEqual(['font.ttf']));
  other.delete();
});

test('a cancelled picker says nothing, and a foreign file is refused with the cause', async () => {
  await launchApp({ plan: 'free', url: '/settings' });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Import backup');
  expect(screen.queryByRole('alert')).toBeNull();

  await importText('milk');
  await findText(/^This file is not a backup/);
});

test('a failed write shows "Not saved" until a retry lands', async () => {
  await launchApp({ plan: 'free' });
  sqlite.fails = (sql) => sql === 'COMMIT';
  await search('light');
  await findText(/^Not saved/);

  sqlite.fails = () => false;
  await act(() => jest.advanceTimersByTimeAsync(15000));
  expect(screen.queryByText(/^Not saved/)).toBeNull();
  await relaunchApp({ url: '/history' });
  await expectRows('history-entry', ['light']);
});

test('a failed read is not shown as an empty History', async () => {
  await fillStorage({ searches: ['rain'] });
  phoneStorage.read = (keys) =>
    keys.some((key) => key.startsWith('history/')) ? Promise.reject(new Error()) : read(keys);
  await launchApp({ plan: 'free', url: '/history' });
  await findText(/could not be read/);
  expect(screen.queryByText('No searches yet.')).toBeNull();

  phoneStorage.read = read;
  await press('Retry');
  await expectRows('history-entry', ['rain']);
});
