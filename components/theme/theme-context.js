import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext(null);

/** `{ colours, type, textScale }`, with the writer's text size already applied to `type`. */
export const useTheme = () => useContext(ThemeContext);

/** Turns `(theme) => styles` into a hook. Each sheet is built once per theme, however many rows use it. */
export function createStyles(build) {
  const sheets = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}
