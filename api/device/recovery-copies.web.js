import attempt from 'lodash/attempt.js';
import memoize from 'lodash/memoize.js';

const PREFIX = 'recovery/';

// The browser frees the lock when the page ends, however it ends. Until then the copy is its editor's alone.
const claim = memoize((key) => navigator.locks?.request(key, () => new Promise(() => {})).catch(() => {}));

function write(name, text) {
  claim(PREFIX + name);
  localStorage.setItem(PREFIX + name, text);
}

async function readAll() {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith(PREFIX));
  if (keys.length === 0) return [];
  const claimed = (await navigator.locks?.query())?.held.map(({ name }) => name) ?? [];
  return keys.filter((key) => !claimed.includes(key)).map((key) => [key.slice(PREFIX.length), localStorage[key]]);
}

/**
 * The same as on phones, in localStorage: a closing page can cut an IndexedDB write short, but not this one.
 * Where localStorage is full or blocked, autosave still runs.
 */
export const createRecoveryCopies = () => ({
  write: (name, text) => attempt(write, name, text),
  remove: (name) => attempt(() => localStorage.removeItem(PREFIX + name)),
  readAll: () => readAll().catch(() => []),
});
