import { z } from 'zod';

import { placeSchema, type Place } from '../../../domain/records/place';
import {
  DEFAULT_ROUTINE,
  routineSettingsSchema,
  type RoutineSettings,
} from '../../../domain/records/routine';
import { localDateSchema } from '../../../domain/records/validation';
import type { LocalDate } from '../../../domain/time/calendar';
import { parseNumber } from '../../../domain/units/parseNumber';

export const MAX_BEACH_SOURCE_ID_LENGTH = 200;

const placeFields = {
  name: placeSchema.shape.name,
  lat: placeSchema.shape.lat,
  lon: placeSchema.shape.lon,
  // The server rejects a UTC offset such as "+01:00", which some engines accept as a zone.
  timezone: placeSchema.shape.timezone.regex(/^[A-Za-z]/),
  beachSourceId: z
    .string()
    .max(MAX_BEACH_SOURCE_ID_LENGTH)
    .refine((id) => !id.includes('\0')),
  countryCode: z.string().regex(/^[A-Z]{2}$/),
};

type RouteParams = Partial<Record<string, string | string[]>>;
type FieldValues<Fields extends z.ZodRawShape> = Partial<z.infer<z.ZodObject<Fields>>>;

export type SetupPlace = Partial<Pick<Place, 'name' | 'lat' | 'lon' | 'timezone'>> & {
  beachSourceId?: string | null;
  countryCode?: string | null;
};

export interface SetupRequest {
  place: SetupPlace;
  /** The default routine with the link's valid values. */
  routine: RoutineSettings;
  date: LocalDate | null;
  hasRoutineValues: boolean;
  hasInvalidValues: boolean;
}

/** The parameters of `/setup` that pre-fill Place setup, as in a quick-setup link. */
export function buildSetupParams(
  place: SetupPlace,
  routine: Partial<RoutineSettings> = {},
  date: LocalDate | null = null,
): Record<string, string> {
  const values: Record<string, string | number | string[] | null | undefined> = {
    ...routine,
    ...place,
    date,
  };
  const names = Object.keys({ ...placeFields, ...routineSettingsSchema.shape, date });
  return Object.fromEntries(
    names.flatMap((name) => {
      const value = values[name] ?? null;
      return value === null ? [] : [[name, String(value)]];
    }),
  );
}

/** Reads `text` as a string, a number or a list, whichever `schema` accepts. */
function parseParam(schema: z.core.$ZodType, text: string): unknown {
  const candidates = [
    text,
    parseNumber(text) ?? NaN,
    [...new Set(text.toUpperCase().split(/\s*,\s*/))],
  ];
  const results = candidates.map((candidate) => z.safeParse(schema, candidate));
  return results.find(({ success }) => success)?.data;
}

function parseFields<Fields extends z.ZodRawShape>(fields: Fields, params: RouteParams) {
  const entries = Object.entries(fields).flatMap(([name, schema]) => {
    const text = [params[name]].flat()[0]?.trim();
    return text ? [[name, parseParam(schema, text)] as const] : [];
  });
  const validEntries = entries.filter(([, value]) => value !== undefined);
  return {
    values: Object.fromEntries(validEntries) as FieldValues<Fields>,
    hasInvalidValues: validEntries.length < entries.length,
  };
}

const RANGE_FIELDS = [
  ['tempMinC', 'tempMaxC'],
  ['windMinKmh', 'windMaxKmh'],
] as const;

/** Completes `values` to a valid routine. A pair of values that contradict each other is dropped. */
function completeRoutine(values: Partial<RoutineSettings>) {
  const routine = { ...DEFAULT_ROUTINE, ...values };
  let hasConflict = false;
  for (const [minName, maxName] of RANGE_FIELDS) {
    if (routine[minName] <= routine[maxName]) continue;
    const defaultWidth = DEFAULT_ROUTINE[maxName] - DEFAULT_ROUTINE[minName];
    const { minValue, maxValue } = routineSettingsSchema.shape[minName];
    if (values[maxName] === undefined) {
      routine[maxName] = Math.min(routine[minName] + defaultWidth, maxValue ?? Infinity);
    } else if (values[minName] === undefined) {
      routine[minName] = Math.max(routine[maxName] - defaultWidth, minValue ?? -Infinity);
    } else {
      routine[minName] = DEFAULT_ROUTINE[minName];
      routine[maxName] = DEFAULT_ROUTINE[maxName];
      hasConflict = true;
    }
  }
  // The only remaining rule between fields is that the home time follows the leave time.
  if (routineSettingsSchema.safeParse(routine).success) return { routine, hasConflict };
  return {
    routine: { ...routine, earliestLeaveTime: null, latestHomeTime: null },
    hasConflict: true,
  };
}

/** Keeps each valid parameter of `/setup`, and reports whether any was invalid. */
export function parseSetupParams(params: RouteParams): SetupRequest {
  const placeResult = parseFields({ ...placeFields, date: localDateSchema }, params);
  const routineResult = parseFields(routineSettingsSchema.shape, params);
  const { date = null, ...place } = placeResult.values;
  const { routine, hasConflict } = completeRoutine(routineResult.values);
  const hasOneCoordinate = (place.lat === undefined) !== (place.lon === undefined);
  return {
    place,
    routine,
    date,
    hasRoutineValues: Object.keys(routineResult.values).length > 0,
    hasInvalidValues:
      placeResult.hasInvalidValues ||
      routineResult.hasInvalidValues ||
      hasConflict ||
      hasOneCoordinate,
  };
}
