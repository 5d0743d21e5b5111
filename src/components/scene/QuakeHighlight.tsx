import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { sampleElevationM } from '../../services/geometry/elevationGrid';
import { ISLAND_TERRAIN } from '../../services/geometry/islandTerrain';
import type { SceneProjection } from '../../services/scene/createSceneProjection';
import { applyOpacity } from '../../styles/applyOpacity';
import { RADII } from '../../styles/tokens';
import type { Point } from '../../types/geometry';
import type { Hypocenter } from '../../types/scene';
import { LineSegment } from './LineSegment';

const RING_DIAMETER = 28;
const DOT_DIAMETER = 7;
const EPICENTER_DIAMETER = 4;

interface QuakeHighlightProps {
  hypocenter: Hypocenter;
  projection: SceneProjection;
  depthExaggeration: number;
}

function getCircleStyle({ x, y }: Point, diameter: number): ViewStyle {
  const transform = [{ translateX: x - diameter / 2 }, { translateY: y - diameter / 2 }];
  return { width: diameter, height: diameter, transform };
}

/** A ring around the selected quake, with a line up to its epicenter on the ground or the sea. */
export function QuakeHighlight({
  hypocenter,
  projection,
  depthExaggeration,
}: QuakeHighlightProps): ReactElement | null {
  const { colors } = useTheme();
  const { lat, lon } = hypocenter;
  const surfaceElevationM = Math.max(0, sampleElevationM(ISLAND_TERRAIN, hypocenter));
  const epicenter = { lat, lon, depthKm: -surfaceElevationM / 1000 };
  const point = projection.projectHypocenter(hypocenter, depthExaggeration);
  const surfacePoint = projection.projectHypocenter(epicenter, depthExaggeration);
  if (point === null || surfacePoint === null) return null;

  const dotStyle = [styles.circle, { backgroundColor: colors.text }];
  const ringColors = {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.background, 0.45),
  };
  return (
    <View testID="quake-highlight" style={styles.container}>
      <View
        style={[styles.circle, styles.ring, ringColors, getCircleStyle(point, RING_DIAMETER)]}
      />
      <LineSegment start={point} end={surfacePoint} color={applyOpacity(colors.text, 0.8)} />
      <View style={[dotStyle, getCircleStyle(surfacePoint, EPICENTER_DIAMETER)]} />
      <View style={[dotStyle, getCircleStyle(point, DOT_DIAMETER)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, zIndex: 2 },
  circle: { position: 'absolute', borderRadius: RADII.pill },
  ring: { borderWidth: 2 },
});
