import { readFileSync } from 'node:fs';
import { clearStorage } from '../support/phone-storage.js';

import { canReportCrashes, checkForCrash, reportError, scrubUncaughtErrors } from '../../api/device/crash-reports.js';
import { CRASHLYTICS_MODULE, linkCrashlytics } from '../support/crashlytics.js';

const PRIVATE = /heartache|words\.example|midnight train/;

function leakyError() {
  const error = new TypeError('GET https://words.example/?rel_rhy=heartache failed\nthe midnight train');
  error.stack = `TypeError: ${error.message}\n    at save (address at /data/index.android.bundle:1:900)`;
  return error;
}

beforeEach(clearStorage);
afterEach(() => jest.restoreAllMocks());

test('the stand-in has only calls that the installed native module declares', () => {
  const spec = readFileSync(`node_modules/@react-native-firebase/crashlytics/specs/${CRASHLYTICS_MODULE}.ts`, 'utf8');
  expect(spec).toContain(`'${CRASHLYTICS_MODULE}'`);
  for (const name of Object.keys(linkCrashlytics().module)) expect(spec).toContain(`  ${name}(`);
});

test('a build without Firebase has nothing to report or ask', async () => {
  expect([canReportCrashes(), await checkForCrash()]).toEqual([false, false]);
});

test('an uncaught error reaches the system as a bare trace', () => {
  linkCrashlytics();
  jest.replaceProperty(global, '__DEV__', false);
  const system = jest.fn();
  let handler = system;
  jest.replaceProperty(global, 'ErrorUtils', {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  });

  scrubUncaughtErrors();
  handler(leakyError(), true);
  handler('the midnight train', false);

  expect(system.mock.calls.map(([{ message, stack }, isFatal]) => [message, stack, isFatal])).toEqual([
    ['TypeError', 'Error: TypeError\n    at save (address at index.bundle:1:900)', true],
    ['Error', 'Error: Error', false],
  ]);
});

test('an agreed report holds the trace alone, leaves collection off, and goes at the next launch', async () => {
  const { device } = linkCrashlytics();
  await reportError(leakyError());
  expect([device.isCollecting, device.sent]).toEqual([false, []]);

  expect(await checkForCrash()).toBe(false);
  expect(device.sent).toMatchObject([{ message: 'TypeError', frames: [{ fn: 'save', line: 1, col: 900 }] }]);
  expect(JSON.stringify(device.sent)).not.toMatch(PRIVATE);
});

test('agreeing once covers no later crash', async () => {
  const { device } = linkCrashlytics();
  await reportError(leakyError());
  device.unsent.push('native crash');
  device.hasCrashed = true;
  expect(await checkForCrash()).toBe(true);

  device.hasCrashed = false;
  expect(await checkForCrash()).toBe(true);
  expect(device.sent).toEqual([]);
});
