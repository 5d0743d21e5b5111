import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createQuake } from '../../../dev/factories/createQuake';
import { fakeComponents } from '../../../dev/testing/fakeComponents';
import {
  advanceScene,
  getSceneFrame,
  pressButton,
  renderScene,
} from '../../../dev/testing/sceneActions';
import { createServicesWithQuakes } from '../../../dev/testing/serveQuakes';
import { liveViewRecord } from '../../services/storage/liveViewRecord';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const renderView = (path) =>
  renderScene(
    createServicesWithQuakes([createQuake(), createQuake({ lat: -20, lon: -178, depthKm: 600 })]),
    path,
  );

function incrementSlider(name) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

async function changeAppState(appState) {
  AppState.currentState = appState;
  const changeCalls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => changeCalls.forEach(([, listener]) => listener(appState)));
  await advanceScene();
}

beforeEach(() => useReducedMotion.mockReturnValue(false));

describe('Spin View', () => {
  async function measureDegreesPerSecond() {
    const { azimuthDegrees } = getSceneFrame().camera;
    await advanceScene(1000);
    return Math.abs(getSceneFrame().camera.azimuthDegrees - azimuthDegrees);
  }

  it('rotates at the selected speed', async () => {
    await renderView('spin');

    incrementSlider('Speed');

    expect(screen.getByText('One turn in 36 seconds')).toBeVisible();
    expect(await measureDegreesPerSecond()).toBeCloseTo(10, 0);
  });

  it('stops on Pause', async () => {
    await renderView('spin');

    await pressButton('Pause');

    expect(await measureDegreesPerSecond()).toBe(0);
  });

  it('starts paused under Reduce Motion', async () => {
    useReducedMotion.mockReturnValue(true);

    await renderView('spin');

    expect(await measureDegreesPerSecond()).toBe(0);
  });

  it('stops while the app is inactive, when expo-gl only queues frames', async () => {
    AppState.addEventListener.mockClear();
    await renderView('spin');
    const initialState = AppState.currentState;

    await changeAppState('inactive');
    const degreesPerSecond = await measureDegreesPerSecond();
    await changeAppState(initialState);

    expect(degreesPerSecond).toBe(0);
  });

  it('stops while another screen covers it', async () => {
    await renderView('spin');

    await pressButton(/^Data source/);

    expect(await measureDegreesPerSecond()).toBe(0);
  });
});

describe('Globe', () => {
  it('opens on Worldwide', async () => {
    await renderView('globe');

    expect(screen.getByRole('button', { name: 'Region: Worldwide' })).toBeVisible();
    expect(getSceneFrame().pointCloud.drawnCount).toBe(2);
  });

  it('follows a later change of region', async () => {
    await renderView('globe');

    await pressButton(/^Region/);
    await userEvent.press(screen.getByRole('radio', { name: /^All of Hawaiʻi/ }));

    expect(getSceneFrame().pointCloud.drawnCount).toBe(1);
  });

  it('restores the region on leaving', async () => {
    await renderView('globe');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Region: Big Island' })).toBeVisible();
  });

  it('does not save Worldwide along with a change of range', async () => {
    const services = createServicesWithQuakes([createQuake()]);
    await renderScene(services, 'globe');

    await pressButton(/^Time range/);
    await userEvent.press(screen.getByRole('radio', { name: '7 days' }));

    expect(services.recordStore.getRecord(liveViewRecord)).toMatchObject({
      region: 'bigIsland',
      range: 'd7',
    });
  });

  it('applies the depth exaggeration', async () => {
    await renderView('globe');

    incrementSlider('Depth exaggeration');

    expect(getSceneFrame().appearance.depthExaggeration).toBe(5);
  });
});

it('says so when GL is unavailable', async () => {
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const canvasSpy = jest.spyOn(fakeComponents, 'SceneCanvas').mockImplementation(() => {
    throw new Error('GL context creation failed');
  });

  await renderView('globe');
  [consoleSpy, canvasSpy].forEach((spy) => spy.mockRestore());

  expect(screen.getByRole('heading', { name: '3D isn’t available' })).toBeVisible();
});
