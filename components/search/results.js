import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TypeChips } from '../results/type-chips';
import { useTheme } from '../theme/theme-context';
import { PAGE_WIDTH } from '../theme/tokens';
import { EmptyState } from '../ui/empty-state';
import { useStableCallback } from '../ui/use-stable-callback';
import { layOutLines } from './lay-out-lines';
import { ResultLine } from './result-line';
import { ResultList } from './result-list';
import { useListPlace } from './use-list-place';
import { useResultActions } from './use-result-actions';
import { Welcome } from './welcome';

/** The pinned type chips over the list of groups. */
export const Results = memo(function Results({ opened, search }) {
  const { groups, senses, hold } = search;
  const window = useWindowDimensions();
  const scale = useTheme().textScale * window.fontScale;
  const [{ width, height }, setSize] = useState({ width: Math.min(window.width, PAGE_WIDTH), height: window.height });
  const hasSenses = senses.length > 1;
  const lines = useMemo(
    () => groups && layOutLines(groups, { width, scale, hasSenses }),
    [groups, width, scale, hasSenses],
  );
  const place = useListPlace(opened, search, lines);
  const jumpTo = useStableCallback(place.jumpTo);
  const actions = useResultActions(search);

  function measure({ nativeEvent: { layout } }) {
    // In a browser, a screen that is covered has no size.
    if (layout.height > 0) setSize(layout);
  }

  return (
    <>
      {search.query && <TypeChips groups={groups} currentType={place.currentType} onChoose={jumpTo} />}
      <View style={styles.body} onLayout={measure} onTouchStart={hold} onPointerDown={hold} onFocus={hold}>
        {lines ? (
          <ResultList
            key={place.opening}
            lines={lines}
            startOffset={place.offset}
            height={height}
            renderLine={(line) => <ResultLine line={line} search={search} scale={scale} actions={actions} />}
            onScrolledTo={place.follow}
          />
        ) : (
          <NoGroups {...search} />
        )}
      </View>
    </>
  );
});

function NoGroups({ query, isLexiconBroken }) {
  const { t } = useTranslation('search');
  if (!query) return <Welcome />;
  return isLexiconBroken ? null : <EmptyState title={t('searching')} />;
}

const styles = StyleSheet.create({ body: { flex: 1 } });
