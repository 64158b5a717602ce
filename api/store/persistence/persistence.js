import pLimit from 'p-limit';

import { createLoader } from './loader.js';
import { keyPrefixOf, readPage, setAsidePrefixOf } from './pages.js';
import { createSaver } from './saver.js';

/** Keeps the collections in `store` and in `storage` the same. */
export function createPersistence({ storage, collections, store, caches }) {
  let stopListening;

  // Damage is set aside in the course of other reads and writes, so memory is told of it here.
  function showSetAside(writes) {
    for (const collection of collections.filter(({ rawPrefix }) => rawPrefix)) {
      const own = writes.filter(([key]) => key.startsWith(keyPrefixOf(collection)));
      const put = own.flatMap(([key, text]) => readPage(collection, key, text).records);
      if (put.length > 0) store.dispatch(collection.synced({ put }));
    }
  }

  // Reads and writes share one queue, so that a slow read can never undo a later write.
  const enqueue = pLimit(1);
  const shared = { storage, collections, store, enqueue, showSetAside, isRunning: () => Boolean(stopListening) };
  const saver = createSaver({ ...shared, makeRoom: () => Promise.all(caches.map((cache) => cache.clear())) });
  const loader = createLoader({ ...shared, isUnsaved: saver.isUnsaved });

  return {
    /** Takes each action with the state before and after it, and saves what it changed. */
    noteChanges: saver.noteChanges,

    /** Starts loading and following other tabs. Resolves like `load`. */
    start() {
      stopListening ??= storage.onChangeElsewhere((keys) => [loader, ...caches].forEach((each) => each.refresh(keys)));
      return loader.load();
    },

    stop() {
      stopListening?.();
      stopListening = undefined;
      loader.stop();
      saver.stop();
    },

    /** Reads whatever is still unread, now. Resolves to whether everything is loaded. */
    load: loader.load,

    /** `(collection, id)`: reads one record ahead of its collection. Resolves to whether storage answered. */
    loadRecord: loader.loadRecord,

    /** Writes whatever is unsaved, now. Resolves to whether every change made so far is stored. */
    save: saver.save,

    /** `(collection, id)`: resolves once storage has that record as memory does, however many retries it takes. */
    whenSaved: saver.whenSaved,

    /**
     * Stores the `{ collection, record }` items that `plan(state)` returns, all or none, and only then puts them in
     * memory. Rejects with storage's error.
     */
    commit: saver.commit,

    /** Deletes the lines of the named collection that were set aside as damaged. */
    dropSetAside: (name) =>
      enqueue(async () => {
        const keys = await storage.keys(setAsidePrefixOf(name));
        if (keys.length > 0) await storage.update([], () => keys.map((key) => [key, null]));
      }).catch(() => {}),
  };
}
