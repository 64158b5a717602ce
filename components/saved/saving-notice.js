import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectHasUnsavedChanges } from '../../api/store/status.js';
import { Notice } from '../ui/notice';

export function SavingNotice() {
  const { t } = useTranslation();
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
  return hasUnsavedChanges ? <Notice isError icon="warning-outline" message={t('common:notSaved')} /> : null;
}
