import { LazySceneCanvas } from '../../src/components/device/LazySceneCanvas';
import type { DeviceComponents } from '../../src/hooks/DependencyContext';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMarker, BrowserPolygon } from './BrowserMapOverlays';
import { BrowserMapView } from './BrowserMapView';

export const browserComponents: DeviceComponents = {
  DateTimePicker: BrowserDateTimePicker,
  MapView: BrowserMapView,
  Marker: BrowserMarker,
  Polygon: BrowserPolygon,
  SceneCanvas: LazySceneCanvas,
};
