import { atom } from 'jotai';
import { historicViewRecord } from '../../services/historic/historicRecords';
import { LIVE_SOURCES } from '../../services/quakes/liveSources';
import { isRelativeRange } from '../../services/quakes/timeRanges';
import { liveViewRecord, type LiveView } from '../../services/storage/liveViewRecord';
import type { DataSource, HistoricData, LiveSourceId } from '../../types/dataSource';
import type { Filter, LiveFilter, RegionId } from '../../types/filter';
import { servicesAtom } from './servicesAtom';

/** Keeps its value while a historic source is open, so that returning to live restores it. */
export const liveViewAtom = atom<LiveView & LiveFilter>({
  ...liveViewRecord.defaultValue,
  query: '',
});

/** Null while a live source is displayed. */
export const historicViewAtom = atom<(HistoricData & { filter: Filter }) | null>(null);

export const liveSourceIdAtom = atom((get) => get(liveViewAtom).sourceId);

export const liveRangeAtom = atom((get) => get(liveViewAtom).range);

export const sourceAtom = atom(
  (get): DataSource => get(historicViewAtom)?.source ?? LIVE_SOURCES[get(liveSourceIdAtom)],
);

/** The filter of the displayed source. Writing it never changes the source. */
export const filterAtom = atom(
  (get): Filter => get(historicViewAtom)?.filter ?? get(liveViewAtom),
  (get, set, changes: Partial<Filter>) => {
    const historicView = get(historicViewAtom);
    if (historicView) {
      set(historicViewAtom, { ...historicView, filter: { ...historicView.filter, ...changes } });
      return;
    }
    const liveView = get(liveViewAtom);
    const range = changes.range && isRelativeRange(changes.range) ? changes.range : liveView.range;
    set(liveViewAtom, { ...liveView, ...changes, range });
  },
);

/** While a screen changes the live region temporarily, the region that it will restore. */
export const restoredRegionAtom = atom<RegionId | null>(null);

/** Makes the current live source, region and range those of the next launch. */
export const saveLiveViewAtom = atom(null, (get) => {
  const { sourceId, range } = get(liveViewAtom);
  const region = get(restoredRegionAtom) ?? get(liveViewAtom).region;
  get(servicesAtom)
    .recordStore.updateRecord(liveViewRecord, () => ({ sourceId, region, range }))
    // The choice is already in effect; a failed write changes only the next launch's view.
    .catch(() => undefined);
});

/** Makes the current historic source and filter, or their absence, those of the next launch. */
export const saveHistoricViewAtom = atom(null, (get) => {
  const view = get(historicViewAtom);
  const storedView = view && {
    sourceId: view.source.id,
    region: view.filter.region,
    range: view.filter.range,
  };
  get(servicesAtom)
    .recordStore.updateRecord(historicViewRecord, () => storedView)
    .catch(() => undefined);
});

/** Displays every quake of a historic source. */
export const showHistoricDataAtom = atom(null, (_get, set, data: HistoricData) => {
  const filter: Filter = { region: data.source.enclosingRegion, range: 'all', query: '' };
  set(historicViewAtom, { ...data, filter });
  set(saveHistoricViewAtom);
});

export const closeHistoricViewAtom = atom(null, (_get, set) => {
  set(historicViewAtom, null);
  set(saveHistoricViewAtom);
});

export const selectLiveSourceAtom = atom(null, (_get, set, sourceId: LiveSourceId) => {
  set(closeHistoricViewAtom);
  set(liveViewAtom, (view) => ({
    ...view,
    sourceId,
    range: sourceId === 'notable' ? 'd30' : view.range,
  }));
  set(saveLiveViewAtom);
});
