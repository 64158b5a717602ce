import mapValues from 'lodash/mapValues.js';

/** How long a store may take over a call that shows the writer nothing. */
export const ANSWER_LIMIT_MS = 20_000;

/** Some calls of a native module, each rejecting once its time is up. `limits` is `{ name: milliseconds }`. */
export const withTimeLimits = (bridge, limits) =>
  mapValues(
    limits,
    (milliseconds, name) =>
      (...args) =>
        new Promise((resolve, reject) => {
          const answer = bridge[name](...args);
          const timer = setTimeout(() => reject(new Error(`The store did not answer ${name}`)), milliseconds);
          answer.then(resolve, reject).finally(() => clearTimeout(timer));
        }),
  );
