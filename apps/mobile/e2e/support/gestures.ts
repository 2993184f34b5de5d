import type { Locator, Page } from '@playwright/test';

const HOLD_MS = 300;

/** Presses the middle of `target`, holds, moves by `offset` and releases. */
export async function dragBy(page: Page, target: Locator, offset: { x: number; y: number }) {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target has no bounding box');
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  const [x, y] = [box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y];
  await page.mouse.move(x, y, { steps: 20 });
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.up();
}
