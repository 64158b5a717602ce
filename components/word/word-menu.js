import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spellingOf } from '../../api/store/browse.js';
import { fileFavourite, selectFavourite } from '../../api/store/favourites.js';
import { useRunSearch } from '../data/search-request';
import { ActionRow } from '../ui/action-row';
import { useCopyWithToast } from './use-copy';
import { useToggleFavourite } from './use-toggle-favourite';
import { useWordSheet } from './word-sheet-context';

/** A word in the editor's panel comes with the `draftId`, and with `onSearch` to look it up there. */
export function WordMenu({ target, onClose }) {
  const { t } = useTranslation('word');
  const dispatch = useDispatch();
  const copy = useCopyWithToast();
  const runSearch = useRunSearch();
  const showSheet = useWordSheet();
  const toggleFavourite = useToggleFavourite();
  const favourite = useSelector((state) => selectFavourite(state, target));
  const { word, draftId, onSearch = runSearch } = target;
  const isFiled = favourite?.draftIds?.includes(draftId);

  const closingAfter = (action) => () => {
    action();
    onClose();
  };

  return (
    <View>
      <ActionRow icon="copy-outline" title={t('common:copy')} onPress={closingAfter(() => copy(spellingOf(target)))} />
      <ActionRow
        icon={favourite ? 'star' : 'star-outline'}
        title={t(favourite ? 'removeFavourite' : 'addFavourite')}
        onPress={() => toggleFavourite(target) && onClose()}
      />
      {draftId && favourite && (
        <ActionRow
          icon={isFiled ? 'remove' : 'add'}
          title={t(isFiled ? 'favourites:filing.remove' : 'favourites:filing.add')}
          onPress={closingAfter(() => dispatch(fileFavourite(target, draftId, !isFiled)))}
        />
      )}
      <ActionRow icon="search" title={t('search')} onPress={closingAfter(() => onSearch(word))} />
      {draftId && (
        <ActionRow icon="book-outline" title={t('favourites:define')} onPress={() => showSheet('detail', target)} />
      )}
    </View>
  );
}
