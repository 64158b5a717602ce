// Draws assets/icons with Chromium: `node scripts/draw-icons.js`. The pictures are committed.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const LIGHT = { paper: '#F7F9FC', ink: '#1B2A4A', rule: '#B9CBE6', margin: '#D9534F' };
const DARK = { ink: '#E7ECF6', rule: '#34456B', margin: '#C9625F' };

// All shapes are on a square of 100 units, with the letter standing on the rule at 74.
const letter = ({ ink }) => `<text x="57" y="74" font-size="72" text-anchor="middle" fill="${ink}">R</text>`;
const paper = `<rect x="-50" y="-50" width="200" height="200" fill="${LIGHT.paper}"/>`;

function ruling({ rule, margin }, from, to) {
  const rules = [-22, 2, 26, 50, 74, 98, 122]
    .filter((y) => y > from + 4 && y < to - 4)
    .map((y) => `<path d="M${from} ${y + 0.6}H${to}" stroke="${rule}" stroke-width="1.2"/>`);
  return `${rules.join('')}<path d="M22 ${from}V${to}" stroke="${margin}" stroke-width="2"/>`;
}

const icon = paper + ruling(LIGHT, 0, 100) + letter(LIGHT);
const splash = (colours) => ruling(colours, 10, 90) + letter(colours);

// Android shows only the middle two thirds of an adaptive icon, and may crop that to a circle.
const PICTURES = [
  { name: 'icon', pixels: 1024, bleed: 0, shapes: icon },
  { name: 'favicon', pixels: 96, bleed: 0, shapes: icon },
  { name: 'adaptive-background', pixels: 1024, bleed: 30, shapes: paper + ruling(LIGHT, -30, 130) },
  { name: 'adaptive-foreground', pixels: 1024, bleed: 30, shapes: letter(LIGHT) },
  { name: 'splash', pixels: 768, bleed: 0, shapes: splash(LIGHT) },
  { name: 'splash-dark', pixels: 768, bleed: 0, shapes: splash(DARK) },
];

const fontFile = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/newsreader/600SemiBold/Newsreader_600SemiBold.ttf',
);
const style = `<style>
  @font-face { font-family: Newsreader; src: url(data:font/ttf;base64,${readFileSync(fontFile, 'base64')}) }
  body { margin: 0 } svg { display: block; font-family: Newsreader }
</style>`;

const browser = await chromium.launch({ executablePath: execSync('command -v chromium').toString().trim() });
for (const { name, pixels, bleed, shapes } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  const side = 100 + 2 * bleed;
  await page.setContent(`${style}<svg viewBox="${-bleed} ${-bleed} ${side} ${side}">${shapes}</svg>`);
  await page.evaluate('document.fonts.ready');
  const path = fileURLToPath(new URL(`../assets/icons/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
