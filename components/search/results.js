import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { useTheme } from '../theme/theme-context';
import { PAGE_WIDTH } from '../theme/tokens';
import { useStableCallback } from '../ui/use-stable-callback';
import { LineWindow } from './line-window';
import { ResultLine } from './result-line';
import { layOutLines } from './result-lines';
import { TypeChips } from './type-chips';
import { useResultActions } from './use-result-actions';

/**
 * The pinned type chips over the list of groups, or over `children` until there are groups.
 * A new run starts at the top. Any other new `view`, such as another sort, starts at the group being read.
 */
export function Results({ query, groups, runId, view, onTouched, children }) {
  const { width, fontScale } = useWindowDimensions();
  const scale = useTheme().textScale * fontScale;
  const actions = useResultActions(query);
  const [position, setPosition] = useState(null);
  const [start, setStart] = useState(null);
  const currentType = position?.runId === runId ? position.type : RESULT_TYPES[0];

  const lines = useMemo(
    () => groups && layOutLines(groups, { width: Math.min(width, PAGE_WIDTH), scale }),
    [groups, width, scale],
  );
  const startAt = (type) => setStart({ view, offset: lines.find((line) => line.type === type).offset });
  if (lines && start?.view !== view) startAt(currentType);

  function moveTo({ type }) {
    onTouched();
    if (type !== currentType) setPosition({ runId, type });
  }

  const jumpTo = useStableCallback((type) => {
    moveTo({ type });
    startAt(type);
  });
  // The words are what the writer waits for, so the chips' counts follow them.
  const counted = useDeferredValue(groups);

  return (
    <>
      <TypeChips groups={counted} currentType={currentType} onChoose={jumpTo} />
      <View style={styles.body} onTouchStart={onTouched} onPointerDown={onTouched} onFocus={onTouched}>
        {lines ? (
          <LineWindow
            lines={lines}
            start={start}
            renderLine={(line, key) => <ResultLine key={key} line={line} scale={scale} actions={actions} />}
            onScrolledTo={moveTo}
          />
        ) : (
          children
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
