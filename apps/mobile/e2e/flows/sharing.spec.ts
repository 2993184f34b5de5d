import { unwrapResponse } from '../../src/services/api/apiClient';
import { addDays } from '../../src/domain/time/calendar';
import { createAccount } from '../support/accounts';
import { expect, getToday, test } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';
import { createPlanRoute } from '../support/sharedPlans';

const MARKUP_NAME = '<script>"&';

test('acceptance check 10: saving a shared plan adds a place with the same routine', async ({
  page,
  launchApp,
}) => {
  const routine = { tidePref: 'nearLow' as const, tempMinC: 21, stayMin: 90, maxUvIndex: 6 };
  const url = await createPlanRoute(BEACHES.guincho, addDays(getToday(), 1), routine);
  const records = buildRecords([BEACHES.carcavelos]);
  const account = await createAccount(records);
  await launchApp({ url, account, records });

  await page.getByRole('button', { name: 'Save as my place' }).click();
  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(page.getByRole('button', { name: 'Praia do Guincho. Change beach' })).toBeVisible();
  await expect
    .poll(() => unwrapResponse(account.api.GET('/routines')))
    .toContainEqual(expect.objectContaining(routine));
  expect(await unwrapResponse(account.api.GET('/places'))).toMatchObject([
    BEACHES.carcavelos,
    BEACHES.guincho,
  ]);
});

test('a name with markup stays text from the share sheet to the preview', async ({
  page,
  launchApp,
}) => {
  await launchApp({ records: buildRecords([{ ...BEACHES.guincho, name: MARKUP_NAME }]) });
  await page.getByRole('button', { name: 'Share this plan' }).click();
  await expect(page.getByText(`My beach plan: ${MARKUP_NAME},`)).toBeVisible();
  const sharedUrl = await page.getByTestId('shared-url').innerText();

  await page.goto(sharedUrl);
  await expect(page.getByRole('heading', { name: MARKUP_NAME })).toBeVisible();

  await page.goto(new URL(sharedUrl).pathname);
  await expect(page.getByRole('heading', { name: MARKUP_NAME })).toBeVisible();
});
