import 'intl-pluralrules'; // Hermes has no Intl.PluralRules, which i18next needs.
import { useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { declareLanguage } from '../../api/device/page-language';
import { useSetting } from '../data/use-setting';
import { chooseLanguage, RESOURCES } from './languages';

function createTranslator(language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false }, // React never treats text as markup.
  });
  return translator;
}

export function LanguageProvider({ children }) {
  const language = chooseLanguage(useSetting('uiLanguage'), useLocales());
  const translator = useMemo(() => createTranslator(language), [language]);
  useEffect(() => declareLanguage(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
