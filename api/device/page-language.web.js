/** Tells screen readers which voice to read the page with. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
