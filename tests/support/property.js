import { assert } from 'fast-check';

/** Checks a fast-check property with a fixed seed, so that a failure repeats. */
export const assertProperty = (property, options) => assert(property, { seed: 20270106, numRuns: 200, ...options });
