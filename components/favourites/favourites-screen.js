import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { arrangeFavourites, findFavourites, listWords } from '../../api/store/browse.js';
import { favourites, removeFavourite, restoreFavourite } from '../../api/store/favourites.js';
import { selectLoadStatus } from '../../api/store/status.js';
import { PlanNote } from '../saved/plan-note';
import { SavedList } from '../saved/saved-list';
import { usePlan } from '../data/use-plan';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { useToast } from '../ui/toast';
import { useCopyWithToast } from '../word/use-copy';
import { useWordSheet } from '../word/word-sheet-context';
import { ArrangementChips, DEFAULT_ARRANGEMENT } from './arrangement-chips';
import { FavouriteRow } from './favourite-row';

// A keystroke of find refills the mounted rows, which is far quicker than mounting their gestures again.
const keyOfPlace = (_favourite, index) => String(index);

function useRemoveWithUndo() {
  const { t } = useTranslation('favourites');
  const dispatch = useDispatch();
  const showToast = useToast();
  const showSheet = useWordSheet();
  return useCallback(
    (favourite) => {
      const { word } = favourite;
      const removal = dispatch(removeFavourite(favourite));
      function undo() {
        if (dispatch(restoreFavourite(removal)) === 'limit') showSheet('favouritesFull', { word });
      }
      showToast({ message: t('removed', { word }), action: { title: t('common:undo'), onPress: undo } });
    },
    [dispatch, showSheet, showToast, t],
  );
}

export function FavouritesScreen() {
  const { t } = useTranslation('favourites');
  const showSheet = useWordSheet();
  const copy = useCopyWithToast();
  const remove = useRemoveWithUndo();
  const { favourites: limit } = usePlan();
  const all = useSelector(favourites.selectAll);
  const isLoading = useSelector((state) => selectLoadStatus(state, favourites.name) === 'loading');
  const [findText, setFindText] = useState('');
  const [arrangement, setArrangement] = useState(DEFAULT_ARRANGEMENT);
  const arranged = useMemo(() => arrangeFavourites(all, arrangement), [all, arrangement]);
  const shown = useMemo(() => findFavourites(arranged, findText), [arranged, findText]);

  // An old find or type must not hide the next word that is starred.
  if (all.length === 0 && findText !== '') setFindText('');
  if (all.length === 0 && arrangement !== DEFAULT_ARRANGEMENT) setArrangement(DEFAULT_ARRANGEMENT);

  const open = useCallback(({ word, type, fromQuery }) => showSheet('detail', { word, type, fromQuery }), [showSheet]);

  const renderRow = ({ item, index }) => (
    <FavouriteRow
      favourite={item}
      startsSource={arrangement.order === 'source' && item.fromQuery !== shown[index - 1]?.fromQuery}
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
      onPress={() => copy(listWords(shown))}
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
        keyExtractor={keyOfPlace}
        ListHeaderComponent={<ArrangementChips arrangement={arrangement} onChange={setArrangement} />}
        ListFooterComponent={all.length >= limit ? <PlanNote message={planNote} /> : null}
      />
    </Screen>
  );
}
