// How several words are said and rhymed together.
import {
  PHONE,
  UNSTRESSED,
  countSyllables,
  demoted,
  isVowel,
  parsePhones,
  phoneIndexOf,
  stressOf,
  withoutStress,
} from '../../lexicon/phones.js';
import { BEAT, tailFrom, tailsOf, vowelsIn } from './tails.js';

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

// Words that take no beat before another one: my HEART, in LOVE.
const UNSTRESSED_OPENERS = /^(?:i|i'm|my|your|our|their|its|on|by|from|but|so|if|that|are|am|can|will)$/;
const ARTICLES = /^(?:a|an|the)$/;
// Of the leaning words, the first never take a line's last beat, and the second only after a weak syllable: close to ME.
const NEVER_ON_BEAT = /^(?:it|ya|'?em|a|an|the|and|or|at|as|than)$/;
const OBJECT_PRONOUNS = /^(?:me|you|ye|thee|him|her|them|us)$/;
const LONGEST_REACH = 3;

export const isLeaningWord = (word) => LEANING_WORDS.has(word);

const leaningSoundsOf = (word) => LEANING_WORDS.get(word).split('/').map(parsePhones);

export const withoutMainStress = demoted;

/** The place of the word that carries the last beat: "about" in "talk about it". */
export function beatWordOf(words) {
  let at = words.length - 1;
  while (at > 0 && at > words.length - LONGEST_REACH && isLeaningWord(words[at])) at--;
  return at;
}

/** Whether a word goes unstressed inside a phrase. */
export const isWeakWord = (word) => isLeaningWord(word) || UNSTRESSED_OPENERS.test(word);

export const isArticle = (word) => ARTICLES.test(word);

// A phrase can start on a beat with any word but an article: MY way, as in highway.
function soundInPhrase(word, phones, at) {
  if (!isWeakWord(word) || (at === 0 && !isArticle(word))) return phones;
  return isLeaningWord(word) ? leaningSoundsOf(word)[0] : phones.map(withoutStress);
}

const endsStressed = (phones) => stressOf(phones[vowelsIn(phones).pop()]) !== UNSTRESSED;

/**
 * How words sound when they are run together, from one heard pronunciation of each: `before` has the sounds of all but
 * the last, which can be said `onBeat` (else undefined) or in any of its `leaning` ways.
 */
export function runTogether(words, sounds) {
  const last = words.length - 1;
  const word = words[last];
  const before = sounds.slice(0, last).map((phones, at) => soundInPhrase(words[at], phones, at));
  if (last === 0 || !isLeaningWord(word)) return { before, onBeat: sounds[last], leaning: [] };
  const mustLean = NEVER_ON_BEAT.test(word) || (OBJECT_PRONOUNS.test(word) && endsStressed(before[last - 1]));
  return { before, onBeat: mustLean ? undefined : sounds[last], leaning: leaningSoundsOf(word) };
}

/** A pronoun that has to lean can still be drawn out in song, as a weak ending can: love YOU, true. */
const drawnOutTailsOf = (word, phones) =>
  OBJECT_PRONOUNS.test(word) && isVowel(phones[phones.length - 1])
    ? [tailFrom(phones, countSyllables(phones) - 1, BEAT.weak)]
    : [];

/** The tail from the beat before the last word's, if that is near enough to be heard with it: TOP SPOT. */
function tailsFromEarlierBeat(opening, whole) {
  const vowels = opening.filter(isVowel);
  let beat = vowels.length - 1;
  while (beat >= 0 && stressOf(vowels[beat]) === UNSTRESSED) beat--;
  return beat >= 0 && countSyllables(whole) - beat <= LONGEST_REACH ? [tailFrom(whole, beat, BEAT.primary, true)] : [];
}

/**
 * A phrase's tails, from one heard pronunciation of each word: `short` are the last word's own, and `long` start in
 * an earlier word (aBOUT it, TOP spot). A last word that leans has no stressed tail: "got it" does not rhyme with "sit".
 */
export function phraseTailsOf(words, sounds) {
  const last = words.length - 1;
  const { before, onBeat, leaning } = runTogether(words, sounds);
  const opening = before.flatMap(demoted);
  const whole = [...opening, ...sounds[last]];
  const short = onBeat ? tailsOf(whole, words[last]) : drawnOutTailsOf(words[last], whole);
  if (leaning.length === 0) return { short, long: tailsFromEarlierBeat(opening, whole) };
  const beatWord = beatWordOf(words);
  const start = before.flatMap((phones, at) => (at === beatWord ? sounds[at] : demoted(phones)));
  const long = leaning.flatMap((ending) => tailsOf([...start, ...ending], ''));
  return { short, long: long.filter((tail) => tail.syllables.length > 1) };
}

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

/** Whether `other` ends in the query's last `count` vowels, or in all of them if it has fewer. */
export function lastVowelsMatch(query, other, count, accent) {
  const own = vowelClassesOf(query, accent).slice(-count);
  return own.join() === vowelClassesOf(other, accent).slice(-own.length).join();
}
