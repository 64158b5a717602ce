import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Chip } from './chip';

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
  return <Chip {...chip} role="radio" aria-checked={chip.isSelected} onPress={() => onChange(value)} />;
});

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm } });
