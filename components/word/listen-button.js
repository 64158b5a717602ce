import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sayWord } from '../../api/device/audio';
import { useAccent } from '../data/use-accent';
import { usePlan } from '../data/use-plan';
import { Chip } from '../ui/chip';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

export function ListenButton({ word, audioUrl }) {
  const { t } = useTranslation('word');
  const { hasDefinitionExtras } = usePlan();
  const [accent] = useAccent();
  const stop = useRef(null);
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed && t('noAudio'));
  useEffect(() => () => stop.current?.(), []);

  function listen() {
    stop.current?.();
    setHasFailed(false);
    stop.current = sayWord({ word, accent, audioUrl, onFailure: () => setHasFailed(true) });
  }

  return (
    <>
      <Chip icon="volume-medium-outline" title={t('listen')} isLocked={!hasDefinitionExtras} onPress={listen} />
      {hasFailed && (
        <Text role="alert" variant="small" tone="danger">
          {t('noAudio')}
        </Text>
      )}
    </>
  );
}
