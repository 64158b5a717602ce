export { RHYME_KINDS } from './sound/kinds.js';

/** The five groups, in screen order. */
export const RESULT_TYPES = ['perfect', 'near', 'synonym', 'soundAlike', 'homophone'];

/** A group is its best rows only, so that A–Z never draws on thousands of weak matches. */
export const GROUP_LIMIT = 300;

/** The rows that a writer judges a list by. */
export const FIRST_SCREEN = 18;

/** A little past the most rows that any plan shows. */
export const SHOWN_DEPTH = 100;

/** An object with a value for each type. */
export const byType = (valueOf) => Object.fromEntries(RESULT_TYPES.map((type) => [type, valueOf(type)]));
