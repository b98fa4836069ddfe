import { screen } from '@testing-library/react-native';

import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { addUnnumberedObstacle, overrideRules } from '@/dev/testing/courseOverrides';
import { renderEditor } from '@/dev/testing/renderEditor';
import { fillField, pressControl, submitField } from '@/dev/testing/userActions';
import type { Course } from '@/domain/course/types';

/** Its legs are 4 m and 26 m long. */
const COURSE = createNumberedCourse([{ x: 5 }, { x: 9 }, { x: 35 }]);

async function openChecksTab(openedCourse: Course, tabName: string): Promise<void> {
  await renderEditor(openedCourse);
  await pressControl(/^Checks/);
  await pressControl(tabName, 'tab');
}

test('a course with no numbers says what to do first', async () => {
  await openChecksTab(createCourseFixture(), 'Findings');

  expect(screen.getByText('Nothing to check yet')).toBeOnTheScreen();
});

test('choosing a rule set lists findings with the measured value and the limit', async () => {
  await openChecksTab(COURSE, 'Findings');

  await pressControl('Choose a rule set');
  await pressControl('FCI agility', 'radio');
  await pressControl('Findings', 'tab');

  expect(screen.getByText('FCI agility (2023)')).toBeOnTheScreen();
  expect(screen.getByText('The dog takes 3 jumps; the minimum is 7.')).toBeOnTheScreen();
  expect(
    screen.getByText('The path from 1 to 2 is 4.0 m; the minimum is 5.0 m.'),
  ).toBeOnTheScreen();
});

test('the chip counts the findings', async () => {
  await renderEditor(overrideRules(COURSE, { minGap: 5, maxGap: 9 }));

  expect(screen.getByRole('button', { name: 'Checks: 2 findings' })).toBeOnTheScreen();
});

test('pressing a finding closes the sheet and shows it on the map', async () => {
  const message = 'The path from 2 to 3 runs through another obstacle (Table).';
  await openChecksTab(addUnnumberedObstacle(COURSE, { kind: 'table', x: 20 }), 'Findings');

  await pressControl(message);

  expect(screen.queryByRole('tab', { name: 'Findings' })).not.toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a limit is typed and reported in the units of the course', async () => {
  await openChecksTab({ ...COURSE, units: 'ft' }, 'Rules');

  await submitField('Min. gap (ft)', '18,5 ft');
  await pressControl('Findings', 'tab');

  expect(
    screen.getByText('The path from 1 to 2 is 13.0 ft; the minimum is 18.5 ft.'),
  ).toBeOnTheScreen();
});

test('a typed limit applies when the sheet closes before it is submitted', async () => {
  await openChecksTab(COURSE, 'Rules');

  await fillField('Max. gap (m)', '9');
  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Checks: 1 finding' })).toBeOnTheScreen();
});

test('emptying a limit turns it off', async () => {
  await openChecksTab(overrideRules(COURSE, { maxGap: 9 }), 'Rules');

  await submitField('Max. gap (m)', '');
  await pressControl('Findings', 'tab');

  expect(screen.getByText('No findings')).toBeOnTheScreen();
});

test('a maximum below the minimum is refused with the allowed range', async () => {
  await openChecksTab(overrideRules(COURSE, { minLength: 100 }), 'Rules');

  await submitField('Max. length (m)', '22');

  expect(screen.getByText(/100–1000/)).toBeOnTheScreen();
});

test('the dog size sets the limit for the distance from the handler area', async () => {
  const hoopersCourse = addUnnumberedObstacle(createNumberedCourse([{ kind: 'hoop', x: 17 }]), {
    kind: 'handlerArea',
    x: 2,
  });
  await openChecksTab(overrideRules(hoopersCourse, { ruleSet: 'fciHoopersH1' }), 'Rules');

  await pressControl('Small dogs', 'radio');
  await pressControl('Findings', 'tab');

  expect(
    screen.getByText('Number 1 is 14.0 m from the handler area; the maximum is 12.0 m.'),
  ).toBeOnTheScreen();
});

test.each([
  ['m', '3'],
  ['ft', '10'],
] as const)('a speed in %s per second gives the standard course time', async (units, speed) => {
  await openChecksTab({ ...COURSE, units }, 'Time');

  await submitField(`Speed (${units}/s)`, speed);

  expect(screen.getByText('10 s')).toBeOnTheScreen();
});

test('a speed that the server would refuse is refused with the allowed range', async () => {
  await openChecksTab(COURSE, 'Time');

  await submitField('Speed (m/s)', '35');

  expect(screen.getByText(/0\.5–10/)).toBeOnTheScreen();
});
