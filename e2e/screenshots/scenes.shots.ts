import type { Page } from '@playwright/test';
import { createQuake } from '../../dev/factories/createQuake';
import { simulateQuakes } from '../../dev/factories/simulateQuakes';
import { liveViewRecord } from '../../src/services/storage/liveViewRecord';
import { MINUTE_MS } from '../../src/services/time/durations';
import { FEED_URL_PATTERN, routeQuakes } from '../support/network';
import { grantLifetimeAccess } from '../support/paidAccess';
import { dragScene, waitForScene } from '../support/sceneGestures';
import { seedRecord } from '../support/storage';
import { defineScreenshots, defineStateScreenshots } from './defineScreenshots';

const VOXEL_QUAKE_COUNT = 8000;

async function seekSlider(page: Page, name: string, ratio: number) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * ratio, y: height / 2 } });
}

defineScreenshots('3D views', async (page, captureScreen) => {
  await grantLifetimeAccess(page);
  await page.goto('/cloud');
  await waitForScene(page);
  await captureScreen('cloud-sparse');
  await page.getByRole('button', { name: /^Time range/ }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await waitForScene(page);
  await captureScreen('cloud');
  await page.goto('/spin');
  await waitForScene(page);
  await dragScene(page, -60, -12);
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreen('spin');
  await page.goto('/globe');
  await waitForScene(page);
  await captureScreen('globe');
});

defineStateScreenshots('3D voxels and guides', async (page, captureScreen) => {
  await grantLifetimeAccess(page);
  await routeQuakes(
    page,
    simulateQuakes(VOXEL_QUAKE_COUNT).map((quake, index) => ({
      ...quake,
      time: Date.now() - index * 5 * MINUTE_MS,
    })),
  );
  await seedRecord(page, liveViewRecord, { sourceId: 'all', region: 'hawaii', range: 'd30' });
  await page.goto('/cloud');
  await waitForScene(page);
  await captureScreen('cloud-grouped');
  await page.getByRole('radio', { name: 'Age' }).click();
  await seekSlider(page, 'Time', 0.8);
  await captureScreen('cloud-age');
  await page.getByRole('button', { name: 'About this view' }).click();
  await captureScreen('cloud-guide');
  await page.goto('/globe');
  await waitForScene(page);
  await page.getByRole('button', { name: 'About this view' }).click();
  await captureScreen('globe-guide');
});

defineStateScreenshots('3D highlights', async (page, captureScreen) => {
  await grantLifetimeAccess(page);
  await routeQuakes(page, [
    createQuake({
      id: 'cloud',
      lat: 19.2,
      lon: -155.45,
      depthKm: 33,
      mag: 4.1,
      place: '3 km E of Pahala, Hawaii',
    }),
    createQuake({
      id: 'globe',
      lat: -24,
      lon: -67,
      depthKm: 210,
      mag: 6.2,
      place: 'Salta, Argentina',
    }),
  ]);
  for (const quakeId of ['cloud', 'globe']) {
    await page.goto(`/quakes/${quakeId}`);
    await page.getByRole('button', { name: 'See it in 3D' }).click();
    await waitForScene(page);
    await captureScreen(`${quakeId}-highlight`);
  }
});

defineStateScreenshots('3D without quakes', async (page, captureScreen) => {
  await grantLifetimeAccess(page);
  await page.route(FEED_URL_PATTERN, () => undefined);
  await page.goto('/cloud');
  await page.locator('canvas').waitFor();
  await captureScreen('cloud-loading');
  await page.route(FEED_URL_PATTERN, (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('cloud-error');
  await routeQuakes(page, []);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Show 30 days' }).waitFor();
  await captureScreen('cloud-empty');
});
