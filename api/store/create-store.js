import { combineReducers, configureStore } from '@reduxjs/toolkit';

import { COLLECTIONS, savedEntitlement } from './collections.js';
import { entitlementReducer } from './entitlement.js';
import { unstarredReducer } from './favourites.js';
import { selectSettledHistoryLimit, settleHistory } from './history.js';
import { createCaches } from './persistence/caches.js';
import { createPersistence } from './persistence/persistence.js';
import { dropPictureAfterPro } from './pictures.js';
import { statusReducer } from './status.js';

// The history limit applies whenever it changes: on loading, on the store's first answer, on upgrade and on downgrade.
const historyLimit = (store) => (next) => (action) => {
  const limit = selectSettledHistoryLimit(store.getState());
  const result = next(action);
  if (selectSettledHistoryLimit(store.getState()) !== limit) store.dispatch(settleHistory());
  return result;
};

/**
 * The Redux store over `storage`, with `caches` and `persistence` on it and in every thunk's third argument.
 * Nothing is read until `persistence.start()`.
 */
export function createStore(storage, collections = COLLECTIONS) {
  const reducer = combineReducers({
    storage: statusReducer,
    entitlement: entitlementReducer,
    unstarred: unstarredReducer,
    ...Object.fromEntries(collections.map((collection) => [collection.name, collection.reducer])),
  });
  const services = { caches: createCaches(storage) };
  const store = configureStore({
    // Changes are noted here, since a subscriber can dispatch again before a middleware sees an action's own effect.
    reducer(before, action) {
      const after = reducer(before, action);
      services.persistence?.noteChanges(action, before, after);
      return after;
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(historyLimit, dropPictureAfterPro),
    devTools: false,
  });
  services.persistence = createPersistence({
    storage,
    collections: [savedEntitlement, ...collections],
    store,
    caches: Object.values(services.caches),
  });
  return { ...store, ...services };
}
