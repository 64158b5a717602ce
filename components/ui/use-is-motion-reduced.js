import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Reanimated knows the setting at launch; the listener follows changes made while the app runs. */
export function useIsMotionReduced() {
  const [isReduced, setIsReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', (value) => setIsReduced(value));
    return () => subscription.remove();
  }, []);
  return isReduced;
}
