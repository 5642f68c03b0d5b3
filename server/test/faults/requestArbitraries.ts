import fc from 'fast-check';
import {createOpenApiDocument} from '../../scripts/openApiDocument.js';
import type {Route} from '../../src/api/route.js';

type Schema = {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: string[];
  const?: unknown;
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
};
type Parameter = {name: string; in: string; required?: boolean; schema: Schema};
type Operation = {
  parameters?: Parameter[];
  requestBody?: {content: Record<string, {schema: Schema}>};
};

/** Values that take a request past its lookups, by field name, or by collection name for a path's `{id}`. */
export type KnownValues = Record<string, string>;

const document: {
  paths: Record<string, Record<string, Operation>>;
  components: {schemas: Record<string, Schema>};
} = JSON.parse(JSON.stringify(createOpenApiDocument()));

const invalidValue = fc.constantFrom<unknown>(
  ...[undefined, null, true, [], [[]], [null], {}, {toString: 1}],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'", '"', 'a\r\nb'],
  ...['__proto__', '٣', '9'.repeat(19), '9'.repeat(40), 'é'.repeat(1000)],
  ...['0000-01-01', '2027-02-30', '2027-01-01T24:00:00Z'],
);
const date = fc.constantFrom('1900-01-01', '2028-02-29', '2999-12-31');
const timestamp = fc.oneof(
  fc.constant(null).map(() => new Date().toISOString()),
  fc.constantFrom(
    '1900-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.999999999-23:59',
  ),
);
const cursor = fc
  .tuple(
    fc.oneof(timestamp, timestamp, invalidValue),
    fc.oneof(fc.uuid(), fc.constant('9'.repeat(18)), invalidValue),
  )
  .map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Mostly valid, so that one bad field meets a handler rather than an earlier refusal. */
function createValue(
  schema: Schema,
  name: string,
  knownValues: KnownValues,
): fc.Arbitrary<unknown> {
  return fc.oneof(
    {weight: 9, arbitrary: createValidValue(schema, name, knownValues)},
    {weight: 1, arbitrary: invalidValue},
  );
}

function createValidValue(
  schema: Schema,
  name: string,
  knownValues: KnownValues,
): fc.Arbitrary<unknown> {
  const {$ref, items, properties, minItems = 0} = schema;
  const referencedSchema =
    document.components.schemas[$ref?.split('/')[3] ?? ''];
  if (referencedSchema) {
    return createValidValue(referencedSchema, name, knownValues);
  }
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return fc.oneof(
      ...variants.map(variant => createValidValue(variant, name, knownValues)),
    );
  }
  if ('const' in schema || schema.type === 'null') {
    return fc.constant(schema.const ?? null);
  }
  if (schema.type === 'boolean') {
    return fc.boolean();
  }
  if (properties) {
    return createObject(properties, schema.required, knownValues);
  }
  if (items) {
    return fc.array(createValue(items, name, knownValues), {
      minLength: minItems,
      maxLength: minItems + 1,
    });
  }
  if (schema.type?.includes('string')) {
    const knownValue = knownValues[name];
    const text = name === 'cursor' ? cursor : createText(schema);
    return knownValue
      ? fc.oneof({weight: 4, arbitrary: fc.constant(knownValue)}, text)
      : text;
  }
  return fc.constantFrom(1, schema.minimum ?? 0, schema.maximum ?? 2 ** 53 - 1);
}

function createText(schema: Schema): fc.Arbitrary<string> {
  const {format = '', pattern, minLength, maxLength = 50} = schema;
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  const formattedText = {date, 'date-time': timestamp, uuid: fc.uuid()}[format];
  if (formattedText) {
    return formattedText;
  }
  return pattern
    ? fc.stringMatching(new RegExp(pattern))
    : fc.oneof(
        fc.string({unit: 'binary', minLength, maxLength}),
        // Unicode normalization expands this character to 18.
        fc.constant('\ufdfa'.repeat(maxLength)),
      );
}

function createObject(
  properties: Record<string, Schema>,
  requiredKeys: string[] | undefined,
  knownValues: KnownValues,
) {
  const fields = Object.entries(properties).map(
    ([name, schema]) => [name, createValue(schema, name, knownValues)] as const,
  );
  return fc.record(Object.fromEntries(fields), {
    requiredKeys: requiredKeys ?? [],
  });
}

function formatText(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

function createUrl(
  route: Route,
  operation: Operation,
  knownValues: KnownValues,
) {
  const createParameters = (location: string, values: KnownValues) => {
    const parameters = (operation.parameters ?? []).filter(
      parameter => parameter.in === location,
    );
    return createObject(
      Object.fromEntries(parameters.map(({name, schema}) => [name, schema])),
      parameters.filter(({required}) => required).map(({name}) => name),
      values,
    );
  };
  const id = knownValues[route.path.split('/')[1] ?? ''] ?? '';

  return fc
    .tuple(
      createParameters('path', {...knownValues, id}),
      createParameters('query', knownValues),
    )
    .map(([pathValues, queryValues]) => {
      // Buffer replaces a lone surrogate, on which encodeURIComponent throws.
      const path = route.path.replaceAll(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(
          Buffer.from(formatText(pathValues[name])).toString(),
        ),
      );
      const query = Object.entries(queryValues).flatMap(([name, value]) =>
        [value]
          .flat()
          .map((item): [string, string] => [name, formatText(item)]),
      );
      return `${path}?${new URLSearchParams(query)}`;
    });
}

/** `sampleFile` with a few bytes replaced, removed or added. */
function createDamagedFile(sampleFile: Buffer) {
  return fc
    .tuple(
      fc.nat(sampleFile.length),
      fc.nat(8),
      fc.uint8Array({maxLength: 4}),
      invalidValue,
    )
    .map(([offset, removedCount, bytes, value]) =>
      Buffer.concat([
        sampleFile.subarray(0, offset),
        removedCount % 2 === 0 ? bytes : Buffer.from(formatText(value)),
        sampleFile.subarray(offset + removedCount),
      ]),
    );
}

/** Generates requests from the route's OpenAPI description. A route with a raw body needs a sample file. */
export function createRequestArbitrary(
  route: Route,
  knownValues: KnownValues,
  sampleFilesByType: Record<string, Buffer>,
) {
  const operation = document.paths[route.path]?.[route.method] ?? {};
  const contentType = route.rawBody?.contentType ?? 'application/json';
  const schema = operation.requestBody?.content[contentType]?.schema;
  const sampleFile = sampleFilesByType[contentType];
  if (route.rawBody && !sampleFile) {
    throw new Error(`sampleFilesByType has no file of type ${contentType}`);
  }
  const jsonBody = schema
    ? createValue(schema, '', knownValues).map(value => JSON.stringify(value))
    : fc.constant(undefined);

  return fc.record({
    url: createUrl(route, operation, knownValues),
    contentType: fc.constant(contentType),
    body: sampleFile ? createDamagedFile(sampleFile) : jsonBody,
  });
}
