/** Phones have no page whose language could be declared. */
export function declareLanguage() {}
