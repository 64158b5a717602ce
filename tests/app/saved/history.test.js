import { fireEvent, screen } from 'expo-router/testing-library';
import { expectRows, fillStorage } from '../../support/saved-screens.js';
import { find, launchApp, press, relaunchApp, resultLabel, search, setPlan } from '../../support/render-app.js';

const expectHistory = (queries) => expectRows('history-entry', queries);
const openHistory = () => press('History');

test('acceptance 3: History on Free shows five entries, and the first search is gone', async () => {
  await launchApp({ plan: 'free' });
  for (const query of ['light', 'rain', 'heart', 'fire', 'home', 'blue']) await search(query);
  await openHistory();
  await expectHistory(['blue', 'home', 'fire', 'heart', 'rain']);
  await find(/^blue, \d+:\d\d.*, Perfect rhymes 18, Near rhymes 18, Synonyms \d+, Sound-alikes \d+, Homophones \d+$/);

  await relaunchApp({ plan: 'pro', url: '/history' });
  await expectHistory(['blue', 'home', 'fire', 'heart', 'rain']);
});

test('acceptance 6: "Search this word" runs a new search and adds it to History', async () => {
  await launchApp({ plan: 'free' });
  await search('light');
  await press(resultLabel('bright'));
  await press('Search this word');
  await find(resultLabel('light'));
  expect(screen.getByLabelText('Word or phrase')).toHaveDisplayValue('bright');
  await openHistory();
  await expectHistory(['bright', 'light']);
});

test('entries sit under day headings, and a tapped one runs again and moves to the top', async () => {
  const daysAgo = (days) => new Date(new Date().setDate(new Date().getDate() - days));
  const times = { rain: daysAgo(0), snow: daysAgo(1), hail: daysAgo(1), light: new Date(2020, 2, 14, 12) };
  await fillStorage({ searches: times });
  await launchApp({ plan: 'pro', url: '/history' });
  await find(/^light, /);
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Saturday, March 14, 2020']);

  await press(/^light, /);
  await find(resultLabel('night'));
  await openHistory();
  expect(screen.getAllByTestId('history-entry')[0]).toHaveAccessibleName(/^light, /);
});

test('find narrows the list, and a deletion can be undone', async () => {
  await fillStorage({ searches: ['delight', 'rain', 'light'] });
  await launchApp({ plan: 'pro', url: '/history' });
  fireEvent.changeText(await find('Find in history'), 'LIGHT');
  await expectHistory(['light', 'delight']);
  await press('Delete delight');
  await expectHistory(['light']);
  await press('Undo');
  await expectHistory(['light', 'delight']);

  fireEvent.changeText(await find('Find in history'), 'snow');
  await screen.findByText('No searches match.');
  await press('Search');
  await search('heart');
  await openHistory();
  await expectHistory(['heart', 'delight', 'rain', 'light']);
});

test('deletions in a row are undone one by one or all at once, and so is "Delete all"', async () => {
  await fillStorage({ searches: [...'abcd'] });
  await launchApp({ plan: 'pro', url: '/history' });
  for (const query of 'abc') await press(`Delete ${query}`);
  await press('Undo');
  await expectHistory([...'cd']);
  await press('Undo all 2');
  await expectHistory([...'abcd']);
  expect(screen.queryByLabelText('Undo')).toBeNull();

  await press('Delete all');
  await press('Delete history');
  await expectHistory([]);
  await press('Undo');
  await expectHistory([...'abcd']);
});

test('an entry shows the words starred from it, and is found by them', async () => {
  const starred = ['night', 'kite'].map((word) => ({ word, type: 'perfect', fromQuery: 'light' }));
  await fillStorage({ searches: ['rain', 'light'], starred });
  await launchApp({ plan: 'pro', url: '/history' });
  await find(/^light, .*Starred: night, kite$/);
  fireEvent.changeText(await find('Find in history'), 'kite');
  await expectHistory(['light']);
  await find(/^light, Today, .*Starred: kite, night$/);
});

test('after a downgrade, "Delete all" asks first and names the hidden entries', async () => {
  await fillStorage({ searches: [...'abcdefg'] });
  await launchApp({ plan: 'pro', url: '/history' });
  await expectHistory([...'abcdefg']);
  await setPlan('expired');
  await expectHistory([...'abcde']);

  await press('Delete all');
  await screen.findByText(/This deletes 7 searches\. 2 of them are hidden on Free\./);
  await press('Cancel');
  await expectHistory([...'abcde']);
  await press('Delete all');
  await press('Delete history');
  await relaunchApp({ plan: 'pro', url: '/history' });
  await screen.findByText('No searches yet.');
});

test('an entry reopens with the filters it was left with, and its counts leave them out', async () => {
  await launchApp({ plan: 'pro' });
  await search('light');
  const plainCount = (await find(/^Perfect rhymes, \d+/)).props.accessibilityLabel.match(/\d+/)[0];
  await press(/^Filters/);
  await press('3 syllables');
  await press('Close');
  await search('rain');
  await openHistory();
  await press(new RegExp(`^light, .*Perfect rhymes ${plainCount}, .*3 syllables$`));
  await find(/^overnight, perfect rhyme/);
  expect(screen.queryByLabelText(resultLabel('night'))).toBeNull();
});
