import type { Position } from 'geojson';
import { BackSide, SphereGeometry } from 'three';
import type { ScenePalette, Vector } from '../../../types/scene';
import { HAWAII_LAND, WORLD_LAND } from '../../geometry/coastlines';
import { getGlobePosition } from '../scenePositions';
import { createLandGeometry } from './createLandGeometry';
import { createLines, type ViewUniforms } from './createLines';
import { createLayer, parseColor, POSITION_VERTEX_SHADER, type SceneLayer } from './sceneLayers';

const ATMOSPHERE_RADIUS = 1.25;

const LIGHTING_CHUNK = /* glsl */ `
  // The light is fixed in view space, at the upper left.
  float getBrightness(vec3 normal) {
    return smoothstep(-0.35, 1.15, dot(mat3(viewMatrix) * normal, vec3(-0.42, 0.5, 0.76)));
  }
`;

// Intersects each view ray with the unit sphere, which gives a smooth limb at any zoom.
const oceanFragmentShader = /* glsl */ `
  uniform vec3 oceanColor, shadowColor, atmosphereColor;
  uniform float atmosphereRadius, pixelRatio;
  varying vec3 vPosition;
  ${LIGHTING_CHUNK}

  float getGraticuleCoverage(vec3 normal) {
    // The absolute longitude has no discontinuity at the antimeridian.
    vec2 angles = vec2(atan(abs(normal.x), normal.z), asin(clamp(normal.y, -1.0, 1.0)));
    vec2 cells = degrees(angles) / 15.0;
    vec2 distanceDp = abs(fract(cells + 0.5) - 0.5) / max(fwidth(cells) * pixelRatio, 1e-5);
    float polarFade = 1.0 - smoothstep(0.94, 0.99, abs(normal.y));
    return (1.0 - smoothstep(0.0, 0.9, min(distanceDp.x, distanceDp.y))) * polarFade;
  }

  void main() {
    vec3 ray = normalize(vPosition - cameraPosition);
    vec3 closestPoint = vPosition - ray * dot(vPosition, ray);
    float radius = length(closestPoint);
    float facing = sqrt(max(0.0, 1.0 - radius * radius));
    vec3 normal = normalize(closestPoint - ray * facing);
    float brightness = getBrightness(normal);
    float glow = 0.34 + 0.55 * brightness;

    vec3 ocean = mix(shadowColor, oceanColor, 0.14 + 0.62 * brightness * brightness);
    ocean += atmosphereColor * 0.075 * getGraticuleCoverage(normal) * facing;
    ocean += atmosphereColor * pow(1.0 - facing, 4.0) * glow * 0.8;

    float altitude = clamp((radius - 1.0) / (atmosphereRadius - 1.0), 0.0, 1.0);
    float density = 0.6 * pow(1.0 - altitude, 3.0) + 0.5 * exp(-altitude * 26.0);
    vec4 atmosphere = vec4(atmosphereColor, 1.0) * density * glow;

    float coverage = clamp((1.0 - radius) / max(fwidth(radius), 1e-6) + 0.5, 0.0, 1.0);
    gl_FragColor = mix(atmosphere, vec4(ocean, 1.0), coverage);
  }
`;

const landFragmentShader = /* glsl */ `
  uniform vec3 landColor;
  varying vec3 vPosition;
  ${LIGHTING_CHUNK}

  void main() {
    vec3 normal = normalize(vPosition);
    float facing = dot(normal, normalize(cameraPosition - normal));
    vec3 color = landColor * (0.5 + 0.55 * getBrightness(normal));
    gl_FragColor = vec4(color, 1.0) * 0.92 * smoothstep(0.0, 0.3, facing);
  }
`;

function traceOnSurface(positions: Position[]): Vector[] {
  return positions.map(([lon, lat]) => getGlobePosition({ lat, lon, depthKm: 0 }, 1));
}

/** Returns the layers in drawing order. */
export function createGlobeLayers(palette: ScenePalette, viewUniforms: ViewUniforms): SceneLayer[] {
  const polygons = [...WORLD_LAND.coordinates, ...HAWAII_LAND.coordinates];
  const ocean = createLayer(new SphereGeometry(ATMOSPHERE_RADIUS), {
    vertexShader: POSITION_VERTEX_SHADER,
    fragmentShader: oceanFragmentShader,
    side: BackSide,
    uniforms: {
      pixelRatio: viewUniforms.pixelRatio,
      atmosphereRadius: { value: ATMOSPHERE_RADIUS },
      oceanColor: { value: parseColor(palette.ocean) },
      shadowColor: { value: parseColor(palette.background) },
      atmosphereColor: { value: parseColor(palette.atmosphere) },
    },
  });
  const land = createLayer(createLandGeometry(polygons), {
    vertexShader: POSITION_VERTEX_SHADER,
    fragmentShader: landFragmentShader,
    uniforms: { landColor: { value: parseColor(palette.continent) } },
  });
  const coastlines = createLines(
    polygons.flat().map(traceOnSurface),
    { color: palette.coastline, widthDp: 0.7, nearOpacity: 0.55, farOpacity: 0, fadeWidth: 0.12 },
    viewUniforms,
  );
  return [ocean, land, coastlines];
}
