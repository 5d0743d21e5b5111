import { useNavigationState, type NavigationState } from '@react-navigation/native';
import { Suspense, useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ScreenVisibilityContext } from '../../hooks/useVisibleAtomValue';
import { STACK_ROUTES } from './routes';

function isSheetRoute({ name }: { name: string }): boolean {
  return STACK_ROUTES.some((route) => route.name === name && route.isSheet);
}

/** A route is visible when it is the active one, or when only sheets are above it. */
function isRouteVisible({ routes, index }: NavigationState, routeKey: string): boolean {
  const routeIndex = routes.findIndex((route) => route.key === routeKey);
  return routeIndex <= index && routes.slice(routeIndex + 1, index + 1).every(isSheetRoute);
}

interface ScreenBoundaryProps {
  routeKey: string;
  children: ReactNode;
}

/** Tells a screen whether it is visible, and covers the evaluation of a lazy screen. */
export function ScreenBoundary({ routeKey, children }: ScreenBoundaryProps): ReactElement {
  const { colors } = useTheme();
  const isNavigatorVisible = useContext(ScreenVisibilityContext);
  const isVisible = useNavigationState((state) => isRouteVisible(state, routeKey));
  return (
    <ScreenVisibilityContext value={isNavigatorVisible && isVisible}>
      <Suspense
        fallback={
          <ActivityIndicator
            aria-label="Loading"
            color={colors.textSecondary}
            style={StyleSheet.absoluteFill}
          />
        }
      >
        {children}
      </Suspense>
    </ScreenVisibilityContext>
  );
}
