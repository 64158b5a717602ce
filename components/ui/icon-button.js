import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Pressable } from './pressable';

export function IconButton({ icon, size, tone = 'muted', style, ...props }) {
  return (
    <Pressable {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
