import { getAccount } from '@/api/account';
import { putCourse } from '@/api/courses';
import type { InMemoryServices } from '@/dev/createInMemoryServices';
import { InMemoryApiServer, OTHER_CREDENTIALS, TEST_CREDENTIALS } from '@/dev/InMemoryApiServer';
import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { flushPromises } from '@/dev/testing/flushPromises';
import { interceptRequests, type RequestControls } from '@/dev/testing/interceptRequests';
import { createSignedInServices } from '@/dev/testing/startLibrary';

import { Session, type Account } from './Session';

let server: InMemoryApiServer;
let services: InMemoryServices;
let network: RequestControls;
let session: Session;
let account: Account;

async function restoreSession(): Promise<Session> {
  const restoredSession = new Session(services);
  await restoredSession.restore();
  return restoredSession;
}

beforeEach(async () => {
  server = new InMemoryApiServer();
  services = await createSignedInServices(server);
  network = interceptRequests(services.server);
  session = await restoreSession();
  ({ account } = session.state.getState() as { account: Account });
});

describe('start-up', () => {
  test('restores the sign-in without a request', () => {
    expect(session.state.getState()).toMatchObject({
      status: 'signedIn',
      profile: { user: { email: 'judge@example.com' } },
    });
    expect(network.listRequests('')).toEqual([]);
  });

  test('discards tokens that an uninstalled app left in the keychain', async () => {
    services.storedItems.clear();

    session = await restoreSession();

    expect(session.state.getState()).toEqual({ status: 'signedOut', expiredProfile: null });
    expect(await services.tokenStorage.readTokens()).toBeNull();
  });

  test('keeps the sign-in for the next start if the keychain cannot be read', async () => {
    jest.spyOn(services.tokenStorage, 'readTokens').mockRejectedValueOnce(new Error('locked'));
    await restoreSession();

    expect((await restoreSession()).state.getState().status).toBe('signedIn');
  });
});

describe('requests', () => {
  test('time out after 15 s', async () => {
    await getAccount(account.client);

    expect(network.listRequests('GET')).toMatchObject([{ timeout: 15_000 }]);
  });

  test('with an expired token share one refresh', async () => {
    server.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => getAccount(account.client)));

    expect(network.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['a 503', () => network.respondOnce('POST /auth/refresh', 503)],
    ['a timeout', () => network.dropNextResponse('POST /auth/refresh')],
  ])('keep the sign-in after %s from refresh', async (_name, failRefresh) => {
    server.expireAccessTokens();
    failRefresh();

    await expect(getAccount(account.client)).rejects.toThrow();

    expect(session.state.getState().status).toBe('signedIn');
  });

  test('end the sign-in and clear its tokens after a 401 from refresh', async () => {
    server.expireSignIns();

    await expect(getAccount(account.client)).rejects.toMatchObject({ status: 401 });

    expect(session.state.getState()).toMatchObject({
      status: 'signedOut',
      expiredProfile: { user: { email: 'judge@example.com' } },
    });
    expect(await services.tokenStorage.readTokens()).toBeNull();
  });

  test("of one account are not retried with the next account's token", async () => {
    const otherUser = server.seedUser(OTHER_CREDENTIALS);
    server.expireAccessTokens();
    const deliverResponse = network.delayNextResponse('PUT');
    const request = putCourse(account.client, { ...createCourseFixture(), baseVersion: 0 });
    await flushPromises();

    await session.signOut();
    await session.signIn(OTHER_CREDENTIALS);
    deliverResponse();

    await expect(request).rejects.toThrow();
    expect(server.getCourses(otherUser.id)).toEqual([]);
  });

  test.each([
    ['succeeds', () => server.expireAccessTokens()],
    ['returns 401', () => server.expireSignIns()],
  ])('leave the next account alone when a late refresh %s', async (_name, expireTokens) => {
    server.seedUser(OTHER_CREDENTIALS);
    expireTokens();
    const deliverResponse = network.delayNextResponse('POST /auth/refresh');
    const request = getAccount(account.client);
    await flushPromises();
    await session.signOut();
    await session.signIn(OTHER_CREDENTIALS);
    const expectedTokens = await services.tokenStorage.readTokens();

    deliverResponse();
    await expect(request).rejects.toThrow();
    await flushPromises();

    expect(session.state.getState().status).toBe('signedIn');
    expect(await services.tokenStorage.readTokens()).toEqual(expectedTokens);
  });
});

describe('sign-in and sign-out', () => {
  test('signing out works offline and lasts', async () => {
    services.setOnline(false);

    await session.signOut();

    expect((await restoreSession()).state.getState()).toEqual({
      status: 'signedOut',
      expiredProfile: null,
    });
  });

  test('a sign-in that cannot reach the server stores nothing', async () => {
    await session.signOut();
    services.setOnline(false);

    await expect(session.signIn(TEST_CREDENTIALS)).rejects.toMatchObject({ code: 'unreachable' });

    expect(services.storedItems.size).toBe(0);
    expect(await services.tokenStorage.readTokens()).toBeNull();
  });

  test('signing in works with full storage', async () => {
    await session.signOut();
    services.setStorageFull(true);

    await session.signIn(TEST_CREDENTIALS);

    expect(session.state.getState().status).toBe('signedIn');
  });
});

describe('preferences', () => {
  test('changed offline survive a restart and are sent later', async () => {
    services.setOnline(false);
    session.updatePreferences({ units: 'ft' });
    await flushPromises();
    session = await restoreSession();

    services.setOnline(true);
    await session.syncPreferences();

    expect(server.findUser('judge@example.com')?.units).toBe('ft');
  });

  test('changed during a request are not undone by its response', async () => {
    const deliverResponse = network.delayNextResponse('GET /account');
    void session.syncPreferences();
    await flushPromises();

    session.updatePreferences({ language: 'da' });
    deliverResponse();
    await flushPromises();

    expect(session.state.getState()).toMatchObject({
      profile: { user: { language: 'da' }, pendingPreferences: null },
    });
  });
});

describe('account deletion', () => {
  test("removes only that user's keys, and ignores later writes", async () => {
    await account.storage.setItem('course/1', 'own');
    await services.storage.setItem('user/other/course/1', 'other');

    await session.deleteAccount({ password: 'long-password' });
    await account.storage.setItem('course/2', 'late');

    expect([...services.storedItems.keys()]).toEqual(['user/other/course/1']);
  });

  test('completes when another request notices the revoked tokens first', async () => {
    await account.storage.setItem('course/1', 'own');
    const deliverResponse = network.delayNextResponse('POST /account/deletion');
    const deletion = session.deleteAccount({ password: 'long-password' });
    await flushPromises();
    await session.syncPreferences();

    deliverResponse();
    await deletion;

    expect(services.storedItems.size).toBe(0);
  });
});
