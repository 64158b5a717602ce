import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button steps through the searches before it leaves the app. */
export function useSystemBack({ behind, goTo }) {
  useFocusEffect(
    useCallback(() => {
      if (!behind) return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        goTo(behind.id);
        return true;
      });
      return () => listener.remove();
    }, [behind, goTo]),
  );
}
