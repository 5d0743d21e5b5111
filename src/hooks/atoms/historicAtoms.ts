import { atom } from 'jotai';
import { unwrap } from 'jotai/utils';
import { historicViewRecord, SAVED_CATALOG_RECORDS } from '../../services/historic/historicRecords';
import { openHistoricSource } from '../../services/historic/openHistoricSource';
import { deleteSavedCatalog } from '../../services/historic/savedCatalogs';
import type { SavedSourceId } from '../../types/dataSource';
import { toastAtom } from '../useShowToast';
import { createRecordAtom } from './createRecordAtom';
import { isUnlockedAtom } from './entitlementAtoms';
import { servicesAtom } from './servicesAtom';
import { closeHistoricViewAtom, historicViewAtom, sourceAtom } from './sourceAtoms';

export const savedDownloadAtom = createRecordAtom(SAVED_CATALOG_RECORDS.download);

export const savedFileAtom = createRecordAtom(SAVED_CATALOG_RECORDS.file);

/** Undefined until the asset is read, and if it is unreadable; opening it then reports the error. */
export const bundledSourceAtom = unwrap(
  atom((get) =>
    openHistoricSource(get(servicesAtom), 'bundled').then(
      ({ source }) => source,
      () => undefined,
    ),
  ),
);

/** Reopens the historic source and filter of the previous launch, if paid features are unlocked. */
export const restoreHistoricViewAtom = atom(null, async (get, set) => {
  const services = get(servicesAtom);
  const storedView = services.recordStore.getRecord(historicViewRecord);
  if (storedView === null) return;
  if (!get(isUnlockedAtom)) return set(closeHistoricViewAtom);

  const { sourceId, region, range } = storedView;
  try {
    const data = await openHistoricSource(services, sourceId);
    set(historicViewAtom, { ...data, filter: { region, range, query: '' } });
  } catch {
    set(closeHistoricViewAtom);
    set(toastAtom, { message: 'Your historic source couldn’t be opened. Showing live data.' });
  }
});

export const deleteSavedSourceAtom = atom(null, async (get, set, sourceId: SavedSourceId) => {
  try {
    await deleteSavedCatalog(get(servicesAtom), sourceId);
    if (get(sourceAtom).id === sourceId) set(closeHistoricViewAtom);
  } catch {
    set(toastAtom, { message: 'That source couldn’t be deleted. Try again.' });
  }
});
