import { rmSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { writeQuakeFile } from '../dev/factories/writeQuakeFile';
import { E2E_URLS } from '../dev/testing/e2eUrls';
import { readNotableQuakes } from '../scripts/catalog/readNotableQuakes';
import { expect, test } from './support/fixtures';
import { pickQuakeFile } from './support/loadQuakeFile';
import { setAirplaneMode } from './support/network';
import { grantLifetimeAccess } from './support/paidAccess';

/** Records each stage, which can end between two polls, and whether the source rows are disabled. */
function observeStages(page: Page) {
  return page.evaluateHandle(() => {
    const stages = new Set<string>();
    new MutationObserver(() => {
      const stage = document.querySelector('[role=progressbar][aria-valuenow]')?.ariaLabel;
      const rows = [...document.querySelectorAll('[role=radio]')];
      const isDisabled = rows.every((row) => row.ariaDisabled === 'true');
      if (stage) stages.add(`${stage}, ${isDisabled ? 'disabled' : 'enabled'}`);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return stages;
  });
}

test.beforeEach(async ({ page }) => {
  await grantLifetimeAccess(page);
  await page.goto('/source');
});

test('ranges of the bundled source count back from its newest quake', async ({ page }) => {
  await page.getByRole('radio', { name: /^Bundled since 1900/ }).click();
  await page.getByRole('button', { name: /^Time range/ }).click();

  await test.step('7 days ends at the newest quake and keeps the source', async () => {
    await page.getByRole('radio', { name: '7 days' }).click();

    await expect(page.getByLabel('Start date')).toHaveValue('2026-05-15');
    await expect(page.getByLabel('End date')).toHaveValue('2026-05-22');
    await expect(page.getByLabel('Earthquakes: 1', { exact: true })).toBeVisible();
    await expect(page.getByLabel('Data source: Historic, Since 1900')).toBeVisible();
  });

  await test.step('All counts every quake in the file', async () => {
    await page.getByRole('radio', { name: 'All', exact: true }).click();

    const expectedCount = (await readNotableQuakes()).length;
    await expect(page.getByLabel(`Earthquakes: ${expectedCount}`)).toBeVisible();
  });
});

test('a .txt file is refused and the previous source stays', async ({ page }) => {
  await pickQuakeFile(page, {
    name: 'quakes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('{}'),
  });

  await expect(page.getByText('That file type can’t be loaded')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^All quakes/ })).toBeChecked();
});

test('a 50 MB file loads in stages and its name appears in the pill', async ({
  page,
}, testInfo) => {
  const filePath = testInfo.outputPath('simulated.geojson');
  const quakeCount = writeQuakeFile(filePath, 50_000_000);
  const stages = await observeStages(page);

  await pickQuakeFile(page, filePath);
  await page.getByRole('button', { name: 'View earthquakes' }).click();

  expect(await stages.evaluate((values) => [...values])).toEqual([
    'Reading, disabled',
    'Parsing, disabled',
    'Done, enabled',
  ]);
  await expect(page.getByLabel('Data source: Historic, simulated.geojson')).toBeVisible();
  await expect(page.getByLabel(`Earthquakes: ${quakeCount.toLocaleString('en-US')}`)).toBeVisible();
  rmSync(filePath);
});

test('the downloaded catalog reopens offline after a restart', async ({ page, request }) => {
  await expect
    .poll(async () => (await request.head(`${E2E_URLS.serverUrl}/catalog`)).ok())
    .toBe(true);
  await page.getByRole('radio', { name: /^Download larger file/ }).click();
  await page.getByRole('button', { name: 'View earthquakes' }).click();

  await setAirplaneMode(page, true);
  await page.goto('/');

  await expect(page.getByLabel('Data source: Historic, Full catalog')).toBeVisible();
});
