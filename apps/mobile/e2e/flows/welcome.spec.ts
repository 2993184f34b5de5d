import { expect, test } from '../support/fixtures';
import { buildRecords } from '../support/places';

const FIRST_LAUNCH = { records: buildRecords([]), settings: { welcomeSeen: false } };

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a new person swipes and taps through the story to Place setup', async ({
    page,
    t,
    launchApp,
  }) => {
    await launchApp(FIRST_LAUNCH);
    await page.getByRole('heading', { name: t('welcome.leaveTime.title') }).hover();
    await page.mouse.down();
    await page.mouse.move(20, 600, { steps: 4 });
    await page.mouse.up();
    await expect(page.getByRole('heading', { name: t('welcome.routine.title') })).toBeInViewport();

    await page.getByRole('button', { name: t('welcome.next') }).click();
    await page.getByRole('button', { name: t('welcome.next') }).click();
    await page.getByRole('button', { name: t('selection.empty.choose') }).click();
    await expect(page).toHaveURL(/\/setup/);
  });
});

test('a quick-setup link opened on first launch survives the story', async ({
  page,
  t,
  launchApp,
}) => {
  await launchApp({ ...FIRST_LAUNCH, url: '/setup?name=Guincho&lat=38.7325&lon=-9.4728' });
  await page.getByRole('button', { name: t('welcome.skip') }).click();
  await page.getByRole('button', { name: t('setup.save') }).click();
  await expect(
    page.getByRole('button', { name: t('selection.switcher.open', { name: 'Guincho' }) }),
  ).toBeVisible();
});
