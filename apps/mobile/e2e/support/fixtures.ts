import { test as base, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { Forecast } from '../../src/domain/forecast/types';
import { getLocalDate, resolveLocalTime } from '../../src/domain/time/zonedTime';
import type { Language } from '../../src/i18n/languages';
import { translations } from '../../src/i18n/translations';
import type { Records } from '../../src/services/storage/recordStore';
import type { Selection } from '../../src/services/storage/selectionStore';
import type { Settings } from '../../src/services/storage/settingsStore';
import { TEST_TIMEZONE } from '../../test/builders';
import { createAccount, type TestAccount } from './accounts';
import { BEACHES, buildRecords } from './places';

export { expect } from '@playwright/test';

export interface AppOptions {
  language: Language;
  theme: Settings['theme'];
}

export interface LaunchOptions {
  url?: string;
  /** Default: Carcavelos with the default routine. */
  records?: Partial<Records>;
  settings?: Partial<Settings>;
  selection?: Partial<Selection>;
  /** Signs in to a new account on the real server that holds `records`. */
  isSignedIn?: boolean;
  /** Signs in to this account instead. */
  account?: TestAccount;
  /** The browser's clock, as today's time in Lisbon. Default: 08:05. Null keeps the real time. */
  time?: string | null;
}

export function getToday(): string {
  return getLocalDate(Date.now(), TEST_TIMEZONE);
}

/** Writes each store unless it exists, so that a reload keeps what the app has saved. */
async function seedStores(page: Page, states: Record<string, object>) {
  await page.addInitScript((entries) => {
    for (const [name, state] of entries) {
      const key = `sandglass.${name}`;
      if (!localStorage.getItem(key))
        localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
    }
  }, Object.entries(states));
}

/** Writes the stand-in keychain on the first load only, so that a sign-out survives a reload. */
async function seedSession(page: Page, { user, sessionToken }: TestAccount) {
  await page.addInitScript(
    (session) => {
      if (!localStorage.getItem('sandglass.records'))
        localStorage.setItem('sandglass.session', session);
    },
    JSON.stringify({ userId: user.id, sessionToken }),
  );
}

/** Loads `url` as a cold start, and waits until the app's code runs. */
export async function loadPage(page: Page, url: string) {
  await page.goto(url);
  await page.getByTestId('dev-panel-tab').waitFor({ timeout: 90_000 });
}

/** Rewrites the real API's forecast on its way to the page. */
export async function transformForecast(page: Page, transform: (forecast: Forecast) => Forecast) {
  await page.route(/\/forecast\?(lat|placeId)=/, async (route) => {
    if (route.request().isNavigationRequest()) return route.fallback();
    const response = await route.fetch();
    await route.fulfill({ response, json: transform((await response.json()) as Forecast) });
  });
}

export const test = base.extend<
  AppOptions & { t: TFunction; launchApp: (options?: LaunchOptions) => Promise<void> }
>({
  language: ['en', { option: true }],
  theme: ['day', { option: true }],

  t: async ({ language }, provide) => {
    const resources = { [language]: { translation: translations[language] } };
    const interpolation = { escapeValue: false };
    await provide(await createInstance().init({ lng: language, resources, interpolation }));
  },

  launchApp: async ({ page, language, theme }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // With the dev servers, saving a file would otherwise reload the page mid-test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await provide(async ({ url = '/', time = '08:05', ...options } = {}) => {
      if (time) await page.clock.setSystemTime(resolveLocalTime(getToday(), time, TEST_TIMEZONE));
      const records = options.records ?? buildRecords([BEACHES.carcavelos]);
      const account = options.isSignedIn ? await createAccount(records) : options.account;
      if (account) await seedSession(page, account);
      await seedStores(page, {
        settings: { language, theme, units: 'metric', welcomeSeen: true, ...options.settings },
        selection: options.selection ?? {},
        records: { ...records, owner: account?.user ?? null, syncedAtMs: account ? 0 : null },
      });
      await loadPage(page, url);
    });
    base.expect(pageErrors).toEqual([]);
  },
});
