import { Marker, Polygon } from 'react-native-maps';
import type { DeviceComponents } from '../../hooks/DependencyContext';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { DeviceMapView } from './DeviceMapView';
import { LazySceneCanvas } from './LazySceneCanvas';

export const deviceComponents: DeviceComponents = {
  DateTimePicker: DeviceDateTimePicker,
  MapView: DeviceMapView,
  Marker,
  Polygon,
  SceneCanvas: LazySceneCanvas,
};
