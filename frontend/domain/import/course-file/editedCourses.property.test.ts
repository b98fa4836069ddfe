import fc from 'fast-check';

import { createFixtureId } from '@/dev/testing/courseFixtures';
import { getEntries } from '@/domain/course/getEntries';
import type { Course, ObstacleKind } from '@/domain/course/types';
import { addObstacle } from '@/domain/editing/addObstacle';
import { copyObstacles } from '@/domain/editing/copyObstacles';
import { EditRefusedError } from '@/domain/editing/EditRefusedError';
import { flipObstacles, mirrorCourse } from '@/domain/editing/mirroring';
import { removeObstacles } from '@/domain/editing/removeObstacles';
import { reshapeObstacle } from '@/domain/editing/reshapeObstacle';
import { addStroke, eraseStrokes } from '@/domain/editing/strokes';
import { moveObstacles, rotateObstacles } from '@/domain/editing/transformObstacles';
import { createExampleCourse } from '@/domain/examples/createExampleCourse';
import type { Pose } from '@/domain/geometry/vector';
import { insertNumber } from '@/domain/numbering/entries';
import { copyNumberSet, deleteNumberSet, reverseNumberSet } from '@/domain/numbering/numberSets';
import { createObstacle } from '@/domain/obstacles/createObstacle';
import { OBSTACLE_KINDS } from '@/domain/obstacles/obstacleSpecs';
import { insertControlPoint, moveControlPoint } from '@/domain/path/manualDogPath';

import { parseCourseImport } from '../parseCourseImport';
import { serializeCourseFile } from './serializeCourseFile';

const coordinateArbitrary = fc.integer({ min: -300, max: 700 }).map((value) => value / 7);
/** Geometry code passes poses where points are expected, and `heading` must not be stored. */
const poseArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  heading: coordinateArbitrary,
});
const inputArbitrary = fc.record({
  obstacleIndex: fc.nat(),
  kind: fc.constantFrom(...OBSTACLE_KINDS),
  poses: fc.array(poseArbitrary, { minLength: 2 }),
});

type GeneratedInput = { obstacleIndex: number; kind: ObstacleKind; poses: Pose[] };
type Edit = (course: Course, input: GeneratedInput & { id: string; setNo: number }) => Course;

let idCount = 0;

function createId(): string {
  return createFixtureId(++idCount);
}

const EDITS: Edit[] = [
  (course, { kind, poses }) => addObstacle(course, createObstacle(createId(), kind, poses[0])),
  (course, { id, poses }) => moveObstacles(course, [id], poses[0]),
  (course, { id, poses }) => rotateObstacles(course, [id], poses[0].heading),
  (course, { id, poses }) => reshapeObstacle(course, id, { length: poses[0].x, curve: poses[0].y }),
  (course, { id }) => flipObstacles(course, [id], 'x'),
  (course, { id }) => copyObstacles(course, [id], createId),
  (course, { id }) => removeObstacles(course, [id]),
  (course) => mirrorCourse(course, 'y'),
  (course, { id, setNo }) => insertNumber(course, setNo, getEntries(course, setNo).length + 1, id),
  (course, { setNo }) => copyNumberSet(course, setNo),
  (course, { setNo }) => reverseNumberSet(course, setNo),
  (course, { setNo }) => deleteNumberSet(course, setNo),
  (course, { setNo, poses }) => addStroke(course, setNo, 'judge', poses),
  (course, { setNo, poses }) => eraseStrokes(course, setNo, ['judge'], poses, 1),
  (course, { setNo, poses }) => moveControlPoint(course, setNo, 0, poses[0]),
  (course, { setNo, poses }) => insertControlPoint(course, setNo, poses[0]),
];

function applyEdit(course: Course, [edit, input]: [Edit, GeneratedInput]): Course {
  const { id } = course.obstacles[input.obstacleIndex % course.obstacles.length];
  try {
    return edit(course, { ...input, id, setNo: course.activeSet });
  } catch (error) {
    if (error instanceof EditRefusedError) return course;
    throw error;
  }
}

test('a course exports and imports again after any sequence of edits', () => {
  const exampleCourse = createExampleCourse('agility', { title: 'Cup', units: 'ft', createId });
  const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...EDITS), inputArbitrary));

  const property = fc.property(stepsArbitrary, (steps) => {
    const course = steps.reduce(applyEdit, exampleCourse);

    const { courses } = parseCourseImport(serializeCourseFile([course]));

    expect(courses).toEqual([{ ...course, id: expect.any(String) }]);
  });

  fc.assert(property, { seed: 6, numRuns: 150 });
});
