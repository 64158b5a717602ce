import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Link } from '../ui/link';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

const PARAGRAPHS = ['device', 'words', 'store', 'crashes', 'deletion'];

export function PrivacySection() {
  const { t } = useTranslation('settings');
  // Only a production build is sure to have these.
  const developer = process.env.EXPO_PUBLIC_DEVELOPER;
  const contact = process.env.EXPO_PUBLIC_CONTACT;
  const policyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;
  return (
    <Section title={t('about.privacy.title')}>
      {PARAGRAPHS.map((paragraph) => (
        <Text key={paragraph}>{t(`about.privacy.${paragraph}`)}</Text>
      ))}
      <View>
        {developer ? <Text>{t('about.privacy.developer', { developer })}</Text> : null}
        {contact ? <Text selectable>{t('about.privacy.contact', { contact })}</Text> : null}
        {policyUrl ? <Link title={t('about.privacy.policy')} url={policyUrl} /> : null}
      </View>
    </Section>
  );
}
