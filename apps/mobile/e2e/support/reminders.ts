import type { Page } from '@playwright/test';

import type { NotificationPermission } from '../../src/platform/reminderScheduler';
import { buildWindowForecast } from '../../test/reminders';
import { getToday, transformForecast } from './fixtures';

/** Makes every day good from 11:00 to 14:00 in Lisbon, which is daylight in any season. */
export async function serveMorningWindow(page: Page) {
  const forecast = buildWindowForecast(11, { startDate: getToday(), issuedAt: Date.now() });
  await transformForecast(page, () => forecast);
}

/** Takes effect at the next page load. */
export async function setNotificationPermission(page: Page, permission: NotificationPermission) {
  await page.evaluate(
    (value) => localStorage.setItem('preview.notificationPermission', value),
    permission,
  );
}
