import type { QuakeSelection } from '../../types/catalog';
import type { FileExchange, SharedFile } from '../../types/fileExchange';
import type { SlicedTask } from '../../types/slicedTask';
import { getQuake } from '../catalog/getQuake';
import { formatHst } from '../formatting/formatTime';
import { processInSlices } from '../scheduling/slicedTasks';
import type { ExportFormat } from './exportFormats';

const BATCH_ROW_COUNT = 200;

/** Example: `earthquakes-2018-04-30-to-2018-09-05.csv`. */
function createFilename({ catalog, quakeIndexes }: QuakeSelection, extension: string): string {
  const formatRowDate = (position: number): string =>
    formatHst(catalog.times[quakeIndexes[position]], 'YYYY-MM-DD');
  return `earthquakes-${formatRowDate(0)}-to-${formatRowDate(quakeIndexes.length - 1)}.${extension}`;
}

/** Writes `selection`, which must not be empty, to a new shared file in batches, oldest first. */
export function* exportSelection(
  fileExchange: FileExchange,
  selection: QuakeSelection,
  format: ExportFormat,
  onProgress?: (completedFraction: number) => void,
): SlicedTask<SharedFile> {
  const { catalog, quakeIndexes } = selection;
  const file = fileExchange.createSharedFile(createFilename(selection, format.extension));

  function appendBatch(start: number, end: number): void {
    const quakes = Array.from(quakeIndexes.subarray(start, end), (index) =>
      getQuake(catalog, index),
    );
    file.appendText((start > 0 ? format.separator : '') + format.formatQuakes(quakes));
    onProgress?.(end / quakeIndexes.length);
  }

  file.appendText(format.header);
  yield* processInSlices(quakeIndexes.length, appendBatch, BATCH_ROW_COUNT);
  file.appendText(format.footer);
  return file;
}
