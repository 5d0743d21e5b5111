import type { ColorMode } from '../../../types/scene';
import { EARTH_RADIUS_KM, KM_PER_DEGREE } from '../../geometry/greatCircle';
import { NULL_MAGNITUDE } from '../../quakes/magnitude';
import { ISLAND_ORIGIN, KM_PER_LON_DEGREE } from '../scenePositions';

export const COLOR_MODE_CODES: Record<ColorMode, number> = { depth: 0, age: 1, magnitude: 2 };

/** The diameter of a point's sprite, which includes its halo, relative to its disc. */
const HALO_RATIO = 3.2;

// Mirrors scenePositions.ts. The `position` attribute is longitude, latitude and depth in km.
const POSITION_CHUNK = /* glsl */ `
  vec3 getIslandPosition() {
    vec2 offset = position.xy - vec2(${ISLAND_ORIGIN.lon}, ${ISLAND_ORIGIN.lat});
    return vec3(offset.x * ${KM_PER_LON_DEGREE}, -position.z * depthExaggeration, -offset.y * ${KM_PER_DEGREE});
  }

  vec3 getGlobePosition() {
    vec2 angles = radians(position.xy);
    float radius = pow(1.0 - position.z / float(${EARTH_RADIUS_KM}), depthExaggeration);
    return radius * vec3(cos(angles.y) * sin(angles.x), sin(angles.y), cos(angles.y) * cos(angles.x));
  }
`;

// A color stop is (red, green, blue, offset).
const COLOR_CHUNK = /* glsl */ `
  vec3 blendStop(vec3 color, vec4 previousStop, vec4 stop, float offset) {
    return mix(color, stop.rgb, clamp((offset - previousStop.a) / (stop.a - previousStop.a), 0.0, 1.0));
  }

  vec3 getDepthColor() {
    vec3 color = depthStops[0].rgb;
    for (int index = 1; index < DEPTH_STOP_COUNT; index++) {
      color = blendStop(color, depthStops[index - 1], depthStops[index], position.z / maxDepthKm);
    }
    return color;
  }

  vec3 getAgeColor() {
    vec3 color = ageStops[0].rgb;
    for (int index = 1; index < AGE_STOP_COUNT; index++) {
      color = blendStop(color, ageStops[index - 1], ageStops[index], (startStep + 1.0) / (timeStep + 1.0));
    }
    return color;
  }

  // Mirrors getMagnitudeClass: 2.95 is displayed as 3.0, so it belongs to class 3.
  vec3 getMagnitudeColor() {
    if (magnitude == float(${NULL_MAGNITUDE})) return magnitudeColors[0];
    return magnitudeColors[clamp(int((magnitude + 5.5) / 100.0), 1, MAGNITUDE_CLASS_COUNT - 1)];
  }

  vec3 getColor() {
    if (colorMode == ${COLOR_MODE_CODES.depth}) return getDepthColor();
    if (colorMode == ${COLOR_MODE_CODES.age}) return getAgeColor();
    return getMagnitudeColor();
  }
`;

export const POINT_VERTEX_SHADER = /* glsl */ `
  uniform bool isGlobe, isGrouped, isPlaying;
  uniform int colorMode;
  uniform float timeStep, depthExaggeration, maxDepthKm;
  uniform float pixelRatio, densityScale, referenceDepth;
  uniform vec4 depthStops[DEPTH_STOP_COUNT];
  uniform vec4 ageStops[AGE_STOP_COUNT];
  uniform vec3 magnitudeColors[MAGNITUDE_CLASS_COUNT];
  attribute float magnitude, quakeCount, startStep, endStep;
  varying vec3 vColor;
  varying float vOpacity, vRadiusPixels;
  ${POSITION_CHUNK}
  ${COLOR_CHUNK}

  float getDiameterDp() {
    float mag = clamp(magnitude / 100.0, 0.0, 8.0);
    // A voxel's volume is proportional to its count.
    float countDiameter = min(2.3 * pow(quakeCount, 1.0 / 3.0), 24.0);
    // Most voxels of the globe hold one quake, whose magnitude must stay legible.
    if (isGlobe) return max(1.5 * pow(1.44, mag), 0.6 * countDiameter);
    return isGrouped ? countDiameter : min(1.5 * pow(1.52, mag), 24.0);
  }

  float getOpacity(vec3 scenePosition) {
    if (isGlobe) {
      vec3 epicenter = normalize(scenePosition);
      float facing = dot(epicenter, normalize(cameraPosition - epicenter));
      return 0.88 * smoothstep(-0.3, 0.05, facing);
    }
    return isGrouped ? mix(0.45, 0.9, smoothstep(0.0, 5.0, log2(quakeCount))) : 0.85;
  }

  void main() {
    // An early return leaves the point outside the clip volume, which discards it.
    gl_Position = vec4(2.0, 2.0, 2.0, 1.0);
    gl_PointSize = 1.0;
    if (timeStep < startStep || timeStep >= endStep) return;
    vec3 scenePosition = isGlobe ? getGlobePosition() : getIslandPosition();
    float opacity = getOpacity(scenePosition);
    if (opacity == 0.0) return;
    gl_Position = projectionMatrix * viewMatrix * vec4(scenePosition, 1.0);

    // Points grow more slowly than the scene, so zooming in separates a cluster.
    float zoomScale = min(pow(referenceDepth / max(gl_Position.w, 1e-3), 0.45), 3.0);
    float emphasis = isPlaying ? 1.0 - smoothstep(0.0, 8.0, timeStep - startStep) : 0.0;
    float diameterPixels = getDiameterDp() * densityScale * zoomScale * pixelRatio;
    diameterPixels += 3.5 * emphasis * densityScale * pixelRatio;

    // A disc smaller than the pixel grid would flicker, so it is dimmed instead.
    vRadiusPixels = max(diameterPixels / 2.0, 0.8);
    vOpacity = opacity * diameterPixels / (2.0 * vRadiusPixels);
    vColor = mix(getColor(), vec3(1.0), 0.25 * emphasis);
    gl_PointSize = 2.0 * vRadiusPixels * ${HALO_RATIO};
  }
`;

export const POINT_FRAGMENT_SHADER = /* glsl */ `
  varying vec3 vColor;
  varying float vOpacity, vRadiusPixels;

  void main() {
    float spriteRadius = 2.0 * length(gl_PointCoord - 0.5);
    float discRadius = spriteRadius * ${HALO_RATIO};
    float edgeWidth = 0.06 + 0.55 / vRadiusPixels;
    float disc = 1.0 - smoothstep(1.0 - edgeWidth, 1.0 + edgeWidth, discRadius);
    float halo = 0.3 * pow(max(0.0, 1.0 - spriteRadius), 2.5) * (1.0 - disc);

    // A bright core and a darker rim keep large overlapping discs distinct.
    float shading = smoothstep(2.0, 6.0, vRadiusPixels);
    vec3 discColor = mix(vColor, vec3(1.0), 0.26 * shading * (1.0 - smoothstep(0.0, 0.7, discRadius)));
    discColor *= mix(vec3(1.0), 0.8 * vColor, 0.6 * shading * smoothstep(0.55, 1.05, discRadius));

    // An alpha below the color's weight adds light, so clusters brighten but keep their hue.
    gl_FragColor = vec4(discColor * disc + vColor * halo, 0.96 * disc + 0.88 * halo) * vOpacity;
  }
`;
