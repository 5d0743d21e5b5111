import type { ScenePalette } from '../../../types/scene';
import { ISLAND_TERRAIN } from '../../geometry/islandTerrain';
import { RING_RADIUS_KM } from '../islandOutlines';
import { ISLAND_EXAGGERATION } from '../scenePositions';
import { createTerrainGeometry } from './createTerrainGeometry';
import { createLayer, parseColor, type SceneLayer } from './sceneLayers';

const vertexShader = /* glsl */ `
  uniform float exaggeration;
  attribute vec2 slope;
  varying vec3 vPosition, vViewNormal;
  varying float vElevationKm;

  void main() {
    vElevationKm = position.y;
    vPosition = vec3(position.x, position.y * exaggeration, position.z);
    vViewNormal = mat3(viewMatrix) * vec3(-slope.x, 1.0 / exaggeration, -slope.y);
    gl_Position = projectionMatrix * viewMatrix * vec4(vPosition, 1.0);
  }
`;

const fragmentShader = /* glsl */ `
  uniform vec3 lowlandColor, highlandColor, contourColor, seafloorColor;
  uniform float pixelRatio, radiusKm;
  varying vec3 vPosition, vViewNormal;
  varying float vElevationKm;

  // In view space, so that the relief is lit from the upper left at every azimuth.
  const vec3 LIGHT_DIRECTION = vec3(-0.72, 0.62, 0.31);

  float getContourCoverage(float intervalKm) {
    float level = vElevationKm / intervalKm;
    float levelsPerDp = max(fwidth(level) * pixelRatio, 1e-5);
    float distanceDp = abs(fract(level + 0.5) - 0.5) / levelsPerDp;
    // Contours fade where they are too close together to resolve.
    float visibility = 1.0 - smoothstep(0.3, 0.8, levelsPerDp);
    return (1.0 - smoothstep(0.0, 0.35 + 0.7 / pixelRatio, distanceDp)) * visibility;
  }

  void main() {
    vec3 normal = normalize(vViewNormal);
    float light = smoothstep(0.25, 0.95, dot(normal, LIGHT_DIRECTION));
    float rim = pow(1.0 - min(1.0, abs(normal.z)), 5.0);
    float majorContour = getContourCoverage(1.0) * step(0.1, abs(vElevationKm));
    float minorContour = getContourCoverage(0.25) * step(0.1, vElevationKm);

    vec3 landColor = mix(lowlandColor, highlandColor, smoothstep(-0.9, 4.6, vElevationKm));
    vec4 land = vec4(landColor * (0.42 + 0.92 * light), 1.0) * 0.62;
    land = mix(land, vec4(contourColor, 1.0), 0.2 * minorContour + 0.14 * majorContour + 0.16 * rim);

    float edgeFade = 1.0 - smoothstep(0.72, 0.99, length(vPosition.xz) / radiusKm);
    vec4 seafloor = vec4(seafloorColor, 1.0) * (0.09 * light + 0.13 * majorContour) * edgeFade;

    // Back faces are far slopes when seen from above, and the whole island when seen from below.
    float viewHeight = normalize(cameraPosition - vPosition).y;
    float opacity = gl_FrontFacing ? 1.0 : mix(0.7, 0.1, smoothstep(-0.25, 0.1, viewHeight));
    gl_FragColor = mix(seafloor, land, smoothstep(-0.03, 0.0, vElevationKm)) * opacity;
  }
`;

/** The translucent island and seafloor, with contours every 250 m on land and 1,000 m at sea. */
export function createTerrain(palette: ScenePalette, pixelRatio: { value: number }): SceneLayer {
  return createLayer(createTerrainGeometry(ISLAND_TERRAIN, RING_RADIUS_KM), {
    vertexShader,
    fragmentShader,
    uniforms: {
      pixelRatio,
      exaggeration: { value: ISLAND_EXAGGERATION },
      radiusKm: { value: RING_RADIUS_KM },
      lowlandColor: { value: parseColor(palette.lowland) },
      highlandColor: { value: parseColor(palette.highland) },
      contourColor: { value: parseColor(palette.contour) },
      seafloorColor: { value: parseColor(palette.ring) },
    },
  });
}
