import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStableCallback } from '../ui/use-stable-callback';
import { useCopyWithToast } from '../word/use-copy';
import { useWordSheet } from '../word/word-sheet-context';
import { useToggleFavourite } from '../word/use-toggle-favourite';
import { useSubmitSearch } from '../data/search-request';

/** What every result row can do and says, made once for the whole list. */
export function useResultActions(query) {
  const { t } = useTranslation();
  const showSheet = useWordSheet();
  const copy = useCopyWithToast();
  const toggleFavourite = useToggleFavourite();
  const submit = useSubmitSearch();
  const withQuery = useStableCallback((row) => ({ ...row, fromQuery: query }));

  return useMemo(() => {
    const readerActions = (favouriteLabel) => [
      { name: 'copy', label: t('common:copy') },
      { name: 'favourite', label: favouriteLabel },
      { name: 'search', label: t('word:search') },
    ];
    const whenPlain = readerActions(t('word:addFavourite'));
    const whenFavourite = readerActions(t('word:removeFavourite'));

    // Translating is the dearest part of drawing a row, and most rows say the same things.
    const say = memoize((key) => t(key));
    const saySyllables = memoize((count) => t('common:syllables', { count }));
    const [beforeWord, afterWord] = t('search:searchFor', { word: '\n' }).split('\n');

    return {
      openDetail: (row) => showSheet('detail', withQuery(row)),
      openMenu: (row) => showSheet('menu', withQuery(row)),
      copy: (row) => copy(row.word),
      favourite: (row) => toggleFavourite(withQuery(row)),
      search: (row) => submit(row.word),
      list: (isFavourite) => (isFavourite ? whenFavourite : whenPlain),
      describeSearch: ({ word }) => beforeWord + word + afterWord,
      describe: ({ word, type, syllables, isUnchecked }, isFavourite) =>
        [
          word,
          say(`common:types.${type}`),
          syllables && saySyllables(syllables),
          isFavourite && say('search:favourite'),
          isUnchecked && say('search:unchecked'),
        ]
          .filter(Boolean)
          .join(', '),
    };
  }, [t, showSheet, copy, toggleFavourite, submit, withQuery]);
}
