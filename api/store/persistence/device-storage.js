import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// iOS keeps every value of up to 1,024 characters in one manifest, and rewrites all of it on each change.
// A longer value gets a file of its own, so a change writes only that file.
const SHORTEST_VALUE = Platform.OS === 'ios' ? 1025 : 0;

async function read(keys) {
  if (keys.length === 0) return [];
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => text?.trimEnd() ?? null);
}

// Removals come last, so that a kill in between leaves a copy too many and never one too few.
async function write(writes) {
  const values = writes.filter(([, text]) => text !== null).map(([key, text]) => [key, text.padEnd(SHORTEST_VALUE)]);
  const removals = writes.filter(([, text]) => text === null).map(([key]) => key);
  if (values.length > 0) await AsyncStorage.multiSet(values);
  if (removals.length > 0) await AsyncStorage.multiRemove(removals);
}

/** Text values by key, on AsyncStorage. */
export const createDeviceStorage = () => ({
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),

  /** Resolves to each key's text, or null. */
  read,

  /** Reads `keys`, and applies the `[key, text or null]` writes that `change(texts)` returns, all or none. */
  async update(keys, change) {
    const texts = await read(keys);
    const writes = change(texts);
    try {
      await write(writes);
    } catch (error) {
      // iOS has no transactions: it writes what it can, and serves even the failed values from memory.
      await write(keys.map((key, index) => [key, texts[index]])).catch(() => {});
      throw error;
    }
  },

  /** Calls back with the keys that another browser tab wrote. A phone runs one copy of the app. */
  onChangeElsewhere: () => () => {},
});
