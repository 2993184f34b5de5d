import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

function getThirdDay(page: Page) {
  return page.getByRole('button', { name: /From .+° to .+°/ }).nth(2);
}

function getHourRow(page: Page) {
  return page.getByRole('button', { name: /^15:00/ }).first();
}

async function expectSelection(page: Page) {
  await expect(getThirdDay(page)).toHaveAttribute('aria-selected', 'true');
  await expect(getHourRow(page)).toHaveAttribute('aria-selected', 'true');
}

test('acceptance check 12: day 3 and 15:00 survive a rotation and a restart', async ({
  page,
  launchApp,
}) => {
  await launchApp({ url: '/forecast' });
  await getThirdDay(page).click();
  await page.getByRole('button', { name: 'Show all 48 hours' }).click();
  await getHourRow(page).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.setViewportSize({ width: 844, height: 390 });
  await expectSelection(page);

  // A launch without route parameters has only the store to go by.
  await page.goto('/forecast');
  await expectSelection(page);
});
