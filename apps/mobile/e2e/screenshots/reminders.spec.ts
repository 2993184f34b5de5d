import { addDays } from '../../src/domain/time/calendar';
import { buildReminder } from '../../test/builders';
import { getToday } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';
import { serveMorningWindow, setNotificationPermission } from '../support/reminders';
import { expect, test } from '../support/screenshotFixtures';

test('the bell on Home', async ({ page, t, launchApp, capture }) => {
  await serveMorningWindow(page);
  await launchApp();
  await page.getByRole('switch', { name: t('reminders.bell') }).click();
  await page.getByRole('button', { name: 'Don’t allow' }).click();
  await expect(page.getByText(t('reminders.status.denied'))).toBeVisible();
  await capture('reminder-denied');

  await page.getByRole('button', { name: t('reminders.action.open'), exact: true }).click();
  await page.getByRole('button', { name: 'Turn notifications on' }).click();
  await expect(page.getByText(t('reminders.status.denied'))).toBeHidden();
  await page.getByRole('switch', { name: t('reminders.bell') }).click();
  const duration = t('common.duration.minutes', { minutes: 15 });
  const leadTimeButton = page.getByRole('button', {
    name: t('reminders.lead.before', { duration }),
  });
  await expect(leadTimeButton).toBeVisible();
  await capture('reminder-scheduled');

  await leadTimeButton.click();
  await expect(page.getByText(t('reminders.lead.title'))).toBeVisible();
  await capture('reminder-lead-time');
});

test('notifications without a reminder', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/notifications' });
  await expect(page.getByText(t('reminders.permission.undetermined.title'))).toBeVisible();
  await capture('notifications-undetermined');

  for (const permission of ['denied', 'unsupported'] as const) {
    await setNotificationPermission(page, permission);
    await page.reload();
    await expect(page.getByText(t(`reminders.permission.${permission}.title`))).toBeVisible();
    await capture(`notifications-${permission}`);
  }
});

test('notifications with reminders', async ({ page, t, launchApp, capture }) => {
  const records = buildRecords([BEACHES.carcavelos, BEACHES.biarritz]);
  // The second date is beyond the forecast, so its reminder waits.
  const reminders = records.places.map(({ id }, index) =>
    buildReminder({ placeId: id, date: addDays(getToday(), 1 + index * 20) }),
  );
  await serveMorningWindow(page);
  await launchApp({ url: '/notifications', records: { ...records, reminders } });
  await page.getByRole('button', { name: t('reminders.allow') }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByText(t('reminders.status.waiting'))).toBeVisible();
  await capture('notifications-granted', { isFullHeight: true });
});
