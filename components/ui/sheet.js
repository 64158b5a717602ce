import { usePathname } from 'expo-router';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { focusSheetTitle } from '../../api/device/sheet-focus';
import { createStyles } from '../theme/theme-context';
import { PAGE_WIDTH, SPACE } from '../theme/tokens';
import { actOnce } from './act-once';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useIsMotionReduced } from './use-is-motion-reduced';
import { useStableCallback } from './use-stable-callback';

// Upgrade, and the privacy page that it links to.
const DETOURS = ['/upgrade', '/about'];

/**
 * A sheet that is open while it is mounted. It steps aside for a trip to Upgrade, and is back when the writer is.
 * It asks to be closed when dismissed, and when the app goes to any other screen, as a home shortcut does.
 * One that `isTall` takes half the screen or more.
 * iOS shows one at a time, so change a sheet's content instead of opening a second.
 */
export function Sheet({ onClose, ...props }) {
  const isMotionReduced = useIsMotionReduced();
  const pathname = usePathname();
  const [openedOn] = useState(pathname);
  const isAway = pathname !== openedOn;

  useEffect(() => {
    if (isAway && !DETOURS.includes(pathname)) onClose();
  }, [isAway, pathname, onClose]);

  // The library's swipe keeps the `animated` that it was first given, so a change needs a new sheet.
  return isAway ? null : (
    <RisenSheet key={isMotionReduced} isAnimated={!isMotionReduced} onClose={onClose} {...props} />
  );
}

function RisenSheet({ title, footer, isTall, isAnimated, onClose, children }) {
  const styles = useStyles();
  const sheet = useRef(null);
  const dismiss = () => sheet.current.hide();
  // The swipe keeps its first `onClose` too.
  const close = useStableCallback(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    sheet.current.show();
  }, []);

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      animated={isAnimated}
      initialTranslateFactor={0.9}
      disableElevation
      drawUnderStatusBar={false}
      onClose={close}
      defaultOverlayOpacity={0.45}
      backdropProps={{
        'aria-hidden': true,
        tabIndex: -1,
        testID: 'sheet-backdrop',
        onPress: (event) => actOnce(dismiss)(event),
      }}
      containerStyle={[styles.sheet, isTall && styles.tall]}
      indicatorStyle={styles.handle}
    >
      <SheetHeader title={title} onDismiss={dismiss} />
      <ScrollView key={title} tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.scroller}>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
}

function SheetHeader({ title, onDismiss }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const heading = useRef(null);

  useEffect(() => focusSheetTitle(heading.current, title), [title]);

  return (
    <View style={styles.header}>
      <Text ref={heading} variant="title" level={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" size={22} label={t('common:close')} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  sheet: { backgroundColor: colours.surface, maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  tall: { minHeight: '50%' },
  handle: { backgroundColor: colours.rule, height: 4 },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  title: { flex: 1, paddingTop: SPACE.xs, outlineStyle: 'solid', outlineWidth: 0 },
  scroller: { flexGrow: 1, flexShrink: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
}));
