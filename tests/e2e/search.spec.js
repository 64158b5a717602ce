import { ONLINE_ONLY_WORD, RAIN_EXTRAS } from '../support/stand-in/index.js';
import { expect, test } from './support/fixtures.js';

const sizesOf = (groups) => Object.values(groups).map((words) => words.length);

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 1: Free shows five groups of at most 18 rows', async ({ app }) => {
  await app.search('light');
  const groups = await app.readGroups();
  expect(Object.keys(groups)).toEqual(['perfect rhyme', 'near rhyme', 'synonym', 'sound-alike', 'homophone']);
  expect(Math.max(...sizesOf(groups))).toBe(18);
});

test('acceptance 5: a copy carries the attribution on Free, and not on Pro', async ({ app, page }) => {
  await app.search('light');
  await app.longPress(app.result('night'));
  await app.button('Copy').click();
  await expect.poll(app.clipboard).toBe('night\nFound with Rhyme Search');

  await app.setPlan('pro');
  await expect(app.button('Filters')).toBeVisible();
  await app.result('night').click();
  await app.button('Copy').click();
  await expect(page.getByRole('dialog').getByText('Copied')).toBeVisible();
  expect(await app.clipboard()).toBe('night');
});

test('acceptance 7: two sources time out, and the rest still show', async ({ app, page, standIn }) => {
  standIn.behave('rhymebrain', 'hang');
  standIn.behave('wiktionary', 'hang');
  await app.search('rain');
  await app.expectOnlineResult(RAIN_EXTRAS.datamuse.word);
  await expect(page.getByText('Some sources unavailable')).toBeVisible();
  await app.button('Which?').click();
  await expect(page.getByText('Unavailable: RhymeBrain.com, Wiktionary')).toBeVisible();
});

test('acceptance 8: offline, cached rows show under the notice', async ({ app, page, context, standIn }) => {
  await app.search('rain');
  await app.expectOnlineResult(RAIN_EXTRAS.datamuse.word);
  await app.search('light');

  await context.setOffline(true);
  await app.search('rain');
  await expect(page.getByText('No connection — try again')).toBeVisible();
  await app.expectOnlineResult(RAIN_EXTRAS.datamuse.word);

  await context.setOffline(false);
  standIn.behave('all', 'offline');
  await page.reload();
  await app.search('rain');
  await app.expectOnlineResult(RAIN_EXTRAS.datamuse.word);
  await expect(page.getByText('No connection — try again')).toBeVisible();

  standIn.reset();
  await app.button('Retry').click();
  await expect(page.getByText('No connection — try again')).toBeHidden();
});

test('at least 16 rows show without scrolling', async ({ app, page }) => {
  await app.search('light');
  await expect(page.getByRole('button', { name: /, perfect rhyme, / }).nth(15)).toBeInViewport({ ratio: 1 });
});

