import { StatusBar } from 'expo-status-bar';
import Info from 'lucide-react-native/icons/info';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsUnlocked } from '../../hooks/useIsUnlocked';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { ThemeContext } from '../../hooks/useTheme';
import { ScreenVisibilityContext } from '../../hooks/useVisibleAtomValue';
import { THEMES } from '../../styles/themes';
import { SPACING } from '../../styles/tokens';
import { FilterPills } from '../quakes/FilterPills';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { HeaderScrim } from './HeaderScrim';

interface SceneScreenProps {
  title: string;
  guideRoute: 'IslandGuide' | 'GlobeGuide';
  children: ReactNode;
}

/** A dark screen whose header floats over a 3D view, which reads its height as the top inset. */
export function SceneScreen({ title, guideRoute, children }: SceneScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isVisible = useContext(ScreenVisibilityContext);
  const isUnlocked = useIsUnlocked();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const headerPadding = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };

  return (
    <ThemeContext value={THEMES.dark}>
      {isVisible && <StatusBar style="light" />}
      <View style={styles.screen}>
        <View onLayout={handleHeaderLayout} style={[styles.header, headerPadding]}>
          <HeaderScrim />
          <ScreenHeader
            title={title}
            action={
              <IconButton
                icon={Info}
                label="About this view"
                onPress={() => navigation.navigate(guideRoute)}
              />
            }
          />
          {isUnlocked && <FilterPills />}
        </View>
        {headerSize && (
          // A preview starts below the header, which would cover its badge.
          <View style={isUnlocked ? StyleSheet.absoluteFill : styles.screen}>
            <SafeAreaInsetsContext value={{ ...insets, top: isUnlocked ? headerSize.height : 0 }}>
              {children}
            </SafeAreaInsetsContext>
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEMES.dark.colors.background },
  header: { zIndex: 1, gap: SPACING.xs, paddingBottom: SPACING.xs, pointerEvents: 'box-none' },
});
