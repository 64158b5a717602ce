import { TARGET } from '../theme/tokens';

// From one release to the next. The systems allow 300 ms between a release and the next touch.
const DOUBLE_TAP_MS = 350;

// Shared by all controls, since the second tap often lands on whatever the first one put under the finger.
let lastTap = null;

// The time is the touch's own: the first tap's work can hold the second one up.
const tapOf = ({ pageX, pageY, timestamp, timeStamp }) => ({ x: pageX, y: pageY, time: timestamp ?? timeStamp });

const isDoubleTap = (first, second) =>
  Math.abs(second.time - first.time) < DOUBLE_TAP_MS && Math.hypot(second.x - first.x, second.y - first.y) < TARGET / 2;

function isSecondTap(press) {
  // A screen reader's press has no place, and a browser counts a key as no click.
  if (press?.pageX === undefined || press.detail === 0) return false;
  const tap = tapOf(press);
  const isFirstClick = press.pointerType === 'mouse' && press.detail === 1;
  if (lastTap && !isFirstClick && isDoubleTap(lastTap, tap)) return true;
  lastTap = tap;
  return false;
}

/** Wraps a press handler so that it ignores the second half of a double tap. A quick tap elsewhere still acts. */
export const actOnce = (onPress) => (event) => {
  if (isSecondTap(event?.nativeEvent)) event.preventDefault?.();
  else onPress?.(event);
};

/** For `onMouseDown`: a browser moves the focus, or selects a word, before the second click that `actOnce` ignores. */
export function keepFocusOnSecondClick(event) {
  const press = event.nativeEvent;
  if (press.detail > 1 && lastTap && isDoubleTap(lastTap, tapOf(press))) event.preventDefault();
}
