import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createQuake, createQuakes } from '../dev/factories/createQuake';
import { renderApp, restartApp } from '../dev/testing/renderApp';
import { createServicesWithQuakes, serveQuakes } from '../dev/testing/serveQuakes';
import * as markerSelection from './services/catalog/selectMarkers';
import { liveViewRecord } from './services/storage/liveViewRecord';
import { DAY_MS, MINUTE_MS } from './services/time/durations';

function advanceMinutes(minuteCount) {
  return act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));
}

function countRequests(services, feedName) {
  return services.network.requests.filter(({ path }) => path.includes(feedName)).length;
}

function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(appState)));
}

async function launchOnRange(range) {
  const services = createServicesWithQuakes([createQuake()]);
  await services.recordStore.updateRecord(liveViewRecord, (view) => ({ ...view, range }));
  await renderApp(services);
  await screen.findByLabelText('Earthquakes: 1');
  return services;
}

beforeEach(() => AppState.addEventListener.mockClear());

it('shows a new quake after the next poll', async () => {
  const services = await launchOnRange('h24');
  serveQuakes(services, createQuakes(2));

  await advanceMinutes(1);

  expect(await screen.findByLabelText('Earthquakes: 2')).toBeVisible();
});

it('fetches the month once and the day each minute in ten minutes', async () => {
  const services = await launchOnRange('d30');

  await advanceMinutes(10);

  expect([countRequests(services, 'all_month'), countRequests(services, 'all_day')]).toEqual([
    1, 11,
  ]);
});

it('does not fetch a cached month again on a relaunch within 15 minutes', async () => {
  const services = await launchOnRange('d30');

  await restartApp(services);
  await advanceMinutes(1);

  expect(countRequests(services, 'all_month')).toBe(1);
});

it('polls nothing in the background and once on return', async () => {
  const services = await launchOnRange('h24');

  await changeAppState('background');
  await advanceMinutes(5);
  await changeAppState('active');

  expect(countRequests(services, 'all_day')).toBe(2);
});

it('computes nothing for a hidden tab when the filter changes', async () => {
  await renderApp(
    createServicesWithQuakes([createQuake({ time: Date.now() - 9 * DAY_MS })]),
    'map',
  );
  await screen.findByText('No earthquakes found');
  await userEvent.press(screen.getByLabelText('Home'));
  const selectMarkers = jest.spyOn(markerSelection, 'selectMarkers');

  await userEvent.press(await screen.findByRole('button', { name: 'Show 30 days' }));
  await screen.findByLabelText('Earthquakes: 1');

  expect(selectMarkers).not.toHaveBeenCalled();
});

it('recovers from a render error on Try again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const selectMarkers = jest.spyOn(markerSelection, 'selectMarkers').mockImplementation(() => {
    throw new Error('selectMarkers failed');
  });
  await renderApp(createServicesWithQuakes([createQuake()]), 'map');
  selectMarkers.mockRestore();
  logError.mockRestore();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Showing 1 earthquake')).toBeVisible();
});
