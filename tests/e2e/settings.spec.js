import { expect, test } from './support/fixtures.js';
import { readStorage } from './support/storage.js';

const PICTURE_WITH_CLEAR_CORNERS = 'assets/icons/adaptive-foreground.png';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const backgroundOf = (page) => page.getByTestId('backdrop').filter({ visible: true }).locator('img');
const pageColourOf = (page) => page.evaluate(() => getComputedStyle(document.body).backgroundColor);

test('acceptance 12: labels turn German and results stay English', async ({ app, page }) => {
  await page.goto('/settings');
  await choose(page, 'Deutsch');
  await app.openTab('Suche');
  const field = page.getByRole('textbox', { name: 'Englisches Wort oder Phrase' });
  await field.fill('heart');
  await field.press('Enter');
  await expect(page.getByRole('heading', { name: 'Reine Reime', exact: true })).toBeVisible();
  await expect(app.button('start, reiner Reim, 1 Silbe')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test.describe('on a French system', () => {
  test.use({ locale: 'fr-CA' });
  test('the language follows the system at first', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();
  });
});

test('dark follows the system unless the theme forces it', async ({ page }) => {
  await page.goto('/settings');
  await expect.poll(() => pageColourOf(page)).toBe('rgb(247, 249, 252)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => pageColourOf(page)).toBe('rgb(16, 21, 31)');
  await page.emulateMedia({ colorScheme: 'light' });
  await choose(page, 'Midnight');
  await expect.poll(() => pageColourOf(page)).toBe('rgb(7, 8, 26)');
});

test('Pro’s looks are locked on Free', async ({ app, page }) => {
  await page.goto('/settings');
  for (const name of ['Winter', 'Rose', '200%', 'Off', 'One image']) {
    await choose(page, `${name}, needs Pro`);
    await expect(page).toHaveURL(/\/upgrade$/);
    await app.button('Back').click();
  }
});

test('About carries the privacy statement and the licence notices', async ({ app, page }) => {
  await page.goto('/settings');
  await app.button('About, privacy and credits').click();
  await expect(page.getByText('Nothing is sent while you type.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'RhymeBrain.com' })).toHaveAttribute('href', 'https://rhymebrain.com');
  for (const [name, words] of [
    [/WordNet/, 'Princeton University'],
    [/CMU/, 'Carnegie Mellon University'],
    [/Newsreader/, 'SIL OPEN FONT LICENSE'],
  ]) {
    await page.getByRole('button', { name }).first().click();
    await expect(page.getByText(words).first()).toBeVisible();
  }
});

test.describe('on Pro', () => {
  test.use({ plan: 'pro' });

  test('images can be turned off, or one locked whatever the theme', async ({ page }) => {
    await page.goto('/settings');
    await choose(page, 'One image');
    await choose(page, 'Coast 2');
    await choose(page, 'Winter');
    await expect(backgroundOf(page)).toHaveAttribute('src', /coast-2/);
    await choose(page, 'Off');
    await expect(backgroundOf(page)).toHaveCount(0);
  });

  test('a picked picture survives a restart, and keeps its transparency', async ({ app, page }) => {
    await page.goto('/settings');
    await choose(page, 'One image');
    const chooser = page.waitForEvent('filechooser');
    await app.button('Choose a photo').click();
    await (await chooser).setFiles(PICTURE_WITH_CLEAR_CORNERS);
    await expect(page.getByRole('radio', { name: 'Your photo' })).toBeChecked();
    await expect.poll(() => readStorage(page)).toMatch(/^(?=.*data:image)(?=.*"value":"picked:)/s);
    await page.reload();
    await expect(backgroundOf(page)).toHaveAttribute('src', /^data:image\//);
    const cornerOpacity = await backgroundOf(page).evaluate(async (image) => {
      await image.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(image, 0, 0);
      return context.getImageData(0, 0, 1, 1).data[3];
    });
    expect(cornerOpacity).toBe(0);
  });
});
