import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { projectPoint } from '@/domain/camera/projection';
import { rotateObstacles } from '@/domain/editing/transformObstacles';

import { findRigidMotion, getMotionTransform } from './rigidMotion';

const COURSE = createNumberedCourse([
  { x: 10, y: 12 },
  { x: 16, y: 12, kind: 'tunnel' },
]);
const [JUMP, TUNNEL] = COURSE.obstacles;

test('a group rotation is one rigid motion, although its positions are rounded', () => {
  const { obstacles } = rotateObstacles(COURSE, [JUMP.id, TUNNEL.id], 30);

  expect(findRigidMotion(COURSE.obstacles, obstacles)).toMatchObject({
    from: { x: 10, y: 12 },
    to: { x: 10.402, y: 10.5 },
    degrees: 30,
  });
});

test.each([{ x: 17 }, { rotation: 10 }, { curve: 45 }])(
  'changing one obstacle of two by %j is not a rigid motion',
  (changes) => {
    expect(findRigidMotion([JUMP, TUNNEL], [JUMP, { ...TUNNEL, ...changes }])).toBeNull();
  },
);

test.each([false, true])('the transform matches the motion when isRotated is %s', (isRotated) => {
  const projection = { scale: 10, origin: { screenX: 300, screenY: 500 }, isRotated };
  const motion = { from: { x: 10, y: 10 }, to: { x: 20, y: 5 }, degrees: 90 };
  const { screenX, screenY } = projectPoint(projection, { x: 12, y: 10 });
  const expected = projectPoint(projection, { x: 20, y: 7 });

  const [a, b, c, d, offsetX, offsetY] = getMotionTransform(motion, projection);

  expect(a * screenX + c * screenY + offsetX).toBeCloseTo(expected.screenX);
  expect(b * screenX + d * screenY + offsetY).toBeCloseTo(expected.screenY);
});
