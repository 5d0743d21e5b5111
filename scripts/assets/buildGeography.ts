import { readFile, writeFile } from 'node:fs/promises';
import { geoArea } from 'd3-geo';
import type { FeatureCollection, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { encodePolygons } from '../../src/services/geometry/polygonEncoding';
import { isInRegion } from '../../src/services/geometry/regions';
import { parseAsciiGrid } from './parseAsciiGrid';
import { renderRelief } from './renderRelief';

type WorldTopology = Topology<{ land: GeometryCollection }>;

function writeJson(name: string, value: unknown): Promise<void> {
  return writeFile(`assets/geography/${name}.json`, `${JSON.stringify(value)}\n`);
}

/** d3-geo reads a counterclockwise ring as the whole sphere without that ring. */
function orientClockwise(ring: Position[]): Position[] {
  const isClockwise = geoArea({ type: 'Polygon', coordinates: [ring] }) < 2 * Math.PI;
  return isClockwise ? ring : [...ring].reverse();
}

async function readHawaiiPolygons(): Promise<Position[][][]> {
  const text = await readFile('assets/source/hawaii-coastline.geojson', 'utf8');
  const islands: FeatureCollection<Polygon> = JSON.parse(text);
  return islands.features.map((island) => [orientClockwise(island.geometry.coordinates[0])]);
}

async function readWorldPolygons(): Promise<Position[][][]> {
  const topology: WorldTopology = JSON.parse(await readFile(require.resolve('world-atlas/land-110m.json'), 'utf8'));
  const land = feature(topology, topology.objects.land).features[0].geometry;
  if (land.type !== 'MultiPolygon') throw new Error(`Expected a MultiPolygon; read ${land.type}`);
  const roundPosition = (position: Position): Position =>
    position.map((degrees) => Number(degrees.toFixed(2)));
  return land.coordinates
    .filter(([[[lon, lat]]]) => !isInRegion({ lat, lon }, 'hawaii'))
    .map((polygon) => polygon.map((ring) => ring.map(roundPosition)));
}

export async function buildGeography(): Promise<void> {
  const grid = parseAsciiGrid(await readFile('assets/source/hawaii-elevation.asc', 'utf8'));
  const hawaiiPolygons = await readHawaiiPolygons();

  await writeJson('elevation', grid);
  await writeJson('relief-bbox', grid.bbox);
  await writeJson('hawaii-land', encodePolygons(hawaiiPolygons));
  await writeJson('world-land', encodePolygons(await readWorldPolygons()));
  for (const themeName of ['dark', 'light'] as const) {
    const image = await renderRelief(grid, hawaiiPolygons[0][0], themeName);
    await writeFile(`assets/geography/relief-${themeName}.webp`, image);
  }
}
