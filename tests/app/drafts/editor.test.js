import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { saveJsonFiles } from '../../../api/device/files';
import { makeDraft } from '../../support/drafts.js';
import { sqlite } from '../../support/sqlite.js';
import { changeAppState, find, findText, launchApp, press, setPlan } from '../../support/render-app.js';
import { expectRows, fillStorage } from '../../support/saved-screens.js';
import { standIn } from '../../support/stand-in/jest.js';
import {
  expectBody,
  expectPath,
  forceQuitAndLaunch,
  launchWithDrafts,
  listedDrafts,
  pass,
  select,
  storedDraft,
  type,
} from '../../support/workspace.js';

jest.mock('../../../api/device/files', () => ({ pickTextFile: jest.fn(), saveJsonFiles: jest.fn(() => 'saved') }));

// Lets a test make the editor fail as it draws.
jest.mock('../../../api/store/draft/lines.js', () => {
  const lines = jest.requireActual('../../../api/store/draft/lines.js');
  const filledLines = (text) => {
    if (text.endsWith('💥')) throw new TypeError('Cannot draw');
    return lines.filledLines(text);
  };
  return { ...lines, filledLines };
});

const HAIKU = 'first frost on the rail\nthe night bus empty and lit\n\na glove waves it on';
const SONG = makeDraft('song', { title: 'Song', body: 'A secret in the light\nI wait all' });

async function openSong(fields) {
  await launchWithDrafts([{ ...SONG, ...fields }], { url: '/draft/song' });
  return find('Text');
}

const storedBody = async () => (await storedDraft('song')).body;

describe('the Workspace', () => {
  test('shows Free the upgrade panel and no way to start a draft', async () => {
    await launchApp({ url: '/workspace' });
    await findText('Write where the rhymes are');
    expect(screen.queryByLabelText('New draft')).toBeNull();
    await press('Upgrade to Pro');
    await expectPath('/upgrade');
  });

  test('tells a paused subscriber why their drafts are read-only', async () => {
    await launchWithDrafts([SONG]);
    await findText('Song');
    await setPlan('paused');
    expect(await findText(/^Your subscription is paused/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('New draft')).toBeNull();
  });

  test('keeps no draft that was left empty', async () => {
    await launchApp({ plan: 'pro', url: '/workspace' });
    await press('New draft');
    await type(' \n');
    await press('Back');
    await findText('No drafts yet.');
    expect(screen.queryByText('Draft was deleted')).toBeNull();
  });

  test('says that there is no cloud backup, with the date of the last backup file', async () => {
    await launchWithDrafts([SONG]);
    await findText('Drafts have no cloud backup. No backup file yet.');
    jest.setSystemTime(new Date(2027, 2, 9, 12));
    await press('Back up');
    await findText('Drafts have no cloud backup. Last backup file: March 9, 2027.');
    expect(JSON.parse(saveJsonFiles.mock.lastCall[0][0].text).drafts).toEqual([SONG]);
  });

  test('deletes a draft only after a confirmation', async () => {
    await openSong();
    await press('Delete draft');
    await press('Cancel');
    expect(await storedBody()).toBe(SONG.body);
    await type(' night');
    await press('Delete draft');
    await press('Delete');
    await findText('Draft was deleted');
    await forceQuitAndLaunch({ url: '/workspace' });
    await findText('No drafts yet.');
  });

  test.each([
    ['deleted', async () => [await press('Delete draft'), await press('Delete')]],
    ['emptied', async () => [fireEvent.changeText(await find('Text'), ''), await pass(1500), await press('Back')]],
  ])('offers to bring back a draft that was %s', async (name, lose) => {
    await openSong({ title: '' });
    await lose();
    await findText('No drafts yet.');
    await press('Undo');
    await press(/^A secret in the light, Lyrics/);
    await expectBody(SONG.body);
  });

  test('lists pinned drafts first, finds by title or text, and never hides a new draft', async () => {
    const old = makeDraft('old', { title: 'Lighthouse', pinned: true, age: 9 });
    await launchWithDrafts([SONG, makeDraft('rain', { title: 'Rain', age: 1 }), old]);
    await expectRows('draft', ['Lighthouse', 'Song', 'Rain']);
    fireEvent.changeText(await find('Find in drafts'), 'light');
    await expectRows('draft', ['Lighthouse', 'Song']);
    await press('New draft');
    await type('Snow');
    await press('Back');
    await expectRows('draft', ['Lighthouse', 'Snow', 'Song', 'Rain']);
  });

  test('leaves the clipboard alone when there is nothing to copy', async () => {
    await launchApp({ plan: 'pro', url: '/workspace' });
    await press('New draft');
    await press('Copy draft');
    await findText('Nothing to copy yet');
    expect(setStringAsync).not.toHaveBeenCalled();
  });

  test.each(['pro', 'expired'])('copies a whole draft without attribution on %s', async (plan) => {
    await launchWithDrafts([SONG], { plan });
    await press(/^Song, Lyrics/);
    await press('Copy draft');
    await findText('Copied');
    expect(setStringAsync).toHaveBeenLastCalledWith(`Song\n\n${SONG.body}`);
  });
});

describe('saving', () => {
  test.each([
    ['after the pause', 1000],
    ['straight after the last key', 0],
  ])('acceptance 9: a haiku survives a force-quit %s', async (name, ms) => {
    await launchApp({ plan: 'pro', url: '/workspace' });
    await press('New draft');
    await press('Haiku');
    await type(HAIKU);
    await pass(ms);
    await forceQuitAndLaunch({ url: '/workspace' });
    await press(/^first frost on the rail, Haiku/);
    await expectBody(HAIKU);
    expect(screen.getByText('3 lines')).toBeOnTheScreen();
  });

  test.each([
    ['blur', () => act(async () => fireEvent(screen.getByLabelText('Text'), 'blur'))],
    ['leaving', () => press('Back')],
    ['backgrounding', () => changeAppState('background')],
  ])('happens at once on %s', async (name, leave) => {
    await openSong();
    // From here the clock stands still, so the pause cannot be what saves.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await type(' night');
    expect(await storedBody()).toBe(SONG.body);
    await leave();
    expect(await storedBody()).toBe(`${SONG.body} night`);
  });

  test('keeps text typed just before Pro ends', async () => {
    await openSong();
    await AsyncStorage.setItem('testStore', 'expired');
    const changing = changeAppState('active');
    fireEvent.changeText(screen.getByLabelText('Text'), 'Last words');
    await changing;
    await findText('Read-only without Pro');
    await findText('Last words');
    expect(await storedBody()).toBe('Last words');
    await setPlan('pro');
    await expectBody('Last words');
  });

  test('keeps text typed just before the screen crashes', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    await openSong({ form: 'haiku' });
    await act(async () => fireEvent.changeText(screen.getByLabelText('Text'), 'Last words 💥'));
    await findText('Something went wrong');
    expect(await storedBody()).toBe('Last words 💥');
    log.mockRestore();
  });

  test('says “Not saved” while storage fails, and loses nothing', async () => {
    await openSong();
    sqlite.fails = (sql) => sql === 'COMMIT';
    await type(' night');
    await findText(/^Not saved/).finally(() => (sqlite.fails = () => false));
    await pass(60000);
    expect([await storedBody(), screen.queryByText(/^Not saved/)]).toEqual([`${SONG.body} night`, null]);
  });

  test.each([
    ['Text', 50000, 'Not added: a draft holds up to 50,000 characters.'],
    ['Title', 80, 'Not added: a title holds up to 80 characters.'],
  ])('refuses too long a paste in %s, with a message', async (label, limit, message) => {
    await openSong();
    const before = screen.getByLabelText(label).props.value;
    fireEvent.changeText(screen.getByLabelText(label), 'a'.repeat(limit + 1));
    await findText(message);
    expect(screen.getByLabelText(label).props.value).toBe(before);
    fireEvent.changeText(screen.getByLabelText(label), 'a'.repeat(limit));
    expect(screen.getByLabelText(label).props.value).toHaveLength(limit);
  });
});

describe('the look-up', () => {
  test('sends one word, only on the tap, keeps it while the writer goes on, and enters History', async () => {
    await openSong();
    await type(' the');
    select(2, 8);
    select(36);
    await pass(3000);
    expect(standIn.requests).toEqual([]);

    await press('Find rhymes');
    await press(/^Insert night, perfect rhyme/);
    await expectBody(`${SONG.body} the night`);
    await type('\nfor the rain\n');
    await pass(300);
    expect(screen.getByLabelText('Results for light')).toBeOnTheScreen();
    await find(/^Insert bright/);
    expect(standIn.requests.filter(({ url }) => !url.includes('light') || /secret|wait|rain/.test(url))).toEqual([]);

    await press('Find rhymes');
    await find(/^Insert pain/);
    await press('Back');
    expect(listedDrafts()).toHaveLength(1);
    await press('History');
    await expectRows('history-entry', ['rain', 'light']);
  });

  test('inserts where the caret was before the word was selected, or has been put since', async () => {
    const field = await openSong();
    fireEvent(field, 'pressIn');
    select(18);
    select(16, 21);
    await press('Find rhymes');
    await press(/^Insert night/);
    await expectBody(`${SONG.body} night`);
    expect(field.props.selection).toEqual({ start: 38, end: 38 });

    fireEvent(field, 'pressIn');
    select(2);
    await press(/^Insert bright/);
    await expectBody('A bright secret in the light\nI wait all night');
  });

  test('replaces a selected word with a synonym, says so first, and can undo it', async () => {
    const field = await openSong({ body: 'Happy, she said\nand left' });
    select(0, 6);
    await press('Find rhymes');
    await find(/^Insert snappy/);
    expect(screen.getByTestId('place')).toHaveTextContent(/^Goes here:.*said \/ and left$/);
    await press(/^Synonyms/);
    expect(screen.getByTestId('place')).toHaveTextContent('Replaces: Happy, she said');
    await press(/^Insert glad/);
    await expectBody('Glad, she said\nand left');
    await press('Undo the insertion');
    await expectBody('Happy, she said\nand left');
    expect(field.props.selection).toEqual({ start: 0, end: 6 });
  });

  test('files a starred rhyme under the draft, which reopens at its line with that word beside it', async () => {
    await fillStorage({ starred: [{ word: 'river', type: 'near', fromQuery: 'silver' }] });
    await openSong();
    expect(screen.queryByTestId('starred')).toBeNull();
    await press('Find rhymes');
    fireEvent(await find(/^Insert night/), 'longPress');
    await press('Add to favourites');
    fireEvent.changeText(screen.getByLabelText('Text'), SONG.body.replace('secret', 'dark'));
    await pass(1500);

    await forceQuitAndLaunch({ url: '/draft/song' });
    await find('Insert night, For this draft');
    const offered = screen.getAllByLabelText(/^Insert/).map(({ props }) => props.accessibilityLabel);
    expect(offered).toEqual(['Insert night, For this draft', 'Insert river, Others']);
    await press(/^Insert night/);
    await expectBody('A dark night in the light\nI wait all');

    await press('Delete draft');
    await press('Delete');
    await press('Favourites');
    await expectRows('favourite', ['night', 'river']);
  });

  test('gives way to the read-only draft when Pro ends', async () => {
    await openSong();
    await press('Find rhymes');
    await press(/^Insert night/);
    await setPlan('expired');
    await findText(`${SONG.body} night`);
    expect(screen.queryByTestId('look-up')).toBeNull();
  });

  test('says what to do when there is no word', async () => {
    await openSong({ body: 'Only one line' });
    await press('Find rhymes');
    await findText('Select a word, or start a new line to rhyme with the one above.');
    expect(screen.queryByTestId('look-up')).toBeNull();
    expect(standIn.requests.filter(({ url }) => /only|line/i.test(url))).toEqual([]);
  });

  test('stays in view over Android’s landscape keyboard', async () => {
    await openSong();
    for (const label of ['Title', 'Text']) expect(screen.getByLabelText(label).props.disableFullscreenUI).toBe(true);
  });

  test('takes the title’s room on a small screen with the keyboard up, and gives it back', async () => {
    await useKeyboardState.withImplementation(
      (pick) => pick({ isVisible: true }),
      async () => {
        await openSong();
        fireEvent(screen.getByTestId('editor'), 'layout', { nativeEvent: { layout: { height: 700 } } });
        await press('Find rhymes');
        await find(/^Insert night/);
        expect(screen.queryByLabelText('Title')).toBeNull();
        await press('Close results');
        expect(screen.getByLabelText('Title')).toBeOnTheScreen();
      },
    );
  });
});
