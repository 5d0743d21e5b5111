import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import reliefBbox from '../../../assets/geography/relief-bbox.json';
import darkRelief from '../../../assets/geography/relief-dark.webp';
import lightRelief from '../../../assets/geography/relief-light.webp';
import { useTheme } from '../../hooks/useTheme';
import { HAWAII_LAND, WORLD_LAND } from '../../services/geometry/coastlines';
import type { MapProjection } from '../../services/geometry/createMapProjection';
import { isInRegion } from '../../services/geometry/regions';

const RELIEF_IMAGES = { dark: darkRelief, light: lightRelief };
const NEIGHBOR_ISLANDS = { ...HAWAII_LAND, coordinates: HAWAII_LAND.coordinates.slice(1) };
/** Omits Antarctica, which this projection stretches into a band across the whole map. */
const MAPPED_WORLD_LAND = {
  ...WORLD_LAND,
  coordinates: WORLD_LAND.coordinates.filter(([ring]) => ring.some(([, lat]) => lat > -60)),
};
/** No other land lies within half this distance of Hawaii. */
const MAX_HAWAII_VIEW_KM = 5000;

function showsOnlyHawaii({ size, dpPerKm, unprojectPoint }: MapProjection): boolean {
  const center = unprojectPoint({ x: size.width / 2, y: size.height / 2 });
  const diagonalKm = Math.hypot(size.width, size.height) / dpPerKm;
  return isInRegion(center, 'hawaii') && diagonalKm < MAX_HAWAII_VIEW_KM;
}

/** Sea, land and the shaded relief of Hawaiʻi Island, from bundled data. */
export const ReliefBackdrop = memo(function ReliefBackdrop({
  projection,
}: {
  projection: MapProjection;
}): ReactElement {
  const { name: themeName, colors } = useTheme();
  const { size, projectCoordinates, projectGeometry } = projection;
  const topLeft = projectCoordinates({ lat: reliefBbox.maxLat, lon: reliefBbox.minLon });
  const bottomRight = projectCoordinates({ lat: reliefBbox.minLat, lon: reliefBbox.maxLon });
  const imageFrame = {
    left: topLeft.x,
    top: topLeft.y,
    width: Math.max(0, bottomRight.x - topLeft.x),
    height: bottomRight.y - topLeft.y,
  };

  return (
    <View style={[styles.backdrop, size, { backgroundColor: colors.sea }]}>
      <Image
        source={RELIEF_IMAGES[themeName]}
        contentFit="fill"
        style={[styles.layer, imageFrame]}
      />
      <Svg {...size} style={styles.layer}>
        {!showsOnlyHawaii(projection) && (
          <Path
            d={projectGeometry(MAPPED_WORLD_LAND)}
            fill={colors.land}
            stroke={colors.coastline}
            strokeWidth={0.4}
          />
        )}
        <Path d={projectGeometry(NEIGHBOR_ISLANDS)} fill={colors.land} />
        <Path
          d={projectGeometry(HAWAII_LAND)}
          fill="none"
          stroke={colors.coastline}
          strokeWidth={0.8}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
