import dayjs from 'dayjs';

import { addDays } from '../../src/domain/time/calendar';
import { unwrapResponse } from '../../src/services/api/apiClient';
import { createAccount } from '../support/accounts';
import { expect, getToday, test } from '../support/fixtures';
import { BEACHES, buildRecords } from '../support/places';

for (const timezoneId of ['Pacific/Kiritimati', 'America/Los_Angeles']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a trip keeps its calendar dates from the form to the server and Home', async ({
      page,
      launchApp,
    }) => {
      const records = buildRecords([BEACHES.carcavelos]);
      const account = await createAccount(records);
      // The calendar opens on tomorrow's month.
      const startDate = dayjs(addDays(getToday(), 1)).add(1, 'month').format('YYYY-MM-15');
      await launchApp({ url: '/trips', account, records });

      await page.getByRole('button', { name: 'Add a trip' }).click();
      await page.getByRole('button', { name: 'First day' }).click();
      await page.getByRole('button', { name: 'Next month' }).click();
      await page.getByTestId(`calendar-${startDate}`).click();
      await page.getByRole('button', { name: 'Save trip' }).click();
      await expect
        .poll(() => unwrapResponse(account.api.GET('/trips')))
        .toMatchObject([{ startDate, endDate: addDays(startDate, 6) }]);

      await page.getByRole('button', { name: '7 days' }).click();
      await expect(page.getByRole('radio', { checked: true, name: / 15 / })).toBeVisible();
    });
  });
}
