import { ACCENTS } from './accents.js';
import { stressPatternOf } from './phones.js';
import { openQueryOnlyWords } from './query-only-words.js';

/** Bits of `flags[id]`. `respelt` marks a rarer spelling, and `real` any word that is no name or abbreviation. */
export const WORD_FLAGS = {
  explicit: 1,
  defined: 2,
  proper: 4,
  guessed: 8,
  british: 16,
  american: 32,
  respelt: 64,
  real: 128,
};

/** "Common" means this many words from the top of the ranking. */
export const COMMON_COUNT = 20000;

// [rank, uses per million words of speech]; ranks in between lie on a straight line in log-log space.
const FREQUENCY_CURVE = [
  [1, 40000],
  [10, 13000],
  [100, 1500],
  [1000, 70],
  [10000, 2.4],
  [20000, 0.61],
  [65536, 0.03],
];

const STRETCHES = FREQUENCY_CURVE.slice(1).map(([lastRank, lastUses], at) => {
  const [rank, uses] = FREQUENCY_CURVE[at];
  const slope = Math.log(lastUses / uses) / Math.log(lastRank / rank);
  return { lastRank, slope, scale: (1e5 * uses) / rank ** slope };
});

function frequencyAt(rank) {
  let at = 0;
  while (STRETCHES[at].lastRank < rank) at++;
  return Math.round(STRETCHES[at].scale * rank ** STRETCHES[at].slope) / 1e5;
}

const LATIN_1 = Array.from({ length: 256 }, (_, code) => String.fromCharCode(code));

/** Where the search for a word starts in a table of `slotCount` slots, a power of two (FNV-1a). */
export function firstSlotOf(text, slotCount) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash ^ (hash >>> 15)) & (slotCount - 1);
}

/**
 * Reads words in place. Ids below `offeredCount` may be shown as results and run from commonest to rarest; the
 * rest (names, abbreviations, slurs) serve only as queries and run from A to Z.
 *
 * An offered word's record is `records[starts[id]]` up to `starts[id + 1]`: each pronunciation as a length and that many
 * phone codes, then a zero. The American records, which every accent has at hand, go on to the spelling in lower-case
 * Latin-1. Words that serve only as queries are stored in American alone.
 */
export function openWordTable(sections) {
  const {
    wordRecords,
    wordStarts,
    wordSlots: slots,
    wordFlags: flags,
    wordCapitals,
    wordSyllables: syllables,
  } = sections;
  const { accentRecords: records = wordRecords, accentStarts: starts = wordStarts, droppedGFullForms } = sections;
  const queryOnly = openQueryOnlyWords(sections);
  const count = flags.length;
  const offeredCount = syllables.length;
  const rankedCount = sections.wordRankedCount[0];

  // Dropped-g forms have the last ids, and are as common as their full forms.
  const firstDroppedG = offeredCount - droppedGFullForms.length;
  const rankedIdOf = (id) => (id < firstDroppedG ? id : (droppedGFullForms[id - firstDroppedG] ?? id));
  const texts = new Array(offeredCount);
  const frequencies = new Float64Array(rankedCount);

  function textStartOf(id) {
    let at = wordStarts[id];
    while (wordRecords[at] !== 0) at += wordRecords[at] + 1;
    return at + 1;
  }

  function isSpelt(id, text) {
    const start = textStartOf(id);
    if (wordStarts[id + 1] - start !== text.length) return false;
    for (let at = 0; at < text.length; at++) if (wordRecords[start + at] !== text.charCodeAt(at)) return false;
    return true;
  }

  /** Like idOf, but quicker, since it looks only among the words that may be offered. */
  function offeredIdOf(text) {
    for (let slot = firstSlotOf(text, slots.length); slots[slot] !== 0; slot = (slot + 1) & (slots.length - 1)) {
      if (isSpelt(slots[slot] - 1, text)) return slots[slot] - 1;
    }
    return -1;
  }

  function idOf(text) {
    const offeredId = offeredIdOf(text);
    if (offeredId >= 0) return offeredId;
    const index = queryOnly.indexOf(text);
    return index < 0 ? -1 : offeredCount + index;
  }

  function readText(id) {
    let text = '';
    for (let at = textStartOf(id), end = wordStarts[id + 1]; at < end; at++) text += LATIN_1[wordRecords[at]];
    return text;
  }

  const textOf = (id) => (id < offeredCount ? (texts[id] ??= readText(id)) : queryOnly.textAt(id - offeredCount));

  /** A word with its capitals (Paris, TV, iPhone), or undefined if it has none. They are stored as a bit a letter. */
  function displayOf(id) {
    const capitals = wordCapitals[id];
    if (!capitals) return undefined;
    return textOf(id).replace(/./g, (letter, at) => ((capitals >> at) & 1 ? letter.toUpperCase() : letter));
  }

  /** The usual pronunciation first. Each has exactly one primary stress. */
  function pronunciationsOf(id) {
    if (id >= offeredCount) return queryOnly.pronunciationsAt(id - offeredCount);
    const pronunciations = [];
    for (let at = starts[id]; records[at] !== 0; at += records[at] + 1) {
      pronunciations.push(records.subarray(at + 1, at + 1 + records[at]));
    }
    return pronunciations;
  }

  const has = (flag) => (id) => (flags[id] & flag) !== 0;

  /** A word's row, read as it is asked for: most rows are only counted, and never shown. */
  class Row {
    constructor(id, variant) {
      this.id = id;
      this.variant = variant;
      this.kind = undefined;
      this.sense = undefined;
      this.partOfSpeech = undefined;
    }
    get word() {
      return textOf(this.id);
    }
    get display() {
      return displayOf(this.id);
    }
    get syllables() {
      return this.id < offeredCount && !this.variant ? syllables[this.id] : this.stress.length;
    }
    get stress() {
      if (this.id >= offeredCount || this.variant) return stressPatternOf(pronunciationsOf(this.id)[this.variant]);
      const start = starts[this.id] + 1;
      return stressPatternOf(records, start, start + records[start - 1]);
    }
    get frequency() {
      const id = rankedIdOf(this.id);
      return id < rankedCount ? (frequencies[id] ||= frequencyAt(id + 1)) : undefined;
    }
    get isCommon() {
      return rankedIdOf(this.id) < COMMON_COUNT;
    }
    get isExplicit() {
      return (flags[this.id] & WORD_FLAGS.explicit) !== 0;
    }
    get hasDefinition() {
      return flags[this.id] & WORD_FLAGS.defined ? true : undefined;
    }
  }

  return {
    accent: ACCENTS[sections.accent[0]],
    count,
    offeredCount,
    rankedCount,
    idOf,
    offeredIdOf,
    textOf,
    displayOf,
    pronunciationsOf,
    rowOf: (id, variant = 0) => new Row(id, variant),
    isOffered: (id) => id >= 0 && id < offeredCount,
    isExplicit: has(WORD_FLAGS.explicit),
    isProper: has(WORD_FLAGS.proper),
    isGuessed: has(WORD_FLAGS.guessed),
    isReal: has(WORD_FLAGS.real),
    records,
    starts,
    flags,
    syllables,
  };
}
