import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../hooks/DependencyContext';
import { useTheme } from '../../hooks/useTheme';
import type { RouteParameters } from '../../types/navigation';
import { LINKING } from './linking';
import { STACK_ROUTES } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { CAN_DETACH_SCREENS, TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RouteParameters>();

const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'slide_from_bottom',
  cardOverlayEnabled: true,
  cardStyleInterpolator: CardStyleInterpolators.forBottomSheetAndroid,
};

export function RootNavigator(): ReactElement {
  const { hideSplashScreen } = useServices();
  const { name: themeName, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: themeName === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [themeName, colors],
  );

  return (
    <NavigationContainer
      linking={LINKING}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator
        detachInactiveScreens={CAN_DETACH_SCREENS}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
        screenLayout={({ route, children }) => (
          <ScreenBoundary routeKey={route.key}>{children}</ScreenBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(({ name, component, isSheet, hasDragGesture }) => (
          <Stack.Screen
            key={name}
            name={name}
            // STACK_ROUTES checks each component against its name; map() loses that pairing.
            component={component as ComponentType}
            options={{
              ...(isSheet && SHEET_OPTIONS),
              ...(hasDragGesture && { gestureEnabled: false }),
              ...(isMotionReduced && { animation: 'none' }),
            }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
