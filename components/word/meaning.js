import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

/** The senses of one part of speech, with whatever extras the plan left on them. */
export function Meaning({ partOfSpeech, definitions, synonyms, antonyms }) {
  const { t } = useTranslation('word');
  return (
    <Section title={t(`partsOfSpeech.${partOfSpeech}`, { defaultValue: partOfSpeech })} level={3}>
      {definitions.map(({ text, example }, index) => (
        <View key={index} testID="definition" style={styles.sense}>
          <Text variant="prose" tone="muted">
            {index + 1}
          </Text>
          <View style={styles.words}>
            <Text variant="prose">{text}</Text>
            {example ? (
              <Text variant="quote" tone="muted">
                {example}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
      <Related label={t('synonyms')} words={synonyms} />
      <Related label={t('antonyms')} words={antonyms} />
    </Section>
  );
}

function Related({ label, words }) {
  if (!words?.length) return null;
  return (
    <Text variant="prose">
      <Text variant="small" tone="muted">{`${label}  `}</Text>
      {words.join(', ')}
    </Text>
  );
}

const styles = StyleSheet.create({ sense: { flexDirection: 'row', gap: SPACE.md }, words: { flex: 1 } });
