import { saveEnded, selectHasUnsavedChanges } from '../status.js';
import { changePage, keyOf } from './pages.js';
import { createRetryTimer } from './retry-timer.js';

function groupByPage(changes) {
  const pages = new Map();
  for (const change of changes) {
    const key = keyOf(change.collection, change.id);
    if (!pages.has(key)) pages.set(key, []);
    pages.get(key).push(change);
  }
  return pages;
}

/** Keeps track of the records that storage does not have yet, and writes them. */
export function createSaver({ storage, collections, store, enqueue, showSetAside, makeRoom, isRunning }) {
  // For each collection, id → the version that the unsaved change was made from.
  const unsaved = new Map(collections.map((collection) => [collection, new Map()]));
  const retryTimer = createRetryTimer(save);
  let waiting = [];
  let nextSave;

  const isUnsaved = (collection, id) => unsaved.get(collection).has(id);

  /** Writes changes as one update, and returns the records that conflicts produced. */
  async function write(changes) {
    const pages = groupByPage(changes);
    const keys = [...pages.keys()];
    let results;
    await storage.update(keys, (texts) => {
      results = keys.map((key, index) => {
        const [{ collection }] = pages.get(key);
        return { collection, ...changePage(collection, key, texts[index], pages.get(key)) };
      });
      return results.flatMap(({ writes }) => writes);
    });
    showSetAside(results.filter(({ collection }) => !collection.rawPrefix).flatMap(({ writes }) => writes));
    return results.flatMap(({ collection, resolved }) => resolved.map((record) => ({ collection, record })));
  }

  async function writeMakingRoom(changes) {
    try {
      return await write(changes);
    } catch {
      await makeRoom();
      return write(changes);
    }
  }

  /** Puts records that storage now has into memory, unless a newer change to them is waiting. */
  function adopt(stored) {
    for (const collection of collections) {
      const put = stored
        .filter((item) => item.collection === collection && !isUnsaved(collection, collection.idOf(item.record)))
        .map(({ record }) => record);
      if (put.length > 0) store.dispatch(collection.synced({ put }));
    }
  }

  async function saveChanges(changes, writeChanges) {
    let resolved;
    try {
      resolved = await writeChanges(changes);
    } catch {
      return false;
    }
    for (const { collection, id, ours } of changes) {
      if (collection.selectById(store.getState(), id) === ours) unsaved.get(collection).delete(id);
      else unsaved.get(collection).set(id, ours);
    }
    adopt(resolved);
    return true;
  }

  // One page that cannot be written, or has no room to grow, must not hold back the others.
  async function savePageByPage(changes) {
    const pages = [...groupByPage(changes).values()];
    if (pages.length === 1) return false;
    let isSaved = true;
    for (const page of pages) isSaved = (await saveChanges(page, write)) && isSaved;
    return isSaved;
  }

  async function saveUnsaved() {
    const state = store.getState();
    const changes = collections.flatMap((collection) =>
      [...unsaved.get(collection)].map(([id, base]) => ({
        collection,
        id,
        base,
        ours: collection.selectById(state, id),
      })),
    );
    // What could not be read back must not replace what can. It stays in memory, as a change that is not saved.
    const sound = changes.filter(({ collection, ours }) => !ours || collection.schema.safeParse(ours).success);
    const isWritten =
      sound.length === 0 || (await saveChanges(sound, writeMakingRoom)) || (await savePageByPage(sound));
    const isSaved = isWritten && sound.length === changes.length;

    if (isWritten) retryTimer.cancel();
    else if (isRunning()) retryTimer.schedule();
    if (selectHasUnsavedChanges(store.getState()) === isSaved) store.dispatch(saveEnded(isSaved));
    waiting = waiting.filter(({ collection, id, resolve }) => isUnsaved(collection, id) || resolve());
    return isSaved;
  }

  function save() {
    nextSave ??= enqueue(() => {
      nextSave = undefined;
      return saveUnsaved();
    });
    return nextSave;
  }

  return {
    save,
    isUnsaved,
    stop: retryTimer.cancel,

    noteChanges(action, before, after) {
      for (const collection of collections) {
        if (collection.isSync(action)) continue;
        for (const [id, base] of collection.differences(before, after)) {
          if (!isUnsaved(collection, id)) unsaved.get(collection).set(id, base);
          save();
        }
      }
    },

    whenSaved: (collection, id) =>
      new Promise((resolve) => (isUnsaved(collection, id) ? waiting.push({ collection, id, resolve }) : resolve())),

    commit: (plan) =>
      enqueue(async () => {
        const state = store.getState();
        const stored = plan(state);
        if (stored.length === 0) return;
        const changes = stored.map(({ collection, record }) => ({
          collection,
          id: record.id,
          base: collection.selectById(state, record.id),
          ours: record,
        }));
        adopt([...stored, ...(await writeMakingRoom(changes))]);
      }),
  };
}
