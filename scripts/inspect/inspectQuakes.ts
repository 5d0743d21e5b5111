import { extent, sum } from 'd3-array';
import { computeStatistics } from '../../src/services/catalog/computeStatistics';
import { createSelection } from '../../src/services/catalog/createSelection';
import { describeImportError } from '../../src/services/import/describeImport';
import { ImportError } from '../../src/services/import/ImportError';
import { importQuakeFile } from '../../src/services/import/importQuakeFile';
import { runTaskSynchronously } from '../../src/services/scheduling/slicedTasks';
import { openLocalFile } from './openLocalFile';

interface FileSummary {
  quakeCount: number;
  skippedCount: number;
  maxMagnitude: number | null;
  newestTime: number;
  minDepthKm: number | null;
  maxDepthKm: number | null;
}

/** Imports the file as the app does. A refused file rejects with the text that the app displays. */
export async function inspectQuakes([filePath]: string[]): Promise<FileSummary> {
  const file = openLocalFile(filePath);
  try {
    const { catalog, report } = runTaskSynchronously(importQuakeFile(file));
    const [minDepthKm = null, maxDepthKm = null] = extent(catalog.depthsKm);
    return {
      quakeCount: catalog.count,
      skippedCount: sum(report.skipCounts.values()),
      maxMagnitude: computeStatistics(createSelection(catalog)).maxMagnitude,
      newestTime: catalog.times[catalog.count - 1],
      minDepthKm,
      maxDepthKm,
    };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const { title, message } = describeImportError(error);
    throw new Error(`${title}. ${message}`, { cause: error });
  } finally {
    file.closeFile();
  }
}
