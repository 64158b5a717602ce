import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackupSection } from '../backup/backup-section';
import { LANGUAGE_NAMES } from '../i18n/languages';
import { ActionRow } from '../ui/action-row';
import { ChoiceGroup } from '../ui/choice-group';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';
import { useAttribution } from '../word/use-copy';
import { AccentSection } from './accent-section';
import { BackgroundSection } from './background-section';
import { LookSections } from './look-sections';
import { PlanSection } from './plan-section';
import { SourcesSection } from './sources-section';
import { useSettingState } from '../data/use-setting';

const PREVIEW_WORD = 'night';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const [language, setLanguage] = useSettingState('uiLanguage');
  const [showExplicit, setShowExplicit] = useSettingState('showExplicit');
  const attribute = useAttribution();

  return (
    <Screen title={t('common:tabs.settings')} isScrolling>
      <PlanSection />
      <Section title={t('language.title')}>
        <ChoiceGroup
          label={t('language.title')}
          value={language}
          options={[
            { value: null, title: t('language.system') },
            ...Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({ value, title })),
          ]}
          onChange={setLanguage}
        />
        <Text variant="small" tone="muted">
          {t('language.hint')}
        </Text>
      </Section>
      <AccentSection />
      <LookSections />
      <BackgroundSection />
      <Section title={t('copying.title')}>
        <Text variant="small" tone="muted">
          {t('copying.hint')}
        </Text>
        <Text variant="quote">{attribute(PREVIEW_WORD)}</Text>
      </Section>
      <Section title={t('explicit.title')}>
        <SwitchRow
          label={t('explicit.show')}
          hint={t('explicit.hint')}
          isOn={showExplicit}
          onChange={setShowExplicit}
        />
      </Section>
      <SourcesSection />
      <BackupSection />
      <ActionRow icon="information-circle-outline" title={t('about.open')} onPress={() => router.navigate('/about')} />
    </Screen>
  );
}
