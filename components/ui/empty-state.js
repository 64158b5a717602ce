import { View } from 'react-native';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Text } from './text';

/** A note in the notebook's margin: what is missing and what to do next. Buttons go in as children. */
export function EmptyState({ title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Text variant="subtitle">{title}</Text>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  note: {
    alignItems: 'flex-start',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xl,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderLeftWidth: 1,
    borderColor: colours.margin,
  },
}));
