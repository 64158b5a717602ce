import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { findSearches } from '../../api/store/browse.js';
import {
  deleteSearch,
  history,
  restoreSearch,
  selectHiddenHistoryCount,
  selectVisibleHistory,
} from '../../api/store/history.js';
import { selectLoadStatus } from '../../api/store/status.js';
import { PlanNote } from '../saved/plan-note';
import { SavedList } from '../saved/saved-list';
import { usePlan } from '../data/use-plan';
import { useRunSearch } from '../data/search-request';
import { Screen } from '../ui/screen';
import { useToast } from '../ui/toast';
import { DeleteAllButton } from './delete-all-button';
import { HistoryRow } from './history-row';
import { dayOf, useCalendar } from '../i18n/use-calendar';

export function HistoryScreen() {
  const { t } = useTranslation('history');
  const dispatch = useDispatch();
  const showToast = useToast();
  const runSearch = useRunSearch();
  const calendar = useCalendar();
  const { historyEntries: limit } = usePlan();
  const entries = useSelector(selectVisibleHistory);
  const hiddenCount = useSelector(selectHiddenHistoryCount);
  const isLoaded = useSelector((state) => selectLoadStatus(state, history.name) === 'loaded');
  const [findText, setFindText] = useState('');
  const shown = useMemo(() => findSearches(entries, findText), [entries, findText]);

  // An old find must not hide the next search that is saved.
  if (entries.length === 0 && findText !== '') setFindText('');

  const deleteWithUndo = useCallback(
    (entry) => {
      dispatch(deleteSearch(entry.id));
      const action = { title: t('common:undo'), onPress: () => dispatch(restoreSearch(entry)) };
      showToast({ message: t('deleted', { query: entry.query }), action });
    },
    [dispatch, showToast, t],
  );

  // Each row finds its own heading, so no work is done for the thousands that are not on screen.
  const renderRow = ({ item, index }) => (
    <HistoryRow
      entry={item}
      startsDay={index === 0 || dayOf(item.createdAt) !== dayOf(shown[index - 1].createdAt)}
      calendar={calendar}
      onRun={runSearch}
      onDelete={deleteWithUndo}
    />
  );

  const planNote = hiddenCount > 0 ? t('hidden', { count: hiddenCount, limit }) : t('limit', { limit });
  return (
    <Screen
      title={t('common:tabs.history')}
      actions={
        isLoaded && entries.length > 0 && <DeleteAllButton shownCount={entries.length} hiddenCount={hiddenCount} />
      }
    >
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
