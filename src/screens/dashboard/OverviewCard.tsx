import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EpicenterDots } from '../../components/map/EpicenterDots';
import { ReliefMap } from '../../components/map/ReliefMap';
import { VolcanoLabels } from '../../components/map/VolcanoLabels';
import { StatisticsRow } from '../../components/quakes/StatisticsRow';
import { Card } from '../../components/ui/Card';
import { StateMessage } from '../../components/ui/StateMessage';
import { Touchable } from '../../components/ui/Touchable';
import { filterAtom } from '../../hooks/atoms/sourceAtoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsTallScreen } from '../../hooks/useIsTallScreen';
import { useQuakeSelection } from '../../hooks/useQuakeSelection';
import { useSelectionMessage } from '../../hooks/useSelectionMessage';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { REGIONS } from '../../services/geometry/regions';
import { REGION_VIEWPORTS } from '../../services/geometry/regionViewports';

/** The selection on the relief map, above its statistics. */
export function OverviewCard(): ReactElement {
  const navigation = useAppNavigation();
  const { region } = useVisibleAtomValue(filterAtom);
  const { selection, state } = useQuakeSelection();
  const selectionMessage = useSelectionMessage();
  const isTallScreen = useIsTallScreen();

  // An island without dots would read as "all quiet".
  if (state === 'error' && selectionMessage) {
    return (
      <Card>
        <StateMessage {...selectionMessage} />
      </Card>
    );
  }
  return (
    <Card isPadded={false}>
      <Touchable
        label="Open the map"
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
      >
        <ReliefMap
          bbox={REGION_VIEWPORTS[region]}
          summary={`Map of earthquakes: ${REGIONS[region].label}`}
          style={[styles.map, isTallScreen && styles.tallMap]}
        >
          {(projection) => (
            <>
              <EpicenterDots projection={projection} selection={selection} />
              <VolcanoLabels projection={projection} />
            </>
          )}
        </ReliefMap>
      </Touchable>
      <StatisticsRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: 1.45 },
  tallMap: { aspectRatio: 0.75 },
});
