import fc from 'fast-check';

import { courseArbitrary } from '@/dev/testing/courseArbitrary';
import { createTestEditor } from '@/dev/testing/createTestEditor';
import type { Course } from '@/domain/course/types';
import { mirrorCourse } from '@/domain/editing/mirroring';
import { addStroke } from '@/domain/editing/strokes';
import { removeNumber } from '@/domain/numbering/entries';
import {
  addNumberSet,
  clearNumberSet,
  copyNumberSet,
  deleteNumberSet,
  reverseNumberSet,
} from '@/domain/numbering/numberSets';
import { switchEntrySide } from '@/domain/numbering/passageOptions';
import { isNumberable, OBSTACLE_KINDS } from '@/domain/obstacles/obstacleSpecs';
import { moveControlPoint } from '@/domain/path/manualDogPath';

import type { GetEditorState } from './editorState';
import { getActiveEntries } from './selection';

type Command = (getState: GetEditorState, value: number) => void;

const COMMANDS: Record<string, Command> = {
  pickKind: (getState, value) =>
    getState().setPaletteKind(OBSTACLE_KINDS[value % OBSTACLE_KINDS.length]),
  placeObstacle: (getState, value) => getState().placeObstacle({ x: value / 7, y: value % 45 }),
  selectSubset: (getState, value) =>
    getState().setSelectedIds(
      getState()
        .course.obstacles.filter((_, index) => (value >> index) & 1)
        .map(({ id }) => id),
    ),
  nudgeSelection: (getState) => getState().nudgeSelection('left', true),
  rotateSelection: (getState, value) => getState().rotateSelection(-value / 3),
  flipSelection: (getState) => getState().flipSelection('vertical'),
  copySelection: (getState) => getState().copySelection(),
  deleteSelection: (getState) => getState().deleteSelection(),
  startInsertion: (getState, value) =>
    getState().setInsertionNumber(1 + (value % (getActiveEntries(getState()).length + 1))),
  numberObstacle: (getState, value) =>
    getState().numberObstacle(getState().course.obstacles[value % 5]?.id ?? 'missing'),
  removeNumber: (getState, value) =>
    getState().editActiveSet((course, setNo) => removeNumber(course, setNo, value % 5)),
  switchSide: (getState, value) =>
    getState().editActiveSet((course, setNo) => switchEntrySide(course, setNo, value % 5)),
  editSet: (getState, value) =>
    getState().editActiveSet(
      [addNumberSet, copyNumberSet, reverseNumberSet, clearNumberSet, deleteNumberSet][value % 5],
    ),
  mirrorCourse: (getState) => getState().applyEdit((course) => mirrorCourse(course, 'x')),
  drawStroke: (getState, value) =>
    getState().editActiveSet((course, setNo) =>
      addStroke(course, setNo, 'judge', [
        { x: 1, y: 1 },
        { x: value, y: 5 },
      ]),
    ),
  moveControlPoint: (getState, value) =>
    getState().editActiveSet((course, setNo) =>
      moveControlPoint(course, setNo, 1, { x: value, y: 5 }),
    ),
};

const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(1023)), {
  minLength: 10,
  maxLength: 30,
});

/** Runs `check` after each generated sequence of edits. */
function checkEditSequences(
  check: (getState: GetEditorState, initialCourse: Course) => void,
): void {
  const property = fc.property(courseArbitrary, stepsArbitrary, (course, steps) => {
    const { getState } = createTestEditor(course);
    for (const [commandName, value] of steps) COMMANDS[commandName](getState, value);
    check(getState, course);
  });
  fc.assert(property, { seed: 3, numRuns: 50 });
}

test('numbers have no gaps and name numberable obstacles', () => {
  checkEditSequences((getState) => {
    const { obstacles, numberSets } = getState().course;
    const numberableIds = obstacles.filter(({ kind }) => isNumberable(kind)).map(({ id }) => id);
    for (const { entries } of numberSets) {
      expect(entries.map(({ number }) => number)).toEqual(entries.map((_, index) => index + 1));
      expect(numberableIds).toEqual(
        expect.arrayContaining(entries.map(({ obstacleId }) => obstacleId)),
      );
    }
  });
});

test('centres and rotations stay within the ranges that the server accepts', () => {
  checkEditSequences((getState) => {
    const { obstacles, width, length } = getState().course;
    for (const { x, y, rotation } of obstacles) {
      expect(Math.max(-x, -y, x - width, y - length)).toBeLessThanOrEqual(0.001);
      expect(rotation).toBeGreaterThanOrEqual(0);
      expect(rotation).toBeLessThan(360);
    }
  });
});

test('an edited course survives a JSON round trip, so it holds no NaN', () => {
  checkEditSequences((getState) => {
    expect(JSON.parse(JSON.stringify(getState().course))).toEqual(getState().course);
  });
});

test('undoing every step restores the initial course', () => {
  checkEditSequences((getState, initialCourse) => {
    while (getState().undoStack.length > 0) getState().undo();

    expect(getState().course).toEqual(initialCourse);
  });
});

test('redoing every step restores the edited course', () => {
  checkEditSequences((getState) => {
    const editedCourse = getState().course;
    while (getState().undoStack.length > 0) getState().undo();

    while (getState().redoStack.length > 0) getState().redo();

    expect(getState().course).toEqual(editedCourse);
  });
});
