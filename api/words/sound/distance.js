// The one phonetic distance behind near rhymes and sound-alikes.
import { FIRST_CONSONANT, PHONE, PHONES, UNSTRESSED, VOWELS, phoneIndexOf } from '../../lexicon/phones.js';
import { SOUND_COSTS } from './weights.js';

// [place, manner, voiced]
const CONSONANT_FEATURES = {
  P: ['lips', 'stop', false],
  B: ['lips', 'stop', true],
  T: ['ridge', 'stop', false],
  D: ['ridge', 'stop', true],
  K: ['velum', 'stop', false],
  G: ['velum', 'stop', true],
  CH: ['palate', 'affricate', false],
  JH: ['palate', 'affricate', true],
  F: ['lips', 'fricative', false],
  V: ['lips', 'fricative', true],
  TH: ['teeth', 'fricative', false],
  DH: ['teeth', 'fricative', true],
  S: ['ridge', 'fricative', false],
  Z: ['ridge', 'fricative', true],
  SH: ['palate', 'fricative', false],
  ZH: ['palate', 'fricative', true],
  HH: ['throat', 'fricative', false],
  M: ['lips', 'nasal', true],
  N: ['ridge', 'nasal', true],
  NG: ['velum', 'nasal', true],
  L: ['ridge', 'liquid', true],
  R: ['palate', 'liquid', true],
  W: ['lips', 'glide', true],
  Y: ['palate', 'glide', true],
};
const SONORANTS = ['nasal', 'liquid', 'glide'];
const HALF_ALIKE_MANNERS = ['affricate stop', 'affricate fricative', 'glide liquid'];
// Place is hard to hear in a nasal (time, mine) and easy in a liquid or glide (feel, fear).
const PLACE_SHARES = { nasal: 0.6, liquid: 2.5, glide: 2 };

// Where the tongue starts and ends: [height, backness, height, backness], each from 0 to 2.
const VOWEL_PATHS = {
  IY: [2, 0, 2, 0],
  IH: [1.5, 0.3, 1.5, 0.3],
  EY: [1.1, 0, 1.9, 0],
  EH: [0.8, 0.3, 0.8, 0.3],
  AE: [0.2, 0.3, 0.2, 0.3],
  AA: [0, 1.5, 0, 1.5],
  AO: [0.5, 2, 0.5, 2],
  AH: [0.6, 1.2, 0.6, 1.2],
  ER: [1.1, 1.1, 1.1, 1.1],
  UH: [1.4, 1.6, 1.4, 1.6],
  UW: [2, 1.9, 2, 2],
  OW: [0.9, 1.8, 1.5, 2],
  AW: [0, 1, 1.2, 2],
  AY: [0, 1, 1.7, 0.2],
  OY: [0.8, 2, 1.7, 0.2],
};
// Vowels that whole regions say alike: cot and caught.
const MERGED_VOWELS = ['AA AO'];
// Vowels that share a spelling, and once often rhymed: good and food, breath and beneath, come and home.
const KINDRED_VOWELS = [
  'AH UH',
  'AH UW',
  'UH UW',
  'AH OW',
  'AH AO',
  'AA AH',
  'AO OW',
  'AA OW',
  'AW OW',
  'EH IY',
  'EH EY',
  'EH IH',
  'IH IY',
  'AE EY',
  'AY OY',
];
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
