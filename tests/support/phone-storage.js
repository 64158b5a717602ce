// The app's own storage under the iOS and Android presets.
import { createDeviceStorage } from '../../api/store/persistence/device-storage';

/** Spy on its `read` or `update` to make them wait or fail. */
export const phoneStorage = createDeviceStorage();
const { keys, read, update } = phoneStorage;

/** The `[key, text]` pairs whose keys start with `prefix`. */
export async function storedValues(prefix = '') {
  const found = await keys(prefix);
  return (await read(found)).map((text, index) => [found[index], text]);
}

export const storeValues = (pairs) => update([], () => pairs);

export const clearStorage = async () => storeValues((await keys('')).map((key) => [key, null]));
