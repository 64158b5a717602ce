import { soundOf } from '../../../api/words/sound/distance.js';

// A sound-alike is only of use if it is a word that people know.
const MOST_COST = 640;

/**
 * Words (`{ id, phones }`) in order of their sounds. `soundShared` counts the sounds that each shares with the word
 * before, and `soundSkips` is the step to the next word that shares fewer.
 */
export function buildSoundOrder(words) {
  const sorted = words
    .filter(({ cost }) => cost <= MOST_COST)
    .map(({ id, phones }) => ({ id, key: String.fromCharCode(...Array.from(phones, soundOf)) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : a.id - b.id));
  const soundShared = Uint8Array.from(sorted, ({ key }, place) => {
    const before = sorted[place - 1]?.key ?? '';
    let shared = 0;
    while (shared < key.length && key[shared] === before[shared]) shared++;
    return shared;
  });
  const soundSkips = new Uint16Array(sorted.length);
  for (let place = sorted.length - 1; place >= 0; place--) {
    let next = place + 1;
    while (soundShared[next] >= soundShared[place]) next += soundSkips[next];
    soundSkips[place] = next - place;
  }
  return { soundOrder: Uint16Array.from(sorted, ({ id }) => id), soundShared, soundSkips };
}
