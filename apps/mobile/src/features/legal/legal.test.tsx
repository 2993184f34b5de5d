import { screen } from 'expo-router/testing-library';

import { buildForecast } from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { NO_RECORDS, renderApp, restartApp } from '../../../test/renderApp';
import { LANGUAGES } from '../../i18n/languages';
import { translations } from '../../i18n/translations';

function createOfflineAdapters() {
  const adapters = createTestAdapters();
  adapters.connectivity.setOnline(false);
  return adapters;
}

it.each(LANGUAGES)('shows the privacy page offline in %s', async (language) => {
  const adapters = createOfflineAdapters();
  await renderApp({ url: '/legal/privacy', settings: { language }, adapters });
  expect(screen.getByText(translations[language].legal.sections.rights.body)).toBeOnTheScreen();
});

it.each(['privacy', 'terms'])('names the configured operator on the %s page', async (pageId) => {
  await renderApp({ url: `/legal/${pageId}` });
  expect(screen.getByText(/Example Ltd (is responsible|provides)/)).toBeOnTheScreen();
});

it('says that a good window does not make a beach safe', async () => {
  await renderApp({ url: '/legal/safety' });
  expect(screen.getByText(/It never means that a beach is safe/)).toBeOnTheScreen();
});

it('credits each source of the cached forecasts once, offline', async () => {
  const adapters = createTestAdapters();
  const attribution = { text: 'Weather by Example', url: 'https://weather.example.com/' };
  adapters.server.handlers['GET /forecast'] = () =>
    buildForecast({ attributions: [attribution, attribution] });
  const app = await renderApp({ adapters });
  adapters.connectivity.setOnline(false);
  await restartApp(app, '/legal/credits');
  expect(screen.getAllByRole('link', { name: /Weather by Example/ })).toHaveLength(1);
});

it('credits the built-in data before any forecast has loaded', async () => {
  await renderApp({ url: '/legal/credits', records: NO_RECORDS });
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  expect(screen.getByText('Sources appear here once a forecast has loaded.')).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown page', async () => {
  await renderApp({ url: '/legal/constructor' });
  expect(screen.getByText(translations.en.errorScreens.notFound.title)).toBeOnTheScreen();
});
