import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs every axe rule on what is on screen, in light and in dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(async () => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
      })
      .toEqual([]);
  }
}
