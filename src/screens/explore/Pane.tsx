import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PaneContext } from '../../hooks/useIsInPane';
import { usePaneLayout, useSavePaneLayout } from '../../hooks/usePaneLayout';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { THEMES } from '../../styles/themes';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, RADII, SPACING } from '../../styles/tokens';
import type { PaneId, PaneViewId } from '../../types/panes';
import { EXPLORE_VIEWS } from './exploreViews';
import { PANE_CONTENTS } from './paneContents';

const HEADER_HEIGHT = SPACING.md + MIN_TOUCH_TARGET + SPACING.sm;
const SCENE_VIEW_IDS: PaneViewId[] = ['cloud', 'spin', 'globe'];

/** Views avoid the header as they would a status bar. The workspace clears the screen's edges. */
const PANE_INSETS = { top: HEADER_HEIGHT, right: 0, bottom: 0, left: 0 };

function PaneHeader({ paneId }: { paneId: PaneId }): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { viewIds, maximizedPaneId } = usePaneLayout();
  const saveLayout = useSavePaneLayout();
  const { title } = EXPLORE_VIEWS[viewIds[paneId]];
  const isMaximized = maximizedPaneId === paneId;

  function toggleMaximized(): void {
    void saveLayout({ maximizedPaneId: isMaximized ? null : paneId });
  }

  return (
    <View style={styles.header}>
      <Touchable
        label={`${title}, change view`}
        onPress={() => navigation.navigate('PanePicker', { paneId })}
        style={[styles.picker, { backgroundColor: colors.surfaceRaised }]}
      >
        <AppText preset="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {title}
        </AppText>
        <Icon icon={ChevronDown} size="sm" />
      </Touchable>
      <IconButton
        icon={isMaximized ? Minimize2 : Maximize2}
        label={isMaximized ? 'Show both panes' : `Maximize ${title}`}
        onPress={toggleMaximized}
      />
    </View>
  );
}

/** One view with its picker and maximize button. */
export function Pane({ paneId }: { paneId: PaneId }): ReactElement {
  const theme = useTheme();
  const viewId = usePaneLayout().viewIds[paneId];
  return (
    <ThemeContext value={SCENE_VIEW_IDS.includes(viewId) ? THEMES.dark : theme}>
      <Card
        isPadded={false}
        role="region"
        aria-label={`${EXPLORE_VIEWS[viewId].title} pane`}
        style={[styles.pane, { borderColor: theme.colors.border }]}
      >
        <PaneHeader paneId={paneId} />
        <PaneContext value>
          <SafeAreaInsetsContext value={PANE_INSETS}>{PANE_CONTENTS[viewId]}</SafeAreaInsetsContext>
        </PaneContext>
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderWidth: StyleSheet.hairlineWidth },
  header: {
    position: 'absolute',
    zIndex: 1,
    top: SPACING.md,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
