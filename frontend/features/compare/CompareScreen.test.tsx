import { act, screen } from '@testing-library/react-native';

import { layOutMap, tapMap } from '@/dev/testing/canvasGestures';
import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { overrideObstacle } from '@/dev/testing/courseOverrides';
import { findButtonTexts } from '@/dev/testing/findButtonTexts';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userActions';
import type { Course } from '@/domain/course/types';

const SOURCE_COURSE = createNumberedCourse(
  [
    { kind: 'jump', x: 5, y: 5 },
    { kind: 'seesaw', x: 20, y: 10 },
    { id: 'oxer', kind: 'oxer', x: 10, y: 20 },
    { kind: 'tunnel', x: 34, y: 5, length: 5, curve: 0 },
  ],
  { id: createFixtureId(101), title: 'A1' },
);
const TARGET_COURSE = createNumberedCourse(
  [
    { kind: 'jump', x: 5, y: 5 },
    { kind: 'seesaw', x: 23, y: 14 },
    { id: 'barrel', kind: 'barrel', x: 15, y: 3 },
    { kind: 'tunnel', x: 34, y: 5, length: 5, curve: 180 },
  ],
  { id: createFixtureId(102), title: 'A2' },
);
const COMPARE_PATH = `/compare/${SOURCE_COURSE.id}/${TARGET_COURSE.id}`;

function renderCompare(targetOverrides: Partial<Course> = {}): Promise<RenderedApp> {
  return renderApp({
    courses: [SOURCE_COURSE, { ...TARGET_COURSE, ...targetOverrides }],
    path: COMPARE_PATH,
  });
}

async function renderPlan(targetOverrides: Partial<Course> = {}): Promise<RenderedApp> {
  const app = await renderCompare(targetOverrides);
  await pressControl('Changeover plan', 'tab');
  return app;
}

describe('changes', () => {
  test('each change is listed with its coordinates', async () => {
    await renderCompare();

    expect(await findButtonTexts('Seesaw')).toEqual(['Seesaw', 'Moved 5.0 m', '23.0', '14.0']);
    expect(await findButtonTexts(/^Tunnel/)).toEqual([
      'Tunnel, 5.0 m',
      'Bend changed',
      '34.0',
      '5.0',
    ]);
    expect(await findButtonTexts('Barrel')).toEqual(['Barrel', 'Added', '15.0', '3.0']);
    expect(await findButtonTexts('Oxer')).toEqual(['Oxer', 'Removed', '10.0', '20.0']);
    expect(screen.getByText('1 unchanged')).toBeOnTheScreen();
  });

  test('each change is marked on the map', async () => {
    await renderCompare();
    await layOutMap();

    for (const symbol of ['moved', 'changed', 'added', 'removed']) {
      expect(screen.getByTestId(`${symbol}-marker`)).toBeOnTheScreen();
    }
  });

  test('swapping reverses the direction', async () => {
    await renderCompare();

    await pressControl('Swap the two courses');

    expect(screen.getByLabelText('From A2 to A1')).toBeOnTheScreen();
    expect(await findButtonTexts('Oxer')).toContain('Added');
  });

  test.each([
    ['a new position', { x: 23, y: 14 }, /^Seesaw/],
    ['an old position', { x: 20, y: 10 }, /^Seesaw/],
    ['a removed obstacle', { x: 10, y: 20 }, /^Oxer/],
  ])('tapping %s on the map opens its row', async (_, point, name) => {
    await renderCompare();
    await layOutMap();

    await tapMap(point);

    expect(screen.getByRole('button', { name })).toBeExpanded();
  });

  test('equal courses have no differences', async () => {
    await renderCompare({ obstacles: SOURCE_COURSE.obstacles });

    expect(await screen.findByText('No differences')).toBeOnTheScreen();
  });

  test('different ring sizes are noted even if no obstacle differs', async () => {
    await renderCompare({ obstacles: SOURCE_COURSE.obstacles, width: 36, length: 22 });

    expect(await screen.findByText(/from 40 × 24 m to 36 × 22 m/)).toBeOnTheScreen();
    expect(screen.queryByText('No differences')).toBeNull();
  });

  test('the origin chosen in Build mode applies', async () => {
    const courses = [SOURCE_COURSE, TARGET_COURSE];
    const { services, server } = await renderApp({
      courses,
      path: `/course/${SOURCE_COURSE.id}/build`,
    });
    await pressControl('Change the origin and units');
    await pressControl(/^From the centre baseline/, 'radio');

    screen.unmount();
    await renderApp({ services, server, path: COMPARE_PATH });

    expect(await findButtonTexts('Seesaw')).toEqual([
      'Seesaw',
      'Moved 5.0 m',
      '23.0',
      '2.0',
      'left',
    ]);
  });
});

