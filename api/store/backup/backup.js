import { COLLECTIONS } from '../collections.js';
import { settingsChanged } from '../settings.js';
import { readBackup, writeBackup } from './backup-file.js';
import { MAX_BACKUP_BYTES } from './limits.js';

// How browsers and SQLite each say that there is no room.
const isOutOfSpace = (error) => error?.name === 'QuotaExceededError' || /disk is full/.test(error?.message);

const localDate = (date) => new Date(date.getTime() - date.getTimezoneOffset() * 60000).toISOString().slice(0, 10);

/** Notes that the writer has the backup that was made at `exportedAt`. */
export const confirmBackup = (exportedAt) => settingsChanged({ lastBackupAt: exportedAt });

/**
 * Hands a backup to `saveFiles([{ name, text }])`, which answers 'saved', 'cancelled' or 'unknown'. Resolves to
 * `{ delivery: that answer, exportedAt, fileCount, isComplete }`, where `isComplete` is false when part of storage could
 * not be read, or to `{ error: 'exportFailed' }`.
 */
export const exportBackup =
  (saveFiles) =>
  async (dispatch, getState, { persistence }) => {
    const isComplete = await persistence.load();
    const now = new Date();
    const exportedAt = now.toISOString();
    try {
      const files = writeBackup(getState(), exportedAt).map((text, index, { length }) => ({
        name: `rhyme-search-backup-${localDate(now)}${length > 1 ? `-${index + 1}-of-${length}` : ''}.json`,
        text,
      }));
      const delivery = await saveFiles(files);
      if (delivery === 'saved' && isComplete) dispatch(confirmBackup(exportedAt));
      return { delivery, exportedAt, fileCount: files.length, isComplete };
    } catch {
      return { error: 'exportFailed' };
    }
  };

/** The records that an import changes in one collection. */
function mergeCollection(collection, imported, state) {
  const changed = new Map();
  const current = (id) => changed.get(id) ?? collection.selectById(state, id);
  for (const record of imported) {
    for (const merged of collection.backup.merge(record, current(record.id), current)) {
      if (merged !== current(merged.id)) changed.set(merged.id, merged);
    }
  }
  return [...changed.values()];
}

/**
 * Merges a `{ size, readText() }` file into what is here, all or nothing. Resolves to `{ added, updated, skippedCount }`
 * with counts by collection name, or to `{ error }`: one of `readBackup`'s, or 'tooLarge', 'unreadable', 'noSpace' or
 * 'storageFailed'.
 */
export const importBackup =
  (file, collections = COLLECTIONS) =>
  async (dispatch, getState, { persistence }) => {
    if (file.size > MAX_BACKUP_BYTES) return { error: 'tooLarge' };
    const text = await file.readText().catch(() => undefined);
    if (text === undefined) return { error: 'unreadable' };
    const { error, records, skippedCount } = readBackup(text, collections);
    if (error) return { error };

    // Without everything that is here, there is no telling which work is newer.
    if (!(await persistence.load())) return { error: 'storageFailed' };
    await persistence.save();

    const added = {};
    const updated = {};
    try {
      await persistence.commit((state) =>
        [...records].flatMap(([collection, imported]) => {
          const changed = mergeCollection(collection, imported, state);
          updated[collection.name] = changed.filter(({ id }) => collection.selectById(state, id)).length;
          added[collection.name] = changed.length - updated[collection.name];
          return changed.map((record) => ({ collection, record }));
        }),
      );
    } catch (storageError) {
      return { error: isOutOfSpace(storageError) ? 'noSpace' : 'storageFailed' };
    }
    return { added, updated, skippedCount };
  };
