import { useEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';

import { discardLeftCopies } from '../../api/device/files';
import { createStore } from '../../api/store/create-store.js';
import { createDeviceStorage } from '../../api/store/persistence/device-storage';

/** Makes a store for as long as it is mounted. Children render at once, while the store loads. */
export function StoreProvider({ children }) {
  const [store] = useState(() => createStore(createDeviceStorage()));

  useEffect(() => {
    store.persistence.start().then(discardLeftCopies);
    return store.persistence.stop;
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
}

/** `{ replies, definitions }`, as api/store/persistence/caches.js describes them. */
export const useCaches = () => useStore().caches;

/** `{ load, loadRecord, save, whenSaved }`, as api/store/persistence/persistence.js describes them. */
export const useStorage = () => useStore().persistence;
