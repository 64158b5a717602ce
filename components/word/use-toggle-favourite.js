import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { tapLightly } from '../../api/device/haptics';
import { toggleFavourite } from '../../api/store/favourites.js';
import { useWordSheet } from './word-sheet-context';

/** Stars or unstars a word, or shows the upgrade prompt when the plan has no room. Resolves to whether it changed. */
export function useToggleFavourite() {
  const dispatch = useDispatch();
  const showSheet = useWordSheet();
  return useCallback(
    async ({ word, type, fromQuery }) => {
      const isRefused = (await dispatch(toggleFavourite({ word, type, fromQuery }))) === 'limit';
      if (isRefused) showSheet('favouritesFull', { word });
      else tapLightly();
      return !isRefused;
    },
    [dispatch, showSheet],
  );
}
