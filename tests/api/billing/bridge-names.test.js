// The native halves cannot be compiled in these tests. This at least holds their names equal to the stand-ins'.
import { readFileSync } from 'node:fs';

import { createPlayBridge, createStoreKitBridge } from '../../support/store-bridges.js';

test.each([
  ['ios/StoreBillingModule.swift', createStoreKitBridge()],
  ['android/src/main/java/expo/modules/storebilling/StoreBillingModule.kt', createPlayBridge()],
])('%s declares the calls that its stand-in has', (file, bridge) => {
  const source = readFileSync(`api/billing/store-billing/${file}`, 'utf8');
  const declared = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);
  expect(declared.sort()).toEqual(
    Object.keys(bridge)
      .filter((name) => jest.isMockFunction(bridge[name]))
      .sort(),
  );
  expect(source).toContain('Name("StoreBilling")');
  expect(source).toContain('Events("onPurchasesUpdated")');
});
