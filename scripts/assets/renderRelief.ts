import { blur2, range } from 'd3-array';
import { contours } from 'd3-contour';
import { geoPath } from 'd3-geo';
import { scaleLinear } from 'd3-scale';
import type { Position } from 'geojson';
import sharp, { type Sharp } from 'sharp';
import { clampNumber } from '../../src/services/geometry/clampNumber';
import { sampleElevationM, type ElevationGrid } from '../../src/services/geometry/elevationGrid';
import { KM_PER_DEGREE } from '../../src/services/geometry/greatCircle';
import { RELIEF_STYLES, type ColorRamp } from '../../src/styles/reliefScale';
import type { ThemeName } from '../../src/styles/themes';

const WIDTH = 1900;
const HEIGHT = 2000;
/** Removes the facets of bilinear interpolation. */
const BLUR_RADIUS_PIXELS = 5;
const EDGE_FADE_PIXELS = 330;
const CONTOUR_ELEVATIONS_M = range(500, 4500, 500);

function resampleGrid(grid: ElevationGrid): Float64Array {
  const getLon = scaleLinear([0, WIDTH], [grid.bbox.minLon, grid.bbox.maxLon]);
  const getLat = scaleLinear([0, HEIGHT], [grid.bbox.maxLat, grid.bbox.minLat]);
  const elevationsM = new Float64Array(WIDTH * HEIGHT).map((_, index) =>
    sampleElevationM(grid, {
      lat: getLat(Math.floor(index / WIDTH) + 0.5),
      lon: getLon((index % WIDTH) + 0.5),
    }),
  );
  blur2({ data: elevationsM, width: WIDTH }, BLUR_RADIUS_PIXELS);
  return elevationsM;
}

/** Returns 0 at the border of the image and 1 from `EDGE_FADE_PIXELS` inward (smoothstep). */
function computeEdgeOpacity(position: number, length: number): number {
  const fraction = Math.min(1, Math.min(position, length - 1 - position) / EDGE_FADE_PIXELS);
  return fraction * fraction * (3 - 2 * fraction);
}

function parseHexColor(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')];
}

interface LayerOptions {
  ramp: ColorRamp;
  metersPerPixel: number;
  hasEdgeFade: boolean;
}

/** Colors each pixel by elevation, and lights it from the northwest. */
function shadeLayer(elevationsM: Float64Array, options: LayerOptions): Sharp {
  const { ramp, metersPerPixel, hasEdgeFade } = options;
  const getColor = scaleLinear(ramp.elevationsM, ramp.colors.map(parseHexColor)).clamp(true);
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 4);
  for (let y = 1; y < HEIGHT - 1; y++) {
    for (let x = 1; x < WIDTH - 1; x++) {
      const index = y * WIDTH + x;
      const riseToSoutheastM = elevationsM[index + WIDTH + 1] - elevationsM[index - WIDTH - 1];
      const slope = riseToSoutheastM / (2 * Math.SQRT2 * metersPerPixel);
      const brightness = 1 + ramp.shadingStrength * clampNumber(slope, -0.25, 0.25);
      const opacity = hasEdgeFade ? computeEdgeOpacity(x, WIDTH) * computeEdgeOpacity(y, HEIGHT) : 1;
      const [red, green, blue] = getColor(elevationsM[index]);
      pixels.set([red * brightness, green * brightness, blue * brightness, opacity * 255], index * 4);
    }
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 4 } });
}

function createSvg(content: string): Buffer {
  return Buffer.from(`<svg width="${WIDTH}" height="${HEIGHT}">${content}</svg>`);
}

function drawContours(elevationsM: Float64Array, color: string): Buffer {
  const createContours = contours().size([WIDTH, HEIGHT]).thresholds(CONTOUR_ELEVATIONS_M);
  const createPath = geoPath().digits(1);
  const pathData = createContours(Array.from(elevationsM)).map((contour) => createPath(contour));
  return createSvg(`<path d="${pathData.join('')}" fill="none" stroke="${color}" stroke-width="1.8"/>`);
}

function drawLandMask({ bbox }: ElevationGrid, coastline: Position[]): Buffer {
  const getX = scaleLinear([bbox.minLon, bbox.maxLon], [0, WIDTH]);
  const getY = scaleLinear([bbox.maxLat, bbox.minLat], [0, HEIGHT]);
  const points = coastline.map(([lon, lat]) => `${getX(lon)},${getY(lat)}`);
  return createSvg(`<polygon points="${points.join(' ')}"/>`);
}

/** Returns a WebP image of `grid.bbox`, linear in latitude and longitude. */
export async function renderRelief(
  grid: ElevationGrid,
  coastline: Position[],
  themeName: ThemeName,
): Promise<Buffer> {
  const style = RELIEF_STYLES[themeName];
  const elevationsM = resampleGrid(grid);
  const metersPerPixel = ((grid.bbox.maxLat - grid.bbox.minLat) * KM_PER_DEGREE * 1000) / HEIGHT;

  const land = await shadeLayer(elevationsM, { ramp: style.land, metersPerPixel, hasEdgeFade: false })
    .composite([
      { input: drawContours(elevationsM, style.contourColor) },
      { input: drawLandMask(grid, coastline), blend: 'dest-in' },
    ])
    .png()
    .toBuffer();
  return shadeLayer(elevationsM, { ramp: style.sea, metersPerPixel, hasEdgeFade: true })
    .composite([{ input: land }])
    .webp({ quality: 96, smartSubsample: true })
    .toBuffer();
}
