import type { BoundingBox, Coordinates } from '../../types/geometry';
import type { VolcanoId } from '../../types/volcano';
import { isInBoundingBox } from './boundingBox';
import { SEAMOUNT_BBOX } from './regions';
import { VOLCANOES } from './volcanoes';

/** The deep quakes under Pāhala are in the mantle and belong to no single volcano. */
export type SeismicAreaId = VolcanoId | 'deepPahala' | 'elsewhere';

const PAHALA_MIN_DEPTH_KM = 20;
const PAHALA_BBOX: BoundingBox = { minLat: 19.05, maxLat: 19.3, minLon: -155.6, maxLon: -155.3 };

/** The first match applies. Kīlauea's boxes step along its border with Mauna Loa. */
const VOLCANO_BBOXES: (BoundingBox & { id: VolcanoId })[] = [
  { id: 'kilauea', minLat: 19.37, maxLat: 19.45, minLon: -155.33, maxLon: -154.6 },
  { id: 'kilauea', minLat: 19.3, maxLat: 19.37, minLon: -155.39, maxLon: -154.6 },
  { id: 'kamaehuakanaloa', ...SEAMOUNT_BBOX },
  { id: 'kilauea', minLat: 19.05, maxLat: 19.3, minLon: -155.44, maxLon: -154.6 },
  { id: 'kilauea', minLat: 19.45, maxLat: 19.62, minLon: -155.12, maxLon: -154.6 },
  { id: 'hualalai', minLat: 19.55, maxLat: 19.9, minLon: -156.1, maxLon: -155.75 },
  { id: 'maunaKea', minLat: 19.7, maxLat: 20.05, minLon: -155.75, maxLon: -155.05 },
  { id: 'maunaLoa', minLat: 18.9, maxLat: 19.7, minLon: -156, maxLon: -155 },
];

/** Assigns a hypocenter to an approximate area. `depthKm` is NaN when unknown. */
export function findSeismicArea(epicenter: Coordinates, depthKm: number): SeismicAreaId {
  if (depthKm > PAHALA_MIN_DEPTH_KM && isInBoundingBox(epicenter, PAHALA_BBOX)) return 'deepPahala';
  // An indexed loop, because a search calls this for each of 300,000 rows.
  for (let index = 0; index < VOLCANO_BBOXES.length; index++) {
    if (isInBoundingBox(epicenter, VOLCANO_BBOXES[index])) return VOLCANO_BBOXES[index].id;
  }
  return 'elsewhere';
}

export function getSeismicAreaName(areaId: SeismicAreaId): string {
  if (areaId === 'deepPahala') return 'Deep under Pāhala';
  return areaId === 'elsewhere' ? 'Elsewhere' : VOLCANOES[areaId].name;
}
