import { makeDraft, storedValuesOf } from '../support/drafts.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { readStorage, seedStorage } from './support/storage.js';

const HAIKU = 'Rain on the tin roof\nthe kettle starts to answer\nnobody is home';

const bodyOf = (page) => page.getByRole('textbox', { name: 'Text', exact: true });
const caretOf = (page) => bodyOf(page).evaluate((field) => field.selectionStart);
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const seed = (page, ...drafts) => seedStorage(page, Object.fromEntries(storedValuesOf(drafts)));

async function openInNewTab(context, url) {
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

async function writeHaiku({ app, page }) {
  await page.goto('/workspace');
  await app.button('New draft').click();
  await choose(page, 'Haiku');
  await bodyOf(page).pressSequentially(HAIKU);
}

async function expectHaikuAfterRestart(context) {
  const page = await openInNewTab(context, '/workspace');
  await page.getByRole('button', { name: /^Rain on the tin roof/ }).click();
  await expect(bodyOf(page)).toHaveValue(HAIKU);
  await expect(page.getByText('3 lines')).toBeVisible();
}

test.use({ plan: 'pro' });

test('acceptance 9: a haiku is intact after a force-quit, and counts 3 lines', async ({ app, page, context }) => {
  await writeHaiku({ app, page });
  await expect.poll(() => readStorage(page)).toContain('nobody is home');
  await page.close();
  await expectHaikuAfterRestart(context);
});

test('acceptance 9: also when the page closes straight after the last key', async ({ app, page, context }) => {
  await writeHaiku({ app, page });
  await page.close();
  await expectHaikuAfterRestart(context);
});

test('acceptance 10: a pinned draft opens from its shortcut’s link, ready to type', async ({ app, page, context }) => {
  await writeHaiku({ app, page });
  await app.button('Pin draft').click();
  await expect.poll(() => readStorage(page)).toContain('"pinned":true');
  const link = page.url();
  await page.close();

  const reopened = await openInNewTab(context, link);
  await expect(bodyOf(reopened)).toBeFocused();
  await reopened.keyboard.type(' yet');
  await expect(bodyOf(reopened)).toHaveValue(`${HAIKU} yet`);
  await reopened.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(reopened.getByRole('button', { name: /^Rain on.*Pinned, with shortcut/ })).toBeVisible();
});

test('acceptance 11: a downgrade resets the look, makes drafts read-only and removes shortcuts', async ({
  app,
  page,
}) => {
  await seed(page, makeDraft('one', { pinned: true }), makeDraft('two', { age: 1 }));
  await page.goto('/workspace');
  await expect(page.getByRole('button', { name: /with shortcut/ })).toHaveCount(1);
  await app.openTab('Settings');
  await choose(page, 'Winter');
  await choose(page, 'One image');

  async function expectDefaultLook() {
    await expect(page.getByRole('radio', { name: 'Notebook', exact: true })).toBeChecked();
    await expect(page.getByRole('radio', { name: 'Theme images' })).toBeChecked();
  }
  await app.setPlan('expired');
  await expectDefaultLook();

  await app.openTab('Workspace');
  await expect(page.getByRole('button', { name: /^Words of/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /with shortcut/ })).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Words of one/ }).click();
  await app.button('Copy draft').click();
  await expect.poll(app.clipboard).toBe('Words of one');
  await expect(bodyOf(page)).toHaveCount(0);
  await expectAccessible(page);

  await app.button('Back').click();
  await app.setPlan('pro');
  await app.openTab('Settings');
  await expect(page.getByText('You are on Pro.')).toBeVisible();
  await expectDefaultLook();
});

test('the same draft edited in two tabs loses neither text', async ({ page, context }) => {
  await seed(page, makeDraft('song'));
  await page.goto('/draft/song');
  const other = await openInNewTab(context, '/draft/song');
  await Promise.all([bodyOf(page).waitFor(), bodyOf(other).waitFor()]);
  await Promise.all([bodyOf(page).fill('Written on the left'), bodyOf(other).fill('Written on the right')]);
  await expect.poll(() => readStorage(page)).toMatch(/^(?=.*on the left)(?=.*on the right)/s);
});

test('text past a limit is refused with a message, and nothing is cut', async ({ page }) => {
  await seed(page, makeDraft('song', { title: 'Song' }));
  await page.goto('/draft/song');
  await expect(bodyOf(page)).toBeFocused();
  await page.keyboard.insertText('la '.repeat(17_000));
  await expect(page.getByText('a draft holds up to 50,000 characters')).toBeVisible();
  await expect(bodyOf(page)).toHaveValue('Words of song');
  await page.getByRole('textbox', { name: 'Title' }).fill('x'.repeat(81));
  await expect(page.getByText('a title holds up to 80 characters')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Song');
});

test('the look-up follows text that comes with no key press, as dictation does', async ({ app, page }) => {
  const start = 'all through the day\n';
  await seed(page, makeDraft('song', { body: start }));
  await page.goto('/draft/song');
  await expect.poll(() => caretOf(page)).toBe(start.length);
  await page.keyboard.insertText('into the light\nand then the');
  await app.button('Find rhymes').click();
  await app.button('Insert night, perfect rhyme, 1 syllable').click();
  await expect(bodyOf(page)).toHaveValue(`${start}into the light\nand then the night`);
});

test('a rhyme for a selected word goes where the caret was, and replaces nothing', async ({ app, page }) => {
  const start = 'light on the water\nall through the';
  await seed(page, makeDraft('song', { body: start }));
  await page.goto('/draft/song');
  await expect.poll(() => caretOf(page)).toBe(start.length);
  await bodyOf(page).dblclick({ position: { x: 30, y: 22 } });
  await app.button('Find rhymes').click();
  await expect(app.button('Insert night, perfect rhyme, 1 syllable')).toBeVisible();
  await expectAccessible(page);
  await app.button('Insert night, perfect rhyme, 1 syllable').click();
  await expect(bodyOf(page)).toHaveValue(`${start} night`);

  await app.button('Back').click();
  await expectAccessible(page);
  await app.openTab('History');
  await expect(page.getByText('No searches yet.')).toBeVisible();
});

test('a deleted draft’s link says so, and a malformed one changes nothing', async ({ page }) => {
  await seed(page, makeDraft('song'));
  await page.goto('/draft/gone');
  await expect(page.getByText('Draft was deleted')).toBeVisible();
  await expect(page).toHaveURL(/\/workspace$/);
  await page.goto('/draft/%3Cb%3E');
  await page.getByRole('tab', { name: 'Workspace' }).click();
  await expect(page.getByRole('button', { name: /^Words of/ })).toHaveCount(1);
  await expect(page.getByText('Draft was deleted')).toBeHidden();
});

test.describe('on Free', () => {
  test.use({ plan: 'free' });
  test('the Workspace shows the upgrade panel', async ({ app, page }) => {
    await page.goto('/workspace');
    await expect(app.button('Upgrade to Pro')).toBeVisible();
    await expect(app.button('New draft')).toBeHidden();
    await expectAccessible(page);
  });
});
