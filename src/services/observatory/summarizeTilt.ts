import { median } from 'd3-array';
import type { TiltPlot, TiltReport, TiltSample, TiltSeries } from '../../types/observatory';
import { formatDecimal } from '../formatting/formatNumber';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { createTiltSeries, selectTiltSeries } from './selectTiltSeries';

/** Covers at least one column of the coarsest plot. */
const COMPARISON_TOLERANCE_MS = 30 * MINUTE_MS;

export interface TiltSummary extends TiltSeries {
  latest: TiltSample;
  /** Null if the plot has no sample from 24 hours before `latest`. */
  dayChangeMicrorad: number | null;
}

/** Returns the latest value and its 24-hour change, both from one plot. */
export function summarizeTilt(report: TiltReport, now: number): TiltSummary | null {
  const fallbackSamples = report.plots.find(({ samples }) => samples.length > 0)?.samples;
  if (!fallbackSamples) return null;
  const series = selectTiltSeries(report, now) ?? createTiltSeries(fallbackSamples, now);
  const latest = series.samples[series.samples.length - 1];
  const earlierMicrorad = median(
    series.samples.filter(
      ({ time }) => Math.abs(latest.time - DAY_MS - time) <= COMPARISON_TOLERANCE_MS,
    ),
    (sample) => sample.radialMicrorad,
  );
  const dayChangeMicrorad =
    earlierMicrorad === undefined ? null : latest.radialMicrorad - earlierMicrorad;
  return { ...series, latest, dayChangeMicrorad };
}

/** Appends the newer samples of an overlapping plot, so that a chart ends at the latest value. */
export function extendPlotSamples(
  { samples }: TiltPlot,
  recentSamples: TiltSample[],
): TiltSample[] {
  const endTime = samples.at(-1)?.time ?? -Infinity;
  if (recentSamples[0].time > endTime) return samples;
  return [...samples, ...recentSamples.filter(({ time }) => time > endTime)];
}

/** Example: `+1.4`, `−33.9`, `0.0`. */
export function formatTiltChange(changeMicrorad: number): string {
  const text = formatDecimal(changeMicrorad);
  return Number(text) > 0 ? `+${text}` : text;
}
