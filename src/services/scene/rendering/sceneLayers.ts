import {
  Color,
  DoubleSide,
  LinearSRGBColorSpace,
  Mesh,
  ShaderMaterial,
  type BufferGeometry,
  type ShaderMaterialParameters,
} from 'three';

export type SceneLayer = Mesh<BufferGeometry, ShaderMaterial>;

/** The shaders blend in sRGB, as the legends do, so the components are not linearized. */
export function parseColor(hexColor: string): Color {
  return new Color().setStyle(hexColor, LinearSRGBColorSpace);
}

/** Every layer is translucent: it outputs premultiplied alpha and is composited in scene order. */
export function createLayerMaterial(parameters: ShaderMaterialParameters): ShaderMaterial {
  return new ShaderMaterial({
    transparent: true,
    premultipliedAlpha: true,
    depthTest: false,
    depthWrite: false,
    side: DoubleSide,
    ...parameters,
  });
}

export function createLayer(
  geometry: BufferGeometry,
  parameters: ShaderMaterialParameters,
): SceneLayer {
  const layer = new Mesh(geometry, createLayerMaterial(parameters));
  layer.frustumCulled = false;
  return layer;
}

export function disposeLayer({
  geometry,
  material,
}: Pick<SceneLayer, 'geometry' | 'material'>): void {
  geometry.dispose();
  material.dispose();
}

/** Passes the scene position to the fragment shader as `vPosition`. */
export const POSITION_VERTEX_SHADER = /* glsl */ `
  varying vec3 vPosition;

  void main() {
    vPosition = position;
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
  }
`;
