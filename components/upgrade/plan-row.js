import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

export function PlanRow({ planId, price, trial, isChosen, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation('upgrade');
  const name = t(`plans.${planId}.name`);
  const cost = t(`plans.${planId}.cost`, { price });
  const freePeriod = trial && t(`trial.${trial.unit}`, { count: trial.count });

  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      label={[name, freePeriod, cost].filter(Boolean).join(', ')}
      {...props}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={22} tone={isChosen ? 'accent' : 'muted'} />
      <View style={styles.words}>
        <View style={styles.part}>
          <Text variant="word">{name}</Text>
          {freePeriod ? (
            <Text variant="small" tone="muted">
              {freePeriod}
            </Text>
          ) : null}
        </View>
        <Text variant="label" style={styles.part}>
          {cost}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 60,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  chosen: { backgroundColor: colours.tint },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  part: { maxWidth: '100%' },
}));
