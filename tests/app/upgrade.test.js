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

test('Pro outlasts a restart with a hanging store, and ends after seven days offline', async () => {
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
});
