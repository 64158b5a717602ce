import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { PAGE_WIDTH } from '../theme/tokens';

/**
 * The list's room, once `measure` is its `onLayout`. Strips and notices come and go a frame before that is called, so a
 * list that opens fills the `greatestHeight` that it has had at this width.
 */
export function useListSize() {
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: Math.min(window.width, PAGE_WIDTH), height: window.height });

  function measure({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // In a browser, a screen that is covered has no size.
    if (height === 0) return;
    const before = width === size.width ? (size.greatestHeight ?? 0) : 0;
    setSize({ width, height, greatestHeight: Math.max(height, before) });
  }

  return { ...size, greatestHeight: Math.min(size.greatestHeight ?? Infinity, window.height), measure };
}
