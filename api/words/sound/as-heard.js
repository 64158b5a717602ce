// Dictionaries record differences that few people hear, and stresses that nobody sings. Rhymes are matched without them.
import {
  PHONE,
  PRIMARY,
  SECONDARY,
  UNSTRESSED,
  isPrimary,
  isVowel,
  stressOf,
  withoutStress,
} from '../../lexicon/phones.js';

const {
  AA,
  AE,
  AH,
  AO,
  AW,
  AY,
  B,
  D,
  EH,
  ER,
  EY,
  G,
  HH,
  IH,
  IY,
  K,
  L,
  M,
  N,
  NG,
  OW,
  OY,
  P,
  R,
  S,
  T,
  TH,
  UH,
  UW,
  W,
  Z,
} = PHONE;

export const SCHWA = AH + UNSTRESSED;

const VOWEL_BEFORE_R = { [IY]: IH, [EY]: EH, [AE]: EH, [UW]: UH, [OW]: AO };
// A stop that the mouth makes anyway between these two sounds: prince and prints, dreamt and tempt.
const PASSING_STOPS = { [T]: [N, S], [P]: [M, T], [K]: [NG, TH] };
const VOICELESS_STOPS = { [B]: P, [D]: T, [G]: K };

const SHORTEST_STEM = 3;
// An o as in dog, in a word with no other spelling of that sound (daughter, water, ought).
const hasShortO = (word) => /o(?!a)/.test(word) && !/a[uwl]|wa|ought/.test(word);

/** Whether the word ends in a whole word of one syllable, as "rainbow" does and "tomorrow" does not. */
function isCompound(word, isWord) {
  for (let cut = word.length - SHORTEST_STEM; cut >= 2; cut--) {
    const ending = word.slice(cut);
    if (/^[^aeiou]/.test(ending) && isWord(ending) && isWord(word.slice(0, cut).replace(/-$/, ''))) return true;
  }
  return false;
}

/** CMUdict gives a secondary stress to many weak last syllables: ability, tomorrow, statue, earring. */
function isFalseStress(phones, at, word, isWord) {
  const rest = phones.slice(at + 1);
  if (rest.some(isVowel) || !phones.slice(0, at).some(isPrimary)) return false;
  const vowel = withoutStress(phones[at]);
  if (vowel === IH) return /(?:ing|ic|ive|ish)s?$/.test(word) && !isCompound(word, isWord);
  const isOpen = rest.length === 0 || (rest.length === 1 && (rest[0] === Z || rest[0] === D) && /(?:s|ed)$/.test(word));
  if (!isOpen) return false;
  if (vowel === IY) return !/(?:ee|ea|key)[sd]?$/.test(word);
  if (vowel === AH || vowel === ER) return !isCompound(word, isWord);
  const followsPrimary = isPrimary(phones.slice(0, at).filter(isVowel).pop());
  return (vowel === OW || vowel === UW) && followsPrimary && !isCompound(word, isWord);
}

function americanVowel(vowel, stress, next) {
  if (next === R) return (VOWEL_BEFORE_R[vowel] ?? vowel) + stress;
  if (next === NG && (vowel === IY || vowel === IH)) return IH + stress;
  return stress === UNSTRESSED && (vowel === IH || vowel === UH) ? SCHWA : vowel + stress;
}

// Britain keeps its vowels apart before R, and the two weak ones in a last syllable: boxes, boxers.
function britishVowel(vowel, stress, next, isLast) {
  const isDistinct = next === R || (vowel === IH && isLast && ![L, M, N].includes(next));
  return isDistinct ? vowel + stress : americanVowel(vowel, stress, next);
}

const isLongGlide = (phone) => phone === AY || phone === AW;

function heard(phones, word, isWord, accent) {
  const heardVowel = accent === 'gb' ? britishVowel : americanVowel;
  const lastVowel = phones.findLastIndex(isVowel);
  const result = [];
  for (let at = 0; at < phones.length; at++) {
    const code = phones[at];
    const previous = withoutStress(phones[at - 1] ?? -1);
    const next = phones[at + 1];
    if (isLongGlide(previous) && code === ER + UNSTRESSED && isVowel(next)) {
      result.push(R); // fiery, wiry
    } else if (isVowel(code)) {
      if (isLongGlide(previous) && code === SCHWA && next === R) continue;
      const isWeakened = stressOf(code) === SECONDARY && isFalseStress(phones, at, word, isWord);
      result.push(heardVowel(withoutStress(code), isWeakened ? UNSTRESSED : stressOf(code), next, at === lastVowel));
    } else if (code === R && isLongGlide(previous) && !isVowel(next)) {
      result.push(ER + UNSTRESSED); // hire, higher
    } else if (previous === S && code in VOICELESS_STOPS && isVowel(next)) {
      result.push(VOICELESS_STOPS[code]); // disgust, discussed
    } else if (code === N && next === K && at > lastVowel) {
      result.push(NG);
    } else if (PASSING_STOPS[code]?.[0] !== previous || PASSING_STOPS[code][1] !== next) {
      if (!(at === 0 && code === HH && next === W)) result.push(code);
    }
  }
  return result;
}

// A weak vowel between a long glide and a last L comes and goes: denial and smile, royal and oil.
function withoutGlideVowel(phones) {
  const at = phones.findLastIndex(isVowel);
  const glide = withoutStress(phones[at - 1]);
  const isOptional = phones[at] === SCHWA && phones[at + 1] === L && (isLongGlide(glide) || glide === OY);
  return isOptional ? phones.filter((_, place) => place !== at) : phones;
}

const withShortO = (phones) =>
  phones.map((code, at) => (withoutStress(code) === AO && phones[at + 1] !== R ? AA + stressOf(code) : code));

/**
 * The ways a word is heard, the usual one first: `{ phones, variant }`. `isWord(text)` helps to spot compounds.
 */
export function asHeard(word, pronunciations, isWord, accent) {
  const ways = [];
  const add = (phones, variant) => {
    if (!ways.some((way) => isSameSound(way.phones, phones))) ways.push({ phones, variant });
  };
  pronunciations.forEach((listed, place) => {
    const phones = heard(Array.from(listed), word, isWord, accent);
    add(phones, place);
    add(withoutGlideVowel(phones), place);
    const mayMerge = accent !== 'gb' && phones.some((code) => withoutStress(code) === AO);
    if (mayMerge && hasShortO(word)) add(withShortO(phones), place);
  });
  return ways;
}

const sameness = (code) => (stressOf(code) === PRIMARY ? code : withoutStress(code));

/** Whether two heard pronunciations have the same sounds, with the main stress in the same place. */
const isSameSound = (a, b) => a.length === b.length && a.every((code, at) => sameness(code) === sameness(b[at]));
