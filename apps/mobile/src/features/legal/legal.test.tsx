import { screen } from 'expo-router/testing-library';

import { buildForecast, buildPlace } from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { NO_RECORDS, renderApp } from '../../../test/renderApp';
import { LANGUAGES } from '../../i18n/languages';
import { translations } from '../../i18n/translations';
import { getCacheFile, writeCachedResponse } from '../../services/forecast/responseCache';

const SECOND_PLACE_ID = '7c1d8b63-4a1f-4e64-8b62-1a7a4d2e3f58';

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
  const adapters = createOfflineAdapters();
  const attributions = [{ text: 'Weather by Example', url: 'https://weather.example.com/' }];
  const places = [buildPlace(), buildPlace({ id: SECOND_PLACE_ID, lat: 38.73 })];
  for (const place of places) {
    const cacheFile = getCacheFile(place, 'forecast');
    writeCachedResponse(adapters.fileCache, cacheFile, buildForecast({ attributions }));
  }
  await renderApp({ url: '/legal/credits', records: { places }, adapters });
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
