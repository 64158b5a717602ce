import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Gives `labelOf(row, isFavourite?)`, a result's spoken label: "mine, near rhyme, 1 syllable, Close sounds". */
export function useRowLabel() {
  const { t } = useTranslation();
  return useMemo(() => {
    // Translating is the dearest part of drawing a row, and most rows say the same things.
    const say = memoize((key) => t(key));
    const saySyllables = memoize((count) => t('common:syllables', { count }));
    return ({ word, display = word, type, kind, syllables, isUnchecked }, isFavourite) =>
      [
        display,
        say(`common:types.${type}`),
        syllables && saySyllables(syllables),
        kind && kind !== 'exact' && say(`search:kinds.${kind}`),
        isFavourite && say('search:favourite'),
        isUnchecked && say('search:unchecked'),
      ]
        .filter(Boolean)
        .join(', ');
  }, [t]);
}
