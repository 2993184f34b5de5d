import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { readBeachFile } from '../../../src/modules/beaches/import/import-command.js';
import {
  createBeachFeature,
  formatCollection,
  writeTemporaryFile,
} from '../../support/beach-features.js';

const feature = createBeachFeature('São Torpes');
const collection = formatCollection([feature]);
const projectedFeature = createBeachFeature('São Torpes', { lon: -987_000, lat: 4_570_000 });

it.each([
  ['a collection', collection],
  ['a byte order mark', `\ufeff${collection}`],
  ['a single feature', JSON.stringify(feature)],
])('reads a file with %s', async (_description, content) => {
  const [parsedFeature] = await readBeachFile(await writeTemporaryFile(content));
  expect(parsedFeature?.beach?.name).toBe('São Torpes');
});

it.each([
  ['an empty file', '', /is empty/],
  ['OSM XML', '<?xml version="1.0"?><osm/>', /is XML/],
  ['OSM PBF', '\0\0\0\r\n\tOSMHeader', /is OSM PBF/],
  ['gzip', gzipSync(collection), /compressed archive/],
  ['UTF-16', Buffer.from(`\ufeff${collection}`, 'utf16le'), /is UTF-16/],
  ['Latin-1', Buffer.from(collection, 'latin1'), /not valid for encoding utf-8/],
  ['truncated JSON', collection.slice(0, -9), /not one JSON document/],
  ['raw Overpass JSON', '{"elements":[]}', /raw Overpass JSON/],
  ['other JSON', '[1]', /not a GeoJSON FeatureCollection/],
  ['projected coordinates', formatCollection([projectedFeature]), /WGS 84/],
])('names the cause for %s', async (_description, content, expectedMessage) => {
  await expect(readBeachFile(await writeTemporaryFile(content))).rejects.toThrow(expectedMessage);
});

it('names a file that does not exist', async () => {
  await expect(readBeachFile('missing.geojson')).rejects.toThrow(/no such file.*missing\.geojson/);
});
