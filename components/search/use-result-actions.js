import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitSearch } from '../data/search-request';
import { targetOf } from '../results/rows';
import { useRowLabel } from '../results/use-row-label';
import { useStableCallback } from '../ui/use-stable-callback';
import { useCopyWithToast } from '../word/use-copy';
import { useToggleFavourite } from '../word/use-toggle-favourite';
import { useWordSheet } from '../word/word-sheet-context';
import { useFilters } from './use-filters';

/** What the lines of the list can do and say, made once for them all. */
export function useResultActions(search) {
  const { t } = useTranslation();
  const showSheet = useWordSheet();
  const copy = useCopyWithToast();
  const toggleFavourite = useToggleFavourite();
  const submit = useSubmitSearch();
  const labelOf = useRowLabel();
  const clearFilters = useFilters(search).clear;
  const target = useStableCallback((row) => targetOf(row, search));

  return useMemo(() => {
    const readerActions = (favouriteLabel) => [
      { name: 'copy', label: t('common:copy') },
      { name: 'favourite', label: favouriteLabel },
      { name: 'search', label: t('word:search') },
    ];
    const whenPlain = readerActions(t('word:addFavourite'));
    const whenFavourite = readerActions(t('word:removeFavourite'));
    const [beforeWord, afterWord] = t('search:searchFor', { word: '\n' }).split('\n');

    return {
      openDetail: (row) => showSheet('detail', target(row)),
      openMenu: (row) => showSheet('menu', target(row)),
      copy: ({ word, display = word }) => copy(display),
      favourite: (row) => toggleFavourite(target(row)),
      search: (row) => submit(row.word),
      clearFilters,
      list: (isFavourite) => (isFavourite ? whenFavourite : whenPlain),
      labelOf,
      searchLabelOf: ({ word, display = word }) => beforeWord + display + afterWord,
    };
  }, [t, showSheet, copy, toggleFavourite, submit, labelOf, clearFilters, target]);
}
