import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spellingOf } from '../../api/store/browse.js';
import { IN_ENGLISH } from '../results/rows';
import { SPACE, TARGET } from '../theme/tokens';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { Icon } from '../ui/icon';

// Enough to overfill the tallest panel on the widest page.
const BATCH = 48;

/**
 * The panel's words, drawn a batch at a time as they are scrolled to. `renderWord` draws one of `items`. The children
 * lie above them and scroll away. It shows `rowCount` rows, and if it `isShort` only those that it fills.
 */
export function WordCloud({ items, renderWord, emptyText, rowCount, isShort, onTouch, children }) {
  const [count, setCount] = useState(BATCH);
  // The half row shows that there is more to scroll to.
  const height = (rowCount + 0.5) * TARGET;

  function drawAhead({ nativeEvent: { contentOffset, contentSize } }) {
    onTouch?.();
    if (count < items.length && contentSize.height - contentOffset.y < 2 * height) setCount(count + BATCH);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={100}
      onScroll={drawAhead}
      style={[styles.scroller, isShort ? { maxHeight: height } : { height }]}
    >
      {children}
      <View style={styles.words}>
        {items.slice(0, count).map(renderWord)}
        {items.length === 0 && (
          <Text tone="muted" style={styles.none}>
            {emptyText}
          </Text>
        )}
      </View>
    </ScrollView>
  );
}

export function CloudWord({ row, isStarred, note, ...pressable }) {
  return (
    <Pressable {...IN_ENGLISH} {...pressable} style={styles.word}>
      <View style={styles.spelling}>
        <Text variant="word">{spellingOf(row)}</Text>
        {isStarred && <Icon name="star" size={9} tone="accent" style={styles.star} />}
      </View>
      {note ? (
        <Text variant="small" tone="muted" numberOfLines={2} style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1, minHeight: TARGET },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  word: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.md,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
  },
  spelling: { maxWidth: '100%' },
  note: { flexShrink: 1 },
  // Out of the flow, so that starring a word moves none of the others.
  star: { position: 'absolute', top: 0, right: -9 },
  none: { padding: SPACE.sm },
});
