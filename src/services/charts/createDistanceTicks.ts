import { scaleLinear } from 'd3-scale';
import type { AxisTick } from '../../types/chart';
import type { Units } from '../../types/settings';
import { convertFromKm } from '../formatting/formatDistance';

const TICK_SPACING = 50;

/** Returns ticks at round values of `units` for an axis of `length` dp that spans `domainKm`. */
export function createDistanceTicks(
  domainKm: [number, number],
  length: number,
  units: Units,
): AxisTick[] {
  const domain = domainKm.map((distanceKm) => convertFromKm(distanceKm, units));
  const scale = scaleLinear(domain, [0, length]);
  const tickCount = Math.max(2, length / TICK_SPACING);
  const formatTick = scale.tickFormat(tickCount);
  return scale
    .ticks(tickCount)
    .map((value) => ({ position: scale(value), label: formatTick(value) }));
}
