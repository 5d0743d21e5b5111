import MonitorX from 'lucide-react-native/icons/monitor-x';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '../../hooks/useTheme';
import { THEMES } from '../../styles/themes';
import { PaidView } from '../billing/PaidView';
import { ScrollContent } from '../ui/ScrollContent';
import { StateMessage } from '../ui/StateMessage';

function SceneError({ resetErrorBoundary }: FallbackProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <ScrollContent>
        <StateMessage
          icon={MonitorX}
          title="3D isn’t available"
          message="This device couldn’t start its 3D graphics. Map and Cross-Section show the same quakes."
          action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
        />
      </ScrollContent>
    </View>
  );
}

/** Gives a 3D view the dark theme, the purchase gate and a message for when GL fails. */
export function SceneBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={styles.container}>
        <PaidView>
          <ErrorBoundary FallbackComponent={SceneError}>{children}</ErrorBoundary>
        </PaidView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: THEMES.dark.colors.background },
});
