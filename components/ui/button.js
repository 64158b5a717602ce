import { createStyles } from '../theme/theme-context';
import { RADIUS, SPACE } from '../theme/tokens';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const TONES = { primary: 'onAccent', secondary: 'accent', plain: 'accent', danger: 'danger' };

/** `title` is shown, and is also what screen readers say unless `label` says more. */
export function Button({ title, label = title, icon, kind = 'secondary', style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable label={label} {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} size={18} tone={TONES[kind]} />}
      <Text variant="label" tone={TONES[kind]} style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colours }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colours.accent },
  secondary: { borderWidth: 1, borderColor: colours.outline },
  plain: { paddingHorizontal: SPACE.sm },
  danger: { borderWidth: 1, borderColor: colours.danger },
}));