test('bad input is refused with its cause, and stays in the field', async ({ app, page, standIn }) => {
  for (const [typed, message] of [
    ['<b>4 u</b>', 'Use letters only'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
    ['  ', 'Type a word or phrase'],
  ]) {
    await app.field.fill(typed);
    await app.field.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(app.field).toHaveValue(typed);
  }
  expect(standIn.requests).toEqual([]);
});

test('a chip jumps to its group, and a row searches its word in one tap', async ({ app, page }) => {
  await app.search('light');
  await page.getByRole('button', { name: /^Homophones, / }).click();
  await expect(app.result('lite')).toBeInViewport();
  await app.button('Search lite').click();
  await expect(app.field).toHaveValue('lite');
  await expect(page.getByRole('heading', { name: 'Perfect rhymes' })).toBeInViewport();
});

test('scrolling passes every row in order, with few mounted', async ({ app, page }) => {
  await app.setPlan('pro');
  await expect(app.button('Filters')).toBeVisible();
  await page.route('**/stand-in/**', (route) => route.abort());
  await app.search('light');
  const everyWord = Object.values(await app.readGroups()).flat();
  const list = page.getByTestId('results');
  const rows = list.getByRole('button', { name: /, \d syllable/ });
  await expect.poll(() => rows.count()).toBeLessThan(100);

  const seen = new Set();
  await expect(async () => {
    for (const label of await rows.evaluateAll((all) => all.map((row) => row.ariaLabel))) seen.add(label);
    await list.evaluate((element) => element.scrollBy(0, 400));
    expect([...seen].map((label) => label.split(', ')[0])).toEqual(everyWord);
  }).toPass({ intervals: [100], timeout: 60_000 });
  expect(await rows.count()).toBeLessThan(100);
});

test('another sort keeps the group being read, and a new search starts at the top', async ({ app, page }) => {
  const heading = (name) => page.getByRole('heading', { name });
  await app.setPlan('pro');
  await app.search('light');
  await page.getByRole('button', { name: /^Synonyms, / }).click();
  await page.getByRole('radio', { name: 'A–Z', exact: true }).click();
  await expect(heading('Synonyms')).toBeInViewport();
  await app.search('rain');
  await expect(heading('Perfect rhymes')).toBeInViewport();
});

test('a new list starts with its top half, where a tap opens the new word, and then fills', async ({ app, page }) => {
  await app.setPlan('pro');
  await app.search('light');
  const wordsInView = (share) => {
    const list = document.querySelector('[data-testid=results]');
    const { top, height } = list.getBoundingClientRect();
    const rows = [...list.querySelectorAll('button[aria-label*=", "]')];
    const inView = rows.filter((row) => row.getBoundingClientRect().top < top + share * height);
    return { first: inView[0], words: inView.map((row) => row.children[1].textContent) };
  };
  const wholeScreen = async () => (await page.evaluate(wordsInView, 1)).words;
  const isSorted = (words) => words.every((word, at) => at === 0 || words[at - 1].localeCompare(word, 'en') < 0);
  await expect.poll(async () => (await wholeScreen()).length).toBeGreaterThan(20);

  // One task from the choice to the tap, so that no later pass can have run.
  const words = await page.evaluate(`(async () => {
    document.querySelector('[role=radio][aria-label="A–Z"]').click();
    await null;
    const { first, words } = (${wordsInView})(0.5);
    first.click();
    return words;
  })()`);
  expect(words.length).toBeGreaterThan(9);
  expect(isSorted(words)).toBe(true);
  await expect.poll(async () => isSorted(await wholeScreen())).toBe(true);
  await expect(app.sheet.getByRole('heading', { level: 2 })).toHaveText(words[0]);
  await app.button('Close').click();
  await expect(app.result(words[0])).toBeVisible();
});

test('a chip narrows a word to one of its pronunciations', async ({ app, page }) => {
  await app.search('tear');
  const heard = [];
  for (const chip of await page.getByRole('radio', { name: /^as in / }).all()) {
    await chip.click();
    const words = (await app.readGroups())['perfect rhyme'];
    heard.push(words.filter((word) => ['care', 'fear'].includes(word)).join());
  }
  expect(heard.sort()).toEqual(['care', 'fear']);
});

test('a guessed pronunciation is called one', async ({ app, page }) => {
  await app.search('zorble');
  await expect(page.getByText('The pronunciation is a guess')).toBeVisible();
  await app.search('light');
  await expect(page.getByText('The pronunciation is a guess')).toBeHidden();
});

test('a late reply moves no row until the writer asks', async ({ app, standIn }) => {
  let answer;
  standIn.behave('all', { until: new Promise((resolve) => (answer = resolve)) });
  await app.search('rain');
  await app.result('pain').focus();
  answer();
  await expect(app.button('Update list')).toBeVisible();
  await expect(app.result(RAIN_EXTRAS.datamuse.word)).toBeHidden();
  await app.expectOnlineResult(RAIN_EXTRAS.datamuse.word);
});

test('an unreadable lexicon gives a notice and what the other sources found', async ({ app, page }) => {
  await page.route('**/words*.bin', (route) => route.fulfill({ body: '<!doctype html>' }));
  await page.reload();
  await app.search('rain');
  await expect(page.getByText('The built-in word list could not be read')).toBeVisible();
  await app.expectOnlineResult(RAIN_EXTRAS.datamuse.word);
});

test('the field takes typing before the lexicon has loaded, and definitions load only on need', async ({
  app,
  page,
}) => {
  let deliver;
  const delivered = new Promise((resolve) => (deliver = resolve));
  const files = [];
  await page.route('**/*.bin', async (route) => {
    files.push(
      route
        .request()
        .url()
        .match(/(\w+)\.\w+\.bin$/)[1],
    );
    await delivered;
    await route.continue();
  });
  await page.reload();
  await app.field.fill('light');
  await app.field.press('Enter');
  await expect(page.getByText('Searching…')).toBeVisible();
  deliver();
  await expect(app.result('night')).toBeVisible();
  expect(files).not.toContain('definitions');
  await app.result('night').click();
  await expect(page.getByTestId('definition')).toHaveCount(3);
  expect(files).toContain('definitions');
});

test('every lock on the Search tab leads to Upgrade', async ({ app, page }) => {
  await app.search('light');
  for (const name of ['A–Z, needs Pro', 'Filters, needs Pro', 'See more with Pro']) {
    await page.getByLabel(name).first().click();
    await expect(page).toHaveURL(/\/upgrade$/);
    await app.button('Back').click();
  }
});

test.describe('on Pro', () => {
  test.use({ plan: 'pro' });

  test('acceptance 2: Pro shows more than 18 rows and at most 96', async ({ app }) => {
    await app.search('light');
    const largest = Math.max(...sizesOf(await app.readGroups()));
    expect(largest).toBeGreaterThan(18);
    expect(largest).toBeLessThanOrEqual(96);
  });

  test('A–Z and the filters change the list', async ({ app, page }) => {
    await app.search('light');
    await page.getByRole('radio', { name: 'A–Z' }).click();
    const words = (await app.readGroups())['perfect rhyme'];
    expect(words).toEqual(words.toSorted(new Intl.Collator('en').compare));

    await page.getByRole('radio', { name: 'Best match' }).click();
    await app.button('Filters').click();
    await page.getByRole('radio', { name: 'da-DUM', exact: true }).click();
    await app.button('Done').click();
    await expect(app.button('Filters (1)')).toBeVisible();
    const iambs = (await app.readGroups())['perfect rhyme'];
    expect(iambs).toContain('tonight');
    expect(iambs.filter((word) => ['night', 'midnight'].includes(word))).toEqual([]);
  });

  test('Word Detail shows an online definition with its extras, credit and sources', async ({ app, page }) => {
    await app.search('rain');
    await app.expectOnlineResult(ONLINE_ONLY_WORD);
    await app.result(ONLINE_ONLY_WORD).click();
    await expect(page.getByTestId('definition')).toHaveCount(4);
    for (const text of ['We rowed up the moonlane.', 'moonglade', 'shadow', 'Found by: RhymeBrain.com', 'CC BY-SA']) {
      await expect(app.sheet).toContainText(text);
    }
  });
});
