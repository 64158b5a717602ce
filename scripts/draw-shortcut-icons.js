// Draws Android's shortcut icons with Chromium: `node scripts/draw-shortcut-icons.js`. The pictures are committed.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from '../tests/e2e/support/browser.js';

const GLYPHS = { poem: 'book', haiku: 'leaf', lyrics: 'musical-notes', free: 'pencil', new: 'add' };
const ICON_SET = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

// An adaptive icon is 108 points wide, drawn here at 4×. Launchers show its middle two thirds at most.
const PIXELS = 432;

const codes = JSON.parse(readFileSync(`${ICON_SET}/glyphmaps/Ionicons.json`, 'utf8'));
const style = `<style>
  @font-face { font-family: Icons; src: url(data:font/ttf;base64,${readFileSync(`${ICON_SET}/Fonts/Ionicons.ttf`, 'base64')}) }
  body { margin: 0; height: 100vh; display: grid; place-items: center; font: 38vh/1 Icons; color: #2145A8 }
</style>`;

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: PIXELS, height: PIXELS } });
for (const [name, glyph] of Object.entries(GLYPHS)) {
  await page.setContent(`${style}<body>&#${codes[glyph]};</body>`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path: `assets/shortcuts/${name}.png`, omitBackground: true });
}
await browser.close();
