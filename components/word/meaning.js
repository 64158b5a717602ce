import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spellingOf } from '../../api/store/browse.js';
import { SPACE } from '../theme/tokens';
import { Pressable } from '../ui/pressable';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

/** The senses of one part of speech, with whatever extras the plan left on them. */
export function Meaning({ partOfSpeech, definitions, synonyms, antonyms, onSynonymPressed, onAntonymPressed }) {
  const { t } = useTranslation('word');
  return (
    <Section title={t(`partsOfSpeech.${partOfSpeech}`, { defaultValue: partOfSpeech })} level={3}>
      {definitions.map(({ text, example, lemma }, index) => (
        <View key={index} testID="definition" style={styles.sense}>
          <Text variant="prose" tone="muted">
            {index + 1}
          </Text>
          <View style={styles.words}>
            <Text variant="prose" lang="en">
              {lemma ? <Text variant="quote" tone="muted">{`${lemma}: `}</Text> : null}
              {text}
            </Text>
            {example ? (
              <Text variant="quote" tone="muted" lang="en">
                {example}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
      <RelatedWords label={t('synonyms')} rows={synonyms} onPressed={onSynonymPressed} />
      <RelatedWords label={t('antonyms')} rows={antonyms} onPressed={onAntonymPressed} />
    </Section>
  );
}

function RelatedWords({ label, rows, onPressed }) {
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={label} style={styles.related}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {rows.map((row) => (
        <Pressable key={row.word} label={spellingOf(row)} onPress={() => onPressed(row)} style={styles.link}>
          <Text variant="prose" tone="accent" lang="en">
            {spellingOf(row)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sense: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
  related: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  link: { alignItems: 'center' },
});
