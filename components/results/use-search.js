import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createDeviceCheck } from '../../api/search/check-definitions.js';
import { updateSearch } from '../../api/store/history.js';
import { selectEffectiveSettings } from '../../api/store/settings.js';
import { useCaches } from '../data/store-provider';
import { useDictionary } from '../data/use-dictionary';
import { useEngine } from '../data/use-engine';
import { usePlan } from '../data/use-plan';
import { selectSourcesOff } from '../data/use-sources-off';
import { useStableCallback } from '../ui/use-stable-callback';

const deviceCheckOf = lruMemoize((dictionary) => (dictionary ? createDeviceCheck(dictionary) : () => false));

function useConditions(engine, isFiltered) {
  const plan = usePlan();
  const { sortMode, showExplicit, filters } = useSelector(selectEffectiveSettings);
  const { withDefinitionOnly, commonOnly } = filters;
  const isNeeded = isFiltered && withDefinitionOnly;
  const { dictionary, isBroken } = useDictionary({ isNeeded });
  const isDictionaryRead = isNeeded && (dictionary || isBroken);
  return {
    engine,
    caches: useCaches(),
    cap: plan.resultsPerType,
    sortMode: isFiltered ? sortMode : 'best',
    showExplicit,
    canFilter: isFiltered && plan.canFilter,
    savedFilters: { withDefinitionOnly, commonOnly },
    isDefinedOnDevice: isDictionaryRead ? deviceCheckOf(dictionary) : null,
    sourcesOff: useSelector(selectSourcesOff),
  };
}

/**
 * Runs an `openSearch` under the writer's plan and settings, and keeps its History entry up to date. Gives what the
 * search shows together with its actions. With `isFiltered` false, the filters and the sort are left out.
 */
export function useSearch(opened, { isFiltered = true } = {}) {
  const dispatch = useDispatch();
  const lexicon = useEngine();
  const conditions = useConditions(lexicon.engine, isFiltered);
  // With no listener yet to disturb, this spares drawing an empty search first.
  if (!opened.isWatched()) opened.configure(conditions);
  const shown = useSyncExternalStore(opened.subscribe, opened.current);

  // Before the frame is painted, so that no control ever shows over rows that it does not describe.
  useLayoutEffect(() => opened.configure(conditions));

  useEffect(() => {
    // In a task of its own, so that making nine requests does not hold up the lexicon's rows.
    const timer = setTimeout(opened.start);
    return () => {
      clearTimeout(timer);
      opened.stop();
    };
  }, [opened]);

  const { query, counts, choices } = shown;
  useEffect(() => {
    if (counts) dispatch(updateSearch({ query, counts, choices }));
  }, [dispatch, query, counts, choices]);

  const isLexiconBroken = lexicon.isBroken;
  const retry = useStableCallback(isLexiconBroken ? lexicon.retry : opened.retry);
  return useMemo(() => {
    const { choose, hold, applyUpdate } = opened;
    return { ...shown, choose, hold, applyUpdate, isLexiconBroken, retry };
  }, [opened, shown, isLexiconBroken, retry]);
}
