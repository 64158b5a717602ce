import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { entitlements } from '../../api/billing/index.js';
import { changeAppState, find, launchApp, press, relaunchApp, setPlan } from '../support/render-app.js';

const DAY = 24 * 60 * 60 * 1000;
const ON_FREE = 'You are on Free.';
const ON_PRO = 'You are on Pro.';

async function openUpgrade(plan = 'free') {
  await launchApp({ plan, url: '/settings' });
  await press('Upgrade to Pro');
  await screen.findByText('Rhyme Search Pro');
}

afterEach(() => {
  delete entitlements.manageUrl;
  for (const call of Object.values(entitlements)) call.mockRestore?.();
});

test('a trial states its terms, unlocks Pro and returns to where the writer came from', async () => {
  await openUpgrade();
  await find('Annual, 7 days free, $19.99 a year');
  await find('Lifetime, $49.99 once');
  await press('Monthly, 7 days free, $2.99 a month');
  expect(screen.getByText(/^7 days free, then \$2\.99 a month.*renews automatically/)).toBeOnTheScreen();
  expect(screen.getByText(/charges nothing/)).toBeOnTheScreen();

  await press('Start free trial');
  expect(await screen.findByText(ON_PRO)).toBeOnTheScreen();
  expect(screen).toHavePathname('/settings');
});

test('a lapsed writer is promised no second trial', async () => {
  await openUpgrade('expired');
  await find('Annual, $19.99 a year');
  expect(screen.getByLabelText('Buy')).toBeOnTheScreen();
  expect(screen.queryByText(/days free/)).toBeNull();
});

test.each([
  ['cancelled', async () => ({ outcome: 'cancelled' }), []],
  ['pending', async () => ({ outcome: 'pending' }), [expect.stringContaining('waiting for approval')]],
  ['failed', () => Promise.reject(new Error('declined')), [expect.stringContaining('did not go through')]],
])('a %s purchase leaves the writer on Upgrade, free to try again', async (_, purchase, notices) => {
  jest.spyOn(entitlements, 'purchase').mockImplementation(purchase);
  await openUpgrade();
  await press('Start free trial');
  expect(screen.queryAllByRole('alert').map(({ props }) => props.children)).toEqual(notices);
  expect(screen.getByLabelText('Start free trial')).toBeEnabled();
  expect(screen).toHavePathname('/upgrade');
});

test('a pending purchase is still shown after leaving Upgrade and coming back', async () => {
  jest.spyOn(entitlements, 'purchase').mockResolvedValue({ outcome: 'pending' });
  await openUpgrade();
  await press('Start free trial');
  await press('Back');
  expect(screen).toHavePathname('/settings');
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  await press('Your plan');
  expect(screen).toHavePathname('/upgrade');
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
});

test('a paused subscriber is sold nothing, and is led to the subscription', async () => {
  entitlements.manageUrl = 'https://store.example/subscriptions';
  await launchApp({ plan: 'paused', url: '/settings' });
  await press('Your plan');
  expect(screen).toHavePathname('/upgrade');
  expect(screen.getByText(/subscription is paused/)).toBeOnTheScreen();
  expect(await find('Manage or cancel the subscription')).toHaveProp('href', entitlements.manageUrl);
  expect(screen.queryByText(/a year|for prices/)).toBeNull();
});

test.each([
  ['free', 'pro', /no active Pro purchase/],
  ['pro', 'expired', 'Pro is restored'],
])('Restore’s message on %s goes for good when the store says %s', async (plan, nextPlan, message) => {
  await launchApp({ plan: 'free', url: '/settings' });
  await AsyncStorage.setItem('testStore', plan);
  await press('Restore purchases');
  expect(screen.getByText(message)).toBeOnTheScreen();
  for (const state of [nextPlan, plan]) {
    await setPlan(state);
    expect(screen.queryByText(message)).toBeNull();
  }
});

test('a purchase that ends after the writer has left takes them nowhere', async () => {
  let finish;
  jest.spyOn(entitlements, 'purchase').mockReturnValue(new Promise((resolve) => (finish = resolve)));
  await openUpgrade();
  fireEvent.press(await find('Start free trial'));
  await press('Back');
  await act(async () => finish({ outcome: 'purchased', entitlement: { tier: 'pro', source: 'annual' } }));
  expect(await screen.findByText(ON_PRO)).toBeOnTheScreen();
  expect(screen).toHavePathname('/settings');
});

test('a payment that the store reports later unlocks Pro with no further tap', async () => {
  const subscribe = jest.spyOn(entitlements, 'subscribe');
  await openUpgrade();
  await AsyncStorage.setItem('testStore', 'pro');
  await act(async () => subscribe.mock.lastCall[0]());
  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

test('Restore says when there is nothing, and returns with Pro when there is', async () => {
  await openUpgrade();
  await press('Restore purchases');
  expect(screen.getByText('This store account has no active Pro purchase.')).toBeOnTheScreen();

  await AsyncStorage.setItem('testStore', 'pro');
  await press('Restore purchases');
  expect(await screen.findByText(ON_PRO)).toBeOnTheScreen();
});

test('an unreachable store is named, and the prices can be asked for again', async () => {
  await openUpgrade('offline');
  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
  await AsyncStorage.setItem('testStore', 'free');
  await press('Retry');
  expect(await find('Lifetime, $49.99 once')).toBeOnTheScreen();
});

test('Pro outlasts a restart with a hanging store, ends after seven days offline, and returns with the signal', async () => {
  await launchApp({ plan: 'pro', url: '/settings' });
  await screen.findByText(ON_PRO);
  await changeAppState('background');

  const current = jest.spyOn(entitlements, 'current').mockReturnValue(new Promise(() => {}));
  await relaunchApp({ url: '/settings' });
  expect(screen.getByText(ON_PRO)).toBeOnTheScreen();
  current.mockRestore();

  jest.setSystemTime(Date.now() + 6 * DAY);
  await setPlan('offline');
  expect(screen.getByText(ON_PRO)).toBeOnTheScreen();
  jest.setSystemTime(Date.now() + 2 * DAY);
  await setPlan('offline');
  expect(screen.getByText(ON_FREE)).toBeOnTheScreen();
  expect(screen.getByText(/Go online to restore Pro/)).toBeOnTheScreen();

  await AsyncStorage.setItem('testStore', 'pro');
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(await screen.findByText(ON_PRO)).toBeOnTheScreen();
  expect(screen.queryByText(/Go online/)).toBeNull();
});
