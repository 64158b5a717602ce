import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { arrangeFavourites, createFavouriteFinder, selectListedDrafts, writeLines } from '../../api/store/browse.js';
import { titleOf } from '../../api/store/draft/draft.js';
import { favourites } from '../../api/store/favourites.js';
import { listTimeOf } from '../../api/store/stamp.js';
import { selectLoadStatus } from '../../api/store/status.js';
import { usePlan } from '../data/use-plan';
import { PlanNote } from '../saved/plan-note';
import { SavedList } from '../saved/saved-list';
import { useWhenAdded } from '../saved/use-when-added';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { useCopyWithToast } from '../word/use-copy';
import { useRemoveFavourite } from '../word/use-toggle-favourite';
import { useWordSheet } from '../word/word-sheet-context';
import { ArrangementChips } from './arrangement-chips';
import { FavouriteRow } from './favourite-row';

export function FavouritesScreen() {
  const { t } = useTranslation('favourites');
  const showSheet = useWordSheet();
  const copy = useCopyWithToast();
  const remove = useRemoveFavourite();
  const { favourites: limit } = usePlan();
  const all = useSelector(favourites.selectAll);
  const isLoading = useSelector((state) => selectLoadStatus(state, favourites.name) === 'loading');
  const [findText, setFindText] = useState('');
  const [arrangement, setArrangement] = useState({ type: null, order: 'newest' });
  const drafts = useSelector((state) => (arrangement.order === 'draft' ? selectListedDrafts(state) : undefined));
  const find = useMemo(
    () => createFavouriteFinder(arrangeFavourites(all, arrangement, drafts)),
    [all, arrangement, drafts],
  );
  const shown = useMemo(() => find(findText), [find, findText]);

  useWhenAdded(all[0] && listTimeOf(all[0]), () => {
    if (shown.some(({ favourite }) => favourite === all[0])) return;
    setFindText('');
    setArrangement({ ...arrangement, type: null });
  });

  const open = useCallback((favourite) => showSheet('detail', favourite), [showSheet]);

  function nameOf({ query, draft }) {
    if (query) return t('sourceHeading', { query });
    return draft ? titleOf(draft) || t('workspace:untitled') : t('unfiled');
  }

  const renderRow = ({ item: { favourite, heading }, index }) => (
    <FavouriteRow
      favourite={favourite}
      heading={heading && heading !== shown[index - 1]?.heading ? nameOf(heading) : undefined}
      namesDrafts={arrangement.order !== 'draft'}
      onOpen={open}
      onRemove={remove}
    />
  );

  const copyButton = (
    <Button
      kind="plain"
      icon="copy-outline"
      title={t('copyList')}
      isDisabled={shown.length === 0}
      onPress={() => copy(writeLines(shown, nameOf))}
    />
  );
  const planNote = t(all.length > limit ? 'overLimit' : 'limit', { limit });
  return (
    <Screen title={t('common:tabs.favourites')} actions={!isLoading && all.length > 0 && copyButton}>
      <SavedList
        name={favourites.name}
        isEmpty={all.length === 0}
        findText={findText}
        onFind={setFindText}
        data={shown}
        renderItem={renderRow}
        ListHeaderComponent={<ArrangementChips arrangement={arrangement} onChange={setArrangement} />}
        ListFooterComponent={all.length >= limit ? <PlanNote message={planNote} /> : null}
      />
    </Screen>
  );
}
