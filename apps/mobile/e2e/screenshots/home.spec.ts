import type { Page } from '@playwright/test';

import type { ForecastHour } from '../../src/domain/forecast/types';
import { addDays } from '../../src/domain/time/calendar';
import { HOUR_MS, toIsoString } from '../../src/domain/time/instant';
import { getLocalClock, resolveLocalTime, type LocalClock } from '../../src/domain/time/zonedTime';
import { buildTrip, TEST_TIMEZONE } from '../../test/builders';
import { getToday, transformForecast } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

const FAIR_WEATHER = {
  tempC: 23,
  apparentTempC: 24,
  windKmh: 12,
  gustKmh: 19,
  rainPct: 5,
  weatherCode: 0,
  waterTempC: 19,
  waveM: 0.8,
};

/** Fixes the weather of the first two days, so that the pictures do not depend on the date. */
async function overrideWeather(
  page: Page,
  getValues: (clock: LocalClock) => Partial<ForecastHour>,
) {
  await transformForecast(page, (forecast) => ({
    ...forecast,
    hours: forecast.hours.map((hour) => {
      const clock = getLocalClock(hour.time, forecast.timezone);
      if (clock.date > addDays(getToday(), 1)) return hour;
      return { ...hour, ...FAIR_WEATHER, ...getValues(clock) };
    }),
  }));
}

test('Home without a place', async ({ page, t, launchApp, capture }) => {
  await launchApp({ records: {} });
  await expect(page.getByText(t('selection.empty.title'))).toBeVisible();
  await capture('home-empty');
});

test('Home with a window', async ({ page, t, launchApp, capture }) => {
  await overrideWeather(page, ({ hour }) => ({
    tempC: hour < 11 ? 16 : 23,
    windKmh: hour < 15 ? 12 : 28,
  }));
  await launchApp({ time: '09:05', records: buildRecords([BEACHES.carcavelos, BEACHES.guincho]) });
  await expect(page.getByText(t('home.plan.perfect'))).toBeVisible();
  await capture('home-ok');
  await page.getByRole('slider').click();
  await capture('home-ok-full', { isFullHeight: true });
  await page.getByText(BEACHES.carcavelos.name).click();
  await expect(page.getByText(t('selection.switcher.add'))).toBeVisible();
  await capture('home-switcher');
});

test('Home with a shorter window and cautions', async ({ page, t, launchApp, capture }) => {
  await overrideWeather(page, ({ hour }) => ({
    weatherCode: 2,
    windKmh: hour === 13 ? 14 : 31,
    waveM: 2.4,
    uvIndex: null,
  }));
  await launchApp({ time: '10:40', records: buildRecords([BEACHES.biarritz], { maxUvIndex: 6 }) });
  await expect(page.getByText(t('weather.planStatus.partial'))).toBeVisible();
  await capture('home-partial', { isFullHeight: true });
});

test('Home without a window, then offline', async ({ page, context, t, launchApp, capture }) => {
  const issuedAt = toIsoString(resolveLocalTime(getToday(), '22:15', TEST_TIMEZONE));
  await overrideWeather(page, ({ hour }) => ({
    tempC: 19,
    windKmh: 28 + (hour % 6) * 2,
    gustKmh: 45,
    issuedAt,
  }));
  await launchApp({ time: '22:40', records: buildRecords([BEACHES.guincho]) });
  await expect(page.getByRole('heading', { name: t('weather.planStatus.none') })).toBeVisible();
  await capture('home-none');
  await context.setOffline(true);
  await expect(page.getByText(t('weather.data.offline'))).toBeVisible();
  await capture('home-offline', { isFullHeight: true });
});

test('Home in a thunderstorm, with stale data', async ({ page, t, launchApp, capture }) => {
  const issuedAt = toIsoString(resolveLocalTime(getToday(), '08:05', TEST_TIMEZONE) - 7 * HOUR_MS);
  await overrideWeather(page, () => ({ weatherCode: 95, rainPct: 90, windKmh: 44, issuedAt }));
  await launchApp();
  await expect(page.getByText(t('weather.data.stale'))).toBeVisible();
  await capture('home-storm');
});

test('Home at a lake', async ({ page, t, launchApp, capture }) => {
  await overrideWeather(page, () => ({ waterTempC: null, waveM: null, wavePeriodS: null }));
  await launchApp({ records: buildRecords([BEACHES.wannsee]) });
  await expect(page.getByText(t('weather.tide.inland'))).toBeVisible();
  await capture('home-inland', { isFullHeight: true });
});

test('Home on a trip date beyond the forecast', async ({ page, t, launchApp, capture }) => {
  const records = buildRecords([BEACHES.carcavelos]);
  const [startDate, endDate] = [addDays(getToday(), 20), addDays(getToday(), 23)];
  const trips = records.places.map(({ id }) => buildTrip({ placeId: id, startDate, endDate }));
  await launchApp({ records: { ...records, trips }, selection: { date: startDate } });
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(page.getByText(t('home.noData.title'))).toBeVisible();
  await capture('home-trip', { isFullHeight: true });
});

test('Home loading, then failing', async ({ page, t, launchApp, capture }) => {
  await page.route(/\/forecast\?lat/, () => undefined);
  await launchApp();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('home-loading');
  await page.route(/\/forecast\?lat/, (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
  await expect(page.getByText(t('weather.missing.unavailable.title'))).toBeVisible();
  await capture('home-error', { isFullHeight: true });
});
