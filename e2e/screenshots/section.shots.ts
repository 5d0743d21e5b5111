import type { Page } from '@playwright/test';
import { createQuake } from '../../dev/factories/createQuake';
import { liveViewRecord } from '../../src/services/storage/liveViewRecord';
import { LARGE_SCREEN_MIN_SIDE } from '../../src/styles/tokens';
import { dragElement } from '../support/dragElement';
import { FEED_URL_PATTERN, routeQuakes, setAirplaneMode } from '../support/network';
import { grantLifetimeAccess, lapseAccess } from '../support/paidAccess';
import { waitForScene } from '../support/sceneGestures';
import { seedRecord } from '../support/storage';
import { defineScreenshots, defineStateScreenshots } from './defineScreenshots';

async function openWithMonthOfQuakes(page: Page, path: string) {
  await grantLifetimeAccess(page);
  await seedRecord(page, liveViewRecord, { sourceId: 'all', region: 'bigIsland', range: 'd30' });
  const monthFeed = page.waitForResponse(/all_month/);
  await page.goto(path);
  await (await monthFeed).finished();
}

function waitForSection(page: Page) {
  return page.getByRole('img', { name: /^Cross-section .* Strongest/ }).waitFor();
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

async function changePane(page: Page, currentTitle: string, title: string) {
  await pressButton(page, `${currentTitle}, change view`);
  await page.getByRole('radio', { name: title, exact: true }).click();
  await page.getByText('Show in this pane').waitFor({ state: 'detached' });
}

defineScreenshots('explore and cross-section', async (page, captureScreen) => {
  await openWithMonthOfQuakes(page, '/explore');
  if (page.viewportSize()!.width < LARGE_SCREEN_MIN_SIDE) {
    await captureScreen('explore');
    await pressButton(page, /^Cross-Section/);
    await waitForSection(page);
    await captureScreen('cross-section');
    await page.getByRole('slider', { name: 'Depth range' }).scrollIntoViewIfNeeded();
    await captureScreen('cross-section-controls');
    await lapseAccess(page);
    await captureScreen('cross-section-locked');
    await pressButton(page, 'Back');
    await captureScreen('explore-locked');
    return;
  }
  await waitForScene(page);
  await waitForSection(page);
  await captureScreen('panes');
  await pressButton(page, 'Maximize Cross-Section');
  await captureScreen('panes-maximized');
  await pressButton(page, 'Show both panes');
  await changePane(page, '3D Cloud', 'Quake List');
  await page.getByRole('radio', { name: 'Strongest' }).click();
  await pressButton(page, /^Magnitude .* Pāhala/);
  await captureScreen('panes-selected');
  await changePane(page, 'Quake List', 'Map');
  await changePane(page, 'Cross-Section', 'Trends');
  await dragElement(page.getByRole('slider', { name: 'Pane divider' }), 300, 300);
  await captureScreen('panes-resized');
  await pressButton(page, 'Trends, change view');
  await captureScreen('pane-picker');
});

defineScreenshots('explore without paid access', async (page, captureScreen) => {
  await page.goto('/explore');
  await page.getByRole('heading', { name: 'Explore', exact: true }).waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen('explore-free');
});

defineStateScreenshots('cross-section lines', async (page, captureScreen) => {
  await openWithMonthOfQuakes(page, '/cross-section');
  await waitForSection(page);
  await page.getByRole('img', { name: /^Cross-section/ }).click({ position: { x: 125, y: 190 } });
  await captureScreen('cross-section-tooltip');
  await pressButton(page, 'Deselect quake');
  await page.getByRole('radio', { name: 'Kamaʻehuakanaloa' }).click();
  await captureScreen('cross-section-seamount');
  await pressButton(page, 'Draw a line');
  await captureScreen('cross-section-drawing');
  await dragElement(page.getByRole('img', { name: /^Map of Hawaiʻi Island\. Drag/ }), 70, 30);
  await captureScreen('cross-section-drawn');
  await pressButton(page, 'Save this line');
  await page.getByLabel('A latitude').fill('21');
  await pressButton(page, 'Save line');
  await captureScreen('cross-section-form-errors');
  await page.getByLabel('A latitude').fill('19.45');
  await page.getByLabel('Name').fill('Kaʻōiki to the sea');
  await pressButton(page, 'Save line');
  await page.getByLabel('Name').waitFor({ state: 'detached' });
  await captureScreen('cross-section-saved');
  await pressButton(page, 'Edit line');
  await captureScreen('cross-section-form');
});

defineStateScreenshots('cross-section data states', async (page, captureScreen) => {
  await grantLifetimeAccess(page);
  await page.route(FEED_URL_PATTERN, () => undefined);
  await page.goto('/cross-section');
  await page.getByText('Loading earthquakes…').waitFor();
  await captureScreen('cross-section-loading');
  await setAirplaneMode(page, true);
  await captureScreen('cross-section-error');
  await setAirplaneMode(page, false);
  await routeQuakes(page, [
    createQuake({ mag: 2.8 }),
    createQuake({ lat: 19.19, lon: -155.46, depthKm: 33 }),
    createQuake({ lat: 19.3, lon: -155.36, depthKm: null }),
  ]);
  await page.reload();
  await waitForSection(page);
  await captureScreen('cross-section-sparse');
  await page.getByRole('radio', { name: 'Mauna Loa summit' }).click();
  await captureScreen('cross-section-empty');
});
