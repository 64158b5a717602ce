import { requireOptionalNativeModule } from 'expo';
import * as QuickActions from 'expo-quick-actions';
import { AppState } from 'react-native';

// iOS draws its own symbols. Android's icons are resources, which app.json makes from assets/shortcuts.
const SYMBOLS = { poem: 'book', haiku: 'leaf', lyrics: 'music.note', free: 'pencil', new: 'plus' };
const iconOf = (picture) => (process.env.EXPO_OS === 'ios' ? `symbol:${SYMBOLS[picture]}` : `shortcut_${picture}`);

export const HAS_HOME_SCREEN = process.env.EXPO_OS !== 'web';

/** Replaces the home shortcuts, first on top. Android rejects the call while the app has no activity. */
export const setShortcuts = (shortcuts) =>
  QuickActions.setItems(shortcuts.map(({ picture, ...shortcut }) => ({ ...shortcut, icon: iconOf(picture) })));

/**
 * The id of the shortcut last tapped, once only. The library loses a tap that comes before JavaScript listens, so
 * ./shortcut-taps keeps them all. Android also hands an old tap to a screen that it restores or reopens from Recents.
 */
export function takeTappedShortcut() {
  const taps = requireOptionalNativeModule('ShortcutTaps')?.takeTaps() ?? [];
  return taps.filter(({ isRestored, isFromRecents }) => !isRestored && !isFromRecents).pop()?.id;
}

/** Calls back with the id of a shortcut that is waiting, and of each that is tapped from now on. */
export function onShortcut(listener) {
  function check() {
    const id = takeTappedShortcut();
    if (id) listener(id);
  }
  // The library's event comes sooner, but only the return to the foreground is sure to follow every tap.
  const subscriptions = [QuickActions.addListener(check), AppState.addEventListener('change', check)];
  check();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
