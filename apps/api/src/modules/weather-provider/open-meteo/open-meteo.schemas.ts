import { z } from 'zod';

const MAX_UNIX_SECONDS = 2 ** 32;

export const WIND_VARIABLES = ['wind_speed_10m', 'wind_gusts_10m', 'wind_direction_10m'] as const;

/** Up to ten variables cost one call of the provider's quota. */
export const WEATHER_VARIABLES = [
  ...WIND_VARIABLES,
  'temperature_2m',
  'apparent_temperature',
  'precipitation_probability',
  'weather_code',
  'uv_index',
] as const;

export const MARINE_VARIABLES = [
  'wave_height',
  'wave_period',
  'sea_surface_temperature',
  'sea_level_height_msl',
] as const;

export type Variable = (typeof WEATHER_VARIABLES | typeof MARINE_VARIABLES)[number];

const hourlySchema = z
  .object({ time: z.array(z.int().min(0).max(MAX_UNIX_SECONDS)) })
  .catchall(z.array(z.number().nullable()))
  .refine(
    (hourly) => Object.values(hourly).every((series) => series.length === hourly.time.length),
    'Every series must have one value for each time',
  );

const locationSchema = z.object({ hourly: hourlySchema });

/** One coordinate is answered with an object, several with an array. */
export const locationsSchema = z.union([
  z.array(locationSchema),
  locationSchema.transform((location) => [location]),
]);

export type Hourly = z.infer<typeof hourlySchema>;
