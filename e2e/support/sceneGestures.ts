import type { Page } from '@playwright/test';

function locateScene(page: Page) {
  return page.getByRole('img', { name: /^3D / });
}

/** Waits until the scene has quakes and its lazily loaded canvas is mounted. */
export async function waitForScene(page: Page) {
  await page.getByRole('img', { name: /^3D .* with / }).waitFor();
  await page.locator('canvas:visible').last().waitFor();
  // The canvas redraws on a timer after its first layout.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 300)));
}

/** Drags from the center of the scene by a distance in dp. */
export async function dragScene(page: Page, deltaX: number, deltaY: number) {
  const { x, y, width, height } = (await locateScene(page).boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 6 });
  await page.mouse.up();
}
