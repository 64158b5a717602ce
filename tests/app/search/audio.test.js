import { createAudioPlayer } from 'expo-audio';
import { speak } from 'expo-speech';
import { sayWord } from '../../../api/device/audio';

const RECORDING = { word: 'night', audioUrl: 'http://127.0.0.1/night.mp3' };

const player = () => createAudioPlayer.mock.results.at(-1).value;
const report = (status) => player().addListener.mock.calls[0][1](status);
const spoken = () => speak.mock.calls.map(([word]) => word);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a recording plays to its end and is released, with no voice', () => {
  sayWord(RECORDING);
  report({ currentTime: 0.2 });
  jest.runAllTimers();
  report({ didJustFinish: true });
  expect(createAudioPlayer).toHaveBeenCalledWith(RECORDING.audioUrl);
  expect(player().remove).toHaveBeenCalledTimes(1);
  expect(spoken()).toEqual([]);
});

test.each([
  ['fails', () => report({ error: 'Not found' })],
  ['never starts', () => jest.runAllTimers()],
])('the voice stands in for a recording that %s', (_, spoil) => {
  sayWord(RECORDING);
  spoil();
  jest.runAllTimers();
  expect(spoken()).toEqual(['night']);
});

test('the voice says a word that has no recording', () => {
  sayWord({ word: 'night' });
  expect(spoken()).toEqual(['night']);
});

test('a recording that is stopped while it loads stays silent', () => {
  sayWord(RECORDING)();
  jest.runAllTimers();
  expect(spoken()).toEqual([]);
});
