import type { components } from '@/api/schema.generated';

type Schemas = components['schemas'];

export type Course = Schemas['Course'];
export type CoursePath = Schemas['CoursePath'];
export type CourseRules = Schemas['CourseRules'];
export type CourseType = Schemas['CourseType'];
export type DogSize = Schemas['DogSize'];
export type EntryPosition = Schemas['EntryPosition'];
export type NumberEntry = Schemas['NumberEntry'];
export type NumberSet = Schemas['NumberSet'];
export type Obstacle = Schemas['Obstacle'];
export type ObstacleKind = Schemas['ObstacleKind'];
export type PathKind = Schemas['PathKind'];
/** A ring coordinate in metres: origin bottom-left, y up. */
export type Point = Schemas['Point'];
export type RuleSetId = Schemas['RuleSetId'];
export type TurnDirection = Schemas['TurnDirection'];
export type Units = Schemas['Units'];

/** `width` is the longer side and runs along x. Both are in metres. */
export type RingSize = Pick<Course, 'width' | 'length'>;

export type RingLayout = Pick<Course, 'width' | 'length' | 'obstacles'>;
