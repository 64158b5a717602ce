import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ONLINE_SOURCES } from '../../api/providers/sources.js';
import { spellingOf } from '../../api/store/browse.js';
import { openUpgrade, usePlan } from '../data/use-plan';
import { Button } from '../ui/button';
import { Link } from '../ui/link';
import { Text } from '../ui/text';
import { FavouriteDetails } from './favourite-details';
import { Meaning } from './meaning';
import { useDefinition } from './use-definition';
import { useWordSheet } from './word-sheet-context';
import { WordSound } from './word-sound';

export function WordDetail({ target }) {
  const { t } = useTranslation('word');
  const { word, sources, draftId, onSearch, cameFrom } = target;
  const { hasDefinitionExtras } = usePlan();
  const showSheet = useWordSheet();
  const { status, definition, isGuess, retry } = useDefinition(target);
  const nameOf = (sourceId) => ONLINE_SOURCES.find(({ id }) => id === sourceId)?.name ?? t('onDevice');

  const openRelated = (related) =>
    showSheet('detail', { ...related, fromQuery: word, draftId, onSearch, cameFrom: target });
  const openSynonym = ({ word, display, sense, partOfSpeech }) =>
    openRelated({ word, display, sense, partOfSpeech, type: 'synonym' });

  return (
    <>
      {cameFrom && (
        <Button
          kind="plain"
          icon="arrow-back"
          title={t('backTo', { word: spellingOf(cameFrom) })}
          onPress={() => showSheet('detail', cameFrom)}
          style={styles.flush}
        />
      )}
      <WordSound target={target} definition={definition} isGuess={isGuess} />
      <FavouriteDetails target={target} />

      {status === 'found' ? (
        <>
          {definition.headword && definition.headword !== word ? (
            <Text variant="quote">{t('formOf', { headword: definition.headword })}</Text>
          ) : null}
          {definition.meanings.map((meaning) => (
            <Meaning
              key={meaning.partOfSpeech}
              {...meaning}
              onSynonymPressed={openSynonym}
              onAntonymPressed={openRelated}
            />
          ))}
        </>
      ) : (
        <Text role="status" tone="muted">
          {t(`status.${status}`)}
        </Text>
      )}
      {status === 'failed' && <Button title={t('common:retry')} onPress={retry} style={styles.start} />}
      {status === 'found' && !hasDefinitionExtras && (
        <Button kind="plain" icon="lock-closed" title={t('moreOnPro')} onPress={openUpgrade} style={styles.flush} />
      )}

      <View>
        {sources && (
          <Text variant="small" tone="muted">
            {t('foundBy', { names: sources.map(nameOf).join(', ') })}
          </Text>
        )}
        {definition.credits.map(({ name, url, licence }) => (
          <Link key={name + url} url={url} title={licence ? t('credit', { name, licence }) : name} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  start: { alignSelf: 'flex-start' },
  flush: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
