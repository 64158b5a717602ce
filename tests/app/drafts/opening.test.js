import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Linking, TextInput } from 'react-native';
import { readLexiconFile } from '../../../api/lexicon/read-lexicon-file';
import { makeDraft } from '../../support/drafts.js';
import { homeScreen } from '../../support/home-screen.js';
import { phoneStorage, storedValues } from '../../support/phone-storage.js';
import { changeAppState, find, findText, launchApp, press, relaunchApp, search } from '../../support/render-app.js';
import { standIn } from '../../support/stand-in/jest.js';
import {
  expectBody,
  expectPath,
  expectShortcuts,
  forceQuitAndLaunch,
  launchWithDrafts,
  pass,
  select,
  storedDraft,
  tapShortcut,
  type,
} from '../../support/workspace.js';

const RAIN = makeDraft('rain', { title: 'Rain', body: 'Rain on the roof', pinned: true });
const SNOW = makeDraft('snow', { title: 'Snow', body: 'Snow on the sill', pinned: true, age: 1 });

async function launchWithShortcuts(url = '/') {
  await launchWithDrafts([RAIN, SNOW], { url });
  await expectShortcuts(['Rain', 'Snow']);
  return homeScreen.items;
}

const openLink = (path) =>
  act(async () => {
    const [, listener] = Linking.addEventListener.mock.calls.at(-1);
    await listener({ url: `rhymesearch://${path}` });
  });

async function expectReadyToType({ id, body }) {
  await expectPath(`/draft/${id}`);
  await expectBody(body);
  const end = body.length;
  expect(screen.getByLabelText('Text').props).toMatchObject({ autoFocus: true, selection: { start: end, end } });
}

/** Goes back as the system's gesture or button does. */
async function expectWorkspaceBehind() {
  await act(async () => router.back());
  await expectPath('/workspace');
  expect(router.canDismiss()).toBe(false);
}

/** Makes storage wait, or fail, for the keys that match. Returns a function that ends this. */
function disturbReads(pattern, { fails = false } = {}) {
  const [{ read }, { getItem }] = [phoneStorage, AsyncStorage];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const disturbed = (get) => async (keys) => {
    if ([keys].flat().some((key) => pattern.test(key)))
      await (fails ? Promise.reject(new Error('No answer')) : released);
    return get(keys);
  };
  phoneStorage.read = disturbed(read);
  AsyncStorage.getItem = disturbed(getItem);
  return () => {
    phoneStorage.read = read;
    AsyncStorage.getItem = getItem;
    release();
  };
}

test('acceptance 10: a pinned draft opens from its home shortcut', async () => {
  await launchApp({ plan: 'pro', url: '/workspace' });
  await press('New draft');
  await type('Down by the water');
  await press('Pin draft');
  await expectShortcuts(['Down by the water']);

  const [shortcut] = homeScreen.items;
  await forceQuitAndLaunch({ shortcut });
  await expectReadyToType({ id: shortcut.id, body: 'Down by the water' });
  await expectWorkspaceBehind();
});

describe.each([
  ['a shortcut', (item) => tapShortcut(item), (shortcut) => ({ shortcut })],
  ['a link', ({ id }) => openLink(`draft/${id}`), ({ id }) => ({ url: `/draft/${id}` })],
])('%s', (name, open, launchingWith) => {
  test('opens its draft from a cold start, with no lexicon and no network', async () => {
    const [, snow] = await launchWithShortcuts();
    await readLexiconFile.withImplementation(
      () => new Promise(() => {}),
      async () => {
        await forceQuitAndLaunch(launchingWith(snow));
        await expectReadyToType(SNOW);
      },
    );
    expect(standIn.requests).toEqual([]);
    await expectWorkspaceBehind();
  });

  test('opens it from the background, over another screen', async () => {
    const [rain] = await launchWithShortcuts('/about');
    await changeAppState('background');
    await open(rain);
    await changeAppState('active');
    await expectReadyToType(RAIN);
    await expectWorkspaceBehind();
  });

  test('closes an open sheet, and keeps the search beneath it', async () => {
    const [rain] = await launchWithShortcuts();
    await search('light');
    await press(/^night, /);
    await find('Search this word');
    await open(rain);
    await expectReadyToType(RAIN);
    expect(screen.queryByLabelText('Search this word')).toBeNull();
    await expectWorkspaceBehind();
    await act(async () => router.navigate('/'));
    expect(await find(/^night, /)).toBeOnTheScreen();
  });

  test('saves the draft that was open, and takes its place', async () => {
    const [, snow] = await launchWithShortcuts('/draft/rain');
    await type(' again');
    await open(snow);
    await expectReadyToType(SNOW);
    expect((await storedDraft('rain')).body).toBe('Rain on the roof again');
    await expectWorkspaceBehind();
  });

  test('to the draft that is open closes its sheet and moves the caret to the end', async () => {
    const [rain] = await launchWithShortcuts('/draft/rain');
    await type('!');
    select(2);
    await press('Delete draft');
    await findText('Delete this draft?');
    await open(rain);
    await expectReadyToType({ ...RAIN, body: 'Rain on the roof!' });
    expect(screen.queryByText('Delete this draft?')).toBeNull();
    await expectWorkspaceBehind();
  });

  test('to a deleted draft lands on the Workspace and says so, warm or cold', async () => {
    await launchWithShortcuts('/settings');
    const gone = { id: 'gone', title: 'Gone' };
    for (const arrive of [() => open(gone), () => forceQuitAndLaunch(launchingWith(gone))]) {
      await arrive();
      await findText('Draft was deleted');
      await expectPath('/workspace');
      expect(router.canDismiss()).toBe(false);
    }
  });

  test('opens the draft read-only after a downgrade', async () => {
    const [rain] = await launchWithShortcuts();
    await forceQuitAndLaunch({ plan: 'expired', ...launchingWith(rain) });
    await findText('Read-only without Pro');
    await findText(RAIN.body);
    expect(screen.queryByLabelText('Text')).toBeNull();
  });
});

