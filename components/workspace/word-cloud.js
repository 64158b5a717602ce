import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spellingOf } from '../../api/store/browse.js';
import { IN_ENGLISH } from '../results/rows';
import { SPACE, TARGET } from '../theme/tokens';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { Icon } from '../ui/icon';

// Enough to fill the panel twice over on the widest page.
const BATCH = 48;

/**
 * The panel's words, drawn a batch at a time as they are scrolled to. `renderWord` draws one of `items`. The children
 * lie above them and scroll away.
 */
export function WordCloud({ items, renderWord, emptyText, isShort, onTouch, children }) {
  const [count, setCount] = useState(BATCH);

  function drawAhead({ nativeEvent: { contentOffset, contentSize } }) {
    onTouch?.();
    if (count < items.length && contentSize.height - contentOffset.y < 6 * TARGET) setCount(count + BATCH);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={100}
      onScroll={drawAhead}
      style={[styles.scroller, !isShort && styles.full]}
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

export function CloudWord({ row, isStarred, ...pressable }) {
  return (
    <Pressable {...IN_ENGLISH} {...pressable} style={styles.word}>
      <Text variant="word">{spellingOf(row)}</Text>
      {isStarred && <Icon name="star" size={9} tone="accent" style={styles.star} />}
    </Pressable>
  );
}

// The half row shows that there is more to scroll to.
const HEIGHT = 2.6 * TARGET;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1, minHeight: TARGET, maxHeight: HEIGHT },
  full: { height: HEIGHT },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  word: { maxWidth: '100%', paddingHorizontal: SPACE.sm },
  // Out of the flow, so that starring a word moves none of the others.
  star: { position: 'absolute', top: SPACE.sm, right: -1 },
  none: { padding: SPACE.sm },
});
