// The native half of AsyncStorage 2.2.0, after RNCAsyncStorage.mm and AsyncStorageModule.java. The library's own mock
// has none of their faults.
import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';
const LONGEST_INLINE = 1024;

/**
 * `manifest` is the list of keys on disk, and `loaded` its copy in memory, which any write stores again. On iOS a long
 * value is in `files`, and null in the manifest. Android has one table, so there the two never differ.
 */
export const oldStorage = {
  reset() {
    Object.assign(this, { manifest: new Map(), files: new Map(), failsRead: () => false, failsWrite: false });
    this.startProcess();
  },
  startProcess() {
    this.loaded = new Map(this.manifest);
  },
};
oldStorage.reset();

// iOS answers with a list of errors, and Android with one.
const failure = (message) => (IS_IOS ? [{ message }] : { message });

function getValue(key, failed) {
  const { loaded, files, failsRead } = oldStorage;
  const isInFile = loaded.get(key) === null;
  if ((isInFile || !IS_IOS) && failsRead(key)) failed.push(key);
  if (!isInFile) return loaded.get(key) ?? null;
  if (files.has(key) && !failed.includes(key)) return files.get(key);
  loaded.delete(key);
  return null;
}

function change(callback, apply) {
  if (oldStorage.failsWrite) return callback(failure(IS_IOS ? 'Failed to write manifest file.' : 'disk is full'));
  apply(oldStorage);
  oldStorage.manifest = new Map(oldStorage.loaded);
  callback(null);
}

export const nativeAsyncStorage = {
  getAllKeys: (callback) => callback(null, [...oldStorage.loaded.keys()]),
  multiGet(keys, callback) {
    const failed = [];
    const pairs = keys.map((key) => [key, getValue(key, failed)]);
    if (failed.length > 0) callback(failure('Failed to read storage file.'), IS_IOS ? pairs : null);
    else callback(null, pairs);
  },
  multiSet: (pairs, callback) =>
    change(callback, ({ loaded, files }) => {
      for (const [key, text] of pairs) {
        const isInFile = IS_IOS && text.length > LONGEST_INLINE;
        loaded.set(key, isInFile ? null : text);
        if (isInFile) files.set(key, text);
      }
    }),
  multiRemove: (keys, callback) =>
    change(callback, ({ loaded, files }) => keys.forEach((key) => loaded.delete(key) && files.delete(key))),
  clear(callback) {
    oldStorage.reset();
    callback(null);
  },
};
