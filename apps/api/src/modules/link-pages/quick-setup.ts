import type { z } from 'zod';
import { placeSnapshotSchema } from '../records/place.schema.js';
import { routineFields, type RoutineSnapshot } from '../records/routine.schema.js';

type QuickSetup = Partial<RoutineSnapshot & { name: string }>;

const quickSetupFields = { ...routineFields, name: placeSnapshotSchema.shape.name };

/** Reads `text` as a string, a number or a list, whichever `schema` accepts. */
function parseParameter(schema: z.ZodType, text: string): unknown {
  const candidates = [text, Number(text.replace(',', '.')), text.toUpperCase().split(/\s*,\s*/)];
  return candidates.map((candidate) => schema.safeParse(candidate)).find(({ success }) => success)
    ?.data;
}

/** Returns the valid values of a quick-setup link. The app tells the user about the others. */
export function parseQuickSetup(query: URLSearchParams): QuickSetup {
  const entries = Object.entries(quickSetupFields).map(([key, schema]) => {
    const text = query.get(key)?.trim();
    return [key, text ? parseParameter(schema, text) : undefined] as const;
  });
  const setup: QuickSetup = Object.fromEntries(entries);

  for (const [minKey, maxKey] of [
    ['tempMinC', 'tempMaxC'],
    ['windMinKmh', 'windMaxKmh'],
  ] as const) {
    if ((setup[minKey] ?? -Infinity) > (setup[maxKey] ?? Infinity)) {
      setup[minKey] = undefined;
      setup[maxKey] = undefined;
    }
  }
  return setup;
}
