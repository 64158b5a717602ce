import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '../theme/backdrop';
import { createStyles } from '../theme/theme-context';
import { PAGE_WIDTH, SPACE } from '../theme/tokens';
import { IconButton } from './icon-button';
import { Text } from './text';

/** Goes back, or to the Search tab from a screen that was opened by a link. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/**
 * The frame of every screen: background, safe area and heading. A screen above the tabs passes `onBack`.
 * `isScrolling` pads and scrolls its content; screens that hold a list or an editor lay out their own.
 */
export function Screen({ title, isTitleHidden, actions, onBack, isScrolling, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: onBack ? bottom : 0 };

  return (
    // A browser keeps other tabs' screens in the page, where the keyboard would reach them.
    <View inert={!isFocused} style={[styles.screen, safeArea]}>
      <Backdrop />
      <View style={styles.page}>
        <View style={(onBack || actions || !isTitleHidden) && styles.header}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              size={24}
              tone="text"
              label={t('common:back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
          <Text variant="title" level={1} style={isTitleHidden ? styles.unseen : styles.title}>
            {title}
          </Text>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
        {isScrolling ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colours.background },
  page: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: 60,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  back: { marginLeft: SPACE.xs - SPACE.lg },
  title: { flexShrink: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  content: { gap: SPACE.xl, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
}));
