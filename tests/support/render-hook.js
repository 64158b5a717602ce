import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createStore } from '../../api/store/create-store.js';
import { entitlementConfirmed } from '../../api/store/entitlement.js';
import { settingsChanged } from '../../api/store/settings.js';
import { FetchCacheProvider } from '../../components/data/fetch-cache-provider.js';
import { createMemoryDisk } from './memory-storage.js';

let stores = [];

afterEach(() => {
  stores.forEach((store) => store.persistence.stop());
  stores = [];
});

export const eventually = (check) => waitFor(check, { timeout: 20000, interval: 10 });

/**
 * Renders a hook over a new store on `disk`, which is still loading as the hook first runs. `changeSettings` acts as
 * the writer would.
 */
export function renderAppHook(useHook, { initialProps, isPro = false, settings, disk = createMemoryDisk() } = {}) {
  const store = createStore(disk.connect());
  stores.push(store);
  store.persistence.start();
  if (isPro) store.dispatch(entitlementConfirmed({ tier: 'pro', source: 'annual' }, 'test'));
  if (settings) store.dispatch(settingsChanged(settings));

  const wrapper = ({ children }) => (
    <Provider store={store}>
      <FetchCacheProvider>{children}</FetchCacheProvider>
    </Provider>
  );
  return {
    ...renderHook(useHook, { initialProps, wrapper }),
    store,
    changeSettings: (values) => act(async () => void store.dispatch(settingsChanged(values))),
  };
}
