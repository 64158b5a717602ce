import { useTranslation } from 'react-i18next';
import { ONLINE_SOURCES } from '../../api/providers/sources.js';
import { useSourceStatus } from '../data/use-source-status';
import { Section } from '../ui/section';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';
import { useSettingState } from '../data/use-setting';

export function SourcesSection() {
  const { t } = useTranslation('settings');
  const [sourcesOff, setSourcesOff] = useSettingState('sourcesOff');
  const { isDatamuseKeyNeeded } = useSourceStatus();
  return (
    <Section title={t('sources.title')}>
      <Text variant="small" tone="muted">
        {t('sources.hint')}
      </Text>
      {ONLINE_SOURCES.map(({ id, name }) => (
        <SwitchRow
          key={id}
          label={name}
          hint={t(id === 'datamuse' && isDatamuseKeyNeeded ? 'sources.needsKey' : `sources.gives.${id}`)}
          isOn={!sourcesOff.includes(id)}
          onChange={(isOn) => setSourcesOff(isOn ? sourcesOff.filter((off) => off !== id) : [...sourcesOff, id])}
        />
      ))}
    </Section>
  );
}
