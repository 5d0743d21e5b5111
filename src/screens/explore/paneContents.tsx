import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PaneViewId } from '../../types/panes';
import { CloudView } from '../cloud/CloudView';
import { CrossSectionView } from '../crossSection/CrossSectionView';
import { GlobeView } from '../globe/GlobeView';
import { QuakeMapView } from '../map/QuakeMapView';
import { QuakeListView } from '../quakeList/QuakeListView';
import { SpinView } from '../spin/SpinView';
import { TrendsView } from '../trends/TrendsView';

/** Applies the top inset for a view that leaves it to its screen's header. */
function TopInsetFrame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.frame, { paddingTop: insets.top }]}>{children}</View>;
}

/** The elements are constants, so a layout change does not render the views again. */
export const PANE_CONTENTS: Record<PaneViewId, ReactElement> = {
  map: <QuakeMapView />,
  list: (
    <TopInsetFrame>
      <QuakeListView />
    </TopInsetFrame>
  ),
  section: <CrossSectionView />,
  cloud: <CloudView />,
  spin: <SpinView />,
  globe: <GlobeView />,
  trends: (
    <TopInsetFrame>
      <TrendsView />
    </TopInsetFrame>
  ),
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
