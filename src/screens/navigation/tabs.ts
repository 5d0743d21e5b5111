import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Box from 'lucide-react-native/icons/box';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ComponentType } from 'react';
import type { TabParameters } from '../../types/navigation';
import { AlertsScreen } from '../alerts/AlertsScreen';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { ExploreScreen } from '../explore/ExploreScreen';
import { MapScreen } from '../map/MapScreen';
import { VolcanoesScreen } from '../volcanoes/VolcanoesScreen';

interface Tab {
  name: keyof TabParameters;
  path: string;
  icon: LucideIcon;
  component: ComponentType;
}

export const TABS: Tab[] = [
  { name: 'Home', path: '', icon: House, component: DashboardScreen },
  { name: 'Map', path: 'map', icon: MapIcon, component: MapScreen },
  { name: 'Explore', path: 'explore', icon: Box, component: ExploreScreen },
  { name: 'Volcanoes', path: 'volcanoes', icon: Mountain, component: VolcanoesScreen },
  { name: 'Alerts', path: 'alerts', icon: Bell, component: AlertsScreen },
];
