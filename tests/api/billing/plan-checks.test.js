import { configureStore } from '@reduxjs/toolkit';
import * as fc from 'fast-check';

import { buyPlan, checkEntitlement, restorePurchases, STORE_PATIENCE_MS } from '../../../api/billing/actions.js';
import { createAppStore } from '../../../api/billing/app-store.js';
import { noStore } from '../../../api/billing/no-store.js';
import { createPlayStore } from '../../../api/billing/play-store.js';
import { createTestStore } from '../../../api/billing/test-store.js';
import {
  entitlementConfirmed,
  entitlementLoaded,
  entitlementReducer,
  entitlementRequested,
  NO_ENTITLEMENT,
  proExpired,
  savedEntitlementSchema,
  selectEntitlement,
  selectIsEntitlementKnown,
  selectPlan,
  selectSavedEntitlement,
  selectStanding,
} from '../../../api/store/entitlement.js';
import { assertProperty } from '../../support/property.js';
import { createPlayBridge, createStoreKitBridge, playPurchase, transaction } from '../../support/store-bridges.js';

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
const START = Date.parse('2027-03-01T12:00:00Z');

const moveClock = (ms) => jest.setSystemTime(Date.now() + ms);

async function testStoreIn(state) {
  const values = new Map();
  const store = createTestStore({
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  });
  await store.testSwitch.setState(state);
  return store;
}

/** A launch of the app, with what an earlier launch saved. */
function launch(earlier) {
  const { dispatch, getState } = configureStore({
    reducer: { entitlement: entitlementReducer, expiries: (count = 0, action) => count + proExpired.match(action) },
  });
  if (earlier) dispatch(entitlementLoaded(savedEntitlementSchema.parse(JSON.parse(JSON.stringify(earlier.saved())))));
  return {
    dispatch,
    check: (store) => dispatch(checkEntitlement(store)),
    plan: () => selectPlan(getState()).id,
    entitlement: () => selectEntitlement(getState()),
    standing: () => selectStanding(getState()),
    isKnown: () => selectIsEntitlementKnown(getState()),
    saved: () => selectSavedEntitlement(getState()),
    expiries: () => getState().expiries,
  };
}

async function launchAsPro() {
  const app = launch();
  await app.check(await testStoreIn('pro'));
  return app;
}

function slowStore() {
  const answers = [];
  return { id: 'test', answers, current: () => new Promise((resolve) => answers.push(resolve)) };
}

beforeEach(() => jest.useFakeTimers({ now: START }));
afterEach(() => jest.useRealTimers());

test.each([
  ['free', 'free', false],
  ['trial', 'pro', true],
  ['pro', 'pro', false],
  ['expired', 'free', false],
  ['offline', 'free', false],
])('a fresh install with the store on %s is %s', async (state, plan, inTrial) => {
  const app = launch();
  expect(app.isKnown()).toBe(false);
  await app.check(await testStoreIn(state));
  expect([app.plan(), app.entitlement().inTrial, app.isKnown(), app.expiries()]).toEqual([plan, inTrial, true, 0]);
});

describe('offline', () => {
  test.each([
    [7 * DAY, 'pro', 'pro'],
    [7 * DAY + 1, 'free', 'unconfirmed'],
  ])('%i ms after the last answer the plan is %s, and no expiry is announced', async (elapsed, plan, standing) => {
    const running = await launchAsPro();
    const restarted = launch(running);
    moveClock(elapsed);
    for (const app of [running, restarted]) {
      await app.check(await testStoreIn('offline'));
      expect([app.plan(), app.entitlement().tier, app.expiries()]).toEqual([plan, plan, 0]);
      expect(app.standing()).toBe(standing);
    }
  });

  test('the next answer brings Pro back with a whole new grace', async () => {
    const app = await launchAsPro();
    moveClock(30 * DAY);
    await app.check(await testStoreIn('offline'));
    await app.check(await testStoreIn('pro'));
    moveClock(6 * DAY);
    await app.check(await testStoreIn('offline'));
    expect(app.plan()).toBe('pro');
  });

  test('a small correction of the clock keeps Pro', async () => {
    const app = launch(await launchAsPro());
    moveClock(-HOUR);
    await app.check(await testStoreIn('offline'));
    expect(app.plan()).toBe('pro');
  });

  test('no way of moving the clock gives more than seven days of Pro', () => {
    assertProperty(
      fc.property(fc.array(fc.integer({ min: -9 * 24, max: 3 * 24 }), { maxLength: 30 }), (moves) => {
        let app = launch();
        app.dispatch(entitlementConfirmed({ tier: 'pro', source: 'annual' }, 'test'));
        let hoursLived = 0;
        for (const hours of moves) {
          moveClock(hours * HOUR);
          hoursLived += Math.max(hours, 0);
          app = launch(app);
          app.dispatch(entitlementRequested('test'));
          if (app.plan() === 'pro') expect(hoursLived).toBeLessThanOrEqual(7 * 24);
        }
      }),
    );
  });
});

