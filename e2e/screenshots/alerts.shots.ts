import type { Page } from '@playwright/test';
import { createAlertEvent, createAlertRule } from '../../dev/factories/createAlertRule';
import { alertLogRecord } from '../../src/services/alerts/log/alertLogRecord';
import { alertRulesRecord } from '../../src/services/alerts/rules/alertRulesRecord';
import { settingsRecord } from '../../src/services/storage/settingsRecord';
import { DAY_MS, HOUR_MS } from '../../src/services/time/durations';
import { setAirplaneMode } from '../support/network';
import { seedRecord } from '../support/storage';
import { defineScreenshots, defineStateScreenshots } from './defineScreenshots';

async function seedAlerts(page: Page) {
  const now = Date.now();
  const rules = [
    { type: 'mag', minMag: 3, region: 'bigIsland', quietStart: '22:00', quietEnd: '06:00' },
    { type: 'proximity', radiusKm: 24.14, minMag: 2 },
    { type: 'fountain' },
    { type: 'tilt', tiltDeltaMicrorad: 2, enabled: false },
  ].map((rule) => createAlertRule({ ...rule, activeSince: now }));
  const events = [
    {
      occurredAt: now - 6 * HOUR_MS,
      quake: { mag: 5.2, place: '3 km SW of Pāhala, Hawaii', lat: 19.2, lon: -155.5, depthKm: 37 },
    },
    { occurredAt: now - 14 * HOUR_MS, delivery: 'quietHours' },
    {
      kind: 'notice',
      occurredAt: now - 12 * DAY_MS,
      volcanoId: 'kilauea',
      title: 'Kīlauea is fountaining',
      summary: 'Lava fountaining began in Halemaʻumaʻu at 1:50 p.m. HST.',
    },
  ].map((event) => ({ event: createAlertEvent(event), isSynced: false }));
  await seedRecord(page, settingsRecord, { homePoint: { lat: 19.443, lon: -155.234 } });
  await seedRecord(page, alertRulesRecord, rules);
  await seedRecord(page, alertLogRecord, events);
}

defineScreenshots('alerts and their editor', async (page, captureScreen) => {
  await page.goto('/alerts');
  await page.getByText('No alerts on').waitFor();
  await captureScreen('alerts-empty');
  await seedAlerts(page);
  await page.reload();
  await page.getByText(/^Monitoring/).waitFor();
  await captureScreen('alerts');
  await page.getByRole('button', { name: /^Magnitude 3.0 or more/ }).click();
  await captureScreen('alert-editor');
  await page.getByRole('switch', { name: /^Still alert me/ }).scrollIntoViewIfNeeded();
  await captureScreen('alert-editor-scrolled');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Within 15 mi/ }).click();
  await captureScreen('alert-editor-radius');
});

defineStateScreenshots('alert editor states', async (page, captureScreen) => {
  await page.goto('/alerts');
  await page.getByRole('button', { name: /^Turn on: Lava fountains/ }).click();
  await page.getByText(/^Monitoring/).waitFor();
  await captureScreen('alerts-first-rule');
  await page.getByRole('button', { name: 'Add alert' }).click();
  for (const type of ['Proximity', 'Tilt', 'Lava', 'Fountain', 'Swarm']) {
    await page.getByRole('radio', { name: type }).click();
    await captureScreen(`alert-editor-${type.toLowerCase()}`);
  }
  await page.getByRole('button', { name: /^Region/ }).click();
  await captureScreen('alert-editor-region');
  await page.getByRole('radio', { name: 'All of Hawaiʻi' }).click();
  await page.getByRole('radio', { name: 'Depth' }).click();
  await page.getByRole('switch', { name: 'Ignore small quakes' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('alert-editor-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('textbox', { name: /^Maximum depth/ }).fill('900');
  await page.getByRole('button', { name: 'Save alert' }).click();
  await captureScreen('alert-editor-invalid');
});

defineStateScreenshots('alert monitoring states', async (page, captureScreen) => {
  await seedAlerts(page);
  await page.goto('/alerts');
  await page.getByText(/^Monitoring/).waitFor();
  await setAirplaneMode(page, true);
  await page.getByText('You’re offline').waitFor();
  await captureScreen('alerts-offline');
  await page.route('**/devices', (route) => route.abort());
  await setAirplaneMode(page, false);
  await page.getByText(/^On this device/).waitFor();
  await captureScreen('alerts-server-down');
  await page.getByRole('switch', { name: 'Rapid tilt' }).click();
  await page.getByText(/^Not synced/).waitFor();
  await captureScreen('alerts-unconfirmed');
  await page.unroute('**/devices');
  await page.evaluate(() => (olaiServices.pushGateway.isPermissionGranted = false));
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('Notifications off').waitFor();
  await captureScreen('alerts-denied');
  await page.evaluate(() => (olaiServices.pushGateway.isPermissionGranted = true));
  await page.getByRole('button', { name: 'Open system settings' }).click();
  await page.getByText(/^Monitoring/).waitFor();
  await page.getByRole('button', { name: 'Send a test' }).click();
  await page.getByRole('button', { name: /^Notification: Test alert/ }).waitFor();
  await captureScreen('alerts-test');
});
