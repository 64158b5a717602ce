import { openDB } from 'idb';
import once from 'lodash/once.js';

const DATABASE = 'rhyme-search';
const STORE = 'values';

// Otherwise a browser may clear the database when space is short. Firefox asks the writer, so it waits for their work.
const askToKeep = once(() => navigator.storage?.persist?.().catch(() => {}));
const isWritersWork = (key) => !/^(cache|entitlement)\//.test(key);

/** The same interface as on phones, over IndexedDB: localStorage stops at 5 MB, and has no transactions. */
export function createDeviceStorage() {
  const channel = new BroadcastChannel(DATABASE);
  let connection;

  async function transact(mode, work) {
    connection ??= openDB(DATABASE, 1, { upgrade: (database) => database.createObjectStore(STORE) });
    let transaction;
    try {
      transaction = (await connection).transaction(STORE, mode);
    } catch (error) {
      // Browsers close connections of their own accord. The next attempt opens a new one.
      connection = undefined;
      throw error;
    }
    const result = work(transaction.store).catch((error) => {
      // A request that throws before it is queued would otherwise let the earlier ones commit.
      if (!transaction.error) transaction.abort();
      throw error;
    });
    const [outcome, done] = await Promise.allSettled([result, transaction.done]);
    if (outcome.status === 'rejected' || done.status === 'rejected') {
      throw transaction.error ?? outcome.reason ?? done.reason;
    }
    return outcome.value;
  }

  const readFrom = (store, keys) => Promise.all(keys.map(async (key) => (await store.get(key))?.toString() ?? null));

  return {
    keys: (prefix) => transact('readonly', (store) => store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),

    read: (keys) => transact('readonly', (store) => readFrom(store, keys)),

    async update(keys, change) {
      const writtenKeys = await transact('readwrite', async (store) => {
        const writes = change(await readFrom(store, keys));
        await Promise.all(
          writes.map(async ([key, text]) => (text === null ? store.delete(key) : store.put(text, key))),
        );
        return writes.map(([key]) => key);
      });
      channel.postMessage(writtenKeys);
      if (writtenKeys.some(isWritersWork)) askToKeep();
    },

    onChangeElsewhere(listener) {
      const passOn = (event) => listener(event.data);
      channel.addEventListener('message', passOn);
      return () => channel.removeEventListener('message', passOn);
    },
  };
}
