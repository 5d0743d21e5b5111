import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { scaleLinear } from 'd3-scale';
import type { FakeServices } from '../../../dev/createFakeServices';
import {
  createCamera,
  createNotice,
  createStatusReport,
  createTiltReport,
} from '../../../dev/factories/createObservatoryReports';
import { createQuake, createQuakes } from '../../../dev/factories/createQuake';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';
import { createServicesWithQuakes, serveQuakes } from '../../../dev/testing/serveQuakes';
import { serveReports } from '../../../dev/testing/serveReports';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../services/time/durations';
import type { NewsItem } from '../../types/observatory';

const FORECAST = 'The next episode is likely between May 2 and 6.';
const MAUNA_LOA_SUMMIT = { lat: 19.47, lon: -155.6, place: '28 km N of Pahala, Hawaii' };

let services: FakeServices;

/** Drops by 20 µrad, and then regains 1 µrad a day for 12 days. */
function createEpisodeTiltReport(endTime = Date.now()) {
  const getValue = scaleLinear([-30, -15, -14, -13, -12, 0], [0, 10, 10, -10, -10, 2]);
  return createTiltReport((time) => getValue((time - endTime) / DAY_MS), endTime);
}

function serveCamera(ageMs: number) {
  serveReports(services, {
    cameras: { fetchedAt: Date.now(), cameras: [createCamera(Date.now() - ageMs)] },
  });
}

async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Opens the screens that load every report, and waits for the cache to be written. */
async function cacheAllReports() {
  await renderApp(services);
  await pressButton(/^Summit tilt: 2.0/);
  await selectOption('Cams');
  await waitFor(async () =>
    expect(await services.keyValueStore.getItem('queryCache')).toContain('V1cam'),
  );
}

beforeEach(() => {
  services = createServicesWithQuakes([createQuake(), createQuake(MAUNA_LOA_SUMMIT)]);
  const notices = [
    createNotice({
      volcano: 'kamaehuakanaloa',
      title: 'Seamount update',
      alertLevel: 'unassigned',
    }),
    createNotice({ volcano: 'maunaLoa', title: 'Mauna Loa update', alertLevel: 'normal' }),
    createNotice({ forecast: FORECAST, url: 'https://hvo.test/daily' }),
  ];
  const items = notices.map((notice): NewsItem => ({
    ...notice,
    body: [{ kind: 'paragraph', spans: [{ text: 'Tremor is weak.' }] }],
  }));
  serveReports(services, {
    status: createStatusReport(notices),
    news: { fetchedAt: Date.now(), items },
    tilt: createEpisodeTiltReport(),
  });
  serveCamera(5 * MINUTE_MS);
});

describe('Status', () => {
  it('shows the phase with HVO’s sentence and forecast', async () => {
    await renderApp(services, 'volcanoes?section=unknown');

    expect(await screen.findByLabelText('Activity: Paused')).toBeVisible();
    expect(screen.getByText('“The summit eruption is paused.”')).toBeVisible();
    expect(screen.getByText(`“${FORECAST}”`)).toBeVisible();
  });

  it('shows Kamaʻehuakanaloa without a level', async () => {
    await renderApp(services, 'volcanoes');

    expect(
      await screen.findByRole('button', { name: /^Kamaʻehuakanaloa, No level/ }),
    ).toBeVisible();
  });

  it('dates a quiet volcano’s past eruption', async () => {
    await renderApp(services, 'volcanoes');

    expect(await screen.findByText('Quiet · erupted in 2022')).toBeVisible();
  });

  it('dates a phase that the latest notice does not state', async () => {
    const published = Date.parse('2026-03-04T09:00-10:00');
    serveReports(services, {
      status: createStatusReport([createNotice({ published }), createNotice({ phase: 'unknown' })]),
    });

    await renderApp(services, 'volcanoes');

    expect(await screen.findByText('As of Mar 4, 9:00 AM HST')).toBeVisible();
  });

  it('recovers from an error with Try again', async () => {
    services.network.addRoute('/status', () => new Response('<html>'));
    await renderApp(services, 'volcanoes');
    await screen.findByText('Couldn’t load volcano status');
    serveReports(services, { status: createStatusReport() });

    await pressButton('Try again');

    expect(await screen.findByLabelText('Activity: Paused')).toBeVisible();
  });

  it('says when the server’s copy is old', async () => {
    serveReports(services, {
      status: { ...createStatusReport(), fetchedAt: Date.now() - 2 * HOUR_MS },
    });

    await renderApp(services, 'volcanoes');

    expect(await screen.findByText('USGS isn’t responding. Last updated 2 h ago.')).toBeVisible();
  });
});

