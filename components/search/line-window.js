import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import sumBy from 'lodash/sumBy';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { afterPaint, useAfterPaint } from '../ui/use-after-paint';

const ROOM_FOR_NOTICES = 96;
const REDRAW_AFTER_POINTS = 120;

const indexAt = (lines, offset) => Math.max(0, sortedLastIndexBy(lines, { offset }, 'offset') - 1);

/** The slots that hold lines from a screen above `top` to a screen below the viewport. Slot n shows line n + shift. */
function slotsOf({ lines, top, shift }, viewport) {
  const indexes = range(indexAt(lines, top - viewport), indexAt(lines, top + 2 * viewport) + 1);
  return indexes.map((index) => ({ key: index - shift, line: lines[index] }));
}

/** The slots to draw and where they start, with only the lines down to `depth` points below `top` brought up to date. */
function drawnSlotsOf(place, viewport, depth) {
  if (depth === Infinity) {
    const slots = slotsOf(place, viewport);
    return { slots, offset: slots[0].line.offset };
  }
  const { lines, top, shift, before } = place;
  const first = indexAt(lines, top);
  const fresh = lines
    .slice(first, indexAt(lines, top + depth - 1) + 1)
    .map((line, at) => ({ key: first + at - shift, line }));
  const stale = before ? slotsOf(before, viewport) : [];
  const above = stale.filter(({ key }) => key < fresh[0].key);
  const below = stale.filter(({ key }) => key > fresh.at(-1).key && key + shift < lines.length);
  return { slots: [...above, ...fresh, ...below], offset: lines[first].offset - sumBy(above, 'line.height') };
}

/** How far below the top a new `start` is drawn: half the screen, the whole in the next frame, and then everything. */
function useDrawnDepth(start, viewport) {
  const [begun, setBegun] = useState(null);
  useEffect(() => afterPaint(() => setBegun(start)), [start]);
  if (useAfterPaint(begun) === start) return Infinity;
  return begun === start ? viewport : viewport / 2;
}

/**
 * Scrolls `{ offset, height }` lines, with three screens of them mounted in reading order. A new `start` (`{ offset }`)
 * goes there by refilling the lines that are already mounted, from the top of the screen down. FlatList would unmount
 * and remount them, which takes twice as long, and FlashList's recycling scrambles the order a screen reader follows.
 */
export function LineWindow({ lines, start, renderLine, onScrolledTo }) {
  const scroller = useRef(null);
  const [viewport, setViewport] = useState(useWindowDimensions().height);
  const height = lines.at(-1).offset + lines.at(-1).height + ROOM_FOR_NOTICES;
  const startTop = clamp(start.offset, 0, Math.max(0, height - viewport));
  const [place, setPlace] = useState({ start, lines, top: startTop, shift: 0 });

  if (place.start !== start) {
    const shift = place.shift + indexAt(lines, startTop) - indexAt(place.lines, place.top);
    setPlace({ start, lines, top: startTop, shift, before: { ...place, before: null } });
  } else if (place.lines !== lines) setPlace({ ...place, lines });

  const scroll = useRef({ top: 0, isByApp: false });
  useLayoutEffect(() => {
    if (start.offset === scroll.current.top) return;
    scroll.current.isByApp = true;
    scroller.current.scrollTo({ y: start.offset, animated: false });
  }, [start]);

  function follow({ nativeEvent: { contentOffset } }) {
    const top = contentOffset.y;
    const isByWriter = Math.abs(top - (scroll.current.isByApp ? startTop : scroll.current.top)) >= 1;
    scroll.current = { top, isByApp: false };
    if (!isByWriter) return;
    onScrolledTo(lines[indexAt(lines, top + 1)]);
    if (Math.abs(top - place.top) > REDRAW_AFTER_POINTS) setPlace({ ...place, top });
  }

  const depth = useDrawnDepth(start, viewport);
  const { slots, offset } = drawnSlotsOf(place, viewport, depth);

  return (
    <ScrollView
      ref={scroller}
      testID="results"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={follow}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, { height }]}
    >
      <View style={{ marginTop: offset }}>{slots.map(({ key, line }) => renderLine(line, key))}</View>
    </ScrollView>
  );
}

// A browser would otherwise scroll to follow a line that is refilled and moved.
const styles = StyleSheet.create({ content: { overflow: 'hidden', overflowAnchor: 'none' } });
