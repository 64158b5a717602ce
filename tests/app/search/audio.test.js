import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Platform } from 'react-native';
import { sayWord } from '../../../api/device/audio';

const VOICE = { word: 'night', accent: 'us' };
const RECORDING = { ...VOICE, audioUrl: 'http://127.0.0.1/night.mp3' };
const BOTH = Object.entries({ 'a recording': RECORDING, 'the voice': VOICE });

const player = () => createAudioPlayer.mock.results.at(-1).value;
const report = (status) => player().addListener.mock.calls[0][1](status);
const spoken = () => speak.mock.calls.map(([word]) => word);
const soundCount = () => speak.mock.calls.length + createAudioPlayer.mock.calls.length;

function say(request) {
  sayWord(request);
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a recording plays to its end and is released, with no voice', async () => {
  await say(RECORDING);
  report({ currentTime: 0.2 });
  await jest.runAllTimersAsync();
  report({ didJustFinish: true });
  expect(player().remove).toHaveBeenCalledTimes(1);
  expect(spoken()).toEqual([]);
});

test.each([
  ['fails', () => report({ error: 'Not found' })],
  ['never starts', () => jest.runAllTimers()],
])('the voice stands in for a recording that %s, in a session that stays open', async (_, spoil) => {
  await say(RECORDING);
  spoil();
  await jest.runAllTimersAsync();
  expect(spoken()).toEqual(['night']);
  expect(createAudioPlayer).toHaveBeenCalledWith(RECORDING.audioUrl, { keepAudioSessionActive: true });
});

test.each(BOTH)('%s waits until it can sound in silent mode, over the writer’s music', async (_, request) => {
  setAudioModeAsync.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 50)));
  await say(request);
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  expect(soundCount()).toBe(0);
  await jest.advanceTimersByTimeAsync(50);
  expect(soundCount()).toBe(1);
});

test.each(BOTH)('%s stays silent if it is stopped at once', async (_, request) => {
  sayWord(request)();
  await jest.runAllTimersAsync();
  expect(soundCount()).toBe(0);
});

test('a recording that is stopped while it loads calls on no voice', async () => {
  const stop = sayWord(RECORDING);
  await jest.advanceTimersByTimeAsync(0);
  stop();
  await jest.runAllTimersAsync();
  expect(player().remove).toHaveBeenCalledTimes(1);
  expect(spoken()).toEqual([]);
});

test('audio that the system refuses is reported', async () => {
  const onFailure = jest.fn();
  setAudioModeAsync.mockRejectedValueOnce(new Error('In a call'));
  await say({ ...VOICE, onFailure });
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test.each([
  ['us', 'en-US', 'en-us-x-sfg-local'],
  ['gb', 'en-GB', 'en-gb-x-rjs-local'],
])('the %s voice speaks %s, and on Android is a named one that needs no network', async (accent, language, name) => {
  getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'de-de-x-deb-local', language: 'de-DE' },
    { identifier: 'en-gb-x-gba-network', language: 'en-GB' },
    { identifier: 'en-gb-x-rjs-local', language: 'en-GB' },
    { identifier: 'en-us-x-sfg-local', language: 'en-US' },
  ]);
  await say({ word: 'night', accent });
  expect(speak.mock.calls).toEqual([['night', { language, voice: Platform.select({ android: name }) }]]);
});
