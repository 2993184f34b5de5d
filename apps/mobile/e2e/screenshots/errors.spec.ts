import { BEACHES, buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

test('an unknown link', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/unknown/path' });
  await expect(page.getByText(t('errorScreens.notFound.title'))).toBeVisible();
  await capture('not-found');
});

test('a rendering error', async ({ page, t, launchApp, capture }) => {
  // No form can save this time zone, and the first date computed in it throws.
  await launchApp({ records: buildRecords([{ ...BEACHES.carcavelos, timezone: 'Invalid/Zone' }]) });
  await expect(page.getByText(t('errorScreens.crash.title'))).toBeVisible();
  await capture('error');
});
