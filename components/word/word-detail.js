import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ONLINE_SOURCES } from '../../api/providers/sources.js';
import { openUpgrade, usePlan } from '../data/use-plan';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { Link } from '../ui/link';
import { Text } from '../ui/text';
import { ListenButton } from './listen-button';
import { Meaning } from './meaning';
import { useDefinition } from './use-definition';

export function WordDetail({ target: { word, type, syllables, sources } }) {
  const { t } = useTranslation('word');
  const { hasDefinitionExtras } = usePlan();
  const { status, definition, isGuess, retry } = useDefinition(word);
  const facts = [t(`common:types.${type}`), syllables && t('common:syllables', { count: syllables })];
  const nameOf = (sourceId) => ONLINE_SOURCES.find(({ id }) => id === sourceId)?.name ?? t('onDevice');

  return (
    <>
      <View style={styles.sound}>
        <View style={styles.facts}>
          {definition?.phonetic ? <Text variant="phonetic">{definition.phonetic}</Text> : null}
          <Text variant="small" tone="muted">
            {[...facts, isGuess && t('guess')].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <ListenButton word={word} audioUrl={definition?.audioUrl} />
      </View>

      {status === 'found' ? (
        <>
          {definition.headword && definition.headword !== word ? (
            <Text variant="quote">{t('formOf', { headword: definition.headword })}</Text>
          ) : null}
          {definition.meanings.map((meaning, index) => (
            <Meaning key={index} {...meaning} />
          ))}
        </>
      ) : (
        <Text role="status" tone="muted">
          {t(`status.${status}`)}
        </Text>
      )}
      {status === 'failed' && <Button title={t('common:retry')} onPress={retry} style={styles.start} />}
      {status === 'found' && !hasDefinitionExtras && (
        <Button kind="plain" icon="lock-closed" title={t('moreOnPro')} onPress={openUpgrade} style={styles.more} />
      )}

      <View>
        {sources && (
          <Text variant="small" tone="muted">
            {t('foundBy', { names: sources.map(nameOf).join(', ') })}
          </Text>
        )}
        {definition?.credits?.map(({ name, url, licence }) => (
          <Link key={name + url} url={url} title={licence ? t('credit', { name, licence }) : name} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sound: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  facts: { flexGrow: 1, flexShrink: 1 },
  start: { alignSelf: 'flex-start' },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
