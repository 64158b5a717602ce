import { expect, test } from './support/fixtures.js';

test.use({ plan: 'pro' });

test.beforeEach(({ page, standIn }) => {
  standIn.behave('all', 'hang');
  return page.goto('/');
});

async function expectPlace(app, { query, words }) {
  await expect(app.field).toHaveValue(query);
  await expect.poll(async () => (await app.wordsInView()).slice(0, 8)).toEqual(words.slice(0, 8));
}

/** Searches "light", and hops twice from a scrolled list. Resolves to the two places left. */
async function hopTwice(app) {
  await app.search('light');
  const places = [];
  for (const [group, row] of [
    ['Near rhymes', 2],
    ['Perfect rhymes', 5],
  ]) {
    const words = await app.scrollInto(group);
    places.push({ query: await app.field.inputValue(), words });
    await app.button(`Search ${words[row].word}`).first().click();
    await expect(app.field).toHaveValue(words[row].word.toLowerCase());
  }
  return places;
}

test('Back on screen steps to the same place in each search, as far as the first', async ({ app, page }) => {
  for (const place of (await hopTwice(app)).reverse()) {
    await app.button(`Back to ${place.query}`).click();
    await expectPlace(app, place);
  }
  await expect(page.getByLabel(/^Back to/)).toBeHidden();
});

test('the browser’s Back and Forward do the same, with no query in an address', async ({ app, page }) => {
  const [first, second] = await hopTwice(app);
  for (const [move, place] of [
    ['goBack', second],
    ['goBack', first],
    ['goForward', second],
  ]) {
    await page.waitForTimeout(100);
    await page[move]();
    await expectPlace(app, place);
    await expect(page).toHaveURL('/');
  }
  await app.button(`Back to ${first.query}`).click();
  await expectPlace(app, first);
  await page.waitForTimeout(100);
  await page.goForward();
  await expectPlace(app, second);
});

test('a hop made while the list is still moving keeps the place', async ({ app, page }) => {
  await app.search('light');
  const words = await app.scrollInto('Near rhymes');
  await app.list.evaluate((list, label) => {
    list.dispatchEvent(new Event('scroll'));
    list.querySelector(`[aria-label="${label}"]`).click();
  }, `Search ${words[2].word}`);
  await expect(app.field).toHaveValue(words[2].word.toLowerCase());
  await page.waitForTimeout(300);
  await app.button('Back to light').click();
  await expectPlace(app, { query: 'light', words });
});

test('a search from History is a step too, after visits to other tabs', async ({ app, page }) => {
  await app.search('rain');
  await app.search('light');
  const words = await app.scrollInto('Near rhymes');
  await app.openTab('Settings');
  await app.openTab('History');
  await page
    .getByRole('button', { name: /^(Search )?rain/ })
    .first()
    .click();
  await expect(app.field).toHaveValue('rain');
  await expect(page).toHaveURL('/');
  await page.waitForTimeout(300);
  await page.goBack();
  await expectPlace(app, { query: 'light', words });
  await page.goBack();
  await expect(app.field).toHaveValue('rain');
});

test('Back returns from a refusal, and brings a search’s filters with it', async ({ app }) => {
  await app.search('light');
  await app.button('Filters').click();
  await app.radio('2 syllables').click();
  await app.button('Done').click();
  await app.search('rain');
  const words = await app.scrollInto('Near rhymes');
  await app.field.fill('4');
  await app.field.press('Enter');
  await app.button('Back to rain').click();
  await expectPlace(app, { query: 'rain', words });
  await app.button('Back to light').click();
  await expect(app.button('Remove filter: 2 syllables')).toBeVisible();
});

test('deleting all History leaves nothing to go back to', async ({ app, page }) => {
  await app.search('rain');
  await app.search('light');
  await app.openTab('History');
  await page.getByRole('button', { name: /^Delete all/ }).click();
  await app.sheet.getByRole('button', { name: /^Delete/ }).click();
  await app.openTab('Search');
  await expect(app.field).toBeVisible();
  await expect(page.getByLabel(/^Back to/)).toBeHidden();
});

test('Back skips a search that was deleted from History', async ({ app, page }) => {
  for (const query of ['rain', 'secret', 'light']) await app.search(query);
  await app.openTab('History');
  await page.getByRole('button', { name: /^(Delete|Remove).*secret/ }).click();
  await app.openTab('Search');
  await app.button('Back to rain').click();
  await expect(app.field).toHaveValue('rain');
});

test.describe('on Free', () => {
  test.use({ plan: 'free' });

  test('Back reaches further than History’s five searches', async ({ app }) => {
    const queries = ['rain', 'sea', 'day', 'moon', 'heart', 'fire'];
    for (const query of [...queries, 'light']) await app.search(query);
    for (const query of queries.toReversed()) await app.button(`Back to ${query}`).click();
    await expect(app.field).toHaveValue('rain');
  });
});
