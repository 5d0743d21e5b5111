import type { Eruption, EruptionDating, PartialDate } from '../../types/eruption';
import type { Units } from '../../types/settings';
import { convertFromKm } from '../formatting/formatDistance';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const CUBIC_YARDS_PER_CUBIC_METER = 1.30795;

const publishedFormat = new Intl.NumberFormat('en-US');
/** A converted estimate must not look more precise than the published one. */
const convertedFormat = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 2 });

function formatPartialDate({ year, month, day, qualifier }: PartialDate, hasYear = true): string {
  const monthName = month === undefined ? undefined : MONTH_NAMES[month - 1];
  const dayText = day !== undefined && hasYear ? `${day},` : day;
  return [qualifier, monthName, dayText, hasYear && year].filter(Boolean).join(' ');
}

function formatDateRange(start: PartialDate, end: PartialDate | null): string {
  if (end === null) return `${formatPartialDate(start)}, end unknown`;
  const endText = formatPartialDate(end);
  if (endText === formatPartialDate(start)) return endText;
  const isYearShared = start.year === end.year && start.month !== undefined;
  return `${formatPartialDate(start, !isYearShared)} to ${endText}`;
}

/** Examples: `May 3 to Sep 5, 2018`, `About Nov 1790, end unknown`. */
export function formatEruptionDates(dating: EruptionDating): string {
  if (dating.kind === 'radiocarbon') {
    return `${dating.yearBce} BCE ± ${dating.errorYears} years`;
  }
  if (dating.kind === 'ongoing') return `Since ${formatPartialDate(dating.start)}`;
  const text = formatDateRange(dating.start, dating.end);
  return text[0].toUpperCase() + text.slice(1);
}

/** Returns null for a confirmed eruption with calendar dates that has ended. */
export function formatEruptionStatus({ dating, isUncertain }: Eruption): string | null {
  if (dating.kind === 'ongoing') return `Ongoing as of ${formatPartialDate(dating.asOf)}`;
  if (dating.kind === 'radiocarbon') return 'Uncalibrated radiocarbon date';
  return isUncertain ? 'Uncertain eruption' : null;
}

function formatArea(areaKm2: number, units: Units): string {
  if (units === 'km') return `${publishedFormat.format(areaKm2)} km²`;
  return `${convertedFormat.format(areaKm2 * convertFromKm(1, units) ** 2)} sq mi`;
}

function formatVolume(volumeMillionM3: number, units: Units): string {
  if (units === 'km') return `${publishedFormat.format(volumeMillionM3)} million m³`;
  return `${convertedFormat.format(volumeMillionM3 * CUBIC_YARDS_PER_CUBIC_METER)} million cu yd`;
}

/** Example: `1,060 million m³ of lava over 35.5 km²`. Returns null when neither figure is known. */
export function formatEruptionSize(
  { areaKm2, volumeMillionM3 }: Eruption,
  units: Units,
): string | null {
  if (areaKm2 === undefined && volumeMillionM3 === undefined) return null;
  const lava =
    volumeMillionM3 === undefined ? 'Lava' : `${formatVolume(volumeMillionM3, units)} of lava`;
  return areaKm2 === undefined ? lava : `${lava} over ${formatArea(areaKm2, units)}`;
}
