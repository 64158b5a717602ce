import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ONLINE_SOURCES } from '../../api/providers/sources.js';
import { ActionRow } from '../ui/action-row';
import { Link } from '../ui/link';
import { goBack, Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { PrivacySection } from './privacy-section';
import { reflow } from './reflow';

const NOTICES = require('../../assets/lexicon/notices.json');

const WIKTIONARY_LICENCES = [
  { title: 'CC BY-SA 4.0', url: 'https://creativecommons.org/licenses/by-sa/4.0/' },
  { title: 'CC BY-SA 3.0', url: 'https://creativecommons.org/licenses/by-sa/3.0/' },
];

export function AboutScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('about.title')} onBack={goBack} isScrolling>
      <Text tone="muted">{t('about.version', { version: Constants.expoConfig?.version })}</Text>
      <PrivacySection />
      <Section title={t('sources.title')}>
        <Text>{t('about.services')}</Text>
        <View>
          {ONLINE_SOURCES.map(({ id, name, homepage }) => (
            <Link key={id} title={name} url={homepage} />
          ))}
          {WIKTIONARY_LICENCES.map((licence) => (
            <Link key={licence.url} {...licence} />
          ))}
        </View>
      </Section>
      <Section title={t('about.licences')}>
        <View>
          {NOTICES.map((notice) => (
            <LicenceNotice key={notice.name} {...notice} />
          ))}
        </View>
      </Section>
    </Screen>
  );
}

function LicenceNotice({ name, licence, text }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon={isOpen ? 'chevron-down' : 'chevron-forward'}
        title={t('word:credit', { name, licence })}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Text variant="small" tone="muted" lang="en" selectable>
          {reflow(text)}
        </Text>
      )}
    </>
  );
}
