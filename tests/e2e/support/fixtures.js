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

  context: async ({ context, plan }, provide) => {
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error().message));
    await presetPlan(context, plan);
    await provide(context);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  app: ({ page }, provide) => provide(driveApp(page)),
});
