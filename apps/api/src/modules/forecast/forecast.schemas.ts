import { z } from 'zod';
import { attributionSchema } from '../../common/schemas/attribution.schema.js';
import { confidenceSchema } from '../../common/schemas/confidence.schema.js';
import { coordinatesQuerySchema } from '../../common/schemas/coordinates.schema.js';
import { idSchema } from '../records/record-fields.schema.js';
import { tidePointSchema, tideSourceSchema } from '../tides/tides.schemas.js';

export const forecastQuerySchema = coordinatesQuerySchema
  .partial()
  .extend({ placeId: idSchema.optional() });

const forecastHourSchema = z
  .object({
    time: z.iso.datetime().describe('The start of the hour that the values describe.'),
    tempC: z.number(),
    apparentTempC: z.number().nullable(),
    windKmh: z.number(),
    gustKmh: z.number().nullable(),
    windDirDeg: z.number().describe('Where the wind comes from.'),
    rainPct: z.number().nullable(),
    weatherCode: z.number().nullable().describe('WMO code.'),
    uvIndex: z.number().nullable(),
    waveM: z.number().nullable(),
    wavePeriodS: z.number().nullable(),
    waterTempC: z.number().nullable(),
    source: z.string(),
    issuedAt: z.iso.datetime().describe('When the server fetched the weather.'),
    confidence: confidenceSchema,
  })
  .meta({ id: 'ForecastHour' });

export const forecastSchema = z
  .object({
    timezone: z.string(),
    hours: z.array(forecastHourSchema).describe('An hour without temperature or wind is omitted.'),
    tidePoints: z.array(tidePointSchema),
    tideSource: tideSourceSchema,
    attributions: z.array(attributionSchema),
    simulated: z.boolean(),
    refreshFailed: z.boolean().describe('The provider failed, so this is the cached forecast.'),
  })
  .meta({ id: 'Forecast' });

export type ForecastQuery = z.infer<typeof forecastQuerySchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
