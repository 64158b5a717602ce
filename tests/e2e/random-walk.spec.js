import { integer, sample } from 'fast-check';
import { expect, test } from './support/fixtures.js';

// `WALK_SEED=7 WALK_STEPS=2000` walks elsewhere, and further.
const SEEDS = process.env.WALK_SEED ? [Number(process.env.WALK_SEED)] : [1, 2];
const STEPS = Number(process.env.WALK_STEPS ?? 120);

const TEXTS = [
  'light',
  'tear',
  'leaves',
  'let it go',
  'orange',
  'rain',
  'Rain.',
  'любовь',
  'zorble',
  '',
  'x'.repeat(41),
];
const PLANS = ['free', 'pro', 'trial', 'expired'];
const BEHAVIOURS = ['ok', 'hang', 'offline', 'error', 'malformed', { delayMs: 300 }];
const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 844, height: 390 },
];
const CONTROLS = 'button, [role=tab], [role=radio], [role=checkbox], [role=switch]';

// Runs in the page. Rows far outnumber the other controls, so the two are picked from apart.
function reachable(selector) {
  return [...document.querySelectorAll(selector)].flatMap((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (!element.contains(document.elementFromPoint(x, y))) return [];
    return [{ x, y, name: element.ariaLabel, isRow: Boolean(element.closest('[data-testid=results]')) }];
  });
}

function movesOf({ page, app, standIn }, pick) {
  async function tapOne(selector, act) {
    const all = await page.evaluate(reachable, selector);
    const wantsRow = pick([true, false, false]);
    const liked = all.filter(({ isRow }) => isRow === wantsRow);
    const target = pick(liked.length > 0 ? liked : all);
    if (target) await act(target.x, target.y);
    return target?.name;
  }

  const tap = () => tapOne(CONTROLS, (x, y) => page.mouse.click(x, y));
  const type = () =>
    tapOne('input:not([type=checkbox]), textarea', async (x, y) => {
      await page.mouse.click(x, y);
      await page.keyboard.press('ControlOrMeta+A');
      await page.keyboard.insertText(pick(TEXTS));
      await page.keyboard.press('Enter');
    });
  const doubleTap = () => tapOne(CONTROLS, (x, y) => page.mouse.dblclick(x, y));
  const openMenu = () => tapOne(CONTROLS, (x, y) => page.mouse.click(x, y, { button: 'right' }));
  const toSearchTab = () => tapOne('[role=tab][href="/"]', (x, y) => page.mouse.click(x, y));
  const scroll = () => tapOne(CONTROLS, (x, y) => page.mouse.move(x, y).then(wheel));
  const wheel = () => page.mouse.wheel(0, pick([-9000, -400, 150, 700, 9000]));
  const escape = () => page.keyboard.press('Escape');
  const changePlan = () => app.setPlan(pick(PLANS));
  const changeSources = () => standIn.behave('all', pick(BEHAVIOURS));
  const resize = () => page.setViewportSize(pick(SIZES));
  const back = () => page.evaluate(() => void (window.navigation.canGoBack && history.back()));

  const often = (times, move) => Array(times).fill(move);
  return [
    ...often(10, tap),
    ...often(3, doubleTap),
    ...often(3, type),
    ...often(3, scroll),
    ...often(2, changePlan),
    ...often(2, toSearchTab),
    ...[openMenu, escape, changeSources, resize, back],
  ];
}

for (const seed of SEEDS) {
  test(`a random walk through the app meets no error (seed ${seed})`, async ({ page, app, standIn, errors }) => {
    test.setTimeout(60_000 + STEPS * 1500);
    const numbers = sample(integer({ min: 0, max: 1e6 }), { seed, numRuns: STEPS * 5, unbiased: true });
    const pick = (options) => options[numbers.pop() % options.length];
    const moves = movesOf({ page, app, standIn }, pick);

    page.on('filechooser', () => {});

    await page.goto('/');
    await app.search('light');
    const walked = [];
    while (walked.length < STEPS) {
      const move = pick(moves);
      walked.push(`${move.name} ${(await move()) ?? ''}`);
      await page.waitForTimeout(pick([0, 50, 400]));
      expect(errors, `after: ${walked.slice(-12).join(' → ')}`).toEqual([]);
    }
    await test.info().attach('steps', { body: walked.join('\n') });
    await expect(page.locator('[role=tab], button').filter({ visible: true }).first()).toBeVisible();
  });
}
