import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSetAsideCount } from '../../api/store/status.js';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useBackup } from './use-backup';
import { useLastBackupDate } from './use-last-backup-date';

export function BackupSection() {
  const { t } = useTranslation('backup');
  const setAsideCount = useSelector(selectSetAsideCount);
  const { exportFile, importFile, isBusy, outcome } = useBackup();
  const date = useLastBackupDate();

  return (
    <Section title={t('title')}>
      <Text variant="small" tone="muted">
        {t('hint')}
      </Text>
      <Text>{date ? t('last', { date }) : t('never')}</Text>
      <View style={styles.buttons}>
        <Button icon="share-outline" title={t('export')} isDisabled={isBusy} onPress={exportFile} />
        <Button icon="download-outline" title={t('import')} isDisabled={isBusy} onPress={importFile} />
      </View>
      {outcome && <Notice {...outcome} />}
      {setAsideCount > 0 && <Notice isError message={t('setAside', { count: setAsideCount })} />}
    </Section>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm } });
