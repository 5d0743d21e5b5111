import { writeQuakeFile } from '../dev/factories/writeQuakeFile';
import { VALIDATION_PATH } from '../src/services/billing/purchaseSchemas';
import { paneLayoutRecord } from '../src/services/panes/paneLayout';
import { expect, test } from './support/fixtures';
import { loadQuakeFile } from './support/loadQuakeFile';
import { grantLifetimeAccess, lapseAccess } from './support/paidAccess';
import { seedRecord } from './support/storage';

test('Cross-Section is a Preview with the plans until Lifetime is purchased', async ({ page }) => {
  const previewBadge = page.getByText('Preview', { exact: true });
  await page.goto('/cross-section');
  await expect(previewBadge).toBeVisible();
  const validationResponse = page.waitForResponse(`**${VALIDATION_PATH}`);

  await test.step('the purchase unlocks the view', async () => {
    await page.getByRole('radio', { name: /^Lifetime/ }).click();
    await page.getByRole('button', { name: 'Unlock for $19.99' }).click();

    await expect(page.getByLabel('Swath width')).toBeVisible();
    await expect(previewBadge).toBeHidden();
  });

  await test.step('the server confirms the purchase', async () => {
    expect(await (await validationResponse).json()).toMatchObject({ status: 'active' });
  });

  await test.step('the view stays unlocked after a restart', async () => {
    await page.reload();

    await expect(page.getByLabel('Swath width')).toBeVisible();
  });
});

test('a lapse returns the source to live and keeps the imported file', async ({
  page,
}, testInfo) => {
  const filePath = testInfo.outputPath('simulated.geojson');
  writeQuakeFile(filePath, 20_000);
  await grantLifetimeAccess(page);
  await loadQuakeFile(page, filePath);

  await lapseAccess(page);

  await page.getByRole('button', { name: 'Data source: Live, All quakes' }).click();
  await expect(page.getByRole('button', { name: /^simulated\.geojson, locked/ })).toBeVisible();
});

test('a purchase in one split pane unlocks both without recreating the scene', async ({ page }) => {
  const previewBadges = page.getByText('Preview', { exact: true });
  await page.setViewportSize({ width: 1194, height: 834 });
  await seedRecord(page, paneLayoutRecord, {
    viewIds: { first: 'cloud', second: 'section' },
    splitRatio: 0.5,
    maximizedPaneId: null,
  });
  await page.goto('/explore');
  await expect(previewBadges).toHaveCount(2);
  const canvas = await page.locator('canvas').elementHandle();

  await page.getByRole('button', { name: 'Unlock for $19.99' }).last().click();

  await expect(previewBadges).toHaveCount(0);
  expect(await canvas.evaluate((element) => element.isConnected)).toBe(true);
});
