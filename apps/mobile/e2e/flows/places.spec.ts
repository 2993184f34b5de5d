import { unwrapResponse } from '../../src/services/api/apiClient';
import { createAccount, type TestAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { dragBy } from '../support/gestures';
import { BEACHES, buildRecords } from '../support/places';

const { carcavelos, guincho, tarifa } = BEACHES;

async function listStoredNames({ api }: TestAccount): Promise<string[]> {
  const places = await unwrapResponse(api.GET('/places'));
  return places.sort((a, b) => a.order - b.order).map(({ name }) => name);
}

test('dragging a place by its handle reorders the account’s places', async ({
  page,
  launchApp,
}) => {
  const records = buildRecords([carcavelos, guincho, tarifa]);
  const account = await createAccount(records);
  await launchApp({ url: '/places', account, records });
  await dragBy(page, page.getByTestId('drag-handle').first(), { x: 0, y: 230 });
  await expect
    .poll(() => listStoredNames(account))
    .toEqual([guincho.name, tarifa.name, carcavelos.name]);
});

test('swiping a place deletes it after confirmation', async ({ page, launchApp }) => {
  const records = buildRecords([carcavelos, guincho]);
  const account = await createAccount(records);
  await launchApp({ url: '/places', account, records });
  await dragBy(page, page.getByText(guincho.name), { x: -120, y: 0 });
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => listStoredNames(account)).toEqual([carcavelos.name]);
});
