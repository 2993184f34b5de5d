import { expect, type Page } from '@playwright/test';

export const WIND_GRID_URL = /\/wind-grid\?/;

export async function waitForMapTiles(page: Page) {
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeAttached();
  await expect(page.locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
}
