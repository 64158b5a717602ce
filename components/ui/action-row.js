import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

/** A full-width line of a menu or a settings page. */
export function ActionRow({ icon, title, ...props }) {
  return (
    <Pressable label={title} {...props} style={styles.row}>
      <Icon name={icon} tone="accent" />
      <Text style={styles.title}>{title}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  title: { flex: 1 },
});
