import { screen } from '@testing-library/react-native';

import { createCourseFixture, createFixtureId } from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userActions';
import { parseCourseImport } from '@/domain/import/parseCourseImport';

test('the library file holds every course except deleted ones', async () => {
  const courses = [
    createCourseFixture({ id: createFixtureId(1), title: 'Morning' }),
    createCourseFixture({ id: createFixtureId(2), deletedAt: '2027-01-01T10:00:00.000Z' }),
    createCourseFixture({ id: createFixtureId(3), title: 'Evening' }),
  ];
  const { services } = await renderApp({ courses, path: '/settings' });

  await pressControl(/Export all courses/);

  const text = String(services.sharedFiles[0].content);
  expect(parseCourseImport(text).courses).toMatchObject([
    { title: 'Morning' },
    { title: 'Evening' },
  ]);
});

test('an export after a failed sync says that the file may lack courses', async () => {
  const { services, server } = await renderApp({ courses: [createCourseFixture()] });
  screen.unmount();
  services.setOnline(false);
  await renderApp({ services, server, path: '/settings' });

  await pressControl(/Export all courses/);

  expect(await screen.findByText(/only the courses on this device/)).toBeOnTheScreen();
});

test('an empty library gives a message instead of a file', async () => {
  const { services } = await renderApp({ path: '/settings' });

  await pressControl(/Export all courses/);

  expect(screen.getByText('There are no courses to export yet')).toBeOnTheScreen();
  expect(services.sharedFiles).toEqual([]);
});

test('a failed export is reported', async () => {
  const { services } = await renderApp({ courses: [createCourseFixture()], path: '/settings' });
  jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('Storage is full'));

  await pressControl(/Export all courses/);

  expect(await screen.findByText('Export failed, try again')).toBeOnTheScreen();
});
