/** Marks an element as English, whatever the interface's language: `lang` for browsers, the other for VoiceOver. */
export const IN_ENGLISH = { lang: 'en', accessibilityLanguage: 'en' };

/** A row as Word Detail, the word menu and Favourites take it. */
export const targetOf = (row, { query, reading }) => ({ ...row, fromQuery: query, reading });
