import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { eventually, find, launchApp, press, resultLabel, search } from '../../support/render-app';

const expectPath = (path) => eventually(() => expect(screen).toHavePathname(path));
const isDetailOpen = () => screen.queryByLabelText('Search this word') !== null;

beforeEach(async () => {
  await launchApp({ plan: 'free' });
  await search('light');
  await press(resultLabel('night'));
  await press('Listen, needs Pro');
  await expectPath('/upgrade');
});

test('a sheet steps aside for Upgrade, and a purchase returns to it with Pro', async () => {
  expect(isDetailOpen()).toBe(false);
  await press('Start free trial');
  expect(await find('Listen')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'night' })).toBeOnTheScreen();
});

test('backing out returns to it too, even by way of the privacy page', async () => {
  await press('Privacy');
  await expectPath('/about');
  await press('Back');
  await expectPath('/upgrade');
  await press('Back');
  expect(await find('Listen, needs Pro')).toBeOnTheScreen();
});

test('going anywhere else closes it for good', async () => {
  await act(async () => router.navigate('/history'));
  await expectPath('/history');
  await act(async () => router.navigate('/'));
  await expectPath('/');
  expect(isDetailOpen()).toBe(false);
});
