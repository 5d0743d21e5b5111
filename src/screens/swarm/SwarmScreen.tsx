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
import { ScrollContent } from '../../components/ui/ScrollContent';
import { allFeedStoreAtom } from '../../hooks/atoms/feedAtoms';
import { swarmsAtom } from '../../hooks/atoms/swarmAtoms';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { createCatalog } from '../../services/catalog/createCatalog';
import { createSelection } from '../../services/catalog/createSelection';
import { computeBoundingBox } from '../../services/geometry/boundingBox';
import { describeSwarm } from '../../services/quakes/describeSwarm';
import { LIVE_SOURCE_ID } from '../../services/quakes/parseFeed';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/tokens';
import type { Swarm } from '../../types/quake';
import { MissingSwarm } from './MissingSwarm';

const MAP_MARGIN_DEGREES = 0.16;
const MAP_HEIGHT_RATIO = 0.2;

function SwarmQuakes({ swarm }: { swarm: Swarm }): ReactElement {
  const { height } = useWindowDimensions();
  const { quakes } = useVisibleAtomValue(allFeedStoreAtom);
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

export function SwarmScreen({ route }: ScreenProps<'Swarm'>): ReactElement {
  const { swarmId } = route.params;
  // An alert names one of the swarm's quakes, because the server's swarm id can differ.
  const swarm = useVisibleAtomValue(swarmsAtom).find(({ id, quakeIds, initialQuakeIds }) =>
    [id, ...quakeIds, ...initialQuakeIds].includes(swarmId),
  );
  if (swarm) return <SwarmQuakes swarm={swarm} />;
  return (
    <Screen header={<ScreenHeader title="Swarm" />}>
      <ScrollContent>
        <MissingSwarm />
      </ScrollContent>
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