test('a confirmed expiry is announced once, even after the grace has run out', async () => {
  const app = launch(await launchAsPro());
  moveClock(30 * DAY);
  await app.check(await testStoreIn('offline'));
  await app.check(await testStoreIn('expired'));
  await app.check(await testStoreIn('expired'));
  expect([app.plan(), app.expiries()]).toEqual(['free', 1]);
});

test('a saved answer that loads late does not replace a newer one', async () => {
  const app = await launchAsPro();
  app.dispatch(entitlementLoaded({ ...app.saved(), ...NO_ENTITLEMENT }));
  expect(app.entitlement().tier).toBe('pro');
});

describe('a pending purchase', () => {
  test('on the App Store stands until it is paid, though no check lists it', async () => {
    const bridge = createStoreKitBridge();
    const [app, store] = [launch(), createAppStore(bridge)];
    bridge.purchase.mockResolvedValue({ status: 'pending' });
    await app.dispatch(buyPlan(store, 'annual'));

    for (const [owned, standing] of [
      [[], 'pending'],
      [[transaction('pro_annual')], 'pro'],
      [[], 'free'],
    ]) {
      bridge.getCurrentEntitlements.mockResolvedValue(owned);
      await app.check(store);
      expect(app.standing()).toBe(standing);
    }
  });

  test('on Google Play is found at launch, and ends when Play drops it', async () => {
    const owned = [playPurchase('pro_lifetime', { purchaseState: 2 })];
    const [app, store] = [launch(), createPlayStore(createPlayBridge({ owned }))];
    await app.check(store);
    expect(app.standing()).toBe('pending');
    owned.pop();
    await app.check(store);
    expect(app.standing()).toBe('free');
  });

  test('is not forgotten over an answer from before it', async () => {
    const app = launch();
    await app.check(await testStoreIn('free'));
    const store = { ...slowStore(), purchase: async () => ({ outcome: 'pending' }) };
    const check = app.check(store);
    await app.dispatch(buyPlan(store, 'lifetime'));
    store.answers[0]({ ...NO_ENTITLEMENT, isPending: false });
    await check;
    expect(app.standing()).toBe('pending');
  });
});

describe('a slow store', () => {
  test('does not hold up a writer in grace', async () => {
    const app = launch(await launchAsPro());
    app.check(slowStore());
    expect([app.plan(), app.isKnown()]).toEqual(['pro', true]);
  });

  test('is waited for briefly, and its late answer still counts', async () => {
    const app = launch();
    const store = slowStore();
    const check = app.check(store);
    jest.advanceTimersByTime(STORE_PATIENCE_MS);
    expect([app.plan(), app.isKnown()]).toEqual(['free', true]);
    store.answers[0]({ tier: 'pro', source: 'monthly' });
    await check;
    expect(app.plan()).toBe('pro');
  });

  test('is heard before Pro is taken from an app that slept for over a week', async () => {
    const app = await launchAsPro();
    moveClock(8 * DAY);
    app.check(slowStore());
    expect(app.plan()).toBe('pro');
    jest.advanceTimersByTime(STORE_PATIENCE_MS);
    expect(app.plan()).toBe('free');
  });

  test('cannot undo a purchase with an answer from before it', async () => {
    const app = launch();
    const store = slowStore();
    const check = app.check(store);
    await app.dispatch(buyPlan(await testStoreIn('free'), 'lifetime'));
    store.answers[0](NO_ENTITLEMENT);
    await check;
    expect([app.plan(), app.expiries()]).toEqual(['pro', 0]);
  });
});

test.each([
  ['no store', noStore],
  ['another store', { ...noStore, id: 'appStore' }],
])('a build with %s takes no Pro from what is saved', async (_, store) => {
  const app = launch(await launchAsPro());
  expect(app.plan()).toBe('free');
  await app.check(store);
  expect([app.standing(), app.isKnown()]).toEqual(['free', true]);
});

test('a build with no store takes no Pro from a record that names it', async () => {
  const saved = { ...(await launchAsPro()).saved(), storeId: noStore.id };
  const app = launch({ saved: () => saved });
  await app.check(noStore);
  expect(app.plan()).toBe('free');
  expect(await app.dispatch(buyPlan(noStore, 'annual'))).toBe('failed');
  expect(await app.dispatch(restorePurchases(noStore))).toBe('unavailable');
});

test.each([
  ['free', 'monthly', true],
  ['free', 'lifetime', false],
  ['expired', 'annual', false],
])('buying from %s the %s plan gives Pro (trial: %s)', async (state, planId, inTrial) => {
  const app = launch();
  expect(await app.dispatch(buyPlan(await testStoreIn(state), planId))).toBe('purchased');
  expect(app.entitlement()).toMatchObject({ tier: 'pro', source: planId, inTrial });
});

test.each([
  ['pro', 'restored', 'pro'],
  ['free', 'nothing', 'free'],
  ['offline', 'failed', 'free'],
])('restoring with the store on %s ends as %s', async (state, outcome, plan) => {
  const app = launch();
  expect([await app.dispatch(restorePurchases(await testStoreIn(state))), app.plan()]).toEqual([outcome, plan]);
});
