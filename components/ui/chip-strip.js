import clamp from 'lodash/clamp';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../theme/tokens';

const RevealContext = createContext(null);

/** One line of controls that scrolls sideways when large text makes it too long. */
export function ChipStrip({ style = styles.strip, contentStyle, children, ...props }) {
  const strip = useRef(null);
  const scrolledTo = useRef(0);

  const reveal = useCallback(async (control) => {
    const measured = (measure) => new Promise((resolve) => measure((left, top, width) => resolve({ left, width })));
    const [{ left, width }, { width: room }] = await Promise.all([
      measured((report) => control.measureLayout(strip.current.getInnerViewRef(), report)),
      measured((report) => strip.current.measure(report)),
    ]);
    const x = clamp(scrolledTo.current, left + width + SPACE.xl - room, Math.max(0, left - SPACE.xl));
    if (x !== scrolledTo.current) strip.current?.scrollTo({ x, animated: false });
  }, []);

  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) => (scrolledTo.current = nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
      style={style}
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

/** A ref for a control. Its strip, if it is in one, scrolls to it once it `isChosen`, so that no choice acts unseen. */
export function useRevealedInStrip(isChosen) {
  const reveal = useContext(RevealContext);
  const control = useRef(null);
  useEffect(() => {
    if (isChosen) reveal?.(control.current);
  }, [isChosen, reveal]);
  return control;
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
