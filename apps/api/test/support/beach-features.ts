import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Database } from '../../src/common/database/database.js';
import { importBeaches } from '../../src/modules/beaches/import/import-beaches.js';
import { parseFeature } from '../../src/modules/beaches/import/parse-feature.js';

interface FeatureOptions {
  id?: string;
  lat?: number;
  lon?: number;
  tags?: Record<string, unknown>;
  geometry?: unknown;
}

/** A feature as overpass turbo exports it, by default a point near Sines, Portugal. */
export function createBeachFeature(
  name: string | undefined,
  { id, lat = 37.95, lon = -8.87, tags, geometry }: FeatureOptions = {},
) {
  return {
    type: 'Feature',
    id,
    properties: { natural: 'beach', name, ...tags },
    geometry: geometry === undefined ? { type: 'Point', coordinates: [lon, lat] } : geometry,
  };
}

export function formatCollection(features: unknown[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function importFeatures(database: Database, features: unknown[]) {
  return importBeaches(database, features.map(parseFeature));
}

/** Writes a file that is deleted when the current test ends, and returns its path. */
export async function writeTemporaryFile(content: string | Buffer): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'sandglass-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'beaches.geojson');
  await writeFile(filePath, content);
  return filePath;
}
