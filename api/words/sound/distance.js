// The one phonetic distance behind near rhymes and sound-alikes.
import { FIRST_CONSONANT, PHONE, PHONES, UNSTRESSED, VOWELS, phoneIndexOf } from '../../lexicon/phones.js';
import {
  CONSONANT_FEATURES,
  HALF_ALIKE_MANNERS,
  KINDRED_VOWELS,
  MERGED_VOWELS,
  SONORANTS,
  VOWEL_PATHS,
} from './features.js';
import { SOUND_COSTS } from './weights.js';

// Place is hard to hear in a nasal (time, mine) and easy in a liquid or glide (feel, fear).
const PLACE_SHARES = { nasal: 0.6, liquid: 2.5, glide: 2 };
// What a weak vowel turns into when it is sung on a beat (innocent, sent).
const SUNG_SCHWA = ['AH', 'IH', 'EH'];

/** The weak vowel of "about" has a row of its own, after the phones. */
const SCHWA_ROW = PHONES.length;
export const SOUND_COUNT = PHONES.length + 1;

/** A phone's row in the cost tables. */
export const soundOf = (code) => (code === PHONE.AH + UNSTRESSED ? SCHWA_ROW : phoneIndexOf(code));

const pairName = (a, b) => (a < b ? `${a} ${b}` : `${b} ${a}`);

function consonantCost(a, b) {
  const [place, manner, isVoiced] = CONSONANT_FEATURES[a];
  const [otherPlace, otherManner, isOtherVoiced] = CONSONANT_FEATURES[b];
  const voicing = isVoiced === isOtherVoiced ? 0 : SOUND_COSTS.voicing;
  const move = place === otherPlace ? 0 : SOUND_COSTS.place;
  if (manner === otherManner) return voicing + move * (PLACE_SHARES[manner] ?? 1);
  const mannerShare = HALF_ALIKE_MANNERS.includes(pairName(manner, otherManner)) ? 0.6 : 1;
  const isAcrossSonority = SONORANTS.includes(manner) !== SONORANTS.includes(otherManner);
  const sonority = isAcrossSonority || (manner === 'nasal') !== (otherManner === 'nasal') ? SOUND_COSTS.sonority : 0;
  return SOUND_COSTS.manner * mannerShare + sonority + (voicing + move) * 0.7;
}

function vowelCost(a, b) {
  if (a === b) return 0;
  if (MERGED_VOWELS.includes(pairName(a, b))) return SOUND_COSTS.mergedVowel;
  const [from, to] = [VOWEL_PATHS[a], VOWEL_PATHS[b]];
  const steps = Math.hypot(from[0] - to[0], from[1] - to[1]) + Math.hypot(from[2] - to[2], from[3] - to[3]);
  const change = KINDRED_VOWELS.includes(pairName(a, b)) ? SOUND_COSTS.kindredVowel : SOUND_COSTS.vowelChange;
  return change + SOUND_COSTS.vowelStep * steps;
}

function schwaCost(vowel) {
  if (SUNG_SCHWA.includes(vowel)) return SOUND_COSTS.weakVowel;
  // "Gangster" and "gangsta" are one word in much of the world.
  return vowel === 'ER' ? SOUND_COSTS.weakVowel * 1.3 : SOUND_COSTS.weakVowel * 2.3;
}

export const isVowelSound = (sound) => sound < VOWELS.length || sound === SCHWA_ROW;
const UNSWAPPABLE = 2000;

function swapCost(a, b) {
  if (a === b) return 0;
  if (isVowelSound(a) !== isVowelSound(b)) return UNSWAPPABLE;
  if (a === SCHWA_ROW || b === SCHWA_ROW) return schwaCost(PHONES[Math.min(a, b)]);
  return isVowelSound(a) ? vowelCost(PHONES[a], PHONES[b]) : consonantCost(PHONES[a], PHONES[b]);
}

const SUFFIX_SOUNDS = [PHONE.S, PHONE.Z, PHONE.T, PHONE.D];
const FAINT_SOUNDS = [PHONE.HH, PHONE.Y, PHONE.W];

/** Cost tables, each row worked out when first needed. */
export function createDistance() {
  const swapRows = [];
  const gaps = new Int16Array(SOUND_COUNT).fill(SOUND_COSTS.gap);
  for (const code of [...SUFFIX_SOUNDS, ...FAINT_SOUNDS]) gaps[phoneIndexOf(code)] = SOUND_COSTS.suffixGap;
  gaps.fill(SOUND_COSTS.gap + SOUND_COSTS.vowelChange, 0, phoneIndexOf(FIRST_CONSONANT));

  return {
    /** By sound, the cost of hearing it in place of `sound`. */
    swapsFor: (sound) => (swapRows[sound] ??= gaps.map((_, other) => swapCost(sound, other))),
    /** By sound, the cost of adding or dropping it. */
    gaps,
  };
}

/**
 * Aligns candidates with `sounds` one sound at a time, so that candidates which start alike share the work. Each
 * candidate so far has a row, and row 0 is the empty one. `swaps` holds a row of the cost tables for each of `sounds`.
 */
export function createAlignment(sounds, swaps, gaps, rowCount) {
  const width = sounds.length + 1;
  const drops = sounds.map((sound) => gaps[sound]);
  const table = new Int16Array(width * rowCount);
  for (let at = 1; at < width; at++) table[at] = table[at - 1] + drops[at - 1];
  return { width, swaps, drops, gaps, table };
}

/** Whether any candidate that starts with a row's sounds and then `sound` can cost `reach` or less. */
export function canReach({ width, swaps, gaps, table }, row, sound, reach) {
  const start = row * width;
  for (let at = 0; at < width; at++) {
    const room = reach - table[start + at];
    if (room >= 0 && (gaps[sound] <= room || (at < swaps.length && swaps[at][sound] <= room))) return true;
  }
  return false;
}

/** Fills row `to` with row `from` plus one sound. */
export function extend({ width, swaps, drops, gaps, table }, from, to, sound) {
  const addition = gaps[sound];
  let above = from * width;
  let here = to * width;
  let diagonal = table[above];
  let cost = diagonal + addition;
  table[here] = cost;
  for (let at = 0, end = width - 1; at < end; at++) {
    const swapped = diagonal + swaps[at][sound];
    diagonal = table[++above];
    cost += drops[at];
    if (swapped < cost) cost = swapped;
    if (diagonal + addition < cost) cost = diagonal + addition;
    table[++here] = cost;
  }
}

/** The cost of a row's candidate as a whole. */
export const costOfRow = ({ width, table }, row) => table[row * width + width - 1];
