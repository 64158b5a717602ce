import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';
import { pickTextFile } from '../../../api/device/files';
import { FORMS } from '../../../api/store/draft/draft.js';
import config from '../../../app.json';
import { makeDraft } from '../../support/drafts.js';
import { homeScreen } from '../../support/home-screen.js';
import { storedValues } from '../../support/phone-storage.js';
import { changeAppState, eventually, find, findText, press, setPlan } from '../../support/render-app.js';
import {
  expectBody,
  expectPath,
  expectShortcuts,
  forceQuitAndLaunch,
  launchWithDrafts,
  listedDrafts,
  pass,
  tapShortcut,
  type,
} from '../../support/workspace.js';

jest.mock('../../../api/device/files', () => ({ pickTextFile: jest.fn(), saveJsonFiles: jest.fn() }));

const pinned = (...titles) => titles.map((title, age) => makeDraft(title, { title, age, pinned: true }));
const back = () => press('Back');

test('shortcuts follow a pin, an edit, a rename, an unpin and a delete', async () => {
  await launchWithDrafts([...pinned('Rain'), makeDraft('snow', { title: 'Snow', age: 5 })]);
  await expectShortcuts(['Rain']);
  await press(/^Snow/);
  await press('Pin draft');
  await expectShortcuts(['Rain', 'Snow']);
  await type(' more');
  await expectShortcuts(['Snow', 'Rain']);
  fireEvent.changeText(await find('Title'), 'Snow falling on the old harbour wall');
  await expectShortcuts(['Snow falling on the old…', 'Rain']);
  await press('Pinned. Unpin draft');
  await expectShortcuts(['Rain']);
  await back();
  await press(/^Rain/);
  await press('Delete draft');
  await press('Delete');
  await expectShortcuts([]);
});

test('they are sent once at launch, whatever the system had, and then only when they change', async () => {
  homeScreen.items = [{ id: 'stale', title: 'Stale' }];
  await launchWithDrafts(pinned('Rain', 'Snow'));
  await press(/^Rain/);
  await type(' more');
  await pass(3000);
  await setPlan('pro');
  expect(homeScreen.sent.map((items) => items.map(({ title }) => title))).toEqual([['Rain', 'Snow', 'New draft']]);
});

test('what the system refused is sent again on return to the foreground', async () => {
  homeScreen.isRefusing = true;
  await launchWithDrafts(pinned('Rain'));
  await find(/^Rain/);
  homeScreen.isRefusing = false;
  await changeAppState('active');
  await expectShortcuts(['Rain']);
});

test('a fifth pin is allowed, and the app says which four have shortcuts', async () => {
  await launchWithDrafts([...pinned('A', 'B', 'C', 'D'), makeDraft('e', { title: 'E', age: 9 })]);
  await press(/^E, /);
  await press('Pin draft');
  await findText('Pinned. The 4 most recently edited pins have shortcuts: “A”, “B”, “C”, “D”.');
  await type('!');
  await findText('“D” is still pinned, but has lost its shortcut.');
  await back();
  await expectShortcuts(['E', 'A', 'B', 'C']);
  expect(listedDrafts().map((label) => label.replace(/,.*Pinned,/, ''))).toEqual([
    'E with shortcut',
    'A with shortcut',
    'B with shortcut',
    'C with shortcut',
    'D no shortcut',
  ]);
});

test('a pin that takes a shortcut says which draft lost it', async () => {
  await launchWithDrafts([...pinned('A', 'B', 'C', 'D'), makeDraft('e', { title: 'E', age: -1 })]);
  await expectShortcuts(['A', 'B', 'C', 'D']);
  await press(/^E, /);
  await press('Pin draft');
  await findText('“D” is still pinned, but has lost its shortcut.');
  expect(homeScreen.titles()).toEqual(['E', 'A', 'B', 'C']);
});

