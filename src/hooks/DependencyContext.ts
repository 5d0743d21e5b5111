import { createContext, useContext, type ComponentType, type RefAttributes } from 'react';
import type { MapMarkerProps, MapPolygonProps, MapViewProps, Region } from 'react-native-maps';
import type { DateTimePickerProps } from '../types/dateTimePicker';
import type { SceneCanvasProps } from '../types/scene';
import type { AppServices } from '../types/services';

export interface MapHandle {
  animateToRegion(region: Region, durationMs?: number): void;
}

/** Native views that an entry point supplies. */
export interface DeviceComponents {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps & RefAttributes<MapHandle>>;
  Marker: ComponentType<MapMarkerProps>;
  Polygon: ComponentType<MapPolygonProps>;
  SceneCanvas: ComponentType<SceneCanvasProps>;
}

export interface AppDependencies {
  services: AppServices;
  components: DeviceComponents;
}

export const DependencyContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = useContext(DependencyContext);
  if (dependencies === null) throw new Error('DependencyContext has no provider');
  return dependencies;
}

export function useServices(): AppServices {
  return useDependencies().services;
}

export function useDeviceComponents(): DeviceComponents {
  return useDependencies().components;
}
