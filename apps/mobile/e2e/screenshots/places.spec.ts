import { dragBy } from '../support/gestures';
import { BEACHES, buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

test('Places of a signed-in user', async ({ page, t, launchApp, capture }) => {
  const records = buildRecords(Object.values(BEACHES));
  await launchApp({ url: '/places', isSignedIn: true, records });
  await expect(
    page.getByRole('button', { name: t('places.options', BEACHES.guincho) }),
  ).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('places');

  await dragBy(page, page.getByText(BEACHES.carcavelos.name).last(), { x: -110, y: 0 });
  await capture('places-swipe');
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await capture('places-delete');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByRole('button', { name: t('places.options', BEACHES.guincho) }).click();
  await capture('places-options');
  await page.getByRole('button', { name: t('places.rename.action') }).click();
  await page.getByRole('textbox').fill(' ');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('places.rename.error.required'))).toBeVisible();
  await capture('places-rename');
});

test('Places of a guest, loading and offline', async ({ page, context, t, launchApp, capture }) => {
  await page.route(/\/forecast\?lat/, () => undefined);
  await launchApp({ url: '/places' });
  await expect(page.getByText(t('account.card.title'))).toBeVisible();
  await capture('places-guest-loading');
  await context.setOffline(true);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('places-guest-offline');
});

test('Places without a place', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/places', records: {} });
  await expect(page.getByRole('heading', { name: t('places.title') })).toBeVisible();
  await capture('places-empty');
});
