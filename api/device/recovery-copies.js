import zip from 'lodash/zip.js';

import { createDeviceStorage } from '../store/persistence/device-storage';

const PREFIX = 'recovery/';

/**
 * Named texts that outlive a kill. One write runs at a time and only the latest text waits, so fast typing builds no
 * backlog. A failure is passed over: the draft's own save meets it too, and reports it.
 */
export function createRecoveryCopies() {
  const storage = createDeviceStorage();
  const waiting = new Map();
  let isWriting = false;

  async function write(name, text) {
    waiting.set(PREFIX + name, text);
    if (isWriting) return;
    isWriting = true;
    while (waiting.size > 0) {
      const writes = [...waiting];
      waiting.clear();
      await storage.update([], () => writes).catch(() => {});
    }
    isWriting = false;
  }

  async function readAll() {
    const keys = await storage.keys(PREFIX);
    const names = keys.map((key) => key.slice(PREFIX.length));
    return zip(names, await storage.read(keys));
  }

  return { write, remove: (name) => write(name, null), readAll: () => readAll().catch(() => []) };
}
