import MapView, { Marker, Polygon } from 'react-native-maps';
import type { DeviceComponents } from '../../hooks/DependencyContext';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { LazySceneCanvas } from './LazySceneCanvas';

export const deviceComponents: DeviceComponents = {
  DateTimePicker: DeviceDateTimePicker,
  MapView,
  Marker,
  Polygon,
  SceneCanvas: LazySceneCanvas,
};
