import { greatest } from 'd3-array';
import type { Quake } from '../../types/quake';
import type { EndpointName, LineEndpoints } from '../../types/section';
import type { Units } from '../../types/settings';
import { getQuake } from '../catalog/getQuake';
import { formatBearing, formatDepth, formatDistance } from '../formatting/formatDistance';
import { formatCount, formatDecimal, formatInteger } from '../formatting/formatNumber';
import { describeMagnitude } from '../formatting/formatQuake';
import { computeBearingDegrees } from '../geometry/greatCircle';
import type { Section } from './buildSection';
import { getEndpoint } from './sectionLine';

/** Up to this count, binning hides little more than overlapping dots would. */
const MAX_UNGROUPED_COUNT = 1000;

/** Returns the compass direction of an endpoint from the other one. Example: `southwest`. */
function describeEndpointDirection(line: LineEndpoints, endpointName: EndpointName): string {
  const origin = getEndpoint(line, endpointName === 'start' ? 'end' : 'start');
  return formatBearing(computeBearingDegrees(origin, getEndpoint(line, endpointName)));
}

/** Example: `SW`. */
export function abbreviateEndpointDirection(
  line: LineEndpoints,
  endpointName: EndpointName,
): string {
  return describeEndpointDirection(line, endpointName).replace(/north|south|east|west/g, (word) =>
    word[0].toUpperCase(),
  );
}

export function getStrongestQuake({ catalog, dots }: Section): Quake | null {
  const dot = greatest(dots, (dot) => catalog.magnitudes[dot.quakeIndex]);
  return dot ? getQuake(catalog, dot.quakeIndex) : null;
}

/** Example: `69,226 quakes, grouped`. */
export function describeQuakeCount({ quakes }: Section): string {
  const { swathCount, unknownDepthCount, outOfRangeCount } = quakes;
  const plottedCount = swathCount - unknownDepthCount - outOfRangeCount;
  const isGrouped = plottedCount > MAX_UNGROUPED_COUNT;
  return formatCount(swathCount, 'quake') + (isGrouped ? ', grouped' : '');
}

/** Examples: `0.05`, `1.2`, `35`. */
function formatExaggeration(ratio: number): string {
  if (ratio < 0.1) return formatDecimal(ratio, 2);
  return ratio < 9.95 ? formatDecimal(ratio) : formatInteger(ratio);
}

/** Returns two lines: what the plot distorts, and what it omits or else how to read its dots. */
export function describeCaveats({ layout, quakes }: Section): string {
  const { unknownDepthCount, outOfRangeCount } = quakes;
  const exaggeration = layout.verticalDpPerKm / layout.horizontalDpPerKm;
  const omissions = [
    unknownDepthCount > 0 && `${formatInteger(unknownDepthCount)} of unknown depth`,
    outOfRangeCount > 0 && `${formatInteger(outOfRangeCount)} out of range`,
  ].filter(Boolean);
  return [
    `Vertical exaggeration ${formatExaggeration(exaggeration)}×. Outlines\u00a0approximate.`,
    omissions.length > 0
      ? `Not shown: ${omissions.join(', ')}.`
      : 'Larger dots are stronger quakes.',
  ].join('\n');
}

/** Returns the text alternative of the plot. */
export function describeSection(section: Section, units: Units): string {
  const { line, projection } = section.layout;
  const strongestQuake = getStrongestQuake(section);
  const featureNames = section.labels.map((label) => label.text.replace('\n', ' '));
  return [
    `Cross-section of ${line.name}, ${formatDistance(projection.lengthKm, units)} long,`,
    `from ${describeEndpointDirection(line, 'start')} to ${describeEndpointDirection(line, 'end')},`,
    `with ${formatCount(section.quakes.swathCount, 'quake')}.`,
    strongestQuake &&
      `Strongest: ${describeMagnitude(strongestQuake.mag)}, ${formatDepth(strongestQuake.depthKm, units)}.`,
    featureNames.length > 0 && `Features: ${featureNames.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
