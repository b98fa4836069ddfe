import * as v from 'valibot';

import { COURSE_SCHEMA_VERSION, DEFAULT_COURSE_RULES } from '@/domain/course/createCourse';
import {
  COURSE_TYPES,
  DOG_SIZES,
  ENTRY_POSITIONS,
  TURN_DIRECTIONS,
  UNITS,
} from '@/domain/course/enumValues';
import { COORDINATE_RANGE, COURSE_LIMITS } from '@/domain/course/limits';
import { PATH_KINDS } from '@/domain/course/pathKinds';
import type { Course } from '@/domain/course/types';
import { OBSTACLE_KINDS } from '@/domain/obstacles/obstacleSpecs';
import { RULE_SET_IDS } from '@/domain/rules/ruleSets';
import { RULE_VALUE_RANGES } from '@/domain/rules/ruleValueRanges';
import { isCalendarDate } from '@/domain/units/calendarDate';

const MIN_RING_SIDE_METRES = 9.144;
/** With the `u` flag, the range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

function createNumberSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createPositiveIntegerSchema(max: number): v.GenericSchema<number> {
  return v.pipe(createNumberSchema(1, max), v.integer());
}

function createRuleValueSchema(
  name: keyof typeof RULE_VALUE_RANGES,
): v.GenericSchema<number | null> {
  const { min, max } = RULE_VALUE_RANGES[name];
  return v.nullable(createNumberSchema(min, max));
}

function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.minLength(minLength),
    v.maxCodePoints(maxLength),
    v.check((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text)),
  );
}

const IDENTIFIER_SCHEMA = createTextSchema(1, 64);
const PROPERTY_TEXT_SCHEMA = createTextSchema(0, COURSE_LIMITS.textLength);
const COORDINATE_SCHEMA = createNumberSchema(COORDINATE_RANGE.min, COORDINATE_RANGE.max);
const SET_NO_SCHEMA = createPositiveIntegerSchema(COURSE_LIMITS.numberSetCount);

/** Gives the `toISOString` form, because the course list compares timestamps as strings. */
const TIMESTAMP_SCHEMA = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.minValue(new Date('0001-01-01')),
  v.maxValue(new Date('9999-12-31')),
  v.transform((date) => date.toISOString()),
);

const OBSTACLE_SCHEMA = v.strictObject({
  id: IDENTIFIER_SCHEMA,
  kind: v.picklist(OBSTACLE_KINDS),
  x: COORDINATE_SCHEMA,
  y: COORDINATE_SCHEMA,
  rotation: v.pipe(v.number(), v.minValue(0), v.ltValue(360)),
  length: v.nullable(createNumberSchema(0.5, 12)),
  curve: v.nullable(createNumberSchema(-270, 270)),
});

const NUMBER_ENTRY_SCHEMA = v.strictObject({
  number: createPositiveIntegerSchema(Infinity),
  obstacleId: IDENTIFIER_SCHEMA,
  position: v.picklist(ENTRY_POSITIONS),
  turnDirection: v.optional(v.picklist(TURN_DIRECTIONS), 'auto'),
});

const NUMBER_SET_SCHEMA = v.strictObject({
  setNo: SET_NO_SCHEMA,
  entries: v.pipe(
    v.array(NUMBER_ENTRY_SCHEMA),
    v.maxLength(COURSE_LIMITS.entriesPerSet),
    v.sortItems((first, second) => first.number - second.number),
  ),
});

const PATH_SCHEMA = v.strictObject({
  setNo: SET_NO_SCHEMA,
  kind: v.picklist(PATH_KINDS),
  points: v.pipe(
    v.array(v.strictObject({ x: COORDINATE_SCHEMA, y: COORDINATE_SCHEMA })),
    v.maxLength(COURSE_LIMITS.pointsPerPathKind),
  ),
  isManual: v.boolean(),
});

const RULES_SCHEMA = v.strictObject({
  ruleSet: v.picklist(RULE_SET_IDS),
  minGap: createRuleValueSchema('gap'),
  maxGap: createRuleValueSchema('gap'),
  minLength: createRuleValueSchema('length'),
  maxLength: createRuleValueSchema('length'),
  dogSize: v.picklist(DOG_SIZES),
  speed: createRuleValueSchema('speed'),
});

/**
 * The server's field constraints, which a test compares with backend/openapi.json. Course ids need
 * not be UUIDs, because the import replaces them.
 *
 * The import uses valibot, although forms use yup: without a JIT compiler, as on a phone, yup takes
 * 6 s to validate 2,000 courses of 20 obstacles, and valibot 0.7 s.
 */
export const COURSE_SCHEMA = v.strictObject({
  id: IDENTIFIER_SCHEMA,
  schemaVersion: v.optional(createPositiveIntegerSchema(COURSE_SCHEMA_VERSION), 1),
  title: createTextSchema(1, COURSE_LIMITS.textLength),
  units: v.picklist(UNITS),
  width: createNumberSchema(MIN_RING_SIDE_METRES, 60),
  length: createNumberSchema(MIN_RING_SIDE_METRES, 40),
  type: v.picklist(COURSE_TYPES),
  grade: PROPERTY_TEXT_SCHEMA,
  height: v.nullable(createNumberSchema(0, COURSE_LIMITS.heightCm)),
  club: PROPERTY_TEXT_SCHEMA,
  event: PROPERTY_TEXT_SCHEMA,
  eventDate: v.nullable(v.pipe(v.string(), v.check(isCalendarDate))),
  judge: PROPERTY_TEXT_SCHEMA,
  labels: v.pipe(
    v.array(createTextSchema(1, COURSE_LIMITS.labelLength)),
    v.maxLength(COURSE_LIMITS.labelCount),
  ),
  activeSet: SET_NO_SCHEMA,
  obstacles: v.pipe(v.array(OBSTACLE_SCHEMA), v.maxLength(COURSE_LIMITS.obstacleCount)),
  numberSets: v.pipe(v.array(NUMBER_SET_SCHEMA), v.maxLength(COURSE_LIMITS.numberSetCount)),
  paths: v.array(PATH_SCHEMA),
  rules: v.optional(RULES_SCHEMA, DEFAULT_COURSE_RULES),
  underlayCourseId: v.nullish(IDENTIFIER_SCHEMA, null),
  editedAt: v.nullish(TIMESTAMP_SCHEMA, null),
  deletedAt: v.nullish(v.string(), null),
} satisfies Record<keyof Course, v.GenericSchema>);
