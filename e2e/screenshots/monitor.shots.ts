import { createQuake } from '../../dev/factories/createQuake';
import { settingsRecord } from '../../src/services/storage/settingsRecord';
import { FEED_URL_PATTERN, routeQuakes, setAirplaneMode } from '../support/network';
import { seedRecord } from '../support/storage';
import { defineScreenshots, defineStateScreenshots } from './defineScreenshots';

defineScreenshots('live monitor', async (page, captureScreen) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^See all/ }).waitFor();
  await captureScreen('dashboard');
  await page.getByRole('button', { name: /^Time range/ }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await captureScreen('filter');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByText(/^Showing 1,000 strongest/).waitFor();
  await captureScreen('map');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^See all/ }).click();
  await captureScreen('quake-list');
  await page
    .getByRole('button', { name: /^Magnitude/ })
    .first()
    .click();
  await captureScreen('quake-detail');
  await page.goto('/trends');
  await page.getByText('Earthquakes per day').waitFor();
  await captureScreen('trends');
  await page.getByText('Elsewhere').scrollIntoViewIfNeeded();
  await captureScreen('trends-scrolled');
});

defineStateScreenshots('monitor secondary screens', async (page, captureScreen) => {
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.goto('/');
  await page
    .getByRole('button', { name: /swarm near/ })
    .first()
    .click();
  await captureScreen('swarm');
  await goBack();
  await page.getByRole('button', { name: 'Felt shaking?' }).click();
  await captureScreen('felt-shaking');
  await goBack();
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureScreen('settings');
  await page.getByRole('button', { name: /^About/ }).click();
  await captureScreen('about');
  await goBack();
  await page.evaluate(() => {
    olaiServices.requestLocation = async () => ({ status: 'denied' });
  });
  await page.getByRole('button', { name: /^Home point/ }).click();
  await page.getByTestId('map').click();
  await captureScreen('home-point');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await captureScreen('home-point-denied');
});

defineStateScreenshots('monitor regions, search and offline', async (page, captureScreen) => {
  async function selectRegion(name: RegExp) {
    await page.getByRole('button', { name: /^Region/ }).click();
    await page.getByRole('radio', { name }).click();
    await page.getByRole('button', { name: 'Done' }).click();
  }
  await page.goto('/');
  await selectRegion(/^All of Hawaiʻi/);
  await captureScreen('dashboard-hawaii');
  await selectRegion(/^Worldwide/);
  await captureScreen('dashboard-world');
  await page.getByRole('tab', { name: 'Map' }).click();
  await captureScreen('map-world');
  await selectRegion(/^Big Island,/);
  await page.getByRole('searchbox').fill('honolulu');
  await page.getByText(/^Nothing matches/).waitFor();
  await captureScreen('map-empty');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen('dashboard-empty');
  await page.getByRole('button', { name: /^Clear search/ }).click();
  await setAirplaneMode(page, true);
  await captureScreen('dashboard-offline');
  await page.getByRole('tab', { name: 'Map' }).click();
  await captureScreen('map-offline');
});

defineStateScreenshots('monitor loading and error', async (page, captureScreen) => {
  await page.route(FEED_URL_PATTERN, () => undefined);
  await page.goto('/');
  await page.getByText('Updating…').waitFor();
  await captureScreen('dashboard-loading');
  await setAirplaneMode(page, true);
  await captureScreen('dashboard-error');
  await page.getByRole('tab', { name: 'Map' }).click();
  await captureScreen('map-error');
});

defineStateScreenshots('monitor after a strong quake', async (page, captureScreen) => {
  await seedRecord(page, settingsRecord, { homePoint: { lat: 19.443, lon: -155.234 } });
  const hypocenter = { lat: 19.187, lon: -155.493, depthKm: 37 };
  const place = '2 km SW of Pāhala, Hawaii';
  await routeQuakes(page, [
    createQuake({ ...hypocenter, place, mag: 6.6, time: Date.now() - 600_000 }),
    createQuake({
      ...hypocenter,
      place,
      mag: 4.6,
      time: Date.now() - 240_000,
      status: 'automatic',
    }),
  ]);
  await page.goto('/');
  const pinnedQuakes = page.getByRole('region', { name: 'Recent quake' }).getByRole('button');
  await pinnedQuakes.first().waitFor();
  await captureScreen('dashboard-pinned');
  await pinnedQuakes.first().click();
  await captureScreen('quake-detail-shaking');
  await page.getByRole('button', { name: 'Back' }).click();
  await pinnedQuakes.last().click();
  await captureScreen('quake-detail-tsunami');
});

defineStateScreenshots('monitor with a damaged record', async (page, captureScreen) => {
  await page.addInitScript(() => localStorage.setItem('record:alertRules', '{"version":1,"val'));
  await page.goto('/');
  await page.getByRole('button', { name: /^See all/ }).waitFor();
  await captureScreen('dashboard-damaged-record');
});
