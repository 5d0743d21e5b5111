import type { QuakeCatalog } from '../../types/catalog';
import type { LoadProgress } from '../../types/dataSource';
import type { PickedFile } from '../../types/fileExchange';
import type { SlicedTask } from '../../types/slicedTask';
import { createCatalogBuilder } from '../catalog/createCatalogBuilder';
import { createFeatureParser } from './createFeatureParser';
import { createFeatureValidator, type ValidationReport } from './createFeatureValidator';
import { ImportError } from './ImportError';

export const MAX_FILE_MEGABYTES = 200;

/** Binary megabytes, so that a file that any file manager lists as 200 MB is accepted. */
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const CHUNK_BYTES = 32 * 1024;
const EXTENSION_PATTERN = /\.(geo)?json$/i;

export interface ImportReport extends ValidationReport {
  repeatedIdCount: number;
}

interface ImportResult {
  catalog: QuakeCatalog;
  report: ImportReport;
}

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new ImportError('invalidEncoding');
  }
}

/** Streams a GeoJSON file into a catalog. Throws `ImportError` if the file is refused. */
export function* importQuakeFile(
  file: PickedFile,
  onProgress?: (progress: LoadProgress) => void,
): SlicedTask<ImportResult> {
  if (!EXTENSION_PATTERN.test(file.name)) throw new ImportError('unsupportedExtension');
  if (file.byteCount > MAX_FILE_BYTES) throw new ImportError('fileTooLarge');

  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = createFeatureParser();
  const validator = createFeatureValidator('file');
  const builder = createCatalogBuilder('file');
  let repeatedIdCount = 0;

  function addFeature(feature: unknown): void {
    const quake = validator.validateFeature(feature);
    if (quake === null) return;
    if (builder.hasId(quake.id)) repeatedIdCount++;
    builder.addQuake(quake);
  }

  for (let loadedBytes = 0; loadedBytes < file.byteCount;) {
    onProgress?.({ stage: 'reading', loadedBytes, totalBytes: file.byteCount });
    const bytes = file.readBytes(CHUNK_BYTES);
    if (bytes.length === 0) throw new ImportError('truncatedJson');
    loadedBytes += bytes.length;
    parser.parseChunk(decodeChunk(decoder, bytes)).forEach(addFeature);
    yield;
  }

  onProgress?.({ stage: 'parsing' });
  parser.parseEnd().forEach(addFeature);
  const report = { ...validator.validateFile(), repeatedIdCount };
  return { catalog: yield* builder.buildCatalog(), report };
}
