import { useTranslation } from 'react-i18next';
import { ACCENTS } from '../../api/lexicon/accents.js';
import { useAccent } from '../data/use-accent';
import { ChoiceGroup } from '../ui/choice-group';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export function AccentSection() {
  const { t } = useTranslation('settings');
  const [accent, setAccent] = useAccent();
  const options = ACCENTS.map((value) => ({ value, title: t(`englishAccent.${value}`) }));
  return (
    <Section title={t('englishAccent.title')}>
      <ChoiceGroup label={t('englishAccent.title')} value={accent} options={options} onChange={setAccent} />
      <Text variant="small" tone="muted">
        {t('englishAccent.hint')}
      </Text>
    </Section>
  );
}
