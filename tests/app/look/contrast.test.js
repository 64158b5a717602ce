import { PLANS } from '../../../api/store/plans.js';
import { BACKGROUNDS } from '../../../components/theme/backgrounds';
import { ACCENTS, IMAGE_OPACITY, resolvePalette, THEMES } from '../../../components/theme/themes';

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

// WCAG 2's relative luminance and contrast ratio.
function luminanceOf(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...pair) {
  const [darker, lighter] = pair.map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const underPixel = (ground, pixel) => ground.map((value) => value + (pixel - value) * IMAGE_OPACITY);

test.each(Object.keys(THEMES))('%s keeps 4.5:1 with every accent, over any image', (themeId) => {
  const faults = [];
  for (const systemScheme of ['light', 'dark']) {
    for (const accentId of [null, ...Object.keys(ACCENTS)]) {
      const colours = resolvePalette({ themeId, systemScheme, accentId });
      const page = channelsOf(colours.background);
      const grounds = [page, channelsOf(colours.surface), underPixel(page, 0), underPixel(page, 1)];
      const pairs = ['text', 'muted', 'accent', 'danger'].flatMap((tone) => grounds.map((ground) => [tone, ground]));
      for (const [tone, ground] of [...pairs, ['onAccent', channelsOf(colours.accent)]]) {
        if (contrastOf(channelsOf(colours[tone]), ground) < 4.5) faults.push(`${systemScheme} ${accentId} ${tone}`);
      }
    }
  }
  expect(faults).toEqual([]);
});

test('the plan table, the palettes and the images name the same themes', () => {
  expect(Object.keys(THEMES)).toEqual(PLANS.pro.themeIds);
  expect(new Set([...BACKGROUNDS.keys()].map((id) => id.split('-')[0]))).toEqual(new Set(PLANS.pro.themeIds));
  expect(PLANS.free.themeIds).toHaveLength(3);
});
