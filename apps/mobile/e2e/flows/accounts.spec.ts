import { setTimeout as delay } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { unwrapResponse } from '../../src/services/api/apiClient';
import type { Records } from '../../src/services/sync/recordWrites';
import { SimulatedPhone } from '../../test/sync/SimulatedPhone';
import { assertTwoPhonesConverge } from '../../test/sync/twoPhoneProperty';
import { createAccount, generateEmail, realServer, waitForEmail } from '../support/accounts';
import { inboxUrl } from '../support/addresses';
import { expect, loadPage, test } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';

async function requestLink(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
}

async function readStoredRecords(page: Page): Promise<Records> {
  const text = await page.evaluate(() => localStorage.getItem('sandglass.records'));
  return (JSON.parse(String(text)) as { state: Records }).state;
}

test('acceptance check 9: signing in on a new install restores 3 places and their routines', async ({
  page,
  launchApp,
}) => {
  const records = buildRecords([BEACHES.carcavelos, BEACHES.guincho, BEACHES.tarifa], {
    stayMin: 95,
  });
  const { user } = await createAccount(records);
  await launchApp({ url: '/sign-in', records: {}, time: null });

  await requestLink(page, user.email);
  await loadPage(page, (await waitForEmail(user.email)).link);

  await expect(page.getByText(`Signed in as ${user.email}`)).toBeVisible();
  const { routines } = await readStoredRecords(page);
  // The server clamps the builder's updatedAt while that date is in the future.
  for (const { updatedAt: _updatedAt, ...routine } of records.routines) {
    expect(routines).toContainEqual(expect.objectContaining(routine));
  }
  await loadPage(page, '/places');
  for (const { name } of records.places) {
    await expect(page.getByText(name).filter({ visible: true })).toHaveCount(1);
  }
});

test('acceptance check 11: in German, the screen and the e-mail are German', async ({
  page,
  launchApp,
}) => {
  const email = generateEmail();
  await launchApp({ url: '/sign-in', settings: { language: 'de' } });

  await page.getByLabel('E-Mail-Adresse').fill(email);
  await page.getByRole('button', { name: 'Anmeldelink senden' }).click();

  await expect(page.getByText('Schau in dein Postfach')).toBeVisible();
  expect((await waitForEmail(email)).subject).toBe('Dein Anmeldelink für Sandglass');
});

test('one tap in the inbox signs in and uploads the guest’s place', async ({
  page,
  context,
  launchApp,
}) => {
  const { user, api } = await createAccount();
  await launchApp({ url: '/sign-in', time: null });
  await requestLink(page, user.email);
  await page.goto(inboxUrl);
  await page.getByText(user.email).first().click();

  const appPagePromise = context.waitForEvent('page');
  await page.frameLocator('iframe').getByRole('link', { name: 'Sign in to Sandglass' }).click();

  await expect((await appPagePromise).getByText(`Signed in as ${user.email}`)).toBeVisible({
    timeout: 60_000,
  });
  expect(await unwrapResponse(api.GET('/places'))).toMatchObject([BEACHES.carcavelos]);
});

test('the development panel’s test login signs in', async ({ page, launchApp }) => {
  await launchApp({ records: {} });

  await page.getByTestId('dev-panel-tab').click();
  await page.getByRole('button', { name: 'Sign in as tester@example.com' }).click();

  await expect(page.getByText('Signed in as tester@example.com')).toBeVisible();
});

test('deleting the account signs out and ends the session', async ({ page, launchApp }) => {
  const account = await createAccount(buildRecords([BEACHES.carcavelos]));
  await launchApp({ url: '/account', account });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Delete your account?')).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).last().click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect((await readStoredRecords(page)).places).toEqual([]);
  expect((await account.api.GET('/places')).response.status).toBe(401);
});

test('two phones converge on the real server through random edits and faults', async () => {
  async function createPhones() {
    const account = await createAccount();
    return [
      new SimulatedPhone(realServer, account),
      new SimulatedPhone(realServer, account),
    ] as const;
  }
  await assertTwoPhonesConverge({ createPhones, advanceClock: () => delay(3) }, 15);
});
