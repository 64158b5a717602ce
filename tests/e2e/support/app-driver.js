import { expect } from '@playwright/test';

/** What a writer does in the app, in English. */
export function driveApp(page) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = page.getByRole('textbox', { name: 'Word or phrase' });
  const result = (word) => page.getByTestId('results').getByRole('button', { name: new RegExp(`^${word}, `) });

  return {
    button,
    field,
    sheet: page.getByRole('dialog'),
    result: (word) => result(word).first(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    longPress: (target) => target.click({ delay: 900 }),

    async search(query) {
      await field.fill(query);
      await field.press('Enter');
      await expect(page.getByRole('heading', { name: 'Perfect rhymes' })).toBeVisible();
    },

    /** Waits for a row from an online source. On a slow machine it comes late, and waits behind the update button. */
    expectOnlineResult: (word) =>
      expect(async () => {
        if (await button('Update list').isVisible()) await button('Update list').click();
        await expect(result(word).first()).toBeVisible({ timeout: 500 });
      }).toPass({ timeout: 20_000 }),

    /** Changes what the test store says, and brings the app to the foreground so that it asks. */
    async setPlan(state) {
      await page.evaluate((value) => {
        localStorage.setItem('testStore', value);
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
    },

    /** The words of each group, by the type that rows announce. A tall window mounts every row. */
    async readGroups() {
      const viewport = page.viewportSize();
      await page.setViewportSize({ ...viewport, height: 16_000 });
      await expect(page.getByRole('heading', { name: 'Homophones' })).toBeVisible();
      const labels = await result('[^,]+').evaluateAll((rows) => rows.map((row) => row.ariaLabel));
      await page.setViewportSize(viewport);
      const groups = {};
      for (const [word, type] of labels.map((label) => label.split(', '))) (groups[type] ??= []).push(word);
      return groups;
    },
  };
}

/** Sets the test store before the app first starts in a browser context. */
export const presetPlan = (context, state) =>
  context.addInitScript((value) => {
    if (location.protocol === 'http:' && !localStorage.testStore) localStorage.testStore = value;
  }, state);
