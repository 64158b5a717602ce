import { createSelector } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { afterSubmit, atStep, startTrail, stepBehind, withoutDeleted } from '../../api/search/trail.js';
import { selectPlan } from '../../api/store/entitlement.js';
import { history, recordSearch } from '../../api/store/history.js';
import { cleanQuery } from '../../api/text/clean-query.js';

const RequestContext = createContext(null);
const SubmitContext = createContext(null);

/** What the Search tab shows: `{ step, refusal, behind, goTo(stepId) }`, where `behind` is the step that Back leads to. */
export const useSearchRequest = () => useContext(RequestContext);

/** Gives `submit(text, choices?)`, which searches from within the Search tab. */
export const useSubmitSearch = () => useContext(SubmitContext);

/** Searches from anywhere, and goes to the Search tab. */
export function useRunSearch() {
  const submit = useSubmitSearch();
  return useCallback(
    (text, choices = {}) => {
      submit(text, choices);
      // From a screen above the tabs, navigating alone would stack a second set of them.
      if (router.canDismiss()) router.dismissTo('/');
      else router.navigate('/');
    },
    [submit],
  );
}

const selectIsHistoryFull = createSelector(
  [history.selectAll, (state) => selectPlan(state).historyEntries],
  (entries, limit) => entries.length >= limit && entries.filter(({ isKept }) => !isKept).length >= limit,
);

// A search that is missing from a full History has only been pushed out.
const selectIsDeleted = (state, query) => !history.selectById(state, query) && !selectIsHistoryFull(state);

export function SearchRequestProvider({ children }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [trail, setTrail] = useState(startTrail);

  // Back must not bring up searches that the writer has deleted.
  const clearedIn = (state) => withoutDeleted(trail, (query) => selectIsDeleted(state, query));
  if (useSelector((state) => clearedIn(state) !== trail)) setTrail(clearedIn(store.getState()));

  const submit = useCallback(
    (text, choices) => {
      const { query } = cleanQuery(text);
      // Saved before any result exists, so that a search is kept even if the app closes at once.
      if (query) dispatch(recordSearch({ query, choices }));
      setTrail((last) => afterSubmit(last, text, choices));
    },
    [dispatch],
  );

  const request = useMemo(
    () => ({
      step: trail.steps[trail.at],
      refusal: trail.refusal,
      behind: stepBehind(trail),
      goTo: (id) => setTrail((last) => atStep(last, id)),
    }),
    [trail],
  );

  return (
    <SubmitContext value={submit}>
      <RequestContext value={request}>{children}</RequestContext>
    </SubmitContext>
  );
}
