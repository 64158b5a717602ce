import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

test.use({ plan: 'pro', locale: 'en-US', reducedMotion: 'reduce' });

test.beforeEach(({ page, standIn }) => {
  standIn.behave('all', 'hang');
  return page.goto('/');
});

const perfectRhymes = async (app) => (await app.readGroups())['perfect rhyme'];

async function filter(app, ...names) {
  await app.button('Filters').click();
  for (const name of names) await app.sheet.getByLabel(name, { exact: true }).click();
  await app.button('Done').click();
  await expect(app.sheet).toBeHidden();
}

test('16 or more results show without scrolling', async ({ app }) => {
  await app.search('light');
  expect((await app.wordsInView()).length).toBeGreaterThanOrEqual(16);
});

test('12 or more show with every chip in use, under a notice', async ({ app, page, standIn }) => {
  standIn.behave('all', 'offline');
  await app.search('light');
  await app.search('tear');
  await app.button('US accent. Switch to British').click();
  await page
    .getByRole('radio', { name: /^as in / })
    .last()
    .click();
  await app.jumpTo('Synonyms');
  await page
    .getByRole('radio', { name: /^tear: / })
    .first()
    .click();
  await filter(
    app,
    'Common words only',
    '1 syllable',
    'Exact',
    'Close sounds',
    'Added or dropped ending',
    'Same vowels',
  );
  await app.radio('A–Z').click();
  await expect(app.radio('All letters')).toBeChecked();
  await expect(page.getByText('No connection — try again')).toBeVisible();
  await app.jumpTo('Perfect rhymes');
  await expect.poll(async () => (await app.wordsInView()).length).toBeGreaterThanOrEqual(12);

  // The synonyms' own chips take a line more.
  await app.jumpTo('Synonyms');
  await app.radio('All meanings').click();
  const { height } = await app.list.boundingBox();
  const line = await app.list.getByRole('heading', { name: 'Synonyms' }).locator('..').boundingBox();
  expect((Math.floor(height / line.height) - 2) * 2).toBeGreaterThanOrEqual(12);
  await expectAccessible(page);
});

test('a phone held sideways still shows rows under every strip', async ({ app, page, standIn }) => {
  standIn.behave('all', 'offline');
  await page.setViewportSize({ width: 844, height: 390 });
  await app.search('tear');
  await app.radio('A–Z').click();
  await expect(page.getByText('No connection — try again')).toBeVisible();
  expect((await app.wordsInView()).length).toBeGreaterThanOrEqual(6);
});

test('a stress pattern shows as a chip and clears with a new query, while a saved filter stays', async ({
  app,
  page,
}) => {
  await app.search('light');
  await filter(app, 'da-DUM', 'Common words only');
  await expect(app.button('Remove filter: da-DUM')).toBeVisible();
  const iambs = await perfectRhymes(app);
  expect(iambs).toContain('tonight');
  expect(iambs.filter((word) => ['night', 'midnight'].includes(word))).toEqual([]);

  await app.search('money');
  await expect(app.result('honey')).toBeVisible();
  await expect(app.button('Remove filter: da-DUM')).toBeHidden();
  await page.waitForTimeout(500);
  await page.reload();
  await app.button('Remove filter: common words').click();
  await expect(page.getByLabel(/^Remove filter/)).toHaveCount(0);
});

test('an emptied group says how many its filters hide, and Clear brings them back', async ({ app, page }) => {
  await app.search('money');
  const before = await perfectRhymes(app);
  await filter(app, 'da-da-DUM');
  await expect(page.getByText(`${before.length} hidden by filters`).first()).toBeVisible();
  await app.button('Clear filters').first().click();
  expect(await perfectRhymes(app)).toEqual(before);
});

test('an unknown subject gets a message, in the sheet and over the list', async ({ app, page }) => {
  await app.search('light');
  await app.button('Filters').click();
  await app.sheet.getByRole('textbox').fill('Zzyzzxq');
  await expect(app.sheet.getByRole('alert')).toContainText('“zzyzzxq” is not a known subject');
  await app.button('Done').click();
  await expect(page.getByRole('status')).toContainText('not a known subject');
  await app.button('Remove filter: about zzyzzxq').click();
  await expect(page.getByText('not a known subject')).toBeHidden();
});

test('from A to Z, a first letter reaches the words past the cap', async ({ app, page }) => {
  await app.search('light');
  await app.radio('A–Z').click();
  await expect(page.getByText('First 96').first()).toBeVisible();
  const words = await perfectRhymes(app);
  expect(words).toEqual(words.toSorted(new Intl.Collator('en').compare));
  expect(words).not.toContain('white');
  await app.radio('W').click();
  await expect(app.result('white')).toBeVisible();
  expect((await perfectRhymes(app)).filter((word) => !/^w/i.test(word))).toEqual([]);
});

test('a chosen letter or meaning is in sight when the writer comes back to it', async ({ app, page }) => {
  await app.search('light');
  await app.jumpTo('Synonyms');
  const lastMeaning = page.getByRole('radio', { name: /^light: / }).last();
  await lastMeaning.click();
  await app.radio('A–Z').click();
  await app.radio('W').click();
  await app.search('rain');
  await expect(app.radio('All letters')).toBeInViewport();
  await app.button('Back to light').click();
  await expect(app.radio('W')).toBeInViewport();
  await expect(lastMeaning).toBeInViewport();
});

