import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { useTheme } from '../theme/theme-context';
import { PAGE_WIDTH } from '../theme/tokens';
import { List } from '../ui/list';
import { ResultLine } from './result-line';
import { layOutLines } from './result-lines';
import { TypeChips } from './type-chips';
import { useResultActions } from './use-result-actions';

const keyOfLine = (_line, index) => String(index);
const layoutOfLine = (lines, index) => ({ length: lines[index].height, offset: lines[index].offset, index });

/** The pinned type chips over the list of groups, or over `children` until there are groups. */
export function Results({ query, groups, listKey, onTouched, children }) {
  const list = useRef(null);
  const { width, fontScale } = useWindowDimensions();
  const scale = useTheme().textScale * fontScale;
  const actions = useResultActions(query);
  const [position, setPosition] = useState(null);
  const jumpedTo = useRef(null);

  const lines = useMemo(
    () => groups && layOutLines(groups, { width: Math.min(width, PAGE_WIDTH), scale }),
    [groups, width, scale],
  );
  const currentType = position?.listKey === listKey ? position.type : RESULT_TYPES[0];
  const renderLine = useCallback(
    ({ item }) => <ResultLine line={item} scale={scale} actions={actions} />,
    [scale, actions],
  );

  function jumpTo(type) {
    onTouched();
    jumpedTo.current = type;
    setPosition({ listKey, type });
    list.current.scrollToOffset({ offset: lines.find((line) => line.type === type).offset, animated: false });
  }

  function followScroll({ nativeEvent: { contentOffset } }) {
    onTouched();
    // The last groups cannot scroll to the top, so a jump keeps its own chip lit.
    const type = jumpedTo.current ?? lines.find((line) => line.offset + line.height > contentOffset.y + 1)?.type;
    jumpedTo.current = null;
    if (type && type !== currentType) setPosition({ listKey, type });
  }

  return (
    <>
      <TypeChips groups={groups} currentType={currentType} onChoose={jumpTo} />
      <View style={styles.body} onTouchStart={onTouched} onPointerDown={onTouched} onFocus={onTouched}>
        {lines ? (
          <List
            key={listKey}
            ref={list}
            testID="results"
            data={lines}
            renderItem={renderLine}
            keyExtractor={keyOfLine}
            getItemLayout={layoutOfLine}
            initialNumToRender={14}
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
