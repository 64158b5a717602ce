// The native half of expo-quick-actions, behaving as its Swift and Kotlin do, under the library's real JavaScript.
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
let listeners;
let library;

// iOS does not hand the icon back, and Android reports absent fields as null.
const asTapped = ({ id, title, subtitle = null, icon = null, params = null }) =>
  isAndroid ? { id, title, subtitle, icon, params } : { id, title, subtitle, params };

async function setItems(items) {
  if (homeScreen.isRefusing) throw new Error('Call to function ExpoQuickActions.setItems has been rejected.');
  if (isAndroid && items.some(({ title }) => !title)) throw new Error('shortLabel cannot be empty');
  if (isAndroid && items.length > 5) throw new Error('Max number of dynamic shortcuts exceeded');
  homeScreen.items = items;
  homeScreen.sent.push(items);
}

export const homeScreen = {
  /** What a long press on the app's icon shows, top first. It outlives the app. */
  items: [],
  /** Every list that the app has sent. */
  sent: [],
  /** Android rejects calls while the app has no activity. */
  isRefusing: false,

  titles: () => homeScreen.items.map(({ title }) => title),

  /** Begins a new process. The shortcut that began it is a constant from then on, and comes with no event. */
  startProcess(item) {
    listeners = new Set();
    globalThis.expo.modules.ExpoQuickActions = {
      initial: item ? asTapped(item) : null,
      maxCount: isAndroid ? 5 : 4,
      setItems,
      addListener(event, listener) {
        if (event === 'onQuickAction') listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
    jest.isolateModules(() => (library = jest.requireActual('expo-quick-actions')));
  },

  /** A tap while the app runs. Nothing holds the event for a listener that comes later. */
  tap: (item) => listeners.forEach((listener) => listener(asTapped(item))),

  reset() {
    Object.assign(homeScreen, { items: [], sent: [], isRefusing: false });
    homeScreen.startProcess();
  },
};

/** The library as the current process loaded it. */
export const quickActions = new Proxy({}, { get: (target, name) => library[name] });

homeScreen.reset();
