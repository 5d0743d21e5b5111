import type { Locator } from '@playwright/test';

/** Drags from the center of `element` by a distance in dp. */
export async function dragElement(element: Locator, deltaX: number, deltaY: number) {
  const { mouse } = element.page();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 6 });
  await mouse.up();
}
