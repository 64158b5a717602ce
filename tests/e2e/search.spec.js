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

test('scrolling passes every row in order, with few mounted at first', async ({ app, page }) => {
  await app.setPlan('pro');
  await expect(app.button('Filters')).toBeVisible();
  await page.route('**/stand-in/**', (route) => route.abort());
  await app.search('light');
  const everyWord = Object.values(await app.readGroups()).flat();
  const { list } = app;
  const rows = list.locator('button[lang=en]');
  await expect.poll(() => rows.count()).toBeLessThan(everyWord.length / 2);

  const seen = new Set();
  await expect(async () => {
    for (const label of await rows.evaluateAll((all) => all.map((row) => row.ariaLabel))) seen.add(label);
    await list.evaluate((element) => element.scrollBy(0, 400));
    expect([...seen].map((label) => label.split(', ')[0])).toEqual(everyWord);
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test('after a jump, a leap to the very top draws the first rows', async ({ app, page }) => {
  await app.setPlan('pro');
  await expect(app.button('Filters')).toBeVisible();
  await app.search('light');
  await app.scrollInto('Sound-alikes');
  await app.list.evaluate((list) => list.scrollTo(0, 0));
  await expect(page.getByRole('heading', { name: 'Perfect rhymes' })).toBeInViewport();
  await expect(app.currentGroup).toHaveAccessibleName(/^Perfect/);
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

test('a guessed pronunciation is called one', async ({ app, page }) => {
  await app.search('zorble');
  await expect(page.getByText('The pronunciation is a guess')).toBeVisible();
  await app.search('light');
  await expect(page.getByText('The pronunciation is a guess')).toBeHidden();
});

test('another script is told that results are English', async ({ app, page }) => {
  await app.search('любовь');
  await expect(page.getByRole('status')).toHaveText(/^Results are English words/);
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

test('an unreadable lexicon is told, sends nothing, and is read again on Retry', async ({ app, page, standIn }) => {
  await page.route('**/words*.bin', (route) => route.fulfill({ body: '<!doctype html>' }));
  await page.reload();
  await app.field.fill('rain');
  await app.field.press('Enter');
  await expect(page.getByText('The built-in word list could not be read')).toBeVisible();
  expect(standIn.requests).toEqual([]);
  await page.unrouteAll();
  await app.button('Retry').click();
  await app.expectOnlineResult(RAIN_EXTRAS.datamuse.word);
});

test('Retry shows that it waits, names a resting source, and keeps the scroll', async ({ app, page, standIn }) => {
  standIn.behave('all', 'offline');
  standIn.behave('rhymebrain', 'rateLimit');
  await app.search('rain');
  await expect(page.getByRole('alert')).toHaveText(/^No connection.*Resting.*: RhymeBrain.com$/s);
  const before = await app.scrollInto('Sound-alikes');

  let answer;
  standIn.behave('all', { until: new Promise((resolve) => (answer = resolve)) });
  await app.button('Retry').click();
  await expect(page.getByText('Trying again…')).toBeVisible();
  await expect(app.button('Retry')).toBeDisabled();
  answer();
  await expect(page.getByText('Some sources unavailable')).toBeVisible();
  if (await app.button('Update list').isVisible()) await app.button('Update list').click();
  await expect(app.currentGroup).toHaveAccessibleName(/^Sound-alikes/);
  await expect.poll(async () => (await app.wordsInView())[0]?.top).toBe(before[0].top);
});

test('a refused query hides the last results, and offers its cleaned text', async ({ app, page }) => {
  await app.search('light');
  await app.field.fill('Rain.');
  await app.field.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Use letters only');
  await expect(app.list).toBeHidden();
  await app.button('Search “rain”').click();
  await expect(app.field).toHaveValue('rain');
  await expect(app.result('pain')).toBeVisible();
});

test('the query’s own definition is one tap away', async ({ app, page }) => {
  await app.search('light');
  await app.button('Definition of light').click();
  await expect(app.sheet.getByRole('heading', { level: 2 })).toHaveText('light');
  await expect(page.getByTestId('definition')).toHaveCount(3);
  await expect(app.sheet).not.toContainText(/undefined|types\./);
});

test('Free counts what Pro would show, and Pro says that it shows the best', async ({ app, page }) => {
  await app.search('light');
  await expect(app.button('18 of 96. See more with Pro').first()).toBeVisible();
  await app.setPlan('pro');
  await expect(page.getByText('Best 96').first()).toBeVisible();
});

test('rows are marked as English in a German interface', async ({ app, page }) => {
  await app.search('light');
  await app.openTab('Settings');
  await app.radio('Deutsch').click();
  await app.openTab('Suche');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(app.result('night')).toHaveAttribute('lang', 'en');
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

test.describe('on Pro', () => {
  test.use({ plan: 'pro' });

  test('closing Word Detail before its recording starts raises no error', async ({ app, page, errors }) => {
    await page.route('**/media/**', () => {});
    await app.search('light');
    await app.result('night').click();
    // The device's voice stands in until the recording's address has come.
    await expect(() =>
      Promise.all([page.waitForRequest('**/media/**', { timeout: 1000 }), app.button('Listen').click()]),
    ).toPass();
    await app.button('Close').click();
    await expect(app.sheet).toBeHidden();
    expect(errors).toEqual([]);
  });

  test('acceptance 2: Pro shows more than 18 rows and at most 96', async ({ app }) => {
    await app.search('light');
    const largest = Math.max(...sizesOf(await app.readGroups()));
    expect(largest).toBeGreaterThan(18);
    expect(largest).toBeLessThanOrEqual(96);
  });

  test('no word is broken or cut, on a small phone either', async ({ app, page }) => {
    const misfits = (rows) =>
      rows
        .map((row) => ({
          text: row.children[1].textContent,
          height: row.children[1].offsetHeight,
          room: row.parentNode.offsetHeight,
        }))
        .filter(({ text, height, room }) => height > (/[ -]/.test(text) ? room - 8 : 30));
    await page.setViewportSize({ width: 320, height: 3000 });
    for (const query of ['underground', 'education', 'hold me']) {
      await app.search(query);
      await expect.poll(() => app.list.locator('button[lang=en]').count()).toBeGreaterThan(40);
      expect(await app.list.locator('button[lang=en]').evaluateAll(misfits)).toEqual([]);
    }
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

for (const locale of ['de-DE', 'fr-FR', 'nl-NL']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('no tab’s label is cut on a small phone', async ({ page }) => {
      const labels = page.getByRole('tab').getByText(/^\p{L}+$/u);
      const cutOnes = (all) =>
        all
          .filter((each) => each.scrollWidth > each.clientWidth || each.getBoundingClientRect().right > innerWidth)
          .map((each) => each.textContent);
      await expect(labels).toHaveCount(5);
      for (const width of [375, 320]) {
        await page.setViewportSize({ width, height: 568 });
        await expect.poll(() => labels.evaluateAll(cutOnes)).toEqual([]);
      }
    });
  });
}
