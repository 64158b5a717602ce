import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBackup } from '../backup/use-backup';
import { useLastBackupDate } from '../backup/use-last-backup-date';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

/** Says that drafts are on this device only, and when they were last put in a backup file. */
export function BackupNote() {
  const styles = useStyles();
  const { t } = useTranslation('workspace');
  const { exportFile, isBusy, outcome } = useBackup();
  const date = useLastBackupDate();

  return (
    <View style={styles.note}>
      <View style={styles.line}>
        <Text variant="small" tone="muted" style={styles.words}>
          {date ? t('backup.last', { date }) : t('backup.never')}
        </Text>
        <Button kind="plain" title={t('backup.save')} isDisabled={isBusy} onPress={exportFile} />
      </View>
      {outcome && <Notice {...outcome} />}
    </View>
  );
}

const useStyles = createStyles(({ colours, type }) => ({
  note: { borderBottomWidth: 1, borderColor: colours.rule },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 14 * type.small.fontSize, paddingVertical: SPACE.sm },
}));
