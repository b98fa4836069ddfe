import type { Course, ObstacleKind, Point } from '@/domain/course/types';

/** Why a text, or one course in it, is refused. */
export type ImportRefusal =
  | {
      code:
        | 'emptyText'
        | 'unreadableFile'
        | 'unrecognizedFormat'
        | 'unsupportedEncoding'
        | 'missingStart'
        | 'missingEnd'
        | 'corruptData'
        | 'noCourses'
        | 'unsupportedPadding';
    }
  | { code: 'fileTooLarge' | 'courseTooLarge'; limitMegabytes: number }
  | { code: 'tooManyObstacles' | 'tooManyNumbers'; limit: number }
  | { code: 'unsupportedUnits' | 'unsupportedOrigin'; value: string }
  | { code: 'unsupportedRingSize'; width: number; length: number }
  | { code: 'newerSchemaVersion'; schemaVersion: number }
  /** `field` is a dotted path, such as `obstacles.3.x`. */
  | { code: 'invalidField' | 'unknownField' | 'obstacleOutsideRing'; field: string }
  | { code: 'fieldLimitExceeded'; field: string; limit: number };

/** Something that was left out or adjusted in a course that is imported. */
export type CourseWarning =
  | { code: 'unknownCourseType' | 'ringRotated' | 'notesOmitted' }
  | { code: 'drawingsOmitted' | 'numberSetsOmitted'; count: number }
  | { code: 'unknownObstacles'; obstacleCode: string; count: number }
  | { code: 'tunnelFitted' | 'obstacleClamped'; kind: ObstacleKind; position: Point }
  | { code: 'numbersOmitted'; setNo: number; numberLabels: string[] }
  | { code: 'setRenumbered'; setNo: number }
  | { code: 'uncertainDirection'; setNo: number; number: number }
  | { code: 'textTruncated'; text: string; limit: number }
  | { code: 'dateOmitted'; value: string };

/** `courseNumber` is the 1-based position of the course in the text. */
type SkippedCourseWarning = {
  code: 'courseSkipped';
  courseNumber: number;
  title: string;
  refusal: ImportRefusal;
};

/** `courseIndex` is the index of the course in `CourseImport.courses`. */
export type ImportWarning = (CourseWarning & { courseIndex: number }) | SkippedCourseWarning;

export type CourseImport = { courses: Course[]; warnings: ImportWarning[] };

export type ImportOptions = {
  createId: () => string;
  /** The title of a course whose source has none. */
  fallbackTitle: string;
};

export type ParsedCourse = { course: Course; warnings: CourseWarning[] };

/** One course of a text, not yet validated. `parseCourse` throws `ImportRefusedError`. */
export type CourseSource = { getTitle: () => string; parseCourse: () => ParsedCourse };
