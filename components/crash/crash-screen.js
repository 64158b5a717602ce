import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canReportCrashes, reportError } from '../../api/device/crash-reports';
import { SavingNotice } from '../saved/saving-notice';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

export function CrashScreen({ error, onCarryOn }) {
  const { t } = useTranslation('crash');
  const navigation = useNavigation();
  useAnnouncement(t('title'));

  // Forgets the open screens, or the one that failed would open again. The same key keeps the providers mounted.
  function startAtSearch() {
    const state = navigation.getState();
    navigation.reset({ ...state, routes: state.routes.map(({ key, name }) => ({ key, name })) });
    onCarryOn();
  }

  return (
    <Screen title={t('title')} isScrolling>
      <Text role="alert">{t('message')}</Text>
      <SavingNotice />
      <Button kind="primary" title={t('carryOn')} onPress={startAtSearch} />
      {canReportCrashes() && <ReportOffer error={error} />}
    </Screen>
  );
}

function ReportOffer({ error }) {
  const { t } = useTranslation('crash');
  const [status, setStatus] = useState('idle');

  function send() {
    setStatus('sending');
    reportError(error).then(
      () => setStatus('queued'),
      () => setStatus('failed'),
    );
  }

  return (
    <Section title={t('ask')}>
      <Text tone="muted">{t('contents')}</Text>
      {status !== 'queued' && <Button title={t('send')} isDisabled={status === 'sending'} onPress={send} />}
      {status === 'queued' && <Notice message={t('queued')} />}
      {status === 'failed' && <Notice isError message={t('failed')} />}
    </Section>
  );
}
