import { createContext, useContext, type MouseEvent, type ReactElement } from 'react';
import type { MapMarkerProps, MapPolygonProps, MarkerPressEvent } from 'react-native-maps';
import type { MapProjection } from '../../src/services/geometry/createMapProjection';

export const ProjectionContext = createContext<MapProjection | null>(null);

function useProjection(): MapProjection {
  const projection = useContext(ProjectionContext);
  if (projection === null) throw new Error('A map overlay must be a child of BrowserMapView');
  return projection;
}

export function BrowserMarker({
  coordinate,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const { x, y } = useProjection().projectCoordinates({
    lat: coordinate.latitude,
    lon: coordinate.longitude,
  });

  function reportPress(event: MouseEvent): void {
    event.stopPropagation();
    // The app reads no field of the native event.
    onPress?.({ nativeEvent: { coordinate } } as MarkerPressEvent);
  }

  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={reportPress}
      style={{
        position: 'absolute',
        display: 'flex',
        zIndex,
        transform: `translate(${x}px, ${y}px) translate(-50%, -50%)`,
        pointerEvents: onPress ? 'auto' : 'none',
        cursor: 'pointer',
      }}
    >
      {children}
    </div>
  );
}

export function BrowserPolygon({
  coordinates,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapPolygonProps): ReactElement {
  const { size, projectCoordinates } = useProjection();
  const points = coordinates
    .map(({ latitude, longitude }) => projectCoordinates({ lat: latitude, lon: longitude }))
    .map(({ x, y }) => `${x},${y}`);
  return (
    <svg {...size} style={{ position: 'absolute', pointerEvents: 'none' }}>
      <polygon
        points={points.join(' ')}
        fill={fillColor}
        stroke={strokeColor}
        strokeWidth={strokeWidth}
      />
    </svg>
  );
}
