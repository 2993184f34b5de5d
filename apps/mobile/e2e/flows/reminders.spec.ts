import { expect, test } from '../support/fixtures';
import { serveMorningWindow } from '../support/reminders';

test('a reminder rings, and its notification opens the plan', async ({ page, t, launchApp }) => {
  await serveMorningWindow(page);
  await launchApp();
  await page.getByRole('switch', { name: t('reminders.bell') }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expect(page.getByText('Reminder at 10:15')).toBeVisible();

  await page.goto('/notifications');
  await expect(page.getByText(t('reminders.permission.granted.title'))).toBeVisible();
  await expect(page.getByText('Reminder at 10:15').last()).toBeVisible();
  await page.clock.fastForward('02:11:00');
  await page.getByText('Leave at 10:30 for Praia de Carcavelos').click();
  await expect(page.getByText(t('reminders.permission.granted.title'))).toBeHidden();
  await expect(page.getByText('We reminded you at 10:15')).toBeVisible();
});
