import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { startPlayer } from './start-player';

const RECORDING_WAIT_MS = 3000;
const LANGUAGES = { us: 'en-US', gb: 'en-GB' };

// Ducking would leave the writer's music quiet for good, since nothing ends the audio session after the voice.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

/** Plays a word's recording. The device's voice stands in when there is none or it does not start. Returns `stop`. */
export function sayWord({ word, accent, audioUrl, onFailure }) {
  let isStopped = false;
  let stopRecording;

  async function speak() {
    const language = LANGUAGES[accent];
    const voice = process.env.EXPO_OS === 'android' ? await findVoice(language) : undefined;
    if (!isStopped) Speech.speak(word, { language, voice, onError: onFailure });
  }

  function start() {
    if (isStopped) return;
    const fallBack = () => speak().catch(onFailure);
    if (audioUrl) stopRecording = playRecording(audioUrl, fallBack);
    else fallBack();
  }

  setAudioModeAsync(AUDIO_MODE).then(start).catch(onFailure);
  return function stop() {
    isStopped = true;
    stopRecording?.();
    Speech.stop();
  };
}

// On Android, expo-speech reads "en-GB" as a language with no country, so only a named voice carries the accent.
async function findVoice(language) {
  const voices = await Speech.getAvailableVoicesAsync();
  const names = voices.filter((voice) => voice.language === language).map(({ identifier }) => identifier);
  return names.sort().find((name) => !name.endsWith('-network'));
}

function playRecording(url, onFailure) {
  // Otherwise iOS ends the audio session just after a pause, and with it the voice that has taken over.
  let player = createAudioPlayer(url, { keepAudioSessionActive: true });
  const deadline = setTimeout(fail, RECORDING_WAIT_MS);
  const subscription = player.addListener('playbackStatusUpdate', ({ error, currentTime, didJustFinish }) => {
    if (error) fail();
    else if (didJustFinish) release();
    else if (currentTime > 0) clearTimeout(deadline);
  });
  startPlayer(player);

  function release() {
    clearTimeout(deadline);
    subscription.remove();
    player?.pause();
    player?.remove();
    player = null;
  }

  function fail() {
    release();
    onFailure();
  }

  return release;
}
