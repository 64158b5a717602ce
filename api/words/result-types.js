/** The five groups, in screen order. */
export const RESULT_TYPES = ['perfect', 'near', 'synonym', 'soundAlike', 'homophone'];

/** A group is its best rows only, so that A–Z never draws on thousands of weak matches. */
export const GROUP_LIMIT = 300;
