import zip from 'lodash/zip.js';

import { createDeviceStorage } from '../store/persistence/device-storage';

const PREFIX = 'recovery/';

/**
 * Named texts that outlive a kill. A write takes its turn in storage at once, ahead of any later save, and carries the
 * latest text by then, so fast typing builds no backlog. A failure is passed over: the draft's own save meets it too,
 * and reports it.
 */
export function createRecoveryCopies() {
  const storage = createDeviceStorage();
  let waiting;

  function write(name, text) {
    if (waiting) return waiting.set(PREFIX + name, text);
    const batch = new Map([[PREFIX + name, text]]);
    const close = () => waiting === batch && (waiting = undefined);
    waiting = batch;
    storage
      .update([], () => {
        close();
        return [...batch];
      })
      .catch(close);
  }

  async function readAll() {
    const keys = await storage.keys(PREFIX);
    const names = keys.map((key) => key.slice(PREFIX.length));
    return zip(names, await storage.read(keys));
  }

  return { write, remove: (name) => write(name, null), readAll: () => readAll().catch(() => []) };
}
