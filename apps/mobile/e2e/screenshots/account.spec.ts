import type { Route } from '@playwright/test';

import { createAccount, createSignInToken, generateEmail } from '../support/accounts';
import { loadPage } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

test('Requesting a sign-in link', async ({ page, context, t, launchApp, capture }) => {
  await launchApp({ url: '/sign-in' });
  const emailField = page.getByLabel(t('account.form.email'));
  const submitButton = page.getByRole('button', { name: t('account.form.submit') });
  await expect(emailField).toBeVisible();
  await capture('sign-in-form');

  await emailField.fill('user@example');
  await submitButton.click();
  await expect(page.getByText(t('account.form.invalidEmail'))).toBeVisible();
  await capture('sign-in-invalid');

  await emailField.fill(generateEmail());
  await context.setOffline(true);
  await submitButton.click();
  await expect(page.getByText(t('account.sendError.failed'))).toBeVisible();
  await capture('sign-in-retry');

  await context.setOffline(false);
  await submitButton.click();
  await expect(page.getByText(t('account.inbox.title'))).toBeVisible();
  await capture('sign-in-inbox', { isFullHeight: true });
});

test('Opening a sign-in link', async ({ page, t, launchApp, capture }) => {
  const verifyRoute = new Promise<Route>(
    (resolve) => void page.route('**/auth/verify', resolve, { times: 1 }),
  );
  const url = `/sign-in?token=${await createSignInToken(generateEmail())}`;
  await launchApp({ url });
  await expect(page.getByText(t('account.verifying.title'))).toBeVisible();
  await capture('sign-in-verifying');

  await (await verifyRoute).abort();
  await expect(page.getByText(t('account.verifyFailed.title'))).toBeVisible();
  await capture('sign-in-verify-failed');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('account.confirm.title'))).toBeVisible();
  await capture('sign-in-confirm', { isFullHeight: true });

  await loadPage(page, url);
  await expect(page.getByText(t('account.expired.title'))).toBeVisible();
  await capture('sign-in-expired');
});

test('The account', async ({ page, context, t, launchApp, capture }) => {
  const records = buildRecords([BEACHES.carcavelos, BEACHES.guincho, BEACHES.tarifa]);
  const account = await createAccount(records);
  await launchApp({ url: '/account', records, account });
  await expect(page.getByText(t('account.sync.status.synced')).last()).toBeVisible();
  await capture('account');

  await context.setOffline(true);
  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  await expect(page.getByText(t('account.deletion.title'))).toBeVisible();
  await capture('account-delete-confirmation');

  await page
    .getByRole('button', { name: t('account.deletion.action') })
    .last()
    .click();
  await expect(page.getByText(t('account.deletion.failed'))).toBeVisible();
  await capture('account-offline', { isFullHeight: true });

  await account.api.DELETE('/auth/session');
  await context.setOffline(false);
  await expect(page.getByText(t('account.sync.status.signInRequired')).last()).toBeVisible();
  await capture('account-sign-in-required', { isFullHeight: true });

  await loadPage(page, `/sign-in?token=${await createSignInToken(generateEmail())}`);
  await expect(page.getByText(t('account.confirm.switchTitle'))).toBeVisible();
  await capture('sign-in-switch', { isFullHeight: true });
});

test('A guest place and a full account', async ({ page, t, launchApp, capture }) => {
  const { user } = await createAccount(
    buildRecords(Array.from({ length: 50 }, () => BEACHES.tarifa)),
  );
  const url = `/sign-in?token=${await createSignInToken(user.email)}`;
  await launchApp({ url });
  await page.getByRole('button', { name: t('account.confirm.accept') }).click();
  await expect(page.getByRole('button', { name: t('account.sync.review') })).toBeVisible();
  await capture('account-full-banner');

  await page.getByRole('button', { name: t('account.sync.review') }).click();
  await expect(page.getByText(t('account.rejected.group'), { exact: true })).toBeVisible();
  await capture('account-rejected', { isFullHeight: true });

  await loadPage(page, url);
  await expect(page.getByText(t('account.alreadySignedIn.title'))).toBeVisible();
  await capture('sign-in-already');
});
