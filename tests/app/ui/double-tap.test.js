import { act, fireEvent, screen } from 'expo-router/testing-library';
import { eventually, find, launchApp, press, resultLabel, search } from '../../support/render-app';

let clock = 0;

async function tap(control, { after, x = 100, y = 300 }) {
  clock += after;
  await act(async () => fireEvent.press(control, { nativeEvent: { pageX: x, pageY: y, timestamp: clock } }));
}

const backdrop = () => screen.getByTestId('sheet-backdrop', { includeHiddenElements: true });
const finishSliding = () => act(async () => jest.advanceTimersByTime(500));

async function openDetail() {
  await launchApp({ plan: 'pro' });
  await search('light');
  await tap(await find(resultLabel('night')), { after: 5000 });
  await find('Add to favourites');
}

test('the second tap does not close the sheet that the first one opened', async () => {
  await openDetail();
  await tap(backdrop(), { after: 150, x: 104 });
  await finishSliding();
  expect(screen.getByLabelText('Add to favourites')).toBeOnTheScreen();
});

test('the second tap does not fall through a closing sheet to the tab bar', async () => {
  await openDetail();
  await tap(backdrop(), { after: 1000 });
  await finishSliding();
  expect(screen.queryByLabelText('Add to favourites')).toBeNull();
  await tap(await find('Settings'), { after: 250 });
  expect(screen).toHavePathname('/');
  await tap(await find('Settings'), { after: 250 });
  await eventually(() => expect(screen).toHavePathname('/settings'));
});

test('a double tap stars once; a tap a moment later, a quick one elsewhere and a screen reader’s all act', async () => {
  await openDetail();
  await tap(await find('Add to favourites'), { after: 1000 });
  await tap(await find('Remove from favourites'), { after: 120 });
  await tap(await find('Remove from favourites'), { after: 300 });
  await tap(await find('Add to favourites'), { after: 80, y: 344 });
  await press('Remove from favourites');
  expect(await find('Add to favourites')).toBeOnTheScreen();
});
