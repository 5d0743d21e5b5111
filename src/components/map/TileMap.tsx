import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { isOnlineAtom } from '../../hooks/atoms/deviceAtoms';
import { useDeviceComponents, type MapHandle } from '../../hooks/DependencyContext';
import { useTheme } from '../../hooks/useTheme';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { getBoundingBoxCenter } from '../../services/geometry/boundingBox';
import { HAWAII_LAND } from '../../services/geometry/coastlines';
import { VOLCANOES } from '../../services/geometry/volcanoes';
import { applyOpacity } from '../../styles/applyOpacity';
import { createGoogleMapStyle } from '../../styles/createGoogleMapStyle';
import { RADII, TRANSITION_MS } from '../../styles/tokens';
import type { BoundingBox, Coordinates } from '../../types/geometry';
import { HomeMarker, VolcanoMarker } from './LandmarkMarkers';

/** Beyond this view width the volcano labels would overlap. */
const MAX_LABELLED_LONGITUDE_DELTA = 4;
/** The platform maps cannot fit the whole world on a phone, so a wider area shows the Pacific. */
const PACIFIC_REGION: Region = {
  latitude: 10,
  longitude: -165,
  latitudeDelta: 130,
  longitudeDelta: 200,
};

const COASTLINE_RINGS = HAWAII_LAND.coordinates.map(([ring]) =>
  ring.map(([longitude, latitude]) => ({ latitude, longitude })),
);

function convertToMapRegion(bbox: BoundingBox): Region {
  const longitudeDelta = bbox.maxLon - bbox.minLon;
  if (longitudeDelta > PACIFIC_REGION.longitudeDelta) return PACIFIC_REGION;
  const center = getBoundingBoxCenter(bbox);
  return {
    latitude: center.lat,
    longitude: center.lon,
    latitudeDelta: bbox.maxLat - bbox.minLat,
    longitudeDelta,
  };
}

export interface TileMapProps {
  /** The camera moves to this area whenever it or `recenterCount` changes. */
  viewport: BoundingBox;
  recenterCount?: number;
  isSatellite?: boolean;
  homePoint: Coordinates | null;
  /** The height of the controls that cover the top of the map. */
  topInset?: number;
  onPress?: (coordinates: Coordinates) => void;
  children?: ReactNode;
}

/** The platform's map in the app's theme, above a `BottomPanel`. */
export function TileMap({
  viewport,
  recenterCount,
  isSatellite = false,
  homePoint,
  topInset = 0,
  onPress,
  children,
}: TileMapProps): ReactElement {
  const { MapView, Polygon } = useDeviceComponents();
  const theme = useTheme();
  const isOnline = useVisibleAtomValue(isOnlineAtom);
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapHandle>(null);
  const mapStyle = useMemo(() => createGoogleMapStyle(theme), [theme]);
  const [initialRegion] = useState(() => convertToMapRegion(viewport));
  const [isMapReady, setIsMapReady] = useState(false);
  const [areLabelsVisible, setAreLabelsVisible] = useState(
    initialRegion.longitudeDelta <= MAX_LABELLED_LONGITUDE_DELTA,
  );

  useEffect(() => {
    if (!isMapReady) return;
    const durationMs = isMotionReduced ? 0 : TRANSITION_MS;
    mapRef.current?.animateToRegion(convertToMapRegion(viewport), durationMs);
  }, [viewport, recenterCount, isMapReady, isMotionReduced]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      userInterfaceStyle={theme.name}
      customMapStyle={mapStyle}
      // Android throws if padding is set before the map is ready.
      mapPadding={
        isMapReady ? { top: topInset, bottom: RADII.sheet, left: 0, right: 0 } : undefined
      }
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeComplete={(region) =>
        setAreLabelsVisible(region.longitudeDelta <= MAX_LABELLED_LONGITUDE_DELTA)
      }
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {!isOnline &&
        COASTLINE_RINGS.map((ring, islandIndex) => (
          <Polygon
            key={islandIndex}
            coordinates={ring}
            strokeColor={theme.colors.coastline}
            fillColor={applyOpacity(theme.colors.land, 0.5)}
            strokeWidth={1.5}
          />
        ))}
      {areLabelsVisible &&
        Object.values(VOLCANOES).map((volcano) => (
          <VolcanoMarker key={`${volcano.id}:${theme.name}`} volcano={volcano} />
        ))}
      {homePoint && <HomeMarker key={theme.name} homePoint={homePoint} />}
      {children}
    </MapView>
  );
}
