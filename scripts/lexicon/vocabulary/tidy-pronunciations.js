import {
  demoted,
  isPrimary,
  isVowel,
  parsePhones,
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

// Here the reading without a T is the true one: often, fence.
const SILENT_T = /[fs]t(?:en|le)|n[cs]/;

/** The sounds alone, as a key: stress is left out. */
export const soundOf = (phones) => String.fromCharCode(...phones.map(withoutStress));

function withOnePrimary(word, phones) {
  const primaryCount = phones.filter(isPrimary).length;
  if (primaryCount === 1) return phones;
  const isCandidate = [isPrimary, (code) => stressOf(code) === SECONDARY, isVowel].find((test) => phones.some(test));
  const main = LATE_STRESS.test(word) ? phones.findLastIndex(isCandidate) : phones.findIndex(isCandidate);
  return demoted(phones).with(main, withStress(phones[main], PRIMARY));
}

// Slips that CMUdict makes in whole classes of words: [spelling, listed sounds, mended sounds].
const MENDS = [
  // A stress on a weak ending: thirty, tomato, Africa, unusual, earring.
  [/(?<!ke)(?:y|ie|i)s?$/, /IY2( Z)?$/, 'IY0$1'],
  [/(?:o|(?:rr|ll|nn|d)ow|rough)s?$/, /OW2( Z)?$/, 'OW0$1'],
  [/(?<!grand[mp])as?$/, /(?<=1.*)A[AH][02]( Z)?$/, 'AH0$1'],
  [/ous$|(?:[^lw]|al|ul)ists?$/, /(?<=1.*)([AI]H)2(?= S(?: T)?(?: S)?$)/, '$10'],
  [/[^r]as?$/, /ER0( Z)?$/, 'AH0$1'],
  [/./, /(?<=1.*)(IY|UW)2(?= (?:AH|ER|IH|OW)0)/, '$10'],
  [/./, /(?<=1.*)ER2(?= (?:AH|IH|IY)0)/, 'ER0'],
  // And on a weak first syllable: ignore.
  [/./, /^IH2(?=\D*[12])/, 'IH0'],
  // A full vowel in a weak ending: document.
  [/e(?:n|nt|nce|l|ss|t)s?$/, /(?<=1.*0\D*)EH0(?=\D*$)/, 'AH0'],
  [/men$/, /M EH0 N$/, 'M AH0 N'],
  // No stress on a full one: combat, ally, produce.
  [/./, /(?<=1.*)(AA|AE|AO|AW|AY|EH|EY|OY)0(?=\D*$)/, '$12'],
  // The same before a weak ending: library, globetrotter.
  [/[ae]r+(?:y|ies)$/, /(?<=1.*)EH0(?= R IY0)/, 'EH2'],
  [/(?:er|or|ing|ed)s?$/, /(?<=1.*)(AA|AE|AO|AW|AY|EY|OY)0(?=\D*0\D*$)/, '$12'],
  [/[^s]$|ss$/, /(?<=1.*)(OW|UW|IY)0(?=\D+$)/, '$12'],
  // The vowel of lot where the spelling shows that of thought: falling, bought.
  [/^[^ao]*(?:a[uw](?!nt)|al[dkt]|all(?:$|s|e[dnrs]|ing)|ought)/, /(?<!A[OW].*)AA([12])/, 'AO$1'],
  // A syllable lost before r: doer.
  [/(?:o|e[ew]|o[wy]|ay|u)ers?$/, /(UW1|OW1|IY1|OY1) R/, '$1 ER0'],
  // An R after ER only repeats it.
  [/./, /(ER\d) R(?! [AEIOU])/, '$1'],
  // The hw of "which" is rare now.
  [/./, /HH W/, 'W'],
];

function mended(word, phones) {
  const mend = (sounds, [spelling, listed, right]) => (spelling.test(word) ? sounds.replace(listed, right) : sounds);
  return parsePhones(MENDS.reduce(mend, toArpabet(phones)));
}

// A reading that one of these fits is kept only if the word has no other: [spelling, sounds].
const DOUBTFUL = [
  // An r or a last o that is not sounded: cars, piano.
  [/[aeiou]r/, /^(?!.*R)/],
  [/ow?s?$/, /AH0(?: Z)?$/],
  // A consonant with no vowel to lean on: didn't.
  [/n't$|'ll$|sm$/, /[DTZ] [NLM](?: T)?$/],
  // A past with a syllable missing: located.
  [/[td]ed$/, /(?<!0) [TD]$/],
  // A stress on a prefix that never takes it: emerge, akin.
  [/^[ae]/, /^(?:IY|EY)1 \D+(?:AA|AE|AH|EH|ER|IH|OW)\d/],
];

// CMUdict lists how a T or D is lost in quick speech (las' night, twen'y), which would rhyme last with class.
function isClipped(word, phones, others) {
  const isWithout = (other, at) =>
    [PHONE.T, PHONE.D].includes(other[at]) &&
    !isVowel(other[at - 1]) &&
    soundOf(other.toSpliced(at, /sts$/.test(word) && at === other.length - 2 ? 2 : 1)) === soundOf(phones);
  return !SILENT_T.test(word) && others.some((other) => other.some((_, at) => isWithout(other, at)));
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
  const tidied = distinct(strong.map((phones) => mended(word, withOnePrimary(word, phones))));
  const isSound = (phones) =>
    !DOUBTFUL.some(([spelling, sounds]) => spelling.test(word) && sounds.test(toArpabet(phones)));
  return tidied.length > 1 ? preferring(tidied, isSound) : tidied;
}
