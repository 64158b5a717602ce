// What it costs to hear one sound in place of another, or to add or drop one.
import { PHONE, PHONES, UNSTRESSED, VOWELS, phoneIndexOf } from '../../lexicon/phones.js';
import {
  CONSONANT_FEATURES,
  HALF_ALIKE_MANNERS,
  KINDRED_VOWELS,
  MERGED_VOWELS,
  SONORANTS,
  VOICING_PAIRS,
  VOWEL_PATHS,
} from './features.js';
import { UNLIKE_VOWEL_COSTS } from './limits.js';
import { CODA_COSTS, VOWEL_COSTS } from './weights.js';

/** The weak vowel of "about" has a row of its own, after the phones. */
export const SCHWA_SOUND = PHONES.length;
export const SOUND_COUNT = PHONES.length + 1;

/** A phone's row in the cost tables. */
export const soundOf = (code) => (code === PHONE.AH + UNSTRESSED ? SCHWA_SOUND : phoneIndexOf(code));

export const isVowelSound = (sound) => sound < VOWELS.length || sound === SCHWA_SOUND;

/** More than any search will pay. */
export const OUT_OF_REACH = 4000;

const nameOfSound = (sound) => PHONES[sound] ?? 'schwa';
const pairName = (a, b) => (a < b ? `${a} ${b}` : `${b} ${a}`);

// Place is hard to hear in a nasal (time, mine) and easy in a liquid or glide (feel, fear).
const placeCost = (manner, costs) =>
  manner === 'nasal' ? costs.nasalPlace : costs.place + (SONORANTS.includes(manner) ? costs.manner : 0);

function consonantCost(a, b, costs) {
  const [place, manner, isVoiced] = CONSONANT_FEATURES[a];
  const [otherPlace, otherManner, isOtherVoiced] = CONSONANT_FEATURES[b];
  const voicing = isVoiced === isOtherVoiced ? 0 : costs.voicing;
  if (manner === otherManner) return voicing + (place === otherPlace ? 0 : placeCost(manner, costs));
  const mannerShare = HALF_ALIKE_MANNERS.includes(pairName(manner, otherManner)) ? 0.6 : 1;
  const isAcrossSonority = SONORANTS.includes(manner) !== SONORANTS.includes(otherManner);
  const sonority = isAcrossSonority || (manner === 'nasal') !== (otherManner === 'nasal') ? costs.sonority : 0;
  return costs.manner * mannerShare + sonority + (voicing + (place === otherPlace ? 0 : costs.place)) * 0.7;
}

/** The consonant that differs from `sound` only in voice (G, K), or else itself. */
export function withOtherVoicing(sound) {
  const pair = VOICING_PAIRS.find((names) => names.includes(PHONES[sound]));
  return pair ? PHONES.indexOf(pair[0] === PHONES[sound] ? pair[1] : pair[0]) : sound;
}

/** Whether two vowels are the same, or whole regions say them alike. */
export const isSameVowel = (a, b) => a === b || MERGED_VOWELS.includes(pairName(nameOfSound(a), nameOfSound(b)));

const WEAK_VOWELS = ['schwa', 'ER', 'IH', 'IY', 'OW', 'UW'];
const WEAK_PAIRS = { 'ER schwa': 'schwaAndEr', 'IH schwa': 'schwaAndI', 'IH IY': 'eeAndI' };

/** Whether a vowel is one that unstressed syllables have. */
export const canBeWeak = (sound) => WEAK_VOWELS.includes(nameOfSound(sound));

/** The cost of hearing vowel `b` in place of the unstressed `a`. */
export function weakVowelCost(a, b) {
  if (a === b) return 0;
  if (!canBeWeak(a) || !canBeWeak(b)) return UNLIKE_VOWEL_COSTS.full;
  return VOWEL_COSTS[WEAK_PAIRS[pairName(nameOfSound(a), nameOfSound(b))]] ?? UNLIKE_VOWEL_COSTS.weak;
}

/** The cost of hearing vowel `b` in place of the stressed `a`. */
export function vowelCost(a, b) {
  if (a === SCHWA_SOUND || b === SCHWA_SOUND) return weakVowelCost(a, b);
  if (isSameVowel(a, b)) return a === b ? 0 : VOWEL_COSTS.merged;
  const [from, to] = [VOWEL_PATHS[PHONES[a]], VOWEL_PATHS[PHONES[b]]];
  const steps = Math.hypot(from[0] - to[0], from[1] - to[1]) + Math.hypot(from[2] - to[2], from[3] - to[3]);
  const isKindred = KINDRED_VOWELS.includes(pairName(PHONES[a], PHONES[b]));
  return (isKindred ? VOWEL_COSTS.kindred : VOWEL_COSTS.unrelated) + VOWEL_COSTS.step * steps;
}

function swapCost(a, b, costs) {
  if (a === b) return 0;
  if (isVowelSound(a) !== isVowelSound(b)) return OUT_OF_REACH;
  return isVowelSound(a) ? vowelCost(a, b) : consonantCost(PHONES[a], PHONES[b], costs);
}

// The sounds of -s and -ed come and go easily, and so do the faintest.
const EASY_GAPS = { S: 'hissGap', Z: 'hissGap', T: 'stopGap', D: 'stopGap', HH: 'stopGap', Y: 'stopGap', W: 'stopGap' };

const gapCost = (sound, costs) =>
  isVowelSound(sound) ? costs.gap + VOWEL_COSTS.unrelated : costs[EASY_GAPS[PHONES[sound]] ?? 'gap'];

/** A cost for each sound. */
export const costsBySound = (costOf) => Int16Array.from({ length: SOUND_COUNT }, (_, sound) => costOf(sound));

/** Cost tables for one place in a word, each row worked out when first needed. */
export function createDistance(consonantCosts = CODA_COSTS) {
  const swapRows = [];
  return {
    /** By sound, the cost of hearing it in place of `sound`. */
    swapsFor: (sound) => (swapRows[sound] ??= costsBySound((other) => swapCost(sound, other, consonantCosts))),
    /** By sound, the cost of adding or dropping it. */
    gaps: costsBySound((sound) => gapCost(sound, consonantCosts)),
  };
}
