import { z } from 'zod';
import { attributionSchema } from '../../common/schemas/attribution.schema.js';

const seriesSchema = z.array(z.number().nullable()).describe('One value for each of `times`.');

const windGridPointSchema = z
  .object({
    lat: z.number(),
    lon: z.number(),
    windKmh: seriesSchema,
    gustKmh: seriesSchema,
    windDirDeg: seriesSchema,
  })
  .meta({ id: 'WindGridPoint' });

export const windGridSchema = z
  .object({
    times: z.array(z.iso.datetime()).describe('Hourly, from the hour of `issuedAt`.'),
    latitudes: z.array(z.number()).describe('Ascending.'),
    longitudes: z.array(z.number()).describe('Ascending.'),
    points: z.array(windGridPointSchema).describe('Row-major: by latitude, then by longitude.'),
    source: z.string(),
    issuedAt: z.iso.datetime(),
    attributions: z.array(attributionSchema),
    simulated: z.boolean(),
    refreshFailed: z.boolean().describe('The provider failed, so this is the cached grid.'),
  })
  .meta({ id: 'WindGrid' });

export type WindGrid = z.infer<typeof windGridSchema>;
