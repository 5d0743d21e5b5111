import type { LoadOptions, LoadResult } from '../../types/dataSource';
import type { PickedFile } from '../../types/fileExchange';
import type { AppServices } from '../../types/services';
import { encodeCatalog } from '../catalog/catalogFormat';
import { describeImportReport } from '../import/describeImport';
import { importQuakeFile } from '../import/importQuakeFile';
import { runTaskInSlices } from '../scheduling/slicedTasks';
import { createHistoricData } from './createHistoricData';
import { saveCatalog } from './savedCatalogs';

/** Imports and closes `file`, then saves its catalog in place of the previous import. */
export async function loadPickedFile(
  services: AppServices,
  file: PickedFile,
  { signal, onProgress }: LoadOptions,
): Promise<LoadResult> {
  const importTask = importQuakeFile(file, onProgress);
  const { catalog, report } = await runTaskInSlices(importTask, signal).finally(file.closeFile);
  const data = await createHistoricData(catalog, {
    id: 'file',
    label: file.name,
    filename: file.name,
    bytes: file.byteCount,
  });
  const bytes = await encodeCatalog(catalog, services.computeSha256);
  if (signal.aborted) throw new Error(`The import of ${file.name} was aborted by its signal`);
  await saveCatalog(services, 'file', bytes, { source: data.source, etag: null });
  return { ...data, notes: describeImportReport(report) };
}
