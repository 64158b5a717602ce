import { loadAsync, useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectIsLoaded } from '../../api/store/status.js';
import { FONTS, LATE_FONTS } from '../theme/fonts';
import { useEntitlementSync } from '../upgrade/use-entitlement-sync';

SplashScreen.preventAutoHideAsync();

/** Holds the splash until the first screen can be drawn in the writer's own theme and language. */
export function Launch({ children }) {
  useEntitlementSync();
  // The system's fonts serve if ours cannot be loaded.
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = useSelector(selectIsLoaded) && (hasFonts || Boolean(fontError));

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hideAsync();
    loadAsync(LATE_FONTS).catch(() => {});
  }, [isReady]);

  return isReady ? children : null;
}
