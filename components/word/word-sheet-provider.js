import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spellingOf } from '../../api/store/browse.js';
import { Sheet } from '../ui/sheet';
import { FavouritesFull, FavouritesFullButtons } from './favourites-full';
import { WordButtons } from './word-buttons';
import { WordDetail } from './word-detail';
import { WordMenu } from './word-menu';
import { WordSheetContext } from './word-sheet-context';

const VIEWS = {
  detail: { Body: WordDetail, Footer: WordButtons, isTall: true },
  menu: { Body: WordMenu },
  favouritesFull: { Body: FavouritesFull, Footer: FavouritesFullButtons, titleKey: 'word:full.title' },
};

/** One sheet serves every view of a word, so that one view can lead to another. */
export function WordSheetProvider({ children }) {
  const [shown, setShown] = useState(null);
  const showSheet = useCallback((view, target) => setShown({ view, target }), []);
  const close = useCallback(() => setShown(null), []);
  return (
    <WordSheetContext value={showSheet}>
      {children}
      {shown && <WordSheet {...shown} onClose={close} />}
    </WordSheetContext>
  );
}

function WordSheet({ view, target, onClose }) {
  const { t } = useTranslation();
  const { Body, Footer, titleKey, isTall } = VIEWS[view];
  return (
    <Sheet
      title={titleKey ? t(titleKey) : spellingOf(target)}
      isTall={isTall}
      footer={Footer && <Footer target={target} onClose={onClose} />}
      onClose={onClose}
    >
      <Body target={target} onClose={onClose} />
    </Sheet>
  );
}
