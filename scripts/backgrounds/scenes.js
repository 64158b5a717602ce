// Each scene is SVG in mid-tones on nothing, so that one image suits both a light and a dark page.
export const WIDTH = 400;
export const HEIGHT = 860;

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const stroke = (colour, width, d) =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
const fill = (colour, d, opacity = 1) => `<path d="${d}" fill="${colour}" opacity="${opacity}"/>`;
const disc = (colour, x, y, radius, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}" opacity="${opacity}"/>`;
const place = (shape, x, y, size = 1, turn = 0) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${size})">${shape}</g>`;
const rosette = (count, spoke) => repeat(count, (index) => place(spoke, 0, 0, 1, (360 / count) * index));

/** Spreads a shape evenly but irregularly, by stepping with the plastic number's powers. */
const scatter = (count, shape, top = 0, bottom = HEIGHT) =>
  repeat(count, (index) => {
    const [x, y, size] = [0.7549, 0.5698, 0.382].map((step) => (0.5 + step * index) % 1);
    return place(shape, x * WIDTH, top + y * (bottom - top), 0.5 + size, index * 67);
  });

const wave = (y, height, length, shift) =>
  `M${repeat(WIDTH / 4 + 1, (index) => `${index * 4} ${y + height * Math.sin((index * 4) / length + shift)} `)}`;
const hills = (colour, count, height, length) =>
  repeat(count, (index) => fill(colour, `${wave(620 + index * 55, height, length, index * 2.1)}V${HEIGHT}H0Z`, 0.35));

const leaf = (colour) => fill(colour, 'M0 0C10-8 12-24 0-38C-12-24-10-8 0 0Z') + stroke(colour, 1.5, 'M0 0V8');
const sprig = (colour) =>
  stroke(colour, 1.5, 'M0 0V-190') +
  repeat(10, (index) => place(leaf(colour), 0, -25 - index * 17, 1 - index * 0.04, index % 2 ? 50 : -50));
const sprigs = (colour) =>
  repeat(5, (index) => place(sprig(colour), 20 + index * 92, 880, 1.5 - (index % 2) * 0.5, 14 - index * 8));
const fir = (colour) => repeat(3, (index) => place(fill(colour, 'M0-34L20 0H-20Z'), 0, -index * 18, 1 - index * 0.2));
const flake = (colour) => rosette(6, stroke(colour, 1.4, 'M0 0V-18M-4-15L0-10L4-15'));
const blossom = (colour) => rosette(5, disc(colour, 0, -8, 5.5));
const star = (colour) => fill(colour, 'M0-7L1.5-1.5L7 0L1.5 1.5L0 7L-1.5 1.5L-7 0L-1.5-1.5Z');
const staff = (colour, y) => repeat(5, (line) => stroke(colour, 1, wave(y + line * 9, 22, 95, y)));
const flourish = (colour, y) =>
  stroke(
    colour,
    1.3,
    `M${repeat(420, (at) => `${at - 10 + 22 * Math.cos(at / 7)} ${y - at / 6 + (20 + 14 * Math.sin(at / 45)) * Math.sin(at / 7)} `)}`,
  );

export const SCENES = {
  'notebook-1': () => repeat(9, (index) => stroke('#5B7FD6', 1.2, wave(720 + index * 13, 26, 70, index * 0.22))),
  'notebook-2': () => flourish('#5B7FD6', 790),
  'manuscript-1': () => repeat(3, (index) => staff('#94836A', 560 + index * 110)),
  'manuscript-2': () => repeat(3, (index) => flourish('#94836A', 640 + index * 95)),
  'midnight-1': () =>
    scatter(60, star('#C9C2FF')) + place(fill('#FFF2C2', 'M0-50A50 50 0 1 0 44 24A42 42 0 0 1 0-50Z'), 300, 600),
  'midnight-2': () => scatter(110, disc('#C9C2FF', 0, 0, 1.6), 0, 620) + hills('#7F72E0', 4, 34, 80),
  'winter-1': () => scatter(34, flake('#4FA3D1')),
  'winter-2': () =>
    scatter(70, disc('#4FA3D1', 0, 0, 2.6), 0, 640) +
    hills('#7FBFE0', 4, 20, 90) +
    repeat(9, (index) => place(fir('#2E7FA8'), 15 + index * 47, 720 + ((index * 53) % 110), 1.2)),
  'spring-1': () => scatter(36, blossom('#E8709E')),
  'spring-2': () => sprigs('#4FA85C'),
  'autumn-1': () => scatter(30, leaf('#DB7A1E')),
  'autumn-2': () => disc('#F0A030', 290, 560, 62) + hills('#B8561C', 4, 30, 100),
  'coast-1': () => disc('#F08A6C', 110, 540, 48) + hills('#1FA39A', 5, 9, 24),
  'coast-2': () => repeat(14, (index) => stroke('#1FA39A', 1.6, wave(470 + index * 30, 7, 18, index * 1.7))),
  'stage-1': () =>
    fill('#FFD98A', 'M20-10H60L400 700V860H150Z', 0.6) + fill('#FF6B81', 'M340-10H380L250 860H0V700Z', 0.5),
  'stage-2': () =>
    repeat(33, (index) =>
      stroke(
        '#FFC857',
        6,
        `M${8 + index * 12} ${HEIGHT}v-${70 + 150 * Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.23))}`,
      ),
    ),
};
