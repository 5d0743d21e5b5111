import { act, screen, userEvent } from '@testing-library/react-native';
import { createQuake } from '../../../dev/factories/createQuake';
import { createUsgsFeature } from '../../../dev/providers/usgs/createUsgsFeature';
import { renderApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes, serveQuakes } from '../../../dev/testing/serveQuakes';
import { settingsRecord } from '../../services/storage/settingsRecord';
import { MINUTE_MS } from '../../services/time/durations';

const DETAIL_PATH = '/earthquakes/feed/v1.0/detail';

async function openQuakeDetail(overrides, settings = {}) {
  const quake = createQuake({ id: 'hv1', ...overrides });
  const services = createServicesWithQuakes([quake]);
  jest.spyOn(services, 'openWebPage');
  jest.spyOn(services, 'shareText');
  await services.recordStore.updateRecord(settingsRecord, () => settings);
  await renderApp(services, 'quakes');
  await userEvent.press(await screen.findByRole('button', { name: /of Volcano/ }));
  await screen.findByLabelText(/^Coordinates/);
  return services;
}

it('shows the depth in kilometers too when the unit is miles', async () => {
  await openQuakeDetail({ depthKm: 37 }, { units: 'mi' });

  expect(screen.getByLabelText('Depth: 23.0 mi (37.0 km) below sea level')).toBeOnTheScreen();
});

it('estimates the shaking at home', async () => {
  await openQuakeDetail({ mag: 6.2, depthKm: 48 }, { homePoint: { lat: 19.4, lon: -155.28 } });

  expect(screen.getByText('Severe (VIII)')).toBeOnTheScreen();
});

it('adds tsunami advice to a recent M6.5', async () => {
  await openQuakeDetail({ mag: 6.5 });

  expect(screen.getByRole('link', { name: /^tsunami\.gov/ })).toBeOnTheScreen();
});

it('opens the USGS form from "I felt it"', async () => {
  const services = await openQuakeDetail({});

  await userEvent.press(screen.getByRole('button', { name: 'I felt it' }));

  expect(services.openWebPage).toHaveBeenCalledWith(
    'https://earthquake.usgs.gov/earthquakes/eventpage/hv1/tellus',
  );
});

it('shares the magnitude and the place', async () => {
  const services = await openQuakeDetail({ mag: 3.4 });

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Magnitude 3.4 earthquake: 7 km SW of Volcano'),
  );
});

it('follows a revision under a new id', async () => {
  const services = await openQuakeDetail({ status: 'automatic' });
  serveQuakes(services, [createQuake({ id: 'us1', ids: ['us1', 'hv1'], updated: Date.now() })]);

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(await screen.findByText(/Reviewed by a seismologist/)).toBeOnTheScreen();
});

it('says so when USGS withdraws the quake', async () => {
  const services = await openQuakeDetail({});
  serveQuakes(services, []);

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(await screen.findByText('USGS has withdrawn this report')).toBeOnTheScreen();
});

it('fetches a linked quake that is older than the loaded feeds', async () => {
  const services = createServicesWithQuakes([]);
  const quake = createQuake({ id: 'hv1', time: Date.UTC(2024, 1, 9, 20, 6, 31) });
  services.network.addRoute(DETAIL_PATH, () => Response.json(createUsgsFeature(quake)));

  await renderApp(services, 'quakes/hv1');

  expect(await screen.findByLabelText('Hawaiʻi time: Feb 9, 2024, 10:06 AM HST')).toBeOnTheScreen();
});

it('explains a link to a deleted quake', async () => {
  const services = createServicesWithQuakes([]);
  services.network.addRoute(DETAIL_PATH, () => new Response(null, { status: 409 }));

  await renderApp(services, 'quakes/hv1');

  expect(await screen.findByText('USGS doesn’t list this earthquake')).toBeOnTheScreen();
});
