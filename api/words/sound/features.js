// How each sound is made, and which sounds pass for each other.

// [place, manner, voiced]
export const CONSONANT_FEATURES = {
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
export const VOICING_PAIRS = ['P B', 'T D', 'K G', 'CH JH', 'F V', 'TH DH', 'S Z', 'SH ZH'].map((pair) =>
  pair.split(' '),
);
export const SONORANTS = ['nasal', 'liquid', 'glide'];
export const HALF_ALIKE_MANNERS = ['affricate stop', 'affricate fricative', 'glide liquid'];

// Where the tongue starts and ends: [height, backness, height, backness], each from 0 to 2.
export const VOWEL_PATHS = {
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
  AR: [0, 1.6, 0, 1.6],
  OH: [0.3, 1.9, 0.3, 1.9],
  IA: [1.6, 0.2, 1.1, 0.9],
  EA: [0.8, 0.2, 0.9, 0.7],
  UA: [1.3, 1.7, 1, 1.4],
};
// Vowels that whole regions say alike: cot and caught, cure and core.
export const MERGED_VOWELS = ['AA AO', 'AO UA'];
// Vowels that share a spelling, and once often rhymed: good and food, breath and beneath, come and home.
export const KINDRED_VOWELS = [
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
  'AE AR',
  'AO AR',
  'AH OH',
  'AO OH',
  'OH OW',
  'EA EH',
  'EA ER',
  'EA IA',
  'IA IY',
];
