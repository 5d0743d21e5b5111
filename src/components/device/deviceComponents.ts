import MapView, { Marker, Polygon } from 'react-native-maps';
import type { DeviceComponents } from '../../hooks/DependencyContext';

export const deviceComponents: DeviceComponents = { MapView, Marker, Polygon };
