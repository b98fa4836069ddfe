import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { createCanvasDriver } from '@/dev/testing/createCanvasDriver';
import type { Obstacle, Point } from '@/domain/course/types';
import { addVectors, rotatePoint } from '@/domain/geometry/vector';

import type { HandleType } from './selectionHandles';

const TUNNEL = { kind: 'tunnel', x: 20, y: 10, length: 5, curve: 0 } as const;

function dragHandle(
  obstacle: Partial<Obstacle>,
  type: HandleType,
  getTarget: (handle: Point) => Point,
): Obstacle {
  const driver = createCanvasDriver(createNumberedCourse([obstacle]), {
    selectedIds: [createFixtureId(1)],
  });
  const handle = driver.locateHandle(type);
  driver.dragThrough(handle, getTarget(handle));
  return driver.getState().course.obstacles[0];
}

test.each([
  { turn: 41, expectedRotation: 45 },
  { turn: 35, expectedRotation: 37 },
  { turn: -93, expectedRotation: 270 },
])('a turn of $turn° from 2° gives $expectedRotation°', ({ turn, expectedRotation }) => {
  const jump = { x: 10, y: 10, rotation: 2 };

  const { rotation } = dragHandle(jump, 'rotate', (handle) => rotatePoint(handle, jump, turn));

  expect(rotation).toBe(expectedRotation);
});

test('the rotate handle snaps to the rotation in the underlay', () => {
  const center = { x: 10, y: 10 };
  const driver = createCanvasDriver(createNumberedCourse([center]), {
    selectedIds: [createFixtureId(1)],
    underlayCourse: createNumberedCourse([{ ...center, rotation: 37 }]),
  });
  const handle = driver.locateHandle('rotate');

  driver.dragThrough(handle, rotatePoint(handle, center, 39));

  expect(driver.getState().course.obstacles[0].rotation).toBe(37);
});

test('the rotate handle of an obstacle at the edge is on the side with room', () => {
  const course = createNumberedCourse([{ x: 10, y: 1.15 }]);
  const driver = createCanvasDriver(course, { selectedIds: [createFixtureId(1)] });

  expect(driver.locateHandle('rotate')).toEqual({ x: 10, y: 3.9 });
});

test('pulling the bend handle bows the tunnel towards the finger, up to a U', () => {
  const tunnel = dragHandle(TUNNEL, 'bend', (handle) => addVectors(handle, { x: 0, y: 8 }));

  expect(tunnel).toMatchObject({ curve: -180, length: 5, x: 20, y: 11.592 });
});

test('a nearly straight tunnel snaps to straight', () => {
  const tunnel = dragHandle({ ...TUNNEL, curve: 90 }, 'bend', (handle) =>
    addVectors(handle, { x: 0, y: 1.3 }),
  );

  expect(tunnel.curve).toBe(0);
});

test('the length handle shortens a tunnel and leaves its entry in position', () => {
  const tunnel = dragHandle(TUNNEL, 'length', (handle) => addVectors(handle, { x: -1.1, y: 0 }));

  expect(tunnel).toMatchObject({ length: 4, x: 19.5, y: 10 });
});

test('the length handle stops at 6 m', () => {
  const tunnel = dragHandle(TUNNEL, 'length', (handle) => addVectors(handle, { x: 9, y: 0 }));

  expect(tunnel.length).toBe(6);
});
