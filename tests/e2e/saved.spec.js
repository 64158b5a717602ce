import { readFile } from 'node:fs/promises';
import { createFilledDisk, manyRecords } from '../support/saved-work.js';
import { expectAccessible } from './support/accessibility.js';
import { driveApp } from './support/app-driver.js';
import { expect, test } from './support/fixtures.js';
import { readStorage, seedStorage } from './support/storage.js';

const FIXTURE = 'tests/fixtures/format-1/backup.json';

const searches = (page) => page.getByTestId('history-entry');
const favourites = (page) => page.getByTestId('favourite');

const expectWords = (rows, words) =>
  expect.poll(() => rows.evaluateAll((all) => all.map((row) => row.ariaLabel.split(', ')[0]))).toEqual(words);

const expectSaved = (page, text) => expect.poll(() => readStorage(page)).toContain(text);

// Until the list is touched, an online reply can re-rank it between aiming and clicking.
const openWord = (page, app, word) =>
  expect(async () => {
    if (await app.sheet.isVisible()) await page.keyboard.press('Escape');
    await app.result(word).click();
    await expect(app.sheet.getByRole('heading', { name: word, exact: true })).toBeVisible({ timeout: 5000 });
  }).toPass();

async function star(page, app, word) {
  await openWord(page, app, word);
  await app.button('Add to favourites').click();
  await expect(app.button('Remove from favourites')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.sheet).toBeHidden();
}

async function importFile(page, app, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.button('Import backup').click()]);
  await chooser.setFiles(
    typeof file === 'string' ? file : { name: 'backup.json', mimeType: 'text/plain', buffer: file },
  );
}

async function openFilled(page, url, sizes) {
  await seedStorage(page, (await createFilledDisk(sizes)).values);
  await page.goto(url);
  return manyRecords(sizes);
}

test('acceptance 3: History on Free shows five entries, and the first search is gone', async ({ page, app }) => {
  await page.goto('/');
  for (const query of ['light', 'rain', 'heart', 'fire', 'home', 'blue']) await app.search(query);
  await app.openTab('History');
  await expectWords(searches(page), ['blue', 'home', 'fire', 'heart', 'rain']);
  await expect(searches(page).first()).toHaveAccessibleName(/Perfect rhymes 18/);
  await expectAccessible(page);

  await app.setPlan('pro');
  await page.reload();
  await expectWords(searches(page), ['blue', 'home', 'fire', 'heart', 'rain']);
});

