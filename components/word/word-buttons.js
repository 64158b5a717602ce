import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { spellingOf } from '../../api/store/browse.js';
import { selectIsFavourite } from '../../api/store/favourites.js';
import { useRunSearch } from '../data/search-request';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { ToastOutlet } from '../ui/toast';
import { useCopyWithToast } from './use-copy';
import { useToggleFavourite } from './use-toggle-favourite';

export function WordButtons({ target, onClose }) {
  const { t } = useTranslation('word');
  const copy = useCopyWithToast();
  const runSearch = useRunSearch();
  const toggleFavourite = useToggleFavourite();
  const isFavourite = useSelector((state) => selectIsFavourite(state, target.word, target.type));

  function search() {
    onClose();
    (target.onSearch ?? runSearch)(target.word);
  }

  return (
    <>
      <ToastOutlet style={styles.toasts} />
      {/* A favourite is a word and a type, which the query itself and an antonym lack. */}
      {target.type && (
        <IconButton
          icon={isFavourite ? 'star' : 'star-outline'}
          size={24}
          tone="accent"
          label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
          onPress={() => toggleFavourite(target, { from: 'detail' })}
        />
      )}
      <IconButton
        icon="copy-outline"
        size={22}
        tone="accent"
        label={t('common:copy')}
        onPress={() => copy(spellingOf(target))}
      />
      {target.word !== target.fromQuery && (
        <Button icon="search" title={t('search')} kind="primary" onPress={search} style={styles.search} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ toasts: { width: '100%' }, search: { marginLeft: 'auto' } });
