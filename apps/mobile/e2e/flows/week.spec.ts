import { expect, test } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';

test('the last of 50 places opens its plan from the week overview', async ({ page, launchApp }) => {
  const beaches = Array.from({ length: 50 }, (_, index) => ({
    name: `Beach ${index + 1}`,
    lat: BEACHES.carcavelos.lat + index / 100_000,
  }));
  await launchApp({ url: '/week', isSignedIn: true, records: buildRecords(beaches) });
  await page.getByText('Best of the week').hover();

  const lastCell = page.getByRole('button', { name: /^Beach 50, / }).last();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastCell).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100] });
  await lastCell.click();

  await expect(page.getByRole('button', { name: 'Beach 50. Change beach' })).toBeVisible();
  await expect(page.getByRole('radio').last()).toBeChecked();
});
