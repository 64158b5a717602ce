import pLimit from 'p-limit';

import { FORMAT } from './format.js';

const BOUNDS = {
  replies: { maxEntries: 600, maxCharacters: 8_000_000 },
  definitions: { maxEntries: 1000, maxCharacters: 4_000_000 },
};

// One freak reply must not push out hundreds of others.
const MAX_VALUE_CHARACTERS = 300_000;

const wordOf = (key) => key.slice(key.indexOf(':') + 1);

/**
 * A stored cache of JSON values under keys of the form `<kind>:<word>`. It drops its oldest entries first, and never
 * rejects. An entry's age and size are in its storage key, so there is no index to rewrite on each change or to fall
 * out of step after a kill.
 */
export function createCache(storage, name, { maxEntries, maxCharacters }) {
  const prefix = `cache/${name}/`;
  const enqueue = pLimit(1);
  // Each tells which keys it covers. Storage has yet to get those from `appliedCount` on.
  const deletions = [];
  let appliedCount = 0;
  let knownEntries;

  const isDeletedSince = (count, key) => deletions.slice(count).some((covers) => covers(key));

  function parseKey(storageKey) {
    const [format, serial, size, ...key] = storageKey.slice(prefix.length).split('/');
    return { storageKey, format: Number(format), serial: Number(serial), size: Number(size), key: key.join('/') };
  }

  async function listEntries() {
    knownEntries ??= (await storage.keys(prefix)).map(parseKey).sort((a, b) => b.serial - a.serial);
    return knownEntries;
  }

  const write = (writes) => storage.update([], () => writes);

  async function applyDeletions(count) {
    if (appliedCount >= count) return;
    knownEntries = undefined;
    const keys = (await storage.keys(prefix)).filter((each) => isDeletedSince(appliedCount, parseKey(each).key));
    if (keys.length > 0) await write(keys.map((key) => [key, null]));
    appliedCount = count;
  }

  // A deletion that failed is tried again before anything else, so nothing is read from behind it.
  function attempt(job) {
    const count = deletions.length;
    return enqueue(() => applyDeletions(count).then(job)).catch(() => undefined);
  }

  async function get(key) {
    // An entry of another format is never read, and leaves with age.
    const entry = (await listEntries()).find((each) => each.key === key && each.format === FORMAT);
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

  function writerFor(key) {
    const count = deletions.length;
    return (value) => attempt(async () => void (isDeletedSince(count, key) || (await set(key, value))));
  }

  function remove(covers) {
    deletions.push(covers);
    return attempt();
  }

  return {
    /** Resolves to undefined when there is no such entry. */
    get: (key) => attempt(() => get(key)),
    set: (key, value) => writerFor(key)(value),
    /** Take this before asking a service. It stores the answer, unless the word has been deleted in the meantime. */
    writerFor,
    forget: (word) => remove((key) => wordOf(key) === word),
    clear: () => remove(() => true),
    /** Takes the keys that another browser tab wrote. */
    refresh(keys) {
      if (keys.some((key) => key.startsWith(prefix))) knownEntries = undefined;
    },
  };
}

export const createCaches = (storage) =>
  Object.fromEntries(Object.entries(BOUNDS).map(([name, bounds]) => [name, createCache(storage, name, bounds)]));
