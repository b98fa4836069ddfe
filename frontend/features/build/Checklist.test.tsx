import { act, screen } from '@testing-library/react-native';

import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { findButtonTexts } from '@/dev/testing/findButtonTexts';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userActions';
import type { Course } from '@/domain/course/types';

const COURSE = createNumberedCourse([
  { kind: 'jump', x: 5 },
  { kind: 'jump', x: 12 },
  { kind: 'weaves', x: 22, length: 6.6 },
]);
const BUILD_PATH = `/course/${COURSE.id}/build`;
const FIRST_JUMP = 'Placed: Jump at 5.0 / 10.0';
const SECOND_JUMP = 'Placed: Jump at 12.0 / 10.0';

async function renderChecklist(): Promise<RenderedApp> {
  const app = await renderApp({ courses: [COURSE], path: BUILD_PATH });
  await pressControl('Checklist', 'tab');
  return app;
}

async function restartApp(
  { services, server }: RenderedApp,
  changedCourses: Course[] = [],
): Promise<void> {
  screen.unmount();
  await renderApp({ services, server, courses: changedCourses, path: BUILD_PATH });
  await pressControl('Checklist', 'tab');
}

test('heavy obstacles are listed first', async () => {
  await renderChecklist();

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/Weaves, 12 poles/);
});

test('a course without numbers does not mark each row as unnumbered', async () => {
  await renderApp({
    courses: [createCourseFixture({ obstacles: COURSE.obstacles })],
    path: BUILD_PATH,
  });

  expect(await findButtonTexts(/^Weaves/)).toEqual(['Weaves, 12 poles', 'Heavy', '22.0', '10.0']);
});

test('the equipment is counted', async () => {
  await renderChecklist();

  await pressControl('Equipment');

  expect(screen.getByRole('listitem', { name: 'Jump' })).toHaveTextContent('Jump2');
});

test('ticks survive a restart without a connection', async () => {
  const app = await renderChecklist();
  act(() => app.services.setOnline(false));
  await pressControl(FIRST_JUMP, 'checkbox');

  await restartApp(app);

  expect(screen.getByRole('checkbox', { name: FIRST_JUMP })).toBeChecked();
  expect(screen.getByText('1 of 3 placed')).toBeOnTheScreen();
});

test('a second press removes a tick', async () => {
  await renderChecklist();
  await pressControl(FIRST_JUMP, 'checkbox');

  await pressControl(FIRST_JUMP, 'checkbox');

  expect(await screen.findByText('0 of 3 placed')).toBeOnTheScreen();
});

test('a tick no longer counts once its obstacle has moved', async () => {
  const app = await renderChecklist();
  await pressControl(FIRST_JUMP, 'checkbox');
  await pressControl(SECOND_JUMP, 'checkbox');
  const [firstJump, ...otherObstacles] = COURSE.obstacles;

  await restartApp(app, [{ ...COURSE, obstacles: [{ ...firstJump, x: 6 }, ...otherObstacles] }]);

  expect(
    await screen.findByRole('checkbox', { name: 'Placed: Jump at 6.0 / 10.0' }),
  ).not.toBeChecked();
  expect(screen.getByText('1 of 3 placed')).toBeOnTheScreen();
});

test.each([
  ['Clear', '0 of 3 placed'],
  ['Cancel', '1 of 3 placed'],
])('answering %s when clearing the ticks leaves %s', async (buttonName, expectedProgress) => {
  await renderChecklist();
  await pressControl(FIRST_JUMP, 'checkbox');

  await pressControl('Clear ticks');
  await pressControl(buttonName);

  expect(await screen.findByText(expectedProgress)).toBeOnTheScreen();
});

test('a tick that cannot be stored is reported', async () => {
  const { services } = await renderChecklist();
  services.setStorageFull(true);

  await pressControl(FIRST_JUMP, 'checkbox');

  expect(await screen.findByRole('alert', { name: /ticks could not be saved/ })).toBeOnTheScreen();
});

test('only the rows near the viewport of 200 obstacles are rendered', async () => {
  const { obstacles } = createNumberedCourse(
    Array.from({ length: 200 }, (_, index) => ({ x: index / 5 })),
  );

  await renderApp({ courses: [createCourseFixture({ obstacles })], path: BUILD_PATH });

  expect(await screen.findByText('0 of 200 placed')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(60);
});
