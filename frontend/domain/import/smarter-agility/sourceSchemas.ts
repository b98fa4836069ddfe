import * as v from 'valibot';

/** Far beyond any ring, and small enough that no calculation overflows. */
const MAX_MAGNITUDE = 1e6;

const NUMBER_SCHEMA = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.decimal(), v.transform(Number))]),
  v.minValue(-MAX_MAGNITUDE),
  v.maxValue(MAX_MAGNITUDE),
);

const TEXT_SCHEMA = v.pipe(v.nullish(v.union([v.string(), v.number()]), ''), v.transform(String));

/** The exporter writes a collection as an object keyed by id or as an array. */
function createCollectionSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Record<string, Item>> {
  return v.nullish(v.record(v.string(), itemSchema), {});
}

const UNREAD_COLLECTION_SCHEMA = createCollectionSchema(v.unknown());

const SOURCE_NUMBER_SCHEMA = v.object({ text: TEXT_SCHEMA, oid: TEXT_SCHEMA, ocp: TEXT_SCHEMA });

const SETTINGS_SCHEMA = v.object({
  course_type: TEXT_SCHEMA,
  obstacles: v.record(v.string(), UNREAD_COLLECTION_SCHEMA),
  numbers: createCollectionSchema(createCollectionSchema(SOURCE_NUMBER_SCHEMA)),
  lines: UNREAD_COLLECTION_SCHEMA,
  logos: UNREAD_COLLECTION_SCHEMA,
  dogs: UNREAD_COLLECTION_SCHEMA,
  handlers: UNREAD_COLLECTION_SCHEMA,
});

export const SOURCE_COURSE_SCHEMA = v.object({
  title: TEXT_SCHEMA,
  grade: TEXT_SCHEMA,
  designer: TEXT_SCHEMA,
  location: TEXT_SCHEMA,
  date: TEXT_SCHEMA,
  /** The occasion, such as "Competition". */
  type: TEXT_SCHEMA,
  /** The dogs' size class, such as "Large". */
  category: TEXT_SCHEMA,
  info: TEXT_SCHEMA,
  keywords: TEXT_SCHEMA,
  labels: UNREAD_COLLECTION_SCHEMA,
  units: TEXT_SCHEMA,
  origin: TEXT_SCHEMA,
  /** The horizontal side. */
  length: NUMBER_SCHEMA,
  /** The vertical side. */
  width: NUMBER_SCHEMA,
  padding: createCollectionSchema(NUMBER_SCHEMA),
  settings: v.pipe(v.string(), v.parseJson(), SETTINGS_SCHEMA),
});

export const RIGID_OBSTACLE_SCHEMA = v.object({
  x: NUMBER_SCHEMA,
  y: NUMBER_SCHEMA,
  angle: NUMBER_SCHEMA,
});

export const TUNNEL_SCHEMA = v.object({
  cps: v.pipe(v.array(v.tuple([NUMBER_SCHEMA, NUMBER_SCHEMA])), v.minLength(2)),
});

export type SourceCourse = v.InferOutput<typeof SOURCE_COURSE_SCHEMA>;
export type SourceSettings = SourceCourse['settings'];
export type SourceNumber = v.InferOutput<typeof SOURCE_NUMBER_SCHEMA>;
