import type { EruptionDating, PartialDate, YearRange } from '../../types/eruption';

const MONTHS_PER_YEAR = 12;
/** Giving each month 31 days keeps dates in order and within their year, which a chart needs. */
const DAYS_PER_YEAR = MONTHS_PER_YEAR * 31;

function convertToFractionalYear({ year, month = 1, day = 1 }: PartialDate): number {
  return year + (month - 1) / MONTHS_PER_YEAR + (day - 1) / DAYS_PER_YEAR;
}

/** Returns a fractional year, which is negative before the Common Era. */
export function getStartYear(dating: EruptionDating): number {
  return dating.kind === 'radiocarbon' ? -dating.yearBce : convertToFractionalYear(dating.start);
}

/** Returns the known duration of an eruption, or the error interval of a radiocarbon date. */
export function getYearRange(dating: EruptionDating): YearRange {
  const startYear = getStartYear(dating);
  if (dating.kind === 'radiocarbon') {
    return { startYear: startYear - dating.errorYears, endYear: startYear + dating.errorYears };
  }
  const end = dating.kind === 'ongoing' ? dating.asOf : dating.end;
  // An end without a day, as in 1902-02-14 to 1902-02, converts to a time before the start.
  const endYear = end ? Math.max(startYear, convertToFractionalYear(end)) : startYear;
  return { startYear, endYear };
}

export function isActiveDuring(dating: EruptionDating, period: YearRange): boolean {
  const { startYear, endYear } = getYearRange(dating);
  return startYear < period.endYear && endYear >= period.startYear;
}
