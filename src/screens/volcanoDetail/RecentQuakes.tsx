import Activity from 'lucide-react-native/icons/activity';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MagnitudeLegend } from '../../components/charts/MagnitudeLegend';
import { VolcanoMap } from '../../components/observatory/VolcanoMap';
import { QuakeRow, QuakeRowSkeleton } from '../../components/quakes/QuakeRow';
import { Card } from '../../components/ui/Card';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useRefreshFeeds } from '../../hooks/queries/useFeedPolling';
import type { VolcanoQuakes } from '../../hooks/useVolcanoQuakes';
import { getQuake } from '../../services/catalog/getQuake';
import { SPACING } from '../../styles/tokens';
import type { VolcanoId } from '../../types/volcano';

const LISTED_QUAKE_COUNT = 4;

export function RecentQuakeMap(props: {
  volcanoId: VolcanoId;
  quakes: VolcanoQuakes;
}): ReactElement {
  return (
    <Card isPadded={false}>
      <VolcanoMap {...props} aspectRatio={1.75} />
      <View style={styles.legend}>
        <MagnitudeLegend />
      </View>
    </Card>
  );
}

export function RecentQuakeList({ quakes }: { quakes: VolcanoQuakes }): ReactElement {
  const refreshFeeds = useRefreshFeeds();
  const { state, selection, periodText } = quakes;
  const latestIndexes = Array.from(selection.quakeIndexes.subarray(-LISTED_QUAKE_COUNT)).reverse();
  return (
    <>
      <SectionHeader title="Recent quakes" />
      <ListGroup>
        {state === 'loading' &&
          Array.from({ length: LISTED_QUAKE_COUNT }, (_, rowIndex) => (
            <QuakeRowSkeleton key={rowIndex} />
          ))}
        {state === 'error' && (
          <ListRow
            icon={CloudOff}
            iconColor="warning"
            title="Couldn’t load earthquakes"
            subtitle="Try again"
            onPress={() => void refreshFeeds()}
          />
        )}
        {state === 'ready' && latestIndexes.length === 0 && (
          <ListRow
            icon={Activity}
            iconColor="textTertiary"
            title="None recorded"
            subtitle={`USGS located no quakes here ${periodText}.`}
          />
        )}
        {latestIndexes.map((quakeIndex) => (
          <QuakeRow key={quakeIndex} quake={getQuake(selection.catalog, quakeIndex)} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