describe('Tilt', () => {
  it('annotates the deflation and the share recovered', async () => {
    await renderApp(services, 'volcanoes?section=tilt');

    expect(
      await screen.findByRole('img', { name: /Deflation −20.0 .* Inflation \+12.0/ }),
    ).toBeVisible();
    expect(screen.getByLabelText('Recovered since the last deflation: 60%')).toBeVisible();
  });

  it('switches to 7 days and keeps the 24-hour change', async () => {
    await renderApp(services, 'volcanoes?section=tilt');

    await selectOption('7 d');

    expect(screen.getByRole('img', { name: /microradians. Inflation \+7.0/ })).toBeVisible();
    expect(screen.getByText('+1.0 in 24 hours')).toBeVisible();
  });

  it('shows the USGS image of a rejected plot', async () => {
    const report = createTiltReport();
    const plots = report.plots.map((plot) => ({ ...plot, samples: [], isRejected: true }));
    serveReports(services, { tilt: { ...report, plots } });

    await renderApp(services, 'volcanoes?section=tilt');

    expect(await screen.findByText('Values unavailable')).toBeVisible();
    expect(screen.getByRole('img', { name: 'USGS plot of summit tilt' })).toBeVisible();
  });
});

describe('Cams', () => {
  it('marks a frame stale after an hour', async () => {
    serveCamera(61 * MINUTE_MS);

    await renderApp(services, 'volcanoes?section=cams');

    expect(await screen.findByText('Stale · 1 h ago')).toBeVisible();
  });

  it('refreshes the full-screen image', async () => {
    await renderApp(services, 'volcanoes?section=cams');
    await pressButton(/^Halemaʻumaʻu camera/);
    await screen.findByText(/^Captured .* min ago$/);
    serveCamera(0);

    await pressButton('Refresh');

    expect(await screen.findByText(/^Captured .* just now$/)).toBeOnTheScreen();
  });
});

describe('News', () => {
  it('filters by volcano', async () => {
    await renderApp(services, 'volcanoes?section=news');

    await selectOption('Mauna Loa');

    expect(await screen.findByText('Mauna Loa update')).toBeVisible();
    expect(screen.queryByText('Kīlauea daily update')).toBeNull();
  });

  it('opens the Dashboard headline as text that links to the original', async () => {
    services.openWebPage = jest.fn().mockResolvedValue(undefined);
    await renderApp(services);

    await pressButton(/^Kīlauea daily update/);
    await pressButton('Read the original at USGS');

    expect(screen.getByText('Tremor is weak.')).toBeOnTheScreen();
    expect(services.openWebPage).toHaveBeenCalledWith('https://hvo.test/daily');
  });
});

it('puts a volcano at warning on the Dashboard', async () => {
  serveReports(services, {
    status: createStatusReport([createNotice({ volcano: 'maunaLoa', alertLevel: 'warning' })]),
  });

  await renderApp(services);

  expect(await screen.findByLabelText(/^Mauna Loa is at warning/)).toBeVisible();
});

it('maps only the volcano’s own quakes on Volcano Detail', async () => {
  await renderApp(services, 'volcanoes/maunaLoa');

  expect(
    await screen.findByRole('img', { name: 'Map of Mauna Loa: 1 quake in 7 days' }),
  ).toBeVisible();
});

it.each([
  ['volcanoes/constructor', 'Volcano not found'],
  ['notices/unknown', 'Notice not available'],
  ['cameras/unknown', 'Camera not found'],
])('explains the broken link %s', async (path, expectedTitle) => {
  await renderApp(services, path);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it('shows every cached section with its age after an offline launch', async () => {
  const expectedTexts = {
    Status: `“${FORECAST}”`,
    Cams: 'Northwest rim',
    Tilt: '+1.0 in 24 hours',
    News: 'Mauna Loa update',
  };
  await cacheAllReports();
  jest.setSystemTime(Date.now() + 3 * DAY_MS);

  await restartApp(services, { path: 'volcanoes', isOnline: false });

  for (const [section, expectedText] of Object.entries(expectedTexts)) {
    await selectOption(section);
    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.getByText('Last updated 3 d ago.')).toBeVisible();
  }
});

it('updates quakes beside the cached status while the server is down', async () => {
  await cacheAllReports();
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  services.network.addRoute('/', () => new Response(null, { status: 502 }));
  serveQuakes(services, createQuakes(4));

  await restartApp(services);

  expect(await screen.findByLabelText('Earthquakes: 4')).toBeVisible();
  expect(
    await screen.findByLabelText(
      /^Kīlauea: Advisory, Paused. HVO forecast: between May 2 and 6. As of/,
    ),
  ).toBeVisible();
});
