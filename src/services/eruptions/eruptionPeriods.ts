import type { EruptionPeriodId, YearRange } from '../../types/eruption';

/** Contains every eruption that has a calendar date. */
export const HISTORICAL_YEARS: YearRange = { startYear: 1780, endYear: 2030 };

export const ERUPTION_PERIOD_IDS = [
  'since2000',
  'from1950',
  'from1900',
  'before1900',
  'prehistoric',
] as const;

export const ERUPTION_PERIODS: Record<EruptionPeriodId, YearRange & { label: string }> = {
  since2000: { label: 'Since 2000', startYear: 2000, endYear: HISTORICAL_YEARS.endYear },
  from1950: { label: '1950–1999', startYear: 1950, endYear: 2000 },
  from1900: { label: '1900–1949', startYear: 1900, endYear: 1950 },
  before1900: { label: '1780–1899', startYear: HISTORICAL_YEARS.startYear, endYear: 1900 },
  prehistoric: { label: 'Prehistoric', startYear: -5500, endYear: -2200 },
};
