import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Chip } from './chip';

/** One of several, as chips. `options` are `{ value, title, label?, isLocked? }`. */
export function ChoiceGroup({ label, options, value, onChange, isDisabled, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          {...chip}
          role="radio"
          aria-checked={option === value}
          isSelected={option === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm } });
