import { fireEvent, screen } from '@testing-library/react-native';

import { tapCanvas } from '@/dev/testing/canvasGestures';
import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { renderEditor } from '@/dev/testing/renderEditor';
import { fillField, pressControl, submitField } from '@/dev/testing/userActions';
import { setWindowSize, WINDOW_SIZES } from '@/dev/testing/windowSizes';

const COURSE = createNumberedCourse([
  { x: 10, y: 10 },
  { kind: 'tunnel', x: 20, length: 5, curve: 0 },
  { kind: 'weaves', x: 30, length: 6.6 },
]);

async function openObstacleList(): Promise<void> {
  await pressControl('Course menu');
  fireEvent.press(screen.getByText('Obstacle list'));
}

async function inspectObstacle(name: RegExp): Promise<void> {
  await openObstacleList();
  await pressControl(name);
}

test.each(['12.5', '12,5', ' 12.50 m '])(
  'the typed coordinate "%s" moves the obstacle to 12.5 m',
  async (text) => {
    await renderEditor(COURSE);
    await inspectObstacle(/^Jump · 1/);

    await submitField('x (m)', text);

    await pressControl('Close');
    await openObstacleList();
    expect(screen.getByText('x 12.5 m, y 10.0 m')).toBeOnTheScreen();
  },
);

test.each([
  ['41', 'Enter 0–40'],
  ['abc', 'Enter a number'],
])('the typed coordinate "%s" is refused with its cause', async (text, expectedMessage) => {
  await renderEditor(COURSE);
  await inspectObstacle(/^Jump · 1/);

  await submitField('x (m)', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a coordinate typed in feet is applied when the sheet is closed without submitting', async () => {
  await renderEditor({ ...COURSE, units: 'ft' });
  await inspectObstacle(/^Jump · 1/);

  await fillField('x (ft)', '50');
  await pressControl('Close');

  await openObstacleList();
  expect(screen.getByText('x 50.0 ft, y 33.0 ft')).toBeOnTheScreen();
});

test('a negative rotation is normalised', async () => {
  await renderEditor(COURSE);
  await inspectObstacle(/^Jump · 1/);

  await submitField('Rotation (°)', '-45°');

  expect(screen.getByLabelText('Rotation (°)')).toHaveDisplayValue('315');
});

test('a tunnel is bent in steps', async () => {
  await renderEditor(COURSE);
  await inspectObstacle(/^Tunnel/);

  await pressControl('Decrease: Bend');

  expect(screen.getByText('15° right')).toBeOnTheScreen();
});

test('weaves are shortened by one pole', async () => {
  await renderEditor(COURSE);
  await inspectObstacle(/^Weaves/);

  await pressControl('Decrease: Poles');

  expect(screen.getByText('11')).toBeOnTheScreen();
});

test('an obstacle is added and numbered without a gesture', async () => {
  await renderEditor(createCourseFixture());
  await openObstacleList();

  await pressControl('Add in the middle: Jump');
  await pressControl(/^Jump/);
  await pressControl('Add as number 1');

  expect(screen.getByRole('heading', { name: 'Jump · 1' })).toBeOnTheScreen();
});

test('a tablet shows the inspector beside an unrotated map', async () => {
  setWindowSize(WINDOW_SIZES.tablet);
  await renderEditor(COURSE);

  await pressControl(/^Jump · 1/);
  await pressControl('Move up');

  expect(screen.getByLabelText('y (m)')).toHaveDisplayValue('10.1');
});

describe('a coordinate that is typed on a tablet but not submitted', () => {
  async function typeCoordinate(): Promise<void> {
    setWindowSize(WINDOW_SIZES.tablet);
    await renderEditor(COURSE);
    await pressControl(/^Jump · 1/);
    await fillField('x (m)', '5');
  }

  test('is applied before a nudge', async () => {
    await typeCoordinate();

    await pressControl('Move right');

    expect(screen.getByLabelText('x (m)')).toHaveDisplayValue('5.1');
  });

  test('is applied before a copy', async () => {
    await typeCoordinate();

    await pressControl('Copy');

    expect(screen.getByLabelText('x (m)')).toHaveDisplayValue('6');
  });

  test('goes to its own obstacle when another one is tapped', async () => {
    await typeCoordinate();

    await tapCanvas({ x: 30, y: 10 });

    await pressControl('Close');
    expect(screen.getByText('x 5.0 m, y 10.0 m')).toBeOnTheScreen();
    expect(screen.getByText('x 30.0 m, y 10.0 m')).toBeOnTheScreen();
  });
});
