import { openStarts } from './term-lists.js';

/** A sense with no chip has this for its label. */
export const NO_LABEL = 0xff;

/**
 * How far a synonym can be trusted. One of a minor word class is sure only for that class's inflections ("mooned", not
 * "moon"). A fair one may follow a screenful of sure ones, but never pads a short list.
 */
export const GRADE = { sure: 0, sureIfInflected: 1, fair: 2 };
export const GRADE_COUNT = 3;

/** A sense is stored as its WordNet offset and its class. Offset 0 is for the words and senses that WordNet lacks. */
export const senseKeyOf = (part, offset) => offset * 4 + part;

/** 'n09459612' for a noun's key, or undefined where WordNet lacks the sense. */
export const senseIdOf = (key) => (key < 4 ? undefined : 'nvar'[key & 3] + String(key >> 2).padStart(8, '0'));

/**
 * Reads each word's senses in place. Returns `(first term) => [{ id, part, labelAt }]`, commonest first, where
 * `labelAt` is the position in the word's list of the synonym that names the sense.
 */
export function openTermSenses({ senseCounts, senseStarts, senseKeyBytes, senseLabels }) {
  const startOf = openStarts(senseCounts, senseStarts);
  // A key's four bytes lie in four runs, which compress better than whole keys.
  const run = senseLabels.length;
  const keyAt = (at) =>
    senseKeyBytes[at] |
    (senseKeyBytes[at + run] << 8) |
    (senseKeyBytes[at + 2 * run] << 16) |
    (senseKeyBytes[at + 3 * run] << 24);

  return function sensesOf(first) {
    const senses = [];
    for (let at = startOf(first), end = at + senseCounts[first]; at < end; at++) {
      const key = keyAt(at);
      senses.push({ id: senseIdOf(key), part: key & 3, labelAt: senseLabels[at] });
    }
    return senses;
  };
}
