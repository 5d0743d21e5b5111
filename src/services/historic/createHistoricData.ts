import type { QuakeCatalog } from '../../types/catalog';
import type { HistoricData, HistoricDataSource } from '../../types/dataSource';
import type { RegionId } from '../../types/filter';
import type { SlicedTask } from '../../types/slicedTask';
import { isInRegion, REGION_IDS } from '../geometry/regions';
import { processInSlices, runTaskInSlices } from '../scheduling/slicedTasks';

function* findEnclosingRegion({ count, lats, lons }: QuakeCatalog): SlicedTask<RegionId> {
  const worldIndex = REGION_IDS.indexOf('world');
  let regionIndex = 0;
  yield* processInSlices(count, (start, end) => {
    for (let index = start; index < end && regionIndex < worldIndex; index++) {
      const epicenter = { lat: lats[index], lon: lons[index] };
      while (regionIndex < worldIndex && !isInRegion(epicenter, REGION_IDS[regionIndex])) {
        regionIndex++;
      }
    }
  });
  return REGION_IDS[regionIndex];
}

/** Summarizes `catalog`, which must not be empty, as a data source. */
export async function createHistoricData(
  catalog: QuakeCatalog,
  identity: Pick<HistoricDataSource, 'id' | 'label' | 'filename' | 'bytes'>,
): Promise<HistoricData> {
  const source: HistoricDataSource = {
    ...identity,
    kind: 'historic',
    count: catalog.count,
    oldestTime: catalog.times[0],
    newestTime: catalog.times[catalog.count - 1],
    enclosingRegion: await runTaskInSlices(findEnclosingRegion(catalog)),
    loadedAt: Date.now(),
  };
  return { source, catalog };
}
