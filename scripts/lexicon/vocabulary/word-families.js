// CMUdict lists each word on its own, so that fall and falling may have different vowels. Here a word is made to
// sound like the words that it is built from.
import {
  countSyllables,
  demoted,
  isPrimary,
  isVowel,
  nameOf,
  PHONE,
  stressOf,
  UNSTRESSED,
  withoutStress,
} from '../../../api/lexicon/phones.js';
import { FALSE_ENDINGS } from '../../../api/words/affixes.js';
import { asVerb, suffixSplitsOf } from '../../../api/words/word-parts.js';
import { distinct } from './tidy-pronunciations.js';

const INFLECTIONS = /^(?:e?s|ed|ing)$/;
const PLAIN_SUFFIXES = /^(?:er|est|ly|y|ie|ness|less|ful|ish|ment|able|en)$/;
const PREFIXES = /^(?:un|re|dis|mis|non|pre|out|over|under|inter|super|fore|up|mid|anti|semi|sub|in|en|be|de|a)$/;
// These lose their vowel at the end of a longer word: postman, island, napkin.
const WEAKENING_ENDS =
  /^(?:m[ae]n|land|some|wards?|kin|tin|din|sin|fin|bin|gin|her|per|term|tern|son|ton|let|less|the|mit|wick|wich|pus|tins)$/;
const PARTICLES = /^(?:up|out|off|over)$/;
const COMMON_SIZE = 35;
const ORDINARY_SIZE = 50;

/** A word's consonants, which stay put when its stress moves. The r in a vowel counts, and glides do not. */
const skeletonOf = (phones) =>
  phones
    .map((code) => (withoutStress(code) === PHONE.ER ? PHONE.R : code))
    .filter((code) => !isVowel(code) && code !== PHONE.Y && code !== PHONE.W)
    .join()
    .replace(/\b(\d+)(?:,\1\b)+/g, '$1');

const beatOf = (phones) => phones.filter(isVowel).findIndex(isPrimary);

// Vowels that the transcribers use for each other, everywhere or before an R.
const ALIKE = { AO: 'AA' };
const ALIKE_BEFORE_R = { IY: 'IH', EY: 'EH', AE: 'EH', UW: 'UH', OW: 'AA', AO: 'AA' };
const vowelAt = (phones, at) =>
  (phones[at + 1] === PHONE.R ? ALIKE_BEFORE_R : ALIKE)[nameOf(phones[at])] ?? nameOf(phones[at]);
const mainVowelOf = (phones) => vowelAt(phones, phones.findIndex(isPrimary));

const isSameReading = (a, b) =>
  skeletonOf(a) === skeletonOf(b) && beatOf(a) === beatOf(b) && mainVowelOf(a) === mainVowelOf(b);

const WEAK_VOWELS = ['AH', 'IH', 'UH', 'UW', 'IY', 'ER'];
const isWeak = (code) => stressOf(code) === UNSTRESSED && WEAK_VOWELS.includes(nameOf(code));

/** Whether two readings differ only in how their weak vowels are written. Unity is not unite + y. */
function hasSameVowels(a, b) {
  const vowelsOf = (phones) => phones.flatMap((code, at) => (isVowel(code) ? [[code, vowelAt(phones, at)]] : []));
  const others = vowelsOf(b);
  return vowelsOf(a).every(([code, name], at) => name === others[at][1] || (isWeak(code) && isWeak(others[at][0])));
}

const isAsLong = (a, b) => countSyllables(a) === countSyllables(b);

// The ways that a listed reading may stray from the one made from its stem, the surest first.
const isTwin = (own, listed) => isAsLong(own, listed) && isSameReading(own, listed) && hasSameVowels(own, listed);
const isInflectedTwin = (own, listed) =>
  isAsLong(own, listed) &&
  (isSameReading(own, listed) || (skeletonOf(own) === skeletonOf(listed) && beatOf(own) !== beatOf(listed)));

// A past tense with the wrong ending: ebb-ed, elope-d.
const isMisended = (own, listed) => isSameReading(own.slice(0, -1), listed.slice(0, -1));

