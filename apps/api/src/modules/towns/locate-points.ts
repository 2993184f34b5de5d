import { getTimezone } from 'countries-and-timezones';
import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../common/database/database.js';
import { measureDistanceKm } from '../../common/geo/measure-distance.js';
import { findTimezone } from '../../common/geo/find-timezone.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { selectNearestRows } from '../../common/search/search-columns.js';
import type { PointDescription, Town } from './towns.schemas.js';
import { towns } from './towns.table.js';

const CANDIDATE_COUNT = 8;
const MAX_LOCALITY_DISTANCE_KM = 50;

type Candidate = Pick<Town, 'name' | 'countryCode' | 'lat' | 'lon'>;
export type PointLocation = Omit<PointDescription, 'name'>;

/** The time zone's countries exclude a nearer town that lies across a border. */
function chooseLocation(point: Coordinates, candidates: Candidate[]): PointLocation {
  const timezone = findTimezone(point);
  const countryCodes: string[] = getTimezone(timezone)?.countries ?? [];
  const [nearest] = candidates
    .filter((town) => countryCodes.length === 0 || countryCodes.includes(town.countryCode))
    .map((town) => ({ town, distanceKm: measureDistanceKm(point, town) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_LOCALITY_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return {
    locality: nearest?.town.name ?? null,
    countryCode: nearest?.town.countryCode ?? countryCodes[0] ?? null,
    timezone,
  };
}

/** The towns around each of `points`, in the same order. */
async function findCandidates(
  connection: Database | Transaction,
  points: Coordinates[],
): Promise<Candidate[][]> {
  const latitudes = sql.param(points.map(({ lat }) => lat));
  const longitudes = sql.param(points.map(({ lon }) => lon));
  const point = { lat: sql`points.lat`, lon: sql`points.lon` };
  const { rows } = await connection.execute<{ candidates: Candidate[] | null }>(sql`
    select (
      select json_agg(json_build_object(
        'name', name, 'countryCode', country_code, 'lat', lat, 'lon', lon
      ))
      from ${selectNearestRows(towns, point, CANDIDATE_COUNT)} as nearest
    ) as candidates
    from unnest(${latitudes}::float8[], ${longitudes}::float8[])
      with ordinality as points(lat, lon, ordinal)
    order by ordinal`);
  return rows.map(({ candidates }) => candidates ?? []);
}

export async function locatePoint(database: Database, point: Coordinates): Promise<PointLocation> {
  const [candidates = []] = await findCandidates(database, [point]);
  return chooseLocation(point, candidates);
}

/** Adds the locality, country and time zone to each of `points`, with one query. */
export async function locatePoints<Point extends Coordinates>(
  transaction: Transaction,
  points: Point[],
): Promise<(Point & PointLocation)[]> {
  const candidatesByPoint = await findCandidates(transaction, points);
  return points.map((point, index) => ({
    ...point,
    ...chooseLocation(point, candidatesByPoint[index] ?? []),
  }));
}
