import { createContext, useContext } from 'react';

export const WordSheetContext = createContext(null);

/**
 * Gives `showSheet('detail' | 'menu' | 'favouritesFull', word)`, where `word` is
 * `{ word, type, fromQuery, syllables?, sources? }`.
 */
export const useWordSheet = () => useContext(WordSheetContext);
