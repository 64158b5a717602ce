/** Why a perfect or near rhyme is listed. */
export const RHYME_KINDS = [
  'exact',
  'close',
  'sameVowels',
  'phrase',
  'ending',
  'weakEnding',
  'consonant',
  'otherAccent',
];

/** Whether a kind of rhyme misses the query's stressed vowel. */
export const isOffBeat = (kind) => kind === 'weakEnding' || kind === 'consonant';
