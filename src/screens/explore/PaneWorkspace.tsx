import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FilterPills } from '../../components/quakes/FilterPills';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaneLayout, useSavePaneLayout } from '../../hooks/usePaneLayout';
import { SPACING } from '../../styles/tokens';
import { Pane } from './Pane';
import { SplitView } from './SplitView';

/** At the default text size; the filter pills wrap when they do not fit beside this. */
const MIN_TITLE_ROW_WIDTH = 350;

function WorkspaceHeader(): ReactElement {
  const { fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <View style={{ flexGrow: 1, flexBasis: MIN_TITLE_ROW_WIDTH * fontScale }}>
        <TabHeader
          title="Explore"
          action={
            <View style={styles.links}>
              <Pill
                text="Timeline"
                label="Eruption timeline"
                icon={History}
                onPress={() => navigation.navigate('Timeline')}
              />
              <Pill
                text="Questions"
                label="Questions and answers"
                icon={BookOpen}
                onPress={() => navigation.navigate('Faq')}
              />
            </View>
          }
        />
      </View>
      <FilterPills />
    </View>
  );
}

/** The Explore tab of a large screen: two views of the same filtered quakes. */
export function PaneWorkspace(): ReactElement {
  const insets = useSafeAreaInsets();
  const { splitRatio, maximizedPaneId } = usePaneLayout();
  const saveLayout = useSavePaneLayout();
  return (
    <Screen header={<WorkspaceHeader />}>
      <View style={[styles.panes, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
        <SplitView
          first={<Pane paneId="first" />}
          second={<Pane paneId="second" />}
          splitRatio={splitRatio}
          maximizedPaneId={maximizedPaneId}
          onCommitRatio={(ratio) => saveLayout({ splitRatio: ratio })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  links: { flexDirection: 'row', gap: SPACING.sm },
  panes: { flex: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
