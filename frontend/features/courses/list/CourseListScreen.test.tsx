import { act, screen } from '@testing-library/react-native';

import {
  createCourseFixture,
  createCourseFixtures,
  createFixtureId,
} from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { fillField, pressControl } from '@/dev/testing/userActions';

const COURSES = [
  {
    title: 'Winter final',
    grade: '3',
    eventDate: '2027-02-27',
    labels: ['league'],
    editedAt: '2027-01-03T10:00:00.000Z',
  },
  { title: 'Tuesday wraps', labels: ['training'], editedAt: '2027-01-02T10:00:00.000Z' },
  { title: 'Coupe d’été', type: 'jumping' as const, editedAt: '2027-01-01T10:00:00.000Z' },
].map((overrides, index) => createCourseFixture({ id: createFixtureId(index), ...overrides }));

function getListedTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Actions for / })
    .map((button) => button.props.accessibilityLabel.replace('Actions for ', ''));
}

async function chooseFilter(facetName: string, value: string): Promise<void> {
  await pressControl(facetName);
  await pressControl(value, 'checkbox');
  await pressControl('Done');
}

async function deleteCourse(title: string): Promise<void> {
  await pressControl(`Actions for ${title}`);
  await pressControl('Delete');
  await screen.findByText('Delete this course?');
  await pressControl('Delete');
}

test.each(['Agility · Grade 3', '27 Feb 2027', 'league', 'Synced'])(
  'a row shows %j',
  async (expectedText) => {
    await renderApp({ courses: [COURSES[0]] });

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test('acceptance check 8: filtering by a label lists only the course that has it', async () => {
  await renderApp({ courses: COURSES });

  await chooseFilter('Label', 'training');

  expect(getListedTitles()).toEqual(['Tuesday wraps']);
});

test('clearing the filters lists every course again', async () => {
  await renderApp({ courses: COURSES });
  await chooseFilter('Type', 'Jumping');

  await pressControl('Clear filters');

  expect(getListedTitles()).toHaveLength(3);
});

test('search ignores case and accents', async () => {
  await renderApp({ courses: COURSES });

  await fillField('Search courses', 'ETE');

  expect(getListedTitles()).toEqual(['Coupe d’été']);
});

test('a search without a match has its own state', async () => {
  await renderApp({ courses: COURSES });

  await fillField('Search courses', 'hoopers');

  expect(screen.getByText('No course matches')).toBeVisible();
});

test('a library of 500 courses renders only the rows near the viewport', async () => {
  const courses = createCourseFixtures(500);

  await renderApp({ courses });

  expect((await screen.findAllByText('Spring Cup')).length).toBeLessThan(30);
});

test('duplicating adds a copy', async () => {
  await renderApp({ courses: [COURSES[0]] });

  await pressControl('Actions for Winter final');
  await pressControl('Duplicate');

  expect(getListedTitles().sort()).toEqual(['Winter final', 'Winter final (copy)']);
});

test('a course is hidden after its deletion is confirmed', async () => {
  await renderApp({ courses: COURSES });

  await deleteCourse('Winter final');

  expect(getListedTitles().sort()).toEqual(['Coupe d’été', 'Tuesday wraps']);
});

test('Recently deleted restores a course', async () => {
  await renderApp({ courses: [COURSES[0]] });
  await deleteCourse('Winter final');

  await pressControl('Settings');
  await pressControl('Recently deleted');
  await pressControl('Restore Winter final');
  await pressControl('My courses');

  expect(getListedTitles()).toEqual(['Winter final']);
});

test('picking two courses opens Compare from the first to the second', async () => {
  await renderApp({ courses: COURSES });

  await pressControl('Compare two courses');
  await pressControl(/Tuesday wraps/, 'checkbox');
  await pressControl(/Winter final/, 'checkbox');

  expect(
    await screen.findByRole('heading', { name: 'From Tuesday wraps to Winter final' }),
  ).toBeVisible();
});

test('picking a deleted course with a conflict opens the conflict', async () => {
  const course = createCourseFixture({ id: createFixtureId(9), title: 'Club night' });
  const { server, services, user } = await renderApp({ courses: [...COURSES, course] });
  await act(async () => services.setOnline(false));
  await deleteCourse('Club night');
  server.seedCourses(user.id, [{ ...course, judge: 'Guest judge' }]);
  await act(async () => services.setOnline(true));

  await pressControl('Compare two courses');
  await pressControl(/Club night/, 'checkbox');

  expect(await screen.findByText('Choose a version')).toBeVisible();
});

test('an empty list opens an example course in the editor', async () => {
  await renderApp();

  await pressControl('Example hoopers course');

  expect(await screen.findByRole('heading', { name: 'Example hoopers course' })).toBeVisible();
});
