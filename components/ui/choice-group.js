import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Chip } from './chip';
import { useRevealedInStrip } from './chip-strip';

/** One of several, as chips. `options` are `{ value, title, label?, isLocked? }`. */
export function ChoiceGroup({ label, options, value, onChange, isDisabled, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Choice
          key={String(option.value)}
          {...option}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const Choice = memo(function Choice({ value, onChange, ...chip }) {
  // The choice of no value narrows nothing, and must not push other chips out of sight.
  const ref = useRevealedInStrip(chip.isSelected && value !== undefined);
  return <Chip {...chip} ref={ref} role="radio" aria-checked={chip.isSelected} onPress={() => onChange(value)} />;
});

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm } });
