import { View } from 'react-native';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Text } from './text';

/** A ruled heading with what belongs under it. */
export function Section({ title, level = 2, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="label" level={level} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  section: { gap: SPACE.sm },
  title: { paddingBottom: SPACE.xs, borderBottomWidth: 1, borderColor: colours.rule },
}));
