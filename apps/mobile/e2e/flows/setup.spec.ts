import type { Page } from '@playwright/test';

import type { Records } from '../../src/services/storage/recordStore';
import { expect, test } from '../support/fixtures';

async function readRecords(page: Page): Promise<Records> {
  const text = await page.evaluate(() => localStorage.getItem('sandglass.records'));
  return (JSON.parse(text ?? '') as { state: Records }).state;
}

async function chooseCarcavelos(page: Page) {
  await page.getByRole('button', { name: 'Choose a beach' }).click();
  await page.getByRole('searchbox').fill('carcavelso');
  await expect(page.getByText('Well-known beaches')).toBeHidden();
  await page.getByRole('button', { name: /^Praia de Carcavelos/ }).click();
}

test('a new guest finds Carcavelos, saves it and reads a leave time', async ({
  page,
  launchApp,
}) => {
  await launchApp({ records: {} });
  await chooseCarcavelos(page);
  await expect(page.getByText(/\d good days? this week/)).toBeVisible();
  await page.getByRole('button', { name: 'Save place' }).click();

  await page
    .getByRole('radio', { name: /Good window/ })
    .first()
    .click();
  await expect(page.getByText('Leave at', { exact: true })).toBeVisible();
});

test('acceptance check 1: a guest who adds a second place is asked to sign in', async ({
  page,
  launchApp,
}) => {
  await launchApp({ records: {} });
  await chooseCarcavelos(page);
  await page.getByRole('button', { name: 'Save place' }).click();

  await page.getByRole('button', { name: 'Praia de Carcavelos. Change beach' }).click();
  await page.getByRole('button', { name: 'Add a beach' }).click();

  await expect(page.getByText('Sign in to add more places')).toBeVisible();
  expect((await readRecords(page)).places).toHaveLength(1);
});

test('a town opens the map, where a named pin becomes the place', async ({ page, launchApp }) => {
  await launchApp({ url: '/setup', records: {} });
  await page.getByRole('searchbox').fill('Esposende');
  await page.getByRole('button', { name: /^Esposende Braga/ }).click();
  await page.getByTestId('map').click({ position: { x: 140, y: 220 } });
  await page.getByLabel('Name of this place').fill('Our dune');
  await page.getByRole('button', { name: 'Use this spot' }).click();
  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(page.getByRole('button', { name: 'Our dune. Change beach' })).toBeVisible();
  const [place] = (await readRecords(page)).places;
  expect(place).toMatchObject({ lat: expect.closeTo(41.5, 0), timezone: 'Europe/Lisbon' });
});

test('a dragged thumb stops at the other one, and can be dragged back', async ({
  page,
  launchApp,
}) => {
  await launchApp({ url: '/setup?lat=38.679&lon=-9.336', records: {} });
  const minimumInput = page.getByRole('textbox', { name: 'Minimum temperature' });

  async function dragMinimumTo(x: number) {
    const thumb = page.getByRole('slider', { name: 'Minimum temperature' });
    await expect(thumb).toBeVisible();
    const box = (await thumb.boundingBox())!;
    await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
    await page.mouse.down();
    await page.mouse.move(x, box.y + box.height / 2, { steps: 10 });
    await page.mouse.up();
  }

  await expect(page.getByText(/good days? this week/)).toBeVisible();
  await dragMinimumTo(385);
  await expect(minimumInput).toHaveValue('32');
  await dragMinimumTo(5);
  await expect(minimumInput).toHaveValue('−10');
});

test('an error below the fold scrolls into view on save', async ({ page, launchApp }) => {
  await launchApp({ url: '/setup?lat=38.679&lon=-9.336&maxWaveM=1', records: {} });
  await page.getByRole('button', { name: /^Wave height/ }).click();
  await page.getByRole('textbox', { name: 'Wave height' }).fill('12');
  await page.getByRole('radio', { name: 'Swim' }).scrollIntoViewIfNeeded();

  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(page.getByText('Enter a value from 0 to 10.')).toBeInViewport();
});
