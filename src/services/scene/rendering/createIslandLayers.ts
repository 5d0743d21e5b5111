import { range } from 'd3-array';
import { CircleGeometry } from 'three';
import type { ScenePalette } from '../../../types/scene';
import type { Units } from '../../../types/settings';
import {
  getRingPosition,
  listDepthRings,
  RING_RADIUS_KM,
  traceDepthRing,
  traceIslandCoastline,
} from '../islandOutlines';
import { createLines, type ViewUniforms } from './createLines';
import { createTerrain } from './createTerrain';
import { createLayer, parseColor, POSITION_VERTEX_SHADER, type SceneLayer } from './sceneLayers';

const COMPASS_TICK_DEGREES = 10;
const COMPASS_TICK_KM = 2.5;

const seaFragmentShader = /* glsl */ `
  uniform vec3 color;
  uniform float radiusKm;
  varying vec3 vPosition;

  void main() {
    float radius = length(vPosition) / radiusKm;
    gl_FragColor = vec4(color, 1.0) * mix(0.1, 0.34, smoothstep(0.5, 1.0, radius));
  }
`;

function createSeaSurface(palette: ScenePalette): SceneLayer {
  return createLayer(new CircleGeometry(RING_RADIUS_KM, 180).rotateX(-Math.PI / 2), {
    vertexShader: POSITION_VERTEX_SHADER,
    fragmentShader: seaFragmentShader,
    uniforms: { color: { value: parseColor(palette.ocean) }, radiusKm: { value: RING_RADIUS_KM } },
  });
}

/** Returns the layers in drawing order. */
export function createIslandLayers(
  palette: ScenePalette,
  viewUniforms: ViewUniforms,
  units: Units,
): SceneLayer[] {
  const ringStyle = { color: palette.ring, widthDp: 0.8, nearOpacity: 0.38, farOpacity: 0.12 };
  const coastStyle = { color: palette.coastline, widthDp: 1.1, nearOpacity: 0.95, farOpacity: 0.4 };
  const compassTicks = range(0, 360, COMPASS_TICK_DEGREES).map((bearingDegrees) => [
    getRingPosition(bearingDegrees, 0, RING_RADIUS_KM),
    getRingPosition(bearingDegrees, 0, RING_RADIUS_KM - COMPASS_TICK_KM),
  ]);
  const rings = listDepthRings(units).map((ring) =>
    createLines([traceDepthRing(ring)], { ...ringStyle, center: [0, ring.y, 0] }, viewUniforms),
  );

  return [
    ...rings,
    createSeaSurface(palette),
    createLines(compassTicks, ringStyle, viewUniforms),
    createTerrain(palette, viewUniforms.pixelRatio),
    createLines([traceIslandCoastline()], coastStyle, viewUniforms),
  ];
}
