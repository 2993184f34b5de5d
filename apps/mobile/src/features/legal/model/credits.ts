import type { Attribution, Forecast } from '../../../domain/forecast/types';
import type { FileCache } from '../../../platform/adapters';
import {
  getCacheFile,
  readCachedResponse,
  type Coordinates,
} from '../../../services/forecast/responseCache';

export const BUILT_IN_CREDITS = [
  {
    usage: 'beaches',
    name: '© OpenStreetMap contributors',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { usage: 'towns', name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    usage: 'tides',
    name: 'Neaps tide database',
    license: 'NOAA; TICON-4, Kartverket (CC\u00A0BY\u00A04.0)',
    url: 'https://github.com/openwatersio/tide-database',
  },
  {
    usage: 'maps',
    name: 'Google Maps',
    license: '© Google',
    url: 'https://maps.google.com/help/terms_maps/',
  },
  {
    usage: 'countries',
    name: 'Unicode CLDR',
    license: 'Unicode License v3',
    url: 'https://cldr.unicode.org',
  },
  {
    usage: 'font',
    name: 'Pretendard',
    license: 'SIL OFL 1.1',
    url: 'https://github.com/orioncactus/pretendard',
  },
  { usage: 'icons', name: 'Lucide', license: 'ISC', url: 'https://lucide.dev/license' },
] as const;

/** The distinct attributions of the cached forecasts of `places`: the server picks the providers. */
export function listCachedAttributions(
  fileCache: FileCache,
  places: readonly Coordinates[],
): Attribution[] {
  const attributions = places.flatMap(
    (place) =>
      readCachedResponse<Forecast>(fileCache, getCacheFile(place, 'forecast'))?.data.attributions ??
      [],
  );
  return [...new Map(attributions.map((attribution) => [attribution.text, attribution])).values()];
}
