import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { SPACE, TARGET } from '../theme/tokens';
import { actOnce } from './act-once';
import { Text } from './text';

export function SwitchRow({ label, hint, isOn, onChange }) {
  const { colours } = useTheme();
  const thumbColour = colours.scheme === 'dark' ? colours.text : colours.surface;
  return (
    <View style={styles.row}>
      {/* The words are a larger target for the switch, which alone takes focus. */}
      <Pressable accessible={false} tabIndex={-1} onPress={actOnce(() => onChange(!isOn))} style={styles.words}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colours.outline, true: colours.accent }}
        thumbColor={thumbColour}
        activeThumbColor={thumbColour}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center', paddingVertical: SPACE.xs },
});
