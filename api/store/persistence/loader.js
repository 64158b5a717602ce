import chunk from 'lodash/chunk.js';

import { loadEnded, recordsSetAside, selectLoadStatus } from '../status.js';
import { isSameRecord, keyOf, keyPrefixOf, readPage } from './pages.js';
import { createRetryTimer } from './retry-timer.js';

const PAGES_PER_READ = 8;

// After this much stored text the loader lets the screen have a turn. Small collections load with no pause.
const CHARACTERS_PER_TURN = 16000;

const whenIdle = () =>
  new Promise((resolve) =>
    globalThis.requestIdleCallback ? requestIdleCallback(resolve, { timeout: 50 }) : setTimeout(resolve),
  );

/** Reads collections into memory, a few pages at a time, and keeps trying whatever could not be read. */
export function createLoader({ storage, collections, store, enqueue, showSetAside, isUnsaved, isRunning }) {
  const unreadKeys = new Map();
  const retryTimer = createRetryTimer(load);
  let currentLoad;

  function recordsHeldAt(collection, key) {
    const page = key.slice(keyPrefixOf(collection).length);
    if (collection.pageCount) return collection.selectPage(store.getState(), Number(page));
    return [collection.selectById(store.getState(), page)].filter(Boolean);
  }

  // Memory takes what the pages hold, except where it has a change that storage has yet to get.
  function adopt(collection, keys, records) {
    const held = keys.flatMap((key) => recordsHeldAt(collection, key));
    const unmatched = new Map(held.map((record) => [collection.idOf(record), record]));
    const put = records.filter((record) => {
      const id = collection.idOf(record);
      const old = unmatched.get(id);
      unmatched.delete(id);
      return !isUnsaved(collection, id) && !(old && isSameRecord(old, record));
    });
    const remove = [...unmatched.keys()].filter((id) => !isUnsaved(collection, id));
    if (put.length + remove.length > 0) store.dispatch(collection.synced({ put, remove }));
  }

  async function setDamageAside(collection, key, count) {
    try {
      await storage.update([key], ([text]) => readPage(collection, key, text).repairs);
      store.dispatch(recordsSetAside(count));
    } catch {
      // The damaged lines stay on their page, where no write loses them, until the next launch.
    }
  }

  /** Returns how many characters were read. */
  const readPages = (collection, keys) =>
    enqueue(async () => {
      const texts = await storage.read(keys);
      const pages = keys.map((key, index) => readPage(collection, key, texts[index]));
      const records = pages.flatMap((page) => page.records);
      adopt(collection, keys, records);
      for (const [index, { repairs, damagedCount }] of pages.entries()) {
        showSetAside(repairs);
        if (damagedCount > 0) await setDamageAside(collection, keys[index], damagedCount);
      }
      return texts.reduce((sum, text) => sum + (text?.length ?? 0), 0);
    });

  /** Returns the keys that could not be read. */
  async function readInTurns(collection, keys) {
    const batches = chunk(keys, PAGES_PER_READ);
    const failed = [];
    let characters = 0;
    while (batches.length > 0) {
      if (characters > CHARACTERS_PER_TURN) {
        await whenIdle();
        characters = 0;
      }
      if (!isRunning()) return [...failed, ...batches.flat()];
      const batch = batches.shift();
      try {
        characters += await readPages(collection, batch);
      } catch {
        // One bad page fails a whole read, so find out which it is.
        if (batch.length > 1) batches.unshift(...chunk(batch, 1));
        else failed.push(...batch);
      }
    }
    return failed;
  }

  async function loadCollection(collection) {
    const keys = unreadKeys.get(collection) ?? (await storage.keys(keyPrefixOf(collection)).catch(() => undefined));
    const failed = keys && (await readInTurns(collection, keys));
    unreadKeys.set(collection, failed);
    const isComplete = failed?.length === 0;
    if (isRunning() || isComplete) store.dispatch(loadEnded({ name: collection.name, isComplete }));
    return isComplete;
  }

  async function loadMissing() {
    const missing = collections.filter(({ name }) => selectLoadStatus(store.getState(), name) !== 'loaded');
    const first = await Promise.all(missing.filter((each) => each.isNeededAtLaunch).map(loadCollection));
    const rest = await Promise.all(missing.filter((each) => !each.isNeededAtLaunch).map(loadCollection));
    const isComplete = [...first, ...rest].every(Boolean);
    if (isComplete) retryTimer.cancel();
    else if (isRunning()) retryTimer.schedule();
    return isComplete;
  }

  function load() {
    currentLoad ??= loadMissing().finally(() => (currentLoad = undefined));
    return currentLoad;
  }

  return {
    load,
    stop: retryTimer.cancel,

    loadRecord: (collection, id) =>
      readPages(collection, [keyOf(collection, id)]).then(
        () => true,
        () => false,
      ),

    /** Takes in what another browser tab wrote. A failure is harmless, since each write reads its page first. */
    refresh(keys) {
      for (const collection of collections.filter((each) => !each.ignoresOtherTabs)) {
        const ownKeys = keys.filter((key) => key.startsWith(keyPrefixOf(collection)));
        readInTurns(collection, ownKeys);
      }
    },
  };
}
