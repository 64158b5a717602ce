import { View } from 'react-native';
import { createStyles } from '../theme/theme-context';

/** The frame of either view of the editor's panel. */
export function Panel(props) {
  const styles = useStyles();
  return <View {...props} style={styles.panel} />;
}

const useStyles = createStyles(({ colours }) => ({
  panel: { flexShrink: 1, borderTopWidth: 1, borderColor: colours.outline, backgroundColor: colours.surface },
}));
