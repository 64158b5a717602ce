import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme-context';
import { TAB_BAR_HEIGHT, TYPE } from '../theme/tokens';
import { Icon } from '../ui/icon';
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

export function TabLayout() {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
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
