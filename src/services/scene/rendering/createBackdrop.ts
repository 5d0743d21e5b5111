import { PlaneGeometry } from 'three';
import type { ScenePalette } from '../../../types/scene';
import { createLayer, parseColor, type SceneLayer } from './sceneLayers';

const vertexShader = /* glsl */ `
  varying vec2 vOffset;

  void main() {
    // The projection's skew terms are the negated clip position of the camera's target.
    vOffset = position.xy + projectionMatrix[2].xy;
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }
`;

const fragmentShader = /* glsl */ `
  uniform vec3 centerColor;
  uniform vec3 edgeColor;
  varying vec2 vOffset;

  #include <common>

  void main() {
    float vignette = smoothstep(0.0, 1.0, length(vOffset * vec2(0.68, 0.95) - vec2(0.0, 0.12)));
    // Dithering hides the banding of a dark gradient.
    float noise = (rand(gl_FragCoord.xy) - 0.5) / 255.0;
    gl_FragColor = vec4(mix(centerColor, edgeColor, vignette) + noise, 1.0);
  }
`;

/** An opaque vignette that fills the view. */
export function createBackdrop(palette: ScenePalette): SceneLayer {
  return createLayer(new PlaneGeometry(2, 2), {
    vertexShader,
    fragmentShader,
    uniforms: {
      centerColor: { value: parseColor(palette.backgroundCenter) },
      edgeColor: { value: parseColor(palette.background) },
    },
  });
}
