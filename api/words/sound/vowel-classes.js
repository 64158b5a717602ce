// Which vowels count as the same when a rhyme runs over several syllables.
import { PHONE, UNSTRESSED, phoneIndexOf, stressOf, withoutStress } from '../../lexicon/phones.js';
import { vowelsIn } from './tails.js';

const { AA, AH, AO, ER, IH, R, UH } = PHONE;
const REDUCED_VOWELS = [AH, ER, IH, UH];
const WEAK_CLASS = 1;
const FIRST_FULL_CLASS = 2;
const COLOURED_BY_R = 32;

/**
 * A number from 1 to 63 for each vowel, equal for those that a line of rhymes treats alike. Weak vowels are all one,
 * unless they end the line in full (baby, narrow). An R changes the vowel that it closes, and America merges cot and caught.
 */
export function vowelClassesOf(phones, accent) {
  return vowelsIn(phones).map((at, place, positions) => {
    const vowel = withoutStress(phones[at]);
    const isWeak = stressOf(phones[at]) === UNSTRESSED;
    if (isWeak && (place < positions.length - 1 || REDUCED_VOWELS.includes(vowel))) return WEAK_CLASS;
    if (phones[at + 1] === R && accent !== 'gb') return FIRST_FULL_CLASS + COLOURED_BY_R + phoneIndexOf(vowel);
    return FIRST_FULL_CLASS + phoneIndexOf(vowel === AO && accent !== 'gb' ? AA : vowel);
  });
}

/** A test for whether phones end in the last `count` vowels of one of the query's `ways`, or in all if it has fewer. */
export function createEndingTest(ways, count, accent) {
  const vowelsOf = (phones) => String.fromCharCode(...vowelClassesOf(phones, accent));
  const endings = ways.map((phones) => vowelsOf(phones).slice(-count));
  return (phones) => {
    const vowels = vowelsOf(phones);
    return endings.some((ending) => vowels.endsWith(ending));
  };
}
