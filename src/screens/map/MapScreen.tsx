import type { ReactElement } from 'react';
import { FilterPills } from '../../components/quakes/FilterPills';
import { QuakeMapView } from './QuakeMapView';

export function MapScreen(): ReactElement {
  return <QuakeMapView filterControls={<FilterPills hasSearchField />} />;
}
