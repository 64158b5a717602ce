import { createAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';

const RECORDING_WAIT_MS = 3000;

/** Plays a word's recording. The device's voice stands in when there is none or it does not start. Returns `stop`. */
export function sayWord({ word, audioUrl, onFailure }) {
  const speak = () => Speech.speak(word, { language: 'en-US', onError: onFailure });
  const stopRecording = audioUrl ? playRecording(audioUrl, speak) : speak();
  return function stop() {
    stopRecording?.();
    Speech.stop();
  };
}

function playRecording(url, onFailure) {
  let player = createAudioPlayer(url);
  const deadline = setTimeout(fail, RECORDING_WAIT_MS);
  const subscription = player.addListener('playbackStatusUpdate', ({ error, currentTime, didJustFinish }) => {
    if (error) fail();
    else if (didJustFinish) release();
    else if (currentTime > 0) clearTimeout(deadline);
  });
  player.play();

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
