import { Stack } from 'expo-router';
import { useIsMotionReduced } from '../ui/use-is-motion-reduced';

export function RootStack() {
  const isMotionReduced = useIsMotionReduced();
  return <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }} />;
}
