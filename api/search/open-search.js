import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';

import { getDefinition } from '../definitions/get-definition.js';
import { byType } from '../words/result-types.js';
import { checkBatch, nextBatch } from './check-definitions.js';
import { analyse, filtersInEffect, withChoices } from './choices.js';
import { hintsFor } from './gather.js';
import { openSources } from './online-sources.js';
import { startSearch } from './results.js';
import { createSteadyList } from './steady-list.js';

// With no connection a retry fails at once, and would look as if the button had done nothing.
const SHORTEST_RETRY_MS = 600;

// The list as chosen, the same without its filters, and the plain list that History counts.
const MEMO = { equalityCheck: isEqual, maxSize: 3 };

const NOTHING_FOUND = { groups: null, readings: [], senses: [], filters: {}, failedSources: [], restingSources: [] };

const countsOf = (groups) => byType((type) => groups[type].rows.length);

/**
 * One search for a cleaned query, or for nothing if it is null. It shows the lexicon's rows as soon as `configure` has
 * given it an engine, and deals with the online services between `start` and `stop`. A stopped search keeps its rows,
 * and starting it again asks only the sources that had not answered.
 */
export function openSearch(query, firstChoices = {}) {
  const listeners = new Set();
  const sources = openSources(query, refresh);
  const list = createSteadyList();
  const searchLexicon = lruMemoize(startSearch, MEMO);
  let choices = withChoices({}, firstChoices);
  let conditions = {};
  let isDefined = new Map();
  let batch = null;
  let isStarted = false;
  let isRetrying = false;
  let snapshot = { ...NOTHING_FOUND, query, choices };

  const canSend = () => Boolean(isStarted && query && conditions.engine && conditions.sourcesOff);

  const askOptions = () => ({ cache: conditions.caches.replies, hints: hintsFor(conditions.engine, query) });

  function groupsFor({ reading, sense, filters: { firstLetter, ...filters } = {} }) {
    const { engine, cap, sortMode, showExplicit } = conditions;
    const isDefinedOnDevice = filters.withDefinitionOnly ? conditions.isDefinedOnDevice : null;
    const options = { cap, showExplicit, reading, sense, filters, isDefinedOnDevice };
    return searchLexicon(engine, query, options, isDefined)(sources.replies(), { sortMode, firstLetter });
  }

  // Kept for as long as the arguments after the first two, on which the counts also depend, stay the same.
  const keptCounts = lruMemoize((reading, sense) => countsOf(groupsFor({ reading, sense })), MEMO);
  const countWithoutFilters = (reading, sense) =>
    keptCounts(reading, sense, conditions.engine, conditions.cap, conditions.showExplicit, sources.replies());

  async function checkDefinitions(words) {
    batch = new AbortController();
    const { signal } = batch;
    const options = { cache: conditions.caches.definitions, sourcesOff: sources.idsOff(), signal };
    const answers = await checkBatch(words, (word, limit) => getDefinition(word, { ...options, ...limit }));
    if (signal.aborted) return;
    isDefined = new Map([...isDefined, ...answers]);
    refresh({ isBatchDone: true });
  }

  function stopChecking() {
    batch?.abort();
    batch = null;
  }

  function find(filters, isBatchDone) {
    const { engine, sortMode, isDefinedOnDevice } = conditions;
    const analysis = analyse(engine, query, choices);
    const { reading, sense } = analysis;
    const isFiltered = Object.keys(filters).length > 0;
    const isPlain = !isFiltered && reading === undefined && sense === undefined;
    // First, while the engine and the vetted replies still hold the plain search.
    const plainCounts = !isPlain && countWithoutFilters();
    const latest = groupsFor({ reading, sense, filters });
    const hiddenIn = (type) =>
      isFiltered && latest[type].rows.length === 0 ? countWithoutFilters(reading, sense)[type] : 0;
    list.offer(latest, { isSettling: Boolean(batch) });

    if (isBatchDone) batch = null;
    // The device's dictionary settles all that it can before any word is sent.
    const words = !batch && canSend() && isDefinedOnDevice ? nextBatch(latest, isDefined) : [];
    if (words.length > 0) checkDefinitions(words);

    return {
      ...analysis,
      ...sources.status(),
      groups: list.shown(),
      hasUpdate: list.hasUpdate(),
      isChecking: Boolean(batch || (filters.withDefinitionOnly && !isDefinedOnDevice)),
      isSubjectUnknown: Boolean(filters.about) && !engine.relatedTo(filters.about),
      hidden: byType(hiddenIn),
      counts: plainCounts || countsOf(latest),
      // Differs between two lists whose rows have nothing to do with each other's places.
      listKey: JSON.stringify([engine.accent, sortMode, reading, filters]),
    };
  }

  function refresh({ isBatchDone } = {}) {
    const filters = filtersInEffect(choices, conditions);
    const found = query && conditions.engine ? find(filters, isBatchDone) : NOTHING_FOUND;
    const next = { ...found, query, choices, filters, isRetrying };
    // Parts that have not changed keep their identity, so that nothing is drawn again for them.
    for (const key in next) if (isEqual(next[key], snapshot[key])) next[key] = snapshot[key];
    if (isEqual(next, snapshot)) return;
    snapshot = next;
    listeners.forEach((listener) => listener());
  }

  function showAfresh() {
    stopChecking();
    list.release();
    refresh();
  }

  function send() {
    if (canSend()) sources.askUnasked(askOptions());
  }

  return {
    current: () => snapshot,
    isWatched: () => listeners.size > 0,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Takes all that comes from outside the search: `{ engine, caches, cap, sortMode, showExplicit, canFilter,
     * savedFilters, isDefinedOnDevice, sourcesOff }`. Nothing is sent while `engine` or `sourcesOff` is null, and no
     * definition is asked for while `isDefinedOnDevice` is.
     */
    configure(next) {
      if (isEqual(next, conditions)) return;
      conditions = next;
      sources.switchOff(next.sourcesOff ?? []);
      send();
      showAfresh();
    },

    start() {
      isStarted = true;
      send();
      refresh();
    },

    stop() {
      isStarted = false;
      sources.stop();
      stopChecking();
      searchLexicon.clearCache();
    },

    /** Changes the reading, the sense or some filters. `filters: null` clears them all. */
    choose(changes) {
      choices = withChoices(choices, changes);
      showAfresh();
    },

    /** The writer has touched the list, so no row may move by itself. */
    hold: list.hold,

    applyUpdate() {
      list.release();
      refresh();
    },

    /** Asks again the sources that failed, and about the words whose definitions could not be checked. */
    async retry() {
      if (!canSend() || isRetrying) return;
      isRetrying = true;
      isDefined = new Map([...isDefined].filter(([, answer]) => answer !== undefined));
      const asking = sources.askFailed(askOptions());
      showAfresh();
      await Promise.all([asking, new Promise((resolve) => setTimeout(resolve, SHORTEST_RETRY_MS))]);
      isRetrying = false;
      refresh();
    },
  };
}
