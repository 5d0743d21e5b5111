import { createQuakes } from '../dev/factories/createQuake';
import { expect, test } from './support/fixtures';
import { FEED_URL_PATTERN, routeQuakes, setAirplaneMode } from './support/network';

function isOnBigIsland({
  geometry: {
    coordinates: [lon, lat],
  },
}) {
  const isAtSeamount = lat <= 19.05 && lon >= -155.4 && lon <= -155.1;
  return lat >= 18.6 && lat <= 20.5 && lon >= -156.4 && lon <= -154.5 && !isAtSeamount;
}

test('a fresh install shows live Big Island quakes of 24 hours with matching statistics', async ({
  page,
}) => {
  const responsePromise = page.waitForResponse(FEED_URL_PATTERN, { timeout: 0 });
  await page.goto('/');
  const { features } = await (await responsePromise).json();
  const hundredths = features
    .filter(isOnBigIsland)
    .map(({ properties }) => Math.round(properties.mag * 100));
  const formatHundredths = (value) => (Math.round(value / 10) / 10).toFixed(1);
  const averageHundredths = hundredths.reduce((sum, value) => sum + value) / hundredths.length;

  for (const label of [
    'Data source: Live, All quakes',
    'Region: Big Island',
    'Time range: 24 h',
    `Earthquakes: ${hundredths.length}`,
    `Avg. magnitude: ${formatHundredths(averageHundredths)}`,
    `Strongest: ${formatHundredths(Math.max(...hundredths))}`,
    `See all ${hundredths.length}`,
  ]) {
    await expect(page.getByLabel(label, { exact: true })).toBeVisible();
  }
});

test('the map shows the 1,000 strongest of 3,000 quakes with the cap notice', async ({ page }) => {
  await routeQuakes(
    page,
    createQuakes(3000, (index) => ({ mag: index === 1234 ? 5.7 : 1 + (index % 20) / 10 })),
  );

  await page.goto('/map');

  await expect(page.getByText('Showing 1,000 strongest of 3,000')).toBeVisible();
  await expect(page.getByLabel(/^Magnitude \S+ earthquake$/)).toHaveCount(1000);
  await expect(page.getByLabel('Magnitude 5.7 earthquake')).toBeVisible();
});

test('reopening in airplane mode shows cached data with the offline bar', async ({ page }) => {
  await routeQuakes(page, createQuakes(7));
  await page.goto('/');
  await page.getByLabel('Earthquakes: 7').waitFor();
  await expect
    .poll(() => page.evaluate(() => olaiServices.fileStore.readText('feed-all_day.json')))
    .not.toBeNull();

  await setAirplaneMode(page, true);
  await page.reload();

  await expect(page.getByText(/^Offline — data from .*\d\d:\d\d HST$/).first()).toBeVisible();
  await expect(page.getByLabel('Earthquakes: 7')).toBeVisible();
});
