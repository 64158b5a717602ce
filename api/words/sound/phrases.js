// How several words are said and rhymed together.
import {
  UNSTRESSED,
  countSyllables,
  demoted,
  isPrimary,
  isVowel,
  parsePhones,
  stressOf,
  withoutStress,
} from '../../lexicon/phones.js';
import { joinedInBritish, withLinkingR } from '../british/derive.js';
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

function leaningSoundsOf(word, accent) {
  const sounds = LEANING_WORDS.get(word).split('/').map(parsePhones);
  return accent === 'gb' ? sounds.map(joinedInBritish) : sounds;
}

/** The place of the word that carries the last beat: "about" in "talk about it". */
export function beatWordOf(words) {
  let at = words.length - 1;
  while (at > 0 && at > words.length - LONGEST_REACH && isLeaningWord(words[at])) at--;
  return at;
}

/** Whether a word goes unstressed inside a phrase. */
export const isWeakWord = (word) => isLeaningWord(word) || UNSTRESSED_OPENERS.test(word);

export const isNeverOnBeat = (word) => NEVER_ON_BEAT.test(word);

export const isArticle = (word) => ARTICLES.test(word);

// A phrase can start on a beat with any word but an article: MY way, as in highway.
function soundInPhrase(word, phones, at, accent) {
  if (!isWeakWord(word) || (at === 0 && !isArticle(word))) return phones;
  return isLeaningWord(word) ? leaningSoundsOf(word, accent)[0] : phones.map(withoutStress);
}

const endsStressed = (phones) => stressOf(phones[vowelsIn(phones).pop()]) !== UNSTRESSED;

// Britain sounds a last R again before a vowel: hear it, spirit.
const linked = (words, sounds) =>
  sounds.map((phones, at) => (isVowel(sounds[at + 1]?.[0]) ? withLinkingR(words[at], phones) : phones));

/**
 * The ways that words sound when they are run together, from one heard pronunciation of each. `onBeat` holds the way
 * that stresses the last word, if it can be, and `leaning` those that do not. A way is each word's phones.
 */
export function runTogether(words, sounds, accent) {
  const last = words.length - 1;
  const word = words[last];
  const before = sounds.slice(0, last).map((phones, at) => soundInPhrase(words[at], phones, at, accent));
  const endingIn = (phones) => (accent === 'gb' ? linked(words, [...before, phones]) : [...before, phones]);
  if (last === 0 || !isLeaningWord(word)) return { onBeat: [endingIn(sounds[last])], leaning: [] };
  const mustLean = isNeverOnBeat(word) || (OBJECT_PRONOUNS.test(word) && endsStressed(before[last - 1]));
  return { onBeat: mustLean ? [] : [endingIn(sounds[last])], leaning: leaningSoundsOf(word, accent).map(endingIn) };
}

/** A way's phones in one run, with the main stress left only in the word at `beatWord`. */
const withBeatOn = (way, beatWord) => way.flatMap((phones, at) => (at === beatWord ? phones : demoted(phones)));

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
 * `spoken` has each way to say it, with its weak words weakened.
 */
export function phraseTailsOf(words, sounds, accent) {
  const last = words.length - 1;
  const { onBeat, leaning } = runTogether(words, sounds, accent);
  const whole = withBeatOn(onBeat[0] ?? sounds, last);
  const short = onBeat.length > 0 ? tailsOf(whole) : drawnOutTailsOf(words[last], whole);
  const spoken = [...onBeat, ...leaning];
  if (leaning.length === 0)
    return { spoken, short, long: tailsFromEarlierBeat(onBeat[0].slice(0, last).flat(), whole) };
  const beatWord = beatWordOf(words);
  // A word that is weak elsewhere takes the beat before one that leans on it: stand BY me.
  const stressed = (way) =>
    way[beatWord].some(isPrimary) ? way : way.map((own, at) => (at === beatWord ? sounds[at] : own));
  const long = leaning.flatMap((way) => tailsOf(withBeatOn(stressed(way), beatWord)));
  return { spoken, short, long: long.filter((tail) => tail.syllables.length > 1) };
}
