import { scaleLinear } from 'd3-scale';
import type { AxisTick } from '../../types/chart';
import type { Eruption, EruptionFilter, YearRange } from '../../types/eruption';
import type { VolcanoId } from '../../types/volcano';
import { VOLCANO_IDS } from '../geometry/volcanoes';
import { ERUPTION_PERIODS, HISTORICAL_YEARS } from './eruptionPeriods';
import { getYearRange, isActiveDuring } from './eruptionYears';
import { filterEruptions } from './filterEruptions';

/** Lengths are in dp. A one-day eruption would otherwise be invisible. */
const MIN_MARK_WIDTH = 1.2;
const MIN_TICK_SPACING = 64;

export interface EruptionMark {
  eruption: Eruption;
  x: number;
  width: number;
  /** False for an eruption that the filter excludes, which is drawn as context. */
  isMatch: boolean;
}

export interface EruptionLane {
  volcano: VolcanoId;
  /** In drawing order: matches are last. */
  marks: EruptionMark[];
  /** Explains a lane that would mislead by being empty. */
  note: string | null;
}

/** Returns the years on the chart's axis. All of Mauna Kea's eruptions are prehistoric. */
function getChartYears({ volcano, period }: EruptionFilter): YearRange {
  if (period !== null) return ERUPTION_PERIODS[period];
  return volcano === 'maunaKea' ? ERUPTION_PERIODS.prehistoric : HISTORICAL_YEARS;
}

function getLaneNote(volcano: VolcanoId, years: YearRange): string | null {
  const isPrehistoric = years === ERUPTION_PERIODS.prehistoric;
  if (volcano === 'maunaKea') return isPrehistoric ? null : 'Quiet for ~4,600 years';
  return isPrehistoric ? 'Not listed this far back' : null;
}

export function plotEruptionLanes(
  eruptions: Eruption[],
  filter: EruptionFilter,
  laneWidth: number,
): { lanes: EruptionLane[]; ticks: AxisTick[] } {
  const years = getChartYears(filter);
  const scale = scaleLinear([years.startYear, years.endYear], [0, laneWidth]).clamp(true);
  const matches = new Set(filterEruptions(eruptions, filter));

  const marks = eruptions
    .filter(({ dating }) => isActiveDuring(dating, years))
    .map((eruption): EruptionMark => {
      const { startYear, endYear } = getYearRange(eruption.dating);
      const width = Math.max(MIN_MARK_WIDTH, scale(endYear) - scale(startYear));
      const x = Math.min(scale(startYear), laneWidth - width);
      return { eruption, x, width, isMatch: matches.has(eruption) };
    })
    .sort((first, second) => Number(first.isMatch) - Number(second.isMatch));

  return {
    lanes: VOLCANO_IDS.map((volcano) => ({
      volcano,
      marks: marks.filter(({ eruption }) => eruption.volcano === volcano),
      note: getLaneNote(volcano, years),
    })),
    ticks: scale
      .ticks(laneWidth / MIN_TICK_SPACING)
      .map((year) => ({ position: scale(year), label: String(Math.abs(year)) })),
  };
}
