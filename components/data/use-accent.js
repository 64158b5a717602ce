import { useLocales } from 'expo-localization';

import { accentOfRegion, ACCENTS } from '../../api/lexicon/accents.js';
import { useSettingState } from './use-setting.js';

/** `[accent, setAccent]`: 'us' or 'gb', which follows the device's region until the writer chooses. */
export function useAccent() {
  const [chosen, setAccent] = useSettingState('englishAccent');
  const [{ regionCode }] = useLocales();
  return [chosen ?? accentOfRegion(regionCode), setAccent];
}

export const otherAccentThan = (accent) => ACCENTS.find((each) => each !== accent);
