import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Unlike `z.coerce.number()`, leaves a blank or repeated parameter invalid instead of 0. */
function parseQueryNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value.replace(',', '.')) : value;
}

/** `?lat=&lon=`. Use `.extend()` for more parameters and `.partial()` to make them optional. */
export const coordinatesQuerySchema = z.object({
  lat: z.preprocess(parseQueryNumber, latitudeSchema),
  lon: z.preprocess(parseQueryNumber, longitudeSchema),
});

export type Coordinates = z.infer<typeof coordinatesQuerySchema>;
