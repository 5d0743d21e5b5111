import type { QuakeSelection } from '../../types/catalog';
import type { SlicedTask } from '../../types/slicedTask';
import { findSeismicArea, type SeismicAreaId } from '../geometry/findSeismicArea';
import { VOLCANO_IDS } from '../geometry/volcanoes';
import { processInSlices } from '../scheduling/slicedTasks';

export interface AreaCount {
  areaId: SeismicAreaId;
  count: number;
}

/** Returns the five volcanoes and any other area with quakes, by descending count. */
export function* countByArea({ catalog, quakeIndexes }: QuakeSelection): SlicedTask<AreaCount[]> {
  const { lats, lons, depthsKm } = catalog;
  const counts = new Map<SeismicAreaId, number>(VOLCANO_IDS.map((id) => [id, 0]));
  yield* processInSlices(quakeIndexes.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const index = quakeIndexes[position];
      const areaId = findSeismicArea({ lat: lats[index], lon: lons[index] }, depthsKm[index]);
      counts.set(areaId, (counts.get(areaId) ?? 0) + 1);
    }
  });
  return Array.from(counts, ([areaId, count]) => ({ areaId, count })).sort(
    (first, second) => second.count - first.count,
  );
}
