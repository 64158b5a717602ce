import { test as base, expect } from '@playwright/test';
import { driveApp, presetPlan } from './app-driver.js';
import { serveWeb } from './web-build.js';

export { expect };

/** Each test has its own server and storage. `test.use({ plan: 'pro' })` presets the test store. */
export const test = base.extend({
  plan: ['free', { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  standIn: async ({}, provide) => {
    const standIn = await serveWeb();
    await provide(standIn);
    await standIn.close();
  },

  baseURL: ({ standIn }, provide) => provide(standIn.origin),

  /** What the page has thrown so far. Any of it fails the test. */
  // eslint-disable-next-line no-empty-pattern -- As above.
  errors: ({}, provide) => provide([]),

  context: async ({ context, plan, errors }, provide) => {
    context.on('weberror', (error) => errors.push(error.error().message));
    // React hands an error in drawing to the crash screen, and reports it only to the console.
    context.on('console', (line) => {
      if (line.type() === 'error' && /^\w*Error\b/.test(line.text())) errors.push(line.text());
    });
    await presetPlan(context, plan);
    await provide(context);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  app: ({ page }, provide) => provide(driveApp(page)),
});
