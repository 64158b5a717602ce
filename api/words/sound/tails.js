// A tail runs from a vowel to the end of the word. It is the part that rhymes.
import {
  CONSONANTS,
  FIRST_CONSONANT,
  PHONE,
  UNSTRESSED,
  isPrimary,
  isVowel,
  phoneIndexOf,
  stressOf,
} from '../phones.js';
import { soundOf } from './distance.js';

/**
 * What a tail starts on. The first two make perfect rhymes: the main stress (LIGHT) and a later one (midNIGHT).
 * An unstressed last syllable makes near rhymes: it is light if a line can lean on it (memoRY), else weak (baBY).
 */
export const BEAT = { primary: 0, secondary: 1, light: 2, weak: 3 };

export const isStressedBeat = (beat) => beat <= BEAT.secondary;

/** The lead vowel of a tail that starts on the first syllable. */
export const NO_LEAD = 63;

const ONSET_PAIRS = `P R,B R,T R,D R,K R,G R,F R,TH R,SH R,P L,B L,K L,G L,F L,S L,T W,D W,K W,S W,S P,S T,S K,S M,S N,
  P Y,B Y,K Y,F Y,V Y,M Y,HH Y`
  .split(/,\s*/)
  .map((pair) => pair.split(' ').reduce((key, name) => key * 256 + PHONE[name], 0));

/** A byte that is equal for syllables that open alike (light, delight; not flight). */
function onsetBefore(phones, at) {
  if (at === 0 || isVowel(phones[at - 1])) return 0;
  const pair = ONSET_PAIRS.indexOf(phones[at - 2] * 256 + phones[at - 1]);
  return 1 + (pair < 0 ? phoneIndexOf(phones[at - 1] - FIRST_CONSONANT) : CONSONANTS.length + pair);
}

/** The positions of the vowels. */
export function vowelsIn(phones) {
  const positions = [];
  for (let at = 0; at < phones.length; at++) if (isVowel(phones[at])) positions.push(at);
  return positions;
}

/**
 * The tail from syllable number `first` on: `{ beat, syllables: [{ vowel, isStressed, consonants }], key, onset, lead }`.
 * A syllable's consonants are all those up to the next vowel, `key` is equal for tails that rhyme perfectly, and
 * `lead` is the vowel before the tail. All sounds are rows of the cost tables.
 */
export function tailFrom(phones, first, beat) {
  const vowels = vowelsIn(phones);
  const syllables = vowels.slice(first).map((at, place) => ({
    vowel: soundOf(phones[at]),
    isStressed: stressOf(phones[at]) !== UNSTRESSED,
    consonants: phones.slice(at + 1, vowels[first + place + 1]).map(soundOf),
  }));
  return {
    beat,
    syllables,
    key: String.fromCharCode(...phones.slice(vowels[first]).map(soundOf)),
    onset: onsetBefore(phones, vowels[first]),
    lead: first === 0 ? NO_LEAD : soundOf(phones[vowels[first - 1]]),
  };
}

/** Every tail that a heard pronunciation can rhyme on, the longest first. */
export function tailsOf(phones) {
  const vowels = phones.filter(isVowel);
  const main = vowels.findIndex(isPrimary);
  const last = vowels.length - 1;
  const tails = [tailFrom(phones, main, BEAT.primary)];
  for (let at = main + 1; at <= last; at++) {
    if (stressOf(vowels[at]) !== UNSTRESSED) tails.push(tailFrom(phones, at, BEAT.secondary));
    else if (at === last) {
      tails.push(tailFrom(phones, at, stressOf(vowels[at - 1]) === UNSTRESSED ? BEAT.light : BEAT.weak));
    }
  }
  return tails;
}
