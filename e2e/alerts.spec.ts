import { execFileSync } from 'node:child_process';
import { createAlertRule } from '../dev/factories/createAlertRule';
import { E2E_PORT } from '../dev/testing/e2eUrls';
import { alertRulesRecord } from '../src/services/alerts/rules/alertRulesRecord';
import { expect, test } from './support/fixtures';
import { seedRecord } from './support/storage';

function runSimulation(...commandArguments: string[]) {
  execFileSync('npm', ['run', 'simulate', '--', ...commandArguments, '--port', String(E2E_PORT)]);
}

test('a magnitude 3.0 rule notifies once for an M3.4, also when the quake is replayed', async ({
  page,
}) => {
  await page.goto('/alerts');
  await page.getByRole('button', { name: 'Add alert' }).click();
  await page.getByRole('button', { name: 'Save alert' }).click();
  await expect(page.getByText(/^Monitoring · checked/)).toBeVisible();

  runSimulation('quake', '--mag', '3.4');
  await expect(page.getByRole('button', { name: /^Notification: M3.4/ })).toHaveCount(1);

  // Without the server, the relaunched app evaluates the same feed itself.
  await page.route('**/devices', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  // Checks run one at a time, so the next request shows that the launch check has ended.
  await Promise.all([
    page.waitForRequest('**/devices'),
    page.getByRole('button', { name: 'Try again' }).click(),
  ]);
  await expect(page.getByRole('button', { name: /^Magnitude 3.4/ })).toHaveCount(1);
  const notifications = await page.evaluate(() => olaiServices.pushGateway.notifications);
  expect(notifications.map(({ title }) => title)).not.toContain('M3.4 earthquake');
});

test('saving a proximity rule is blocked until a home point is set', async ({ page }) => {
  await page.goto('/alerts');
  await page.getByRole('button', { name: 'Add alert' }).click();
  await page.getByRole('radio', { name: 'Proximity' }).click();

  await page.getByRole('button', { name: 'Save alert' }).click();
  await expect(page.getByText('Not saved. Set a home point first.')).toBeVisible();

  await page.getByRole('button', { name: 'Set home point' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Save home point' }).click();
  await page.getByRole('button', { name: 'Save alert' }).click();
  await expect(page.getByRole('switch', { name: 'Within 15 mi of home' })).toBeChecked();
});

test('a simulated fountain sends a notification that opens the volcano', async ({ page }) => {
  const rule = createAlertRule({ type: 'fountain', activeSince: Date.now() });
  await seedRecord(page, alertRulesRecord, [rule]);
  await page.goto('/alerts');
  await expect(page.getByText(/^Monitoring · checked/)).toBeVisible();

  try {
    runSimulation('fountain');
    await page.getByRole('button', { name: /^Notification: Kīlauea is fountaining/ }).click();
    await expect(page).toHaveURL(/volcanoes\/kilauea/);
  } finally {
    runSimulation('pause');
  }
});
