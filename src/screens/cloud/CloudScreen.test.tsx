import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  advanceScene,
  dragScene,
  getSceneFrame,
  pressButton,
  renderScene,
  tapHypocenter,
} from '../../../dev/testing/sceneActions';
import { createServicesWithQuakes, serveQuakes } from '../../../dev/testing/serveQuakes';
import { liveViewRecord } from '../../services/storage/liveViewRecord';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../services/time/durations';

const PAHALA = {
  lat: 19.2,
  lon: -155.45,
  depthKm: 33,
  mag: 3.4,
  place: '2 km E of Pahala, Hawaii',
};
const MAUI = { lat: 20.8, lon: -156.3 };

function createTwoQuakes() {
  return [createQuake({ ...PAHALA, time: Date.now() - 20 * HOUR_MS }), createQuake()];
}

const renderCloud = (quakes = createTwoQuakes()) =>
  renderScene(createServicesWithQuakes(quakes), 'cloud');

function performAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('restores the opening angle on Reset View', async () => {
  await renderCloud();
  const openingCamera = getSceneFrame().camera;
  await dragScene(150, -80);
  expect(getSceneFrame().camera).not.toEqual(openingCamera);

  await pressButton('Reset View');

  expect(getSceneFrame().camera).toEqual(openingCamera);
});

it('keeps turning after a flick', async () => {
  await renderCloud();
  const { azimuthDegrees } = getSceneFrame().camera;

  await dragScene(0, 0, 1000);

  expect(getSceneFrame().camera.azimuthDegrees).toBeLessThan(azimuthDegrees - 20);
});

it('does not orbit with the finger that remains after a pinch', async () => {
  await renderCloud();
  const { azimuthDegrees } = getSceneFrame().camera;
  // fireGestureHandler cannot interleave the events of two gestures.
  const dragHandlers = getByGestureTestId('scene-drag').handlers;

  dragHandlers.onBegin();
  getByGestureTestId('scene-pinch').handlers.onChange({ scaleChange: 2 });
  dragHandlers.onChange({ changeX: 20, changeY: 0, numberOfPointers: 1 });
  await advanceScene();

  expect(getSceneFrame().camera.azimuthDegrees).toBe(azimuthDegrees);
});

it('leads from a tapped quake to Quake Detail', async () => {
  await renderCloud();

  await tapHypocenter(PAHALA);
  await pressButton(/^Magnitude 3.4, 2 km E of Pāhala, .*33.0 km deep/);

  expect(screen.getByRole('button', { name: 'I felt it' })).toBeOnTheScreen();
});

it('shows the tooltip instead of the legend in a short view', async () => {
  await renderCloud();

  await tapHypocenter(PAHALA);

  expect(screen.queryByText('Color by')).toBeNull();
});

it('announces a selection on iOS, which ignores aria-live', async () => {
  await renderCloud();
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await tapHypocenter(PAHALA);

  const expectedTexts = Platform.OS === 'ios' ? ['Magnitude 3.4, selected'] : [];
  expect(announce.mock.calls.map(([text]) => text)).toEqual(expectedTexts);
});

it('lets a screen reader zoom the summarized scene', async () => {
  await renderCloud();
  const { distance } = getSceneFrame().camera;

  performAction(
    screen.getByRole('img', { name: /with 2 quakes. Strongest: Magnitude 3.4/ }),
    'zoomIn',
  );
  await advanceScene();

  expect(getSceneFrame().camera.distance).toBeCloseTo(distance / 1.5);
});

it('plays from the oldest quake', async () => {
  await renderCloud();

  await pressButton('Play');

  expect(screen.getByText('1 quake')).toBeVisible();
  expect(getSceneFrame().appearance.timeStep).toBeGreaterThan(20);
});

it('keeps the camera and the time slider through a live poll', async () => {
  const quakes = createTwoQuakes();
  const services = createServicesWithQuakes(quakes);
  await renderScene(services, 'cloud');
  await dragScene(100, 0);
  performAction(screen.getByRole('adjustable', { name: 'Time' }), 'decrement');
  const { camera } = getSceneFrame();

  serveQuakes(services, [...quakes, createQuake({ time: Date.now() })]);
  await advanceScene(MINUTE_MS);

  expect(getSceneFrame()).toMatchObject({ camera, pointCloud: { drawnCount: 3 } });
  expect(screen.getByText('1 quake')).toBeVisible();
});

it('widens a sparse view to 30 days in one tap', async () => {
  await renderCloud([createQuake(), createQuake({ time: Date.now() - 20 * DAY_MS })]);

  await pressButton('Show 30 days');

  expect(await screen.findByText('2 quakes')).toBeVisible();
});

it('offers the Globe for quakes outside the terrain', async () => {
  const services = createServicesWithQuakes([createQuake(), createQuake(MAUI)]);
  await services.recordStore.updateRecord(liveViewRecord, (view) => ({
    ...view,
    region: 'hawaii',
  }));
  await renderScene(services, 'cloud');

  await pressButton(/^1 more on the Globe/);

  expect(screen.getByRole('heading', { name: 'Globe' })).toBeOnTheScreen();
});

it('previews the scene without its controls while locked', async () => {
  await renderApp(createServicesWithQuakes(createTwoQuakes()), 'cloud');
  await advanceScene();

  expect(screen.getByText('Preview')).toBeVisible();
  expect(getSceneFrame().pointCloud.drawnCount).toBe(2);
  expect(screen.queryByText('Reset View', { includeHiddenElements: true })).toBeNull();
});

describe('with more than 5,000 quakes', () => {
  const createManyQuakes = () => createQuakes(5001, (index) => ({ depthKm: index % 40 }));

  it('says that they are grouped and colors them by magnitude', async () => {
    await renderCloud(createManyQuakes());

    expect(await screen.findByText('Quakes grouped, sized by count')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Magnitude' })).toBeChecked();
  });

  it('discards voxels that were built for a previous filter', async () => {
    const services = createServicesWithQuakes([...createManyQuakes(), createQuake(MAUI)]);
    const completeBuilds = [];
    services.runWorklet = (worklet, ...workletArguments) =>
      new Promise((resolve) => completeBuilds.push(() => resolve(worklet(...workletArguments))));
    await renderScene(services, 'cloud');
    await pressButton(/^Region/);
    await userEvent.press(screen.getByRole('radio', { name: /^Worldwide/ }));

    await act(async () => completeBuilds.at(-1)());
    await act(async () => completeBuilds[0]());

    expect(getSceneFrame().pointCloud.outsideCount).toBe(1);
  });
});

describe('See it in 3D', () => {
  it('highlights an island quake in 3D Cloud', async () => {
    await renderScene(
      createServicesWithQuakes([createQuake({ ...PAHALA, id: 'hv1' })]),
      'quakes/hv1',
    );

    await pressButton('See it in 3D');

    expect(getSceneFrame().space.id).toBe('island');
    expect(
      screen.getByTestId('quake-highlight', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('turns the Globe to a quake outside the terrain', async () => {
    await renderScene(
      createServicesWithQuakes([createQuake({ id: 'us1', lat: 38, lon: -28 })]),
      'quakes/us1',
    );

    await pressButton('See it in 3D');

    expect(getSceneFrame()).toMatchObject({
      space: { id: 'globe' },
      camera: { azimuthDegrees: -28, elevationDegrees: 38 },
    });
  });
});
