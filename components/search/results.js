import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TypeChips } from '../results/type-chips';
import { useTheme } from '../theme/theme-context';
import { EmptyState } from '../ui/empty-state';
import { useStableCallback } from '../ui/use-stable-callback';
import { layOutLines } from './lay-out-lines';
import { ResultLine } from './result-line';
import { ResultList } from './result-list';
import { useListPlace } from './use-list-place';
import { useListSize } from './use-list-size';
import { useResultActions } from './use-result-actions';

/** The pinned type chips over the list of groups. */
export const Results = memo(function Results({ opened, search }) {
  const { t } = useTranslation('search');
  const { groups, senses, hold } = search;
  const scale = useTheme().textScale * useWindowDimensions().fontScale;
  const { width, height, greatestHeight, measure } = useListSize();
  const hasSenses = senses.length > 1;
  const lines = useMemo(
    () => groups && layOutLines(groups, { width, scale, hasSenses }),
    [groups, width, scale, hasSenses],
  );
  const place = useListPlace(opened, search, lines);
  const jumpTo = useStableCallback(place.jumpTo);
  const actions = useResultActions(search);

  return (
    <>
      <TypeChips groups={groups} currentType={place.currentType} onChoose={jumpTo} />
      <View style={styles.body} onLayout={measure} onTouchStart={hold} onPointerDown={hold} onFocus={hold}>
        {lines ? (
          <ResultList
            key={place.opening}
            lines={lines}
            startOffset={place.offset}
            height={height}
            greatestHeight={greatestHeight}
            renderLine={(line) => <ResultLine line={line} search={search} scale={scale} actions={actions} />}
            onScrolledTo={place.follow}
          />
        ) : (
          !search.isLexiconBroken && <EmptyState title={t('searching')} />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({ body: { flex: 1 } });
