import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { THEMES } from '../src/styles/themes';

/** Labels the app as simulated in a strip below it, so that the label covers nothing. */
export function SimulatedDataFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider>
      <View style={styles.app}>{children}</View>
      <SafeAreaView edges={['bottom']} style={styles.strip}>
        <Text allowFontScaling={false} style={styles.label}>
          Simulated data
        </Text>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  strip: { alignItems: 'center', backgroundColor: THEMES.dark.colors.surfaceRaised },
  label: { color: THEMES.dark.colors.warning, fontSize: 11, fontWeight: '600', lineHeight: 18 },
});
