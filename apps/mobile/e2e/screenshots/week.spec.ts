import { BEACHES, buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

test('Week across time zones, then offline', async ({ page, context, t, launchApp, capture }) => {
  const records = buildRecords(Object.values(BEACHES));
  await launchApp({ url: '/week', time: '15:05', isSignedIn: true, records });
  await expect(page.getByText(t('week.best.title'))).toBeVisible();
  await capture('week');
  await context.setOffline(true);
  await capture('week-offline', { isFullHeight: true });
});

test('Week without a window', async ({ page, t, launchApp, capture }) => {
  const records = buildRecords([BEACHES.guincho], { tempMinC: 44, tempMaxC: 45 });
  await launchApp({ url: '/week', records });
  await expect(page.getByText(t('week.none.title'))).toBeVisible();
  await capture('week-none');
});

test('Week loading, then offline', async ({ page, context, t, launchApp, capture }) => {
  await page.route(/\/forecast\?lat/, () => undefined);
  await launchApp({ url: '/week', records: buildRecords([BEACHES.carcavelos, BEACHES.guincho]) });
  await expect(page.getByRole('heading', { name: t('selection.switcher.week') })).toBeVisible();
  await capture('week-loading');
  await context.setOffline(true);
  await expect(page.getByText(t('week.missing', { count: 2 }))).toBeVisible();
  await capture('week-missing');
});
