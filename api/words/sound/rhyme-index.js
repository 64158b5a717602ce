import { SOUND_COUNT } from './distance.js';

/** Tails of more syllables than this are not indexed. */
export const LONGEST_TAIL = 6;

/** A syllable is packed as its cluster's number × this, plus its vowel's. */
export const VOWEL_SLOTS = 16;

/** The schwa comes after the consonants in the cost tables, and takes the one free slot here. */
export const SOUND_BY_VOWEL_SLOT = Array.from({ length: VOWEL_SLOTS }, (_, slot) =>
  slot < VOWEL_SLOTS - 1 ? slot : SOUND_COUNT - 1,
);
export const vowelSlotOf = (sound) => Math.min(sound, VOWEL_SLOTS - 1);

/** Tails with the same first vowel and the same number of syllables share a shelf. */
export const shelfOf = (vowelSlot, length) => (length - 1) * VOWEL_SLOTS + vowelSlot;

/** Bits of a listing's `traits`. The lowest three hold its BEAT. */
export const TRAITS = { beat: 7, rarerPronunciation: 8, phrase: 16, lastWordOnly: 32 };

/** Usability is stored in a byte, in steps of this many points. */
export const USABILITY_STEP = 5;

/** An entry is a word's id, or this plus a phrase's number. */
export const FIRST_PHRASE = 65536;

/** The first place from `low` up to `high` where `isBefore` is false. */
export function firstNotBefore(low, high, isBefore) {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Reads the rhyme index in place. A cluster (a run of consonants) is a shorter cluster plus one sound; they are
 * numbered in order of that pair, and 0 is the empty one. Tails are sorted within their shelf, and each has its
 * listings: the words and phrases that end in it, the most usable first.
 */
export function openRhymeIndex(sections) {
  const { clusterParents, clusterSounds, shelfTails, shelfSyllables, tailSyllables } = sections;
  const clusterCount = clusterParents.length;

  /** The number of a run of consonants, or -1 if no tail has it. */
  const clusterOf = (consonants) =>
    consonants.reduce((parent, sound) => {
      const compare = (cluster) => clusterParents[cluster] - parent || clusterSounds[cluster] - sound;
      const cluster = firstNotBefore(1, clusterCount, (other) => compare(other) < 0);
      return compare(cluster) === 0 ? cluster : -1;
    }, 0);

  /** `[first, end]` of the shelf's tails that start with these packed syllables. */
  function tailsStartingWith(shelf, length, packed) {
    const first = shelfTails[shelf];
    const compare = (tail) => {
      const start = shelfSyllables[shelf] + (tail - first) * length;
      for (let at = 0; at < packed.length; at++) {
        if (tailSyllables[start + at] !== packed[at]) return tailSyllables[start + at] - packed[at];
      }
      return 0;
    };
    const from = firstNotBefore(first, shelfTails[shelf + 1], (tail) => compare(tail) < 0);
    return [from, firstNotBefore(from, shelfTails[shelf + 1], (tail) => compare(tail) === 0)];
  }

  /** The number of the tail with exactly these syllables, or -1. */
  function findTail(syllables) {
    if (syllables.length > LONGEST_TAIL) return -1;
    const packed = syllables.map(({ vowel, consonants }) => clusterOf(consonants) * VOWEL_SLOTS + vowelSlotOf(vowel));
    const shelf = shelfOf(vowelSlotOf(syllables[0].vowel), syllables.length);
    const [first, end] = tailsStartingWith(shelf, syllables.length, packed);
    return first < end ? first : -1;
  }

  return { ...sections, clusterCount, clusterOf, tailsStartingWith, findTail };
}
