import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/theme-context';
import { PAGE_WIDTH, RADIUS, SPACE, TAB_BAR_HEIGHT } from '../theme/tokens';
import { Button } from './button';
import { Notice } from './notice';

const SHORTEST_MS = 3500;
const READING_MS_PER_CHARACTER = 70;
const SHOWN_WITH_ACTION_MS = 10000;
const NO_OFFERS = [];

const ControlsContext = createContext(null);
const ShownContext = createContext(null);

/** Gives `showToast({ message, icon?, isError?, action?: { title, onPress } })`. Another toast, or null, replaces it. */
export const useToast = () => useContext(ControlsContext).setToast;

/**
 * Gives `{ offer({ key, message, undo }), withdraw(key) }`. Removals in a row pile up, to be undone one by one or all
 * at once, and no other toast displaces them.
 */
export const useUndo = () => useContext(ControlsContext).undo;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [offers, setOffers] = useState(NO_OFFERS);
  const [outlets, setOutlets] = useState([]);
  const [floor, setFloor] = useState(0);

  useEffect(() => {
    if (!toast) return undefined;
    const readingMs = SHORTEST_MS + READING_MS_PER_CHARACTER * toast.message.length;
    const timer = setTimeout(() => setToast(null), Math.max(readingMs, toast.action ? SHOWN_WITH_ACTION_MS : 0));
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => {
    if (offers.length === 0) return undefined;
    const timer = setTimeout(() => setOffers(NO_OFFERS), SHOWN_WITH_ACTION_MS);
    return () => clearTimeout(timer);
  }, [offers]);

  const controls = useMemo(() => {
    const without = (all, key) => (all.some((each) => each.key === key) ? all.filter((each) => each.key !== key) : all);
    const undo = {
      offer: (offer) => setOffers((all) => [offer, ...without(all, offer.key)]),
      withdraw: (key) => setOffers((all) => without(all, key)),
    };
    return { setToast, undo, setOutlets, setFloor };
  }, []);
  const shown = useMemo(() => ({ toast, offers, outlet: outlets.at(-1) }), [toast, offers, outlets]);

  return (
    <ControlsContext value={controls}>
      <ShownContext value={shown}>
        {children}
        {!shown.outlet && (toast || offers.length > 0) && <FloatingToasts floor={floor} />}
      </ShownContext>
    </ControlsContext>
  );
}

/** Shows toasts in its own place, where floating ones would lie behind a sheet or the keyboard. The newest one wins. */
export function ToastOutlet({ style }) {
  const styles = useStyles();
  const id = useId();
  const { setOutlets } = useContext(ControlsContext);
  const { toast, offers, outlet } = useContext(ShownContext);
  useEffect(() => {
    setOutlets((all) => [...all, id]);
    return () => setOutlets((all) => all.filter((each) => each !== id));
  }, [id, setOutlets]);
  if (outlet !== id || (!toast && offers.length === 0)) return null;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="always" style={[styles.outlet, style]}>
      <Toasts style={styles.inset} />
    </ScrollView>
  );
}

/** Wraps a notice that sits on the tab bar. Toasts then float above it. */
export function ToastFloor({ children }) {
  const { setFloor } = useContext(ControlsContext);
  useEffect(() => () => setFloor(0), [setFloor]);
  return <View onLayout={({ nativeEvent }) => setFloor(nativeEvent.layout.height)}>{children}</View>;
}

function FloatingToasts({ floor }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + floor + SPACE.sm;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { paddingBottom }]}>
      <Toasts style={styles.floating} />
    </View>
  );
}

function Toasts({ style }) {
  const { setToast } = useContext(ControlsContext);
  const { toast, offers } = useContext(ShownContext);

  function act() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <>
      {toast && <Notice {...toast} action={toast.action && { ...toast.action, onPress: act }} style={style} />}
      {offers.length > 0 && <UndoToast offers={offers} style={style} />}
    </>
  );
}

function UndoToast({ offers, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { withdraw } = useUndo();
  const [latest] = offers;

  const undo = (chosen) => () =>
    chosen.forEach((offer) => {
      withdraw(offer.key);
      offer.undo();
    });

  // Undo keeps its place at the end, under a finger that presses it again.
  return (
    <View style={[styles.undo, style]}>
      <Notice icon={latest.icon ?? 'trash-outline'} message={latest.message} style={styles.message} />
      <View style={styles.buttons}>
        {offers.length > 1 && (
          <Button kind="plain" title={t('history:undoAll', { count: offers.length })} onPress={undo(offers)} />
        )}
        <Button kind="plain" title={t('common:undo')} onPress={undo([latest])} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  layer: {
    pointerEvents: 'box-none',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
  // Where room is short, it gives way before its neighbours do.
  outlet: { flexGrow: 0, flexShrink: 100 },
  inset: { borderTopWidth: 0, backgroundColor: colours.tint },
  floating: { width: '100%', maxWidth: PAGE_WIDTH, borderWidth: 1, borderColor: colours.outline, borderRadius: RADIUS },
  undo: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, borderTopWidth: 0, backgroundColor: 'transparent' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', flexShrink: 1 },
}));
