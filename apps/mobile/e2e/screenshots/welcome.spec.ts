import { PANEL_IDS } from '../../src/features/welcome/model/panels';
import { buildRecords } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';

/** Software WebGL takes this long to draw the story's canvases for the first time. */
const FIRST_DRAW_DELAY_MS = 3000;

test('The welcome story', async ({ page, t, launchApp, capture }) => {
  await launchApp({ records: buildRecords([]), settings: { welcomeSeen: false } });
  await page.waitForTimeout(FIRST_DRAW_DELAY_MS);
  for (const [index, panelId] of PANEL_IDS.entries()) {
    if (index > 0) await page.getByRole('button', { name: t('welcome.next') }).click();
    await expect(page.getByRole('heading', { name: t(`welcome.${panelId}.title`) })).toBeVisible();
    await capture(`welcome-${index + 1}`);
  }
});
