import { View } from 'react-native';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** A slim, announced message that stays while its cause lasts. `action` is `{ title, onPress }`. */
export function Notice({ message, icon = 'information-circle-outline', isError, action, style }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, style]}>
      <View style={styles.words}>
        <Icon name={icon} size={16} tone={isError ? 'danger' : 'muted'} />
        <Text role="alert" variant="small" tone={isError ? 'danger' : 'text'} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  message: { flexShrink: 1, paddingVertical: SPACE.sm },
}));
