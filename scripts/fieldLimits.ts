const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'exclusiveMaximum',
] as const;

type ScalarLimits = Partial<Record<(typeof LIMIT_KEYWORDS)[number], number>>;

type Limits = ScalarLimits & { items?: Limits };

export interface JsonSchema extends ScalarLimits {
  $ref?: string;
  type?: string;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

type SchemasByName = Record<string, JsonSchema>;

function isEmpty(value: object): boolean {
  return Object.keys(value).length === 0;
}

/** Returns the schema that `schema` refers to or makes nullable, if there is exactly one. */
function findWrappedSchema(schema: JsonSchema, schemas: SchemasByName): JsonSchema | undefined {
  if (schema.$ref) return schemas[schema.$ref.replace('#/components/schemas/', '')];
  const variants = schema.anyOf?.filter((variant) => variant.type !== 'null');
  return variants?.length === 1 ? variants[0] : undefined;
}

function getLimits(schema: JsonSchema, schemas: SchemasByName): Limits {
  const wrappedSchema = findWrappedSchema(schema, schemas);
  const limits = wrappedSchema ? getLimits(wrappedSchema, schemas) : {};
  for (const keyword of LIMIT_KEYWORDS) {
    if (typeof schema[keyword] === 'number') limits[keyword] = schema[keyword];
  }
  const itemLimits = schema.items ? getLimits(schema.items, schemas) : {};
  return isEmpty(itemLimits) ? limits : { ...limits, items: itemLimits };
}

function mapNonEmptyValues<Input, Output extends object>(
  record: Record<string, Input>,
  mapValue: (value: Input) => Output,
): Record<string, Output> {
  const entries = Object.entries(record).map(([key, value]) => [key, mapValue(value)] as const);
  return Object.fromEntries(entries.filter(([, value]) => !isEmpty(value)));
}

/** Collects the limits of `schemas` by schema and field name, omitting those that have none. */
export function collectFieldLimits(schemas: SchemasByName) {
  return mapNonEmptyValues(schemas, ({ properties = {} }) =>
    mapNonEmptyValues(properties, (field) => getLimits(field, schemas)),
  );
}
