import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

/** The interface language, with the writer's region when the system names one for it. For dates and times. */
export function useLocale() {
  const { language } = useTranslation().i18n;
  return useLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
}