test.each([
  ['storage', /^drafts\//],
  ['the store', /^testStore$/],
])('a launch shows neither “deleted” nor the upgrade panel while %s is slow', async (name, keys) => {
  const release = disturbReads(keys);
  homeScreen.startProcess({ id: 'rain', title: 'Rain' });
  await launchWithDrafts([RAIN], { url: '/' });
  await pass(500);
  expect(screen.queryByText(/deleted|Pro/, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByLabelText('Text')).toBeNull();
  expect(homeScreen.sent).toEqual([]);
  release();
  await expectReadyToType(RAIN);
});

test('a draft that storage cannot read is not called deleted, and can be retried', async () => {
  const release = disturbReads(/^drafts\//, { fails: true });
  await launchWithDrafts([RAIN], { url: '/draft/rain' });
  await findText('Could not open this draft');
  release();
  await press('Retry');
  await expectReadyToType(RAIN);
});

test('a launch shortcut is acted on once, though the system goes on reporting it', async () => {
  const [shortcut] = await launchWithShortcuts();
  await forceQuitAndLaunch({ shortcut });
  await expectReadyToType(RAIN);
  await expectWorkspaceBehind();
  await changeAppState('background');
  await changeAppState('active');
  await expectPath('/workspace');

  // Android can rebuild the screen in a process that lives on.
  await relaunchApp();
  await find('Word or phrase');
  await expectPath('/');
});

describe('whatever became of the app since a shortcut last opened Rain', () => {
  let snow;
  beforeEach(async () => {
    const [shortcut, other] = await launchWithShortcuts();
    snow = other;
    await forceQuitAndLaunch({ shortcut });
    await expectReadyToType(RAIN);
  });

  async function finishScreen(comeBack) {
    await screen.unmountAsync();
    comeBack();
    await launchApp();
  }

  test('a tap on Snow opens Snow after the system has killed the process', async () => {
    await forceQuitAndLaunch({ way: 'restoreProcess', shortcut: snow });
    await expectReadyToType(SNOW);
    await expectWorkspaceBehind();
  });

  test('and when only the screen was finished', async () => {
    await finishScreen(() => homeScreen.startScreen(snow));
    await expectReadyToType(SNOW);
    await expectWorkspaceBehind();
  });

  test.each([
    ['the icon, after the process was killed', () => forceQuitAndLaunch({ way: 'restoreProcess' })],
    ['Recents', () => finishScreen(homeScreen.reopenFromRecents)],
  ])('the old tap is not replayed from %s', async (_, comeBack) => {
    await comeBack();
    await find('Word or phrase');
    await changeAppState('active');
    await expectPath('/');
  });
});

test('a tap during the splash opens its draft, even over the one that launched the app', async () => {
  const [rain, snow] = await launchWithShortcuts();
  await screen.unmountAsync();
  homeScreen.startProcess(rain);
  const launching = launchApp();
  expect(screen.queryAllByRole('heading')).toEqual([]);
  homeScreen.tap(snow);
  await launching;
  await expectReadyToType(SNOW);
  await expectWorkspaceBehind();
});

test("a tap whose event the library drops is taken on the app's return to the foreground", async () => {
  const [, snow] = await launchWithShortcuts();
  await changeAppState('background');
  homeScreen.startScreen(snow);
  await changeAppState('active');
  await expectReadyToType(SNOW);
});

test('the keyboard is asked for again if focus alone did not raise it', async () => {
  const [rain] = await launchWithShortcuts();
  KeyboardController.setFocusTo.mockClear();
  await TextInput.prototype.isFocused.withImplementation(
    () => true,
    async () => {
      await tapShortcut(rain);
      await expectReadyToType(RAIN);
      await pass(1000);
    },
  );
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
});

test.each(['draft/%3Cb%3E', 'draft/%E0%A4%A', `draft/${'a'.repeat(500)}`, 'draft/', 'draft/rain/x'])(
  'the malformed link %# changes nothing',
  async (path) => {
    await launchWithShortcuts('/draft/snow');
    fireEvent.changeText(await find('Title'), 'Sleet');
    await openLink(path);
    await pass(1500);
    await expectPath('/draft/snow');
    expect(screen.getByLabelText('Title').props.value).toBe('Sleet');
    expect(screen.queryByText('Draft was deleted')).toBeNull();
    expect(await storedValues('drafts/')).toHaveLength(2);
    await expectWorkspaceBehind();
  },
);
