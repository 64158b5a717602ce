import { isPrimary, isVowel, nameOf, stressOf, toArpabet, UNSTRESSED } from '../../../api/lexicon/phones.js';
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

// An inflection has its stem's vowels, so far as both stress them.
function agreesWithStem(phones, stems) {
  const vowels = phones.filter(isVowel);
  const beatOf = (some) => some.findIndex(isPrimary);
  const heardAs = (code) => nameOf(code).replace('AO', 'AA');
  const clashes = (code, at) =>
    stressOf(code) !== UNSTRESSED && stressOf(vowels[at]) !== UNSTRESSED && heardAs(code) !== heardAs(vowels[at]);
  const alike = stems
    .map((stem) => stem.filter(isVowel))
    .filter((stem) => beatOf(stem) === beatOf(vowels) && stem.length <= vowels.length);
  return alike.length === 0 || alike.some((stem) => !stem.some(clashes));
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
