import {
  demoted,
  isPrimary,
  isVowel,
  PHONE,
  PRIMARY,
  SECONDARY,
  stressOf,
  toArpabet,
  withoutStress,
  withStress,
} from '../../../api/lexicon/phones.js';

// Where CMUdict marks several primary stresses, these words carry the main one last (thirTEEN), and others first (BASEball).
const LATE_STRESS =
  /^(?:over|under|un|re|out|in|im|down|up|non|anti|pre|post|mis|dis|de|semi|multi|inter|trans|sub|arch|there|half|self-|[a-z]{2,4}$)|(?:teen|teenth|eer|ee|ade|ese|tion|ic|ical|ity)(?:s|ed|ing)?$/;

/** The sounds alone, as a key: stress is left out. */
export const soundOf = (phones) => String.fromCharCode(...phones.map(withoutStress));

function withOnePrimary(word, phones) {
  const primaryCount = phones.filter(isPrimary).length;
  if (primaryCount === 1) return phones;
  const isCandidate = [isPrimary, (code) => stressOf(code) === SECONDARY, isVowel].find((test) => phones.some(test));
  const main = LATE_STRESS.test(word) ? phones.findLastIndex(isCandidate) : phones.findIndex(isCandidate);
  return demoted(phones).with(main, withStress(phones[main], PRIMARY));
}

// CMUdict gives the -y of 'thirty' and the -o of 'tomato' a secondary stress in some words and none in others.
function withWeakEnding(word, phones) {
  const at = phones.length - (word.endsWith('s') ? 2 : 1);
  const isWeak =
    (phones[at] === PHONE.IY + SECONDARY && /(?:y|ie|i)s?$/.test(word) && !/keys?$/.test(word)) ||
    (phones[at] === PHONE.OW + SECONDARY && /(?:o|(?:rr|ll|nn|d)ow|rough)s?$/.test(word));
  return isWeak ? phones.with(at, withoutStress(phones[at])) : phones;
}

// The hw of 'which' is rare now, and an R after ER only repeats it.
const withoutEchoes = (phones) =>
  phones.filter(
    (code, at) =>
      !(code === PHONE.HH && phones[at + 1] === PHONE.W) &&
      !(code === PHONE.R && at > 0 && withoutStress(phones[at - 1]) === PHONE.ER && !isVowel(phones[at + 1])),
  );

// CMUdict lists how a last T or D is lost before the next word (las' night), which would rhyme last with class.
function isClipped(word, phones, others) {
  const lost = /sts$/.test(word) ? [PHONE.T, PHONE.S] : /[td]$/.test(word) && [word.endsWith('t') ? PHONE.T : PHONE.D];
  return lost && !isVowel(phones.at(-1)) && others.some((other) => soundOf(other) === soundOf([...phones, ...lost]));
}

/** Keeps the pronunciations that pass a test, unless none does. */
export function preferring(pronunciations, test) {
  const passed = pronunciations.filter(test);
  return passed.length > 0 ? passed : pronunciations;
}

export const distinct = (pronunciations) =>
  pronunciations.length === 1
    ? pronunciations
    : [...new Map(pronunciations.map((phones) => [toArpabet(phones), phones])).values()];

/** A CMUdict entry as it sounds at the end of a line: no weak or clipped forms, and exactly one primary stress in each. */
export function tidyPronunciations(word, pronunciations) {
  const spoken = pronunciations.filter((phones) => phones.some(isVowel));
  const whole = spoken.filter((phones) => !isClipped(word, phones, spoken));
  const strong = preferring(whole, (phones) => phones.some(isPrimary));
  return distinct(strong.map((phones) => withoutEchoes(withWeakEnding(word, withOnePrimary(word, phones)))));
}
