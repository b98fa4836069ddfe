import { act, screen } from '@testing-library/react-native';

import { createInMemoryServices } from '@/dev/createInMemoryServices';
import { InMemoryApiServer, OTHER_CREDENTIALS, TEST_CREDENTIALS } from '@/dev/InMemoryApiServer';
import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { interceptRequests } from '@/dev/testing/interceptRequests';
import { renderApp } from '@/dev/testing/renderApp';
import { pressControl, signIn, signOut } from '@/dev/testing/userActions';

const COURSE = createNumberedCourse([{ x: 10 }, { x: 17 }]);
const NEXT_COURSE = { ...COURSE, id: createFixtureId(2), title: 'Final' };
const COURSE_PATH = `/course/${COURSE.id}`;

test.each([
  '/new',
  '/settings',
  '/import',
  '/deleted',
  COURSE_PATH,
  `${COURSE_PATH}/properties`,
  `${COURSE_PATH}/export`,
  `${COURSE_PATH}/build`,
  `/compare/${COURSE.id}/${NEXT_COURSE.id}`,
])('a sign-in that expires on %s leads to Sign in', async (path) => {
  const { server } = await renderApp({ courses: [COURSE, NEXT_COURSE], path });

  await act(async () => server.expireSignIns());

  expect(await screen.findByText(/^Please sign in again/)).toBeOnTheScreen();
});

test('the URL of a course waits for the first sync before reporting it as missing', async () => {
  const server = new InMemoryApiServer();
  const services = createInMemoryServices(server);
  interceptRequests(services.server).delayNextResponse('GET /courses');
  await renderApp({ server, services, courses: [COURSE], path: COURSE_PATH, isSignedIn: false });

  await signIn(TEST_CREDENTIALS);

  expect(screen.getByRole('button', { name: 'My courses' })).toBeVisible();
  expect(screen.queryByText('Course not found')).toBeNull();
});

describe('a URL opened while signed out', () => {
  let server: InMemoryApiServer;

  beforeEach(async () => {
    const path = `${COURSE_PATH}/properties`;
    ({ server } = await renderApp({ courses: [COURSE], path, isSignedIn: false }));
    await signIn(TEST_CREDENTIALS);
  });

  test('is shown after sign-in', async () => {
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Spring Cup');
  });

  test('is not shown again to the next account', async () => {
    server.seedUser(OTHER_CREDENTIALS);
    await pressControl('Back');
    await signOut();

    await signIn(OTHER_CREDENTIALS);

    expect(await screen.findByText('No courses yet')).toBeVisible();
  });
});
