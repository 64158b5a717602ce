import { cheapestLengths, pairingOf, SIDE, SOUNDS_PER_LETTER } from '../../../api/words/letter-alignment.js';
import { ALPHABET } from '../../../api/words/letter-model.js';
import { PHONES, VOWELS } from '../../../api/lexicon/phones.js';

const PASSES = 3;
const ODDNESS = 5;
// Stored costs are bytes, in this many steps per nat.
const COST_STEPS = 6;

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
    /** Each pairing's cost, for the device. */
    pairingCosts: Uint8Array.from(costs, (cost) => Math.min(255, Math.round(cost * COST_STEPS))),
    /** How many phones each letter stands for, or undefined if there are too many phones. */
    lengthsOf: (word, phones) => cheapestLengths(costs, word, phones),
    /** How often the examples show the rarest pairing of letter and sound that this pronunciation needs. */
    supportOf(word, phones) {
      const lengths = cheapestLengths(costs, word, phones);
      return lengths ? Math.min(...pairingsOf(word, phones, lengths).map((pairing) => counts[pairing])) : 0;
    },
  };
}
