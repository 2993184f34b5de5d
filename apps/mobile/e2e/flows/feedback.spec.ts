import { expect, test } from '../support/fixtures';

test('feedback whose reply was lost is sent again after a restart', async ({
  page,
  t,
  launchApp,
}) => {
  const text = 'Low tide came early at Carcavelos 🌊';
  await page.route(
    (url) => url.pathname === '/feedback',
    async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      await route.fetch();
      await route.abort();
    },
  );
  await launchApp({ url: '/feedback' });
  const field = page.getByLabel(t('support.feedback.label'));
  const sendButton = page.getByRole('button', { name: t('support.feedback.send'), exact: true });
  await field.fill(text);
  await sendButton.click();
  await expect(page.getByText(t('support.feedback.sendError.failed'))).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(field).toHaveValue(text);
  await sendButton.click();
  await expect(page.getByText(t('support.feedback.sent.title'))).toBeVisible();
});
