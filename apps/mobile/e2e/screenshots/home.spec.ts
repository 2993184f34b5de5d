import { expect, test } from '../support/screenshotFixtures';

test('Home without a place', async ({ page, t, launchApp, capture }) => {
  await launchApp({ records: {} });
  await expect(page.getByText(t('selection.empty.title'))).toBeVisible();
  await capture('home-empty');
});
