import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import { apiUrl, ports, previewUrl, usesDevServers } from './e2e/support/addresses';
import type { AppOptions } from './e2e/support/fixtures';
import type { ScreenshotOptions } from './e2e/support/screenshotFixtures';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sandglass';
const databaseUrl = new URL('/sandglass_e2e', process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);

const SCREENSHOT_VARIANTS = {
  day: {},
  night: { theme: 'night' },
  'german-320': {
    language: 'de',
    viewport: { width: 320, height: 640 },
    safeAreaInsets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  'large-text': { fontScale: 2 },
  landscape: {
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  tablet: {
    theme: 'night',
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
} as const;

const servers: PlaywrightTestConfig['webServer'] = [
  {
    command: 'npm run dev --prefix ../api',
    url: `${apiUrl}/ready`,
    timeout: 180_000,
    env: {
      DATABASE_URL: databaseUrl.href,
      PORT: String(ports.api),
      INBOX_WEB_PORT: String(ports.inbox),
      INBOX_SMTP_PORT: String(ports.smtp),
      SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
      PUBLIC_URL: apiUrl,
      APP_URL: `${previewUrl}/`,
      SIGN_IN_URL: `${previewUrl}/sign-in`,
    },
  },
  {
    command: `npm run preview:export && sirv dev/dist --single --quiet --port ${ports.preview}`,
    url: previewUrl,
    timeout: 600_000,
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  },
];

export default defineConfig<AppOptions & ScreenshotOptions>({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'line',
  webServer: usesDevServers ? [] : servers,
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'bench', testDir: 'e2e/bench' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name,
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
});
