/** The bundled images, named after their theme. */
export const BACKGROUNDS = new Map([
  ['notebook-1', require('../../assets/backgrounds/notebook-1.webp')],
  ['notebook-2', require('../../assets/backgrounds/notebook-2.webp')],
  ['manuscript-1', require('../../assets/backgrounds/manuscript-1.webp')],
  ['manuscript-2', require('../../assets/backgrounds/manuscript-2.webp')],
  ['midnight-1', require('../../assets/backgrounds/midnight-1.webp')],
  ['midnight-2', require('../../assets/backgrounds/midnight-2.webp')],
  ['winter-1', require('../../assets/backgrounds/winter-1.webp')],
  ['winter-2', require('../../assets/backgrounds/winter-2.webp')],
  ['spring-1', require('../../assets/backgrounds/spring-1.webp')],
  ['spring-2', require('../../assets/backgrounds/spring-2.webp')],
  ['autumn-1', require('../../assets/backgrounds/autumn-1.webp')],
  ['autumn-2', require('../../assets/backgrounds/autumn-2.webp')],
  ['coast-1', require('../../assets/backgrounds/coast-1.webp')],
  ['coast-2', require('../../assets/backgrounds/coast-2.webp')],
  ['stage-1', require('../../assets/backgrounds/stage-1.webp')],
  ['stage-2', require('../../assets/backgrounds/stage-2.webp')],
]);

const DAY_MS = 24 * 60 * 60 * 1000;

/** A theme's images take turns, a day each. */
export function imageOfTheDay(themeId, now) {
  const ids = [...BACKGROUNDS.keys()].filter((id) => id.startsWith(`${themeId}-`));
  return ids[Math.floor(now / DAY_MS) % ids.length];
}
