import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { ChipStrip, useRevealedInStrip } from '../ui/chip-strip';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

/** A chip with its count for each group. `currentType` may be null. */
export const TypeChips = memo(function TypeChips({ groups, currentType, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <ChipStrip role="group" aria-label={t('search:groups')} tabIndex={groups ? -1 : 0} contentStyle={styles.chips}>
        {RESULT_TYPES.map((type) => (
          <TypeChip
            key={type}
            type={type}
            count={groups?.[type].rows.length}
            isCurrent={Boolean(groups) && type === currentType}
            onChoose={onChoose}
          />
        ))}
      </ChipStrip>
    </View>
  );
});

const TypeChip = memo(function TypeChip({ type, count, isCurrent, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const group = t(`common:groups.${type}`);
  const isWaiting = count === undefined;
  const ref = useRevealedInStrip(isCurrent);
  return (
    <Pressable
      ref={ref}
      label={isWaiting ? group : t('search:jumpTo', { group, count })}
      aria-current={isCurrent}
      isDisabled={isWaiting}
      onPress={() => onChoose(type)}
      style={[styles.chip, isCurrent && styles.current]}
    >
      <Text variant="label" tone={isCurrent ? 'accent' : 'text'}>
        {count ?? '–'}
      </Text>
      <Text variant="caption" tone={isCurrent ? 'accent' : 'muted'}>
        {t(`common:shortGroups.${type}`)}
      </Text>
    </Pressable>
  );
});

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
