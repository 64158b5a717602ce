import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { clearStorage } from './phone-storage.js';

const POLL_MS = 20;
const MOST_POLLS = 1000;

beforeEach(() => Promise.all([AsyncStorage.clear(), clearStorage()]));

/** Retries `get` while real time passes. Testing Library's own waits would run the app's deadlines ahead of the network. */
export async function eventually(get) {
  for (let polls = 0; polls < MOST_POLLS; polls++) {
    try {
      return get();
    } catch {
      await act(() => new Promise((resolve) => setTimeout(resolve, POLL_MS)));
    }
  }
  return get();
}

/** Starts the real routes on whatever is in storage. `plan` sets the test store first. */
export async function launchApp({ plan, url = '/' } = {}) {
  if (plan) await AsyncStorage.setItem('testStore', plan);
  const app = renderRouter('./app', { initialUrl: url });
  // Real time must pass for the stand-in's sockets; tests can still skip ahead with jest.advanceTimersByTime.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await eventually(() => screen.getAllByRole('heading'));
  return app;
}

/** Quits without warning, and starts again on the same storage. */
export function relaunchApp(options) {
  screen.unmount();
  return launchApp(options);
}

export const changeAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const [index, [event, listener]] of AppState.addEventListener.mock.calls.entries()) {
      const isListening = AppState.addEventListener.mock.results[index].value.remove.mock.calls.length === 0;
      if (event === 'change' && isListening) listener(state);
    }
  });

/** Changes what the test store says, and brings the app to the foreground so that it asks. */
export async function setPlan(plan) {
  await AsyncStorage.setItem('testStore', plan);
  await changeAppState('background');
  await changeAppState('active');
}

export const find = (label) => eventually(() => screen.getByLabelText(label));

export const findText = (text) => eventually(() => screen.getByText(text));

export async function press(label) {
  const control = await find(label);
  await act(async () => fireEvent.press(control));
}

export const resultLabel = (word, type = 'perfect rhyme') => new RegExp(`^${word}, ${type}`);

export async function search(query, fieldLabel = 'Word or phrase') {
  fireEvent.changeText(await find(fieldLabel), query);
  await act(async () => fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing'));
  await eventually(() => screen.getByTestId('results'));
}
