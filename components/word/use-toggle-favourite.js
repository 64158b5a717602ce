import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { tapLightly } from '../../api/device/haptics';
import { spellingOf } from '../../api/store/browse.js';
import {
  addFavourite,
  favouriteId,
  removeFavourite,
  restoreFavourite,
  selectFavourite,
} from '../../api/store/favourites.js';
import { useUndo } from '../ui/toast';
import { useWordSheet } from './word-sheet-context';

const undoKeyOf = (row) => `favourite ${favouriteId(row)}`;

/** Gives `remove(favourite)`, which offers to undo it. */
export function useRemoveFavourite() {
  const { t } = useTranslation('favourites');
  const { dispatch } = useStore();
  const { offer } = useUndo();
  const showSheet = useWordSheet();
  return useCallback(
    (favourite) => {
      const removal = dispatch(removeFavourite(favourite));
      offer({
        key: undoKeyOf(favourite),
        icon: 'star-outline',
        message: t('removed', { word: spellingOf(favourite) }),
        undo: () => dispatch(restoreFavourite(removal)) === 'limit' && showSheet('favouritesFull', favourite),
      });
    },
    [dispatch, offer, showSheet, t],
  );
}

/**
 * Gives `toggle(row, { from })`, which stars or unstars a word and returns whether it did. When the plan has no room it
 * shows the upgrade prompt, which leads back to the sheet view named `from`.
 */
export function useToggleFavourite() {
  const store = useStore();
  const { withdraw } = useUndo();
  const showSheet = useWordSheet();
  const remove = useRemoveFavourite();
  return useCallback(
    (row, { from } = {}) => {
      const favourite = selectFavourite(store.getState(), row);
      if (favourite) remove(favourite);
      else if (store.dispatch(addFavourite(row)) === 'added') withdraw(undoKeyOf(row));
      else {
        showSheet('favouritesFull', { ...row, from });
        return false;
      }
      tapLightly();
      return true;
    },
    [store, remove, withdraw, showSheet],
  );
}
