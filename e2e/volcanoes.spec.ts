import { expect, test } from './support/fixtures';

test('shows the value under the pointer on tilt digitized from a plot', async ({ page }) => {
  await page.goto('/volcanoes?section=tilt');
  const chart = page.getByRole('img', { name: /Deflation −2\d\.\d/ });
  const value = page.getByText(/^−?[\d.]+ µrad$/);
  const latestText = await value.innerText();

  await chart.hover();
  await page.mouse.down();

  await expect(value).not.toHaveText(latestText);
  await expect(page.getByText(/^Tangential −?[\d.]+$/)).toBeVisible();
});

test('zooms a full-screen camera image with a double tap', async ({ page }) => {
  await page.goto('/cameras/V1cam');
  const viewer = page.getByRole('img', { name: /^Latest image of/ });
  const image = viewer.locator('img[src*="V1cam.jpg"]');
  await expect(image).toHaveJSProperty('naturalWidth', 1280);

  await viewer.dblclick();

  await expect.poll(async () => (await image.boundingBox())?.width).toBe(3 * 390);
});
