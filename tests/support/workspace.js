// What a writer does with drafts, through the real routes.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { storedValuesOf } from './drafts.js';
import { homeScreen } from './home-screen.js';
import { eventually, find, launchApp } from './render-app.js';

beforeEach(() => homeScreen.reset());

export async function launchWithDrafts(list, options) {
  await AsyncStorage.multiSet(storedValuesOf(list));
  return launchApp({ plan: 'pro', url: '/workspace', ...options });
}

/** Ends the process with no chance to save, and starts another, perhaps from a `shortcut`. */
export async function forceQuitAndLaunch({ shortcut, ...options } = {}) {
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const { items } = homeScreen;
  await screen.unmountAsync();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(values);
  Object.assign(homeScreen, { items, sent: [] }).startProcess(shortcut);
  return launchApp(options);
}

export const tapShortcut = (item) => act(async () => homeScreen.tap(item));

export const expectShortcuts = (titles) => eventually(() => expect(homeScreen.titles()).toEqual(titles));

export const expectPath = (path) => eventually(() => expect(screen).toHavePathname(path));

export const expectBody = (text) => eventually(() => expect(screen.getByLabelText('Text').props.value).toBe(text));

export const listedDrafts = () => screen.queryAllByTestId('draft').map(({ props }) => props.accessibilityLabel);

export const storedDraft = async (id) => JSON.parse(await AsyncStorage.getItem(`drafts/${id}`))?.[2];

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
