import { createAppStore, SIGN_IN_LIMIT_MS } from '../../../api/billing/app-store.js';
import { createPlayStore } from '../../../api/billing/play-store.js';
import { ANSWER_LIMIT_MS } from '../../../api/billing/time-limit.js';
import { createPlayBridge, createStoreKitBridge, playPurchase, transaction } from '../../support/store-bridges.js';

const HOUR = 60 * 60 * 1000;
const NEVER = new Promise(() => {});

async function outcomeAfter(milliseconds, call) {
  let outcome = 'waiting';
  call.then(
    (value) => (outcome = value),
    () => (outcome = 'failed'),
  );
  await jest.advanceTimersByTimeAsync(milliseconds);
  return outcome;
}

const STORES = { StoreKit: [createStoreKitBridge, createAppStore], Play: [createPlayBridge, createPlayStore] };

function open(name) {
  const [createBridge, createStore] = STORES[name];
  const bridge = createBridge();
  return { bridge, store: createStore(bridge) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['StoreKit', 'getProducts', ['getProducts', 'current', 'restore', 'purchase']],
  ['StoreKit', 'getCurrentEntitlements', ['current', 'restore']],
  ['StoreKit', 'isInBillingRetry', ['current', 'restore']],
  ['Play', 'connect', ['getProducts', 'current', 'restore', 'purchase']],
  ['Play', 'queryProducts', ['getProducts', 'current', 'restore', 'purchase']],
  ['Play', 'queryPurchases', ['current', 'restore', 'purchase']],
])('%s never answering %s fails %j in time, and it can be asked again', async (name, silentCall, calls) => {
  const { bridge, store } = open(name);
  for (const call of calls) {
    bridge[silentCall].mockReturnValueOnce(NEVER);
    expect(await outcomeAfter(ANSWER_LIMIT_MS, store[call]('annual'))).toBe('failed');
  }
  expect(await outcomeAfter(0, store.current())).toMatchObject({ tier: 'free' });
  expect(jest.getTimerCount()).toBe(0);
});

test('signing in to restore has longer, but not for ever', async () => {
  const { bridge, store } = open('StoreKit');
  bridge.sync.mockReturnValue(NEVER);
  const restoring = store.restore();
  expect(await outcomeAfter(SIGN_IN_LIMIT_MS - 1, restoring)).toBe('waiting');
  expect(await outcomeAfter(1, restoring)).toBe('failed');
});

test('a buyer may spend an hour in Apple’s payment sheet', async () => {
  const { bridge, store } = open('StoreKit');
  const paid = { status: 'success', transaction: transaction('pro_lifetime') };
  bridge.purchase.mockReturnValue(new Promise((resolve) => setTimeout(resolve, HOUR, paid)));
  expect(await outcomeAfter(HOUR, store.purchase('lifetime'))).toMatchObject({ outcome: 'purchased' });
});

test('a buyer may spend an hour in Play’s payment sheet', async () => {
  const { bridge, store } = open('Play');
  bridge.launchPurchase.mockResolvedValue({ responseCode: 0 });
  setTimeout(bridge.emit, HOUR, { responseCode: 0, purchases: [playPurchase('pro_lifetime')] });
  expect(await outcomeAfter(HOUR, store.purchase('lifetime'))).toMatchObject({ outcome: 'purchased' });
});
