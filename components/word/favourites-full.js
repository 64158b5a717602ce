import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { spellingOf } from '../../api/store/browse.js';
import { addFavourite, selectHasRoomForFavourite } from '../../api/store/favourites.js';
import { openUpgrade, usePlan } from '../data/use-plan';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { useStableCallback } from '../ui/use-stable-callback';
import { useWordSheet } from './word-sheet-context';

export function FavouritesFull({ target }) {
  const { t } = useTranslation('word');
  return <Text>{t('full.message', { limit: usePlan().favourites, word: spellingOf(target) })}</Text>;
}

/** Either answer leads back to where the star was tapped. After a purchase the word is saved on the way. */
export function FavouritesFullButtons({ target, onClose }) {
  const { t } = useTranslation('word');
  const dispatch = useDispatch();
  const showSheet = useWordSheet();
  const hasRoom = useSelector(selectHasRoomForFavourite);
  const goBack = useStableCallback(() => (target.from ? showSheet(target.from, target) : onClose()));

  useEffect(() => {
    if (!hasRoom) return;
    dispatch(addFavourite(target));
    goBack();
  }, [hasRoom, target, dispatch, goBack]);

  return (
    <>
      <Button title={t('full.notNow')} onPress={goBack} />
      <Button title={t('common:upgrade')} kind="primary" onPress={openUpgrade} />
    </>
  );
}
