import { makeDraft, storedValuesOf } from '../support/drafts.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { readStorage, seedStorage } from './support/storage.js';

const SONG = makeDraft('song', { title: 'Harbour', body: 'the tide is out\nand I am here' });
const STORED = Object.fromEntries(storedValuesOf([SONG]));

const bodyOf = (page) => page.getByRole('textbox', { name: 'Text', exact: true });
const rowsOf = (page) => page.getByTestId('draft');

async function openWorkspace(page) {
  await page.goto('/workspace');
  await expect(page.getByText(/^Drafts have no cloud backup/)).toBeVisible();
  return page;
}

test.use({ plan: 'pro' });

test('a second tab that opens during typing makes no other version', async ({ page, context }) => {
  const second = await context.newPage();
  await seedStorage(page, STORED);
  await page.goto('/draft/song');
  await expect(bodyOf(page)).toHaveValue(SONG.body);
  // With the clock stopped and the field never left, autosave waits for as long as the other tab takes to open.
  await page.evaluate(() => {
    const [now, stoppedAt] = [Date.now, Date.now()];
    Date.now = () => stoppedAt;
    window.addEventListener('focusout', (event) => event.stopPropagation(), true);
    window.startClock = () => (Date.now = now);
  });
  await bodyOf(page).fill('the tide is high');
  await openWorkspace(second);
  expect(await readStorage(page)).not.toContain('high');

  await bodyOf(page).fill('the tide is low');
  await page.evaluate(() => window.startClock());
  await expect.poll(() => readStorage(page)).toContain('low');
  await expect(rowsOf(second)).toHaveCount(1);
  expect(await readStorage(page)).not.toContain('high');
});

test('a force-quit leaves no empty draft', async ({ app, page, context }) => {
  await page.goto('/workspace');
  await app.button('New draft').click();
  await expect(bodyOf(page)).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain('"body":""');
  await page.close();

  const next = await openWorkspace(await context.newPage());
  await expect.poll(() => readStorage(next)).not.toContain('"body"');
  await expect(rowsOf(next)).toHaveCount(0);
});

test('a damaged draft shows its text until the writer keeps it, and its deletion can be undone', async ({
  app,
  page,
}) => {
  await seedStorage(page, { 'drafts/song': STORED['drafts/song'].slice(0, STORED['drafts/song'].indexOf(' here')) });
  for (let launch = 0; launch < 2; launch++) {
    await page.goto('/workspace');
    await expect(page.getByTestId('damaged-draft')).toContainText('Harbour the tide is out and I am');
  }
  await expectAccessible(page);
  await app.button('Delete').click();
  await expect(page.getByTestId('damaged-draft')).toBeHidden();
  await app.button('Undo').click();
  await app.button('Keep as a draft').click();
  await expect(page.getByTestId('damaged-draft')).toBeHidden();
  await rowsOf(page).click();
  await expect(bodyOf(page)).toHaveValue('the tide is out\nand I am');
});

test('a download counts as a backup only once the writer has the file', async ({ app, page }) => {
  await page.goto('/settings');
  await Promise.all([page.waitForEvent('download'), app.button('Export backup').click()]);
  await expect(page.getByText(/^Download started/)).toBeVisible();
  await expect(page.getByText('No backup yet')).toBeVisible();
  await app.button('I have the file').click();
  await expect(page.getByText(/^Last backup: /)).toBeVisible();
});

test('a reply past the size limit counts as a failed source', async ({ app, page, standIn }) => {
  standIn.behave('rhymebrain', { body: `[${' '.repeat(5_000_000)}]` });
  await page.goto('/');
  await app.search('light');
  await expect(page.getByText('Some sources unavailable')).toBeVisible();
  await expect(app.result('night')).toBeVisible();
});

test('the browser keeps no reply, even one that invites it to', async ({ app, page, standIn }) => {
  standIn.behave('rhymebrain', { headers: { 'Cache-Control': 'max-age=86400' } });
  await page.goto('/');
  const [response] = await Promise.all([page.waitForResponse(/rhymebrain/), app.search('light')]);
  await response.finished();
  const isCached = (url) => fetch(url, { cache: 'only-if-cached', mode: 'same-origin' }).then(Boolean, () => false);
  expect(await page.evaluate(isCached, response.url())).toBe(false);
});
