import { BufferGeometry, Float32BufferAttribute, type IUniform, type Vector2 } from 'three';
import type { Vector } from '../../../types/scene';
import { createLayer, parseColor, type SceneLayer } from './sceneLayers';

/** Uniforms that the renderer updates and that several materials share. */
export interface ViewUniforms {
  /** In dp. */
  viewSize: IUniform<Vector2>;
  pixelRatio: IUniform<number>;
}

interface LineStyle {
  color: string;
  widthDp: number;
  /** The opacities on the camera's side of `center` and on the opposite side. */
  nearOpacity: number;
  farOpacity: number;
  center?: Vector;
  /** Half the range, as a cosine, over which the opacity changes. */
  fadeWidth?: number;
}

const vertexShader = /* glsl */ `
  uniform vec2 viewSize;
  uniform vec3 center;
  uniform float pixelRatio, widthDp, nearOpacity, farOpacity, fadeWidth;
  attribute vec3 direction;
  attribute float side;
  varying float vOffsetPixels, vOpacity;

  void main() {
    mat4 viewProjection = projectionMatrix * viewMatrix;
    vec4 clipPosition = viewProjection * vec4(position, 1.0);
    vec4 clipDirection = viewProjection * vec4(direction, 0.0);
    vec2 tangent = (clipDirection.xy * clipPosition.w - clipPosition.xy * clipDirection.w) * viewSize;
    vec2 perpendicular = vec2(-tangent.y, tangent.x) / max(length(tangent), 1e-6);

    float offsetDp = side * (widthDp / 2.0 + 1.0 / pixelRatio);
    clipPosition.xy += perpendicular * offsetDp * 2.0 / viewSize * clipPosition.w;
    gl_Position = clipPosition;
    vOffsetPixels = offsetDp * pixelRatio;

    float facing = dot(normalize(position - center), normalize(cameraPosition - position));
    vOpacity = mix(farOpacity, nearOpacity, smoothstep(-fadeWidth, fadeWidth, facing));
  }
`;

const fragmentShader = /* glsl */ `
  uniform vec3 color;
  uniform float pixelRatio, widthDp;
  varying float vOffsetPixels, vOpacity;

  void main() {
    float coverage = clamp(widthDp * pixelRatio / 2.0 + 0.5 - abs(vOffsetPixels), 0.0, 1.0);
    gl_FragColor = vec4(color, 1.0) * coverage * vOpacity;
  }
`;

function createStripGeometry(polylines: Vector[][]): BufferGeometry {
  const positions: number[] = [];
  const directions: number[] = [];
  const sides: number[] = [];
  const indexes: number[] = [];

  for (const polyline of polylines) {
    polyline.forEach((position, positionIndex) => {
      const previous = polyline[positionIndex - 1] ?? position;
      const next = polyline[positionIndex + 1] ?? position;
      const index = sides.length;
      if (positionIndex > 0) indexes.push(index - 2, index - 1, index, index, index - 1, index + 1);
      for (const side of [-1, 1]) {
        positions.push(position[0], position[1], position[2]);
        directions.push(next[0] - previous[0], next[1] - previous[1], next[2] - previous[2]);
        sides.push(side);
      }
    });
  }

  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('direction', new Float32BufferAttribute(directions, 3))
    .setAttribute('side', new Float32BufferAttribute(sides, 1))
    .setIndex(indexes);
}

/**
 * Draws polylines as antialiased triangle strips. GL lines are one physical pixel wide, and expo-gl
 * has no multisampling on Android.
 */
export function createLines(
  polylines: Vector[][],
  { color, widthDp, nearOpacity, farOpacity, center = [0, 0, 0], fadeWidth = 1 }: LineStyle,
  viewUniforms: ViewUniforms,
): SceneLayer {
  return createLayer(createStripGeometry(polylines), {
    vertexShader,
    fragmentShader,
    uniforms: {
      ...viewUniforms,
      color: { value: parseColor(color) },
      widthDp: { value: widthDp },
      nearOpacity: { value: nearOpacity },
      farOpacity: { value: farOpacity },
      center: { value: center },
      fadeWidth: { value: fadeWidth },
    },
  });
}
