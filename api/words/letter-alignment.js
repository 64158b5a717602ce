// Which letters of a word make which of its sounds.
import { phoneIndexOf, PHONES } from '../lexicon/phones.js';

/** A letter's pairings lie in a square: its first phone by its second, where 0 stands for none. */
export const SIDE = PHONES.length + 1;
export const SOUNDS_PER_LETTER = SIDE * SIDE;

/** A pairing is one letter with the 0 to 2 phones that start at `at`, stress aside. */
export const pairingOf = (word, letterAt, phones, at, length) =>
  (word.charCodeAt(letterAt) - 96) * SOUNDS_PER_LETTER +
  (length > 0 ? (phoneIndexOf(phones[at]) + 1) * SIDE : 0) +
  (length > 1 ? phoneIndexOf(phones[at + 1]) + 1 : 0);

const MAX_CELLS = 64 * 128;
let totals;
let steps;

/** How many phones each letter from a to z stands for, given each pairing's cost; undefined if there are too many. */
export function cheapestLengths(costs, word, phones) {
  const width = phones.length + 1;
  if (phones.length > 2 * word.length || (word.length + 1) * width > MAX_CELLS) return undefined;
  totals ??= new Float64Array(MAX_CELLS);
  steps ??= new Uint8Array(MAX_CELLS);
  totals.fill(Infinity, 0, (word.length + 1) * width);
  totals[0] = 0;
  for (let letter = 0; letter < word.length; letter++) {
    for (let at = 0; at < width && at <= 2 * letter; at++) {
      for (let length = 0; length <= 2 && at + length < width; length++) {
        const total = totals[letter * width + at] + costs[pairingOf(word, letter, phones, at, length)];
        const cell = (letter + 1) * width + at + length;
        // The margin settles ties, such as which l of 'll' is the silent one, the same way every time.
        if (total < totals[cell] - 1e-9) {
          totals[cell] = total;
          steps[cell] = length;
        }
      }
    }
  }
  const lengths = new Array(word.length);
  for (let letter = word.length, at = phones.length; letter > 0; letter--) {
    lengths[letter - 1] = steps[letter * width + at];
    at -= lengths[letter - 1];
  }
  return lengths;
}

/**
 * For each phone, where its spelling starts: silent vowel letters go with the sound after them, so the vowel of "head"
 * starts at its e. Undefined if the letters cannot account for the phones.
 */
export function spellingStartsOf(costs, word, phones) {
  const lengths = cheapestLengths(costs, word, phones);
  return lengths?.flatMap((length, letter) => {
    const joins = word[letter] === 'r' ? /[aeiouyr]$/ : /(?:^|[^qg])u$|[aeio]$/;
    let start = letter;
    while (lengths[start - 1] === 0 && joins.test(word.slice(0, start))) start--;
    return new Array(length).fill(start);
  });
}
