import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { OTHER_CREDENTIALS, TEST_CREDENTIALS } from '@/dev/InMemoryApiServer';
import { dragCanvas } from '@/dev/testing/canvasGestures';
import {
  createCourseFixture,
  createFixtureId,
  createNumberedCourse,
} from '@/dev/testing/courseFixtures';
import { flushUpdates, renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { renderEditor } from '@/dev/testing/renderEditor';
import { fillField, pressControl, signIn, signOut } from '@/dev/testing/userActions';

const COURSE = createNumberedCourse([{ x: 10 }, { x: 17 }]);

/** Renames the course to "Final" offline, then restarts the app on its list, still offline. */
async function renderWithPendingEdit(): Promise<RenderedApp> {
  const { server, services } = await renderApp({
    courses: [COURSE],
    path: `/course/${COURSE.id}/properties`,
  });
  act(() => services.setOnline(false));
  await fillField('Title', 'Final');
  await pressControl('Save');
  screen.unmount();
  return renderApp({ server, services });
}

test('acceptance check 9: an offline edit changes from pending to synced and reaches a second device', async () => {
  const { server, services } = await renderWithPendingEdit();
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  act(() => services.setOnline(true));
  expect(await screen.findByText('Synced')).toBeOnTheScreen();

  screen.unmount();
  await renderApp({ server });
  expect(await screen.findByText('Final')).toBeOnTheScreen();
});

test('the offline notice lasts until the device reconnects', async () => {
  const { services } = await renderWithPendingEdit();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  await act(async () => services.setOnline(true));

  expect(screen.queryByText(/^Offline|Can't sync/)).toBeNull();
});

test('an expired sign-in keeps a pending edit and uploads it after the next sign-in', async () => {
  const { server, services, user } = await renderWithPendingEdit();
  server.expireSignIns();
  act(() => services.setOnline(true));
  expect(await screen.findByText(/^Please sign in again/)).toBeOnTheScreen();

  await signIn(TEST_CREDENTIALS);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(server.getCourses(user.id)).toMatchObject([{ title: 'Final' }]);
});

test('an edit newer than a restored backup is uploaded after the next sign-in', async () => {
  const { server, services, user } = await renderWithPendingEdit();
  const restoreBackup = server.createBackup(user.id);
  act(() => services.setOnline(true));
  await screen.findByText('Synced');
  screen.unmount();
  restoreBackup();
  server.expireSignIns();
  await renderApp({ server, services });
  await screen.findByText(/^Please sign in again/);

  await signIn(TEST_CREDENTIALS);

  await waitFor(() => expect(server.getCourses(user.id)).toMatchObject([{ title: 'Final' }]));
});

test("a second account on the device neither sees nor uploads the first one's pending edit", async () => {
  const { server, services, user } = await renderWithPendingEdit();
  const otherUser = server.seedUser(OTHER_CREDENTIALS);
  await signOut();
  services.setOnline(true);

  await signIn(OTHER_CREDENTIALS);
  expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
  await signOut();
  await signIn(TEST_CREDENTIALS);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(server.getCourses(otherUser.id)).toEqual([]);
  expect(server.getCourses(user.id)).toMatchObject([{ title: 'Final' }]);
});

test('undoing a synced edit uploads the earlier layout', async () => {
  const { server, user } = await renderEditor(COURSE);
  await dragCanvas({ x: 17, y: 10 }, { x: 25, y: 10 });
  await waitFor(() => expect(server.getCourses(user.id)[0].obstacles[1].x).toBe(25));

  await pressControl('Undo');

  await waitFor(() => expect(server.getCourses(user.id)[0].obstacles[1].x).toBe(17));
});

test('the app uploads an edit as it goes to the background', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  addEventListener.mockClear();
  const { server, user } = await renderEditor(COURSE);
  await dragCanvas({ x: 17, y: 10 }, { x: 25, y: 10 });

  for (const [, listener] of addEventListener.mock.calls) listener('background');
  await flushUpdates();

  expect(server.getCourses(user.id)[0].version).toBe(2);
});

test('full storage is reported until a retry succeeds', async () => {
  const { services } = await renderApp({ courses: [COURSE] });
  services.setStorageFull(true);
  await pressControl('Actions for Spring Cup');
  await pressControl('Duplicate');
  expect(await screen.findByText(/^1 course couldn't be saved/)).toBeOnTheScreen();

  services.setStorageFull(false);
  await pressControl('Try again');

  expect(screen.queryByText(/couldn't be saved/)).toBeNull();
});

describe('a corrupt record', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    const otherCourse = createCourseFixture({ id: createFixtureId(2), title: 'Tuesday wraps' });
    app = await renderApp({ courses: [COURSE, otherCourse] });
    screen.unmount();
    app.services.storedItems.set(`user/${app.user.id}/course/${COURSE.id}`, '{damaged');
    app.services.setOnline(false);
    await renderApp(app);
  });

  test('is reported while the other courses load', () => {
    expect(screen.getByText(/^1 course on this device can't be read/)).toBeOnTheScreen();
    expect(screen.getByText('Tuesday wraps')).toBeOnTheScreen();
  });

  test("is archived when the server's version replaces it", async () => {
    act(() => app.services.setOnline(true));

    expect(await screen.findByText('Spring Cup')).toBeOnTheScreen();
    expect([...app.services.storedItems.values()]).toContain('{damaged');
  });
});
