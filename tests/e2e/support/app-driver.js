import { expect } from '@playwright/test';

// Runs in the page.
function readWordsInView(list) {
  const { top, bottom } = list.getBoundingClientRect();
  return [...list.querySelectorAll('button[lang=en]')]
    .map((row) => ({ word: row.ariaLabel.split(', ')[0], box: row.getBoundingClientRect() }))
    .filter(({ box }) => box.top >= top - 1 && box.bottom <= bottom + 1)
    .map(({ word, box }) => ({ word, top: Math.round(box.top - top) }));
}

/** What a writer does in the app, in English. */
export function driveApp(page) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = page.getByRole('textbox', { name: 'Word or phrase' });
  const list = page.getByTestId('results');
  const groupChips = page.getByRole('group', { name: 'Result groups' }).getByRole('button');
  const result = (word) => list.getByRole('button', { name: new RegExp(`^${word}, `) });

  return {
    button,
    field,
    list,
    radio: (name) => page.getByRole('radio', { name, exact: true }),
    jumpTo: (group) => groupChips.and(page.getByLabel(new RegExp(`^${group}, `))).click(),
    currentGroup: groupChips.and(page.locator('[aria-current=true]')),

    /** `{ word, top }` for each row that is wholly on screen, `top` being its distance below the list's edge. */
    wordsInView: () => list.evaluate(readWordsInView),

    sheet: page.getByRole('dialog'),
    result: (word) => result(word).first(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    longPress: (target) => target.click({ delay: 900 }),

    /**
     * Clicks twice on one spot, a share of the way `across` a control. The clicks are stamped 160 ms apart, however long
     * a busy machine takes to deliver them.
     */
    async doubleTap(control, { across = 0.5 } = {}) {
      await control.hover();
      const { x, y, width, height } = await control.boundingBox();
      const spot = { x: x + width * across, y: y + height / 2, button: 'left' };
      const session = await page.context().newCDPSession(page);
      let timestamp = Date.now() / 1000;
      for (const clickCount of [1, 2]) {
        for (const type of ['mousePressed', 'mouseReleased']) {
          await session.send('Input.dispatchMouseEvent', { type, clickCount, timestamp, ...spot });
          await page.waitForTimeout(80);
          timestamp += 0.08;
        }
      }
      await page.waitForTimeout(500);
    },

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

    /** Jumps to a group and scrolls on, to where no line starts. Resolves to the words then in view. */
    async scrollInto(group, distance = 110) {
      await this.jumpTo(group);
      const heading = page.getByRole('heading', { name: group });
      await expect(heading).toBeInViewport();
      const offset = distance + (await list.evaluate(({ scrollTop }) => scrollTop));
      // The list is measured a moment after it is drawn, and then goes to its opening line once more.
      await expect(async () => {
        await list.evaluate((element, top) => (element.scrollTop = top), offset);
        await page.waitForTimeout(200);
        expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBe(offset);
      }).toPass();
      return this.wordsInView();
    },

    /** The words of each group, by the type that rows announce. A tall window mounts every row. */
    async readGroups() {
      const viewport = page.viewportSize();
      await page.setViewportSize({ ...viewport, height: 16_000 });
      const labelsOf = (controls) => controls.evaluateAll((all) => all.map((each) => each.ariaLabel));
      let labels;
      await expect(async () => {
        labels = await labelsOf(list.locator('button[lang=en]'));
        const counts = (await labelsOf(groupChips)).map((label) => Number(label.match(/\d+/)));
        expect(labels).toHaveLength(counts.reduce((sum, count) => sum + count));
      }).toPass({ timeout: 30_000 });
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
