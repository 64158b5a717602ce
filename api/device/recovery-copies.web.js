import attempt from 'lodash/attempt.js';

const PREFIX = 'recovery/';

async function readAll() {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith(PREFIX));
  return keys.map((key) => [key.slice(PREFIX.length), localStorage.getItem(key)]);
}

/**
 * The same as on phones, in localStorage: a closing page can cut an IndexedDB write short, but not this one.
 * Where localStorage is full or blocked, autosave still runs.
 */
export const createRecoveryCopies = () => ({
  write: (name, text) => attempt(() => localStorage.setItem(PREFIX + name, text)),
  remove: (name) => attempt(() => localStorage.removeItem(PREFIX + name)),
  readAll: () => readAll().catch(() => []),
});