/** The listed readings remade from one stem's, or undefined if the word is not built on it (wicked, wick). */
function fromStem(listed, { stems, suffix, hasTwoReadings }, isAlike) {
  const isInflection = INFLECTIONS.test(suffix.letters);
  const made = (isInflection && suffix.isVerbal ? asVerb(stems) : stems).map(suffix.add);
  // Before a vowel a weak syllable may drop out (wond'ring), and both ways are sung.
  const isShortened = (own, phones) =>
    /^(?:ing|er)$/.test(suffix.letters) && !isAsLong(own, phones) && isSameReading(own, phones);
  const twinOf = (phones) =>
    made.find((own) => isTwin(own, phones)) ?? made.find((own) => isShortened(own, phones) || isAlike(own, phones));
  const twins = listed.map(twinOf).filter(Boolean);
  if (twins.length === 0) return undefined;
  const kept = made.filter((own) => (hasTwoReadings && isInflection) || twins.some((twin) => isSameReading(own, twin)));
  // A reading that the stem has only as a noun is a slip in a verb's form: deserting.
  const isNounForm = (phones) => stems.some((stem) => isTwin(suffix.add(stem), phones));
  const isOwnWay = (phones) => (twinOf(phones) ? isShortened(twinOf(phones), phones) : !isNounForm(phones));
  const usual = isOwnWay(listed[0]) ? listed[0] : kept.find((own) => isSameReading(own, twins[0]));
  return distinct([usual, ...kept, ...listed.filter(isOwnWay)]);
}

/** The listed phones with their end replaced by a whole word's, or undefined if they do not end in that word. */
function endingIn(phones, end, heads) {
  const cut = phones.length - end.length;
  const listedEnd = phones.slice(cut);
  const [head, beat] = [phones.slice(0, cut), end.findIndex(isPrimary)];
  const fits = (code, at) => (isVowel(code) ? isVowel(listedEnd[at]) : code === listedEnd[at]);
  if (cut < 1 || !end.every(fits) || vowelAt(listedEnd, beat) !== vowelAt(end, beat)) return undefined;
  const isStressed = listedEnd.some(isPrimary);
  if (isStressed) return isPrimary(listedEnd[beat]) ? [...phones.slice(0, cut + beat), ...end.slice(beat)] : undefined;
  // A weak ending is given a stress only if the start is a whole word too: bathtub, but not carpet.
  const isCompound = heads.some(
    (own) => skeletonOf(own) === skeletonOf(head) && mainVowelOf(own) === mainVowelOf(head),
  );
  return isCompound || stressOf(listedEnd[beat]) !== UNSTRESSED ? [...head, ...demoted(end)] : undefined;
}

/** Remakes each of `words` from its stem or its last part, shortest first so that a mended word mends the next. */
export function followFamilies(dictionary, words, { sizes, corrections, irregularWords, secondReadings }) {
  const readingsOf = (text, size) => (words.has(text) && sizes.get(text) <= size && dictionary.get(text)) || [];

  function asSuffixed(word, listed) {
    const splits = suffixSplitsOf(word).map(({ stem, suffix }) => {
      const isInflection = INFLECTIONS.test(suffix.letters);
      const isPlain = PLAIN_SUFFIXES.test(suffix.letters);
      const stems =
        isInflection && words.has(stem) ? (dictionary.get(stem) ?? []) : isPlain ? readingsOf(stem, ORDINARY_SIZE) : [];
      const isShortEnough = (phones) => !(countSyllables(phones) > suffix.maxSyllables);
      return { stems: stems.filter(isShortEnough), suffix, isInflection, hasTwoReadings: secondReadings.has(stem) };
    });
    return [
      ...splits.map((split) => fromStem(listed, split, isTwin)),
      ...splits.map((split) => split.isInflection && fromStem(listed, split, isInflectedTwin)),
      ...splits.map((split) => split.suffix.letters === 'ed' && fromStem(listed, split, isMisended)),
    ].find(Boolean);
  }

  function asCompound(word, listed) {
    for (let cut = 1; cut <= word.length - 2; cut++) {
      const [start, rest] = [word.slice(0, cut).replace(/-$/, ''), word.slice(cut)];
      const isEnd =
        PARTICLES.test(rest) || (/^[^aeiou]../.test(rest) && !WEAKENING_ENDS.test(rest) && !FALSE_ENDINGS.test(rest));
      const heads = cut > 2 ? readingsOf(start, COMMON_SIZE) : [];
      if (!isEnd || (heads.length === 0 && !PREFIXES.test(start))) continue;
      const ends = readingsOf(rest, COMMON_SIZE);
      const remade = listed.map((phones) => ends.map((end) => endingIn(phones, end, heads)).find(Boolean));
      if (remade.some(Boolean)) return distinct(remade.map((phones, at) => phones ?? listed[at]));
    }
    return undefined;
  }

  const isSettled = (word) => corrections.has(word) || irregularWords.has(word) || secondReadings.has(word);
  const listedWords = [...words].filter((word) => dictionary.has(word) && !isSettled(word));
  for (const word of listedWords.sort((a, b) => a.length - b.length)) {
    const listed = dictionary.get(word);
    dictionary.set(word, asSuffixed(word, listed) ?? asCompound(word, listed) ?? listed);
  }
}
