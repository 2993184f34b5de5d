import { expect, test } from '../support/screenshotFixtures';

test('Settings and its choices', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/settings' });
  await expect(page.getByText(t('account.card.title'))).toBeVisible();
  await capture('settings-guest', { isFullHeight: true });

  for (const name of ['language', 'theme', 'units'] as const) {
    await page.getByRole('button', { name: new RegExp(`^${t(`settings.${name}.title`)}`) }).click();
    await expect(page.getByRole('radio').first()).toBeVisible();
    await capture(`settings-${name}`);
    await page.getByRole('button', { name: t('common.close') }).click();
    await expect(page.getByRole('radio')).toHaveCount(0);
  }
});

test('Settings with an account, and the legal pages', async ({ page, t, launchApp, capture }) => {
  await launchApp({ isSignedIn: true });
  await expect(page.getByText(t('weather.disclaimer'))).toBeAttached();
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await expect(page.getByText(t('account.sync.status.synced'))).toBeVisible();
  await capture('settings-signed-in');

  for (const pageId of ['safety', 'privacy', 'terms', 'credits'] as const) {
    const name = t(`legal.${pageId}.title`);
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await capture(`legal-${pageId}`, { isFullHeight: true });
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});

test('Support and feedback', async ({ page, context, t, launchApp, capture }) => {
  await launchApp({ url: '/support' });
  await page.getByRole('button', { name: t('support.noWindow.question') }).click();
  await capture('support', { isFullHeight: true });

  await page.getByRole('button', { name: t('support.feedback.title') }).click();
  const field = page.getByLabel(t('support.feedback.label'));
  await expect(field).toBeVisible();
  await capture('feedback-empty');

  await field.fill('Low tide came early at Carcavelos. '.repeat(60));
  await capture('feedback-too-long');

  await field.fill('Low tide came early at Carcavelos on Saturday.');
  await context.setOffline(true);
  await page.getByRole('button', { name: t('support.feedback.send'), exact: true }).click();
  await expect(page.getByText(t('support.feedback.sendError.failed'))).toBeVisible();
  await capture('feedback-failed');

  await context.setOffline(false);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('support.feedback.sent.title'), { exact: true })).toBeVisible();
  await capture('feedback-sent');
});
