// The first release kept everything in AsyncStorage, which loses data when a read fails: iOS forgets the key, and
// Android deletes its whole database if that does not open at the first try.
import AsyncStorage from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk.js';

import { inTransaction } from './database.js';

const OLD_KEY = /^(settings|history|favourites|drafts|pictures|entitlement|recovery|set-aside|cache)\/|^crashReport$/;
const KEYS_PER_TRANSACTION = 64;

/**
 * Moves those values into the database. Each is marked as moved in the transaction that stores it, so a kill at any
 * moment neither loses one nor brings back one that has been deleted since. Make one for each run of the app.
 */
export function createMover() {
  // What failed to read in this run. iOS answers null for these from then on, and has them again at the next launch
  // provided that nothing is written to AsyncStorage meanwhile.
  const unread = new Set();

  async function readOld(key) {
    const text = await AsyncStorage.getItem(key).catch(() => undefined);
    if (text === undefined) unread.add(key);
    // Values were padded with spaces on iOS.
    return text ? [[key, text.trimEnd()]] : [];
  }

  async function move(database, keys) {
    const found = (await Promise.all(keys.map(readOld))).flat();
    if (found.length === 0) return;
    await inTransaction(database, async () => {
      for (const [key, text] of found) {
        await database.runAsync('INSERT OR IGNORE INTO entries VALUES (?, ?)', key, text);
        await database.runAsync('INSERT INTO moved VALUES (?)', key);
      }
    });
    for (const [key] of found) unread.delete(key);
  }

  return {
    listKeys: async () => (await AsyncStorage.getAllKeys()).filter((key) => OLD_KEY.test(key)),

    async moveAll(database, keys) {
      if (keys.length === 0) return;
      const moved = new Set((await database.getAllAsync('SELECT key FROM moved')).map(({ key }) => key));
      const left = keys.filter((key) => !moved.has(key) && !key.startsWith('cache/'));
      for (const batch of chunk(left, KEYS_PER_TRANSACTION)) await move(database, batch);
      if (unread.size === 0) await AsyncStorage.multiRemove(keys).catch(() => {});
    },

    unreadKeys: () => [...unread],

    /** Rejects unless the database has all that the old storage held for `keys`. */
    async ensureMoved(database, keys) {
      const unreadAmong = () => keys.filter((key) => unread.has(key));
      await move(database, unreadAmong());
      if (unreadAmong().length > 0) throw new Error('A value in the old storage could not be read.');
    },
  };
}
