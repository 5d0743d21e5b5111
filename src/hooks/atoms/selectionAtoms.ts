import { bisectLeft } from 'd3-array';
import { atom, type Getter } from 'jotai';
import { createCatalog } from '../../services/catalog/createCatalog';
import { filterQuakes } from '../../services/catalog/filterQuakes';
import { findSelectedQuake } from '../../services/catalog/findSelectedQuake';
import { getLiveAnchorTime } from '../../services/quakes/getDataStatus';
import { selectSourceQuakes } from '../../services/quakes/liveSources';
import { LIVE_SOURCE_ID } from '../../services/quakes/parseFeed';
import { parseSearchQuery } from '../../services/quakes/parseSearchQuery';
import { getHistoricWindow, getRelativeWindow } from '../../services/quakes/timeRanges';
import type { QuakeSelection } from '../../types/catalog';
import type { RegionId, TimeWindow } from '../../types/filter';
import type { Quake } from '../../types/quake';
import { liveDataStatusAtom } from './dataStatusAtoms';
import { nowAtom } from './deviceAtoms';
import { feedStoresAtom } from './feedAtoms';
import { filterAtom, historicViewAtom, liveRangeAtom, liveSourceIdAtom } from './sourceAtoms';

export const timeWindowAtom = atom((get): TimeWindow => {
  const historicView = get(historicViewAtom);
  if (historicView) return getHistoricWindow(historicView.filter.range, historicView.catalog);
  const anchorTime = getLiveAnchorTime(get(liveDataStatusAtom), get(nowAtom));
  return getRelativeWindow(get(liveRangeAtom), anchorTime);
});

// The next two number-valued atoms keep a clock tick from rebuilding the catalog or the selection.

const liveCatalogStartAtom = atom((get) => {
  const status = get(liveDataStatusAtom);
  if (status.state !== 'ready') return Infinity;
  return getRelativeWindow(get(liveRangeAtom), status.generated).start;
});

const liveCatalogAtom = atom((get) => {
  const startTime = get(liveCatalogStartAtom);
  const quakes = selectSourceQuakes(get(feedStoresAtom), get(liveSourceIdAtom));
  return createCatalog(
    quakes.filter((quake) => quake.time >= startTime),
    LIVE_SOURCE_ID,
  );
});

const oldestLiveTimeAtom = atom((get) => {
  const { times } = get(liveCatalogAtom);
  return times[bisectLeft(times, get(timeWindowAtom).start)] ?? Infinity;
});

function selectQuakes(get: Getter, region: RegionId): QuakeSelection {
  const historicCatalog = get(historicViewAtom)?.catalog;
  const catalog = historicCatalog ?? get(liveCatalogAtom);
  const timeWindow = historicCatalog
    ? get(timeWindowAtom)
    : { start: get(oldestLiveTimeAtom), end: Infinity };
  const { query } = get(filterAtom);
  const criteria = { region, timeWindow, ...parseSearchQuery(query) };
  return { catalog, quakeIndexes: filterQuakes(catalog, criteria) };
}

/** The filtered quakes of the displayed source, shared by every view. */
export const quakeSelectionAtom = atom((get) => selectQuakes(get, get(filterAtom).region));

/** The quakes that the Globe opens with. */
export const worldwideSelectionAtom = atom((get) => selectQuakes(get, 'world'));

/** The quake that the user tapped last, which every view highlights. */
export const selectedQuakeAtom = atom<Quake | null>(null);

/** The current version of the selected quake, or null while the selection does not contain it. */
export const displayedSelectedQuakeAtom = atom((get) => {
  const selectedQuake = get(selectedQuakeAtom);
  return selectedQuake && findSelectedQuake(get(quakeSelectionAtom), selectedQuake);
});
