import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { clearHistory } from '../../api/store/history.js';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { useToast } from '../ui/toast';

export function DeleteAllButton({ shownCount, hiddenCount }) {
  const { t } = useTranslation('history');
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isAsking, setIsAsking] = useState(false);

  function deleteAll() {
    dispatch(clearHistory());
    showToast({ message: t('deleteAll.done') });
  }

  const sentences = [
    t('deleteAll.count', { count: shownCount + hiddenCount }),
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
