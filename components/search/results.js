import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { useTheme } from '../theme/theme-context';
import { PAGE_WIDTH } from '../theme/tokens';
import { List } from '../ui/list';
import { useAfterPaint } from '../ui/use-after-paint';
import { ResultLine } from './result-line';
import { layOutLines } from './result-lines';
import { TypeChips } from './type-chips';
import { useResultActions } from './use-result-actions';

const TYPICAL_CONTROLS_HEIGHT = 200;

const keyOfLine = (_line, index) => String(index);
const layoutOfLine = (lines, index) => ({ length: lines[index].height, offset: lines[index].offset, index });
const offsetOfGroup = (lines, type) => lines.find((line) => line.type === type).offset;

/**
 * The pinned type chips over the list of groups, or over `children` until there are groups.
 * A new run starts at the top. Any other new `view`, such as another sort, starts at the group being read.
 */
export function Results({ query, groups, runId, view, onTouched, children }) {
  const list = useRef(null);
  const { width, height, fontScale } = useWindowDimensions();
  const scale = useTheme().textScale * fontScale;
  const actions = useResultActions(query);
  const [position, setPosition] = useState(null);
  const currentType = position?.runId === runId ? position.type : RESULT_TYPES[0];

  const lines = useMemo(
    () => groups && layOutLines(groups, { width: Math.min(width, PAGE_WIDTH), scale }),
    [groups, width, scale],
  );

  // A new view draws the lines on screen first, and the rest after they are painted.
  const isNewView = useAfterPaint(view) !== view;
  const startOffset = lines && isNewView ? offsetOfGroup(lines, currentType) : null;
  const drawnLines =
    startOffset === null
      ? lines
      : lines.filter(({ offset }) => offset < startOffset + height - TYPICAL_CONTROLS_HEIGHT);

  const scrolled = useRef({ offset: 0, isByApp: false });
  const scrollTo = useCallback((offset) => {
    if (offset === scrolled.current.offset) return;
    scrolled.current.isByApp = true;
    list.current.scrollToOffset({ offset, animated: false });
  }, []);

  useLayoutEffect(() => {
    if (startOffset !== null) scrollTo(startOffset);
  }, [view, startOffset, scrollTo]);

  function jumpTo(type) {
    onTouched();
    setPosition({ runId, type });
    scrollTo(offsetOfGroup(lines, type));
  }

  function followScroll({ nativeEvent: { contentOffset } }) {
    const isByWriter = !scrolled.current.isByApp && contentOffset.y !== scrolled.current.offset;
    scrolled.current = { offset: contentOffset.y, isByApp: false };
    if (!isByWriter) return;
    onTouched();
    const type = lines.find((line) => line.offset + line.height > contentOffset.y + 1)?.type;
    if (type && type !== currentType) setPosition({ runId, type });
  }

  const renderLine = useCallback(
    ({ item }) => <ResultLine line={item} scale={scale} actions={actions} />,
    [scale, actions],
  );

  return (
    <>
      <TypeChips groups={groups} currentType={currentType} onChoose={jumpTo} />
      <View style={styles.body} onTouchStart={onTouched} onPointerDown={onTouched} onFocus={onTouched}>
        {lines ? (
          <List
            ref={list}
            testID="results"
            data={drawnLines}
            renderItem={renderLine}
            keyExtractor={keyOfLine}
            getItemLayout={layoutOfLine}
            initialNumToRender={15}
            onScroll={followScroll}
          />
        ) : (
          children
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
