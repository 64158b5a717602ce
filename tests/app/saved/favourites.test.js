import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeDraft } from '../../support/drafts.js';
import { expectRows, fillStorage } from '../../support/saved-screens.js';
import {
  find,
  findText,
  launchApp,
  press,
  relaunchApp,
  resultLabel,
  search,
  setPlan,
} from '../../support/render-app.js';
import { launchWithDrafts } from '../../support/workspace.js';

const SAVED = [
  { word: 'mine', type: 'near', fromQuery: 'time' },
  { word: 'pain', type: 'perfect', fromQuery: 'rain' },
  { word: 'chime', type: 'perfect', fromQuery: 'time' },
];

const expectFavourites = (words) => expectRows('favourite', words);

async function openSaved(plan) {
  await fillStorage({ starred: SAVED });
  await launchApp({ plan, url: '/favourites' });
  await expectFavourites(['mine', 'pain', 'chime']);
}

test('acceptance 4: a fourth star on Free shows the upgrade prompt and saves nothing', async () => {
  await fillStorage({ starred: SAVED });
  await launchApp({ plan: 'free' });
  await search('light');
  await press(resultLabel('night'));
  await press('Add to favourites');
  await screen.findByText('Favourites are full');

  await relaunchApp({ url: '/favourites' });
  await expectFavourites(['mine', 'pain', 'chime']);
});

test('a starred result is marked, listed with its search, and opens Word Detail', async () => {
  await launchApp({ plan: 'free', url: '/favourites' });
  await screen.findByText(/tap the star/);
  await press('Search');
  await search('light');
  await press(resultLabel('night'));
  await press('Add to favourites');
  await press('Close');
  await find(/^night, perfect rhyme, .*favourite/);

  await press('Favourites');
  await press('night, perfect rhyme, from “light”');
  await find('Remove from favourites');
});

test('the list is ordered, narrowed and copied as shown', async () => {
  await openSaved('pro');
  await press('A–Z');
  await expectFavourites(['chime', 'mine', 'pain']);
  await press('By search');
  await expectFavourites(['pain', 'chime', 'mine']);
  expect(screen.getAllByText(/^From /)).toHaveLength(2);
  await press('Perfect');
  await press('Copy list');
  expect(setStringAsync).toHaveBeenLastCalledWith('From “rain”\npain\n\nFrom “time”\nchime');

  fireEvent.changeText(await find('Find in favourites'), 'time');
  await expectFavourites(['chime']);
});

test('a leftover find and type do not hide the word just starred', async () => {
  await openSaved('pro');
  await press('Near');
  fireEvent.changeText(await find('Find in favourites'), 'mi');
  await press('Search');
  await search('light');
  await press(resultLabel('night'));
  await press('Add to favourites');
  await press('Close');
  await press('Favourites');
  await expectFavourites(['night', 'mine', 'pain', 'chime']);
});

test('a list copied on Free carries the attribution', async () => {
  await openSaved('free');
  await press('Copy list');
  expect(setStringAsync).toHaveBeenLastCalledWith('mine\npain\nchime\nFound with Rhyme Search');
});

test('a swipe or the button removes a favourite, and Undo puts it back', async () => {
  const swipe = (translationX) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('swipe perfect:pain'), [{ translationX: 0 }, { translationX }]),
    );
  await openSaved('free');
  await swipe(-30);
  await expectFavourites(['mine', 'pain', 'chime']);
  await swipe(-200);
  await expectFavourites(['mine', 'chime']);
  await press('Undo');
  await press('Remove mine, near rhyme');

  await relaunchApp({ url: '/favourites' });
  await expectFavourites(['pain', 'chime']);
});

test('un-starring in Word Detail can be undone there, even above Free’s limit', async () => {
  await fillStorage({ starred: [...SAVED, { word: 'gain', type: 'perfect', fromQuery: 'rain' }] });
  await launchApp({ plan: 'free', url: '/favourites' });
  await press(/^pain, /);
  await press('Remove from favourites');
  await press('Undo');
  await press('Remove from favourites');
  await press('Add to favourites');
  await find('Remove from favourites');
  expect(screen.queryByLabelText('Undo')).toBeNull();
  await press('Close');
  await expectFavourites(['mine', 'pain', 'chime', 'gain']);
});

test('the full-favourites prompt leads back to Word Detail, with the word saved once there is room', async () => {
  await fillStorage({ starred: SAVED });
  await launchApp({ plan: 'free' });
  await search('light');
  await press(resultLabel('night'));
  await press('Add to favourites');
  await press('Not now');
  await press('Add to favourites');
  await findText('Favourites are full');
  await setPlan('pro');
  await find('Remove from favourites');
});

test('a favourite is given a note and drafts, and is then found, shown and copied by them', async () => {
  const titles = ['Song', 'Poem', 'Ode', 'Hymn', 'Ballad', 'Elegy'];
  await fillStorage({ starred: SAVED });
  await launchWithDrafts(
    titles.map((title, age) => makeDraft(title, { title, age })),
    { url: '/favourites' },
  );
  await press(/^pain, /);
  fireEvent.changeText(await find('Note'), 'For the bridge');
  fireEvent.changeText(await find('Note'), 'x'.repeat(141));
  await findText('Not added: a note holds up to 140 characters.');
  for (const title of ['Song', 'Poem', 'Song', 'Another draft']) await press(title);
  fireEvent.changeText(await find('Find in drafts'), 'ele');
  await press('Elegy');
  await press('Close');

  await relaunchApp({ url: '/favourites' });
  await find('pain, perfect rhyme, from “rain”, For the bridge, for Poem · Elegy');
  await press('By draft');
  await press('Copy list');
  expect(setStringAsync).toHaveBeenLastCalledWith('Poem\npain\n\nElegy\npain\n\nIn no draft\nmine\nchime');
  await press('Newest');
  fireEvent.changeText(await find('Find in favourites'), 'bridge');
  await expectFavourites(['pain']);
});
