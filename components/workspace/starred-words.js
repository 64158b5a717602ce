import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spellingOf, starredFor } from '../../api/store/browse.js';
import { favourites } from '../../api/store/favourites.js';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/text';
import { Panel } from './panel';
import { PlaceLine } from './place-line';
import { CloudWord, WordCloud } from './word-cloud';

/** The panel's view of the writer's favourites: this draft's words first, with their notes. */
export function StarredWords({ pen, draftId, rowCount, onChoose, onUndo, onMenu }) {
  const { t } = useTranslation('workspace');
  const all = useSelector(favourites.selectAll);
  const [filed, others] = useMemo(() => starredFor(all, draftId), [all, draftId]);

  function renderWord(favourite, index) {
    const group = t(index < filed.length ? 'starred.own' : 'starred.others');
    return (
      <Fragment key={favourite.id}>
        {index === filed.length && filed.length > 0 && (
          <>
            <View style={styles.lineBreak} />
            <Text aria-hidden variant="small" tone="muted" style={styles.divider}>
              {group}
            </Text>
          </>
        )}
        <CloudWord
          row={favourite}
          isStarred={index < filed.length}
          note={index < filed.length && favourite.note}
          label={[t('lookUp.insert', { word: spellingOf(favourite) }), group, favourite.note]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onChoose(favourite)}
          onLongPress={() => onMenu(favourite)}
        />
      </Fragment>
    );
  }

  return (
    <Panel testID="starred">
      {all.length > 0 && <PlaceLine pen={pen} onUndo={onUndo} />}
      <WordCloud
        isShort
        rowCount={rowCount}
        items={[...filed, ...others]}
        renderWord={renderWord}
        emptyText={t('starred.empty')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ lineBreak: { width: '100%' }, divider: { paddingLeft: SPACE.sm } });
