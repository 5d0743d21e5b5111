import type { HistoricData, SavedSourceId } from '../../types/dataSource';
import type { AppServices } from '../../types/services';
import { CatalogFormatError, decodeCatalog } from '../catalog/catalogFormat';
import { SAVED_CATALOG_RECORDS, type SavedCatalog } from './historicRecords';

export class CatalogWriteError extends Error {}

/** A source alternates between two files, so its record always names a complete, matching one. */
function listStorageFilenames(sourceId: SavedSourceId): string[] {
  return [`catalog-${sourceId}-a.db`, `catalog-${sourceId}-b.db`];
}

/** Replaces the saved catalog of `sourceId`. On `CatalogWriteError` the previous one is intact. */
export async function saveCatalog(
  { fileStore, recordStore }: AppServices,
  sourceId: SavedSourceId,
  bytes: Uint8Array,
  metadata: Omit<SavedCatalog, 'storageFilename'>,
): Promise<void> {
  const record = SAVED_CATALOG_RECORDS[sourceId];
  const filenames = listStorageFilenames(sourceId);
  if (recordStore.getRecord(record)?.storageFilename === filenames[0]) filenames.reverse();
  const [storageFilename, previousFilename] = filenames;
  // A file that cannot be deleted is overwritten by the next save.
  const discardFile = (filename: string): Promise<void> =>
    fileStore.deleteFile(filename).catch(() => undefined);

  try {
    await fileStore.writeFile(storageFilename, bytes);
    await recordStore.updateRecord(record, () => ({ ...metadata, storageFilename }));
  } catch (cause) {
    await discardFile(storageFilename);
    throw new CatalogWriteError(`Cannot save ${bytes.length} bytes as ${storageFilename}`, {
      cause,
    });
  }
  await discardFile(previousFilename);
}

/** Rejects with `CatalogFormatError` if the saved file is missing or corrupt. */
export async function openSavedCatalog(
  { fileStore, recordStore, computeSha256 }: AppServices,
  sourceId: SavedSourceId,
): Promise<HistoricData> {
  const savedCatalog = recordStore.getRecord(SAVED_CATALOG_RECORDS[sourceId]);
  const bytes = savedCatalog && (await fileStore.readBytes(savedCatalog.storageFilename));
  if (!savedCatalog || !bytes) throw new CatalogFormatError(`Source ${sourceId} has no saved file`);
  const catalog = await decodeCatalog(bytes, sourceId, computeSha256);
  return { source: savedCatalog.source, catalog };
}

export async function deleteSavedCatalog(
  { fileStore, recordStore }: AppServices,
  sourceId: SavedSourceId,
): Promise<void> {
  // The files are first, because the record cannot be written while storage is full.
  for (const filename of listStorageFilenames(sourceId)) await fileStore.deleteFile(filename);
  await recordStore.updateRecord(SAVED_CATALOG_RECORDS[sourceId], () => null);
}
