import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from './theme-context';

export function Backdrop() {
  const { colours } = useTheme();
  return <LinearGradient colors={[colours.surface, colours.background]} style={StyleSheet.absoluteFill} />;
}
