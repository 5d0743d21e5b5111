import { sum } from 'd3-array';
import type { LoadFailure } from '../../types/dataSource';
import { formatCount, formatInteger } from '../formatting/formatNumber';
import type { ImportError, ImportErrorCode, ImportSkipReason, SkipCounts } from './ImportError';
import { MAX_FILE_MEGABYTES, type ImportReport } from './importQuakeFile';

const SKIP_REASON_TEXTS: Record<ImportSkipReason, string> = {
  geometry: 'with no Point geometry',
  coordinates: 'with coordinates that aren’t longitude and latitude in degrees',
  axisOrder: 'with latitude before longitude',
  magnitude: 'with no recognized magnitude property (a number named mag or magnitude)',
  time: 'with no recognized time property (time, origintime, timestamp, datetime or date, in ISO 8601 or epoch milliseconds)',
  deleted: 'marked as deleted',
};

const FAILURES: Record<ImportErrorCode, LoadFailure> = {
  unsupportedExtension: {
    title: 'That file type can’t be loaded',
    message: 'Choose a .json or .geojson file.',
  },
  fileTooLarge: {
    title: 'That file is too large',
    message: `The limit is ${MAX_FILE_MEGABYTES} MB. Save a shorter period or a smaller area.`,
  },
  emptyFile: { title: 'No earthquakes found in file', message: 'The file is empty.' },
  invalidEncoding: {
    title: 'The file isn’t UTF-8 text',
    message: 'Save it again as GeoJSON with the UTF-8 encoding.',
  },
  invalidJson: {
    title: 'The file isn’t valid JSON',
    message: 'Look for NaN values, comments, missing commas or extra text, or export it again.',
  },
  truncatedJson: {
    title: 'The file is incomplete',
    message: 'It ends in the middle of its data. Download or export it again.',
  },
  notFeatureCollection: {
    title: 'The file isn’t a GeoJSON FeatureCollection',
    message: 'Export it as one FeatureCollection, not as a plain list or one feature per line.',
  },
  valueTooLarge: {
    title: 'Part of the file is too large',
    message:
      'One feature, or the text around the features, is over 1 MB. The file should be one FeatureCollection with a point for each earthquake.',
  },
  noQuakes: { title: 'No earthquakes found in file', message: 'Its list of features is empty.' },
  swappedAxes: {
    title: 'The coordinates look swapped',
    message: 'GeoJSON lists longitude first, then latitude. Export the file in that order.',
  },
  invalidTimeUnit: {
    title: 'The times aren’t in milliseconds',
    message:
      'They look like seconds or date numbers. Save them as ISO 8601 dates or epoch milliseconds.',
  },
  invalidDepthUnit: {
    title: 'The depths aren’t kilometers below sea level',
    message:
      'They look like meters or elevations. Give each feature a depth property in kilometers.',
  },
};

function describeSkips(skipCounts: SkipCounts): string {
  const summary = `Skipped ${formatCount(sum(skipCounts.values()), 'feature')}`;
  const entries = [...skipCounts].sort(
    ([, firstCount], [, secondCount]) => secondCount - firstCount,
  );
  if (entries.length === 1) return `${summary} ${SKIP_REASON_TEXTS[entries[0][0]]}.`;
  const reasons = entries.map(
    ([reason, count]) => `${formatInteger(count)} ${SKIP_REASON_TEXTS[reason]}`,
  );
  return `${summary}: ${reasons.join('; ')}.`;
}

export function describeImportError({ code, skipCounts }: ImportError): LoadFailure {
  const failure = FAILURES[code];
  return skipCounts.size > 0 ? { ...failure, message: describeSkips(skipCounts) } : failure;
}

/** Returns a sentence for each way in which the catalog differs from the file. */
export function describeImportReport(report: ImportReport): string[] {
  const { skipCounts, unknownDepthCount, repeatedIdCount } = report;
  const notes: string[] = [];
  if (skipCounts.size > 0) notes.push(describeSkips(skipCounts));
  if (unknownDepthCount > 0) {
    notes.push(`Depth plots omit ${formatCount(unknownDepthCount, 'quake')} with no usable depth.`);
  }
  if (repeatedIdCount > 0) {
    notes.push(
      `Kept ${formatCount(repeatedIdCount, 'quake')} with a repeated ID. Check the file for duplicates.`,
    );
  }
  return notes;
}
