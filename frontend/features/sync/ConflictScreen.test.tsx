import { act, screen, waitFor } from '@testing-library/react-native';

import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { fillField, pressControl } from '@/dev/testing/userActions';
import type { Course } from '@/domain/course/types';

const COURSE = createNumberedCourse([{ x: 10 }, { x: 17 }]);
const PROPERTIES_PATH = `/course/${COURSE.id}/properties`;
const CONFLICT_PATH = `/course/${COURSE.id}/conflict`;

/** Renames the course to "Mine" offline while another device makes `remoteChanges`. */
async function renderConflict(remoteChanges: Partial<Course>): Promise<RenderedApp> {
  const { server, services, user } = await renderApp({ courses: [COURSE], path: PROPERTIES_PATH });
  act(() => services.setOnline(false));
  await fillField('Title', 'Mine');
  await pressControl('Save');
  screen.unmount();
  server.seedCourses(user.id, [{ ...COURSE, ...remoteChanges }]);
  services.setOnline(true);
  const app = await renderApp({ server, services });
  await pressControl('Resolve');
  return app;
}

test('acceptance check 10: after offline edits on two devices, the second shows a conflict and offers a choice', async () => {
  const { server } = await renderApp({ courses: [COURSE] });
  const devices = [];
  for (const title of ['From the phone', 'From the tablet']) {
    screen.unmount();
    const { services } = await renderApp({ server, path: PROPERTIES_PATH });
    act(() => services.setOnline(false));
    await fillField('Title', title);
    await pressControl('Save');
    devices.push(services);
  }

  for (const services of devices) {
    screen.unmount();
    services.setOnline(true);
    await renderApp({ server, services });
  }

  expect(await screen.findByText('Conflict')).toBeOnTheScreen();
  await pressControl(/^From the tablet/);
  expect(screen.getByText('From the phone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Keep mine' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Keep server' })).toBeEnabled();
});

test.each([
  ['Keep mine', ['Mine', 'Theirs (conflict copy)']],
  ['Keep server', ['Mine (conflict copy)', 'Theirs']],
])('"%s" keeps the other version as a conflict copy', async (choice, expectedTitles) => {
  const { server, user } = await renderConflict({ title: 'Theirs' });

  await pressControl(choice);

  await waitFor(() => expect(screen.getAllByText('Synced')).toHaveLength(2));
  expect(
    server
      .getCourses(user.id)
      .map(({ title }) => title)
      .sort(),
  ).toEqual(expectedTitles);
});

test('the screen says what differs and when the other version was edited', async () => {
  await renderConflict(
    createNumberedCourse([{ x: 10 }, { x: 20 }, { x: 30, kind: 'tyre' }], {
      editedAt: '2020-04-15T12:00:00.000Z',
    }),
  );

  expect(screen.getByText('1 obstacle is placed differently.')).toBeOnTheScreen();
  expect(screen.getByText('Numbers of set 1')).toBeOnTheScreen();
  expect(screen.getByText('1 × Tyre')).toBeOnTheScreen();
  expect(screen.getByText(/^Edited 1\d Apr 2020/)).toBeOnTheScreen();
});

test('the screen says when the other version was deleted', async () => {
  await renderConflict({ deletedAt: '2020-04-15T12:00:00.000Z' });

  expect(screen.getByText(/^Deleted 1\d Apr 2020/)).toBeOnTheScreen();
});

test('keeping a deletion from another device saves the local edit as a copy', async () => {
  await renderConflict({ deletedAt: '2020-04-15T12:00:00.000Z' });

  await pressControl('Keep server');

  expect(await screen.findByText('Mine (conflict copy)')).toBeOnTheScreen();
});

test('full storage keeps the conflict open and says why', async () => {
  const { services } = await renderConflict({ title: 'Theirs' });
  services.setStorageFull(true);

  await pressControl('Keep server');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Free up some space/);
  expect(screen.getByRole('button', { name: 'Keep server' })).toBeEnabled();
});

test('the URL of a course without a conflict says so', async () => {
  await renderApp({ courses: [COURSE], path: CONFLICT_PATH });

  expect(await screen.findByText('No conflict here')).toBeOnTheScreen();
});
