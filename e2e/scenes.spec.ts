import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createQuake } from '../dev/factories/createQuake';
import { expect, test } from './support/fixtures';
import { routeQuakes } from './support/network';
import { grantLifetimeAccess } from './support/paidAccess';
import { dragScene, waitForScene } from './support/sceneGestures';

/** The part of a 390 x 844 screen that holds the scene and no control. */
const SCENE_CLIP = { x: 0, y: 160, width: 390, height: 440 };
const CHANNEL_COUNT = 3;

async function captureFrame(page: Page) {
  return sharp(await page.screenshot({ clip: SCENE_CLIP }))
    .removeAlpha()
    .raw()
    .toBuffer();
}

/** Returns the fraction of color samples in which the current frame differs from `frame`. */
async function measureFrameDifference(page: Page, frame: Buffer) {
  const currentFrame = await captureFrame(page);
  return (
    frame.filter((sample, index) => Math.abs(sample - currentFrame[index]) > 8).length /
    frame.length
  );
}

/** Returns the position of a pixel in the pink of magnitude 5 and above, if there is one. */
async function findStrongQuake(page: Page) {
  const frame = await captureFrame(page);
  for (let pixelIndex = 0; pixelIndex < frame.length / CHANNEL_COUNT; pixelIndex++) {
    const [red, green, blue] = frame.subarray(pixelIndex * CHANNEL_COUNT);
    if (red > 180 && green < 130 && blue > 130) {
      return {
        x: pixelIndex % SCENE_CLIP.width,
        y: SCENE_CLIP.y + Math.floor(pixelIndex / SCENE_CLIP.width),
      };
    }
  }
}

test.beforeEach(({ page }) => grantLifetimeAccess(page));

test('Reset View restores the opening frame of 3D Cloud', async ({ page }) => {
  await routeQuakes(page, [createQuake(), createQuake({ lat: 19.2, lon: -155.45, depthKm: 33 })]);
  await page.goto('/cloud');
  await waitForScene(page);
  const openingFrame = await captureFrame(page);
  await dragScene(page, 140, -90);
  await expect.poll(() => measureFrameDifference(page, openingFrame)).toBeGreaterThan(0.05);

  await page.getByRole('button', { name: 'Reset View' }).click();

  await expect.poll(() => measureFrameDifference(page, openingFrame)).toBeLessThan(0.001);
});

test('tapping where the Globe draws a deep quake selects it', async ({ page }) => {
  await routeQuakes(page, [
    createQuake({ lat: -25, lon: 179.9, depthKm: 600, mag: 6.5, place: 'Fiji region' }),
  ]);
  await page.goto('/globe');
  await waitForScene(page);
  await expect.poll(() => findStrongQuake(page)).toBeDefined();
  const { x, y } = (await findStrongQuake(page))!;

  await page.mouse.click(x, y);

  await expect(page.getByRole('button', { name: /^Magnitude 6.5, Fiji region/ })).toBeVisible();
});
