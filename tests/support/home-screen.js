// The system, and the native halves of expo-quick-actions and api/device/shortcut-taps, as their Swift and Kotlin behave.
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
let listeners;
let library;
let taps;
/** The intent that Android keeps with the app's task, and hands to every activity that it makes for it. */
let taskShortcut;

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

/** Android's `onCreate` or `onNewIntent`, or iOS's `performActionFor`. */
function deliver(item, facts) {
  if (item) taps.push({ id: item.id, ...(isAndroid && { isRestored: false, isFromRecents: false, ...facts }) });
}

/** The library's `initial` is fixed for the process: on Android from the first activity's intent, and under scenes never. */
function loadModules() {
  listeners = new Set();
  taps = [];
  Object.assign(globalThis.expo.modules, {
    ShortcutTaps: { takeTaps: () => taps.splice(0) },
    ExpoQuickActions: {
      initial: isAndroid && taskShortcut ? asTapped(taskShortcut) : null,
      maxCount: isAndroid ? 5 : 4,
      setItems,
      addListener(event, listener) {
        if (event === 'onQuickAction') listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    },
  });
  jest.isolateModules(() => (library = jest.requireActual('expo-quick-actions')));
}

export const homeScreen = {
  /** What a long press on the app's icon shows, top first. It outlives the app. */
  items: [],
  /** Every list that the app has sent. */
  sent: [],
  /** Android rejects calls while the app has no activity. */
  isRefusing: false,

  titles: () => homeScreen.items.map(({ title }) => title),

  /** A new process and task, from the icon or from a shortcut. */
  startProcess(item) {
    taskShortcut = item;
    loadModules();
    deliver(item);
  },

  /** The same after the system killed the process. Android restores the old activity, and React drops the new intent. */
  restoreProcess(item) {
    loadModules();
    if (isAndroid) deliver(taskShortcut, { isRestored: true });
    deliver(item);
  },

  /** From Recents, once the activity has finished. Android starts the task's intent again. */
  reopenFromRecents() {
    if (isAndroid) deliver(taskShortcut, { isFromRecents: true });
  },

  /** A shortcut makes a new activity, or scene, in a process that lives on. The library sends Android no event. */
  startScreen(item) {
    taskShortcut = item;
    deliver(item);
  },

  /** A tap while the app runs. The library does not hold its event for a listener that comes later. */
  tap(item) {
    deliver(item);
    listeners.forEach((listener) => listener(asTapped(item)));
  },

  reset() {
    Object.assign(homeScreen, { items: [], sent: [], isRefusing: false });
    homeScreen.startProcess();
  },
};

/** The library as the current process loaded it. */
export const quickActions = new Proxy({}, { get: (target, name) => library[name] });

homeScreen.reset();
