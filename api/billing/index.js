import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createAppStore } from './app-store.js';
import { noStore } from './no-store.js';
import { createPlayStore } from './play-store.js';

function chooseStore() {
  const bridge = requireOptionalNativeModule('StoreBilling');
  if (bridge) return Platform.OS === 'ios' ? createAppStore(bridge) : createPlayStore(bridge);

  // Metro settles this condition when it bundles, so other builds do not hold the test store's code at all.
  if (__DEV__ || process.env.EXPO_PUBLIC_STORE === 'test') {
    return require('./test-store.js').createTestStore(AsyncStorage);
  }
  return noStore;
}

/**
 * This build's `Entitlements`. Every call rejects when the store gives no reliable answer.
 *
 * - `id`: 'appStore' | 'playStore' | 'test' | 'none'
 * - `getProducts()` → `[{ planId, price, trial: { unit, count } | null }]`
 * - `purchase(planId)` → `{ outcome: 'purchased' | 'suspended', entitlement } | { outcome: 'cancelled' | 'pending' }`
 * - `current()` → `{ tier, source, inTrial, expiresAt? }`, and on Free `isSuspended` and `isPending` where known
 * - `restore()` → the same, or null if the writer cancelled
 * - `subscribe(listener)` → unsubscribe. The listener hears of purchases that change outside the app.
 */
export const entitlements = chooseStore();
