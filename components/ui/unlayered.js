/** Only a browser needs this style. */
export const UNLAYERED = {};
