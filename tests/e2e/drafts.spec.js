import { makeDraft } from '../support/drafts.js';
import { expectAccessible } from './support/accessibility.js';
import { bodyOf, openSong, seedDrafts } from './support/editor.js';
import { expect, test } from './support/fixtures.js';
import { readStorage } from './support/storage.js';

const HAIKU = 'Rain on the tin roof\nthe kettle starts to answer\nnobody is home';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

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
  await seedDrafts(page, makeDraft('one', { pinned: true }), makeDraft('two', { age: 1 }));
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
  await seedDrafts(page, makeDraft('song'));
  await page.goto('/draft/song');
  const other = await openInNewTab(context, '/draft/song');
  await Promise.all([bodyOf(page).waitFor(), bodyOf(other).waitFor()]);
  await Promise.all([bodyOf(page).fill('Written on the left'), bodyOf(other).fill('Written on the right')]);
  await expect.poll(() => readStorage(page)).toMatch(/^(?=.*on the left)(?=.*on the right)/s);
});

test('select all, Backspace and Back can be undone', async ({ app, page }) => {
  await openSong(page, { body: HAIKU });
  for (const key of ['ControlOrMeta+a', 'Backspace']) await page.keyboard.press(key);
  await app.button('Back').click();
  await expect(page.getByText('No drafts yet.')).toBeVisible();
  await app.button('Undo').click();
  await page.getByTestId('draft').click();
  await expect(bodyOf(page)).toHaveValue(HAIKU);
});

test('editing a draft deep in a long list keeps the list’s place', async ({ app, page }) => {
  const titleAt = (age) => (age % 3 === 0 ? `Song ${age}, which has a title long enough for two lines` : `Song ${age}`);
  await seedDrafts(
    page,
    ...Array.from({ length: 200 }, (_, age) => makeDraft(`d${age}`, { age, title: titleAt(age) })),
  );
  await page.goto('/workspace');
  const row = (age) => page.getByRole('button', { name: new RegExp(`^Song ${age},`) });
  await expect(async () => {
    await page.getByTestId('drafts').evaluate((list) => (list.scrollTop += 400));
    await expect(row(70)).toBeAttached({ timeout: 150 });
  }).toPass({ intervals: [0] });
  await row(70).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row(70).click();
  await bodyOf(page).pressSequentially(' again');
  await app.button('Back').click();
  await expect(row(70)).toHaveAccessibleName(/Today/);
  await page.waitForTimeout(1000);
  for (const age of [69, 71]) await expect(row(age)).toBeInViewport();
});

test('a deleted draft’s link says so, and a malformed one changes nothing', async ({ page }) => {
  await seedDrafts(page, makeDraft('song'));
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
