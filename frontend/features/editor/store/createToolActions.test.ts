import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createTestEditor } from '@/dev/testing/createTestEditor';

import { getActiveEntries } from './selection';

const COURSE = createNumberedCourse([
  { id: 'a', x: 10, y: 10 },
  { id: 'b', x: 20, y: 14 },
]);

test.each([
  { isViewRotated: false, direction: 'up', expected: { x: 10, y: 10.1 } },
  { isViewRotated: false, direction: 'left', expected: { x: 9.9, y: 10 } },
  { isViewRotated: true, direction: 'up', expected: { x: 10.1, y: 10 } },
  { isViewRotated: true, direction: 'left', expected: { x: 10, y: 10.1 } },
] as const)(
  'a nudge $direction follows the screen with isViewRotated=$isViewRotated',
  ({ isViewRotated, direction, expected }) => {
    const { getState } = createTestEditor(COURSE);
    getState().setViewRotated(isViewRotated);
    getState().setSelectedIds(['a']);

    getState().nudgeSelection(direction, false);

    expect(getState().course.obstacles[0]).toMatchObject(expected);
  },
);

test('a horizontal flip in the rotated view mirrors y', () => {
  const { getState } = createTestEditor(COURSE);
  getState().setViewRotated(true);
  getState().selectAll();

  getState().flipSelection('horizontal');

  expect(getState().course.obstacles).toMatchObject([
    { x: 10, y: 14 },
    { x: 20, y: 10 },
  ]);
});

test('the copies become the selection', () => {
  const { getState } = createTestEditor(COURSE);
  getState().setSelectedIds(['a']);

  getState().copySelection();

  expect(getState().selectedIds).toEqual([getState().course.obstacles[2].id]);
});

test('selection tools save nothing while nothing is selected', () => {
  const { getState, dependencies } = createTestEditor(COURSE);

  getState().nudgeSelection('up', true);
  getState().rotateSelection(15);
  getState().flipSelection('vertical');
  getState().copySelection();
  getState().deleteSelection();

  expect(dependencies.saveCourse).not.toHaveBeenCalled();
  expect(dependencies.onEditRefused).not.toHaveBeenCalled();
});

test('consecutive insertions keep the order of the taps', () => {
  const { getState } = createTestEditor(COURSE);
  getState().setMode('number');
  getState().setInsertionNumber(2);

  getState().numberObstacle('b');
  getState().numberObstacle('a');

  expect(getActiveEntries(getState()).map(({ obstacleId }) => obstacleId)).toEqual([
    'a',
    'b',
    'a',
    'b',
  ]);
});

test('deleting in Number mode removes the number and keeps the obstacle', () => {
  const { getState } = createTestEditor(COURSE);
  getState().setMode('number');
  getState().setSelectedNumber(1);

  getState().deleteSelection();

  expect(getActiveEntries(getState())).toMatchObject([{ number: 1, obstacleId: 'b' }]);
  expect(getState().course.obstacles).toBe(COURSE.obstacles);
});

test('repeated deletion in Number mode shortens the sequence from the selected number', () => {
  const { getState } = createTestEditor(COURSE);
  getState().setMode('number');
  getState().setSelectedNumber(2);

  getState().deleteSelection();
  getState().deleteSelection();

  expect(getActiveEntries(getState())).toEqual([]);
});
