import { createAppStore } from '../../../api/billing/app-store.js';
import { NO_ENTITLEMENT } from '../../../api/store/entitlement.js';
import { createStoreKitBridge, transaction } from '../../support/store-bridges.js';

const PAST = Date.parse('2020-01-01T00:00:00Z');
const FUTURE = Date.parse('2099-01-01T00:00:00Z');
const FREE = { ...NO_ENTITLEMENT, isSuspended: false };

function open(options) {
  const bridge = createStoreKitBridge(options);
  return { bridge, store: createAppStore(bridge) };
}

const settle = () => new Promise(setImmediate);

test('lists the plans in our order with the store’s prices and trials', async () => {
  expect(await open().store.getProducts()).toEqual([
    { planId: 'monthly', price: '2,99 €', trial: { unit: 'week', count: 1 } },
    { planId: 'annual', price: '22,99 €', trial: { unit: 'week', count: 1 } },
    { planId: 'lifetime', price: '59,99 €', trial: null },
  ]);
});

test('promises no trial to someone who has had one', async () => {
  const products = await open({ isEligibleForIntroOffer: false }).store.getProducts();
  expect(products.map(({ trial }) => trial)).toEqual([null, null, null]);
});

test.each([
  [
    'a trial',
    [transaction('pro_annual', { isIntroductory: true, expiresAt: FUTURE })],
    { tier: 'pro', source: 'annual', inTrial: true, expiresAt: '2099-01-01T00:00:00.000Z' },
  ],
  [
    'a subscription in its billing grace period',
    [transaction('pro_monthly', { expiresAt: PAST })],
    { tier: 'pro', source: 'monthly', inTrial: false, expiresAt: '2020-01-01T00:00:00.000Z' },
  ],
  [
    'lifetime beside a subscription',
    [transaction('pro_monthly', { expiresAt: FUTURE }), transaction('pro_lifetime')],
    { tier: 'pro', source: 'lifetime', inTrial: false },
  ],
  ['a refunded purchase', [transaction('pro_lifetime', { revokedAt: PAST })], FREE],
  ['a product that is not ours', [transaction('other')], FREE],
  ['nothing', [], FREE],
])('reads %s', async (_, owned, entitlement) => {
  expect(await open({ owned }).store.current()).toEqual(entitlement);
});

test('a subscription in billing retry is Free, and suspended', async () => {
  expect(await open({ isInBillingRetry: true }).store.current()).toEqual({ ...FREE, isSuspended: true });
});

test('restoring with no signal fails, where StoreKit would call it cancelled', async () => {
  const { bridge, store } = open();
  bridge.getProducts.mockRejectedValue(new Error('networkError'));
  bridge.sync.mockResolvedValue('userCancelled');
  await expect(store.restore()).rejects.toThrow('networkError');
});

test('an unverified transaction neither grants Pro nor ends it', async () => {
  const { store } = open({ owned: [transaction('pro_lifetime', { isVerified: false })] });
  await expect(store.current()).rejects.toThrow('verified');
});

test('offline, the cache can grant Pro but cannot end it', async () => {
  const { bridge, store } = open();
  bridge.getProducts.mockResolvedValue([]);
  await expect(store.current()).rejects.toThrow('no products');
  bridge.getCurrentEntitlements.mockResolvedValue([transaction('pro_lifetime')]);
  expect(await store.current()).toMatchObject({ tier: 'pro' });
});

test('finishes verified transactions from outside the app, and a failure to do so costs nothing', async () => {
  const paid = transaction('pro_annual');
  const unfinished = [paid, transaction('pro_monthly', { isVerified: false }), transaction('other')];
  const { bridge, store } = open({ owned: [paid], unfinished });
  bridge.finish.mockRejectedValue(new Error('failed'));
  expect(await store.current()).toMatchObject({ tier: 'pro' });
  await settle();
  expect(bridge.finish.mock.calls).toEqual([[paid.id]]);
});

test('a purchase gives Pro and is finished', async () => {
  const { bridge, store } = open({ unfinished: [transaction('pro_lifetime')] });
  expect(await store.purchase('lifetime')).toMatchObject({ outcome: 'purchased', entitlement: { source: 'lifetime' } });
  await settle();
  expect(bridge.finish).toHaveBeenCalledWith('pro_lifetime-1');
});

test.each([
  ['userCancelled', 'cancelled'],
  ['pending', 'pending'],
])('a %s purchase gives nothing', async (status, outcome) => {
  const { bridge, store } = open();
  bridge.purchase.mockResolvedValue({ status });
  expect(await store.purchase('annual')).toEqual({ outcome });
});

test.each([
  ['unlisted', { status: 'notListed' }],
  ['unverified', { status: 'success', transaction: transaction('pro_annual', { isVerified: false }) }],
  ['long expired', { status: 'success', transaction: transaction('pro_annual', { expiresAt: PAST }) }],
])('a purchase that is %s fails', async (_, result) => {
  const { bridge, store } = open();
  bridge.purchase.mockResolvedValue(result);
  await expect(store.purchase('annual')).rejects.toThrow('App Store');
});

test('restores after a sync, and quietly stops if the sign-in is cancelled', async () => {
  const { bridge, store } = open({ owned: [transaction('pro_lifetime')] });
  expect(await store.restore()).toMatchObject({ tier: 'pro' });
  bridge.sync.mockResolvedValue('userCancelled');
  expect(await store.restore()).toBeNull();
});

test('reports changes until unsubscribed', () => {
  const { bridge, store } = open();
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);
  bridge.emit({});
  unsubscribe();
  bridge.emit({});
  expect(listener).toHaveBeenCalledTimes(1);
});
