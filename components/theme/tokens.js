export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = 6;
export const TARGET = 44;
export const TAB_BAR_HEIGHT = 54;

/** Wider windows centre the page, since long lines are hard to scan. */
export const PAGE_WIDTH = 720;

export const TYPE = {
  title: { fontFamily: 'serif-medium', fontSize: 28, lineHeight: 34 },
  subtitle: { fontFamily: 'serif-medium', fontSize: 21, lineHeight: 27 },
  word: { fontFamily: 'serif-regular', fontSize: 19, lineHeight: 24 },
  verse: { fontFamily: 'serif-regular', fontSize: 19, lineHeight: 28 },
  prose: { fontFamily: 'serif-regular', fontSize: 17, lineHeight: 23 },
  quote: { fontFamily: 'serif-italic', fontSize: 17, lineHeight: 23 },
  phonetic: { fontFamily: 'phonetic-regular', fontSize: 18, lineHeight: 26 },
  body: { fontFamily: 'sans-regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'sans-semibold', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'sans-regular', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'sans-regular', fontSize: 11, lineHeight: 15 },
};
