import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import mapValues from 'lodash/mapValues';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '../data/use-setting';
import { ThemeContext } from './theme-context';
import { resolvePalette } from './themes';
import { TYPE } from './tokens';

const scaleType = (scale) =>
  mapValues(TYPE, (style) => ({ ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale }));

function toNavigationTheme({ scheme, accent, background, surface, text, rule, danger }) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { primary: accent, background, card: surface, text, border: rule, notification: danger } };
}

export function ThemeProvider({ children }) {
  const themeId = useSetting('themeId');
  const accentId = useSetting('accentId');
  const textScale = useSetting('textScale');
  const systemScheme = useColorScheme();

  const theme = useMemo(
    () => ({ colours: resolvePalette({ themeId, systemScheme, accentId }), type: scaleType(textScale), textScale }),
    [themeId, systemScheme, accentId, textScale],
  );
  const { colours } = theme;
  const navigationTheme = useMemo(() => toNavigationTheme(colours), [colours]);

  useEffect(() => {
    setBackgroundColorAsync(colours.background);
  }, [colours.background]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={colours.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
