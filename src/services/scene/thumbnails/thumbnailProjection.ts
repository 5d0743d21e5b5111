import type { QuakeSelection } from '../../../types/catalog';
import type { PlotDot } from '../../../types/chart';
import type { SceneSpace } from '../../../types/scene';
import { isInBoundingBox } from '../../geometry/boundingBox';
import type { SceneProjection } from '../createSceneProjection';

/** The SVG view box, about twice a tile's size in dp. */
export const THUMBNAIL_SIZE = { width: 350, height: 240 };

const MAX_SAMPLE_COUNT = 1200;

/** Projects an evenly spaced sample of `selection`, so the cost is the same for any size. */
export function projectQuakeSample(
  { catalog, quakeIndexes }: QuakeSelection,
  space: SceneSpace,
  projection: SceneProjection,
  depthExaggeration: number,
): PlotDot[] {
  const stride = Math.max(1, quakeIndexes.length / MAX_SAMPLE_COUNT);
  const dots: PlotDot[] = [];
  for (let position = 0; position < quakeIndexes.length; position += stride) {
    const quakeIndex = quakeIndexes[Math.floor(position)];
    const hypocenter = {
      lat: catalog.lats[quakeIndex],
      lon: catalog.lons[quakeIndex],
      depthKm: catalog.depthsKm[quakeIndex],
    };
    if (Number.isNaN(hypocenter.depthKm) || !isInBoundingBox(hypocenter, space.bbox)) continue;
    const point = projection.projectHypocenter(hypocenter, depthExaggeration);
    if (point) dots.push({ x: point.x, y: point.y, quakeIndex });
  }
  return dots;
}
