import { useCallback, useEffect, useState } from 'react';

import { showSameWords } from '../../api/search/results.js';

const RERANKING_MS = 1000;

/**
 * Keeps rows from moving under an eye or a finger. A view follows `latest` for its first second on screen, and while
 * it `isSettling`, unless it is touched. After that, a change that would move a row waits for `applyUpdate`.
 */
export function useSteadyGroups(view, latest, isSettling) {
  const [held, setHeld] = useState(null);
  const [agedView, setAgedView] = useState(null);
  const [touchedView, setTouchedView] = useState(null);
  const hasRows = latest !== null && Object.values(latest).some(({ rows }) => rows.length > 0);

  useEffect(() => {
    if (!hasRows) return undefined;
    const timer = setTimeout(() => setAgedView(view), RERANKING_MS);
    return () => clearTimeout(timer);
  }, [view, hasRows]);

  const shown = held?.view === view ? held.groups : null;
  const hasUpdate = shown !== null && shown !== latest && !showSameWords(shown, latest);
  const isStill = shown !== null || (hasRows && (touchedView === view || (agedView === view && !isSettling)));
  if (isStill && !hasUpdate && shown !== latest) setHeld({ view, groups: latest });

  return {
    groups: hasUpdate ? shown : latest,
    hasUpdate,
    applyUpdate: useCallback(() => setHeld(null), []),
    markTouched: useCallback(() => hasRows && setTouchedView(view), [view, hasRows]),
  };
}
