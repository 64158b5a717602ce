import { screen } from 'expo-router/testing-library';
import { TurboModuleRegistry } from 'react-native';
import { RootErrorBoundary } from '../../components/crash/crash-boundary';
import { linkCrashlytics } from '../support/crashlytics.js';
import { find, launchApp, press, relaunchApp } from '../support/render-app.js';

jest.mock('../../components/upgrade/pro-features', () => ({
  ProFeatures() {
    throw new TypeError('Cannot draw "heartache" from https://words.example/');
  },
}));

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

afterEach(() => {
  console.error.mockRestore();
  TurboModuleRegistry.get.mockRestore?.();
});

async function crash() {
  await launchApp({ url: '/settings' });
  await press('Upgrade to Pro');
  await screen.findByText('Something went wrong');
}

test('a screen that fails gives way to one that lets the writer carry on', async () => {
  await crash();
  expect(screen.queryByLabelText('Send report')).toBeNull();
  await press('Carry on');
  expect(await find('Word or phrase')).toBeOnTheScreen();
});

test('even when a link led straight to the failing screen', async () => {
  await launchApp({ url: '/upgrade' });
  await press('Carry on');
  expect(await find('Word or phrase')).toBeOnTheScreen();
});

test('its report is made only on request, and holds no word or address', async () => {
  const { device } = linkCrashlytics();
  await crash();
  expect(device.unsent).toEqual([]);

  await press('Send report');
  await relaunchApp();
  await find('Word or phrase');
  expect(device.sent).toMatchObject([{ message: 'TypeError' }]);
  expect(JSON.stringify(device.sent)).not.toMatch(/heartache|words\.example/);
  expect(screen.queryByText('Send a crash report?')).toBeNull();
});

test.each([
  ['Send report', ['crash']],
  ['Don’t send', []],
])('after a crash the app asks, and "%s" settles it', async (answer, sent) => {
  const { device } = linkCrashlytics({ unsent: ['crash'], hasCrashed: true });
  await launchApp();
  await screen.findByText('Send a crash report?');
  expect(device.sent).toEqual([]);

  await press(answer);
  expect(device).toMatchObject({ sent, unsent: [], isCollecting: false });
  expect(screen.queryByText('Send a crash report?')).toBeNull();
});

test('a failure above the error screen is thrown on without its message', () => {
  linkCrashlytics();
  const isDev = jest.replaceProperty(global, '__DEV__', false);
  expect(() => RootErrorBoundary({ error: new RangeError('heartache') })).toThrow(/^RangeError$/);
  isDev.restore();
});
