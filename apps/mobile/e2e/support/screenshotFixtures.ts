import path from 'node:path';

import type { Page } from '@playwright/test';

import { test as base } from './fixtures';

export { expect } from '@playwright/test';

export interface ScreenshotOptions {
  /** Imitates the phone's text size setting. */
  fontScale: number;
  safeAreaInsets: { top: number; right: number; bottom: number; left: number };
}

interface CaptureOptions {
  /** Grows the window until the whole scrolling content fits. */
  isFullHeight?: boolean;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../screenshots');
const LAYOUT_DELAY_MS = 500;

/** Scales each text once. As on the phone, large styles and tab labels grow less. */
function scaleTexts(fontScale: number) {
  const texts = document.querySelectorAll<HTMLElement>(':is([dir=auto], input):not([data-scaled])');
  const scalableTexts = [...texts].filter((text) => !text.closest('[data-testid=illustration]'));
  const measurements = scalableTexts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    return { text, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { text, fontSize, lineHeight } of measurements) {
    const largeStyleScale = fontSize >= 40 ? 1.2 : 1.5;
    const maxScale = fontSize > 20 ? largeStyleScale : 2;
    const scale = Math.min(fontScale, fontSize <= 11 ? 1.1 : maxScale);
    text.dataset.scaled = 'true';
    text.style.fontSize = `${fontSize * scale}px`;
    text.style.lineHeight = `${lineHeight * scale}px`;
  }
}

function measureOverflowHeight(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Skia paints a few frames after React commits, however long those frames take. */
async function waitForPaint(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  for (let frame = 0; frame < 3; frame++)
    await page.evaluate(() => new Promise(requestAnimationFrame));
}

async function growViewport(page: Page, viewport: { width: number; height: number }) {
  const height = viewport.height + (await page.evaluate(measureOverflowHeight));
  await page.setViewportSize({ ...viewport, height });
  await waitForPaint(page);
}

export const test = base.extend<
  ScreenshotOptions & { capture: (name: string, options?: CaptureOptions) => Promise<void> }
>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, right: 0, bottom: 34, left: 0 }, { option: true }],

  capture: async ({ page, viewport, fontScale, safeAreaInsets }, provide, testInfo) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(async (name, { isFullHeight = false } = {}) => {
      if (fontScale !== 1) await page.evaluate(scaleTexts, fontScale);
      await waitForPaint(page);
      if (isFullHeight && viewport) await growViewport(page, viewport);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${name}.png`),
        style: '[data-testid=dev-panel-tab], .__expo_fast_refresh { display: none }',
      });
      if (isFullHeight && viewport) await page.setViewportSize(viewport);
    });
  },
});
