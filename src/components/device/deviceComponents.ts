import MapView, { Marker, Polygon } from 'react-native-maps';
import type { DeviceComponents } from '../../hooks/DependencyContext';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

export const deviceComponents: DeviceComponents = {
  DateTimePicker: DeviceDateTimePicker,
  MapView,
  Marker,
  Polygon,
};
