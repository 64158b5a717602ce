import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** A line of a row, with a small icon that says what it is. */
export function MarkedLine({ icon, iconTone = 'muted', ...text }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={13} tone={iconTone} />
      <Text variant="small" tone="muted" numberOfLines={2} {...text} style={styles.text} />
    </View>
  );
}

/** The words that were starred from a search, or for a draft. */
export const StarredLine = (text) => (
  <MarkedLine icon="star" iconTone="accent" variant="quote" tone="text" lang="en" {...text} />
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs + 2, marginTop: 2 },
  text: { flex: 1 },
});
