import pLimit from 'p-limit';

import { inTransaction, openDatabase } from './database.js';
import { createMover } from './old-storage.js';

const AMONG_KEYS = 'key IN (SELECT value FROM json_each(?))';
const LAST_CHARACTER = '\u{10FFFF}';

/** Text values by key, on SQLite. Calls run in the order made, since a transaction takes in all that its connection does. */
export function createSqliteStorage() {
  const enqueue = pLimit(1);
  const mover = createMover();
  let database;

  async function connect() {
    // This comes first, as it is also what keeps the database's folder out of iCloud backups.
    const oldKeys = await mover.listKeys();
    const opened = await openDatabase();
    await mover.moveAll(opened, oldKeys);
    return opened;
  }

  const inTurn = (work) =>
    enqueue(async () => {
      database ??= await connect();
      return work();
    });

  async function listKeys(prefix) {
    const sql = 'SELECT key FROM entries WHERE key BETWEEN ? AND ?';
    const rows = await database.getAllAsync(sql, prefix, prefix + LAST_CHARACTER);
    return [...rows.map(({ key }) => key), ...mover.unreadKeys().filter((key) => key.startsWith(prefix))];
  }

  async function read(keys) {
    if (keys.length === 0) return [];
    await mover.ensureMoved(database, keys);
    const rows = await database.getAllAsync(`SELECT key, text FROM entries WHERE ${AMONG_KEYS}`, JSON.stringify(keys));
    const texts = new Map(rows.map(({ key, text }) => [key, text]));
    return keys.map((key) => texts.get(key) ?? null);
  }

  // Removals come first, since they make room.
  async function write(writes) {
    const texts = [...new Map(writes)];
    const removed = texts.filter(([, text]) => text === null).map(([key]) => key);
    if (removed.length > 0) await database.runAsync(`DELETE FROM entries WHERE ${AMONG_KEYS}`, JSON.stringify(removed));
    for (const [key, text] of texts) {
      if (text !== null) await database.runAsync('INSERT OR REPLACE INTO entries VALUES (?, ?)', key, text);
    }
  }

  return {
    keys: (prefix) => inTurn(() => listKeys(prefix)),

    /** Resolves to each key's text, or null. */
    read: (keys) => inTurn(() => read(keys)),

    /** Reads `keys`, and applies the `[key, text or null]` writes that `change(texts)` returns, all or none. */
    update: (keys, change) =>
      inTurn(async () => {
        const writes = change(await read(keys));
        await inTransaction(database, () => write(writes));
      }),

    /** Calls back with the keys that another browser tab wrote. A phone runs one copy of the app. */
    onChangeElsewhere: () => () => {},
  };
}
