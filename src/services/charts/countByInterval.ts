import type { QuakeSelection } from '../../types/catalog';
import type { TimeWindow } from '../../types/filter';
import type { SlicedTask } from '../../types/slicedTask';
import { createClassCounts, decodeMagnitude, getMagnitudeClass } from '../quakes/magnitude';
import { processInSlices } from '../scheduling/slicedTasks';
import { convertFromHst, convertToHst } from '../time/hawaiiTime';

const MAX_BIN_COUNT = 72;

interface Interval {
  name: string;
  unit: 'hour' | 'day' | 'week' | 'month' | 'year';
  unitCount: number;
  /** A dayjs template for a bin's start that completes "Busiest …". */
  template: string;
}

const INTERVALS: Interval[] = [
  { name: 'hour', unit: 'hour', unitCount: 1, template: '[from] h A [HST on] MMM D' },
  { name: '6 hours', unit: 'hour', unitCount: 6, template: '[from] h A [HST on] MMM D' },
  { name: 'day', unit: 'day', unitCount: 1, template: '[on] MMMM D [(HST)]' },
  { name: 'week', unit: 'week', unitCount: 1, template: '[in the week of] MMM D, YYYY' },
  { name: 'month', unit: 'month', unitCount: 1, template: '[in] MMMM YYYY' },
  { name: 'year', unit: 'year', unitCount: 1, template: '[in] YYYY' },
  { name: '5 years', unit: 'year', unitCount: 5, template: '[in the 5 years from] YYYY' },
  { name: 'century', unit: 'year', unitCount: 100, template: '[in the 100 years from] YYYY' },
];

export interface IntervalCounts {
  interval: Interval;
  /** Consecutive half-open spans. `classCounts` is indexed by magnitude class. */
  bins: (TimeWindow & { classCounts: number[] })[];
}

function selectInterval({ start, end }: TimeWindow): Interval {
  const fitsWindow = ({ unit, unitCount }: Interval): boolean =>
    convertToHst(end).diff(convertToHst(start), unit) <= unitCount * MAX_BIN_COUNT;
  return INTERVALS.find(fitsWindow) ?? INTERVALS[INTERVALS.length - 1];
}

function createBins(timeWindow: TimeWindow, { unit, unitCount }: Interval): IntervalCounts['bins'] {
  let binStart = convertToHst(timeWindow.start).startOf(unit);
  if (unit === 'hour' || unit === 'year') {
    binStart = binStart.subtract(binStart.get(unit) % unitCount, unit);
  }
  const bins: IntervalCounts['bins'] = [];
  while (convertFromHst(binStart) <= timeWindow.end) {
    const binEnd = binStart.add(unitCount, unit);
    bins.push({
      start: convertFromHst(binStart),
      end: convertFromHst(binEnd),
      classCounts: createClassCounts(),
    });
    binStart = binEnd;
  }
  return bins;
}

/** Counts the quakes of `timeWindow` per HST calendar interval. */
export function* countByInterval(
  { catalog, quakeIndexes }: QuakeSelection,
  timeWindow: TimeWindow,
): SlicedTask<IntervalCounts> {
  const interval = selectInterval(timeWindow);
  const bins = createBins(timeWindow, interval);
  let binIndex = 0;
  yield* processInSlices(quakeIndexes.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const quakeIndex = quakeIndexes[position];
      const time = catalog.times[quakeIndex];
      while (time >= bins[binIndex].end && binIndex < bins.length - 1) binIndex++;
      const magnitudeClass = getMagnitudeClass(decodeMagnitude(catalog.magnitudes[quakeIndex]));
      bins[binIndex].classCounts[magnitudeClass]++;
    }
  });
  return { interval, bins };
}
