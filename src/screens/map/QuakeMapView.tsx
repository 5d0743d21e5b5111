import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QuakeMap } from '../../components/map/QuakeMap';
import { QuakeSearchField } from '../../components/quakes/QuakeSearchField';
import { IconButton } from '../../components/ui/IconButton';
import { displayedSelectedQuakeAtom } from '../../hooks/atoms/selectionAtoms';
import { filterAtom } from '../../hooks/atoms/sourceAtoms';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useOpenQuake } from '../../hooks/useOpenQuake';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSettings } from '../../hooks/useSettings';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { REGION_VIEWPORTS } from '../../services/geometry/regionViewports';
import { RADII, SPACING } from '../../styles/tokens';
import { MapPanel } from './MapPanel';

/** The map of the selection with its search field, controls and summary panel. */
export function QuakeMapView({ filterControls }: { filterControls?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { homePoint } = useSettings();
  const { selection } = useQuakeSelection();
  const { region } = useVisibleAtomValue(filterAtom);
  const selectedQuake = useVisibleAtomValue(displayedSelectedQuakeAtom);
  const openQuake = useOpenQuake();
  const [size, handleLayout] = useLayoutSize();
  const [controlsSize, handleControlsLayout] = useLayoutSize();
  const [isSatellite, setIsSatellite] = useState(false);
  const [recenterCount, setRecenterCount] = useState(0);
  const sideMargins = {
    marginLeft: insets.left + SPACING.lg,
    marginRight: insets.right + SPACING.lg,
  };

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <View style={styles.mapArea}>
        <QuakeMap
          selection={selection}
          selectedQuake={selectedQuake}
          viewport={REGION_VIEWPORTS[region]}
          recenterCount={recenterCount}
          isSatellite={isSatellite}
          homePoint={homePoint}
          topInset={controlsSize?.height}
          onPress={Keyboard.dismiss}
          onPressQuake={openQuake}
        />
        <View
          onLayout={handleControlsLayout}
          style={[styles.controls, sideMargins, { paddingTop: insets.top + SPACING.sm }]}
        >
          <View style={styles.searchRow}>
            <View style={styles.fill}>
              <QuakeSearchField />
            </View>
            <IconButton
              icon={Layers}
              label={isSatellite ? 'Show standard map' : 'Show satellite map'}
              isAccented={isSatellite}
              onPress={() => setIsSatellite(!isSatellite)}
            />
          </View>
          {filterControls}
        </View>
        <View style={[styles.recenterButton, sideMargins]}>
          <IconButton
            icon={LocateFixed}
            label="Recenter the map"
            onPress={() => setRecenterCount(recenterCount + 1)}
          />
        </View>
      </View>
      <MapPanel viewHeight={size?.height ?? Infinity} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mapArea: { flex: 1, justifyContent: 'space-between' },
  controls: { gap: SPACING.xs, maxWidth: 480, pointerEvents: 'box-none' },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  recenterButton: { alignSelf: 'flex-end', marginBottom: RADII.sheet + SPACING.xl },
});
