import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotificationNavigation } from '../../hooks/alerts/useNotificationNavigation';
import { useIsLargeScreen } from '../../hooks/useIsLargeScreen';
import type { TabParameters } from '../../types/navigation';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

/** On Android, a map that is detached before it is ready loses its markers. */
export const CAN_DETACH_SCREENS = Platform.OS !== 'android';

const Tab = createBottomTabNavigator<TabParameters>();

export function TabNavigator(): ReactElement {
  useNotificationNavigation();
  const isRail = useIsLargeScreen();
  const insets = useSafeAreaInsets();
  // The tab bar already clears the edge that it is on.
  const sceneInsets = useMemo(
    () => (isRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 }),
    [insets, isRail],
  );

  return (
    <Tab.Navigator
      detachInactiveScreens={CAN_DETACH_SCREENS}
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      screenLayout={({ route, children }) => (
        <SafeAreaInsetsContext value={sceneInsets}>
          <ScreenBoundary routeKey={route.key}>{children}</ScreenBoundary>
        </SafeAreaInsetsContext>
      )}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
