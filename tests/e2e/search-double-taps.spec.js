import { expect, test } from './support/fixtures.js';

test.use({ plan: 'pro' });

test.beforeEach(async ({ app, page, standIn }) => {
  standIn.behave('all', 'hang');
  await page.goto('/');
  await app.search('light');
});

/** Taps twice on one spot, with time between for whatever the first tap draws. */
async function doubleTap(page, control) {
  await control.hover();
  await control.dblclick({ delay: 40 });
  await page.waitForTimeout(500);
}

test('a row’s search button searches one word, and Back takes one step', async ({ app, page }) => {
  const [{ word }] = await app.wordsInView();
  await doubleTap(page, app.button(`Search ${word}`));
  await expect(app.field).toHaveValue(word);
  await app.search('rain');
  await doubleTap(page, app.button(`Back to ${word}`));
  await expect(app.field).toHaveValue(word);
});

test('a row opens Word Detail and leaves it open', async ({ app, page }) => {
  const [{ word }] = await app.wordsInView();
  await doubleTap(page, app.result(word));
  await expect(app.sheet.getByRole('heading', { level: 2 })).toHaveText(word);
});

test('a sheet’s button does not fall through to the tab bar', async ({ app, page }) => {
  await app.result('night').click();
  await doubleTap(page, app.button('Search this word'));
  await expect(app.field).toHaveValue('night');
  await app.button('Filters').click();
  await doubleTap(page, app.button('Done'));
  await expect(app.sheet).toBeHidden();
  await expect(page).toHaveURL('/');
});

test('a chip is switched once, and one filter is removed', async ({ app, page }) => {
  await doubleTap(page, app.button('UK accent. Switch to American'));
  await expect(app.button('US accent. Switch to British')).toBeVisible();

  await app.button('Filters').click();
  await app.radio('2 syllables').click();
  await doubleTap(page, page.getByRole('checkbox', { name: 'Exact' }));
  await app.button('Done').click();
  const chips = page.getByLabel(/^Remove filter/);
  await expect(chips).toHaveCount(2);
  await doubleTap(page, chips.first());
  await expect(chips).toHaveCount(1);
});
