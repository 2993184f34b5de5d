import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const FORECAST_REQUEST = /\/forecast\?lat=/;

function selectGoodDay(page: Page) {
  return page
    .getByRole('radio', { name: /Good window/ })
    .first()
    .click();
}

test('acceptance check 7: the cached plan stays on screen offline, labelled stale', async ({
  page,
  context,
  launchApp,
}) => {
  await launchApp();
  await selectGoodDay(page);
  await context.setOffline(true);
  await expect(page.getByText(/^Offline · Stale · Updated/)).toBeVisible();
  await expect(page.getByText('Leave at', { exact: true })).toBeVisible();
});

test('a restart shows the cached plan while the server does not answer', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await selectGoodDay(page);
  await page.route(FORECAST_REQUEST, () => undefined);
  await page.reload();
  await expect(page.getByText('Leave at', { exact: true })).toBeVisible();
});

test('a day without a window leads to a day with one', async ({ page, launchApp }) => {
  await launchApp();
  await page
    .getByRole('radio', { name: /No suitable window/ })
    .last()
    .click();
  await page.getByRole('button', { name: /good day here/ }).click();
  await expect(page.getByText('Perfect timing')).toBeVisible();
});

test('"Add to calendar" gives an iCalendar file', async ({ page, launchApp }) => {
  await launchApp();
  await selectGoodDay(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  expect((await download).suggestedFilename()).toMatch(/^sandglass-\d{4}-\d\d-\d\d\.ics$/);
});
