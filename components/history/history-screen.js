import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { createSearchFinder, listWords, selectStarredByQuery } from '../../api/store/browse.js';
import {
  deleteSearch,
  history,
  restoreSearch,
  selectReturningHistoryCount,
  selectVisibleHistory,
} from '../../api/store/history.js';
import { listTimeOf } from '../../api/store/stamp.js';
import { selectLoadStatus } from '../../api/store/status.js';
import { PlanNote } from '../saved/plan-note';
import { SavedList } from '../saved/saved-list';
import { useWhenAdded } from '../saved/use-when-added';
import { usePlan } from '../data/use-plan';
import { useRunSearch } from '../data/search-request';
import { Screen } from '../ui/screen';
import { useUndo } from '../ui/toast';
import { DeleteAllButton } from './delete-all-button';
import { HistoryRow } from './history-row';
import { dayOf, useCalendar } from '../i18n/use-calendar';

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const dispatch = useDispatch();
  const { offer } = useUndo();
  const runSearch = useRunSearch();
  const calendar = useCalendar();
  const { historyEntries: limit } = usePlan();
  const entries = useSelector(selectVisibleHistory);
  const returningCount = useSelector(selectReturningHistoryCount);
  const starredByQuery = useSelector(selectStarredByQuery);
  const isLoaded = useSelector((state) => selectLoadStatus(state, history.name) === 'loaded');
  const [findText, setFindText] = useState('');
  const find = useMemo(() => createSearchFinder(entries, starredByQuery), [entries, starredByQuery]);
  const shown = useMemo(() => find(findText), [find, findText]);
  // Matches are listed best first, not by day.
  const isByDay = shown === entries;

  useWhenAdded(entries[0] && listTimeOf(entries[0]), () => shown.includes(entries[0]) || setFindText(''));

  const deleteWithUndo = useCallback(
    (entry) => {
      dispatch(deleteSearch(entry.id));
      const message = t('deleted', { query: entry.query });
      offer({ key: `search ${entry.id}`, message, undo: () => dispatch(restoreSearch(entry)) });
    },
    [dispatch, offer, t],
  );

  // Each row finds its own heading, so no work is done for the thousands that are not on screen.
  const renderRow = ({ item, index }) => (
    <HistoryRow
      entry={item}
      starred={listWords(starredByQuery.get(item.query) ?? [], findText).join(', ')}
      startsDay={isByDay && (index === 0 || dayOf(item.createdAt) !== dayOf(shown[index - 1].createdAt))}
      hasOwnDay={!isByDay}
      calendar={calendar}
      onRun={runSearch}
      onDelete={deleteWithUndo}
    />
  );

  const planNote = returningCount > 0 ? t('hidden', { count: returningCount, limit }) : t('limit', { limit });
  return (
    <Screen title={t('common:tabs.history')} actions={isLoaded && entries.length > 0 && <DeleteAllButton />}>
      <SavedList
        name={history.name}
        isEmpty={entries.length === 0}
        findText={findText}
        onFind={setFindText}
        data={shown}
        renderItem={renderRow}
        ListFooterComponent={entries.length >= limit ? <PlanNote message={planNote} /> : null}
      />
    </Screen>
  );
}
