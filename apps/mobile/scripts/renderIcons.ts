// Renders assets/*.png from the SVG files in assets/source, with the Chromium on PATH.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

import { dayColors } from '../src/theme/colors';
import { illustrationColors } from '../src/theme/sceneColors';

interface Layer {
  source: 'background' | 'hourglass' | 'silhouette';
  /** The value of `currentColor`. */
  color?: string;
  scale?: number;
}

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const WHITE = illustrationColors.canvas;
/** Keeps the hourglass inside the circle that every Android launcher mask preserves. */
const ADAPTIVE_SCALE = 0.66;

const IMAGES: Record<string, { sizePx: number; layers: Layer[] }> = {
  icon: { sizePx: 1024, layers: [{ source: 'background' }, { source: 'hourglass', scale: 1.04 }] },
  'icon-dark': { sizePx: 1024, layers: [{ source: 'hourglass', scale: 1.04 }] },
  'adaptive-background': { sizePx: 512, layers: [{ source: 'background' }] },
  'adaptive-foreground': { sizePx: 512, layers: [{ source: 'hourglass', scale: ADAPTIVE_SCALE }] },
  'adaptive-monochrome': { sizePx: 512, layers: [{ source: 'silhouette', scale: ADAPTIVE_SCALE }] },
  'notification-icon': { sizePx: 96, layers: [{ source: 'silhouette', scale: 1.27 }] },
  splash: { sizePx: 768, layers: [{ source: 'hourglass', color: dayColors.primary }] },
  'splash-dark': { sizePx: 768, layers: [{ source: 'hourglass' }] },
};

function renderLayer({ source, color = WHITE, scale = 1 }: Layer): string {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'source', `${source}.svg`), 'utf8');
  return `<div style="position: fixed; inset: 0; color: ${color}; scale: ${scale}">${svg}</div>`;
}

async function renderIcons() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  const page = await browser.newPage();
  for (const [name, { sizePx, layers }] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(layers.map(renderLayer).join(''));
    const outputPath = path.join(ASSET_DIRECTORY, `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
