import { AccessibilityInfo } from 'react-native';

/** Moves the screen reader to a sheet's title. */
export function focusSheetTitle(heading) {
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}
