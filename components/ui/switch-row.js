import { useId } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Pressable } from './pressable';
import { Text } from './text';

/** The whole row is the control. The system's switch only shows its state, since a double tap would flip it twice. */
export function SwitchRow({ label, hint, isOn, onChange }) {
  const { colours } = useTheme();
  const hintId = useId();
  const thumbColour = colours.scheme === 'dark' ? colours.text : colours.surface;
  return (
    <Pressable
      role="switch"
      label={label}
      aria-checked={isOn}
      aria-describedby={hint ? hintId : undefined}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? (
          <Text id={hintId} variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View inert aria-hidden style={styles.state}>
        <Switch
          value={isOn}
          trackColor={{ false: colours.outline, true: colours.accent }}
          thumbColor={thumbColour}
          activeThumbColor={thumbColour}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, paddingVertical: SPACE.xs },
  state: { pointerEvents: 'none' },
});
