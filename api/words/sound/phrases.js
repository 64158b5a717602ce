// How several words are said and rhymed together.
import {
  SECONDARY,
  UNSTRESSED,
  countSyllables,
  isPrimary,
  isVowel,
  parsePhones,
  stressOf,
  withStress,
  withoutStress,
} from '../../lexicon/phones.js';
import { BEAT, tailFrom, tailsOf } from './tails.js';

/** Words that lean on the one before at the end of a line, and how they then sound. */
const LEANING_WORDS = new Map(
  Object.entries({
    it: 'AH0 T',
    me: 'M IY0',
    you: 'Y UW0/Y AH0',
    ya: 'Y AH0',
    ye: 'Y IY0',
    thee: 'DH IY0',
    him: 'AH0 M',
    her: 'ER0',
    them: 'AH0 M/DH AH0 M',
    "'em": 'AH0 M',
    em: 'AH0 M',
    us: 'AH0 S',
    he: 'IY0',
    she: 'SH IY0',
    we: 'W IY0',
    his: 'AH0 Z',
    this: 'DH AH0 S',
    one: 'W AH0 N',
    some: 'S AH0 M',
    a: 'AH0',
    an: 'AH0 N',
    the: 'DH AH0',
    and: 'AH0 N/AH0 N D',
    or: 'ER0',
    of: 'AH0 V/AH0',
    to: 'T AH0/T UW0',
    in: 'AH0 N',
    at: 'AH0 T',
    as: 'AH0 Z',
    is: 'AH0 Z',
    was: 'W AH0 Z',
    be: 'B IY0',
    for: 'F ER0',
    with: 'W AH0 TH',
    than: 'DH AH0 N',
    then: 'DH AH0 N',
  }),
);

export const isLeaningWord = (word) => LEANING_WORDS.has(word);

const leaningSoundsOf = (word) => LEANING_WORDS.get(word).split('/').map(parsePhones);

export const withoutMainStress = (phones) =>
  Array.from(phones, (code) => (isPrimary(code) ? withStress(code, SECONDARY) : code));

/** The place of the word that carries the last beat: "about" in "talk about it". */
export function beatWordOf(words) {
  let at = words.length - 1;
  while (at > 0 && at > words.length - 3 && isLeaningWord(words[at])) at--;
  return at;
}

// Words that take no beat before another one: my HEART, in LOVE.
const UNSTRESSED_OPENERS = /^(?:i|i'm|my|your|our|their|its|on|by|from|but|so|if|that|are|am|can|will)$/;

/** Whether a word goes unstressed inside a phrase. */
export const isWeakWord = (word) => isLeaningWord(word) || UNSTRESSED_OPENERS.test(word);

function soundBeforeBeat(word, phones) {
  if (isLeaningWord(word)) return leaningSoundsOf(word)[0];
  return isWeakWord(word) ? phones.map(withoutStress) : withoutMainStress(phones);
}

const runTogether = (words, sounds, end) =>
  sounds.slice(0, end).flatMap((phones, at) => soundBeforeBeat(words[at], phones));

/**
 * A phrase's tails, from one heard pronunciation of each word: `short` are the last word's own, and `long` start in
 * an earlier word (aBOUT it, TOP spot).
 */
export function phraseTailsOf(words, sounds) {
  const last = words.length - 1;
  const before = runTogether(words, sounds, last);
  const whole = [...before, ...sounds[last]];
  const short = tailsOf(whole, words[last]);
  const beatWord = beatWordOf(words);
  if (beatWord < last) {
    const start = [...runTogether(words, sounds, beatWord), ...sounds[beatWord]];
    const middle = words.slice(beatWord + 1, last).flatMap((word) => leaningSoundsOf(word)[0]);
    const long = leaningSoundsOf(words[last]).flatMap((ending) => tailsOf([...start, ...middle, ...ending], ''));
    return { short, long: long.filter((tail) => tail.syllables.length > 1) };
  }
  const vowelsBefore = before.filter(isVowel);
  let earlierBeat = vowelsBefore.length - 1;
  while (earlierBeat >= 0 && stressOf(vowelsBefore[earlierBeat]) === UNSTRESSED) earlierBeat--;
  const isWithinReach = earlierBeat >= 0 && countSyllables(whole) - earlierBeat <= 3;
  return { short, long: isWithinReach ? [tailFrom(whole, earlierBeat, BEAT.primary, true)] : [] };
}

const lastVowelsOf = (phones, count) => phones.filter(isVowel).slice(-count).map(withoutStress).join();

/** Whether two heard pronunciations end in the same `count` vowels. */
export const lastVowelsMatch = (a, b, count) => lastVowelsOf(a, count) === lastVowelsOf(b, count);
