import type { Page } from '@playwright/test';
import { paneLayoutRecord } from '../../src/services/panes/paneLayout';
import { liveViewRecord } from '../../src/services/storage/liveViewRecord';
import { expect } from '../support/fixtures';
import { configureBilling } from '../support/paidAccess';
import { seedRecord } from '../support/storage';
import { defineScreenshots, defineStateScreenshots } from './defineScreenshots';

/** A previewed scene has no visible element that signals its first frame. */
const SCENE_RENDER_MS = 3000;

defineScreenshots('paywall purchase', async (page, captureScreen) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Free/ }).click();
  await page.getByRole('button', { name: 'Unlock for $19.99' }).waitFor();
  await captureScreen('paywall');

  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await configureBilling(page, { purchaseStatus: 'refused' });
  await page.getByRole('button', { name: /^Unlock for/ }).click();
  await page.getByText('Purchase declined').waitFor();
  await captureScreen('paywall-refused');

  await configureBilling(page, { purchaseStatus: 'purchased' });
  await page.getByRole('button', { name: /^Unlock for/ }).click();
  await page.getByText('Mahalo!').waitFor();
  await captureScreen('paywall-success');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('link', { name: 'Manage subscription' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-plan');
});

defineStateScreenshots('paywall states', async (page, captureScreen) => {
  const planRow = page.getByRole('button', { name: /^Free/ });
  const unlockButton = page.getByRole('button', { name: /^Unlock for/ });
  await page.goto('/settings');
  await planRow.waitFor();
  await configureBilling(page, { connection: 'unreachable' });
  await planRow.click();
  await page.getByText('The store is unavailable').waitFor();
  await captureScreen('paywall-unavailable');

  await configureBilling(page, { connection: 'unresponsive' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByLabel('Loading prices').waitFor();
  await captureScreen('paywall-loading');

  await page.reload();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await page.getByText('Nothing to restore').waitFor();
  await captureScreen('paywall-nothing-to-restore');

  for (const [name, settings, expectedText] of [
    ['pending', { purchaseStatus: 'pending' }, 'Waiting for approval'],
    ['error', { connection: 'unreachable' }, 'Couldn’t reach the store'],
    ['purchasing', { connection: 'unresponsive' }, 'Waiting for the store'],
  ] as const) {
    await configureBilling(page, settings);
    await unlockButton.click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(`paywall-${name}`);
  }

  for (const name of ['Terms', 'Privacy']) {
    await page.getByRole('link', { name }).click();
    await captureScreen(name.toLowerCase());
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

defineStateScreenshots('paywall upgrade', async (page, captureScreen) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Free/ }).click();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await page.getByRole('button', { name: /^Unlock for/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Monthly/ }).click();
  await captureScreen('paywall-upgrade');

  await page.getByRole('button', { name: /^Upgrade for/ }).click();
  await page.getByRole('button', { name: 'Cancel Monthly' }).waitFor();
  await captureScreen('paywall-upgraded');
});

async function openPreview(page: Page, path: string) {
  await seedRecord(page, liveViewRecord, { ...liveViewRecord.defaultValue, range: 'd30' });
  await seedRecord(page, paneLayoutRecord, {
    viewIds: { first: 'cloud', second: 'section' },
    splitRatio: 0.7,
    maximizedPaneId: null,
  });
  const feedResponse = page.waitForResponse('**/all_month.geojson');
  await page.goto(`/${path}`);
  await (await feedResponse).finished();
  await page.waitForTimeout(SCENE_RENDER_MS);
}

// On a tablet, Explore shows two locked panes.
for (const path of ['cross-section', 'cloud', 'spin', 'globe', 'explore']) {
  defineScreenshots(`preview of ${path}`, async (page, captureScreen) => {
    await openPreview(page, path);
    await captureScreen(`preview-${path}`);
  });
}
