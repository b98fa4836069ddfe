import { act, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { createInMemoryServices, type InMemoryServices } from '@/dev/createInMemoryServices';
import { InMemoryApiServer, TEST_CREDENTIALS } from '@/dev/InMemoryApiServer';
import { getMapLabels, layOutMap } from '@/dev/testing/canvasGestures';
import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { flushUpdates, renderApp } from '@/dev/testing/renderApp';
import { pressControl, signIn } from '@/dev/testing/userActions';

const SINGLE_SET_COURSE = createNumberedCourse(
  [
    { x: 5, y: 5 },
    { x: 8, y: 9 },
  ],
  { judge: 'Anna Berg' },
);
const [FIRST_SET] = SINGLE_SET_COURSE.numberSets;
const COURSE = {
  ...SINGLE_SET_COURSE,
  numberSets: [FIRST_SET, { setNo: 2, entries: FIRST_SET.entries.slice(0, 1) }],
};

type SeededShare = {
  server: InMemoryApiServer;
  services: InMemoryServices;
  path: string;
  ownerId: string;
};

function seedShare(kind: Schemas['ShareKind']): SeededShare {
  const server = new InMemoryApiServer();
  const owner = server.seedUser({ email: 'owner@example.com' });
  server.seedCourses(owner.id, [COURSE]);
  const { token } = server.seedShareLink(owner.id, COURSE.id, kind);
  return {
    server,
    services: createInMemoryServices(server),
    path: `/s/${token}`,
    ownerId: owner.id,
  };
}

test('a full link shows the numbered map and the properties without an account', async () => {
  await renderApp({ ...seedShare('full'), isSignedIn: false });

  await layOutMap();

  expect(getMapLabels('number')).toEqual(['1', '2']);
  expect(screen.getByText('Anna Berg')).toBeOnTheScreen();
});

test('a visitor can switch the number set', async () => {
  await renderApp({ ...seedShare('full'), isSignedIn: false });
  await layOutMap();

  await pressControl('Set 2', 'tab');

  expect(getMapLabels('number')).toEqual(['1']);
});

test('a visitor can hide a path', async () => {
  await renderApp({ ...seedShare('full'), isSignedIn: false });
  await layOutMap();
  expect(screen.getByTestId('dog-path', { includeHiddenElements: true })).toBeOnTheScreen();

  await pressControl('Dog path', 'switch');

  expect(screen.queryByTestId('dog-path', { includeHiddenElements: true })).toBeNull();
});

test('a visitor can open Build mode', async () => {
  await renderApp({ ...seedShare('full'), isSignedIn: false });

  await pressControl('Build mode');

  expect(await screen.findByText('5.0 m from 1')).toBeOnTheScreen();
});

test('Back leads from a Build mode URL to the map', async () => {
  const share = seedShare('full');
  await renderApp({ ...share, path: `${share.path}?buildSetNo=1`, isSignedIn: false });

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Spring Cup' })).toBeOnTheScreen();
});

test('a crew link shows the layout without numbers', async () => {
  await renderApp({ ...seedShare('crew'), isSignedIn: false });

  await layOutMap();

  expect(screen.getByText(/^This link shows the layout only/)).toBeOnTheScreen();
  expect(getMapLabels('number')).toEqual([]);
});

test('a signed-in user saves a copy under a new id', async () => {
  const { server, user } = await renderApp(seedShare('full'));

  await pressControl('Save a copy');

  await waitFor(() => expect(server.getCourses(user.id)).toHaveLength(1));
  const [copy] = server.getCourses(user.id);
  expect(copy).toMatchObject({ title: 'Spring Cup', numberSets: COURSE.numberSets });
  expect(copy.id).not.toBe(COURSE.id);
});

test('a visitor returns to the link after signing in', async () => {
  await renderApp({ ...seedShare('full'), isSignedIn: false });

  await pressControl('Sign in to Pawcours to save a copy');
  await signIn(TEST_CREDENTIALS);

  expect(await screen.findByRole('button', { name: 'Save a copy' })).toBeOnTheScreen();
});

test('a link to a deleted course is no longer shared', async () => {
  const share = seedShare('full');
  share.server.seedCourses(share.ownerId, [{ ...COURSE, deletedAt: '2027-01-01T10:00:00.000Z' }]);

  await renderApp({ ...share, isSignedIn: false });

  expect(
    screen.getByRole('heading', { name: 'This course is no longer shared' }),
  ).toBeOnTheScreen();
});

test('a link opened offline loads on reconnect', async () => {
  const share = seedShare('full');
  share.services.setOnline(false);
  await renderApp({ ...share, isSignedIn: false });
  expect(screen.getByText("Can't reach the server, try again")).toBeOnTheScreen();

  await act(async () => share.services.setOnline(true));

  expect(await screen.findByRole('heading', { name: 'Spring Cup' })).toBeOnTheScreen();
});

test('Build mode opens after the connection is lost', async () => {
  const { services } = await renderApp({ ...seedShare('full'), isSignedIn: false });
  await act(async () => services.setOnline(false));

  await pressControl('Build mode');
  await flushUpdates();

  expect(screen.getByText('5.0 m from 1')).toBeOnTheScreen();
});

test('a link that has loaded once opens offline after a restart', async () => {
  const share = seedShare('crew');
  await renderApp({ ...share, isSignedIn: false });
  screen.unmount();
  share.services.setOnline(false);

  await renderApp({ ...share, isSignedIn: false });

  expect(await screen.findByRole('heading', { name: 'Spring Cup' })).toBeOnTheScreen();
  expect(screen.getByText(/as it was last loaded/)).toBeOnTheScreen();
});

test('Build mode shows the stale notice for a cached course', async () => {
  const share = seedShare('crew');
  await renderApp({ ...share, isSignedIn: false });
  screen.unmount();
  share.services.setOnline(false);

  await renderApp({ ...share, path: `${share.path}?buildSetNo=1`, isSignedIn: false });

  expect(await screen.findByText(/as it was last loaded/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Build mode' })).not.toBeOnTheScreen();
});

test('opening a link that is no longer shared removes its course from the device', async () => {
  const share = seedShare('full');
  await renderApp({ ...share, isSignedIn: false });
  screen.unmount();
  share.server.seedCourses(share.ownerId, [{ ...COURSE, deletedAt: '2027-01-01T10:00:00.000Z' }]);

  await renderApp({ ...share, isSignedIn: false });

  expect([...share.services.storedItems.values()].join()).not.toContain('Spring Cup');
});

test('a link opens while storage is full', async () => {
  const share = seedShare('full');
  share.services.setStorageFull(true);

  await renderApp({ ...share, isSignedIn: false });

  expect(screen.getByRole('heading', { name: 'Spring Cup' })).toBeOnTheScreen();
});
