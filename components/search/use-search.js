import { useMemo, useState } from 'react';

import { missingEngine } from '../../api/search/missing-engine.js';
import { useEngine } from '../data/use-engine.js';
import { useGroups } from './use-groups.js';
import { useReplies } from './use-replies.js';
import { useSearchOptions } from './use-search-options.js';
import { useSourcesOff } from '../data/use-sources-off.js';
import { useSteadyGroups } from './use-steady-groups.js';

const NO_ANALYSIS = { readings: [], isGuess: false };

/**
 * Searches all six sources for a cleaned query, or for nothing if it is null. A new `runId` runs the same query afresh.
 * With `isFiltered` false, the writer's filters and sort are left out. `groups` is null until there is something to show.
 */
export function useSearch(query, { reading, runId, isFiltered } = {}) {
  const lexicon = useEngine();
  const engine = lexicon.isBroken ? missingEngine : lexicon.engine;
  const { options, sortMode } = useSearchOptions({ reading: reading ?? undefined, isFiltered });
  const sourcesOff = useSourcesOff();
  const [attempt, setAttempt] = useState(0);

  // All that the writer chooses. When any of it changes, they expect the list to change too.
  const view = useMemo(
    () => ({ engine, query, runId, options, sortMode, sourcesOff, attempt }),
    [engine, query, runId, options, sortMode, sourcesOff, attempt],
  );

  const online = useReplies(query, runId);
  const { groups: latest, isChecking } = useGroups(view, online.replies);
  const { groups, ...updates } = useSteadyGroups(view, latest, isChecking);
  const analysis = useMemo(() => (engine && query ? engine.analyse(query) : NO_ANALYSIS), [engine, query]);
  const hasNoAnswerYet = lexicon.isBroken && online.isWaiting && Object.keys(online.replies).length === 0;

  return {
    view,
    groups: hasNoAnswerYet ? null : groups,
    ...analysis,
    ...updates,
    isWaiting: Boolean(query) && (lexicon.isLoading || online.isWaiting || isChecking),
    isLexiconBroken: lexicon.isBroken,
    failedSources: online.failedSources,
    isOffline: online.isOffline,
    retry() {
      setAttempt((count) => count + 1);
      lexicon.retry();
      online.retry();
    },
  };
}
