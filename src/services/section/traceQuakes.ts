import { quantileSorted, range } from 'd3-array';
import { scaleLog } from 'd3-scale';
import type { Size } from '../../types/geometry';
import type { DensityLayer, SectionDot } from '../../types/section';
import type { SlicedTask } from '../../types/slicedTask';
import { traceEllipse } from '../charts/traceEllipse';
import { clampNumber } from '../geometry/clampNumber';
import { decodeMagnitude } from '../quakes/magnitude';
import { processInSlices } from '../scheduling/slicedTasks';
import type { SectionLayout } from './createSectionLayout';

const LAYER_COUNT = 6;
const SLICE_DOT_COUNT = 500;

/** A dot's radius is its base radius at this magnitude, and grows by the ratio per unit. */
const BASE_MAGNITUDE = 2;
const RADIUS_RATIO_PER_MAGNITUDE = 1.36;
const MIN_SIZED_MAGNITUDE = 1;
const MAX_SIZED_MAGNITUDE = 8;

/** Counts above this quantile are fully opaque, so that one swarm does not dim all others. */
const OPAQUE_COUNT_QUANTILE = 0.9;

const MIN_TICK_HEIGHT = 3;
export const MAX_TICK_HEIGHT = 11;

// By dot count: as dots become more numerous they shrink, and isolated ones fade.
const getBaseRadius = scaleLog([10, 1000, 6000], [3.6, 1.5, 0.98]).clamp(true);
const getMinDotOpacity = scaleLog([100, 1000, 6000], [0.92, 0.75, 0.5]).clamp(true);
// By plot area in dp²: a thumbnail, a phone and a tablet.
const getRadiusScale = scaleLog([17_000, 75_000, 350_000], [0.55, 1, 1.55]).clamp(true);
// By the count of the fullest column.
const getMinTickOpacity = scaleLog([1, 100], [0.8, 0.3]).clamp(true);

function createLayers(minOpacity: number): DensityLayer[] {
  return range(LAYER_COUNT).map((layerIndex) => ({
    path: '',
    opacity: minOpacity + ((1 - minOpacity) * layerIndex) / (LAYER_COUNT - 1),
  }));
}

/** The scale is logarithmic: a `count` of 1 is in the first layer, and `opaqueCount` near the last. */
function getLayer(layers: DensityLayer[], count: number, opaqueCount: number): DensityLayer {
  const density = Math.log(count) / Math.log(opaqueCount + 1);
  return layers[Math.min(LAYER_COUNT - 1, Math.floor(density * LAYER_COUNT))];
}

/** Returns dots sized by magnitude, more opaque where their cells hold more quakes. */
export function* traceHypocenters(
  dots: SectionDot[],
  magnitudes: Int16Array,
  plotSize: Size,
): SlicedTask<DensityLayer[]> {
  if (dots.length === 0) return [];
  // A typed array sorts in native code, which is faster than d3's interpreted selection.
  const sortedCounts = new Uint32Array(dots.map((dot) => dot.quakeCount)).sort();
  const opaqueCount = quantileSorted([...sortedCounts], OPAQUE_COUNT_QUANTILE) ?? 1;
  const baseRadius = getBaseRadius(dots.length) * getRadiusScale(plotSize.width * plotSize.height);
  const layers = createLayers(getMinDotOpacity(dots.length));

  function traceSlice(start: number, end: number): void {
    for (const dot of dots.slice(start, end)) {
      const mag = decodeMagnitude(magnitudes[dot.quakeIndex]) ?? MIN_SIZED_MAGNITUDE;
      const exponent = clampNumber(mag, MIN_SIZED_MAGNITUDE, MAX_SIZED_MAGNITUDE) - BASE_MAGNITUDE;
      const radius = baseRadius * RADIUS_RATIO_PER_MAGNITUDE ** exponent;
      getLayer(layers, dot.quakeCount, opaqueCount).path += traceEllipse(dot, radius);
    }
  }
  yield* processInSlices(dots.length, traceSlice, SLICE_DOT_COUNT);
  return layers.filter((layer) => layer.path !== '');
}

/** Returns ticks that stand on the surface, taller and more opaque where they hold more quakes. */
export function traceEpicenters(
  epicenterCounts: Uint32Array,
  { horizontalDpPerKm, getBoundaryPoint }: SectionLayout,
): DensityLayer[] {
  const maxCount = Math.max(1, ...epicenterCounts);
  const layers = createLayers(getMinTickOpacity(maxCount));
  epicenterCounts.forEach((count, column) => {
    if (count === 0) return;
    const x = column + 0.5;
    const { y } = getBoundaryPoint(x / horizontalDpPerKm, 'surfaceKm');
    const height =
      MIN_TICK_HEIGHT + (MAX_TICK_HEIGHT - MIN_TICK_HEIGHT) * Math.cbrt(count / maxCount);
    getLayer(layers, count, maxCount).path += `M${x} ${y.toFixed(1)}v${-height.toFixed(1)}`;
  });
  return layers.filter((layer) => layer.path !== '');
}
