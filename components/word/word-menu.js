import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsFavourite } from '../../api/store/favourites.js';
import { useRunSearch } from '../data/search-request';
import { ActionRow } from '../ui/action-row';
import { useCopyWithToast } from './use-copy';
import { useToggleFavourite } from './use-toggle-favourite';

export function WordMenu({ target, onClose }) {
  const { t } = useTranslation('word');
  const copy = useCopyWithToast();
  const runSearch = useRunSearch();
  const toggleFavourite = useToggleFavourite();
  const isFavourite = useSelector((state) => selectIsFavourite(state, target.word, target.type));

  const closingAfter = (action) => () => {
    action(target.word);
    onClose();
  };

  async function star() {
    if (await toggleFavourite(target)) onClose();
  }

  return (
    <View>
      <ActionRow icon="copy-outline" title={t('common:copy')} onPress={closingAfter(copy)} />
      <ActionRow
        icon={isFavourite ? 'star' : 'star-outline'}
        title={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
        onPress={star}
      />
      <ActionRow icon="search" title={t('search')} onPress={closingAfter(runSearch)} />
    </View>
  );
}
