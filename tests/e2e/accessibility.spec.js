import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

for (const plan of ['free', 'pro']) {
  test.describe(plan, () => {
    test.use({ plan, reducedMotion: 'reduce' });

    test('axe finds nothing on the Search tab and its sheets', async ({ app, page, standIn }) => {
      await page.goto('/');
      await expect(app.field).toBeVisible();
      await expectAccessible(page);
      standIn.behave('datamuse', 'error');
      await app.search('tear');
      await expectAccessible(page);
      await app.result('care').click();
      await expect(page.getByTestId('definition').first()).toBeVisible();
      await expectAccessible(page);
      await app.button('Close').click();
      await app.longPress(app.result('care'));
      await expectAccessible(page);
      await app.button('Close').click();
      await page.getByRole('button', { name: /^Filters/ }).click();
      await expectAccessible(page);
    });

    test('axe finds nothing in Settings and About', async ({ app, page }) => {
      await page.goto('/settings');
      if (plan === 'pro') await page.getByRole('radio', { name: 'One image', exact: true }).click();
      await expect(app.button('Restore purchases')).toBeVisible();
      await expectAccessible(page);
      await app.button('About, privacy and credits').click();
      await expectAccessible(page);
    });
  });
}

test('the app works by keyboard alone, and focus enters and leaves a sheet', async ({ app, page }) => {
  async function tabTo(control) {
    const hasFocus = () => control.evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < 300 && !(await hasFocus()); presses++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  }

  await page.goto('/');
  await tabTo(app.field);
  await page.keyboard.type('light\n', { delay: 50 });
  await tabTo(app.result('night'));
  await page.keyboard.press('Enter');
  await expect(app.sheet.getByRole('heading', { name: 'night' })).toBeFocused();
  await tabTo(app.button('Add to favourites'));
  await page.keyboard.press('Space');
  await expect(app.button('Remove from favourites')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.result('night')).toBeFocused();

  await tabTo(page.getByRole('tab', { name: 'Settings' }));
  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('radio', { name: 'Nederlands' }));
  await page.keyboard.press('Space');
  await expect(page.getByRole('heading', { name: 'Instellingen' })).toBeVisible();
});

test('with reduced motion a sheet appears in place', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await app.search('light');
  await page.evaluate(() => {
    window.tops = new Set();
    requestAnimationFrame(function watch() {
      const top = document.querySelector('[aria-modal] h2')?.getBoundingClientRect().top;
      if (top < innerHeight) window.tops.add(top);
      requestAnimationFrame(watch);
    });
  });
  await app.longPress(app.result('night'));
  await app.button('Copy').click();
  expect(await page.evaluate(() => window.tops.size)).toBe(1);
});
