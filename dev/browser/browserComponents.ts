import type { DeviceComponents } from '../../src/hooks/DependencyContext';
import { BrowserMarker, BrowserPolygon } from './BrowserMapOverlays';
import { BrowserMapView } from './BrowserMapView';

export const browserComponents: DeviceComponents = {
  MapView: BrowserMapView,
  Marker: BrowserMarker,
  Polygon: BrowserPolygon,
};
