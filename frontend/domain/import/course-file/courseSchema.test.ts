import { getIn, setIn } from 'formik';
import * as v from 'valibot';

import courseFileV1 from '@/dev/testing/course-file-v1.json';

import openApiDocument from '../../../../backend/openapi.json';
import { COURSE_SCHEMA } from './courseSchema';

type JsonSchema = {
  $ref?: string;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  enum?: unknown[];
  [keyword: string]: unknown;
};

/** `path` is dotted, such as `obstacles.0.x`. */
type ServerField = { path: string; schema: JsonSchema; isNullable: boolean };

const SERVER_SCHEMAS: Record<string, JsonSchema> = openApiDocument.components.schemas;
const LIMIT_KEYWORD_PATTERN = /^(min|max|exclusive)/;
const [COURSE] = courseFileV1.courses;

function resolveSchema(schema: JsonSchema): JsonSchema {
  if (schema.anyOf) return resolveSchema(schema.anyOf[0]);
  return schema.$ref ? SERVER_SCHEMAS[schema.$ref.replace('#/components/schemas/', '')] : schema;
}

function listFields({ properties = {}, items }: JsonSchema, pathPrefix: string): ServerField[] {
  return Object.entries(items ? { 0: items } : properties).flatMap(([key, childSchema]) => {
    const path = pathPrefix + key;
    const schema = resolveSchema(childSchema);
    const isNullable = childSchema.anyOf?.some(({ type }) => type === 'null') ?? false;
    return [{ path, schema, isNullable }, ...listFields(schema, `${path}.`)];
  });
}

/** Returns the last value that the limit `keyword` allows, and the first that it does not. */
function createBoundaryValues({ path, schema }: ServerField, keyword: string): unknown[] {
  const limit = Number(schema[keyword]);
  const step = (/max/i.test(keyword) ? 1 : -1) * (schema.type === 'number' ? 1e-6 : 1);
  const sizes = keyword.startsWith('exclusive') ? [limit - step, limit] : [limit, limit + step];
  if (schema.type === 'string') return sizes.map((size) => 'x'.repeat(size));
  if (schema.type === 'array') return sizes.map((size) => Array(size).fill(getIn(COURSE, path)[0]));
  return sizes;
}

function isAccepted(path: string, value: unknown): boolean {
  return v.is(COURSE_SCHEMA, setIn(COURSE, path, value));
}

const SERVER_FIELDS = listFields(SERVER_SCHEMAS.Course, '');
const SERVER_LIMITS = SERVER_FIELDS.flatMap((field) =>
  Object.keys(field.schema)
    .filter((keyword) => LIMIT_KEYWORD_PATTERN.test(keyword))
    .map((keyword) => ({ field, keyword })),
);

test.each(SERVER_LIMITS)("$field.path has the server's $keyword", ({ field, keyword }) => {
  const values = createBoundaryValues(field, keyword);

  expect(values.map((value) => isAccepted(field.path, value))).toEqual([true, false]);
});

test('a field may be null exactly where the server allows it', () => {
  const differingFields = SERVER_FIELDS.filter(
    ({ path, isNullable }) => isAccepted(path, null) !== isNullable,
  );

  expect(differingFields).toEqual([]);
});

test("every value of the server's enums is accepted", () => {
  const refusedValues = SERVER_FIELDS.flatMap(
    ({ path, schema }) => schema.enum?.filter((value) => !isAccepted(path, value)) ?? [],
  );

  expect(refusedValues).toEqual([]);
});
