import type { HistoricData, HistoricSourceId } from '../../types/dataSource';
import type { AppServices } from '../../types/services';
import { decodeCatalog } from '../catalog/catalogFormat';
import { createHistoricData } from './createHistoricData';
import { openSavedCatalog } from './savedCatalogs';

/** Opens a catalog that is already on the device. */
export async function openHistoricSource(
  services: AppServices,
  sourceId: HistoricSourceId,
): Promise<HistoricData> {
  if (sourceId !== 'bundled') return openSavedCatalog(services, sourceId);
  const bytes = await services.readBundledCatalog();
  const catalog = await decodeCatalog(bytes, sourceId, services.computeSha256);
  return createHistoricData(catalog, { id: sourceId, label: 'Since 1900', bytes: bytes.length });
}
