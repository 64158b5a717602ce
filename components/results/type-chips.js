import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { ChipStrip } from '../ui/chip-strip';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

/** A chip with its count for each group, and after them any `children`. `currentType` may be null. */
export const TypeChips = memo(function TypeChips({ groups, currentType, onChoose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <ChipStrip role="group" aria-label={t('search:groups')} tabIndex={groups ? -1 : 0} contentStyle={styles.chips}>
        {RESULT_TYPES.map((type) => {
          const group = t(`common:groups.${type}`);
          const count = groups?.[type].rows.length;
          return (
            <TypeChip
              key={type}
              title={t(`common:shortGroups.${type}`)}
              count={count}
              label={groups ? t('search:jumpTo', { group, count }) : group}
              isCurrent={Boolean(groups) && type === currentType}
              onPress={() => onChoose(type)}
            />
          );
        })}
        {children}
      </ChipStrip>
    </View>
  );
});

/** It is disabled until its `count` is known. */
export function TypeChip({ title, count, label, isCurrent, onPress }) {
  const styles = useStyles();
  return (
    <Pressable
      label={label}
      aria-current={isCurrent}
      isDisabled={count === undefined}
      onPress={onPress}
      style={[styles.chip, isCurrent && styles.current]}
    >
      <Text variant="label" tone={isCurrent ? 'accent' : 'text'}>
        {count ?? '–'}
      </Text>
      <Text variant="caption" tone={isCurrent ? 'accent' : 'muted'}>
        {title}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colours }) => ({
  bar: { borderBottomWidth: 1, borderColor: colours.rule },
  chips: { gap: 0, paddingHorizontal: SPACE.xs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: colours.accent },
}));
