import { expectAccessible } from './support/accessibility.js';
import { bodyOf, caretOf, openSong } from './support/editor.js';
import { expect, test } from './support/fixtures.js';
import { readStorage } from './support/storage.js';

// The first line's first word, and the space after its last.
const FIRST_WORD = { position: { x: 30, y: 22 } };
const FIRST_LINE_END = { position: { x: 330, y: 22 } };

const offered = (page, word = '') => page.getByRole('button', { name: new RegExp(`^Insert ${word}\\b`) }).first();
const titleOf = (page) => page.getByRole('textbox', { name: 'Title' });

// Until the panel is touched, an online reply can re-rank it between aiming and clicking.
async function findRhymes({ page, app }) {
  await app.button('Find rhymes').click();
  await offered(page).waitFor();
  await page.waitForTimeout(1200);
}

test.use({ plan: 'pro' });

test('a link opens at the line last edited, with the draft’s words beside it', async ({ app, page }) => {
  const verses = Array.from({ length: 120 }, (_, index) => `line ${index} of the light`).join('\n');
  const caret = verses.indexOf('\nline 61');
  await openSong(page, { body: verses, caret });
  await page.keyboard.type(' and');
  await findRhymes({ page, app });
  await app.longPress(offered(page, 'night'));
  await app.button('Definition').click();
  await app.button('Add to favourites').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('last line');
  await expect.poll(() => readStorage(page)).toMatch(/^(?=.*last line)(?=.*light and)/s);

  await page.reload();
  await expect(offered(page)).toHaveAccessibleName('Insert night, For this draft, last line');
  await expect(offered(page)).toContainText('last line');
  await expect(bodyOf(page)).toBeFocused();
  const isLineInView = ({ scrollTop, scrollHeight, clientHeight }) =>
    scrollTop <= (scrollHeight * 60) / 120 && (scrollHeight * 60.9) / 120 <= scrollTop + clientHeight;
  await expect.poll(() => bodyOf(page).evaluate(isLineInView)).toBe(true);
  await expectAccessible(page);
  await offered(page).click();
  await page.keyboard.type(' too');
  await expect(bodyOf(page)).toHaveValue(/\nline 60 of the light and night too\nline 61/);
});

test('the look-up follows text that comes with no key press, as dictation does', async ({ app, page }) => {
  const start = 'all through the day\n';
  await openSong(page, { body: start });
  await page.keyboard.insertText('into the light\nand then the');
  await findRhymes({ page, app });
  await offered(page, 'night').click();
  await expect(bodyOf(page)).toHaveValue(`${start}into the light\nand then the night`);
});

test('a rhyme for a selected word goes where the caret was, and the look-up enters History', async ({ app, page }) => {
  const start = 'light on the water\nall through the';
  await openSong(page, { body: start });
  await bodyOf(page).dblclick(FIRST_WORD);
  await findRhymes({ page, app });
  await expect(page.getByTestId('place')).toHaveText(/^Goes here:.*all through the\s*$/);
  await expectAccessible(page);
  await offered(page, 'night').click();
  await expect(bodyOf(page)).toHaveValue(`${start} night`);

  await app.button('Back').click();
  await expectAccessible(page);
  await app.openTab('History');
  await expect(page.getByTestId('history-entry')).toHaveAccessibleName(/^light, .*Perfect rhymes \d+/);
});

test('a rhyme goes after the selected word if the writer had tapped there', async ({ app, page }) => {
  await openSong(page, { body: 'cold\nthe last line' });
  await bodyOf(page).click(FIRST_LINE_END);
  await bodyOf(page).dblclick(FIRST_WORD);
  await findRhymes({ page, app });
  await offered(page, 'gold').click();
  await expect(bodyOf(page)).toHaveValue('cold gold\nthe last line');
});

test('a tap inside an earlier line’s word looks it up, and its rhyme goes to the line being written', async ({
  app,
  page,
}) => {
  const start = 'light on the water\nstill as a stone\nall through';
  await openSong(page, { body: start });
  await page.keyboard.type(' the');
  await bodyOf(page).click(FIRST_WORD);
  await findRhymes({ page, app });
  await offered(page, 'night').click();
  await expect(bodyOf(page)).toHaveValue(`${start} the night`);
});

test('typing carries on after a double tap on New, on a rhyme or on a draft', async ({ app, page }) => {
  async function doubleTapAndType(control, text) {
    await app.doubleTap(control);
    await expect(bodyOf(page)).toBeFocused();
    await page.keyboard.type(text);
  }
  await page.goto('/workspace');
  await doubleTapAndType(app.button('New draft'), 'light\nat');
  await findRhymes({ page, app });
  await doubleTapAndType(offered(page, 'night'), ' we');
  await app.button('Back').click();
  await doubleTapAndType(page.getByTestId('draft'), ' go');
  await expect(bodyOf(page)).toHaveValue('light\nat night we go');
});

test('a synonym replaces the selected word, and typing carries on after it or after Undo', async ({ app, page }) => {
  await openSong(page, { body: 'Happy days\nare here' });
  await bodyOf(page).dblclick(FIRST_WORD);
  await findRhymes({ page, app });
  await page.getByRole('button', { name: /^Synonyms/ }).click();
  await expect(page.getByTestId('place')).toHaveText(/^Replaces:\s+Happy days$/);
  await offered(page, 'glad').click();
  await page.keyboard.type(' old');
  await expect(bodyOf(page)).toHaveValue('Glad old days\nare here');

  await offered(page, 'glad').click();
  await app.button('Undo the insertion').click();
  await page.keyboard.type('en');
  await expect(bodyOf(page)).toHaveValue('Glad olden days\nare here');
});

test('a late notice moves neither the words nor the bar', async ({ app, page, context }) => {
  let failSources;
  const failure = new Promise((resolve) => (failSources = resolve));
  await openSong(page, { body: 'in the rain\n' });
  await context.route(/rain/, (route) => failure.then(() => route.abort()));
  const placeOf = (control) => control.boundingBox();
  const bar = await placeOf(app.button('Find rhymes'));
  await app.button('Find rhymes').click();
  const word = await placeOf(offered(page, 'pain'));

  failSources();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  expect([await placeOf(offered(page, 'pain')), await placeOf(app.button('Find rhymes'))]).toEqual([word, bar]);
});

test('text past a limit is refused with a message, and nothing is cut', async ({ page }) => {
  await openSong(page, { title: 'Song', caret: 5 });
  await page.keyboard.insertText('la '.repeat(17_000));
  await expect(page.getByText('a draft holds up to 50,000 characters')).toBeVisible();
  await expect(bodyOf(page)).toHaveValue('Words of song');
  expect(await caretOf(bodyOf(page))).toBe(5);
  await titleOf(page).fill('x'.repeat(81));
  await expect(page.getByText('a title holds up to 80 characters')).toBeVisible();
  await expect(titleOf(page)).toHaveValue('Song');
});

test('the caret stays after a pasted soft line break, and at a refused key', async ({ page }) => {
  await openSong(page, { title: 'x'.repeat(80), caret: 5 });
  await page.keyboard.insertText('\u2028more');
  await page.keyboard.type('!');
  await expect(bodyOf(page)).toHaveValue('Words\nmore! of song');

  await titleOf(page).focus();
  for (const key of ['Home', 'ArrowRight', 'y']) await page.keyboard.press(key);
  await expect(page.getByText('a title holds up to 80 characters')).toBeVisible();
  expect(await caretOf(titleOf(page))).toBe(1);
});

test('text composed at the limit is taken or refused whole, and leaves no raw letters', async ({ page, context }) => {
  const start = 'x'.repeat(77);
  await openSong(page, { title: start });
  await titleOf(page).focus();
  await page.keyboard.press('End');
  const session = await context.newCDPSession(page);
  async function compose(letters, text) {
    for (let length = 1; length <= letters.length; length++) {
      const composing = { text: letters.slice(0, length), selectionStart: length, selectionEnd: length };
      await session.send('Input.imeSetComposition', composing);
    }
    await session.send('Input.insertText', { text });
  }

  await compose('nihao', '你好');
  await expect(titleOf(page)).toHaveValue(`${start}你好`);
  await compose('shijie', '世界');
  await expect(page.getByText('a title holds up to 80 characters')).toBeVisible();
  await expect(titleOf(page)).toHaveValue(`${start}你好`);
});
