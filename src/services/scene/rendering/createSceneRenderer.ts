import { PerspectiveCamera, Scene, Vector2, WebGLRenderer } from 'three';
import type { SceneFrame, ScenePalette } from '../../../types/scene';
import { applyOrbitCamera } from './applyOrbitCamera';
import { createBackdrop } from './createBackdrop';
import { createGlobeLayers } from './createGlobeLayers';
import { createIslandLayers } from './createIslandLayers';
import { createPointLayer } from './createPointLayer';
import { disposeLayer, type SceneLayer } from './sceneLayers';

export interface SceneRenderer {
  drawFrame(frame: SceneFrame, pixelRatio: number): void;
  dispose(): void;
}

/** expo-gl queues GL calls, and presents them on `endFrameEXP`. */
type ExpoGlContext = WebGL2RenderingContext & { endFrameEXP(): void };

function createWebGlRenderer(gl: ExpoGlContext): WebGLRenderer {
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    style: {},
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
    getContext: () => gl,
  };
  // A phone has no canvas element, and three uses only these members of one.
  const renderer = new WebGLRenderer({
    context: gl,
    canvas: canvas as unknown as HTMLCanvasElement,
  });
  renderer.sortObjects = false;
  return renderer;
}

/** Throws if `gl` is not a WebGL 2 context. */
export function createSceneRenderer(gl: ExpoGlContext, palette: ScenePalette): SceneRenderer {
  const renderer = createWebGlRenderer(gl);
  const scene = new Scene();
  const camera = new PerspectiveCamera();
  const viewUniforms = { viewSize: { value: new Vector2() }, pixelRatio: { value: 1 } };
  const pointLayer = createPointLayer(palette, viewUniforms);
  let layers: SceneLayer[] = [];
  let previousFrame: SceneFrame | null = null;

  // three only logs a shader that the driver rejects, which would leave the view blank.
  renderer.debug.onShaderError = (_gl, program, vertexShader, fragmentShader) => {
    const shaderLogs = [vertexShader, fragmentShader].map((shader) => gl.getShaderInfoLog(shader));
    throw new Error(
      `Shader program failed to link: ${gl.getProgramInfoLog(program)} ${shaderLogs.join(' ')}`,
    );
  };

  function replaceLayers({ space, units }: SceneFrame): void {
    layers.forEach(disposeLayer);
    const spaceLayers =
      space.id === 'globe'
        ? createGlobeLayers(palette, viewUniforms)
        : createIslandLayers(palette, viewUniforms, units);
    layers = [createBackdrop(palette), ...spaceLayers];
    scene.clear().add(...layers, pointLayer.points);
  }

  return {
    drawFrame(frame, pixelRatio) {
      if (frame.space !== previousFrame?.space || frame.units !== previousFrame.units) {
        replaceLayers(frame);
      }
      previousFrame = frame;
      const { width, height } = frame.viewport;
      viewUniforms.viewSize.value.set(width, height);
      viewUniforms.pixelRatio.value = pixelRatio;
      pointLayer.applyFrame(frame);
      applyOrbitCamera(camera, frame);
      // gl.drawingBufferWidth keeps its initial value, so the size comes from the layout.
      renderer.setSize(Math.round(width * pixelRatio), Math.round(height * pixelRatio), false);
      renderer.render(scene, camera);
      gl.endFrameEXP();
    },
    dispose() {
      [...layers, pointLayer.points].forEach(disposeLayer);
      renderer.dispose();
    },
  };
}
