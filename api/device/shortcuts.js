import * as QuickActions from 'expo-quick-actions';

// iOS draws its own symbols. Android's icons are resources, which app.json makes from assets/shortcuts.
const SYMBOLS = { poem: 'book', haiku: 'leaf', lyrics: 'music.note', free: 'pencil' };
const iconOf = (form) => (process.env.EXPO_OS === 'ios' ? `symbol:${SYMBOLS[form]}` : `shortcut_${form}`);

export const HAS_HOME_SCREEN = process.env.EXPO_OS !== 'web';

/** Replaces the home shortcuts, first on top. Android rejects the call while the app has no activity. */
export const setShortcuts = (shortcuts) =>
  QuickActions.setItems(shortcuts.map(({ form, ...shortcut }) => ({ ...shortcut, icon: iconOf(form) })));

/** Calls back with the id of each shortcut that is tapped while the app runs. */
export function onShortcut(listener) {
  const subscription = QuickActions.addListener(({ id }) => listener(id));
  return () => subscription.remove();
}

let takenLaunch;

/** The id of the shortcut that launched the app, once only: the library reports it for as long as the app runs. */
export function takeLaunchShortcut() {
  const { initial } = QuickActions;
  if (initial === takenLaunch) return undefined;
  takenLaunch = initial;
  return initial?.id;
}
