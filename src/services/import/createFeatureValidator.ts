import type { Quake } from '../../types/quake';
import { parseNumber, readFeatureProperties } from '../quakes/featureProperties';
import { parseQuakeFeature } from '../quakes/parseQuakeFeature';
import { ImportError, type ImportSkipReason, type SkipCounts } from './ImportError';

/** Beyond the highest summit and the deepest recorded earthquake. */
const MIN_DEPTH_KM = -10;
const MAX_DEPTH_KM = 800;
/** Epoch seconds, years and YYYYMMDD are all below this; as milliseconds it is April 1970. */
const MAX_AMBIGUOUS_TIME = 1e10;
/** Up to this many swapped features for each valid one are treated as isolated errors. */
const MAX_SWAPPED_RATIO = 0.1;
const PARSE_OPTIONS = { isMagnitudeRequired: true };

export interface ValidationReport {
  skipCounts: SkipCounts;
  unknownDepthCount: number;
}

interface FeatureValidator {
  /** Returns null for a skipped feature. An impossible depth becomes unknown. */
  validateFeature(feature: unknown): Quake | null;
  /** Throws `ImportError` if the features as a whole show a wrong unit or axis order. */
  validateFile(): ValidationReport;
}

function hasAmbiguousTime(feature: unknown, quake: Quake): boolean {
  if (Math.abs(quake.time) >= MAX_AMBIGUOUS_TIME) return false;
  const { time, origintime, timestamp, datetime, date } = readFeatureProperties(feature);
  return [time, origintime, timestamp, datetime, date].some(
    (value) => Math.round(parseNumber(value) ?? NaN) === quake.time,
  );
}

/**
 * One feature in a wrong unit can look valid, such as a depth of 500 m read as 500 km, so the
 * validator also collects evidence across the file.
 */
export function createFeatureValidator(sourceId: string): FeatureValidator {
  const skipCounts: SkipCounts = new Map();
  let quakeCount = 0;
  let ambiguousTimeCount = 0;
  let validDepthCount = 0;
  let invalidDepthCount = 0;
  let hasPositiveDepth = false;
  /** Whether some first coordinate is too large to be a latitude. */
  let isAxisOrderProven = false;

  function skipFeature(reason: ImportSkipReason): null {
    skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1);
    return null;
  }

  function validateDepth(quake: Quake): Quake {
    if (quake.depthKm === null) return quake;
    if (quake.depthKm < MIN_DEPTH_KM || quake.depthKm > MAX_DEPTH_KM) {
      invalidDepthCount++;
      return { ...quake, depthKm: null };
    }
    validDepthCount++;
    hasPositiveDepth ||= quake.depthKm > 0;
    return quake;
  }

  return {
    validateFeature(feature) {
      const quake = parseQuakeFeature(feature, sourceId, PARSE_OPTIONS);
      if (typeof quake === 'string') return skipFeature(quake);
      if (quake.status === 'deleted') return skipFeature('deleted');
      quakeCount++;
      if (hasAmbiguousTime(feature, quake)) ambiguousTimeCount++;
      isAxisOrderProven ||= Math.abs(quake.lon) > 90;
      return validateDepth(quake);
    },

    validateFile() {
      const swappedCount = skipCounts.get('axisOrder') ?? 0;
      if (swappedCount > MAX_SWAPPED_RATIO * quakeCount && !isAxisOrderProven) {
        throw new ImportError('swappedAxes');
      }
      if (quakeCount === 0) throw new ImportError('noQuakes', skipCounts);
      if (ambiguousTimeCount === quakeCount) throw new ImportError('invalidTimeUnit');
      if (invalidDepthCount > validDepthCount || (invalidDepthCount > 0 && !hasPositiveDepth)) {
        throw new ImportError('invalidDepthUnit');
      }
      return { skipCounts, unknownDepthCount: quakeCount - validDepthCount };
    },
  };
}
