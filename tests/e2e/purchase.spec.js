import { bodyOf, openSong } from './support/editor.js';
import { expect, test } from './support/fixtures.js';

const GROUP = 'Near rhymes';

async function starThree(app, words) {
  for (const { word } of words.slice(1, 4)) {
    await app.longPress(app.result(word));
    await app.button('Add to favourites').click();
    await expect(app.sheet).toBeHidden();
  }
}

const fromDetail = (lock) => ({
  isDetailOpen: true,
  async open({ app, words }) {
    await app.result(words[0].word).click();
    await app.sheet.getByRole('button', { name: lock }).click();
  },
});

const fourthFavourite = (isDetailOpen) => ({
  isDetailOpen,
  isStarring: true,
  async open({ app, words }) {
    await starThree(app, words);
    await (isDetailOpen ? app.result(words[0].word).click() : app.longPress(app.result(words[0].word)));
    await app.button('Add to favourites').click();
    await app.button('Upgrade to Pro').click();
  },
});

const SEARCH_LOCKS = {
  'A–Z': { open: ({ app }) => app.radio('A–Z, needs Pro').click() },
  Filters: { open: ({ app }) => app.button('Filters, needs Pro').click() },
  'a group’s count': {
    open: ({ app }) => app.list.getByRole('heading', { name: 'Synonyms' }).locator('..').getByRole('button').click(),
  },
  'Word Detail’s Listen': fromDetail(/needs Pro$/),
  'Word Detail’s extras': fromDetail(/with Pro$/),
  'a fourth favourite in Word Detail': fourthFavourite(true),
  'a fourth favourite in the menu': fourthFavourite(false),
};

const ENDINGS = {
  'backing out': ({ app }) => app.button('Back').click(),
  'the browser’s Back': ({ page }) => page.goBack(),
  'a purchase': ({ app }) => app.button('Start free trial').click(),
};

test.beforeEach(({ page, standIn }) => {
  standIn.behave('all', 'hang');
  return page.goto('/');
});

for (const [lock, { open, isDetailOpen, isStarring }] of Object.entries(SEARCH_LOCKS)) {
  for (const [ending, end] of Object.entries(ENDINGS)) {
    test(`from the lock on ${lock}, ${ending} returns to the very place`, async ({ app, page }) => {
      const isBought = ending === 'a purchase';
      await app.search('light');
      const words = await app.scrollInto(GROUP);
      await open({ app, words });
      await expect(page).toHaveURL(/\/upgrade$/);
      await expect(app.sheet).toBeHidden();
      await end({ app, page });
      await expect(page).toHaveURL('/');

      if (isStarring && !isBought) await app.button('Not now').click();
      if (isDetailOpen) {
        await expect(app.sheet.getByRole('heading', { level: 2 })).toHaveText(words[0].word);
        if (isStarring) await expect(app.button(`${isBought ? 'Remove from' : 'Add to'} favourites`)).toBeVisible();
        await app.button('Close').click();
      }
      await expect.poll(async () => (await app.wordsInView()).slice(0, 8)).toEqual(words.slice(0, 8));
      await expect(page.locator('[aria-current=true]')).toHaveAttribute('aria-label', /^Near rhymes/);
      await expect(page.getByLabel('Filters, needs Pro')).toHaveCount(isBought ? 0 : 1);
      const starred = page.getByLabel(new RegExp(`^${words[0].word}, near.*favourite`));
      await expect(starred).toHaveCount(isStarring && isBought ? 1 : 0);
    });
  }
}

test('a lock on another tab returns to that tab as it was, and the search keeps its place', async ({ app, page }) => {
  await app.search('light');
  const words = await app.scrollInto(GROUP);
  await app.openTab('Settings');
  const lock = page.getByRole('radio', { name: /needs Pro$/ }).last();
  await lock.scrollIntoViewIfNeeded();
  const { y } = await lock.boundingBox();
  await lock.click();
  await app.button('Back').click();
  await expect.poll(async () => (await lock.boundingBox())?.y).toBe(y);

  const name = (await lock.getAttribute('aria-label')).replace(', needs Pro', '');
  await lock.click();
  await app.button('Start free trial').click();
  await expect(app.radio(name).last()).toBeInViewport();
  await app.openTab('Search');
  await expect.poll(async () => (await app.wordsInView()).slice(0, 8)).toEqual(words.slice(0, 8));
});

for (const tab of ['History', 'Favourites', 'Workspace']) {
  test(`a purchase from ${tab} returns there`, async ({ app, page }) => {
    for (const query of ['rain', 'sea', 'day', 'moon', 'heart', 'light']) await app.search(query);
    await starThree(app, await app.wordsInView());
    await app.openTab(tab);
    await page.getByRole('button', { name: /Pro/ }).first().click();
    await app.button('Start free trial').click();
    await expect(page).toHaveURL(`/${tab.toLowerCase()}`);
    await expect(page.getByRole('heading', { name: tab, level: 1 })).toBeVisible();
  });
}

test.describe('on Pro', () => {
  test.use({ plan: 'pro' });

  test('a purchase from a read-only draft returns to that draft, ready to edit', async ({ app, page }) => {
    await openSong(page, { body: 'The last of the light' });
    await app.setPlan('expired');
    await app.button('Upgrade to Pro').click();
    await app.button('Buy').click();
    await expect(bodyOf(page)).toHaveValue('The last of the light');
  });

  test('Pro ending deep in a group keeps that group, with a draft open too', async ({ app, page }) => {
    await app.search('light');
    await app.scrollInto(GROUP, 700);
    await app.openTab('Workspace');
    await page.getByRole('button', { name: /^New/ }).first().click();
    await page.getByRole('textbox').last().fill('The last of the light');
    await app.setPlan('expired');
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await app.button('Back').click();
    await app.openTab('Search');
    await expect(page.getByRole('heading', { name: GROUP })).toBeInViewport();
    await expect(app.currentGroup).toHaveAccessibleName('Near rhymes, 18 results');
  });
});
