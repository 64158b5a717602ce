import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { pickTextFile, saveJsonFiles } from '../../api/device/files';
import { confirmBackup, exportBackup, importBackup } from '../../api/store/backup/backup.js';
import { MAX_BACKUP_MEGABYTES } from '../../api/store/backup/limits.js';
import { selectReturningHistoryCount } from '../../api/store/history.js';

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
    const report = await dispatch(
      exportBackup((files) => {
        // iOS never answers if the writer picks an app and then backs out of it, so nothing waits on the answer.
        setLast(null);
        return saveJsonFiles(files);
      }),
    );
    setLast(report.delivery === 'cancelled' ? null : report);
  }

  function confirmDownload() {
    dispatch(confirmBackup(last.exportedAt));
    setLast({ ...last, delivery: 'saved' });
  }

  async function importFile() {
    const file = await pickTextFile().catch(() => setLast({ error: 'unreadable' }));
    if (!file) return;
    setLast({ working: 'importing' });
    const report = await dispatch(importBackup(file)).finally(file.release);
    setLast({ ...report, hiddenCount: selectReturningHistoryCount(store.getState()) });
  }

  function describe() {
    if (last.working) return { message: t(last.working), icon: 'hourglass-outline' };
    if (last.error) return { message: t(`errors.${last.error}`, { megabytes: MAX_BACKUP_MEGABYTES }), isError: true };
    if (last.added) return { message: describeImport(t, last, last.hiddenCount), icon: 'checkmark' };
    if (!last.isComplete) return { message: t('partial'), isError: true };
    const parts = last.fileCount > 1 ? ` ${t('parts', { files: last.fileCount })}` : '';
    if (last.delivery === 'saved') return { message: t('exported') + parts, icon: 'checkmark' };
    return {
      message: t('download.started') + parts,
      action: { title: t('download.confirm'), onPress: confirmDownload },
    };
  }

  return { exportFile, importFile, isBusy: Boolean(last?.working), outcome: last && describe() };
}
