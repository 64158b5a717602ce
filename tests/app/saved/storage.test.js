import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { act, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { expectRows, fillStorage } from '../../support/saved-screens.js';
import { launchApp, press, relaunchApp, search } from '../../support/render-app.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const multiGet = AsyncStorage.multiGet.getMockImplementation();
const multiSet = AsyncStorage.multiSet.getMockImplementation();
const isHistory = (key) => key.startsWith('history/');

async function importFile(uri) {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  await press('Import backup');
}

async function exportFile() {
  await fillStorage({ searches: ['rain', 'light'], starred: [{ word: 'night', type: 'perfect', fromQuery: 'light' }] });
  await launchApp({ plan: 'free', url: '/settings' });
  await screen.findByText('No backup yet');
  await press('Export backup');
  await screen.findByText(/^Last backup: /);
  await AsyncStorage.clear();
  await relaunchApp({ url: '/settings' });
  return shareAsync.mock.lastCall[0];
}

afterEach(() => {
  AsyncStorage.multiGet.mockImplementation(multiGet);
  AsyncStorage.multiSet.mockImplementation(multiSet);
});

test('a backup goes out through the share sheet and comes back through the picker', async () => {
  await importFile(await exportFile());
  await screen.findByText('1 favourite added\n2 searches added');
  await press('History');
  await expectRows('history-entry', ['rain', 'light']);
});

test('a cancelled picker says nothing, and a foreign file is refused with the cause', async () => {
  await launchApp({ plan: 'free', url: '/settings' });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Import backup');
  expect(screen.queryByRole('alert')).toBeNull();

  const file = new File(Paths.cache, 'shopping.txt');
  file.create();
  file.write('milk');
  await importFile(file.uri);
  await screen.findByText('This file is not a Rhyme Search backup. Nothing was changed.');
});

test('an import that fills the disk halfway, as iOS allows, is taken back', async () => {
  const uri = await exportFile();
  AsyncStorage.multiSet.mockImplementation(async (pairs) => {
    await multiSet(pairs.filter(([key]) => !isHistory(key)));
    if (pairs.some(([key]) => isHistory(key))) throw new Error('Failed to write value. NSCocoaErrorDomain Code=640');
  });
  await importFile(uri);
  await screen.findByText(/not enough space/);
  await relaunchApp({ url: '/favourites' });
  await screen.findByText('No favourites yet.');
});

test('a failed write shows "Not saved" until a retry lands', async () => {
  await launchApp({ plan: 'free' });
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  await search('light');
  await screen.findByText(/^Not saved/);

  AsyncStorage.multiSet.mockImplementation(multiSet);
  await act(() => jest.advanceTimersByTimeAsync(15000));
  expect(screen.queryByText(/^Not saved/)).toBeNull();
  await relaunchApp({ url: '/history' });
  await expectRows('history-entry', ['light']);
});

test('a failed read is not shown as an empty History', async () => {
  await fillStorage({ searches: ['rain'] });
  AsyncStorage.multiGet.mockImplementation((keys) =>
    keys.some(isHistory) ? Promise.reject(new Error()) : multiGet(keys),
  );
  await launchApp({ plan: 'free', url: '/history' });
  await screen.findByText(/could not be read/);
  expect(screen.queryByText('No searches yet.')).toBeNull();

  AsyncStorage.multiGet.mockImplementation(multiGet);
  await press('Retry');
  await expectRows('history-entry', ['rain']);
});

test('only on iOS is a small page made long enough to stay out of the shared manifest', async () => {
  await fillStorage({ searches: ['rain'] });
  const [key] = (await AsyncStorage.getAllKeys()).filter(isHistory);
  expect((await AsyncStorage.getItem(key)).length > 1024).toBe(Platform.OS === 'ios');
});
