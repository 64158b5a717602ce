import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/text';
import { ListenButton } from './listen-button';

/** How a word is said, with the sounds that match the query marked, and why it rhymes. */
export function WordSound({ target: { word, type, kind, fromQuery }, definition, isGuess }) {
  const { t } = useTranslation('word');
  const { phoneticParts, syllables, audioUrl } = definition;
  const facts = [
    type && t(`common:types.${type}`),
    syllables && t('common:syllables', { count: syllables }),
    isGuess && t('guess'),
  ];

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.facts}>
          {phoneticParts.length > 0 && (
            <Text variant="phonetic" testID="phonetic">
              {phoneticParts.map(({ text, isMatch }, index) =>
                isMatch ? (
                  <Text key={index} variant="phonetic" tone="accent" testID="matching-sounds" style={styles.match}>
                    {text}
                  </Text>
                ) : (
                  text
                ),
              )}
            </Text>
          )}
          <Text variant="small" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <ListenButton word={word} audioUrl={audioUrl} />
      </View>
      {kind && fromQuery ? <Text variant="small">{t(`kinds.${kind}`, { query: fromQuery })}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  facts: { flexGrow: 1, flexShrink: 1 },
  match: { textDecorationLine: 'underline' },
});
