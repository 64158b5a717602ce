import { FORMAT } from './format.js';
import { createQueue } from './queue.js';

const BOUNDS = {
  replies: { maxEntries: 600, maxCharacters: 8_000_000 },
  definitions: { maxEntries: 1000, maxCharacters: 4_000_000 },
};

// Far below Android's 2 MB limit for reading one value, even at three bytes a character.
const MAX_VALUE_CHARACTERS = 300_000;

/**
 * A stored cache of JSON values that drops its oldest entries first, and never rejects. An entry's age and size are in
 * its storage key, so there is no index to rewrite on each change or to fall out of step after a kill.
 */
export function createCache(storage, name, { maxEntries, maxCharacters }) {
  const prefix = `cache/${name}/`;
  const enqueue = createQueue();
  const attempt = (job) => enqueue(job).catch(() => undefined);
  let knownEntries;

  function parseKey(storageKey) {
    const [format, serial, size, ...key] = storageKey.slice(prefix.length).split('/');
    // An entry of another format matches no key, and leaves with age.
    return { storageKey, serial: Number(serial), size: Number(size), key: Number(format) === FORMAT && key.join('/') };
  }

  async function listEntries() {
    knownEntries ??= (await storage.keys(prefix)).map(parseKey).sort((a, b) => b.serial - a.serial);
    return knownEntries;
  }

  const write = (writes) => storage.update([], () => writes);

  async function get(key) {
    const entry = (await listEntries()).find((each) => each.key === key);
    const [text] = entry ? await storage.read([entry.storageKey]) : [];
    return text ? JSON.parse(text) : undefined;
  }

  async function set(key, value) {
    const text = JSON.stringify(value);
    if (text.length > MAX_VALUE_CHARACTERS) return;
    const entries = await listEntries();
    const added = parseKey(`${prefix}${FORMAT}/${(entries[0]?.serial || 0) + 1}/${text.length}/${key}`);
    const kept = [added];
    const dropped = [];
    let characters = added.size;
    for (const entry of entries) {
      if (entry.key !== key) characters += entry.size;
      (entry.key !== key && kept.length < maxEntries && characters <= maxCharacters ? kept : dropped).push(entry);
    }
    await write([[added.storageKey, text], ...dropped.map(({ storageKey }) => [storageKey, null])]);
    knownEntries &&= kept;
  }

  async function clear() {
    knownEntries = undefined;
    const keys = await storage.keys(prefix);
    if (keys.length > 0) await write(keys.map((key) => [key, null]));
  }

  return {
    /** Resolves to undefined when there is no such entry. */
    get: (key) => attempt(() => get(key)),
    set: (key, value) => attempt(() => set(key, value)),
    clear: () => attempt(clear),
    /** Takes the keys that another browser tab wrote. */
    refresh(keys) {
      if (keys.some((key) => key.startsWith(prefix))) knownEntries = undefined;
    },
  };
}

export const createCaches = (storage) =>
  Object.fromEntries(Object.entries(BOUNDS).map(([name, bounds]) => [name, createCache(storage, name, bounds)]));
