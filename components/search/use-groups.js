import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { useEffect, useMemo, useState } from 'react';

import { getDefinition } from '../../api/definitions/get-definition.js';
import { checkBatch, nextBatch } from '../../api/search/check-definitions.js';
import { startSearch } from '../../api/search/results.js';
import { useCaches } from '../data/store-provider.js';

const NOTHING_CHECKED = { isDefined: new Map(), batch: null };

const startOrReuseSearch = lruMemoize(startSearch, isEqual);

/** Searches the lexicon now, so that `useGroups` has less to do if the same search is the next one wanted. */
export const prepareGroups = (engine, query, options) =>
  startOrReuseSearch(engine, query, options, NOTHING_CHECKED.isDefined);

/** The best groups for a view with the replies so far, working through the definition filter's batches meanwhile. */
export function useGroups(view, replies) {
  const cache = useCaches().definitions;
  const [checks, setChecks] = useState(NOTHING_CHECKED);
  const { isDefined, batch } = checks.view === view ? checks : NOTHING_CHECKED;

  const { engine, query, options, sortMode } = view;
  const groupsWith = useMemo(
    () => (engine && query ? startOrReuseSearch(engine, query, options, isDefined) : null),
    [engine, query, options, isDefined],
  );
  const groups = useMemo(() => groupsWith?.(replies, { sortMode }) ?? null, [groupsWith, replies, sortMode]);

  const next = groups && !batch && options.canCheckOnline ? nextBatch(groups, isDefined) : [];
  if (next.length > 0) setChecks({ view, isDefined, batch: next });

  useEffect(() => {
    if (!batch) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const lookUp = (word, limit) => getDefinition(word, { ...limit, cache, sourcesOff: view.sourcesOff, signal });
    checkBatch(batch, lookUp).then((answers) => {
      if (!signal.aborted) setChecks({ view, isDefined: new Map([...isDefined, ...answers]), batch: null });
    });
    return () => controller.abort();
  }, [view, batch, isDefined, cache]);

  return { groups, isChecking: Boolean(batch) || next.length > 0 };
}
