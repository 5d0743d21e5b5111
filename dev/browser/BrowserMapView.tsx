import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
  type RefAttributes,
} from 'react';
import { View } from 'react-native';
import type { MapPressEvent, MapViewProps, Region } from 'react-native-maps';
import { ReliefBackdrop } from '../../src/components/map/ReliefBackdrop';
import type { MapHandle } from '../../src/hooks/DependencyContext';
import { useLayoutSize } from '../../src/hooks/useLayoutSize';
import type { Point, Size } from '../../src/types/geometry';
import { ProjectionContext } from './BrowserMapOverlays';
import { useMapCamera } from './useMapCamera';

const MAX_TAP_DISTANCE = 6;
const ZOOM_PER_WHEEL_PIXEL = 0.002;

type BrowserMapProps = MapViewProps & RefAttributes<MapHandle>;

function MapSurface({
  ref,
  size,
  initialRegion,
  mapPadding,
  mapType,
  onMapReady,
  onRegionChangeComplete,
  onPress,
  children,
}: BrowserMapProps & { size: Size; initialRegion: Region }): ReactElement {
  const { projection, visibleRegion, showRegion, moveCamera } = useMapCamera(
    initialRegion,
    size,
    mapPadding,
  );
  const pointersRef = useRef(new Map<number, Point>());
  const dragDistanceRef = useRef(0);

  useImperativeHandle(ref, () => ({ animateToRegion: (region) => showRegion(region) }), [
    showRegion,
  ]);
  const reportRegion = useEffectEvent((region: Region) => {
    onMapReady?.();
    onRegionChangeComplete?.(region, {});
  });
  useEffect(() => reportRegion(visibleRegion), [visibleRegion]);

  function addPointer({ pointerId, clientX, clientY }: PointerEvent): void {
    pointersRef.current.set(pointerId, { x: clientX, y: clientY });
    dragDistanceRef.current = 0;
  }

  function removePointer({ pointerId }: PointerEvent): void {
    pointersRef.current.delete(pointerId);
  }

  function movePointer({ pointerId, clientX: x, clientY: y }: PointerEvent): void {
    const pointers = pointersRef.current;
    const previous = pointers.get(pointerId);
    if (!previous) return;
    const other = [...pointers.values()].find((point) => point !== previous);
    const zoomFactor = other
      ? Math.hypot(x - other.x, y - other.y) /
        Math.hypot(previous.x - other.x, previous.y - other.y)
      : 1;
    moveCamera((x - previous.x) / pointers.size, (y - previous.y) / pointers.size, zoomFactor);
    dragDistanceRef.current += Math.hypot(x - previous.x, y - previous.y);
    pointers.set(pointerId, { x, y });
  }

  function suppressClickAfterDrag(event: MouseEvent): void {
    if (dragDistanceRef.current > MAX_TAP_DISTANCE) event.stopPropagation();
  }

  function reportPress({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const { lat, lon } = projection.unprojectPoint({ x: clientX - left, y: clientY - top });
    // The app reads only the coordinate of the native event.
    onPress?.({ nativeEvent: { coordinate: { latitude: lat, longitude: lon } } } as MapPressEvent);
  }

  return (
    <div
      data-testid="map"
      onPointerDown={addPointer}
      onPointerMove={movePointer}
      onPointerUp={removePointer}
      onPointerLeave={removePointer}
      onWheel={({ deltaY }) => moveCamera(0, 0, Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL))}
      onClickCapture={suppressClickAfterDrag}
      onClick={reportPress}
      style={{
        ...size,
        position: 'absolute',
        overflow: 'clip',
        touchAction: 'none',
        userSelect: 'none',
      }}
    >
      <div style={{ filter: mapType === 'hybrid' ? 'saturate(2.2)' : undefined }}>
        <ReliefBackdrop projection={projection} />
      </div>
      <ProjectionContext value={projection}>{children}</ProjectionContext>
    </div>
  );
}

/** Stands in for the `MapView` of react-native-maps: it pans and zooms over the relief map. */
export function BrowserMapView({
  style,
  initialRegion,
  ...mapProps
}: BrowserMapProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={style}>
      {size && initialRegion && (
        <MapSurface {...mapProps} size={size} initialRegion={initialRegion} />
      )}
    </View>
  );
}
