import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';
import { z } from 'zod';

import { cleanQuery, foldText } from '../text/clean-query.js';
import { byType } from '../words/result-types.js';
import { choicesSchema, withoutBlanks } from './choices.js';
import { defineCollection } from './define-collection.js';
import { selectIsEntitlementKnown, selectPlan } from './entitlement.js';
import { forgetAllSearches, forgetSearch } from './forget.js';
import { listTimeOf, stampAbove, stampFields } from './stamp.js';
import { selectLoadStatus } from './status.js';

const RECENT_QUERY_COUNT = 5;

const everyCount = (counts) => byType((type) => counts[type] ?? 0);

const unpackCounts = ([perfect, near, synonym, soundAlike, homophone]) => ({
  perfect,
  near,
  synonym,
  soundAlike,
  homophone,
});

const kept = (entry) => (entry.isKept ? entry : { ...entry, isKept: true });

/** Two entries for one query: the later search, which stays safe from trimming if either was. */
function mergeEntries(a, b) {
  const later = listTimeOf(b) > listTimeOf(a) ? b : a;
  return a.isKept || b.isKept ? kept(later) : later;
}

/**
 * An entry's id is its query. `counts` are the unfiltered ones, or null until they are known. `isKept` marks an entry
 * that Free never trims: it was held on Pro, or imported.
 */
export const history = defineCollection({
  name: 'history',
  schema: z.object({
    id: z.string(),
    query: z.string().min(1),
    counts: z.object(byType(() => z.int().nonnegative())).nullable(),
    choices: choicesSchema,
    isKept: z.boolean(),
    ...stampFields,
  }),
  timeOf: listTimeOf,
  pageCount: 512,
  pack: ({ createdAt, counts, isKept, sortsAt, choices }) => [
    createdAt,
    counts && [counts.perfect, counts.near, counts.synonym, counts.soundAlike, counts.homophone],
    isKept,
    ...(choices ? [sortsAt ?? null, choices] : sortsAt ? [sortsAt] : []),
  ],
  unpack: (query, [createdAt, counts, isKept, sortsAt, choices]) => ({
    id: query,
    query,
    counts: counts && unpackCounts(counts),
    isKept,
    createdAt,
    ...(sortsAt && { sortsAt }),
    ...(choices && { choices }),
  }),
  resolveConflict: ({ ours, theirs }) => [mergeEntries(ours, theirs)],
  backup: {
    clean(entry) {
      const { query } = cleanQuery(entry.query);
      return query && { ...entry, id: query, query };
    },
    merge: (imported, existing) => [existing ? mergeEntries(existing, imported) : kept(imported)],
  },
});

const selectLimit = (state) => selectPlan(state).historyEntries;

/** The entries that the plan shows, newest first. */
export const selectVisibleHistory = createSelector([history.selectAll, selectLimit], (entries, limit) =>
  entries.length > limit ? entries.slice(0, limit) : entries,
);

export const selectHiddenHistoryCount = (state) => Math.max(0, history.selectAll(state).length - selectLimit(state));

/** How many of the hidden entries return with Pro. Free will trim the others. */
export const selectReturningHistoryCount = createSelector(
  [history.selectAll, selectLimit],
  (entries, limit) => entries.slice(limit).filter((entry) => entry.isKept).length,
);

/** The latest queries that start with `prefix`, newest first. */
export const selectRecentQueries = createSelector(
  [selectVisibleHistory, (state, prefix = '') => foldText(prefix)],
  (entries, prefix) => {
    const queries = [];
    for (let index = 0; index < entries.length && queries.length < RECENT_QUERY_COUNT; index++) {
      if (entries[index].query.startsWith(prefix)) queries.push(entries[index].query);
    }
    return queries;
  },
);

/** The plan's limit, once the plan is known and every entry is here. Until then nothing may be trimmed. */
export const selectSettledHistoryLimit = (state) =>
  selectIsEntitlementKnown(state) && selectLoadStatus(state, history.name) === 'loaded' ? selectLimit(state) : null;

/** Applies the plan to the entries that Free may trim: with no limit they become kept, else the oldest go. */
export const settleHistory = () => (dispatch, getState) => {
  const limit = selectSettledHistoryLimit(getState());
  if (limit === null) return;
  const trimmable = history.selectAll(getState()).filter((entry) => !entry.isKept);
  const changes =
    limit === Infinity ? { put: trimmable.map(kept) } : { remove: trimmable.slice(limit).map(({ id }) => id) };
  dispatch(history.changed(changes));
};

const putEntry = (entry) => (dispatch, getState) => {
  const isUnlimited = selectLimit(getState()) === Infinity;
  dispatch(history.changed({ put: [isUnlimited ? kept(entry) : entry] }));
  if (!isUnlimited) dispatch(settleHistory());
};

/**
 * Saves a search at the top of History, with its `{ reading, sense, filters }` as `choices`. `query` is already
 * cleaned. Without `counts`, a repeat keeps its last ones.
 */
export const recordSearch =
  ({ query, counts, choices }) =>
  (dispatch, getState) => {
    const earlier = history.selectById(getState(), query);
    const entry = {
      id: query,
      query,
      counts: counts ? everyCount(counts) : (earlier?.counts ?? null),
      choices: choicesSchema.parse(choices),
      isKept: earlier?.isKept ?? false,
      ...stampAbove(history.selectAll(getState())[0]),
    };
    dispatch(putEntry(withoutBlanks(entry)));
  };

/** Corrects an entry's counts or choices, whichever are given. It keeps its place, and a deleted one stays deleted. */
export const updateSearch =
  ({ query, counts, choices }) =>
  (dispatch, getState) => {
    const entry = history.selectById(getState(), query);
    if (!entry) return;
    const next = withoutBlanks({
      ...entry,
      counts: counts ? everyCount(counts) : entry.counts,
      choices: choices ? choicesSchema.parse(choices) : entry.choices,
    });
    if (!isEqual(next, entry)) dispatch(history.changed({ put: [next] }));
  };

/** Deletes an entry, and what is cached of it. */
export const deleteSearch = (id) => (dispatch) => {
  dispatch(history.changed({ remove: [id] }));
  return dispatch(forgetSearch(id));
};

/** Undoes the deletion of some entries. One that has been searched again meanwhile stays where that put it. */
export const restoreSearches = (entries) => (dispatch, getState) => {
  const put = entries.map((entry) => mergeEntries(history.selectById(getState(), entry.id) ?? entry, entry));
  dispatch(history.changed({ put }));
  dispatch(settleHistory());
};

/** Undoes `deleteSearch`. If newer searches have filled Free's list meanwhile, the entry comes back above them. */
export const restoreSearch = (entry) => (dispatch, getState) => {
  const shown = selectVisibleHistory(getState());
  const lastShown = shown[selectLimit(getState()) - 1];
  const isOutOfView = lastShown && listTimeOf(lastShown) > listTimeOf(entry);
  dispatch(restoreSearches([isOutOfView ? { ...entry, sortsAt: listTimeOf(stampAbove(shown[0])) } : entry]));
};

/** Deletes every entry, hidden ones too, and the caches that would still tell what was searched. */
export const clearHistory = () => (dispatch, getState) => {
  dispatch(history.changed({ remove: history.selectAll(getState()).map(({ id }) => id) }));
  return dispatch(forgetAllSearches());
};
