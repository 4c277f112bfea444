import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionStrip } from '../components/account/ConnectionStrip';
import { Icon } from '../components/common';
import { haptics } from '../device/haptics';
import { useRecording } from '../app/recordingStore';
import { FONT, usePalette } from '../theme';
import type { TabRoutes } from '../app/routes';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 60;
const TABS = [
  { name: 'HomeTab', firstScreen: 'Home', label: 'home', icon: 'snow' },
  { name: 'HistoryTab', firstScreen: 'History', label: 'history', icon: 'calendar' },
  { name: 'BoardsTab', firstScreen: 'TopRiders', label: 'boards', icon: 'trophy' },
  { name: 'SettingsTab', firstScreen: 'Settings', label: 'settings', icon: 'person-circle' },
] as const;
/** While a session is open, Home's tab says so from every other screen. */
const SESSION_ICONS = {
  recording: { name: 'radio-button-on', tone: 'bad' },
  paused: { name: 'pause-circle', tone: 'caution' },
} as const;

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const sessionState = useRecording(({ session }) => (session?.state === 'finished' ? undefined : session?.state));
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <ConnectionStrip />
          <BottomTabBar {...props} />
        </>
      )}
      screenListeners={{ tabPress: haptics.tick }}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarActiveTintColor: palette.ink,
        tabBarInactiveTintColor: palette.inkSoft,
        // Four labels share the width, and would be cut off.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT.bold, fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, backgroundColor: palette.page },
      }}
    >
      {TABS.map(({ name, firstScreen, label, icon }) => {
        const title = t(`common.tabs.${label}`);
        const state = name === 'HomeTab' ? sessionState : undefined;
        return (
          <Tab.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarAccessibilityLabel: state ? t(`common.tabs.${state}`) : title,
              tabBarButtonTestID: `tab-${label}`,
              tabBarIcon: ({ focused }) =>
                state ? (
                  <Icon {...SESSION_ICONS[state]} />
                ) : (
                  <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? 'ink' : 'inkSoft'} />
                ),
            }}
          >
            {() => <TabStack firstScreen={firstScreen} />}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}
