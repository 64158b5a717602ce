import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import {
  eventually,
  find,
  findText,
  launchApp,
  press,
  relaunchApp,
  resultLabel,
  search,
  setPlan,
} from '../../support/render-app.js';
import { RAIN_EXTRAS } from '../../support/stand-in/index.js';
import { standIn } from '../../support/stand-in/jest.js';

const ROW_TYPES = ['perfect rhyme', 'near rhyme', 'synonym', 'sound-alike', 'homophone'];

/** Counts each group's rows, on a screen tall enough to mount them all. */
async function rowsPerGroup() {
  const list = screen.getByTestId('results');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 20000 } } });
  fireEvent(list, 'contentSizeChange', 390, 20000);
  await eventually(() => screen.getAllByLabelText(resultLabel('[^,]+', 'homophone')));
  return ROW_TYPES.map((type) => screen.queryAllByLabelText(resultLabel('[^,]+', type)).length);
}

/** On a slow machine an online row comes late, and waits behind the update button. */
async function findOnlineRow() {
  const row = resultLabel(RAIN_EXTRAS.datamuse.word);
  await find(new RegExp(`${row.source}|^Update list$`));
  if (!screen.queryByLabelText(row)) await press('Update list');
  return screen.queryByLabelText(row) ?? findOnlineRow();
}

const actOn = async (label, event, ...details) => {
  const row = await find(label);
  await act(async () => fireEvent(row, event, ...details));
};

test('acceptance 1: Free shows five groups of at most 18 rows', async () => {
  await launchApp();
  await search('light');
  expect(Math.min(...(await rowsPerGroup()))).toBeGreaterThan(0);
  expect(Math.max(...(await rowsPerGroup()))).toBe(18);
});

test('acceptance 2: Pro shows more than 18 rows and at most 96', async () => {
  await launchApp({ plan: 'pro' });
  await search('light');
  expect(Math.max(...(await rowsPerGroup()))).toBe(96);
});

test('acceptance 5: a copy carries the attribution on Free, and not on Pro', async () => {
  await launchApp();
  await search('light');
  await actOn(resultLabel('night'), 'longPress');
  await press('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith('night\nFound with Rhyme Search');

  await setPlan('pro');
  await press(resultLabel('night'));
  await press('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith('night');
});

test('acceptance 7: two sources time out, and the rest still show', async () => {
  standIn.behave('rhymebrain', 'hang');
  standIn.behave('wiktionary', 'hang');
  await launchApp();
  await search('rain');
  expect(await findOnlineRow()).toBeOnTheScreen();
  expect(await findText('Some sources unavailable')).toBeOnTheScreen();
});

test('acceptance 8: offline, cached rows show under the notice', async () => {
  await launchApp();
  await search('rain');
  await findOnlineRow();
  standIn.behave('all', 'offline');
  await relaunchApp();
  await search('rain');
  expect(await findText('No connection — try again')).toBeOnTheScreen();
  expect(await findOnlineRow()).toBeOnTheScreen();
});

test('acceptance 12: labels turn German and results stay English', async () => {
  await launchApp({ url: '/settings' });
  await press('Deutsch');
  await press('Suche');
  await search('heart', 'Englisches Wort oder Phrase');
  expect(screen.getByRole('heading', { name: 'Reine Reime' })).toBeOnTheScreen();
  expect(screen.getByLabelText('start, reiner Reim, 1 Silbe')).toBeOnTheScreen();
});

test('a screen reader is offered the long-press menu as actions', async () => {
  await launchApp();
  await search('light');
  const { accessibilityActions } = (await find('night, perfect rhyme, 1 syllable')).props;
  expect(accessibilityActions.map(({ label }) => label)).toEqual(['Copy', 'Add to favourites', 'Search this word']);

  const perform = (actionName) => actOn(resultLabel('night'), 'accessibilityAction', { nativeEvent: { actionName } });
  await perform('copy');
  expect(setStringAsync).toHaveBeenLastCalledWith('night\nFound with Rhyme Search');
  await perform('favourite');
  expect(await find('night, perfect rhyme, 1 syllable, favourite')).toBeOnTheScreen();
  await perform('search');
  expect(screen.getByLabelText('Word or phrase')).toHaveDisplayValue('night');
});

test('Android’s back button steps through the searches, and then is left to the system', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // As React Native does, the newest listener is asked first.
  const pressBack = () => act(async () => [...listeners].reverse().some((listener) => listener()));
  await launchApp();
  await search('light');
  await search('rain');
  await press('History');

  expect(await pressBack()).toBe(true);
  expect(await find('Word or phrase')).toHaveDisplayValue('rain');
  expect(await pressBack()).toBe(true);
  expect(await find(resultLabel('night'))).toHaveProp('accessibilityLanguage', 'en');
  expect(await pressBack()).toBe(false);
  BackHandler.addEventListener.mockRestore();
});

test('a copy that fails says so', async () => {
  setStringAsync.mockRejectedValueOnce(new Error('Denied'));
  await launchApp();
  await search('light');
  await press(resultLabel('night'));
  await press('Copy');
  expect(await findText('Could not copy')).toBeOnTheScreen();
});

test('recent searches are suggested under the field', async () => {
  await launchApp();
  await search('light');
  await search('rain');
  fireEvent.changeText(screen.getByLabelText('Word or phrase'), 'Li');
  expect(screen.queryByLabelText('Search rain again')).toBeNull();
  await press('Search light again');
  expect(await find(resultLabel('night'))).toBeOnTheScreen();
});

test('Settings says why Datamuse is not in use when it refuses a build with no key', async () => {
  standIn.behave('datamuse', 'refuse');
  await launchApp();
  await search('rain');
  await press('Settings');
  expect(await findText(/it now asks for a key/)).toBeOnTheScreen();
});
