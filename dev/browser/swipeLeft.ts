import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 200;

export async function swipeLeft(locator: Locator): Promise<void> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`Locator ${locator} has no bounding box`);
  const { mouse } = locator.page();
  const startX = box.x + box.width - 1;
  const y = box.y + box.height / 2;

  await mouse.move(startX, y);
  await mouse.down();
  await mouse.move(startX - SWIPE_DISTANCE, y, { steps: 10 });
  await mouse.up();
}
