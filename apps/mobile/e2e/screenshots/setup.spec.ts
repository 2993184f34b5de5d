import type { Page } from '@playwright/test';

import { buildSetupParams } from '../../src/features/setup/model/setupParams';
import { BEACHES, buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

const SEARCH_REQUEST = /\/beaches\?/;
const CARCAVELOS = /^Praia de Carcavelos/;

function buildLink(...args: Parameters<typeof buildSetupParams>): string {
  return `/setup?${new URLSearchParams(buildSetupParams(...args))}`;
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

test('Beach search', async ({ page, context, t, launchApp, capture }) => {
  await launchApp({ url: '/setup', records: {} });
  await expect(page.getByText(t('setup.search.wellKnown'))).toBeVisible();
  await capture('setup-search-suggestions');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await getButton(page, t('setup.search.useLocation')).click();
  await expect(page.getByText(t('setup.location.denied'))).toBeVisible();
  await capture('setup-search-location-denied');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 38.72, longitude: -9.14 });
  await getButton(page, t('setup.search.useLocation')).click();
  await expect(page.getByText(t('setup.search.nearby'))).toBeVisible();
  await capture('setup-search-nearby');

  await page.getByRole('searchbox').fill('carcavelos');
  await expect(page.getByText(t('setup.search.towns'))).toBeVisible();
  await capture('setup-search-results');

  await page.getByRole('searchbox').fill('qqqzzz');
  await expect(page.getByText(t('setup.search.empty.title'))).toBeVisible();
  await capture('setup-search-empty');
});

test('Beach search problems', async ({ page, context, t, launchApp, capture }) => {
  await page.route(SEARCH_REQUEST, () => undefined);
  await launchApp({ url: '/setup', records: {} });
  await expect(page.getByText(t('common.loading'))).toBeVisible();
  await capture('setup-search-loading');

  await page.route(SEARCH_REQUEST, (route) => route.abort());
  await page.getByRole('searchbox').fill('guincho');
  await expect(page.getByText(t('setup.search.unavailable.title'))).toBeVisible();
  await capture('setup-search-error');

  await context.setOffline(true);
  await expect(page.getByText(t('setup.search.offline.title'))).toBeVisible();
  await capture('setup-search-offline');
});

test('Map picker', async ({ page, context, t, launchApp, capture }) => {
  await launchApp({ url: '/setup-map?lat=38.679&lon=-9.336', records: {} });
  await expect(page.getByLabel(t('setup.map.name'))).toHaveValue(/Carcavelos/);
  await expect(page.locator('img.leaflet-tile-loaded').first()).toBeVisible();
  await expect(page.locator('img.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
  await capture('setup-map');

  await context.setOffline(true);
  await page.getByTestId('map').click({ position: { x: 60, y: 60 } });
  await expect(page.getByText(t('setup.point.offline'))).toBeVisible();
  await capture('setup-map-offline');
});

test('Routine step', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/setup', records: {} });
  await getButton(page, CARCAVELOS).click();
  await page.getByRole('radio', { name: t('routine.presets.family') }).click();
  await expect(page.getByText(t('routine.preview.loading'))).toBeHidden();
  await capture('setup-routine');

  const stayRow = getButton(page, new RegExp(t('routine.field.stayMin')));
  // On a tablet the row starts expanded.
  if ((await stayRow.getAttribute('aria-expanded')) === 'false') await stayRow.click();
  await page.getByRole('textbox', { name: t('routine.field.stayMin') }).fill('240');
  await page.getByRole('textbox', { name: t('routine.field.tempMinC') }).fill('35');
  await getButton(page, t('setup.save')).click();
  await expect(page.getByText(t('routine.error.minAboveMax'))).toBeInViewport();
  await capture('setup-routine-error', { isFullHeight: true });
});

test('Quick-setup link', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: buildLink(BEACHES.wannsee, { tempMinC: 99, stayMin: 90 }), records: {} });
  await expect(page.getByText(t('weather.tide.inland'))).toBeVisible();
  await capture('setup-link-inland', { isFullHeight: true });
});

test('Guest limit', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: buildLink(BEACHES.guincho) });
  await expect(page.getByText(t('account.card.title'))).toBeVisible();
  await capture('setup-guest-limit');

  await page.getByText(t('setup.limit.replaceHint')).click();
  await getButton(page, t('setup.save')).click();
  await expect(page.getByText(t('setup.replace.title', BEACHES.carcavelos))).toBeVisible();
  await capture('setup-replace');
});

test('Account limit', async ({ page, t, launchApp, capture }) => {
  const records = buildRecords(Array.from({ length: 50 }, () => BEACHES.carcavelos));
  await launchApp({ url: '/setup', records, isSignedIn: true });
  await expect(page.getByText(t('setup.limit.full.message'))).toBeVisible();
  await capture('setup-account-limit');
});

test('Routine editor with personal limits', async ({ page, t, launchApp, capture }) => {
  const records = buildRecords([BEACHES.tarifa], {
    latestHomeTime: '19:00',
    maxGustKmh: 55.56,
    windDirections: ['SW', 'W', 'NW'],
  });
  const url = `/routine?placeId=${records.places[0]?.id}`;
  await launchApp({ url, records, settings: { windUnit: 'knots' } });
  await page.getByRole('radio', { name: t('routine.presets.kite') }).click();
  await getButton(page, new RegExp(t('routine.field.maxGustKmh'))).click();
  await getButton(page, new RegExp(t('weather.factor.windDirection'))).click();
  await capture('routine-limits', { isFullHeight: true });
});

test('Routine editor without its place', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/routine?placeId=deleted' });
  await expect(page.getByText(t('routine.missing.title'))).toBeVisible();
  await capture('routine-missing');
});
