import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../theme/tokens';

/** One line of controls that scrolls sideways when large text makes it too long. */
export function ChipStrip({ contentStyle, ...props }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
