import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { ReliefMap } from '../../components/map/ReliefMap';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useTheme } from '../../hooks/useTheme';
import { REGION_VIEWPORTS } from '../../services/geometry/regionViewports';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import { SPACING } from '../../styles/tokens';
import type { Point } from '../../types/geometry';

const MAP_HEIGHT_RATIO = 0.25;
/** Fractions of the map's height. */
const RING_RADII = [0.07, 0.16, 0.28];

function SignalRings({ center, mapHeight }: { center: Point; mapHeight: number }): ReactElement {
  const { colors } = useTheme();
  const circleProps = { cx: center.x, cy: center.y, fill: colors.data };
  return (
    <>
      {RING_RADII.map((radius, ringIndex) => (
        <Circle
          key={radius}
          {...circleProps}
          r={radius * mapHeight}
          fillOpacity={0.1}
          stroke={colors.data}
          strokeOpacity={0.9 / (ringIndex + 1)}
          strokeWidth={1.5}
        />
      ))}
      <Circle {...circleProps} r={5} />
    </>
  );
}

export function AlertsIntroduction(): ReactElement {
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  return (
    <Card isPadded={false}>
      <ReliefMap
        bbox={REGION_VIEWPORTS.bigIsland}
        summary="Illustration: rings spreading from Kīlauea across Hawaiʻi Island"
        style={{ height: mapHeight }}
      >
        {(projection) => (
          <SignalRings
            center={projection.projectCoordinates(VOLCANOES.kilauea)}
            mapHeight={mapHeight}
          />
        )}
      </ReliefMap>
      <View style={styles.text}>
        <AppText preset="heading" role="heading">
          Know when the island moves
        </AppText>
        <AppText color="textSecondary">
          Alerts are free and work with the app closed. Turn one on below, or tap + to make your
          own.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, padding: SPACING.lg },
});
