/** The five groups, in screen order. */
export const RESULT_TYPES = ['perfect', 'near', 'synonym', 'soundAlike', 'homophone'];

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

/** A group is its best rows only, so that A–Z never draws on thousands of weak matches. */
export const GROUP_LIMIT = 300;

/** An object with a value for each type. */
export const byType = (valueOf) => Object.fromEntries(RESULT_TYPES.map((type) => [type, valueOf(type)]));
