import { Platform } from 'react-native';

import { createPlayBridge } from '../support/store-bridges.js';

function storeOfBuild({ isDev = false, setting, bridge = null }) {
  jest.replaceProperty(global, '__DEV__', isDev);
  if (setting) process.env.EXPO_PUBLIC_STORE = setting;
  let id;
  jest.isolateModules(() => {
    jest.doMock('expo', () => ({ requireOptionalNativeModule: (name) => (name === 'StoreBilling' ? bridge : null) }));
    ({ id } = require('../../api/billing/index.js').entitlements);
  });
  return id;
}

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_STORE;
});

test('the test store is there in development and on request', () => {
  expect(storeOfBuild({ isDev: true })).toBe('test');
  expect(storeOfBuild({ setting: 'test' })).toBe('test');
});

test('a release with no billing module has no store', () => {
  expect(storeOfBuild({})).toBe('none');
  expect(storeOfBuild({ setting: 'native' })).toBe('none');
});

test.each([true, false])('a build with the billing module uses the real store (development: %s)', (isDev) => {
  expect(storeOfBuild({ isDev, bridge: createPlayBridge() })).toBe(Platform.OS === 'ios' ? 'appStore' : 'playStore');
});
