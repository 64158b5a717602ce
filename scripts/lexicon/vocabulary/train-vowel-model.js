import { ALPHABET, COST_STEPS } from '../../../api/words/letter-model.js';
import { cluesOf, isVowelLetter, scoreReadings } from '../../../api/words/vowel-model.js';

const SLOT_COUNT = 2 ** 19;
const PASSES = 3;
const LEARNING_RATE = 0.1;
const NEGLIGIBLE_ERROR = 0.005;
// How much this model counts beside the n-grams.
const TRUST = 2.5;
// Coarse weights compress to half the size and guess as well.
const ROUNDING = 9;
// A prime stride visits every example, out of alphabetical order.
const STRIDE = 1000003;

/** Learns scoreReadings' weights by logistic regression, from `[{ word, tokens }]` with a token per letter. */
export function trainVowelModel(examples, letterTokenStarts) {
  const choices = [];
  for (const { word, tokens } of examples) {
    for (let at = 0; at < word.length; at++) {
      if (!isVowelLetter(word[at])) continue;
      const letter = ALPHABET.indexOf(word[at]);
      const [first, end] = letterTokenStarts.subarray(letter, letter + 2);
      choices.push({ clues: cluesOf(word, at, SLOT_COUNT), count: end - first, right: tokens[at] - first });
    }
  }
  const weights = new Float32Array(SLOT_COUNT);
  for (let step = 0; step < PASSES * choices.length; step++) {
    const { clues, count, right } = choices[(step * STRIDE) % choices.length];
    const rate = LEARNING_RATE / (1 + step / choices.length);
    const odds = scoreReadings(clues, count, weights).map(Math.exp);
    const total = odds.reduce((sum, odd) => sum + odd);
    for (let reading = 0; reading < count; reading++) {
      const error = (reading === right ? 1 : 0) - odds[reading] / total;
      if (Math.abs(error) < NEGLIGIBLE_ERROR) continue;
      for (const slot of clues) weights[(slot + reading) % SLOT_COUNT] += rate * error;
    }
  }
  const rounded = (weight) => ROUNDING * Math.round((weight * TRUST * COST_STEPS) / ROUNDING);
  return Int8Array.from(weights, (weight) => Math.max(-126, Math.min(126, rounded(weight))));
}
