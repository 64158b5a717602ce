import { ALPHABET } from '../../../api/words/letter-model.js';
import { phoneIndexOf, PHONES, VOWELS } from '../../../api/lexicon/phones.js';

const PASSES = 3;
const ODDNESS = 5;
const SIDE = PHONES.length + 1;
const SOUNDS_PER_LETTER = SIDE * SIDE;
const MAX_CELLS = 64 * 64;

// A pairing is one letter with the 0 to 2 phones that start at `at`, stress aside.
const pairingOf = (word, letterAt, phones, at, length) =>
  (word.charCodeAt(letterAt) - 96) * SOUNDS_PER_LETTER +
  (length > 0 ? (phoneIndexOf(phones[at]) + 1) * SIDE : 0) +
  (length > 1 ? phoneIndexOf(phones[at + 1]) + 1 : 0);

const totals = new Float64Array(MAX_CELLS);
const steps = new Uint8Array(MAX_CELLS);

function cheapestLengths(costs, word, phones) {
  const width = phones.length + 1;
  if (phones.length > 2 * word.length) return undefined;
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

function pairingsOf(word, phones, lengths) {
  let at = 0;
  return lengths.map((length, letter) => pairingOf(word, letter, phones, (at += length) - length, length));
}

// Left alone, learning settles on oddities such as the i of 'vision' making its ZH.
function oddnessOf(letter, first, second) {
  const [head, tail] = [PHONES[first - 1], PHONES[second - 1]];
  const isVowelLetter = 'aeiouy'.includes(letter);
  const isAtHome = (phone) =>
    isVowelLetter
      ? VOWELS.includes(phone) || phone === 'Y' || phone === 'W'
      : !VOWELS.includes(phone) || phone === 'ER';
  return ODDNESS * [head, tail].filter((phone) => phone && !isAtHome(phone)).length + (tail ? ODDNESS / 2 : 0);
}

// A pairing of two phones that was never seen is judged by its halves, so that x can come to be read as K S.
function costsFrom(counts) {
  const costs = new Float64Array(counts.length);
  for (let start = 0; start < counts.length; start += SOUNDS_PER_LETTER) {
    const total = counts.subarray(start, start + SOUNDS_PER_LETTER).reduce((sum, count) => sum + count, 1);
    const shareOf = (phone) => (counts[start + phone * SIDE] + 0.1) / total;
    for (let first = 0; first < SIDE; first++) {
      for (let second = 0; second < SIDE; second++) {
        const at = start + first * SIDE + second;
        const unseen = second === 0 ? 0.1 / total : (0.01 * (shareOf(first) + shareOf(second))) ** 1.5;
        costs[at] =
          oddnessOf(ALPHABET[start / SOUNDS_PER_LETTER], first, second) - Math.log(counts[at] / total + unseen);
      }
    }
  }
  return costs;
}

/** Learns which letters make which sounds from `[{ word, phones }]`, for words of the letters a to z. */
export function learnAlignment(examples) {
  let counts = new Float64Array(ALPHABET.length * SOUNDS_PER_LETTER);
  // Words with as many phones as letters give the first estimate, along with a chance that any letter is silent.
  for (const { word, phones } of examples) {
    if (word.length !== phones.length) continue;
    for (let at = 0; at < word.length; at++) {
      counts[pairingOf(word, at, phones, at, 1)]++;
      counts[pairingOf(word, at, phones, at, 0)] += 0.1;
    }
  }
  let costs = costsFrom(counts);
  for (let pass = 0; pass < PASSES; pass++) {
    counts = new Float64Array(counts.length);
    for (const { word, phones } of examples) {
      const lengths = cheapestLengths(costs, word, phones);
      if (lengths) for (const pairing of pairingsOf(word, phones, lengths)) counts[pairing]++;
    }
    costs = costsFrom(counts);
  }

  return {
    /** How many phones each letter stands for, or undefined if there are too many phones. */
    lengthsOf: (word, phones) => cheapestLengths(costs, word, phones),
    /** How often the examples show the rarest pairing of letter and sound that this pronunciation needs. */
    supportOf(word, phones) {
      const lengths = cheapestLengths(costs, word, phones);
      return lengths ? Math.min(...pairingsOf(word, phones, lengths).map((pairing) => counts[pairing])) : 0;
    },
  };
}
