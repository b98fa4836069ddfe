import { screen } from '@testing-library/react-native';

import { getMapLabels, tapCanvas } from '@/dev/testing/canvasGestures';
import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { renderEditor } from '@/dev/testing/renderEditor';
import { pressControl } from '@/dev/testing/userActions';
import { copyNumberSet } from '@/domain/numbering/numberSets';

const STRAIGHT_COURSE = createNumberedCourse([{ x: 5 }, { kind: 'wall', x: 15 }, { x: 25 }]);

async function selectNumber(entryName: RegExp): Promise<void> {
  await pressControl('Number', 'tab');
  await pressControl('Running order');
  await pressControl(entryName, 'radio');
}

test('acceptance check 4: deleting obstacle 2 of 5 renumbers the rest and rebuilds the path', async () => {
  await renderEditor(
    createNumberedCourse([{ x: 5 }, { x: 12, y: 18 }, { x: 19 }, { x: 26 }, { x: 33 }]),
  );
  expect(screen.queryByText('28.0 m')).not.toBeOnTheScreen();

  await tapCanvas({ x: 12, y: 18 });
  await pressControl('Delete');

  expect(getMapLabels('number')).toEqual(['1', '2', '3', '4']);
  expect(screen.getByText('28.0 m')).toBeOnTheScreen();
});

test('acceptance check 6: adding a set is disabled on a course with 9 sets', async () => {
  const numberSets = Array.from({ length: 9 }, (_, index) => ({ setNo: index + 1, entries: [] }));
  await renderEditor(createCourseFixture({ numberSets }));

  await pressControl('Add a number set');

  expect(screen.getByRole('button', { name: 'Add a number set' })).toBeDisabled();
  expect(screen.getAllByRole('tab', { name: /^Set / })).toHaveLength(9);
});

test('a new set is shown empty, in Number mode', async () => {
  await renderEditor(STRAIGHT_COURSE);

  await pressControl('Add a number set');

  expect(screen.getByRole('tab', { name: 'Set 2' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Number' })).toBeSelected();
  expect(getMapLabels('number')).toEqual([]);
});

test('undo restores cleared numbers', async () => {
  await renderEditor(STRAIGHT_COURSE);
  await pressControl('Set 1', 'tab');
  await pressControl('Clear the numbers');
  expect(getMapLabels('number')).toEqual([]);

  await pressControl('Undo');

  expect(getMapLabels('number')).toEqual(['1', '2', '3']);
});

test('a number is inserted before the selected one', async () => {
  await renderEditor(STRAIGHT_COURSE);
  await selectNumber(/2\. Wall/);

  await pressControl('Insert before number 2');
  await tapCanvas({ x: 25, y: 10 });

  await pressControl(/^Running order/);
  expect(screen.getByText('2. Jump')).toBeOnTheScreen();
  expect(screen.getByText('3. Wall')).toBeOnTheScreen();
});

test.each([
  ['Take from other side', 'button'],
  ['Turn left', 'switch'],
])('"%s" changes the dog path in one tap', async (name, role) => {
  await renderEditor(createNumberedCourse([{ x: 5 }, { kind: 'wall', x: 15 }, { x: 15, y: 3 }]));
  await selectNumber(/2\. Wall/);
  const lengthChip = screen.getByRole('button', { name: /^Dog path length/ });
  const initialLength = lengthChip.props.accessibilityLabel.replace('Dog path length: ', '');
  expect(screen.getByText(initialLength)).toBeOnTheScreen();

  await pressControl(name, role);

  expect(screen.queryByText(initialLength)).not.toBeOnTheScreen();
});

test('a tap on a start line says that it takes no number', async () => {
  await renderEditor(createNumberedCourse([{ kind: 'start', x: 10, y: 10 }], { numberSets: [] }));
  await pressControl('Number', 'tab');

  await tapCanvas({ x: 10, y: 10 });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Start, finish and handler area take no number.',
  );
});

test('taking a seesaw from the other side says that its number in another set changed too', async () => {
  await renderEditor(copyNumberSet(createNumberedCourse([{ x: 5 }, { kind: 'seesaw', x: 15 }]), 1));
  await selectNumber(/2\. Seesaw/);

  await pressControl('Take from other side');

  expect(screen.getByText(/its other numbers changed side too/)).toBeOnTheScreen();
});

test('Number mode explains how to change an existing number', async () => {
  await renderEditor(STRAIGHT_COURSE);

  await pressControl('Number', 'tab');

  expect(screen.getByText('Tap a number to change its side or turn')).toBeOnTheScreen();
});
