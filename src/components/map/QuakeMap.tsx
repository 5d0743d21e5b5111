import { memo, useCallback, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDeviceComponents } from '../../hooks/DependencyContext';
import { getQuake } from '../../services/catalog/getQuake';
import { selectMarkers, type MarkerData } from '../../services/catalog/selectMarkers';
import { describeMagnitude } from '../../services/formatting/formatQuake';
import { getMagnitudeClass } from '../../services/quakes/magnitude';
import { getMarkerSide } from '../../styles/magnitudeScale';
import type { QuakeSelection } from '../../types/catalog';
import type { Quake } from '../../types/quake';
import { MagnitudeDot } from '../quakes/MagnitudeDot';
import { CENTER_ANCHOR, SelectionMarker } from './LandmarkMarkers';
import { MARKER_IMAGES } from './markerImages';
import { TileMap, type TileMapProps } from './TileMap';

interface QuakeMarkerProps extends Omit<MarkerData, 'quakeIndex'> {
  onPress: (markerId: string) => void;
}

/** Android rasterizes a child view slowly, and iOS does not load `image`. */
const QuakeMarker = memo(function QuakeMarker({
  markerId,
  lat,
  lon,
  mag,
  onPress,
}: QuakeMarkerProps): ReactElement {
  const { Marker } = useDeviceComponents();
  const magnitudeClass = getMagnitudeClass(mag);
  const side = getMarkerSide(magnitudeClass);
  const usesImage = Platform.OS === 'android';
  return (
    <Marker
      accessibilityLabel={`${describeMagnitude(mag)} earthquake`}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTER_ANCHOR}
      zIndex={magnitudeClass + 1}
      tracksViewChanges={false}
      image={usesImage ? MARKER_IMAGES[magnitudeClass] : undefined}
      stopPropagation
      onPress={() => onPress(markerId)}
    >
      {!usesImage && (
        <View collapsable={false} style={[styles.marker, { width: side, height: side }]}>
          <MagnitudeDot magnitudeClass={magnitudeClass} />
        </View>
      )}
    </Marker>
  );
});

interface QuakeMapProps extends Omit<TileMapProps, 'children'> {
  selection: QuakeSelection;
  selectedQuake: Quake | null;
  onPressQuake: (quake: Quake) => void;
}

/** A `TileMap` with a marker for each of the strongest quakes of `selection`. */
export function QuakeMap({
  selection,
  selectedQuake,
  onPressQuake,
  ...mapProps
}: QuakeMapProps): ReactElement {
  const markers = useMemo(() => selectMarkers(selection), [selection]);

  // The ref keeps the press handler stable, so that a poll re-renders only the changed markers.
  const latestPropsRef = useRef({ markers, selection, onPressQuake });
  useLayoutEffect(() => {
    latestPropsRef.current = { markers, selection, onPressQuake };
  });
  const handleMarkerPress = useCallback((markerId: string) => {
    const props = latestPropsRef.current;
    const marker = props.markers.find((candidate) => candidate.markerId === markerId);
    if (marker) props.onPressQuake(getQuake(props.selection.catalog, marker.quakeIndex));
  }, []);

  return (
    <TileMap {...mapProps}>
      {selectedQuake && <SelectionMarker coordinates={selectedQuake} />}
      {markers.map(({ markerId, lat, lon, mag }) => (
        <QuakeMarker
          key={markerId}
          markerId={markerId}
          lat={lat}
          lon={lon}
          mag={mag}
          onPress={handleMarkerPress}
        />
      ))}
    </TileMap>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center' },
});
