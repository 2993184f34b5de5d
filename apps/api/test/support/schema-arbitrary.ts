import fc from 'fast-check';

export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  pattern?: string;
  nullable?: boolean;
  enum?: unknown[];
  allOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

export interface ArbitraryContext {
  components: Record<string, JsonSchema>;
  /** Values by field name that pass the checks a JSON schema cannot express. */
  knownValues: Record<string, unknown[]>;
}

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'", '"', '\r\n', '<b>', '__proto__'],
  ...['NaN', '1e999', '-0', '0000-01-01', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z'],
  'x'.repeat(3000),
];

/** Values that no schema promises to accept. */
const invalidValues: fc.Arbitrary<unknown> = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS),
  fc.constantFrom(null, -1, 0.5, 2 ** 31, 1e308, 5e-324),
  fc.jsonValue({ maxDepth: 2 }),
);

const createInstants = (minYear: string, maxYear: string) =>
  fc.date({
    min: new Date(`${minYear}-01-01T00:00:00Z`),
    max: new Date(`${maxYear}-01-20T00:00:00Z`),
    noInvalidDate: true,
  });
const instants = fc
  .oneof({ arbitrary: createInstants('2027', '2027'), weight: 6 }, createInstants('0000', '9999'))
  .map((date) => date.toISOString());

function createStrings({ format, pattern, minLength, maxLength }: JsonSchema) {
  if (format === 'uuid') return fc.uuid();
  if (format === 'date-time') return instants;
  if (format === 'date') return instants.map((instant) => instant.slice(0, 10));
  if (pattern && !format) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.string({ minLength, maxLength, unit: 'binary' }),
  );
}

function createValidValues(schema: JsonSchema, context: ArbitraryContext): fc.Arbitrary<unknown> {
  const { minimum: min, maximum: max } = schema;
  const alternatives = schema.anyOf ?? schema.allOf;
  if (alternatives) return fc.oneof(...alternatives.map((item) => createValues(item, context)));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case 'string':
      return createStrings(schema);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(createValues(schema.items ?? {}, context), { minLength: 1, maxLength: 2 });
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([name, fieldSchema]) => [name, createValues(fieldSchema, context, name)] as const,
      );
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    default:
      throw new Error(`Unsupported schema: ${JSON.stringify(schema)}`);
  }
}

/** Mostly valid values, so that requests reach the handlers, with a few invalid ones at any depth. */
export function createValues(
  schema: JsonSchema,
  context: ArbitraryContext,
  fieldName = '',
): fc.Arbitrary<unknown> {
  if (schema.$ref) {
    const component = context.components[schema.$ref.replace('#/components/schemas/', '')];
    return createValues(component ?? {}, context, fieldName);
  }
  const validValues = createValidValues(schema, context);
  const knownValues = context.knownValues[fieldName];
  return fc.oneof(
    { arbitrary: knownValues ? fc.constantFrom(...knownValues) : validValues, weight: 25 },
    { arbitrary: validValues, weight: 4 },
    { arbitrary: fc.constant(null), weight: schema.nullable ? 10 : 0 },
    { arbitrary: invalidValues, weight: 1 },
  );
}
