import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectHasUnsavedChanges } from '../../api/store/status.js';
import { Notice } from '../ui/notice';
import { ToastFloor } from '../ui/toast';

/** With `isOverTabs` false, the screen that holds it has a `ToastOutlet`. */
export function SavingNotice({ isOverTabs = true }) {
  const { t } = useTranslation();
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
  if (!hasUnsavedChanges) return null;
  const notice = <Notice isError icon="warning-outline" message={t('common:notSaved')} />;
  return isOverTabs ? <ToastFloor>{notice}</ToastFloor> : notice;
}
