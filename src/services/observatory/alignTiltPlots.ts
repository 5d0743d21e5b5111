import { median } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { TiltPlot, TiltSample } from '../../types/observatory';

type Component = 'radialMicrorad' | 'tangentialMicrorad';

/** Returns the median of `reference` minus `samples` where they overlap, or 0 if they do not. */
function computeOffset(
  samples: TiltSample[],
  reference: TiltSample[],
  component: Component,
): number {
  const times = reference.map(({ time }) => time);
  const getReferenceValue = scaleLinear(
    times,
    reference.map((sample) => sample[component]),
  );
  const overlap = samples.filter(({ time }) => time >= times[0] && time <= times[times.length - 1]);
  return median(overlap, (sample) => getReferenceValue(sample.time) - sample[component]) ?? 0;
}

function shiftSamples(samples: TiltSample[], reference: TiltSample[]): TiltSample[] {
  const radialOffset = computeOffset(samples, reference, 'radialMicrorad');
  const tangentialOffset = computeOffset(samples, reference, 'tangentialMicrorad');
  return samples.map((sample) => ({
    ...sample,
    radialMicrorad: Number((sample.radialMicrorad + radialOffset).toFixed(3)),
    tangentialMicrorad: Number((sample.tangentialMicrorad + tangentialOffset).toFixed(3)),
  }));
}

/**
 * USGS subtracts each plot's own mean. This shifts each of `plots`, which are ordered shortest
 * first, onto the next longer one, so that all share the baseline of the longest.
 */
export function alignTiltPlots(plots: TiltPlot[]): TiltPlot[] {
  const alignedPlots: TiltPlot[] = [];
  for (const plot of [...plots].reverse()) {
    const startTime = plot.samples.at(0)?.time ?? Infinity;
    const reference = alignedPlots.find(({ samples }) =>
      samples.some(({ time }) => time > startTime),
    );
    const samples = reference ? shiftSamples(plot.samples, reference.samples) : plot.samples;
    alignedPlots.unshift({ ...plot, samples });
  }
  return alignedPlots;
}
