import type { Page } from '@playwright/test';
import { createQuake } from '../dev/factories/createQuake';
import { paneLayoutRecord } from '../src/services/panes/paneLayout';
import { dragElement } from './support/dragElement';
import { expect, test } from './support/fixtures';
import { routeQuakes } from './support/network';
import { grantLifetimeAccess } from './support/paidAccess';
import { seedRecord } from './support/storage';

/** Halfway along the default line, at half of its depth range. */
const CENTRAL_QUAKE = { lat: 19.28, lon: -155.3765, depthKm: 24, mag: 3.4 };

function locatePlot(page: Page) {
  return page.getByRole('img', { name: /^Cross-section/ });
}

test.beforeEach(async ({ page }) => {
  await grantLifetimeAccess(page);
  await routeQuakes(page, [createQuake(CENTRAL_QUAKE)]);
});

test('dragging an end of the line moves the swath off a quake', async ({ page }) => {
  await page.goto('/cross-section');
  await expect(locatePlot(page)).toHaveAccessibleName(/with 1 quake\./);

  await dragElement(page.getByRole('button', { name: 'Line end' }), -140, 10);

  await expect(locatePlot(page)).toHaveAccessibleName(/Unsaved line.* to northwest, with 0 quakes/);
});

test.describe('on a large screen', () => {
  test.use({ viewport: { width: 1194, height: 834 } });

  test.beforeEach(async ({ page }) => {
    await seedRecord(page, paneLayoutRecord, {
      viewIds: { first: 'list', second: 'section' },
      splitRatio: 0.5,
      maximizedPaneId: null,
    });
    await page.goto('/explore');
    await expect(locatePlot(page)).toHaveAccessibleName(/with 1 quake\./);
  });

  test('tapping a hypocenter selects its row in the other pane', async ({ page }) => {
    await locatePlot(page).click();

    const listPane = page.getByRole('region', { name: 'Quake List pane' });
    await expect(listPane.getByRole('button', { name: /^Magnitude 3.4/ })).toContainText('Details');
  });

  test('a dragged divider keeps its share when rotation stacks the panes', async ({ page }) => {
    await dragElement(page.getByRole('slider', { name: 'Pane divider' }), -150, 0);

    await page.setViewportSize({ width: 834, height: 1194 });

    await expect(async () => {
      const listBox = await page.getByRole('region', { name: 'Quake List pane' }).boundingBox();
      const plotBox = await page.getByRole('region', { name: 'Cross-Section pane' }).boundingBox();
      expect(plotBox.y).toBeGreaterThan(listBox.y + listBox.height);
      expect(listBox.height / (listBox.height + plotBox.height)).toBeCloseTo(0.36, 1);
    }).toPass();
  });
});
