import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FilterPills } from '../../components/quakes/FilterPills';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { PaneContext } from '../../hooks/useIsInPane';
import { useIsLargeScreen } from '../../hooks/useIsLargeScreen';
import { QuakeListView } from '../quakeList/QuakeListView';
import { QuakeMapView } from './QuakeMapView';

const LIST_WIDTH = 380;
const MIN_WINDOW_WIDTH_FOR_LIST = 960;

/** The map, with the list of the same quakes beside it in a wide window. */
export function MapScreen(): ReactElement {
  const { width } = useWindowDimensions();
  const hasList = useIsLargeScreen() && width >= MIN_WINDOW_WIDTH_FOR_LIST;
  return (
    <PaneContext value={hasList}>
      <View style={styles.row}>
        {hasList && (
          <View style={styles.list}>
            <Screen header={<TabHeader title="Map" />}>
              <QuakeListView />
            </Screen>
          </View>
        )}
        <QuakeMapView filterControls={<FilterPills hasSearchField />} />
      </View>
    </PaneContext>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH },
});
