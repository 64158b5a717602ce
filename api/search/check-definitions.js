import { RESULT_TYPES } from '../words/result-types.js';

const BATCH_SIZE = 10;
const BATCH_TIMEOUT_MS = 4000;

/** Whether the on-device dictionary defines a word. Each look-up unpacks a block of text, so answers are kept. */
export function createDeviceCheck(dictionary) {
  const answers = new Map();
  return (word) => {
    if (!answers.has(word)) answers.set(word, dictionary.has(word));
    return answers.get(word);
  };
}

/**
 * The next words for "only words with definitions" to look up: those on show that are still unsettled and have not been
 * tried, from the top of every group down. It is empty once every cap is full of words that stay.
 */
export function nextBatch(groups, isDefined) {
  const waiting = RESULT_TYPES.flatMap((type) =>
    groups[type].rows.flatMap(({ word, isUnchecked }, position) =>
      isUnchecked && !isDefined.has(word) ? [{ word, position }] : [],
    ),
  );
  return [...new Set(waiting.sort((a, b) => a.position - b.position).map(({ word }) => word))].slice(0, BATCH_SIZE);
}

/**
 * Looks a batch up with `getDefinition(word, { timeoutMs })`. Resolves to `[word, isDefined]` pairs, where `isDefined`
 * is undefined for a word that is still unknown when the time is up.
 */
export const checkBatch = (words, getDefinition) =>
  Promise.all(
    words.map(async (word) => {
      const definition = await getDefinition(word, { timeoutMs: BATCH_TIMEOUT_MS });
      return [word, definition ? !definition.notFound : undefined];
    }),
  );
