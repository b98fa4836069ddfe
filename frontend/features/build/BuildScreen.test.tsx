import { screen } from '@testing-library/react-native';

import { layOutMap, tapMap } from '@/dev/testing/canvasGestures';
import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { findButtonTexts } from '@/dev/testing/findButtonTexts';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userActions';
import { getEntries } from '@/domain/course/getEntries';
import type { Course } from '@/domain/course/types';

const COURSE = createNumberedCourse([
  { kind: 'jump', x: 5, y: 4 },
  { kind: 'aFrame', x: 15, y: 4 },
  { kind: 'tyre', x: 25, y: 4 },
]);
const [JUMP_ENTRY, A_FRAME_ENTRY, TYRE_ENTRY] = getEntries(COURSE, 1);
const BUILD_PATH = `/course/${COURSE.id}/build`;

function renderBuildMode(course: Course = COURSE): Promise<RenderedApp> {
  return renderApp({ courses: [course], path: BUILD_PATH });
}

async function chooseMeasuringOption(name: string | RegExp): Promise<void> {
  await pressControl('Change the origin and units');
  await pressControl(name, 'radio');
  await pressControl('Done');
}

test('acceptance check 12: obstacles at (0, 0) and (3, 4) are listed 5.0 m apart', async () => {
  await renderBuildMode(
    createNumberedCourse([
      { x: 0, y: 0 },
      { x: 3, y: 4 },
    ]),
  );

  expect(await screen.findByText('5.0 m from 1')).toBeOnTheScreen();
});

test('the total length of the dog path is shown', async () => {
  await renderBuildMode();

  expect(await screen.findByText('Dog path 20.0 m')).toBeOnTheScreen();
});

test('the display stays on only while Build mode is open', async () => {
  const { services } = await renderBuildMode();
  expect(services.isScreenKeptAwake()).toBe(true);

  await pressControl('Back');

  expect(services.isScreenKeptAwake()).toBe(false);
});

describe('selection', () => {
  test('an open row shows the ends and the length of the leg', async () => {
    await renderBuildMode();

    await pressControl('A-frame');

    for (const text of ['Entry', '12.9', 'Exit', '17.1', 'Along the dog’s path', '7.9 m']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('pressing a row highlights its obstacle on the map', async () => {
    await renderBuildMode();
    await layOutMap();

    await pressControl('A-frame');

    expect(screen.getByTestId('selection-outline')).toBeOnTheScreen();
  });

  test('tapping the map opens the row', async () => {
    await renderBuildMode();
    await layOutMap();

    await tapMap({ x: 25, y: 4 });

    expect(screen.getByRole('button', { name: '3' })).toBeExpanded();
  });

  test('a second tap on a repeated obstacle opens its next number', async () => {
    const entries = [JUMP_ENTRY, A_FRAME_ENTRY, { ...JUMP_ENTRY, number: 3 }];
    await renderBuildMode({ ...COURSE, numberSets: [{ setNo: 1, entries }] });
    await layOutMap();

    await tapMap({ x: 5, y: 4 });
    await tapMap({ x: 5, y: 4 });

    expect(screen.getByRole('button', { name: '3' })).toBeExpanded();
  });

  test('tapping an unnumbered obstacle opens its row in the checklist', async () => {
    await renderBuildMode({ ...COURSE, numberSets: [{ setNo: 1, entries: [JUMP_ENTRY] }] });
    await layOutMap();

    await tapMap({ x: 25, y: 4 });

    expect(await screen.findByRole('button', { name: 'Tyre' })).toBeExpanded();
  });
});

describe('measuring', () => {
  test.each([
    ['Feet', ['33.0 ft from 1', '49.0', '13.0']],
    ['From the top-right corner', ['10.0 m from 1', '25.0', '20.0']],
    [/^From the centre baseline/, ['10.0 m from 1', '15.0', '8.0', 'right']],
  ])('choosing %s shows %j', async (option, expectedTexts) => {
    await renderBuildMode();

    await chooseMeasuringOption(option);

    expect(await findButtonTexts('A-frame')).toEqual(['2', 'A-frame', ...expectedTexts]);
  });

  test('an obstacle that rounds onto the baseline has no side', async () => {
    await renderBuildMode(createNumberedCourse([{ x: 5, y: 11.96 }]));

    await chooseMeasuringOption(/^From the centre baseline/);

    expect(await findButtonTexts('Jump')).toEqual(['1', 'Jump', 'First obstacle', '5.0', '0.0']);
  });

  test('a course in feet is measured in feet by default', async () => {
    await renderBuildMode({ ...COURSE, units: 'ft' });

    expect(await screen.findByText('x (ft)')).toBeOnTheScreen();
  });

  test('the origin and units survive a restart', async () => {
    const { services, server } = await renderBuildMode();
    await chooseMeasuringOption('Feet');
    await chooseMeasuringOption('From the top-left corner');

    screen.unmount();
    await renderApp({ services, server, path: BUILD_PATH });

    expect(await findButtonTexts('Jump')).toEqual(['1', 'Jump', 'First obstacle', '16.5', '65.5']);
  });
});

describe('number sets', () => {
  const numberSets = [
    ...COURSE.numberSets,
    { setNo: 2, entries: [{ ...TYRE_ENTRY, number: 1 }] },
    { setNo: 3, entries: [] },
  ];

  test('another set can be chosen', async () => {
    await renderBuildMode({ ...COURSE, numberSets });

    await pressControl('Set 1');
    await pressControl('Set 2', 'radio');

    expect(await findButtonTexts('Tyre')).toEqual(['1', 'Tyre', 'First obstacle', '25.0', '4.0']);
  });

  test('the selected obstacle stays selected under its number in another set', async () => {
    await renderBuildMode({ ...COURSE, numberSets });
    await pressControl('Tyre');

    await pressControl('Set 1');
    await pressControl('Set 2', 'radio');

    expect(await screen.findByRole('button', { name: 'Tyre' })).toBeExpanded();
  });

  test('an empty set leads to the checklist', async () => {
    await renderBuildMode({ ...COURSE, numberSets, activeSet: 3 });

    await pressControl('Open the checklist');

    expect(screen.getByText('0 of 3 placed')).toBeOnTheScreen();
  });

  test('a course without numbers shows only the checklist', async () => {
    await renderBuildMode(createCourseFixture({ obstacles: COURSE.obstacles }));

    expect(await screen.findByText('0 of 3 placed')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });
});

test('a course without obstacles leads to the editor', async () => {
  await renderBuildMode(createCourseFixture());

  await pressControl('Add obstacles');

  expect(await screen.findByTestId('editor-canvas')).toBeOnTheScreen();
});
