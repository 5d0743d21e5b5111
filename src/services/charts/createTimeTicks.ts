import { scaleUtc } from 'd3-scale';
import type { AxisTick } from '../../types/chart';
import type { TimeWindow } from '../../types/filter';
import { formatHst } from '../formatting/formatTime';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { HST_OFFSET_MS } from '../time/hawaiiTime';

const MIN_TICK_SPACING = 56;

function selectTemplate(stepMs: number, durationMs: number): string {
  if (stepMs >= 365 * DAY_MS) return 'YYYY';
  if (stepMs >= 28 * DAY_MS) return 'MMM ’YY';
  if (stepMs >= DAY_MS) return 'MMM D';
  if (stepMs < HOUR_MS) return 'h:mm A';
  return durationMs > 1.5 * DAY_MS ? 'ddd h A' : 'h A';
}

/** Returns ticks at round HST times for an axis of `width` dp that spans `timeWindow`. */
export function createTimeTicks({ start, end }: TimeWindow, width: number): AxisTick[] {
  const scale = scaleUtc([start + HST_OFFSET_MS, end + HST_OFFSET_MS], [0, width]);
  const dates: Date[] = [];
  for (const date of scale.ticks(width / MIN_TICK_SPACING)) {
    const previousDate = dates.at(-1);
    if (!previousDate || scale(date) - scale(previousDate) >= MIN_TICK_SPACING) dates.push(date);
  }

  const stepMs = dates.length > 1 ? dates[1].getTime() - dates[0].getTime() : end - start;
  const template = selectTemplate(stepMs, end - start);
  return dates.map((date) => ({
    position: scale(date),
    label: formatHst(date.getTime() - HST_OFFSET_MS, template),
  }));
}
