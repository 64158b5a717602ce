import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { pickTextFile, saveJsonFile } from '../../api/device/files';
import { MAX_BACKUP_MEGABYTES } from '../../api/store/backup/backup-file.js';
import { exportBackup, importBackup } from '../../api/store/backup/backup.js';
import { selectHiddenHistoryCount } from '../../api/store/history.js';

function describeImport(t, { added, updated, skippedCount }, hiddenCount) {
  const { settings: addedSettings, ...addedWork } = added;
  const { settings: updatedSettings, ...updatedWork } = updated;
  const counts = [
    ...Object.entries(addedWork).map(([name, count]) => [`added.${name}`, count]),
    ['updated', Object.values(updatedWork).reduce((sum, count) => sum + count, 0)],
    ['settings', addedSettings + updatedSettings],
  ];
  const say = (lines) => lines.filter(([, count]) => count > 0).map(([key, count]) => t(key, { count }));
  const changes = say(counts);
  const remarks = say([
    ['skipped', skippedCount],
    ['hidden', added.history > 0 ? hiddenCount : 0],
  ]);
  return [...(changes.length > 0 ? changes : [t('nothingNew')]), ...remarks].join('\n');
}

/** The export and the import, and `outcome`: the props of a notice saying how the last one is going or went. */
export function useBackup() {
  const { t } = useTranslation('backup');
  const dispatch = useDispatch();
  const store = useStore();
  const [last, setLast] = useState(null);

  async function exportFile() {
    setLast({ working: 'exporting' });
    setLast(await dispatch(exportBackup(saveJsonFile)));
  }

  async function importFile() {
    const file = await pickTextFile().catch(() => setLast({ error: 'unreadable' }));
    if (!file) return;
    setLast({ working: 'importing' });
    const report = await dispatch(importBackup(file));
    setLast({ ...report, hiddenCount: selectHiddenHistoryCount(store.getState()) });
  }

  function describe() {
    if (last.working) return { message: t(last.working), icon: 'hourglass-outline' };
    if (last.error) return { message: t(`errors.${last.error}`, { megabytes: MAX_BACKUP_MEGABYTES }), isError: true };
    if (last.added) return { message: describeImport(t, last, last.hiddenCount), icon: 'checkmark' };
    return last.isComplete ? { message: t('exported'), icon: 'checkmark' } : { message: t('partial'), isError: true };
  }

  return { exportFile, importFile, isBusy: Boolean(last?.working), outcome: last && describe() };
}