test('acceptance 4: a fourth star on Free shows the upgrade prompt and saves nothing', async ({ page, app }) => {
  await page.goto('/');
  await app.search('light');
  for (const word of ['night', 'bright', 'right']) await star(page, app, word);
  await openWord(page, app, 'fight');
  await app.button('Add to favourites').click();
  await expect(app.sheet).toContainText('Favourites are full');
  await expect(app.sheet.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();

  await page.goto('/favourites');
  await expectWords(favourites(page), ['right', 'bright', 'night']);
  await expectAccessible(page);
});

test('a purchase from the full-favourites prompt saves the word, and returns to its Word Detail', async ({
  page,
  app,
}) => {
  await openFilled(page, '/', { searches: 0, starred: 3 });
  await app.search('light');
  await openWord(page, app, 'night');
  await app.button('Add to favourites').click();
  await app.button('Upgrade to Pro').click();
  await app.button('Start free trial').click();
  await expect(app.sheet.getByRole('heading', { name: 'night', exact: true })).toBeVisible();
  await page.getByRole('textbox', { name: 'Note' }).fill('for the chorus');
  await expectSaved(page, 'for the chorus');
  await expectAccessible(page);

  await app.button('Remove from favourites').click();
  await app.sheet.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('for the chorus');
});

test('acceptance 6: "Search this word" runs a new search and adds it to History', async ({ page, app }) => {
  await page.goto('/');
  await app.search('light');
  await openWord(page, app, 'bright');
  await app.button('Search this word').click();
  await expect(app.sheet).toBeHidden();
  await expect(app.field).toHaveValue('bright');
  await expect(app.result('light')).toBeVisible();
  await app.openTab('History');
  await expectWords(searches(page), ['bright', 'light']);
});

test('a backup is downloaded, and restores on Free with nothing lost', async ({ page, app, browser, baseURL }) => {
  await openFilled(page, '/settings', { searches: 2000, starred: 500 });
  const [download] = await Promise.all([page.waitForEvent('download'), app.button('Export backup').click()]);
  await app.button('I have the file').click();
  await expect(page.getByText(/^Last backup: /)).toBeVisible();
  const text = await readFile(await download.path(), 'utf8');

  const other = await (await browser.newContext({ baseURL })).newPage();
  const otherApp = driveApp(other);
  await other.goto('/settings');
  await importFile(other, otherApp, Buffer.from(text.slice(0, 5000)));
  await expect(other.getByRole('alert')).toHaveText(/cut short.*Nothing was changed/);
  await importFile(other, otherApp, Buffer.from(`\uFEFF${text.replaceAll('\n', '\r\n')}`, 'utf16le'));
  await expect(other.getByRole('alert')).toHaveText(/500 favourites added\s2,000 searches added\s1,995 older/);

  await other.goto('/history');
  await expect(searches(other)).toHaveCount(5);
  await otherApp.button('Delete all').click();
  await expect(otherApp.sheet).toContainText('This deletes 2,000 searches. 1,995 of them are hidden on Free.');
  await other.context().close();
});

test.describe('on Pro', () => {
  test.use({ plan: 'pro' });

  test('a long swipe removes a favourite, a short one does not, and Undo puts it back', async ({ page, app }) => {
    const words = (await openFilled(page, '/favourites', { searches: 0, starred: 3 })).favourites.map(
      ({ word }) => word,
    );
    async function swipe(distance) {
      const { y } = await favourites(page).nth(1).boundingBox();
      await page.mouse.move(300, y + 20);
      await page.mouse.down();
      await page.mouse.move(300 - distance, y + 20, { steps: 20 });
      await page.mouse.up();
    }
    await swipe(30);
    await expect.poll(async () => (await favourites(page).nth(1).boundingBox()).x).toBeCloseTo(0, 0);
    await expectWords(favourites(page), words);

    await swipe(220);
    await expectWords(favourites(page), [words[0], words[2]]);
    await expect(app.sheet).toBeHidden();
    await app.button('Undo').click();
    await expectWords(favourites(page), words);
  });

  test('find reaches the oldest of 20,000 searches, and keeps the keyboard', async ({ page, app }) => {
    const { query } = (await openFilled(page, '/history', { searches: 20000, starred: 0 })).history.at(-1);
    const field = page.getByRole('textbox', { name: 'Find in history' });
    await field.click();
    await page.getByTestId('history').evaluate((list) => (list.scrollTop = 500));
    expect(await searches(page).count()).toBeLessThan(80);
    await page.keyboard.type(query.toUpperCase(), { delay: 50 });
    await expectWords(searches(page), [query]);
    await searches(page).click();
    await expect(app.field).toHaveValue(query);
  });

  test('a 40-letter search stays inside its row', async ({ page, app }) => {
    await page.goto('/');
    await app.search('w'.repeat(40));
    await app.openTab('History');
    const [row, word] = [await searches(page).boundingBox(), await searches(page).getByText(/^w+$/).boundingBox()];
    expect(word.x + word.width).toBeLessThanOrEqual(row.x + row.width);
  });

  test('two tabs keep and show each other’s records', async ({ page, app, context }) => {
    const other = await context.newPage();
    const otherApp = driveApp(other);
    await Promise.all([page.goto('/'), other.goto('/')]);
    await app.search('light');
    await otherApp.search('rain');
    await star(page, app, 'night');
    await star(other, otherApp, 'pain');

    await app.openTab('History');
    await expectWords(searches(page), ['rain', 'light']);
    await other.goto('/favourites');
    await expectWords(favourites(other), ['pain', 'night']);
  });

  test('a full browser refuses an import whole, shows "Not saved", and saves once there is room', async ({
    page,
    app,
  }) => {
    const saved = await openFilled(page, '/settings', { searches: 2, starred: 0 });
    await expectSaved(page, '"tier":"pro"');
    const before = await readStorage(page);
    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      window.isFull = true;
      IDBObjectStore.prototype.put = function (text, key) {
        if (window.isFull && key.startsWith('history/')) throw new DOMException('', 'QuotaExceededError');
        return put.call(this, text, key);
      };
    });

    await importFile(page, app, FIXTURE);
    await expect(page.getByRole('alert')).toHaveText(/not enough space/);
    expect(await readStorage(page)).toBe(before);

    await app.openTab('Search');
    await app.search('light');
    await expect(page.getByText(/^Not saved/)).toBeVisible();
    await app.openTab('History');
    await app.button(`Delete ${saved.history[0].query}`).click();
    const [undo, notice] = [await app.button('Undo').boundingBox(), await page.getByText(/^Not saved/).boundingBox()];
    expect(undo.y + undo.height).toBeLessThan(notice.y);
    await app.button('Undo').click();
    await page.evaluate(() => (window.isFull = false));
    await expect(page.getByText(/^Not saved/)).toBeHidden({ timeout: 20000 });
    await page.goto('/history');
    await expectWords(searches(page), ['light', ...saved.history.map(({ query }) => query)]);
  });
});
