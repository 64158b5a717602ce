import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

test('a lock leads to Upgrade, and a purchase returns to the same results with Pro', async ({ page, app }) => {
  await page.goto('/');
  await app.search('light');
  const lock = page.getByLabel(/needs Pro$/).first();
  await lock.click();

  await expect(page.getByRole('radio', { name: 'Annual, 7 days free, $19.99 a year' })).toBeChecked();
  await expect(app.button('Start free trial')).toBeInViewport();
  await expect(page.getByText('This store charges nothing')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Lifetime' }).press('Space');
  await expect(page.getByText('One payment of $49.99. Nothing renews.')).toBeVisible();
  await app.button('Buy').press('Enter');

  await expect(app.result('night')).toBeVisible();
  await expect(lock).toHaveCount(0);

  await page.goto('/upgrade');
  await expect(page.getByText('You have Pro')).toBeVisible();
  await expectAccessible(page);
});

test('the test store’s switch starts and ends Pro, which survives a restart offline', async ({ page, app }) => {
  const switchTo = (name) => page.getByRole('radio', { name, exact: true }).click();
  const onTrial = page.getByText('You are trying Pro for free');
  await page.goto('/upgrade');
  await switchTo('Trial');
  await expect(onTrial).toBeVisible();

  await switchTo('Offline');
  await app.button('Restore purchases').click();
  await expect(page.getByText('Could not restore purchases.')).toBeVisible();
  await page.reload();
  await expect(onTrial).toBeVisible();

  await switchTo('Expired');
  await expect(page.getByRole('radio', { name: 'Annual, $19.99 a year' })).toBeVisible();
});
