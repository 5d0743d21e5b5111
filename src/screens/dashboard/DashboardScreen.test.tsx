import { act, screen, userEvent, within } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { createFeedBody, SUMMARY_PATH } from '../../../dev/providers/usgs/createFeedBody';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes, serveQuakes } from '../../../dev/testing/serveQuakes';
import { MONITORING_FEED } from '../../services/quakes/pollingPlan';
import { liveViewRecord } from '../../services/storage/liveViewRecord';
import { DAY_MS, MINUTE_MS } from '../../services/time/durations';

const MAUI = { lat: 20.8, lon: -156.3, place: '5 km N of Keokea, Hawaii' };
const DEEP_PAHALA = { lat: 19.19, lon: -155.47, depthKm: 33 };

describe('on a fresh install', () => {
  it('opens on the live source, Big Island and 24 hours', async () => {
    await renderApp(createServicesWithQuakes([createQuake()]));

    expect(screen.getByRole('button', { name: 'Data source: Live, All quakes' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Region: Big Island' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Time range: 24 h' })).toBeVisible();
  });

  it('shows statistics that match the listed quakes', async () => {
    const listedQuakes = [1.2, 2.0, 3.4].map((mag) => createQuake({ mag }));
    const excludedQuakes = [createQuake(MAUI), createQuake({ time: Date.now() - 2 * DAY_MS })];

    await renderApp(createServicesWithQuakes([...listedQuakes, ...excludedQuakes]));

    expect(await screen.findByLabelText('Earthquakes: 3')).toBeVisible();
    expect(screen.getByLabelText('Avg. magnitude: 2.2')).toBeVisible();
    expect(screen.getByLabelText('Strongest: 3.4')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^Magnitude .* of Volcano/ })).toHaveLength(3);
  });
});

it('lists only the latest five quakes', async () => {
  await renderApp(createServicesWithQuakes(createQuakes(8)));

  expect(await screen.findAllByRole('button', { name: /of Volcano/ })).toHaveLength(5);
});

it('pins a felt quake that the source and region exclude', async () => {
  const services = createServicesWithQuakes([
    createQuake({ ...MAUI, mag: 2.6, time: Date.now() - 10 * MINUTE_MS }),
  ]);
  await services.recordStore.updateRecord(liveViewRecord, (view) => ({
    ...view,
    sourceId: 'notable',
  }));

  await renderApp(services);

  const pinnedCard = await screen.findByLabelText('Recent quake');
  expect(within(pinnedCard).getByText('5 km N of Keokea')).toBeVisible();
});

it('pins a new quake when the device clock is a day fast', async () => {
  const services = createFakeServices();
  const serverTime = Date.now() - DAY_MS;
  const body = createFeedBody(
    MONITORING_FEED,
    [createQuake({ mag: 3, time: serverTime })],
    serverTime,
  );
  const headers = { date: new Date(serverTime).toUTCString() };
  services.network.addRoute(SUMMARY_PATH, () => Response.json(body, { headers }));

  await renderApp(services);

  expect(await screen.findByLabelText('Recent quake')).toBeVisible();
});

it('opens the quakes of a swarm from its banner', async () => {
  await renderApp(
    createServicesWithQuakes([...createQuakes(10, () => DEEP_PAHALA), createQuake()]),
  );

  await userEvent.press(await screen.findByRole('button', { name: /^Deep swarm near Pāhala/ }));

  expect(await screen.findAllByRole('button', { name: /33\.0 km deep/ })).toHaveLength(10);
  expect(screen.queryByRole('button', { name: / 2\.0 km deep/ })).toBeNull();
});

it('widens an empty range in one tap', async () => {
  await renderApp(createServicesWithQuakes([createQuake({ time: Date.now() - 9 * DAY_MS })]));

  await userEvent.press(await screen.findByRole('button', { name: 'Show 30 days' }));

  expect(await screen.findByLabelText('Earthquakes: 1')).toBeVisible();
});

it('opens the felt-shaking advice while offline', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  await renderApp(services);

  await userEvent.press(screen.getByRole('button', { name: 'Felt shaking?' }));

  expect(await screen.findByText(/Don’t wait for a siren or a warning/)).toBeOnTheScreen();
});

describe('with damaged alert rules', () => {
  const NOTICE_TITLE = 'Some saved alerts couldn’t be read';

  async function launchWithDamagedRules() {
    const services = createServicesWithQuakes([]);
    await services.keyValueStore.setItem('record:alertRules', '{"version":1,"val');
    await renderApp(services);
  }

  it('says that alerts may be missing', async () => {
    await launchWithDamagedRules();

    expect(screen.getByText(NOTICE_TITLE)).toBeVisible();
  });

  it('removes the notice on Dismiss', async () => {
    await launchWithDamagedRules();

    await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});

describe('without cached data', () => {
  it('reports a failure instead of statistics', async () => {
    await renderApp(createFakeServices());

    expect(await screen.findByText('Couldn’t load earthquakes')).toBeVisible();
    expect(screen.queryByLabelText(/^Earthquakes:/)).toBeNull();
  });

  it('loads the quakes on Try again', async () => {
    const services = createFakeServices();
    await renderApp(services);
    await screen.findByText('Couldn’t load earthquakes');
    serveQuakes(services, [createQuake()]);

    await userEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);

    expect(await screen.findByLabelText('Earthquakes: 1')).toBeVisible();
  });

  it('shows live quakes when storage is full', async () => {
    const services = createServicesWithQuakes(createQuakes(2));
    jest.spyOn(services.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await renderApp(services);

    expect(await screen.findByLabelText('Earthquakes: 2')).toBeVisible();
  });
});

describe('with cached data', () => {
  async function launchAndCacheQuakes() {
    const services = createServicesWithQuakes(createQuakes(2));
    await renderApp(services);
    await screen.findByLabelText('Earthquakes: 2');
    return services;
  }

  it('shows cached data with the offline bar after reopening in airplane mode', async () => {
    const services = await launchAndCacheQuakes();

    await restartApp(services, { isOnline: false });

    expect(await screen.findByText(/^Offline — data from .*\d\d:\d\d HST$/)).toBeVisible();
    expect(screen.getByLabelText('Earthquakes: 2')).toBeVisible();
  });

  it('keeps the offline bar while the next request is pending', async () => {
    const services = await launchAndCacheQuakes();
    services.network.addRoute(SUMMARY_PATH, () => new Response(null, { status: 500 }));
    await restartApp(services);
    await screen.findByText('USGS can’t be reached right now.');
    services.network.addRoute(SUMMARY_PATH, () => new Promise(() => undefined));

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS + 5000));

    expect(screen.getByText('USGS can’t be reached right now.')).toBeVisible();
  });

  it.each([
    ['an HTTP error', () => new Response(null, { status: 500 })],
    ['an HTML body with status 200', () => new Response('<html>Sign in</html>')],
  ])('keeps the cached data after %s', async (_, createResponse) => {
    const services = await launchAndCacheQuakes();
    services.network.addRoute(SUMMARY_PATH, createResponse);

    await restartApp(services);

    expect(await screen.findByText('USGS can’t be reached right now.')).toBeVisible();
    expect(screen.getByLabelText('Earthquakes: 2')).toBeVisible();
  });
});
