// CMUdict often lists only one of a word's two regular readings: EXport without exPORT.
import {
  isPrimary,
  isVowel,
  parsePhones,
  PHONE,
  PRIMARY,
  SECONDARY,
  withoutStress,
  withStress,
} from '../../../api/lexicon/phones.js';
import { distinct } from './tidy-pronunciations.js';

// A prefix's vowel: [spelling, under the stress, before it].
const PREFIX_VOWELS = [
  [/^(?:re|de)/, 'IY1', 'IH0'],
  [/^(?:ex|es)/, 'EH1', 'IH0'],
  [/^(?:co[mn]|ob)/, 'AA1', 'AH0'],
  [/^pro/, 'OW1', 'AH0'],
  [/^a/, 'AE1', 'AH0'],
];

function withStressMoved(word, phones) {
  const [first, last] = [phones.findIndex(isVowel), phones.findLastIndex(isVowel)];
  const [, strong, weak] = PREFIX_VOWELS.find(([spelling]) => spelling.test(word)) ?? [];
  const prefixVowel = (name, stress) => (name ? parsePhones(name)[0] : withStress(phones[first], stress));
  return isPrimary(phones[first])
    ? phones.with(first, prefixVowel(weak, 0)).with(last, withStress(phones[last], PRIMARY))
    : phones.with(first, prefixVowel(strong, PRIMARY)).with(last, withStress(phones[last], SECONDARY));
}

const isStressedFirst = (phones) => isPrimary(phones.find(isVowel));

function stressPairOf(word, listed) {
  const [nouns, verbs] = [listed.filter(isStressedFirst), listed.filter((phones) => !isStressedFirst(phones))];
  if (verbs.length === 0) verbs.push(withStressMoved(word, nouns[0]));
  if (nouns.length === 0) nouns.push(withStressMoved(word, verbs[0]));
  // The noun keeps a stress where it keeps the verb's vowel: transfer.
  const vowel = verbs[0].findLast(isVowel);
  const stressed = (code, at, phones) =>
    at === phones.findLastIndex(isVowel) && code === withoutStress(vowel) ? withStress(code, SECONDARY) : code;
  return [nouns.map((phones) => phones.map(stressed)), verbs];
}

function endingPairOf(word, listed) {
  const stressedEarly = listed.filter((phones) => !isPrimary(phones.findLast(isVowel)));
  const ending = (vowel) => stressedEarly.map((phones) => phones.with(phones.findLastIndex(isVowel), vowel));
  return [ending(PHONE.AH), ending((word.endsWith('ate') ? PHONE.EY : PHONE.EH) + SECONDARY)];
}

const READINGS = {
  noun: (word, listed) => stressPairOf(word, listed),
  verb: (word, listed) => stressPairOf(word, listed).reverse(),
  weak: (word, listed) => endingPairOf(word, listed),
  full: (word, listed) => endingPairOf(word, listed).reverse(),
};

// A line that ends on a weekday sings its -day in full.
const WEEKDAY = /^(?:mon|tues|wednes|thurs|fri|satur|sun|yester)days?$/;

function weekdayReadingsOf([usual]) {
  const last = usual.findLastIndex(isVowel);
  return [usual.with(last, PHONE.EY + SECONDARY), usual.with(last, PHONE.IY)];
}

/** Gives both readings to the words in second-readings.txt, and to the days of the week. */
export function addSecondReadings(dictionary, { secondReadings }) {
  for (const [word, usual] of secondReadings) {
    dictionary.set(word, distinct(READINGS[usual](word, dictionary.get(word)).flat()));
  }
  for (const [word, listed] of dictionary) if (WEEKDAY.test(word)) dictionary.set(word, weekdayReadingsOf(listed));
}
