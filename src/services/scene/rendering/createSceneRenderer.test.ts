import { createPointCloud, createSceneFrame } from '../../../../dev/factories/createSceneFrame';
import { FakeGlContext } from '../../../../dev/FakeGlContext';
import { SCENE_PALETTE } from '../../../styles/scenePalette';
import { fitViewport } from '../fitViewport';
import { GLOBE_SPACE, ISLAND_SPACE } from '../sceneSpaces';
import { createSceneRenderer } from './createSceneRenderer';

describe.each([ISLAND_SPACE, GLOBE_SPACE])('the $id scene', (space) => {
  const frame = createSceneFrame({ space, pointCloud: createPointCloud([{}, {}, {}]) });

  function drawFirstFrame() {
    const context = new FakeGlContext();
    const renderer = createSceneRenderer(context.gl, SCENE_PALETTE);
    renderer.drawFrame(frame, 3);
    return { context, renderer };
  }

  /** Returns a context that has recorded only the second frame. */
  function drawSecondFrame(changes) {
    const { context, renderer } = drawFirstFrame();
    context.calls = [];
    renderer.drawFrame({ ...frame, ...changes }, 3);
    return context;
  }

  it('draws all quakes in one call', () => {
    const drawCalls = drawFirstFrame().context.listCalls('drawElements');

    expect(drawCalls.filter(([mode]) => mode === 'POINTS')).toEqual([
      ['POINTS', 3, 'UNSIGNED_INT', 0],
    ]);
  });

  it('presents the frame after drawing it', () => {
    expect(drawFirstFrame().context.calls.at(-1).name).toBe('endFrameEXP');
  });

  it('uploads nothing when the camera, time step, colors or exaggeration change', () => {
    const context = drawSecondFrame({
      camera: { ...frame.camera, azimuthDegrees: 90 },
      appearance: { colorMode: 'age', timeStep: 7, isPlaying: true, depthExaggeration: 20 },
    });

    expect(context.listCalls('bufferData')).toEqual([]);
  });

  it('makes no blocking call after the first frame, even for new quakes', () => {
    expect(drawSecondFrame({ pointCloud: createPointCloud([{}]) }).listBlockingCallNames()).toEqual(
      [],
    );
  });

  it('follows a layout change in physical pixels', () => {
    const context = drawSecondFrame({ viewport: fitViewport(space, { width: 200, height: 100 }) });

    expect(context.listCalls('viewport').at(-1)).toEqual([0, 0, 600, 300]);
  });

  it('rebuilds its layers without an error after Android destroys the context', () => {
    const { context, renderer } = drawFirstFrame();

    context.isDestroyed = true;

    expect(() => renderer.drawFrame({ ...frame, units: 'mi' }, 3)).not.toThrow();
  });

  it('deletes every buffer and program on disposal', () => {
    const { context, renderer } = drawFirstFrame();
    renderer.drawFrame({ ...frame, units: 'mi', pointCloud: createPointCloud([{}]) }, 3);

    renderer.dispose();

    expect(context.listCalls('deleteBuffer')).toHaveLength(
      context.listCalls('createBuffer').length,
    );
    expect(context.listCalls('deleteProgram')).toHaveLength(
      context.listCalls('createProgram').length,
    );
  });
});
