import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function dragPointer(page: Page, from: { x: number; y: number }, offset: typeof from) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + offset.x, from.y + offset.y, { steps: 5 });
  // Resting before the release leaves the map no momentum.
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test('an hour dragged on the wind map is selected in Forecast', async ({ page, launchApp }) => {
  await launchApp({ url: '/wind', time: null });
  const { x, y, width } = (await page.getByRole('slider').boundingBox())!;
  await dragPointer(page, { x: x + 2, y: y + 20 }, { x: width * 0.6, y: 0 });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '29');
  const [time] = /\d\d:\d\d/.exec(await page.getByTestId('wind-readout').innerText())!;

  await page.getByRole('tab', { name: 'Forecast' }).click();
  const hourRow = page.getByRole('button', { name: new RegExp(`^${time}`) });
  await expect(hourRow).toHaveAttribute('aria-selected', 'true');
});

test('a callout follows its coordinates as the map pans and recentres', async ({
  page,
  launchApp,
}) => {
  await launchApp({ url: '/wind', time: null });
  await expect(page.getByRole('slider')).toBeVisible();
  await page.mouse.click(195, 420);
  const callout = page.getByTestId('wind-callout');
  await expect(callout).toHaveCSS('opacity', '1');
  const getCalloutTop = async () => (await callout.boundingBox())!.y;
  const initialTop = await getCalloutTop();

  await dragPointer(page, { x: 100, y: 300 }, { x: 0, y: -100 });
  await expect.poll(getCalloutTop).toBeCloseTo(initialTop - 100, -1);

  await page.getByRole('button', { name: 'Centre on the beach' }).click();
  await expect.poll(getCalloutTop).toBeCloseTo(initialTop, -1);
});
