import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answerCrash, checkForCrash } from '../../api/device/crash-reports';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

// A report that cannot be read, sent or deleted stays on the device, and the next launch asks again.
const ignore = () => {};

/** Asks, at the launch after a crash, whether its report may be sent. Anything but a yes deletes it. */
export function CrashConsent() {
  const { t } = useTranslation('crash');
  const [isAsking, setIsAsking] = useState(false);

  useEffect(() => {
    checkForCrash().then(setIsAsking, ignore);
  }, []);

  const answer = useCallback((shouldSend) => {
    setIsAsking(false);
    answerCrash(shouldSend).catch(ignore);
  }, []);
  const decline = useCallback(() => answer(false), [answer]);

  if (!isAsking) return null;
  const footer = (
    <>
      <Button title={t('decline')} onPress={decline} />
      <Button kind="primary" title={t('send')} onPress={() => answer(true)} />
    </>
  );
  return (
    <Sheet title={t('ask')} footer={footer} onClose={decline}>
      <Text>{t('crashed')}</Text>
      <Text tone="muted">{t('contents')}</Text>
    </Sheet>
  );
}
