import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createCourseFixture,
  createFixtureId,
  createObstacleFixture,
} from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { fillField, pressControl } from '@/dev/testing/userActions';
import type { Course } from '@/domain/course/types';

async function renderProperties(
  overrides: Partial<Course> = {},
): Promise<{ saveAndSync: () => Promise<Course | undefined> }> {
  const course = createCourseFixture(overrides);
  const otherCourse = createCourseFixture({
    id: createFixtureId(2),
    title: 'Other',
    labels: ['Training'],
  });
  const { server, user } = await renderApp({
    courses: [course, otherCourse],
    path: `/course/${course.id}/properties`,
  });

  async function saveAndSync(): Promise<Course | undefined> {
    await pressControl('Save');
    return waitFor(() => {
      const serverCourse = server.getCourses(user.id).find(({ id }) => id === course.id);
      expect(serverCourse?.version).toBe(2);
      return serverCourse;
    });
  }
  return { saveAndSync };
}

test('text properties are saved without surrounding spaces', async () => {
  const { saveAndSync } = await renderProperties();

  await fillField('Club', ' Agility Nord ');

  expect(await saveAndSync()).toMatchObject({ club: 'Agility Nord' });
});

test('a height preset sets the height in centimetres', async () => {
  const { saveAndSync } = await renderProperties();

  await pressControl('I 50', 'radio');

  expect(await saveAndSync()).toMatchObject({ height: 50 });
});

test('a height typed in inches is stored in centimetres', async () => {
  const { saveAndSync } = await renderProperties({ units: 'ft' });

  await fillField('Jump height (in)', '20,5');

  expect(await saveAndSync()).toMatchObject({ height: 52.07 });
});

test('the picked event date is stored as a calendar date', async () => {
  const { saveAndSync } = await renderProperties();

  await pressControl(/Event date/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '2027-05-01');
  await pressControl('Done');

  expect(await saveAndSync()).toMatchObject({ eventDate: '2027-05-01' });
});

test('a label of another course is offered while typing', async () => {
  const { saveAndSync } = await renderProperties();

  await fillField('New label', 'tra');
  await pressControl('Add label Training');

  expect(await saveAndSync()).toMatchObject({ labels: ['Training'] });
});

test('a label that is typed but not added is saved too', async () => {
  const { saveAndSync } = await renderProperties();

  await fillField('New label', 'indoor');

  expect(await saveAndSync()).toMatchObject({ labels: ['indoor'] });
});

test('a 21st label is refused with the limit', async () => {
  await renderProperties({ labels: Array.from({ length: 20 }, (_, index) => `label ${index}`) });

  await fillField('New label', 'one more');

  expect(screen.getByRole('alert')).toHaveTextContent('A course can have at most 20 labels');
});

test('changing the units keeps the exact ring size and height', async () => {
  const { saveAndSync } = await renderProperties({ width: 60, length: 40, height: 60 });

  await pressControl('Feet', 'radio');

  expect(await saveAndSync()).toMatchObject({ units: 'ft', width: 60, length: 40, height: 60 });
});

test('a resize does not move the obstacles', async () => {
  const { saveAndSync } = await renderProperties({ obstacles: [createObstacleFixture()] });

  await fillField('Length (m)', '20,5');

  expect(await saveAndSync()).toMatchObject({ length: 20.5, obstacles: [{ x: 10, y: 10 }] });
});

test('a resize that leaves an obstacle outside is refused', async () => {
  await renderProperties({ obstacles: [createObstacleFixture({ x: 35.5 })] });

  await fillField('Width (m)', '30');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'An obstacle would be outside. Use at least 35.5 m.',
  );
});

test('a resize that swaps the sides is refused', async () => {
  await renderProperties();

  await fillField('Width (m)', '20');

  expect(screen.getByRole('alert')).toHaveTextContent('The width must stay the longer side');
});

test('going back with unsaved changes asks first', async () => {
  await renderProperties();
  await fillField('Judge', 'Guest judge');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('the list shows the new title after saving', async () => {
  await renderProperties();

  await fillField('Title', 'Summer Cup');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Actions for Summer Cup' })).toBeVisible();
});
