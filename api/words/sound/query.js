// Works out once how a word or phrase sounds, for every kind of search.
import { PHONE, demoted, isPrimary, isVowel, toArpabet, withoutStress } from '../../lexicon/phones.js';
import { SCHWA, asHeard } from './as-heard.js';
import { HANDICAPS } from './limits.js';
import { beatWordOf, phraseTailsOf } from './phrases.js';
import { tailsOf } from './tails.js';

const VOICING_PAIRS = { [PHONE.Z]: 'z', [PHONE.DH]: 'dh' };

const { AA, AO, R, UA, UH } = PHONE;

/** Vowels that one speaker may say either way count as one: poor and pour, and in America cot and caught. */
function broadVowelOf(vowel, next, accent) {
  if (vowel === UA || (vowel === UH && next === R)) return broadVowelOf(AO, next, accent);
  return vowel === AO && accent !== 'gb' ? AA : vowel;
}

const endsInFullAte = (phones) => /EY2 T(?: S)?$/.test(toArpabet(phones.slice(-3)));

/**
 * Equal for pronunciations that a writer would call the same. It keeps the stressed vowel (tear), its place (record)
 * and a verb's ending (use, separate), and ignores weak syllables, even one that only trails the stress (trial, cruel).
 */
function readingKeyOf(phones, accent) {
  const main = phones.findIndex(isPrimary);
  const isLast = !phones.slice(main + (phones[main + 1] === SCHWA ? 2 : 1)).some(isVowel);
  const ending = isLast ? (VOICING_PAIRS[phones[phones.length - 1]] ?? '') : `more ${endsInFullAte(phones)}`;
  return `${broadVowelOf(withoutStress(phones[main]), phones[main + 1], accent)} ${ending}`;
}

export function createListener(words, pronounce) {
  const isWord = (text) => words.offeredIdOf(text) >= 0;

  /** A text's words with their pronunciations, leaving out any that cannot be said. */
  const pronounceAll = (text) =>
    text
      .split(' ')
      .map((word) => ({ word, ...pronounce(word) }))
      .filter(({ pronunciations }) => pronunciations.length > 0);

  function waysOfWord(word, heard) {
    return heard.map(({ phones, variant }) => ({
      phones,
      variant,
      parts: [{ word, phones }],
      beatPhones: phones,
      short: tailsOf(phones),
      long: [],
    }));
  }

  /** One way for each pronunciation of the word on the beat; the other words keep their usual one. */
  function waysOfPhrase(texts, heard, beatWord) {
    return heard[beatWord].map(({ phones: beatPhones, variant }) => {
      const sounds = heard.map((ways, at) => (at === beatWord ? beatPhones : ways[0].phones));
      const phones = sounds.flatMap((sound, at) => (at === beatWord ? sound : demoted(sound)));
      const parts = texts.map((word, at) => ({ word, phones: sounds[at] }));
      return { phones, variant, parts, beatPhones, ...phraseTailsOf(texts, sounds, words.accent) };
    });
  }

  /**
   * `{ text, lastWord, beatWord, beatId, isPhrase, isGuess, ways, readingCount }`. Each way of saying the text has its
   * `phones`, its `parts` word by word, its `short` and `long` tails, and the numbers of its `variant` and `reading`.
   */
  function listenTo(text) {
    const parts = pronounceAll(text);
    const texts = parts.map(({ word }) => word);
    const heard = parts.map(({ word, pronunciations }) => asHeard(word, pronunciations, isWord, words.accent));
    const beatWord = beatWordOf(texts);
    const ways = parts.length > 1 ? waysOfPhrase(texts, heard, beatWord) : waysOfWord(texts[0], heard[0] ?? []);
    const keys = ways.map(({ beatPhones }) => readingKeyOf(beatPhones, words.accent));
    const readingKeys = [...new Set(keys)];
    ways.forEach((way, at) => (way.reading = readingKeys.indexOf(keys[at])));
    return {
      text,
      lastWord: texts[texts.length - 1] ?? text,
      beatWord: texts[beatWord] ?? text,
      beatId: words.offeredIdOf(texts[beatWord] ?? text),
      isPhrase: parts.length > 1,
      isGuess: parts.length === 0 || parts.slice(beatWord).some(({ isGuess }) => isGuess),
      ways,
      readingCount: readingKeys.length,
    };
  }

  /** The phones of one pronunciation of a word of the lexicon, as they are heard. */
  const heardAs = (id, variant) =>
    asHeard(words.textOf(id), [words.pronunciationsOf(id)[variant]], isWord, words.accent)[0].phones;

  return { listenTo, pronounceAll, heardAs };
}

const tailLengthOf = ({ short }) => short[0]?.syllables.length;
const isSameShape = (a, b) => a.reading === b.reading && tailLengthOf(a) === tailLengthOf(b);

const DROPPED_G = /in'$/;

/**
 * What is searched for: the text as heard in one reading, or in all of them if `reading` names none. `tails` lists its
 * distinct tails, each with the `handicap` of its pronunciation. Only the first variant of each reading and length
 * (different, diff'rent) `isMain`: the others differ too little to have near rhymes of their own.
 */
export function queryFor(sound, reading) {
  const chosen = sound.ways.filter((way) => way.reading === reading);
  const ways = chosen.length > 0 ? chosen : sound.ways;
  const mainWays = ways.filter((way) => way === ways.find((other) => other.reading === way.reading));
  const tails = [];
  for (const way of ways) {
    const isMain = ways.find((other) => isSameShape(other, way)).variant === way.variant;
    const rarity = isMain ? HANDICAPS.otherReading : HANDICAPS.rarerPronunciation;
    const handicap = way.variant === ways[0].variant ? 0 : rarity;
    const add = (tail, isLong) => {
      if (!tails.some((own) => own.tail.key === tail.key && own.tail.beat <= tail.beat))
        tails.push({ tail, isLong, handicap, isMain, number: undefined, perfect: undefined, judging: undefined });
    };
    for (const tail of way.long) add(tail, true);
    for (const tail of way.short) add(tail, false);
  }
  const { lastWord, beatWord, beatId, isPhrase, isGuess, readingCount } = sound;
  return {
    sound,
    lastWord,
    beatWord,
    beatId,
    isPhrase,
    isGuess,
    readingCount,
    ways,
    mainWays,
    tails,
    /** Whether it ends in a word of the lexicon, said in its usual way. */
    isUsualWord: beatId >= 0 && beatWord === lastWord && ways[0].variant === 0,
    dropsG: DROPPED_G.test(lastWord),
    homophones: undefined,
  };
}
