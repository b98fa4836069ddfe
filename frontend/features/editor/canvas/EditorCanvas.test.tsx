import { screen, waitFor } from '@testing-library/react-native';

import {
  dragCanvas,
  dragRotateHandle,
  getMapLabels,
  lassoCanvas,
  layOutCanvas,
  tapCanvas,
} from '@/dev/testing/canvasGestures';
import {
  createCourseFixture,
  createFixtureId,
  createNumberedCourse,
} from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userActions';
import type { Course } from '@/domain/course/types';

const JUMP_POINTS = [
  { x: 10, y: 10 },
  { x: 17, y: 10 },
  { x: 24, y: 10 },
];

async function renderCanvas(
  course: Course,
  ...otherCourses: Course[]
): ReturnType<typeof renderApp> {
  const app = await renderApp({ courses: [course, ...otherCourses], path: `/course/${course.id}` });
  await layOutCanvas();
  return app;
}

/** Path data is in millimetres. */
function getDogPathData(): string {
  return screen.getByTestId('dog-path').props.d;
}

test('acceptance check 3: three placed and numbered jumps show 1-3 and a path in order', async () => {
  await renderCanvas(createCourseFixture());

  for (const point of JUMP_POINTS) await tapCanvas(point);
  await pressControl('Number', 'tab');
  for (const point of JUMP_POINTS) await tapCanvas(point);

  expect(getMapLabels('number')).toEqual(['1', '2', '3']);
  expect(getDogPathData()).toMatch(/^M10000 10000.*L17000 10000M17000 10000.*L24000 10000$/);
});

test('acceptance check 5: a dragged dog path stays when obstacle 3 moves, and a reset is offered', async () => {
  await renderCanvas(createNumberedCourse(JUMP_POINTS));
  await pressControl('Paths', 'tab');
  await dragCanvas({ x: 13.5, y: 10 }, { x: 13.5, y: 13 });
  const manualPathData = getDogPathData();

  await pressControl('Select', 'tab');
  await dragCanvas({ x: 24, y: 10 }, { x: 26, y: 18 });

  expect(manualPathData).toContain('L13500 13000');
  expect(getDogPathData()).toBe(manualPathData);
  expect(screen.getByRole('button', { name: 'Reset to auto' })).toBeOnTheScreen();
});

test('acceptance check 7: four obstacles turn 90° around their centroid and stay in the ring', async () => {
  const { server, user } = await renderCanvas(
    createNumberedCourse([
      { x: 14, y: 3 },
      { x: 26, y: 3 },
      { x: 26, y: 7 },
      { x: 14, y: 7 },
    ]),
  );

  await lassoCanvas({ x: 10, y: 11 }, { x: 30, y: 1 });
  await dragRotateHandle({ x: 20, y: 5 }, 90);

  // The turn alone gives y = -1 and 11, so the group shifts by 1.2 m.
  await waitFor(() =>
    expect(server.getCourses(user.id)[0].obstacles).toMatchObject([
      { x: 22, y: 0.2, rotation: 90 },
      { x: 22, y: 12.2, rotation: 90 },
      { x: 18, y: 12.2, rotation: 90 },
      { x: 18, y: 0.2, rotation: 90 },
    ]),
  );
});

test('a two-finger tap places nothing', async () => {
  await renderCanvas(createCourseFixture());

  await tapCanvas({ x: 10, y: 10 }, { x: 14, y: 10 });

  expect(screen.getByRole('img', { name: /with 0 obstacles/ })).toBeOnTheScreen();
});

test('a selected obstacle shows the lengths of its two legs', async () => {
  await renderCanvas(createNumberedCourse([{ x: 5 }, { x: 11 }, { x: 18 }, { x: 26 }]));

  await tapCanvas({ x: 11, y: 10 });

  expect(getMapLabels('legLength')).toEqual(['6.0', '7.0']);
});

test('dragging an obstacle onto another gives both a warning outline', async () => {
  await renderCanvas(createNumberedCourse(JUMP_POINTS));
  expect(screen.queryByTestId('warning-outline')).toBeNull();

  await dragCanvas({ x: 10, y: 10 }, { x: 17, y: 11 });

  expect(screen.getAllByTestId('warning-outline')).toHaveLength(2);
});

test('start and finish lines are labelled', async () => {
  const { obstacles } = createNumberedCourse([
    { kind: 'start', x: 5 },
    { kind: 'finish', x: 30 },
  ]);

  await renderCanvas(createCourseFixture({ obstacles }));

  expect(getMapLabels('caption')).toEqual(['Start', 'Finish']);
});

test('the underlay course is drawn', async () => {
  const underlayCourse = createNumberedCourse(JUMP_POINTS, { id: createFixtureId(500) });

  await renderCanvas(createCourseFixture({ underlayCourseId: underlayCourse.id }), underlayCourse);

  expect(await screen.findByTestId('underlay')).toBeOnTheScreen();
});
