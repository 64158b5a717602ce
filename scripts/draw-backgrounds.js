// Draws the themes' background images into assets/backgrounds. The images are committed; run this to change them.
import { chromium } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { launchOptions } from '../tests/e2e/support/browser.js';
import { HEIGHT, SCENES, WIDTH } from './backgrounds/scenes.js';

const FOLDER = new URL('../assets/backgrounds/', import.meta.url);

async function rasterise({ svg, width, height }) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/webp', 0.7).split(',')[1];
}

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
mkdirSync(FOLDER, { recursive: true });
for (const [name, draw] of Object.entries(SCENES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">${draw()}</svg>`;
  const base64 = await page.evaluate(rasterise, { svg, width: WIDTH * 2, height: HEIGHT * 2 });
  writeFileSync(new URL(`${name}.webp`, FOLDER), Buffer.from(base64, 'base64'));
}
await browser.close();
