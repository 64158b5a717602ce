import { changePage, keyOf } from '../../api/store/persistence/pages.js';
import { drafts } from '../../api/store/drafts.js';

/** A draft that was last edited `age` minutes before 2026 began. */
export function makeDraft(id, { age = 0, ...fields } = {}) {
  const time = new Date(Date.UTC(2026, 0, 1) - age * 60000).toISOString();
  const blank = { id, title: '', form: 'lyrics', body: `Words of ${id}`, pinned: false };
  return { ...blank, createdAt: time, updatedAt: time, ...fields };
}

/** The `[key, text]` pairs that storage holds for some drafts. */
export const storedValuesOf = (list) =>
  list.flatMap((ours) => changePage(drafts, keyOf(drafts, ours.id), null, [{ id: ours.id, ours }]).writes);

/** Recovery copies in memory, with the interface of api/device/recovery-copies.js. */
export function createMemoryCopies(entries) {
  const texts = new Map(entries);
  return {
    texts,
    write: (name, text) => texts.set(name, text),
    remove: (name) => texts.delete(name),
    readAll: async () => [...texts],
  };
}
