import { addDays } from '../../src/domain/time/calendar';
import { getToday } from '../support/fixtures';
import { BEACHES } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';
import { createPlanRoute } from '../support/sharedPlans';

const SHARED_PLAN_URL = /\/shared-plans\//;
const WIDE_ROUTINE = { tempMinC: 5, windMaxKmh: 45, maxRainPct: 100 };

test('The share sheet', async ({ page, t, launchApp, capture }) => {
  await launchApp();
  await page.getByRole('button', { name: t('sharing.share.button') }).click();
  await expect(page.getByTestId('shared-url')).toBeVisible();
  await capture('share-sheet');
});

test('A shared plan', async ({ page, t, launchApp, capture }) => {
  const routine = { ...WIDE_ROUTINE, earliestLeaveTime: '10:00', maxUvIndex: 11, maxWaveM: 4.5 };
  await launchApp({ url: await createPlanRoute(BEACHES.guincho, addDays(getToday(), 1), routine) });
  await expect(page.getByText(t('sharing.limits'))).toBeVisible();
  await capture('shared-plan');
  await capture('shared-plan-full', { isFullHeight: true });
});

test('A shared plan whose date has passed', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: await createPlanRoute(BEACHES.biarritz, addDays(getToday(), -3)) });
  await expect(page.getByText(t('sharing.routine'))).toBeVisible();
  await capture('shared-plan-passed');
});

test('A shared plan loading, then offline', async ({ page, context, t, launchApp, capture }) => {
  await page.route(SHARED_PLAN_URL, () => undefined);
  await launchApp({ url: `/plan/${crypto.randomUUID()}` });
  await expect(page.getByRole('heading', { name: t('sharing.title') })).toBeVisible();
  await capture('shared-plan-loading');
  await context.setOffline(true);
  await expect(page.getByText(t('sharing.problem.offline.message'))).toBeVisible();
  await capture('shared-plan-offline');
});

test('An unknown link, then an expired one', async ({ page, t, launchApp, capture }) => {
  await launchApp({ url: '/plan/truncated' });
  await expect(page.getByText(t('sharing.problem.unknown.title'))).toBeVisible();
  await capture('shared-plan-unknown');
  await page.route(SHARED_PLAN_URL, (route) => route.fulfill({ status: 410, json: {} }));
  await page.reload();
  await expect(page.getByText(t('sharing.problem.expired.title'))).toBeVisible();
  await capture('shared-plan-expired');
});
