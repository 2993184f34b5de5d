import { pointOnFeature } from '@turf/point-on-feature';
import { z } from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
  type Coordinates,
} from '../../../common/schemas/coordinates.schema.js';

const COORDINATE_DECIMAL_COUNT = 5;

/** Converters from spreadsheets write coordinates as text. */
const coordinate = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+(\.\d+)?$/)
    .transform(Number),
]);
const position = z.tuple(
  [coordinate.pipe(longitudeSchema), coordinate.pipe(latitudeSchema)],
  coordinate,
);
const line = position.array().min(2);
const ring = line.min(4).refine((positions) => String(positions[0]) === String(positions.at(-1)));
const polygon = ring.array().min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('MultiPoint'), coordinates: position.array().min(1) }),
  z.object({ type: z.literal('LineString'), coordinates: line }),
  z.object({ type: z.literal('MultiLineString'), coordinates: line.array().min(1) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: polygon.array().min(1) }),
]);

/**
 * A point on the geometry, or `undefined` if the geometry is invalid. The centroid would not do:
 * that of a crescent-shaped beach lies in the sea.
 */
export function findFeaturePosition(geometry: unknown): Coordinates | undefined {
  const { data } = geometrySchema.safeParse(geometry);
  if (!data) return undefined;
  const [lon, lat] = position.parse(pointOnFeature(data).geometry.coordinates);
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}