describe('changeover plan', () => {
  test('a jump turned 180° leaves nothing to carry', async () => {
    const [jump, ...otherObstacles] = SOURCE_COURSE.obstacles;

    await renderPlan({ obstacles: [{ ...jump, rotation: 180 }, ...otherObstacles] });

    expect(screen.getByText('Nothing to carry')).toBeOnTheScreen();
  });

  test('a step that moves an obstacle names its turn too', async () => {
    await renderPlan(overrideObstacle(TARGET_COURSE, 1, { rotation: 270 }));

    expect(await findButtonTexts(/^Seesaw/)).toEqual([
      'Seesaw',
      'Move 5.0 m',
      'from 20.0 / 10.0\nTurn 90° clockwise',
      '23.0',
      '14.0',
    ]);
  });

  test('ticks survive a restart without a connection', async () => {
    const { services, server } = await renderPlan();
    act(() => services.setOnline(false));
    await pressControl(/Seesaw/, 'checkbox');

    screen.unmount();
    await renderApp({ services, server, path: COMPARE_PATH });
    await pressControl('Changeover plan', 'tab');

    expect(screen.getByRole('checkbox', { name: /Seesaw/ })).toBeChecked();
    expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
  });

  test('ticks do not apply to the opposite direction', async () => {
    await renderPlan();
    await pressControl(/Seesaw/, 'checkbox');

    await pressControl('Swap the two courses');

    expect(screen.getByText('0 of 4 done')).toBeOnTheScreen();
  });

  test('two people each get half of the steps and an area on the map', async () => {
    await renderPlan();
    await layOutMap();

    await pressControl('2', 'radio');

    expect(await screen.findAllByText('0 of 2 done')).toHaveLength(2);
    expect(screen.getAllByTestId('work-area')).toHaveLength(2);
  });

  test('the plan is shared as text', async () => {
    const { services } = await renderPlan();
    await pressControl('2', 'radio');
    await pressControl(/Oxer/, 'checkbox');

    await pressControl('Share');

    expect(services.sharedTexts[0].split('\n')).toEqual([
      'Changeover from A1 to A2',
      '4 steps, 5.0 m to carry within the ring',
      'From the bottom-left corner: x (m) / y (m)',
      '',
      'Person 1',
      '☑ Oxer: Take out, at 10.0 / 20.0',
      '☐ Barrel: Bring in, at 15.0 / 3.0',
      '',
      'Person 2',
      '☐ Seesaw: Move 5.0 m, from 20.0 / 10.0 to 23.0 / 14.0',
      '    Entry 21.2 / 14.0',
      '    Exit 24.9 / 14.0',
      '☐ Tunnel, 5.0 m: Bend, at 34.0 / 5.0',
      '    Mouth 32.4 / 6.6',
      '    Mouth 35.6 / 6.6',
    ]);
  });

  test('a failure to share is reported', async () => {
    const { services } = await renderPlan();
    jest.spyOn(services.files, 'shareText').mockRejectedValue(new Error('shareText failed'));

    await pressControl('Share');

    expect(await screen.findByText('The plan could not be shared, try again')).toBeOnTheScreen();
  });
});
