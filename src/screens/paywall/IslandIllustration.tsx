import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { createRidgelines } from '../../services/geometry/createRidgelines';
import { getDepthColor } from '../../styles/depthScale';

/** Coordinates are km from the island's center at sea level. */
const VIEW_BOX = '-110 -42 220 160';
const RING_DEPTHS_KM = [40, 25, 13, 5];
const RING_SPACING = 20;
const RING_RADIUS_KM = 92;
const FORESHORTENING = 0.3;

/** The island's relief above one ring for each color of the depth scale. It fills its parent. */
export function IslandIllustration(): ReactElement {
  const { colors } = useTheme();
  const ridgelines = useMemo(() => createRidgelines(FORESHORTENING), []);
  const radii = { rx: RING_RADIUS_KM, ry: RING_RADIUS_KM * FORESHORTENING };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {RING_DEPTHS_KM.map((depthKm, ringIndex) => (
          <Ellipse
            key={depthKm}
            {...radii}
            cy={(RING_DEPTHS_KM.length - ringIndex) * RING_SPACING}
            fill={getDepthColor(depthKm)}
            fillOpacity={0.14}
            stroke={getDepthColor(depthKm)}
            strokeWidth={0.6}
          />
        ))}
        <Ellipse {...radii} fill={colors.sea} stroke={colors.coastline} strokeWidth={0.5} />
        {ridgelines.map((path) => (
          <Path
            key={path}
            d={path}
            fill={colors.land}
            stroke={colors.coastline}
            strokeWidth={0.35}
          />
        ))}
      </Svg>
    </View>
  );
}
