import { firstSlotOf } from '../lexicon/word-table.js';

// [letters before, letters after] the vowel.
const WINDOWS = [
  [0, 0],
  [0, 1],
  [1, 0],
  [0, 2],
  [1, 1],
  [2, 0],
  [0, 3],
  [1, 2],
  [2, 1],
  [3, 0],
  [0, 4],
  [2, 2],
  [1, 3],
  [0, 5],
  [0, 7],
];
const ENDING_LENGTHS = [1, 2, 3, 4, 5];
const BEGINNING_LENGTHS = [2, 3, 4];

export const isVowelLetter = (letter) => 'aeiouy'.includes(letter);
const countVowelGroups = (text) => text.match(/[aeiouy]+/g)?.length ?? 0;
const shapeOf = (text) => text.replace(/[^aeiouy#]/g, 'c').replace(/[aeiouy]/g, 'v');

/** The facts about a word that bear on the vowel at `at`, each hashed to a slot in a table of weights. */
export function cluesOf(word, at, slotCount) {
  const head = `#${word.slice(0, at)}`;
  const tail = `${word.slice(at + 1)}#`;
  const before = countVowelGroups(head);
  const after = countVowelGroups(tail);
  const nearby = `${shapeOf(head.slice(-1))} ${shapeOf(tail.slice(0, 3))}`;
  const clues = [
    `${before} ${after} ${nearby}`,
    shapeOf(tail),
    `${shapeOf(head)} ${after}`,
    tail.replace(/^[^aeiouy]+/, ''),
    `${tail.slice(0, 2)} ${Math.min(before, 1)} ${Math.min(after, 2)}`,
    ...WINDOWS.map(([left, right]) => head.slice(Math.max(0, head.length - left)) + tail.slice(0, right)),
    ...ENDING_LENGTHS.map((length) => `${after} ${word.slice(-length)}`),
    ...BEGINNING_LENGTHS.map((length) => `${before} ${Math.min(after, 1)} ${word.slice(0, length)}`),
  ];
  return clues.map((clue, kind) => firstSlotOf(`${kind}${word[at]}${clue}`, slotCount));
}

/**
 * How much the clues speak for each of a vowel letter's `count` readings, whose weights lie side by side.
 * This log-linear model sees the whole word, which an n-gram cannot: -ation takes the stress however long the word is.
 */
export function scoreReadings(clues, count, weights) {
  const scores = new Float64Array(count);
  const mask = weights.length - 1;
  for (const slot of clues) {
    for (let reading = 0; reading < count; reading++) scores[reading] += weights[(slot + reading) & mask];
  }
  return scores;
}
