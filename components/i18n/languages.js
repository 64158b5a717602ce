import * as de from './locales/de';
import * as en from './locales/en';
import * as fr from './locales/fr';
import * as nl from './locales/nl';

export const RESOURCES = { en, de, fr, nl };

/** Each in its own language, so that a writer can find theirs from any other. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', fr: 'Français', nl: 'Nederlands' };

/** The writer's choice, else the first of the system's languages that the app speaks. */
export const chooseLanguage = (chosen, systemLocales) =>
  chosen ?? systemLocales.find(({ languageCode }) => languageCode in LANGUAGE_NAMES)?.languageCode ?? 'en';