test('a spare slot offers a new draft, warm or cold, and leads to the Workspace once Pro has ended', async () => {
  await launchWithDrafts(pinned('Rain'), { url: '/' });
  await expectShortcuts(['Rain']);
  const [, shortcut] = homeScreen.items;
  expect(shortcut.title).toBe('New draft');
  expect(shortcut.icon).toBe(Platform.OS === 'ios' ? 'symbol:plus' : 'shortcut_new');

  for (const [line, arrive] of [
    ['Warm start', () => tapShortcut(shortcut)],
    ['Cold start', () => forceQuitAndLaunch({ shortcut })],
  ]) {
    await arrive();
    await expectBody('');
    await type(line);
    await back();
    await expectPath('/workspace');
    await pass(1500);
  }
  expect(listedDrafts().map((label) => label.split(',')[0])).toEqual(['Rain', 'Cold start', 'Warm start']);

  await forceQuitAndLaunch({ shortcut, plan: 'expired' });
  await expectPath('/workspace');
  await eventually(() => expect(homeScreen.items).toEqual([]));
});

test('they follow an import', async () => {
  const text = JSON.stringify({ app: 'rhyme-search-backup', format: 1, drafts: pinned('Rain') });
  pickTextFile.mockResolvedValue({ size: text.length, readText: async () => text });
  await launchWithDrafts([], { url: '/settings' });
  await press('Import backup');
  await findText('1 draft added');
  await expectShortcuts(['Rain']);
});

test('their text follows the interface language', async () => {
  await launchWithDrafts([makeDraft('blank', { body: '', pinned: true })], { url: '/settings' });
  await expectShortcuts(['Untitled']);
  await press('Deutsch');
  await expectShortcuts(['Ohne Titel']);
  expect(homeScreen.items[0].subtitle).toBe('Songtext');
});

test('each form has an icon that this system can find', async () => {
  await launchWithDrafts(FORMS.map((form) => makeDraft(form, { title: form, form, pinned: true })));
  await expectShortcuts([...FORMS].sort());
  const [, { androidIcons }] = config.expo.plugins.find(([name]) => name === 'expo-quick-actions');
  const icons = homeScreen.items.map(({ icon }) => icon);
  const isFound = (icon) =>
    Platform.OS === 'ios' ? /^symbol:(?!undefined)/.test(icon) : existsSync(androidIcons[icon].foregroundImage);
  expect([...new Set(icons)].filter(isFound)).toHaveLength(FORMS.length);
});

test('Pro that ended while the app was closed removes them at launch, and renewed Pro brings them back', async () => {
  await launchWithDrafts(pinned('Rain'));
  await expectShortcuts(['Rain']);
  await forceQuitAndLaunch({ plan: 'expired' });
  await expectShortcuts([]);
  await setPlan('pro');
  await expectShortcuts(['Rain']);
});

test('acceptance 11: a downgrade resets the look, makes drafts read-only and removes shortcuts', async () => {
  await launchWithDrafts(pinned('Rain', 'Snow'), { url: '/settings' });
  for (const choice of ['Winter', 'One image', 'Coast 2']) await press(choice);
  expect(await find('Coast 2')).toBeChecked();
  await expectShortcuts(['Rain', 'Snow']);

  await setPlan('expired');
  await expectShortcuts([]);
  expect(await find('Notebook')).toBeChecked();
  expect(await find('Theme images')).toBeChecked();
  expect(JSON.stringify(await storedValues())).not.toMatch(/winter|static/);
  await act(async () => router.navigate('/workspace'));
  await findText('Read-only without Pro');
  expect(listedDrafts()).toEqual([expect.stringMatching(/^Rain.*no shortcut$/), expect.stringMatching(/^Snow/)]);
  await press(/^Rain/);
  await findText('Words of Rain');
  expect(screen.queryByLabelText(/^(Text|Title|.*Unpin draft|Delete draft)$/)).toBeNull();
});
