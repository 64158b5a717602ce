import { createPlayStore } from '../../../api/billing/play-store.js';
import { NO_ENTITLEMENT } from '../../../api/store/entitlement.js';
import { createPlayBridge, playPurchase } from '../../support/store-bridges.js';

const FREE = { ...NO_ENTITLEMENT, isSuspended: false, isPending: false };
const SUSPENDED = { isSuspended: true, isAcknowledged: true };
const PENDING = { purchaseState: 2 };
const CODES = { userCanceled: 1, billingUnavailable: 3, error: 6, alreadyOwned: 7, networkError: 12 };

function open(options) {
  const bridge = createPlayBridge(options);
  return { bridge, store: createPlayStore(bridge) };
}

test('lists the plans in our order at the full price, with the trial', async () => {
  expect(await open().store.getProducts()).toEqual([
    { planId: 'monthly', price: '£2.49', trial: { unit: 'day', count: 7 } },
    { planId: 'annual', price: '£19.99', trial: { unit: 'day', count: 7 } },
    { planId: 'lifetime', price: '£44.99', trial: null },
  ]);
});

test.each([
  ['annual', true, ['pro_annual', 'pro_annual-trial']],
  ['monthly', false, ['pro_monthly', 'pro_monthly-base']],
  ['lifetime', true, ['pro_lifetime', null]],
])('buys %s (trial on offer: %s) on the terms shown, and acknowledges it', async (planId, hasTrial, launch) => {
  const { bridge, store } = open({ hasTrial });
  expect(await store.purchase(planId)).toEqual({
    outcome: 'purchased',
    entitlement: { tier: 'pro', source: planId, inTrial: false },
  });
  expect(bridge.launchPurchase.mock.calls).toEqual([launch]);
  expect(bridge.acknowledge.mock.calls).toEqual([[`${launch[0]}-token`]]);
  expect(bridge.listeners.size).toBe(0);
});

test.each([
  ['cancelled', { responseCode: CODES.userCanceled, purchases: [] }],
  ['pending', { responseCode: 0, purchases: [playPurchase('pro_lifetime', PENDING)] }],
])('a %s purchase gives nothing and is not acknowledged', async (outcome, sheetResult) => {
  const { bridge, store } = open({ sheetResult });
  expect(await store.purchase('lifetime')).toEqual({ outcome });
  expect(bridge.acknowledge).not.toHaveBeenCalled();
});

test.each([
  ['purchased', playPurchase('pro_lifetime')],
  ['pending', playPurchase('pro_lifetime', PENDING)],
])('"already owned" ends as %s, by what the account holds', async (outcome, purchase) => {
  const { store } = open({ owned: [purchase], sheetResult: { responseCode: CODES.alreadyOwned, purchases: [] } });
  expect(await store.purchase('lifetime')).toMatchObject({ outcome });
});

test.each([
  ['purchased', playPurchase('pro_monthly')],
  ['suspended', playPurchase('pro_monthly', SUSPENDED)],
])('no second subscription is sold beside a %s one', async (outcome, purchase) => {
  const { bridge, store } = open({ owned: [purchase] });
  expect(await store.purchase('annual')).toMatchObject({ outcome });
  expect(bridge.launchPurchase).not.toHaveBeenCalled();
});

test('a purchase fails if the sheet reports an error or never opens', async () => {
  const { bridge, store } = open({ sheetResult: { responseCode: CODES.error, purchases: [] } });
  await expect(store.purchase('annual')).rejects.toThrow('code 6');
  bridge.launchPurchase.mockResolvedValue({ responseCode: CODES.billingUnavailable });
  await expect(store.purchase('annual')).rejects.toThrow('code 3');
  expect(bridge.listeners.size).toBe(0);
});

test('acknowledges a purchase from outside the app, again if that fails, and gives Pro meanwhile', async () => {
  const owned = [playPurchase('pro_lifetime'), playPurchase('pro_monthly', { isAcknowledged: true })];
  const { bridge, store } = open({ owned });
  bridge.acknowledge.mockRejectedValue(new Error('failed'));
  expect(await store.current()).toMatchObject({ tier: 'pro', source: 'lifetime' });
  await store.current();
  expect(bridge.acknowledge.mock.calls).toEqual([['pro_lifetime-token'], ['pro_lifetime-token']]);
});

test.each([
  ['nothing', [], {}],
  ['a pending purchase', [playPurchase('pro_lifetime', PENDING)], { isPending: true }],
  ['a subscription that is paused or on hold', [playPurchase('pro_monthly', SUSPENDED)], { isSuspended: true }],
  ['a product that is not ours', [playPurchase('other')], {}],
])('%s is Free', async (_, owned, reason) => {
  const { bridge, store } = open({ owned });
  expect(await store.current()).toEqual({ ...FREE, ...reason });
  expect(bridge.acknowledge).not.toHaveBeenCalled();
});

test.each(['connect', 'queryPurchases', 'queryProducts'])(
  'a failed %s is no proof that Pro has ended',
  async (call) => {
    const { bridge, store } = open();
    bridge[call].mockResolvedValueOnce({ responseCode: CODES.networkError, purchases: [], products: [] });
    await expect(store.current()).rejects.toThrow('code 12');
    expect(await store.current()).toEqual(FREE);
  },
);

test('calls made together share one attempt to connect', async () => {
  const { bridge, store } = open({ owned: [playPurchase('pro_annual')] });
  await Promise.all([store.current(), store.getProducts()]);
  expect(bridge.connect).toHaveBeenCalledTimes(1);
});
