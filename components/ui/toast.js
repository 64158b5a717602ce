import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/theme-context';
import { PAGE_WIDTH, RADIUS, SPACE, TAB_BAR_HEIGHT } from '../theme/tokens';
import { Notice } from './notice';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10000;

const ToastContext = createContext(null);

/** Gives `showToast({ message, isError?, action?: { title, onPress } })`. A new toast replaces the last. */
export const useToast = () => useContext(ToastContext);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDone={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ action, onDone, ...notice }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function act() {
    onDone();
    action.onPress();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { paddingBottom: insets.bottom + TAB_BAR_HEIGHT + SPACE.sm }]}>
      <Notice {...notice} action={action && { ...action, onPress: act }} style={styles.toast} />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  layer: { pointerEvents: 'box-none', justifyContent: 'flex-end', alignItems: 'center', paddingHorizontal: SPACE.md },
  toast: { width: '100%', maxWidth: PAGE_WIDTH, borderWidth: 1, borderColor: colours.outline, borderRadius: RADIUS },
}));
