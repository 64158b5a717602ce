import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/text';

export function ListHeading({ children }) {
  const styles = useStyles();
  return (
    <Text variant="label" level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ colours }) => ({
  heading: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
}));
