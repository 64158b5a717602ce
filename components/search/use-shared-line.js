import { StyleSheet, useWindowDimensions } from 'react-native';

const SHORT_WINDOW = 500;

/** Styles that put controls side by side on a phone held sideways, where stacking them would leave the list no room. */
export function useSharedLine() {
  const { width, height } = useWindowDimensions();
  return height < SHORT_WINDOW && width > SHORT_WINDOW ? styles : {};
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  part: { flex: 1 },
});
