import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, Text } from 'react-native';
import { createSceneFrame } from '../../../dev/factories/createSceneFrame';
import { createSceneRenderer } from '../../services/scene/rendering/createSceneRenderer';
import { GlSceneCanvas } from './GlSceneCanvas';

jest.mock('expo-gl', () => ({ GLView: 'GLView' }));
jest.mock('../../services/scene/rendering/createSceneRenderer', () => ({
  createSceneRenderer: jest.fn(),
}));

const FRAME = createSceneFrame();

function Canvas({ frame = FRAME, isActive = true }) {
  return (
    <ErrorBoundary fallback={<Text>GL failed</Text>}>
      <GlSceneCanvas frame={frame} isActive={isActive} />
    </ErrorBoundary>
  );
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

/** Gives the view a context and returns its renderer, with the initial draws cleared. */
function createContext(gl = { flushEXP: jest.fn() }) {
  const renderer = { drawFrame: jest.fn(), dispose: jest.fn() };
  createSceneRenderer.mockReturnValueOnce(renderer);
  fireEvent(screen.root, 'contextCreate', gl);
  advanceTime(1000);
  renderer.drawFrame.mockClear();
  gl.flushEXP.mockClear();
  return renderer;
}

beforeEach(() => void render(<Canvas />));
afterEach(() => jest.restoreAllMocks());

it('draws once when the frame changes', () => {
  const renderer = createContext();
  const frame = createSceneFrame({ units: 'mi' });

  screen.rerender(<Canvas frame={frame} />);

  expect(renderer.drawFrame.mock.calls).toEqual([[frame, expect.any(Number)]]);
});

it('waits for the previous frame only on Android', () => {
  const gl = { flushEXP: jest.fn() };
  createContext(gl);

  screen.rerender(<Canvas frame={createSceneFrame()} />);

  expect(gl.flushEXP).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('draws nothing while the frame is unchanged', () => {
  const renderer = createContext();

  screen.rerender(<Canvas />);
  advanceTime(60_000);

  expect(renderer.drawFrame).not.toHaveBeenCalled();
});

it('draws nothing while inactive', () => {
  const renderer = createContext();

  screen.rerender(<Canvas frame={createSceneFrame()} isActive={false} />);
  advanceTime(1000);

  expect(renderer.drawFrame).not.toHaveBeenCalled();
});

it('moves to the new context after Android loses the surface', () => {
  const lostRenderer = createContext();
  const renderer = createContext();

  screen.rerender(<Canvas frame={createSceneFrame()} />);

  expect(lostRenderer.dispose).toHaveBeenCalledTimes(1);
  expect(renderer.drawFrame).toHaveBeenCalledTimes(1);
});

it('disposes the renderer on unmount', () => {
  const renderer = createContext();

  screen.unmount();

  expect(renderer.dispose).toHaveBeenCalledTimes(1);
});

describe('when GL is unavailable', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());

  it('reports a context that three rejects', () => {
    createSceneRenderer.mockImplementationOnce(() => {
      throw new Error('WebGL 1 is not supported');
    });

    fireEvent(screen.root, 'contextCreate', {});

    expect(screen.getByText('GL failed')).toBeVisible();
  });

  it('reports a context that is never created', () => {
    advanceTime(10_000);

    expect(screen.getByText('GL failed')).toBeVisible();
  });
});
