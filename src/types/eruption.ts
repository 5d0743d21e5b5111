import type { VolcanoId } from './volcano';

export type EruptionType = 'summit' | 'flank' | 'explosive' | 'submarine';

/** A local date, only as precise as it is known. */
export interface PartialDate {
  year: number;
  /** 1 to 12. */
  month?: number;
  day?: number;
  qualifier?: 'about' | 'by' | 'at least';
}

export type EruptionDating =
  /** `end` is null when it is unknown. */
  | { kind: 'ended'; start: PartialDate; end: PartialDate | null }
  | { kind: 'ongoing'; start: PartialDate; asOf: PartialDate }
  /** An uncalibrated radiocarbon date. */
  | { kind: 'radiocarbon'; yearBce: number; errorYears: number };

export interface Eruption {
  id: string;
  volcano: VolcanoId;
  dating: EruptionDating;
  types: EruptionType[];
  /** It is not confirmed that lava erupted. */
  isUncertain: boolean;
  areaKm2?: number;
  volumeMillionM3?: number;
  title: string;
  summary: string;
}

/** The interval [startYear, endYear) in fractional years, which are negative before the Common Era. */
export interface YearRange {
  startYear: number;
  endYear: number;
}

export type EruptionPeriodId = 'since2000' | 'from1950' | 'from1900' | 'before1900' | 'prehistoric';

/** A null field matches every eruption. */
export interface EruptionFilter {
  volcano: VolcanoId | null;
  type: EruptionType | null;
  period: EruptionPeriodId | null;
}
