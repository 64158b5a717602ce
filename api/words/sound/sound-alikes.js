// Compares whole words. The index lists words in order of their sounds, so it is walked like a tree of prefixes.
import { createAligner, soundOf } from './distance.js';
import { USABILITY_STEP } from './rhyme-index.js';

const REACH = { base: 250, perSound: 25, most: 520 };
// A word that opens differently is heard as a rhyme sooner than as the same word.
const OTHER_OPENING = 100;
const MOST_EXTRA_SOUNDS = 3;
// Here closeness matters more than how usable a word is.
const CLOSENESS_WEIGHT = 3;

export function createSoundAlikeFinder(index, words, distance) {
  const { soundOrder, soundShared, soundSkips, wordCosts } = index;
  const { records, starts } = words;

  function offerCloseTo(phones, ranking) {
    const sounds = Array.from(phones, soundOf);
    const maxLength = sounds.length + MOST_EXTRA_SOUNDS;
    const { extend, costAt } = createAligner(sounds, distance, distance.gaps, maxLength);
    const reach = Math.min(REACH.base + REACH.perSound * sounds.length, REACH.most);
    let openingCost = 0;
    for (let place = 0; place < soundOrder.length;) {
      const id = soundOrder[place];
      const start = starts[id] + 1;
      const length = records[start - 1];
      let depth = soundShared[place++];
      if (depth === 0) openingCost = soundOf(records[start]) === sounds[0] ? 0 : OTHER_OPENING;
      const limit = reach - openingCost;
      while (depth < length && depth < maxLength && extend(depth, soundOf(records[start + depth])) <= limit) depth++;
      if (depth < length) {
        while (soundShared[place] > depth) place += soundSkips[place];
      } else if (costAt(length) <= limit) {
        ranking.offer(id, (costAt(length) + openingCost) * CLOSENESS_WEIGHT + wordCosts[id] * USABILITY_STEP);
      }
    }
  }

  return function offerSoundAlikes(query, ranking) {
    for (const phones of query.spoken) offerCloseTo(phones, ranking);
  };
}
