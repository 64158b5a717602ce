/**
 * Storage in memory, with faults to order. Each `connect()` is one launch or browser tab over the same `values`.
 * `capacity` is in characters, and `failsRead(key)` and `failsWrite(key)` pick what fails. While `isRecording`,
 * `snapshots` collects the values after every single write, as a kill would have left them.
 */
export function createMemoryDisk(values = {}) {
  const listeners = new Map();
  const disk = {
    values: { ...values },
    capacity: Infinity,
    failsRead: () => false,
    failsWrite: () => false,
    isRecording: false,
    snapshots: [],
    charactersWritten: 0,
    size: (of = disk.values) => Object.values(of).reduce((sum, text) => sum + text.length, 0),
    connect,
  };

  function read(keys) {
    if (keys.some((key) => disk.failsRead(key))) throw new Error('Failed to read storage file.');
    return keys.map((key) => disk.values[key] ?? null);
  }

  function write(writes) {
    if (writes.some(([key]) => disk.failsWrite(key))) throw new Error('Failed to write value.');
    const next = { ...disk.values };
    const steps = [];
    for (const [key, text] of writes) {
      if (text === null) delete next[key];
      else next[key] = text;
      if (disk.isRecording) steps.push({ ...next });
    }
    if (disk.size(next) > Math.max(disk.capacity, disk.size())) throw new Error('database or disk is full (code 13)');
    disk.values = next;
    disk.snapshots.push(...steps);
    disk.charactersWritten += writes.reduce((sum, [, text]) => sum + (text?.length ?? 0), 0);
  }

  function connect({ hearsOtherTabs = true } = {}) {
    const storage = {
      async keys(prefix) {
        read([prefix]);
        return Object.keys(disk.values).filter((key) => key.startsWith(prefix));
      },
      read: async (keys) => read(keys),
      async update(keys, change) {
        const writes = change(read(keys));
        write(writes);
        listeners.forEach((listener, tab) => tab !== storage && listener(writes.map(([key]) => key)));
      },
      onChangeElsewhere(listener) {
        if (hearsOtherTabs) listeners.set(storage, listener);
        return () => listeners.delete(storage);
      },
    };
    return storage;
  }

  return disk;
}
