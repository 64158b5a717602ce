import { isSayable, sayLetters } from '../../../api/words/letter-names.js';
import { SUFFIXES } from '../../../api/words/affixes.js';
import { distinct } from './tidy-pronunciations.js';

// Longer ones that can be said as a word nearly always are: NASA, UNESCO.
const LONGEST_ALWAYS_SPELT = 3;

/** Has the words that are written only in capitals said letter by letter, before any listed reading. */
export function addInitialisms(dictionary, { capitals, displays, sizes, names, corrections }) {
  for (const word of capitals) {
    if (sizes.has(word) || names.has(word) || corrections.has(word)) continue;
    if (word.length > LONGEST_ALWAYS_SPELT && isSayable(word)) continue;
    const listed = isSayable(word) ? (dictionary.get(word) ?? []) : [];
    dictionary.set(word, distinct([sayLetters(word), ...listed]));
  }
  const plural = SUFFIXES.find(({ letters }) => letters === 's');
  for (const [word, display] of displays) {
    const [, letters, s] = /^([A-Z]{2,})(s?)$/.exec(display) ?? [];
    if (!letters || corrections.has(word) || (letters.length > LONGEST_ALWAYS_SPELT && dictionary.has(word))) continue;
    const phones = sayLetters(letters.toLowerCase());
    dictionary.set(word, [s ? plural.add(phones) : phones]);
  }
}
