import type { Volcano, VolcanoId } from '../../types/volcano';

export const VOLCANO_IDS = [
  'kilauea',
  'maunaLoa',
  'hualalai',
  'maunaKea',
  'kamaehuakanaloa',
] as const;

/** Summit positions and elevations from the USGS volcano records. */
export const VOLCANOES: Record<VolcanoId, Volcano> = {
  kilauea: { id: 'kilauea', name: 'Kīlauea', lat: 19.421, lon: -155.287, elevationM: 1247 },
  maunaLoa: { id: 'maunaLoa', name: 'Mauna Loa', lat: 19.475, lon: -155.608, elevationM: 4170 },
  hualalai: { id: 'hualalai', name: 'Hualālai', lat: 19.692, lon: -155.87, elevationM: 2523 },
  maunaKea: { id: 'maunaKea', name: 'Mauna Kea', lat: 19.82, lon: -155.47, elevationM: 4207 },
  kamaehuakanaloa: {
    id: 'kamaehuakanaloa',
    name: 'Kamaʻehuakanaloa',
    lat: 18.92,
    lon: -155.27,
    elevationM: -975,
  },
};