test('a chip narrows a word to one of its pronunciations', async ({ app, page }) => {
  await app.search('tear');
  const heard = [];
  for (const chip of await page.getByRole('radio', { name: /^as in / }).all()) {
    await chip.click();
    await expect(chip).toBeChecked();
    heard.push((await perfectRhymes(app)).filter((word) => ['care', 'fear'].includes(word)).join());
  }
  expect(heard.sort()).toEqual(['care', 'fear']);
});

test('kinds of rhyme pick the rows, and each row says its kind', async ({ app }) => {
  await app.search('love');
  await filter(app, 'Consonant');
  await expect(app.result('prove')).toHaveAccessibleName('prove, near rhyme, 1 syllable, Consonant');
  const rhymes = app.list.getByRole('button', { name: / rhyme, / });
  expect(await rhymes.and(app.list.locator(':not([aria-label$=Consonant])')).count()).toBe(0);
});

test('matching the last three vowels leaves no shorter rhyme', async ({ app }) => {
  await app.search('let it go');
  await filter(app, 'last 3 vowels');
  await expect(app.button('Remove filter: last 3 vowels')).toBeVisible();
  await expect(app.list.getByRole('button', { name: / rhyme, [3-9] / }).first()).toBeVisible();
  await expect(app.list.getByRole('button', { name: / rhyme, [12] / })).toHaveCount(0);
});

test('a name shows its capitals', async ({ app }) => {
  await app.search('embarrass');
  expect(Object.values(await app.readGroups()).flat()).toContain('Paris');
});

test('"?" is explained while a word is unchecked', async ({ app, page, standIn }) => {
  standIn.behave('all', 'error');
  standIn.behave('rhymebrain', 'ok');
  await app.search('rain');
  await app.expectOnlineResult('moonlane');
  await filter(app, 'Only words with definitions');
  await expect(app.result('moonlane')).toContainText('moonlane ?');
  await expect(page.getByText('? marks a word whose definition could not be checked')).toBeVisible();
});

test('the Filters sheet, which covers the list, counts what is left', async ({ app }) => {
  await app.search('money');
  await filter(app, '4 syllables');
  const left = Object.values(await app.readGroups()).flat();
  await app.button('Filters').click();
  await expect(app.sheet.getByText(`${left.length} results`, { exact: true })).toBeVisible();
});

test('a source switched on is sent nothing until the next search, even to check definitions', async ({
  app,
  page,
  standIn,
}) => {
  standIn.behave('all', 'ok');
  const sent = () => standIn.requests.filter(({ sourceId }) => sourceId === 'wiktionary').length;
  async function flipWiktionary() {
    await app.openTab('Settings');
    await page.getByRole('switch', { name: 'Wiktionary', exact: true }).click();
    await app.openTab('Search');
  }
  await flipWiktionary();
  await app.search('rain');
  await app.expectOnlineResult('moonlane');
  await flipWiktionary();
  await filter(app, 'Only words with definitions');
  await expect.poll(() => standIn.requests.some(({ url }) => url.includes('moonlane'))).toBe(true);
  await expect(page.getByText('is being checked')).toBeHidden();
  expect(sent()).toBe(0);
  await app.search('light');
  await expect.poll(sent).toBeGreaterThan(0);
});

test('the Filters sheet closes when Pro ends', async ({ app }) => {
  await app.search('light');
  await filter(app, '2 syllables');
  await app.button('Filters').click();
  await app.setPlan('expired');
  await expect(app.sheet).toBeHidden();
  await expect(app.result('night')).toBeVisible();
});

test('History reopens a search with its choices', async ({ app, page }) => {
  await app.search('light');
  await filter(app, '2 syllables');
  await app.search('rain');
  await app.openTab('History');
  await page
    .getByRole('button', { name: /^(Search )?light/ })
    .first()
    .click();
  await expect(app.button('Remove filter: 2 syllables')).toBeVisible();
  await expect(app.field).toHaveValue('light');
});

test.describe('on Free', () => {
  test.use({ plan: 'free' });

  test('a meaning narrows the synonyms, and the list stays where it is', async ({ app, page }) => {
    await app.search('leaves');
    await app.jumpTo('Synonyms');
    const lists = [];
    for (const chip of (await page.getByRole('radio', { name: /^leaves: / }).all()).slice(0, 2)) {
      await chip.click();
      await expect(chip).toBeChecked();
      await expect(page.getByRole('heading', { name: 'Synonyms' })).toBeInViewport();
      lists.push(await app.list.getByRole('button', { name: /, synonym/ }).allTextContents());
    }
    expect(Math.min(...lists.map(({ length }) => length))).toBeGreaterThan(0);
    expect(lists[0]).not.toEqual(lists[1]);
  });

  test('a rhyme that is perfect in the other accent says so, and the accent is switched from the results', async ({
    app,
  }) => {
    await app.search('dawn');
    expect(await perfectRhymes(app)).not.toContain('born');
    await app.jumpTo('Near rhymes');
    await expect(app.result('born')).toHaveAccessibleName(/near rhyme.*Other accent$/);
    await expect(app.result('born')).toContainText('UK');
    await app.jumpTo('Perfect rhymes');
    await app.button('US accent. Switch to British').click();
    await expect(app.button('UK accent. Switch to American')).toBeVisible();
    await expect(app.result('born')).toHaveAccessibleName(/perfect rhyme/);
  });
});
