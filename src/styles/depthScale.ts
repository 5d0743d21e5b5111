import { scaleLinear } from 'd3-scale';

export const DEPTH_STOPS = [
  { depthKm: 0, color: '#FFE08A' },
  { depthKm: 5, color: '#FF9F4A' },
  { depthKm: 13, color: '#F4607A' },
  { depthKm: 25, color: '#B873EE' },
  { depthKm: 40, color: '#6493FF' },
  { depthKm: 60, color: '#8FD0FF' },
];

export const MAX_SCALE_DEPTH_KM = DEPTH_STOPS[DEPTH_STOPS.length - 1].depthKm;

const depthScale = scaleLinear(
  DEPTH_STOPS.map((stop) => stop.depthKm),
  DEPTH_STOPS.map((stop) => stop.color),
).clamp(true);

/** Returns an `rgb(r, g, b)` color. */
export function getDepthColor(depthKm: number): string {
  return depthScale(depthKm);
}
