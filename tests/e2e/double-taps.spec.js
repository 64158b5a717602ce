import { bodyOf, openSong } from './support/editor.js';
import { expect, test } from './support/fixtures.js';

test.use({ plan: 'pro' });

test.beforeEach(async ({ app, page, standIn }) => {
  standIn.behave('all', 'hang');
  await page.goto('/');
  await app.search('light');
});

test('a row’s search button searches one word, and Back takes one step', async ({ app }) => {
  const [{ word }] = await app.wordsInView();
  await app.doubleTap(app.button(`Search ${word}`));
  await expect(app.field).toHaveValue(word);
  await app.search('rain');
  await app.doubleTap(app.button(`Back to ${word}`));
  await expect(app.field).toHaveValue(word);
});

test('a row opens Word Detail and leaves it open', async ({ app }) => {
  const [{ word }] = await app.wordsInView();
  await app.doubleTap(app.result(word));
  await expect(app.sheet.getByRole('heading', { level: 2 })).toHaveText(word);
});

test('a sheet’s button does not fall through to the tab bar', async ({ app, page }) => {
  await app.result('night').click();
  await app.doubleTap(app.button('Search this word'));
  await expect(app.field).toHaveValue('night');
  await app.button('Filters').click();
  await app.doubleTap(app.button('Done'));
  await expect(app.sheet).toBeHidden();
  await expect(page).toHaveURL('/');
});

test('a chip is switched once, and one filter is removed', async ({ app, page }) => {
  await app.doubleTap(app.button('UK accent. Switch to American'));
  await expect(app.button('US accent. Switch to British')).toBeVisible();

  await app.button('Filters').click();
  await app.radio('2 syllables').click();
  await app.doubleTap(page.getByRole('checkbox', { name: 'Exact' }));
  await app.button('Done').click();
  const chips = page.getByLabel(/^Remove filter/);
  await expect(chips).toHaveCount(2);
  await app.doubleTap(chips.first());
  await expect(chips).toHaveCount(1);
});

test('a switch is flipped once, by a double tap on its thumb or by the space bar', async ({ app, page }) => {
  await app.openTab('Settings');
  const source = page.getByRole('switch', { name: 'Wiktionary', exact: true });
  await app.doubleTap(source, { across: 0.97 });
  await expect(source).not.toBeChecked();
  await source.press('Space');
  await expect(source).toBeChecked();
});

test('a backup is exported once', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.openTab('Settings');
  await app.doubleTap(app.button('Export backup'));
  await expect(page.getByText(/^Download started/)).toBeVisible();
  await page.waitForTimeout(500);
  expect(downloads).toHaveLength(1);
});

test('one search is deleted from History, though the next moves under the finger', async ({ app, page }) => {
  for (const query of ['rain', 'sea']) await app.search(query);
  await app.openTab('History');
  await app.doubleTap(page.getByRole('button', { name: /^(Delete|Remove).*\bsea\b/ }));
  await expect(page.getByTestId('history-entry')).toHaveCount(2);
});

test('a rhyme is inserted once, and typing carries on', async ({ app, page }) => {
  await openSong(page, { body: 'into the light\nand then the' });
  await app.button('Find rhymes').click();
  await app.doubleTap(page.getByRole('button', { name: /^Insert night,/ }));
  await page.keyboard.type(' fell');
  await expect(bodyOf(page)).toHaveValue('into the light\nand then the night fell');
});
