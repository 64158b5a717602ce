import { useLocale } from '../library/use-locale';
import { useSetting } from '../settings/use-setting';

/** The day of the last backup file as the writer reads dates, or null if there has been none. */
export function useLastBackupDate() {
  const locale = useLocale();
  const lastBackupAt = useSetting('lastBackupAt');
  return lastBackupAt && new Date(lastBackupAt).toLocaleDateString(locale, { dateStyle: 'long' });
}
