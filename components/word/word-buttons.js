import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsFavourite } from '../../api/store/favourites.js';
import { useRunSearch } from '../data/search-request';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import { useCopy } from './use-copy';
import { useToggleFavourite } from './use-toggle-favourite';

export function WordButtons({ target, onClose }) {
  const { t } = useTranslation('word');
  const copy = useCopy();
  const runSearch = useRunSearch();
  const toggleFavourite = useToggleFavourite();
  const isFavourite = useSelector((state) => selectIsFavourite(state, target.word, target.type));
  // A toast would be hidden behind the sheet.
  const [copied, setCopied] = useState(null);
  useAnnouncement(copied?.message);

  function search() {
    onClose();
    runSearch(target.word);
  }

  return (
    <>
      <IconButton
        icon={isFavourite ? 'star' : 'star-outline'}
        size={24}
        tone="accent"
        label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
        onPress={() => toggleFavourite(target)}
      />
      <IconButton
        icon="copy-outline"
        size={22}
        tone="accent"
        label={t('common:copy')}
        onPress={() => copy(target.word).then(setCopied)}
      />
      {copied && (
        <Text role="alert" variant="small" tone={copied.isError ? 'danger' : 'muted'} style={styles.copied}>
          {copied.message}
        </Text>
      )}
      <Button icon="search" title={t('search')} kind="primary" onPress={search} style={styles.search} />
    </>
  );
}

const styles = StyleSheet.create({ copied: { alignSelf: 'center' }, search: { marginLeft: 'auto' } });
