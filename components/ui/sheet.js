import { usePathname } from 'expo-router';
import { startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { focusSheetTitle } from '../../api/device/sheet-focus';
import { createStyles } from '../theme/theme-context';
import { PAGE_WIDTH, SPACE } from '../theme/tokens';
import { IconButton } from './icon-button';
import { Text } from './text';
import { afterPaint } from './use-after-paint';
import { useIsMotionReduced } from './use-is-motion-reduced';

/**
 * A sheet that is open while it is mounted; one that opens often is quicker if kept mounted and given `isOpen`.
 * It asks to be closed when dismissed, and when the app goes to another screen, as a home shortcut does.
 * One that `isTall` takes half the screen or more, and starts to rise before the part below its title is drawn.
 * iOS shows one at a time, so change a sheet's content instead of opening a second.
 */
export function Sheet({ isOpen = true, isTall, onClose, ...content }) {
  const styles = useStyles();
  const sheet = useRef(null);
  const isMotionReduced = useIsMotionReduced();

  useLayoutEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheet.current.show();
    } else if (sheet.current.isOpen()) sheet.current.hide();
  }, [isOpen]);

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      animated={isOpen && !isMotionReduced}
      initialTranslateFactor={0.9}
      disableElevation
      drawUnderStatusBar={false}
      onClose={onClose}
      defaultOverlayOpacity={0.45}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      containerStyle={[styles.sheet, isTall && styles.tall]}
      indicatorStyle={styles.handle}
    >
      {isOpen && (
        <SheetContent
          {...content}
          isTitleFirst={isTall && !isMotionReduced}
          onClose={onClose}
          onDismiss={() => sheet.current.hide()}
        />
      )}
    </ActionSheet>
  );
}

function SheetContent({ title, footer, isTitleFirst, onClose, onDismiss, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const heading = useRef(null);
  const pathname = usePathname();
  const [openedOn] = useState(pathname);
  const [isWhole, setIsWhole] = useState(!isTitleFirst);

  // The sheet is measured in its first frame, and comes into view in its second.
  useEffect(() => afterPaint(() => afterPaint(() => startTransition(() => setIsWhole(true)))), []);

  useEffect(() => focusSheetTitle(heading.current, title), [title]);

  useEffect(() => {
    if (pathname !== openedOn) onClose();
  }, [pathname, openedOn, onClose]);

  return (
    <>
      <View style={styles.header}>
        <Text ref={heading} variant="title" level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" size={22} label={t('common:close')} onPress={onDismiss} />
      </View>
      {isWhole && (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.scroller}>
          <View style={styles.content}>{children}</View>
        </ScrollView>
      )}
      {isWhole && footer && <View style={styles.footer}>{footer}</View>}
    </>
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
