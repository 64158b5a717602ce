// Compares whole words. The index lists words in order of their sounds, so it is walked like a tree of prefixes.
import { canReach, costOfRow, createAlignment, createDistance, extend, isVowelSound, soundOf } from './distance.js';
import { USABILITY_STEP } from './rhyme-index.js';
import { sortByCost } from './shortlist.js';

// How far a word may have strayed after each of its sounds. One that opens differently is heard as a rhyme instead.
const REACH_BY_SOUND = [130, 230, 290, 360, 430, 490, 540, 580];
const LONGEST_WORD = 16;
const MOST_EXTRA_SOUNDS = 3;
// Consonants give a word its shape (light, late), and closeness matters more here than how usable a word is.
const VOWEL_SHARE = 0.4;
const CLOSENESS_WEIGHT = 3;

export function createSoundAlikeFinder(index, words) {
  const distance = createDistance();
  const { soundOrder, soundShared, soundSkips, wordCosts } = index;
  const { records, starts } = words;
  const swapRows = [];

  function swapsFor(sound) {
    const swaps = distance.swapsFor(sound);
    return isVowelSound(sound) ? (swapRows[sound] ??= swaps.map((cost) => cost * VOWEL_SHARE)) : swaps;
  }

  function offerCloseTo(phones, matches) {
    const sounds = phones.map(soundOf);
    const maxLength = sounds.length + MOST_EXTRA_SOUNDS;
    const alignment = createAlignment(sounds, sounds.map(swapsFor), distance.gaps, maxLength + 1);
    const reaches = Array.from(
      { length: maxLength },
      (_, at) => REACH_BY_SOUND[Math.min(at, sounds.length - 1, REACH_BY_SOUND.length - 1)],
    );
    for (let place = 0, end = soundOrder.length; place < end;) {
      const id = soundOrder[place];
      const start = starts[id] + 1;
      const length = records[start - 1];
      const deepest = length < maxLength ? length : maxLength;
      let depth = soundShared[place++];
      for (; depth < deepest; depth++) {
        const sound = soundOf(records[start + depth]);
        if (!canReach(alignment, depth, sound, reaches[depth])) break;
        extend(alignment, depth, depth + 1, sound);
      }
      if (depth < length) {
        while (place < end && soundShared[place] > depth) place += soundSkips[place];
      } else if (costOfRow(alignment, length) <= reaches[maxLength - 1]) {
        matches.push({ id, cost: costOfRow(alignment, length) * CLOSENESS_WEIGHT + wordCosts[id] * USABILITY_STEP });
      }
    }
  }

  return function findSoundAlikes(query) {
    const matches = [];
    for (const { phones } of query.mainWays) if (phones.length <= LONGEST_WORD) offerCloseTo(phones, matches);
    return sortByCost(matches).map(({ id }) => id);
  };
}
