import { screen } from 'expo-router/testing-library';
import { launchApp, press } from '../support/render-app.js';

jest.mock('../../api/billing/index.js', () => ({ entitlements: require('../../api/billing/no-store.js').noStore }));

test('a build with no store says so, sells nothing, and ignores the test store’s setting', async () => {
  await launchApp({ plan: 'pro', url: '/settings' });
  await press('Restore purchases');
  expect(screen.getByText('Purchases are unavailable in this version.')).toBeOnTheScreen();

  await press('Upgrade to Pro');
  expect(screen.getByText(/^Purchases are unavailable.*Google Play\.$/)).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual(['Back']);
});
