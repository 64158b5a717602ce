import { useLocale } from '../i18n/use-locale';
import { useSetting } from '../data/use-setting';

/** The day of the last backup file as the writer reads dates, or null if there has been none. */
export function useLastBackupDate() {
  const locale = useLocale();
  const lastBackupAt = useSetting('lastBackupAt');
  return lastBackupAt && new Date(lastBackupAt).toLocaleDateString(locale, { dateStyle: 'long' });
}
