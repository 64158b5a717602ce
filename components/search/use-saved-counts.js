import mapValues from 'lodash/mapValues';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { updateSearchCounts } from '../../api/store/history.js';
import { afterPaint } from '../ui/use-after-paint';

/** Keeps the counts in a search's History entry equal to those on screen. */
export function useSavedCounts(query, runId, groups) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!groups) return;
    // Never cancelled, since the next search must not leave this one without its counts.
    afterPaint(() => dispatch(updateSearchCounts({ query, counts: mapValues(groups, ({ rows }) => rows.length) })));
  }, [dispatch, query, runId, groups]);
}
