import type { SkipReason } from '../quakes/parseQuakeFeature';

export type ImportSkipReason = SkipReason | 'deleted';

export type SkipCounts = Map<ImportSkipReason, number>;

export type ImportErrorCode =
  | 'unsupportedExtension'
  | 'fileTooLarge'
  | 'emptyFile'
  | 'invalidEncoding'
  | 'invalidJson'
  | 'truncatedJson'
  | 'notFeatureCollection'
  | 'valueTooLarge'
  | 'noQuakes'
  | 'swappedAxes'
  | 'invalidTimeUnit'
  | 'invalidDepthUnit';

/** The file cannot be imported. `describeImportError` has the text for users. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly skipCounts: SkipCounts;

  constructor(code: ImportErrorCode, skipCounts: SkipCounts = new Map()) {
    super(`Import failed with code ${code}`);
    this.code = code;
    this.skipCounts = skipCounts;
  }
}
