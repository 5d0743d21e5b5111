import { useImperativeHandle, useRef, type ReactElement, type RefAttributes } from 'react';
import MapView, { type MapViewProps } from 'react-native-maps';
import type { MapHandle } from '../../hooks/DependencyContext';

/** Neither platform passes a marker's label to its screen reader, so the map is hidden from them. */
export function DeviceMapView({
  ref,
  ...mapProps
}: MapViewProps & RefAttributes<MapHandle>): ReactElement {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: (region, durationMs) => mapRef.current?.animateToRegion(region, durationMs),
    }),
    [],
  );
  return (
    <MapView
      ref={mapRef}
      {...mapProps}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    />
  );
}
