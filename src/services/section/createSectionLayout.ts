import { scaleLinear } from 'd3-scale';
import type { Point, Size } from '../../types/geometry';
import type { Quake } from '../../types/quake';
import type { CrossSectionLine, ProfileSample } from '../../types/section';
import { createLineProjection, isInSwath, type LineProjection } from './createLineProjection';
import { sampleProfile } from './sampleProfile';

/** The depth axis starts this far above the highest ground, because a swath holds higher ground. */
const TOP_MARGIN_KM = 0.5;

export type BoundaryName = Exclude<keyof ProfileSample, 'alongKm'>;

/** Maps the vertical plane under `line` to a plot of `size`. */
export interface SectionLayout {
  line: CrossSectionLine;
  size: Size;
  projection: LineProjection;
  profile: ProfileSample[];
  /** The depth at y = 0; negative, because it is above sea level. */
  topKm: number;
  horizontalDpPerKm: number;
  verticalDpPerKm: number;
  getPoint(alongKm: number, depthKm: number): Point;
  getBoundaryPoint(alongKm: number, boundaryName: BoundaryName): Point;
}

export function createSectionLayout(line: CrossSectionLine, size: Size): SectionLayout {
  const projection = createLineProjection(line);
  const profile = sampleProfile(projection);
  const topKm = Math.min(0, ...profile.map((sample) => sample.surfaceKm)) - TOP_MARGIN_KM;
  const horizontalDpPerKm = size.width / projection.lengthKm;
  const verticalDpPerKm = size.height / (line.maxDepthKm - topKm);

  function getPoint(alongKm: number, depthKm: number): Point {
    return { x: alongKm * horizontalDpPerKm, y: (depthKm - topKm) * verticalDpPerKm };
  }

  function createInterpolator(boundaryName: BoundaryName): (alongKm: number) => number {
    return scaleLinear(
      profile.map((sample) => sample.alongKm),
      profile.map((sample) => sample[boundaryName]),
    );
  }
  const interpolators = {
    surfaceKm: createInterpolator('surfaceKm'),
    crustTopKm: createInterpolator('crustTopKm'),
    mohoKm: createInterpolator('mohoKm'),
  };

  return {
    line,
    size,
    projection,
    profile,
    topKm,
    horizontalDpPerKm,
    verticalDpPerKm,
    getPoint,
    getBoundaryPoint: (alongKm, boundaryName) =>
      getPoint(alongKm, interpolators[boundaryName](alongKm)),
  };
}

/** Returns the position of a hypocenter, or null if the plot does not contain it. */
export function locateQuake(
  { line, projection, topKm, getPoint }: SectionLayout,
  quake: Pick<Quake, 'lat' | 'lon' | 'depthKm'>,
): Point | null {
  const { depthKm } = quake;
  if (depthKm === null || depthKm < topKm || depthKm > line.maxDepthKm) return null;
  if (!isInSwath(projection, line.widthKm, quake)) return null;
  return getPoint(projection.projectCoordinates(quake).alongKm, depthKm);
}
