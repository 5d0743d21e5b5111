import { useIsFetching } from '@tanstack/react-query';
import Activity from 'lucide-react-native/icons/activity';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EpicenterDots } from '../../components/map/EpicenterDots';
import { ReliefMap } from '../../components/map/ReliefMap';
import { VolcanoLabels } from '../../components/map/VolcanoLabels';
import { QuakeList } from '../../components/quakes/QuakeList';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { feedStoresAtom, swarmsAtom } from '../../hooks/atoms/feedAtoms';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { getFeedTime } from '../../services/alerts/triggers/alertSources';
import { createCatalog } from '../../services/catalog/createCatalog';
import { createSelection } from '../../services/catalog/createSelection';
import { computeBoundingBox } from '../../services/geometry/boundingBox';
import { describeSwarm } from '../../services/quakes/describeSwarm';
import { LIVE_SOURCE_ID } from '../../services/quakes/parseFeed';
import { POLL_INTERVALS_MS } from '../../services/quakes/pollingPlan';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../styles/tokens';
import type { Swarm } from '../../types/quake';

const MAP_MARGIN_DEGREES = 0.16;
const MAP_HEIGHT_RATIO = 0.2;
const LOADING_HEIGHT = 220;

function SwarmQuakes({ swarm }: { swarm: Swarm }): ReactElement {
  const { height } = useWindowDimensions();
  const { quakes } = useVisibleAtomValue(feedStoresAtom).all;
  const selection = useMemo(() => {
    const memberIds = new Set(swarm.quakeIds);
    const members = quakes.filter((quake) => memberIds.has(quake.id));
    return createSelection(createCatalog(members, LIVE_SOURCE_ID));
  }, [quakes, swarm]);
  const { title, summary } = describeSwarm(swarm);
  const centroid = { lat: swarm.centroidLat, lon: swarm.centroidLon };

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <View style={styles.overview}>
        <Card isPadded={false}>
          <ReliefMap
            bbox={computeBoundingBox([centroid], MAP_MARGIN_DEGREES)}
            summary={`Map: ${title}`}
            style={{ height: height * MAP_HEIGHT_RATIO }}
          >
            {(projection) => (
              <>
                <EpicenterDots projection={projection} selection={selection} />
                <VolcanoLabels projection={projection} />
              </>
            )}
          </ReliefMap>
          <AppText preset="bodyStrong" style={styles.summary}>
            {summary}
          </AppText>
        </Card>
      </View>
      <QuakeList selection={selection} />
    </Screen>
  );
}

export function SwarmScreen({ route, navigation }: ScreenProps<'Swarm'>): ReactElement {
  const { swarmId } = route.params;
  const isFetching = useIsFetching({ queryKey: ['feed'] }) > 0;
  // An alert names one of the swarm's quakes, because the server's swarm id can differ.
  const swarm = useVisibleAtomValue(swarmsAtom).find(
    ({ id, quakeIds }) => id === swarmId || quakeIds.includes(swarmId),
  );
  const feedAgeMs = useNow() - getFeedTime(useVisibleAtomValue(feedStoresAtom).all);
  if (swarm) return <SwarmQuakes swarm={swarm} />;
  // After a cold start from a notification, the cached feed predates the swarm.
  if (isFetching && feedAgeMs > 2 * POLL_INTERVALS_MS.day) {
    return (
      <Screen header={<ScreenHeader title="Swarm" />}>
        <View style={styles.overview}>
          <Skeleton height={LOADING_HEIGHT} radius={RADII.card} />
        </View>
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader title="Swarm" />}>
      <StateMessage
        icon={Activity}
        title="This swarm is no longer active"
        message="A swarm ends after 12 hours without a new quake."
        action={{ label: 'See recent earthquakes', onPress: () => navigation.replace('QuakeList') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
