import { countSyllables, isPrimary, isVowel, nameOf, toArpabet } from '../../../api/words/phones.js';
import { inflectionOf } from './dictionary.js';

// A letter must make a sound in this many words before that counts as one way to read it.
const MIN_SUPPORT = 6;

// What a word's last letters allow as its last phone.
const ENDINGS = [
  [/[^sxzet]$/, (name) => name !== 'S' && name !== 'Z'],
  [/(?:[^aeiou]s|ss)$/, (name) => name === 'S' || name === 'Z'],
  [/ed$/, (name) => name === 'D' || name === 'T'],
  [/..ing$/, (name) => name === 'NG'],
  [/[aeiou]r$/, (name) => name === 'R' || name === 'ER'],
  [/[^aeiou]y$/, (name) => name === 'IY' || name === 'AY'],
  [/(?:a|[^r]o)$/, (name) => name !== 'ER' && name !== 'R'],
];

const mainVowelOf = (phones) => nameOf(phones.find(isPrimary)).replace('AO', 'AA');

// An inflection that is stressed on the same syllable as its stem has the same vowel there.
function agreesWithStem(phones, stems) {
  const beatOf = (some) => some.filter(isVowel).findIndex(isPrimary);
  const alike = stems.filter(
    (stem) => beatOf(stem) === beatOf(phones) && countSyllables(stem) <= countSyllables(phones),
  );
  return alike.length === 0 || alike.some((stem) => mainVowelOf(stem) === mainVowelOf(phones));
}

/**
 * Checks the letters of ordinary words against their sounds. A doubtful reading is dropped where the word has a sound
 * one. Returns the words that have only doubtful readings and that nobody has corrected or passed as irregular.
 */
export function dropSlips(dictionary, words, alignment, { corrections, irregularWords }) {
  const unsettled = [];
  const isOrdinary = (word) => words.has(word) && dictionary.has(word);
  for (const word of words) {
    if (!dictionary.has(word) || !/^[a-z]{2,}$/.test(word) || corrections.has(word) || irregularWords.has(word))
      continue;
    const stem = inflectionOf(word, isOrdinary)?.stem;
    if (irregularWords.has(stem)) continue;
    const sound = dictionary
      .get(word)
      .filter(
        (phones) =>
          alignment.supportOf(word, phones) >= MIN_SUPPORT &&
          ENDINGS.every(([letters, allows]) => !letters.test(word) || allows(nameOf(phones.at(-1)))) &&
          (!stem || agreesWithStem(phones, dictionary.get(stem))),
      );
    if (sound.length > 0) dictionary.set(word, sound);
    else unsettled.push(`${word}: ${dictionary.get(word).map(toArpabet).join(' | ')}`);
  }
  return unsettled;
}
