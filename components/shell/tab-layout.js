import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme-context';
import { SPACE, TAB_BAR_HEIGHT, TYPE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { SavingNotice } from '../saved/saving-notice';

const TABS = [
  { route: 'index', name: 'search', icon: 'search' },
  { route: 'history', name: 'history', icon: 'time' },
  { route: 'favourites', name: 'favourites', icon: 'star' },
  { route: 'workspace', name: 'workspace', icon: 'create' },
  { route: 'settings', name: 'settings', icon: 'settings' },
];

const renderTabBar = (props) => (
  <>
    <SavingNotice />
    <BottomTabBar {...props} />
  </>
);

const renderTab = ({ href, hoverEffect, pressOpacity, android_ripple, ...props }) => (
  <Pressable {...props} style={styles.tab} />
);

export function TabLayout() {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarButton: renderTab,
        tabBarItemStyle: styles.share,
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelPosition: 'below-icon',
        // Five labels cannot grow and still fit, so they keep their size, as the systems' own do.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...TYPE.caption, fontSize: 10.5, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common:tabs.${name}`),
            tabBarAccessibilityLabel: t(`common:tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={22} tone={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // Tabs are equal until a label needs more, as "Einstellungen" and "Geschiedenis" do.
  share: { flex: 0, flexGrow: 1, flexBasis: 'auto' },
  tab: { flexGrow: 1, alignItems: 'center', minWidth: 58, paddingHorizontal: SPACE.xs / 2 },
});
