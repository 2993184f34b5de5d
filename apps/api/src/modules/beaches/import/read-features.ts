import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { ImportError } from './import-error.js';

const EXPORT_HINT = 'Export the data as GeoJSON.';

/** Formats that OpenStreetMap tools also produce, recognized by their first bytes. */
const WRONG_FORMATS: [signature: RegExp, cause: string][] = [
  [/^\s*$/, 'The file is empty.'],
  [/^(\xff\xfe|\xfe\xff)/, 'The file is UTF-16. Save it as UTF-8.'],
  [/^(PK|.\x8b|BZh)/, 'The file is a compressed archive. Extract it first.'],
  [/OSMHeader/, `The file is OSM PBF, not GeoJSON. ${EXPORT_HINT}`],
  [/^\W*<[?!a-z]/i, `The file is XML (OSM, GPX, KML) or HTML, not GeoJSON. ${EXPORT_HINT}`],
];

const geoJsonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) }),
  z.looseObject({ type: z.literal('Feature') }),
]);
const overpassJsonSchema = z.object({ elements: z.array(z.unknown()) });

function parseJson(content: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(content));
  } catch (error) {
    const firstBytes = content.toString('latin1', 0, 64);
    const [, cause] = WRONG_FORMATS.find(([signature]) => signature.test(firstBytes)) ?? [];
    const detail = (error as Error).message.replace(/\s+/g, ' ');
    throw new ImportError(cause ?? `The file is not one JSON document in UTF-8: ${detail}`);
  }
}

/** The features of a GeoJSON file, not yet validated. */
export async function readFeatures(filePath: string): Promise<unknown[]> {
  const content = await readFile(filePath).catch((error: Error) => {
    throw new ImportError(`Cannot read the file: ${error.message}`);
  });
  const json = parseJson(content);
  const { data } = geoJsonSchema.safeParse(json);
  if (data) return data.type === 'Feature' ? [data] : data.features;
  throw new ImportError(
    overpassJsonSchema.safeParse(json).success
      ? `The file is raw Overpass JSON, not GeoJSON. ${EXPORT_HINT}`
      : 'The file is JSON, but not a GeoJSON FeatureCollection with a "features" array.',
  );
}
