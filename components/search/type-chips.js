import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { ChipStrip } from '../ui/chip-strip';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

export function TypeChips({ groups, currentType, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <ChipStrip role="group" aria-label={t('search:groups')} tabIndex={groups ? -1 : 0} contentStyle={styles.chips}>
        {RESULT_TYPES.map((type) => {
          const count = groups?.[type].rows.length;
          const isCurrent = Boolean(groups) && type === currentType;
          const group = t(`common:groups.${type}`);
          return (
            <Pressable
              key={type}
              label={groups ? t('search:jumpTo', { group, count }) : group}
              isDisabled={!groups}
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
        })}
      </ChipStrip>
    </View>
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
