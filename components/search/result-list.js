import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../ui/list';
import { endOf, indexAt } from './lay-out-lines';

// Lines drawn ahead keep a fling from outrunning the list, but slow the next search, which must take them all down.
// So a list draws this far ahead only once it has been scrolled.
const FAR_AHEAD = { windowSize: 13, updateCellsBatchingPeriod: 0 };

const keyOf = (line, index) => (line.rows ? String(index) : `${line.kind}:${line.type}`);

const layoutOf = (lines, index) => ({ index, length: lines[index].height, offset: lines[index].offset });

/** The lines, `height` points of them in view, opened at `startOffset`. To open it elsewhere, give it a new key. */
export function ResultList({ lines, startOffset, height, greatestHeight, renderLine, onScrolledTo }) {
  const list = useRef(null);
  const [start] = useState({ offset: startOffset, index: indexAt(lines, startOffset) });
  const [hasSeenTop, setHasSeenTop] = useState(start.offset === 0);
  const [isScrolled, setIsScrolled] = useState(false);
  const lastGroupStart = lines.findLast(({ kind }) => kind === 'heading').offset;
  const lastGroupHeight = endOf(lines.at(-1)) - lastGroupStart;

  // The list would wait to be measured, and a browser would meanwhile paint the gap above its first line.
  useLayoutEffect(() => {
    if (start.offset > 0) list.current.scrollToOffset({ offset: start.offset, animated: false });
  }, [start]);

  function follow({ nativeEvent: { contentOffset } }) {
    // react-native-web repeats a scroll 100 ms later, and a list that has gone by then reads as being at its top.
    if (!list.current) return;
    // react-native-web draws nothing new at the very top for as long as it has an initial index.
    if (contentOffset.y <= 0) setHasSeenTop(true);
    if (Math.abs(contentOffset.y - start.offset) >= 1) setIsScrolled(true);
    onScrolledTo(contentOffset.y);
  }

  return (
    <List
      ref={list}
      testID="results"
      data={lines}
      keyExtractor={keyOf}
      getItemLayout={layoutOf}
      renderItem={({ item }) => renderLine(item)}
      initialScrollIndex={hasSeenTop ? undefined : start.index}
      initialNumToRender={Math.floor(indexAt(lines, start.offset + greatestHeight)) - Math.floor(start.index) + 1}
      {...(isScrolled && FAR_AHEAD)}
      // Without it, every line is rendered again whenever one is added.
      strictMode
      onScroll={follow}
      scrollEventThrottle={16}
      keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
      // Room for the last group to reach the top, so that its chip leads somewhere.
      ListFooterComponent={<View style={{ height: Math.max(0, height - lastGroupHeight) }} />}
      style={styles.list}
    />
  );
}

// A browser would otherwise scroll by itself to follow a line that has moved.
const styles = StyleSheet.create({ list: { overflowAnchor: 'none' } });
