import { firstIndexWhere } from '../../order/first-index-where.js';
import { SOUND_COUNT } from './distance.js';

/** Tails of more syllables than this are not indexed. */
export const LONGEST_TAIL = 6;

/** Tails with the same first vowel and the same number of syllables share a shelf. */
export const shelfOf = (vowel, length) => (length - 1) * SOUND_COUNT + vowel;

/** Usability is stored in a byte, in steps of this many points. */
export const USABILITY_STEP = 5;

/** Bits of `wordTraits[id]`. Filler is a word of grammar, and an opening is one that cannot end a line. */
export const WORD_TRAITS = { filler: 1, opening: 2, clinical: 4 };

/**
 * Reads the rhyme index in place.
 *
 * - A cluster (a run of consonants) is a shorter cluster plus one sound. They are numbered in order of that pair, and
 *   0 is the empty one.
 * - A tail is a row of syllables, each a vowel and a cluster. Tails are sorted within their shelf.
 * - A listing is one pronunciation of a word under one tail. Each tail has two runs of them, the most usable first:
 *   those that are stressed on it, then those that only end in it.
 */
export function openRhymeIndex(sections) {
  const { clusterParents, clusterSounds, shelfTails, shelfSyllables, syllableVowels, syllableClusters } = sections;
  const { wordStems, wordTraits, wordFullForms, otherAccentRing } = sections;
  const clusterCount = clusterParents.length;

  /** The number of a run of consonants, or -1 if no tail has it. */
  const clusterOf = (consonants) =>
    consonants.reduce((parent, sound) => {
      const compare = (cluster) => clusterParents[cluster] - parent || clusterSounds[cluster] - sound;
      const cluster = firstIndexWhere(1, clusterCount, (other) => compare(other) >= 0);
      return compare(cluster) === 0 ? cluster : -1;
    }, 0);

  /** Where a tail's syllables start. */
  const startOf = (shelf, length, tail) => shelfSyllables[shelf] + (tail - shelfTails[shelf]) * length;

  /** `[first, end]` of the tails of `length` syllables that start with these, each a `{ vowel, cluster }`. */
  function tailsStartingWith(syllables, length) {
    const shelf = shelfOf(syllables[0].vowel, length);
    const compare = (tail) => {
      const start = startOf(shelf, length, tail);
      let order = 0;
      for (let at = 0; order === 0 && at < syllables.length; at++) {
        const { vowel, cluster } = syllables[at];
        order = syllableVowels[start + at] - vowel || syllableClusters[start + at] - cluster;
      }
      return order;
    };
    const end = shelfTails[shelf + 1];
    const first = firstIndexWhere(shelfTails[shelf], end, (tail) => compare(tail) >= 0);
    return [first, firstIndexWhere(first, end, (tail) => compare(tail) > 0)];
  }

  /** The number of the tail with exactly these syllables, or -1. */
  function findTail({ syllables }) {
    if (syllables.length > LONGEST_TAIL) return -1;
    const numbered = syllables.map(({ vowel, consonants }) => ({ vowel, cluster: clusterOf(consonants) }));
    const [first, end] = tailsStartingWith(numbered, syllables.length);
    return first < end ? first : -1;
  }

  /** The words that rhyme perfectly with a word in the other accent. Each points to the next, and the last to the first. */
  function otherAccentRhymesOf(id) {
    const ids = [];
    for (let next = otherAccentRing[id] - 1; next >= 0 && next !== id; next = otherAccentRing[next] - 1) ids.push(next);
    return ids;
  }

  return {
    ...sections,
    /** A byte for each word, for one search at a time to clear and use. */
    scratch: new Uint8Array(wordStems.length),
    clusterCount,
    clusterOf,
    startOf,
    tailsStartingWith,
    findTail,
    otherAccentRhymesOf,
    isFiller: (id) => (wordTraits[id] & WORD_TRAITS.filler) !== 0,
    /** The id of the word that a word is built on: mind for minded, night for midnight. */
    stemOf: (id) => (wordStems[id] || id + 1) - 1,
    /** The id of running for runnin', and any other word's own. */
    fullFormOf: (id) => (wordFullForms[id] || id + 1) - 1,
  };
}
