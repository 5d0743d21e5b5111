import { E2E_URLS } from '../dev/testing/e2eUrls';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';

test('queues feedback offline and sends it on the next launch', async ({ page }) => {
  await page.goto('/feedback');
  await page.getByRole('textbox', { name: 'Message' }).fill('Please add the vog forecast.');
  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Queued')).toBeVisible();

  await page.goto('about:blank');
  await setAirplaneMode(page, false);
  const responsePromise = page.waitForResponse(`${E2E_URLS.serverUrl}/feedback`);
  await page.goto('/feedback');

  expect((await responsePromise).status()).toBe(201);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});
