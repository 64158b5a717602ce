import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/theme-context';
import { RADIUS, SPACE } from '../theme/tokens';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { UnlockContext } from './unlock-context';

/** A small control inside a full-size target. A locked chip shows a lock and opens Upgrade. */
export function Chip({
  title,
  label = title,
  icon,
  trailingIcon,
  lang,
  leading,
  isSelected,
  isLocked,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const unlock = useContext(UnlockContext);
  const tone = isSelected ? 'onAccent' : 'text';
  return (
    <Pressable
      label={isLocked ? t('common:locked', { label }) : label}
      onPress={isLocked ? unlock : onPress}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="small" tone={tone} lang={lang} style={styles.title}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
        {isLocked && <Icon name="lock-closed" size={12} tone="muted" />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colours }) => ({
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  selected: { backgroundColor: colours.accent, borderColor: colours.accent },
  title: { flexShrink: 1 },
}));
