import type { WindGrid } from '../../src/domain/forecast/types';
import { addDays } from '../../src/domain/time/calendar';
import { HOUR_MS, toEpochMs, toIsoString } from '../../src/domain/time/instant';
import { getToday } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';
import { waitForMapTiles, WIND_GRID_URL } from '../support/wind';

test('Wind map', async ({ page, context, t, launchApp, capture }) => {
  await launchApp({ url: '/wind', time: null });
  await page.getByRole('slider').click({ position: { x: 150, y: 20 } });
  await waitForMapTiles(page);
  const { width, height } = page.viewportSize()!;
  await page.mouse.click(width * 0.68, height * 0.42);
  await expect(page.getByTestId('wind-callout')).toBeVisible();
  await capture('wind');
  await context.setOffline(true);
  await expect(page.getByText(t('weather.data.offline'))).toBeVisible();
  await capture('wind-offline');
});

test('Wind map with a later selection, in another zone', async ({ page, launchApp, capture }) => {
  await launchApp({
    url: '/wind',
    time: null,
    records: buildRecords([BEACHES.bondi]),
    selection: { date: addDays(getToday(), 5) },
    settings: { units: 'imperial' },
  });
  await expect(page.getByRole('slider')).toBeVisible();
  await waitForMapTiles(page);
  await capture('wind-later-selection');
});

test('Wind map whose hours have passed', async ({ page, t, launchApp, capture }) => {
  const moveBack = (time: string) => toIsoString(toEpochMs(time) - 60 * HOUR_MS);
  await page.route(WIND_GRID_URL, async (route) => {
    const response = await route.fetch();
    const grid = (await response.json()) as WindGrid;
    const times = grid.times.map(moveBack);
    await route.fulfill({
      response,
      json: { ...grid, times, issuedAt: times[0], refreshFailed: true },
    });
  });
  await launchApp({ url: '/wind', time: null });
  await expect(page.getByText(t('wind.lastSavedHour'))).toBeVisible();
  await waitForMapTiles(page);
  await capture('wind-stale');
});

test('Wind map without data', async ({ page, context, t, launchApp, capture }) => {
  await page.route(WIND_GRID_URL, () => undefined);
  await launchApp({ url: '/wind' });
  await waitForMapTiles(page);
  await capture('wind-loading');
  await page.route(WIND_GRID_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('wind.missing.unavailable.title'))).toBeVisible();
  await capture('wind-error');
  await context.setOffline(true);
  await expect(page.getByText(t('wind.missing.offline.title'))).toBeVisible();
  await capture('wind-offline-no-cache');
});

test('Wind map and Forecast without a place', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/wind', records: {} });
  await expect(page.getByText(t('wind.title'))).toBeVisible();
  await capture('wind-empty');
  await page.getByRole('tab', { name: t('common.tabs.forecast') }).click();
  await capture('forecast-empty');
});
