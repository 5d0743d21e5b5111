import type { LoadOptions, LoadResult } from '../../types/dataSource';
import type { AppServices } from '../../types/services';
import { decodeCatalog } from '../catalog/catalogFormat';
import { createHistoricData } from './createHistoricData';
import { fetchCatalogFile } from './fetchCatalogFile';
import { SAVED_CATALOG_RECORDS } from './historicRecords';
import { openSavedCatalog, saveCatalog } from './savedCatalogs';

export const DOWNLOAD_LABEL = 'Full catalog';

/** Resolves to null for a missing or corrupt copy, so that the server sends the file again. */
async function readCachedEtag(services: AppServices): Promise<string | null> {
  const etag = services.recordStore.getRecord(SAVED_CATALOG_RECORDS.download)?.etag ?? null;
  return openSavedCatalog(services, 'download').then(
    () => etag,
    () => null,
  );
}

/** Downloads or refreshes the full catalog. The saved copy is replaced only by a verified file. */
export async function downloadCatalog(
  services: AppServices,
  options: LoadOptions,
): Promise<LoadResult> {
  const file = await fetchCatalogFile(services, await readCachedEtag(services), options);
  options.onProgress({ stage: 'parsing' });
  if (file === null) {
    const savedData = await openSavedCatalog(services, 'download');
    return { ...savedData, notes: ['Your copy is already up to date.'] };
  }

  const { bytes, etag } = file;
  const catalog = await decodeCatalog(bytes, 'download', services.computeSha256);
  const data = await createHistoricData(catalog, {
    id: 'download',
    label: DOWNLOAD_LABEL,
    bytes: bytes.length,
  });
  if (options.signal.aborted) throw new Error('The download was aborted by its signal');
  await saveCatalog(services, 'download', bytes, { source: data.source, etag });
  return { ...data, notes: [] };
}
