// A tail runs from a vowel to the end of the word. It is the part that rhymes.
import {
  CONSONANTS,
  FIRST_CONSONANT,
  PHONE,
  PRIMARY,
  SECONDARY,
  withoutStress,
  UNSTRESSED,
  isPrimary,
  isVowel,
  phoneIndexOf,
  stressOf,
} from '../../lexicon/phones.js';
import { firstSlotOf } from '../../lexicon/word-table.js';
import { SCHWA } from './as-heard.js';
import { SOUND_COUNT, soundOf } from './distance.js';

const { AE, AH, AO, EH, EY, IH, IY, L, M, N, NG, OW, R, UH, Z } = PHONE;

/**
 * What a tail starts on. The first two make perfect rhymes: the main stress (LIGHT) and a later one (midNIGHT).
 * The rest make near rhymes: a stressed syllable as another accent says it (pin, PEN), and an unstressed last syllable,
 * which is light if a line can lean on it (memoRY), faint if its vowel is then a schwa (happiNESS), else weak (baBY).
 */
export const BEAT = { primary: 0, secondary: 1, accent: 2, light: 3, weak: 4, faint: 5 };

export const isStressedBeat = (beat) => beat <= BEAT.secondary;

/**
 * Whether a tail rhymes perfectly with the same sounds on `beat` after `onset`. Two words that share only a later
 * syllable, onset and all, do not: sunlight and moonlight, radio and studio.
 */
export const isPerfectOn = (tail, beat, onset) =>
  tail.beat + beat <= BEAT.secondary || (tail.beat === BEAT.secondary && beat === tail.beat && onset !== tail.onset);

/** The lead vowel of a tail that starts on the first syllable. */
export const NO_LEAD = SOUND_COUNT;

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

/** Where each syllable starts. It takes the consonant before its vowel, or two that can open a word. */
export const syllableStartsIn = (phones) =>
  vowelsIn(phones).map((at, syllable) => {
    const onset = onsetBefore(phones, at);
    return syllable === 0 ? 0 : at - (onset > CONSONANTS.length ? 2 : Math.sign(onset));
  });

/**
 * The tail from syllable number `first` on: `{ beat, syllables: [{ vowel, isStressed, consonants }], key, onset, lead }`.
 * A syllable's consonants are all those up to the next vowel, `key` is equal for tails that rhyme perfectly, and
 * `lead` is the vowel before the tail. All sounds are rows of the cost tables.
 * `endsOnBeat` marks a phrase's tail whose last vowel has to rhyme as well as its first (TOP SPOT).
 */
export function tailFrom(phones, first, beat, endsOnBeat = false) {
  const vowels = vowelsIn(phones);
  const syllables = vowels.slice(first).map((at, place) => ({
    vowel: soundOf(phones[at]),
    isStressed: stressOf(phones[at]) !== UNSTRESSED,
    consonants: phones.slice(at + 1, vowels[first + place + 1]).map(soundOf),
  }));
  return {
    beat,
    endsOnBeat,
    syllables,
    key: String.fromCharCode(...phones.slice(vowels[first]).map(soundOf)),
    onset: onsetBefore(phones, vowels[first]),
    lead: first === 0 ? NO_LEAD : soundOf(phones[vowels[first - 1]]),
  };
}

/** Whether a tail has a stress after its first: SUNRISE. */
export const hasTwoBeats = ({ syllables }) => syllables.some(({ isStressed }, at) => at > 0 && isStressed);

// A line that leans on a schwa sings it as a short vowel (happiNESS: guess, miss), and before an L as a dark one.
const sungVowelsBefore = (consonant) => (consonant === L ? [AH, UH] : consonant === undefined ? [] : [AH, IH, EH]);

/** The tails of an unstressed last syllable. Straight after a stress, a schwa is too faint to carry a rhyme. */
function endingTailsOf(phones, syllable, beat) {
  const at = vowelsIn(phones)[syllable];
  if (phones[at] !== SCHWA) return [tailFrom(phones, syllable, beat)];
  const vowels = beat === BEAT.light ? sungVowelsBefore(phones[at + 1]) : [];
  return vowels.map((vowel) =>
    tailFrom([...phones.slice(0, at), vowel + SECONDARY, ...phones.slice(at + 1)], syllable, BEAT.faint),
  );
}

// How regions of America say a stressed vowel `before` certain consonants. In one, an R at the end falls silent.
const ACCENT_SHIFTS = [
  { vowel: AO, before: [R], becomes: OW, dropsR: true }, // door, dough
  { vowel: UH, before: [R], becomes: AO }, // sure, shore
  { vowel: EH, before: [R], becomes: EY }, // Mary, maybe
  { vowel: EH, before: [N, M], becomes: IH }, // pen, pin
  { vowel: IY, before: [L], becomes: IH }, // steel, still
  { vowel: AE, before: [NG], becomes: EY }, // gang, gain
  { vowel: IH, before: [NG], becomes: IY }, // king, keen
];

function accentTailsOf(phones, syllable) {
  const at = vowelsIn(phones)[syllable];
  const applies = ({ vowel, before, dropsR }) =>
    withoutStress(phones[at]) === vowel &&
    before.includes(phones[at + 1]) &&
    !(dropsR && at + 2 < phones.length && phones[at + 2] !== Z);
  return ACCENT_SHIFTS.filter(applies).map(({ becomes, dropsR }) =>
    tailFrom(
      [...phones.slice(0, at), becomes + PRIMARY, ...phones.slice(at + (dropsR ? 2 : 1))],
      syllable,
      BEAT.accent,
    ),
  );
}

/** Every tail that a heard pronunciation can rhyme on, the longest first. */
export function tailsOf(phones) {
  const vowels = phones.filter(isVowel);
  const main = vowels.findIndex(isPrimary);
  const last = vowels.length - 1;
  const tails = [tailFrom(phones, main, BEAT.primary)];
  for (let at = main + 1; at <= last; at++) {
    if (stressOf(vowels[at]) !== UNSTRESSED) tails.push(tailFrom(phones, at, BEAT.secondary));
  }
  tails.push(...accentTailsOf(phones, main));
  if (stressOf(vowels[last]) !== UNSTRESSED) return tails;
  const beat = stressOf(vowels[last - 1]) === UNSTRESSED ? BEAT.light : BEAT.weak;
  return [...tails, ...endingTailsOf(phones, last, beat)];
}

/** A byte that is equal for words that end in the same two letters, as those with one suffix do. */
export const spellingOfEnding = (word) => firstSlotOf(word.slice(-2), 256);

/** A byte that is equal for tails that are spelt alike: "oved" in loved and moved, "even" in seven and even. */
export function spellingOfTail(word, { syllables }) {
  const spelt = word.match(/[aeiouy]+(?:[^aeiouy]+e[sd]?$|[^aeiouy]*)/g) ?? [word];
  return firstSlotOf(spelt.slice(-syllables.length).join(''), 256);
}
