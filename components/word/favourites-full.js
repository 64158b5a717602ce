import { useTranslation } from 'react-i18next';
import { openUpgrade, usePlan } from '../data/use-plan';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

export function FavouritesFull({ target }) {
  const { t } = useTranslation('word');
  return <Text>{t('full.message', { limit: usePlan().favourites, word: target.word })}</Text>;
}

export function FavouritesFullButtons({ onClose }) {
  const { t } = useTranslation('word');
  return (
    <>
      <Button title={t('full.notNow')} onPress={onClose} />
      <Button title={t('common:upgrade')} kind="primary" onPress={openUpgrade} />
    </>
  );
}
