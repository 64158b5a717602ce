// What a writer does with drafts, through the real routes.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { storedValuesOf } from './drafts.js';
import { homeScreen } from './home-screen.js';
import { clearStorage, phoneStorage, storedValues, storeValues } from './phone-storage.js';
import { eventually, find, launchApp } from './render-app.js';

beforeEach(() => homeScreen.reset());

export async function launchWithDrafts(list, options) {
  await storeValues(storedValuesOf(list));
  return launchApp({ plan: 'pro', url: '/workspace', ...options });
}

/** Ends the process with no chance to save, and starts another, perhaps from a `shortcut`, in one of homeScreen's ways. */
export async function forceQuitAndLaunch({ shortcut, way = 'startProcess', ...options } = {}) {
  const values = await storedValues();
  const { items } = homeScreen;
  await screen.unmountAsync();
  await clearStorage();
  await storeValues(values);
  Object.assign(homeScreen, { items, sent: [] })[way](shortcut);
  return launchApp(options);
}

export const tapShortcut = (item) => act(async () => homeScreen.tap(item));

/** The drafts' shortcuts, without the spare slot's. */
export const expectShortcuts = (titles) =>
  eventually(() =>
    expect(homeScreen.titles().filter((title) => !/^(New draft|Neuer Entwurf)$/.test(title))).toEqual(titles),
  );

export const expectPath = (path) => eventually(() => expect(screen).toHavePathname(path));

export const expectBody = (text) => eventually(() => expect(screen.getByLabelText('Text').props.value).toBe(text));

export const listedDrafts = () => screen.queryAllByTestId('draft').map(({ props }) => props.accessibilityLabel);

export const storedDraft = async (id) => JSON.parse((await phoneStorage.read([`drafts/${id}`]))[0])?.[2];

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const select = (start, end = start) =>
  fireEvent(screen.getByLabelText('Text'), 'selectionChange', { nativeEvent: { selection: { start, end } } });

/** Types at the end of the text, with the events that a phone sends. */
export async function type(text) {
  const field = await find('Text');
  const typed = field.props.value + text;
  await act(async () => fireEvent.changeText(field, typed));
  select(typed.length);
}
