import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { dragCanvas, tapCanvas } from '@/dev/testing/canvasGestures';
import {
  createCourseFixture,
  createFixtureId,
  createNumberedCourse,
} from '@/dev/testing/courseFixtures';
import { renderEditor } from '@/dev/testing/renderEditor';
import { fillField, pressControl } from '@/dev/testing/userActions';

const COURSE = createNumberedCourse([
  { x: 5, y: 10 },
  { kind: 'seesaw', x: 20, y: 10 },
]);

test('a mode shows its hint until it is first used', async () => {
  await renderEditor(createCourseFixture());
  expect(await screen.findByText('Pick an obstacle, then tap the ring')).toBeOnTheScreen();

  await tapCanvas({ x: 10, y: 10 });
  await pressControl('Undo');

  expect(screen.queryByText('Pick an obstacle, then tap the ring')).not.toBeOnTheScreen();
});

test('the palette of a hoopers course holds all 19 kinds and starts with the hoop', async () => {
  await renderEditor(createCourseFixture({ type: 'hooper' }));

  const paletteItems = screen.getAllByRole('radio');

  expect(paletteItems).toHaveLength(19);
  expect(paletteItems[0]).toHaveAccessibleName('Hoop');
  expect(paletteItems[0]).toBeChecked();
});

test.each([
  { scrollOffset: 0, expectedCues: ['scroll-cue-right'] },
  { scrollOffset: 300, expectedCues: ['scroll-cue-left', 'scroll-cue-right'] },
  { scrollOffset: 640, expectedCues: ['scroll-cue-left'] },
])(
  'the palette at offset $scrollOffset shows $expectedCues',
  async ({ scrollOffset, expectedCues }) => {
    await renderEditor(createCourseFixture());
    const palette = screen.getByTestId('tool-scroll-view');
    fireEvent(palette, 'layout', { nativeEvent: { layout: { width: 360, height: 70 } } });
    fireEvent(palette, 'contentSizeChange', 1000, 70);

    fireEvent.scroll(palette, { nativeEvent: { contentOffset: { x: scrollOffset } } });

    expect(screen.getAllByTestId(/^scroll-cue/).map(({ props }) => props.testID)).toEqual(
      expectedCues,
    );
  },
);

test('the hardware back button clears the selection before it leaves the editor', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderEditor(COURSE);
  await tapCanvas({ x: 5, y: 10 });
  // Android calls the most recently added listener first.
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

  const isFirstPressConsumed = await act(async () => handleBackPress());

  expect(isFirstPressConsumed).toBe(true);
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  expect(handleBackPress()).toBe(false);
});

describe('a dismissed offer to reset the dog path', () => {
  async function dismissOffer(): Promise<void> {
    const points = [
      { x: 5, y: 10 },
      { x: 22, y: 10 },
    ];
    await renderEditor({ ...COURSE, paths: [{ setNo: 1, kind: 'dog', points, isManual: true }] });
    await dragCanvas({ x: 5, y: 10 }, { x: 5, y: 15 });
    await pressControl('Close');
  }

  test('is not repeated for the next move', async () => {
    await dismissOffer();

    await dragCanvas({ x: 5, y: 15 }, { x: 5, y: 20 });

    expect(screen.queryByRole('button', { name: 'Reset to auto' })).not.toBeOnTheScreen();
  });

  test('returns when the side of a number changes', async () => {
    await dismissOffer();
    await pressControl('Details');

    await pressControl('Take from other side');

    expect(screen.getByRole('button', { name: 'Reset to auto' })).toBeOnTheScreen();
  });
});

test('leg lengths stay shown when the course is opened again', async () => {
  await renderEditor(COURSE);
  await pressControl('Paths', 'tab');
  await pressControl('Show');
  await pressControl('Show all leg lengths', 'switch');
  await pressControl('Back');

  await pressControl(/^Spring Cup/);

  await pressControl(/^Dog path length/);
  expect(screen.getByRole('switch', { name: 'Show all leg lengths' })).toBeChecked();
});

test('the length chip shows the standard course time once a speed is set', async () => {
  await renderEditor(createNumberedCourse([{ x: 5 }, { x: 35 }]));
  await pressControl('Dog path length: 30.0 m');

  await fillField('Speed (m/s)', '2,5');
  await pressControl('Close');

  expect(screen.getByText('30.0 m · 12 s')).toBeOnTheScreen();
});

describe('nesting', () => {
  test('the next course opens over the previous one with no cost', async () => {
    await renderEditor(COURSE);

    await pressControl('Course menu');
    await pressControl('Next course from this one');

    expect(screen.getByRole('heading', { name: 'Spring Cup (next)' })).toBeOnTheScreen();
    expect(screen.getByText('0 moved · 0 heavy · 0.0 m')).toBeOnTheScreen();
  });

  test('the cost follows the edits over a chosen underlay', async () => {
    await renderEditor(COURSE, [{ ...COURSE, id: createFixtureId(9001), title: 'Morning class' }]);
    await pressControl('Course menu');
    await pressControl('Nest with a previous course');
    await pressControl(/Morning class/);

    await dragCanvas({ x: 20, y: 10 }, { x: 23, y: 14 });

    expect(screen.getByText('1 moved · 1 heavy · 5.0 m')).toBeOnTheScreen();
  });
});
