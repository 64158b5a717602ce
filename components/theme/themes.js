const light = (colours) => ({ surface: '#FFFFFF', danger: '#9C1C24', ...colours });
const dark = (colours) => ({ danger: '#FFA3A0', ...colours });

/** A theme with one palette forces it. The plan table says which themes are free. */
// prettier-ignore
export const THEMES = {
  notebook: {
    light: light({ background: '#F7F9FC', text: '#1B2A4A', muted: '#44516B', accent: '#2145A8', margin: '#D9534F' }),
    dark: dark({ background: '#10151F', surface: '#1A2130', text: '#E7ECF6', muted: '#AAB6CC', accent: '#9DB9FF', margin: '#C9625F' }),
  },
  manuscript: {
    light: light({ background: '#FAF7F0', text: '#211E1A', muted: '#544E45', accent: '#8F2318', margin: '#8C8272' }),
    dark: dark({ background: '#191714', surface: '#25221E', text: '#F0EBE1', muted: '#BDB5A6', accent: '#F5A897', margin: '#7D7466' }),
  },
  midnight: {
    dark: dark({ background: '#07081A', surface: '#14162E', text: '#E9E9FA', muted: '#AEB0D2', accent: '#C3B2FF', margin: '#6F62B8' }),
  },
  winter: {
    light: light({ background: '#EFF7FB', text: '#12303F', muted: '#385261', accent: '#0B5175', margin: '#6FB1D1' }),
    dark: dark({ background: '#0B1820', surface: '#14252F', text: '#E5F3FA', muted: '#A3BFCC', accent: '#8ED3F5', margin: '#4C8BA8' }),
  },
  spring: {
    light: light({ background: '#F5FAF1', text: '#1C301E', muted: '#3F553F', accent: '#1A5A28', margin: '#E084A5' }),
    dark: dark({ background: '#101911', surface: '#1B271C', text: '#E9F4E6', muted: '#ACC2AA', accent: '#9BDC9F', margin: '#B96A88' }),
  },
  autumn: {
    light: light({ background: '#FDF6EE', text: '#38210F', muted: '#5F4936', accent: '#853407', margin: '#D68A2D' }),
    dark: dark({ background: '#1C130C', surface: '#2A1E14', text: '#F8ECDF', muted: '#CBB5A0', accent: '#FFB578', margin: '#B0702A' }),
  },
  coast: {
    light: light({ background: '#F0FAF8', text: '#103331', muted: '#365552', accent: '#055855', margin: '#E8836B' }),
    dark: dark({ background: '#0A1A1A', surface: '#132828', text: '#E2F5F2', muted: '#A0C3BF', accent: '#7ADCD2', margin: '#BD6B58' }),
  },
  stage: {
    dark: dark({ background: '#0D0B0C', surface: '#1E1A1C', text: '#F7F0EC', muted: '#BDB1B0', accent: '#FFC857', margin: '#C2364F' }),
  },
};

export const ACCENTS = {
  blue: { light: '#2145A8', dark: '#9DB9FF' },
  teal: { light: '#055855', dark: '#7ADCD2' },
  green: { light: '#1A5A28', dark: '#9BDC9F' },
  amber: { light: '#704300', dark: '#FFC857' },
  rose: { light: '#951750', dark: '#FFA6CB' },
  violet: { light: '#5B2FA8', dark: '#C3B2FF' },
};

/** The most that any image may show through, with every text colour still readable over it. */
export const IMAGE_OPACITY = 0.16;

/** The colours in effect for a theme, the system's colour scheme and a chosen accent. */
export function resolvePalette({ themeId, systemScheme, accentId }) {
  const theme = THEMES[themeId];
  const scheme = theme[systemScheme] ? systemScheme : Object.keys(theme)[0];
  const colours = theme[scheme];
  const accent = ACCENTS[accentId]?.[scheme] ?? colours.accent;
  return {
    ...colours,
    scheme,
    accent,
    onAccent: colours.background,
    rule: `${colours.text}24`,
    outline: `${colours.text}85`,
    tint: `${accent}1F`,
  };
}
