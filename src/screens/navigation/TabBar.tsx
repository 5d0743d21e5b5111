import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../styles/tokens';
import { TABS } from './tabs';

/** Five labels must fit on a 320 dp phone. */
const MAX_LABEL_FONT_SCALE = 1.1;

/** React Native maps `tab` to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The bottom bar of a phone, or the side rail of a large screen. */
export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const { colors } = useTheme();
  const layoutStyle = isRail
    ? { paddingTop: insets.top + SPACING.lg, paddingLeft: insets.left }
    : [
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];

  return (
    <View
      role="tablist"
      style={[layoutStyle, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {TABS.map(({ name, icon }, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? 'accent' : 'textTertiary';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, state.routes[tabIndex].params)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <Icon icon={icon} color={color} size="lg" />
            <AppText preset="label" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { alignItems: 'center', gap: SPACING.xs },
  barTab: { flex: 1, height: 58 },
  railTab: { width: 88, height: 72 },
});
