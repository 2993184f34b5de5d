import { addDays } from '../../src/domain/time/calendar';
import { HOUR_MS, toIsoString } from '../../src/domain/time/instant';
import { buildTrip } from '../../test/builders';
import { getToday, transformForecast } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

const FORECAST_URL = /\/forecast\?lat=/;

test('Forecast', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/forecast' });
  const bestHour = page.getByRole('button', { name: t('forecast.table.bestHour') }).first();
  await expect(bestHour).toBeVisible();
  await capture('forecast');
  await capture('forecast-full', { isFullHeight: true });
  await bestHour.click();
  await capture('forecast-hour');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('forecast.source.button'), exact: true }).click();
  await capture('forecast-source');
  await page.getByRole('button', { name: t('common.close') }).click();
  // A tablet shows all the hours from the start.
  const showAll = page.getByText(t('forecast.table.showAll', { total: 48 }));
  if (await showAll.isVisible()) await showAll.click();
  await capture('forecast-48-hours', { isFullHeight: true });
});

test('Forecast that is stale and incomplete', async ({ page, context, t, launchApp, capture }) => {
  await transformForecast(page, (forecast) => ({
    ...forecast,
    refreshFailed: true,
    tideSource: { ...forecast.tideSource, confidence: 'low', stationsDisagree: true },
    hours: forecast.hours.slice(0, 120).map((hour) => ({
      ...hour,
      issuedAt: toIsoString(Date.now() - 30 * HOUR_MS),
      windKmh: hour.windKmh + 15,
      rainPct: null,
      waterTempC: null,
    })),
  }));
  const routine = { tidePref: 'rising', windMinKmh: 30, windMaxKmh: 55, maxUvIndex: 7 } as const;
  await launchApp({ url: '/forecast', records: buildRecords([BEACHES.tarifa], routine) });
  await expect(page.getByText(t('weather.data.stale'))).toBeVisible();
  await capture('forecast-stale', { isFullHeight: true });
  await page
    .getByRole('button', { name: t('forecast.column.swim') })
    .first()
    .click();
  await capture('forecast-hour-unsuitable');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('forecast.source.button'), exact: true }).click();
  await capture('forecast-source-low-confidence');
  await page.getByRole('button', { name: t('common.close') }).click();
  await context.setOffline(true);
  await capture('forecast-offline');
});

test('Forecast for a trip date beyond it', async ({ page, t, launchApp, capture }) => {
  const records = buildRecords([BEACHES.carcavelos]);
  const date = addDays(getToday(), 20);
  const trips = [buildTrip({ placeId: records.places[0]!.id, startDate: date, endDate: date })];
  await launchApp({ url: '/forecast', records: { ...records, trips }, selection: { date } });
  await expect(page.getByText(t('forecast.uncovered.openPlan'))).toBeVisible();
  await capture('forecast-trip-date');
});

test('Forecast without data', async ({ page, context, t, launchApp, capture }) => {
  await page.route(FORECAST_URL, () => undefined);
  await launchApp({ url: '/forecast' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('forecast-loading');
  await page.route(FORECAST_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('weather.missing.unavailable.title'))).toBeVisible();
  await capture('forecast-error');
  await context.setOffline(true);
  await expect(page.getByText(t('weather.missing.offline.title'))).toBeVisible();
  await capture('forecast-offline-no-cache');
});
