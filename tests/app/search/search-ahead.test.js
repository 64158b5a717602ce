import { act, fireEvent, screen } from 'expo-router/testing-library';
import { startSearch } from '../../../api/search/results.js';
import { eventually, find, launchApp, press, resultLabel, search, setPlan } from '../../support/render-app.js';
import { standIn } from '../../support/stand-in/jest.js';

jest.mock('../../../api/search/results.js', () => {
  const results = jest.requireActual('../../../api/search/results.js');
  return { ...results, startSearch: jest.fn(results.startSearch) };
});

const searchedQueries = () => startSearch.mock.calls.map(([, query]) => query);
const submit = () => act(async () => fireEvent(screen.getByLabelText('Word or phrase'), 'submitEditing'));

async function typeAndPause(text) {
  startSearch.mockClear();
  fireEvent.changeText(await find('Word or phrase'), text);
  await eventually(() => expect(startSearch).toHaveBeenCalled());
}

test('typed text is searched on the device, and is neither shown, sent nor saved', async () => {
  await launchApp();
  await typeAndPause('Light');
  expect(searchedQueries()).toEqual(['light']);
  expect(screen.queryByTestId('results')).toBeNull();
  expect(standIn.requests).toEqual([]);
  await search('rain');
  await press('History');
  expect(await find(/^rain/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^light/)).toBeNull();
});

test('submitting shows that search without repeating it', async () => {
  await launchApp();
  await typeAndPause('light');
  await submit();
  expect(await find(resultLabel('night'))).toBeOnTheScreen();
  expect(searchedQueries()).toEqual(['light']);
});

test('a key typed just before submitting is not missed', async () => {
  await launchApp();
  await typeAndPause('pain');
  await search('paint');
  expect(await find(resultLabel('saint'))).toBeOnTheScreen();
  expect(screen.queryByLabelText(resultLabel('rain'))).toBeNull();
});

test('a search made ahead on Pro keeps to Free’s cap if Pro ends before it is submitted', async () => {
  await launchApp({ plan: 'pro' });
  await typeAndPause('light');
  await setPlan('expired');
  await submit();
  expect(await find('Perfect rhymes, 18 results')).toBeOnTheScreen();
});
