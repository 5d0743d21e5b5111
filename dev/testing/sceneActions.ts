import { act, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSceneProjection } from '../../src/services/scene/createSceneProjection';
import type { Hypocenter, SceneFrame } from '../../src/types/scene';
import type { FakeServices } from '../createFakeServices';
import { grantLifetimeAccess } from './paidAccess';
import { renderApp } from './renderApp';

/** Longer than any camera animation. */
const SETTLE_MS = 1000;

export async function advanceScene(durationMs = SETTLE_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the unlocked app at `path` and lets its data load. */
export async function renderScene(services: FakeServices, path: string): Promise<void> {
  await grantLifetimeAccess(services);
  await renderApp(services, path);
  await advanceScene();
  // GestureDetector installs the callbacks of the last render on a timer.
  await advanceScene(0);
}

/** Returns what the canvas of the visible scene would draw. */
export function getSceneFrame(): SceneFrame {
  const canvases = screen.getAllByTestId('scene-canvas', { includeHiddenElements: true });
  return canvases[canvases.length - 1].props.frame;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceScene();
}

export async function dragScene(
  translationX: number,
  translationY: number,
  velocityX = 0,
): Promise<void> {
  fireGestureHandler(getByGestureTestId('scene-drag'), [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { translationX, translationY },
    { state: State.END, translationX, translationY, velocityX, velocityY: 0 },
  ]);
  await advanceScene();
}

export async function tapHypocenter(hypocenter: Hypocenter): Promise<void> {
  const { space, camera, viewport, appearance } = getSceneFrame();
  const projection = createSceneProjection(space, camera, viewport);
  const position = projection.projectHypocenter(hypocenter, appearance.depthExaggeration);
  fireGestureHandler(getByGestureTestId('scene-tap'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, ...position },
  ]);
  await advanceScene();
}
