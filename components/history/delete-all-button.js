import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { clearHistory, history, restoreSearches, selectHiddenHistoryCount } from '../../api/store/history.js';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { useUndo } from '../ui/toast';

export function DeleteAllButton() {
  const { t } = useTranslation('history');
  const dispatch = useDispatch();
  const { offer } = useUndo();
  const entries = useSelector(history.selectAll);
  const hiddenCount = useSelector(selectHiddenHistoryCount);
  const [isAsking, setIsAsking] = useState(false);

  function deleteAll() {
    dispatch(clearHistory());
    offer({ key: entries, message: t('deleteAll.done'), undo: () => dispatch(restoreSearches(entries)) });
  }

  const sentences = [
    t('deleteAll.count', { count: entries.length }),
    hiddenCount > 0 && t('deleteAll.hidden', { count: hiddenCount }),
    t('deleteAll.effect'),
  ];
  return (
    <>
      <Button kind="plain" title={t('deleteAll.open')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('deleteAll.title')}
          message={sentences.filter(Boolean).join(' ')}
          confirmTitle={t('deleteAll.confirm')}
          onConfirm={deleteAll}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
