import isEqual from 'lodash/isEqual.js';

import { RESULT_TYPES } from '../words/result-types.js';

const RERANKING_MS = 1000;

const hasRows = (groups) => RESULT_TYPES.some((type) => groups?.[type].rows.length > 0);

const wordsOf = (groups) => RESULT_TYPES.map((type) => groups[type].rows.map(({ word }) => word));

/**
 * Keeps rows from moving under an eye or a finger. The list follows the latest groups for its first second, and while
 * it `isSettling`, unless it is touched. After that, a change that would move a row waits for `release`.
 */
export function createSteadyList() {
  let shown = null;
  let latest = null;
  let shownAt = 0;
  let isTouched = false;

  return {
    shown: () => shown,
    hasUpdate: () => shown !== latest,

    offer(groups, { isSettling } = {}) {
      if (!isEqual(groups, latest)) latest = groups;
      const isLoose = !isTouched && (isSettling || Date.now() - shownAt < RERANKING_MS);
      if (!hasRows(shown)) shownAt = Date.now();
      else if (!isLoose && !isEqual(wordsOf(shown), wordsOf(latest))) return;
      shown = latest;
    },

    hold() {
      isTouched = hasRows(shown);
    },

    /** The writer has asked for a change, so the next offer shows at once and has a first second of its own. */
    release() {
      shown = null;
      isTouched = false;
    },
  };
}
