import { addDays } from '../../src/domain/time/calendar';
import { buildTrip } from '../../test/builders';
import { getToday } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

/** The first and last day of each place's trip, counted from today. */
const DAY_OFFSETS = [
  [-1, 9],
  [4, 6],
  [34, 47],
  [-60, -53],
] as const;

test('Trips of a guest', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/trips' });
  await expect(page.getByText(t('trips.signIn.title'))).toBeVisible();
  await capture('trips-guest');
});

test('A first trip', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/trips', isSignedIn: true });
  await expect(page.getByText(t('trips.empty.title'))).toBeVisible();
  await capture('trips-empty');
  await page.getByRole('button', { name: t('trips.add') }).click();
  await capture('trip-new');
  await page.getByRole('button', { name: t('trips.form.endDate') }).click();
  await capture('trip-calendar');
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('radio').first().click();
  await expect(page.getByText(t('trips.form.error.endBeforeStart'))).toBeVisible();
  await capture('trip-invalid', { isFullHeight: true });
});

test('Current, upcoming and past trips', async ({ page, t, launchApp, capture }) => {
  const records = buildRecords([
    BEACHES.tarifa,
    BEACHES.guincho,
    BEACHES.biarritz,
    BEACHES.wannsee,
  ]);
  const trips = records.places.map(({ id }, index) => {
    const [startDate, endDate] = (DAY_OFFSETS[index] ?? []).map((days) =>
      addDays(getToday(), days),
    );
    return buildTrip({ id: crypto.randomUUID(), placeId: id, startDate, endDate });
  });
  await launchApp({ url: '/trips', isSignedIn: true, records: { ...records, trips } });
  await expect(page.getByText(t('trips.phase.current'))).toBeVisible();
  await expect(page.getByText(t('common.loading'))).toHaveCount(0);
  await capture('trips', { isFullHeight: true });
  await page.getByRole('button', { name: t('trips.editNamed', BEACHES.biarritz) }).click();
  await capture('trip-edit');
});
