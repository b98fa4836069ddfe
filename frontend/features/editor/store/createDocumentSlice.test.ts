import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createTestEditor } from '@/dev/testing/createTestEditor';
import { moveObstacles, rotateObstacles } from '@/domain/editing/transformObstacles';
import { removeNumber } from '@/domain/numbering/entries';
import { addNumberSet } from '@/domain/numbering/numberSets';

import type { CourseEdit } from './editorState';

const COURSE = createNumberedCourse([
  { id: 'a', x: 2 },
  { id: 'b', x: 38 },
]);
const TWO_SET_COURSE = { ...addNumberSet(COURSE), activeSet: 1 };
const PULLED_COURSE = createNumberedCourse([{ id: 'a', x: 20 }]);

function createMove(deltaX: number): CourseEdit {
  return (course) => moveObstacles(course, ['a'], { x: deltaX, y: 0 });
}

describe('gestures', () => {
  test('a gesture is saved once, as one undo step computed from its start', () => {
    const { getState, dependencies } = createTestEditor(COURSE);

    getState().beginGesture();
    getState().previewGesture(createMove(1));
    getState().previewGesture(createMove(3));
    getState().commitGesture();

    expect(getState().undoStack).toHaveLength(1);
    expect(dependencies.saveCourse.mock.calls).toMatchObject([
      [{ obstacles: [{ x: 5 }, { x: 38 }] }],
    ]);
  });

  test('a cancelled gesture changes nothing', () => {
    const { getState, dependencies } = createTestEditor(COURSE);

    getState().beginGesture();
    getState().previewGesture(createMove(1));
    getState().cancelGesture();
    getState().commitGesture();

    expect(getState()).toMatchObject({ course: COURSE, previewCourse: null, undoStack: [] });
    expect(dependencies.saveCourse).not.toHaveBeenCalled();
  });

  test('a gesture that ends on a refused edit reports it once and changes nothing', () => {
    const { getState, dependencies } = createTestEditor(COURSE);

    getState().beginGesture();
    for (const degrees of [10, 80, 90]) {
      getState().previewGesture((course) => rotateObstacles(course, ['a', 'b'], degrees));
    }
    getState().commitGesture();

    expect(getState().course).toBe(COURSE);
    expect(dependencies.onEditRefused).toHaveBeenCalledTimes(1);
  });
});

describe('history', () => {
  test('keeps the latest 200 steps', () => {
    const { getState } = createTestEditor(COURSE);
    for (let index = 0; index < 210; index++) getState().applyEdit(createMove(0.1));

    for (let index = 0; index < 210; index++) getState().undo();

    expect(getState().course.obstacles[0].x).toBe(3);
  });

  test('a new edit clears the redo steps', () => {
    const { getState } = createTestEditor(COURSE);
    getState().applyEdit(createMove(1));
    getState().undo();

    getState().applyEdit(createMove(2));

    expect(getState().redoStack).toEqual([]);
  });

  test('undoing a change to a set shows that set', () => {
    const { getState } = createTestEditor(TWO_SET_COURSE);
    getState().applyEdit((course) => removeNumber(course, 1, 1));
    getState().showSet(2);

    getState().undo();

    expect(getState().course.activeSet).toBe(1);
  });

  test('undoing a move keeps the set that is shown', () => {
    const { getState } = createTestEditor(TWO_SET_COURSE);
    getState().applyEdit(createMove(1));
    getState().showSet(2);

    getState().undo();

    expect(getState().course.activeSet).toBe(2);
  });
});

describe('changes from outside the editor', () => {
  test('undo keeps a changed title', () => {
    const { getState } = createTestEditor(COURSE);
    getState().applyEdit(createMove(1));
    getState().receiveCourse({ ...getState().course, title: 'Final' });

    getState().undo();

    expect(getState().course).toEqual({ ...COURSE, title: 'Final' });
  });

  test('a resized ring clears the history, whose layouts may no longer fit', () => {
    const { getState } = createTestEditor(COURSE);
    getState().applyEdit(createMove(1));

    getState().receiveCourse({ ...getState().course, length: 15 });

    expect(getState().undoStack).toEqual([]);
  });

  test('a pulled course clears the history and deselects removed obstacles', () => {
    const { getState } = createTestEditor(COURSE);
    getState().applyEdit(createMove(1));
    getState().selectAll();

    getState().receiveCourse(PULLED_COURSE);

    expect(getState()).toMatchObject({ course: PULLED_COURSE, undoStack: [], selectedIds: ['a'] });
  });

  test('a course pulled during a gesture is not shown before the gesture ends', () => {
    const { getState } = createTestEditor(COURSE);
    getState().beginGesture();

    getState().receiveCourse(PULLED_COURSE);

    expect(getState().course).toBe(COURSE);
  });

  test('a gesture never overwrites a course that was pulled during it', () => {
    const { getState, dependencies } = createTestEditor(COURSE);
    getState().beginGesture();
    getState().previewGesture(createMove(1));
    getState().receiveCourse(PULLED_COURSE);

    getState().commitGesture();

    expect(getState().course).toBe(PULLED_COURSE);
    expect(dependencies.saveCourse).not.toHaveBeenCalled();
    expect(dependencies.onGestureDiscarded).toHaveBeenCalledTimes(1);
  });

  test('a deleted course is not saved again', () => {
    const { getState, dependencies } = createTestEditor(COURSE);
    getState().receiveCourse({ ...COURSE, deletedAt: '2027-01-01T00:00:00.000Z' });

    getState().applyEdit(createMove(1));

    expect(dependencies.saveCourse).not.toHaveBeenCalled();
  });
});

test('viewing saves nothing', () => {
  const { getState, dependencies } = createTestEditor(TWO_SET_COURSE);

  getState().showSet(2);
  getState().selectAll();
  getState().togglePathVisibility('dog');
  getState().toggleViewRotation();

  expect(dependencies.saveCourse).not.toHaveBeenCalled();
});
