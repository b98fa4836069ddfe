import { SYNCED_COURSE, SyncFixture } from '@/dev/testing/SyncFixture';

let fixture: SyncFixture;

beforeEach(async () => {
  fixture = await SyncFixture.create();
});

afterEach(() => fixture.dispose());

/** Closes the socket first. Its reconnection takes at least a second. */
async function editRemotelyWithoutEvent(title: string): Promise<void> {
  const openSocket = jest.spyOn(fixture.services.server, 'openSocket');
  await fixture.restartApp();
  openSocket.mock.results[0].value.close();
  await fixture.editRemotely({ title });
  expect(fixture.getRecord().course.title).toBe('Spring Cup');
}

describe('triggers', () => {
  test('several edits are uploaded once, a second after the last', async () => {
    fixture.editLocally({ title: 'First' });
    await jest.advanceTimersByTimeAsync(900);
    fixture.editLocally({ title: 'Second' });
    await jest.advanceTimersByTimeAsync(999);
    expect(fixture.getRecord().syncState).toBe('pending');

    await jest.advanceTimersByTimeAsync(1);

    expect(fixture.getServerCourses()).toMatchObject([{ title: 'Second', version: 2 }]);
  });

  test('a WebSocket event starts a pull', async () => {
    await fixture.editRemotely({ title: 'Theirs' });

    expect(fixture.getRecord().course.title).toBe('Theirs');
  });

  test('reconnecting starts a sync at once', async () => {
    fixture.services.setOnline(false);
    fixture.editLocally({ title: 'Mine' });
    await jest.advanceTimersByTimeAsync(600_000);

    fixture.services.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.getRecord().syncState).toBe('synced');
  });

  test('returning to the foreground starts a sync', async () => {
    await editRemotelyWithoutEvent('Theirs');

    fixture.library.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.getRecord().course.title).toBe('Theirs');
  });

  test('leaving the foreground uploads the last edit without the delay', async () => {
    fixture.editLocally({ title: 'Mine' });

    fixture.library.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.getRecord().syncState).toBe('synced');
  });

  test('switching the number set uploads nothing', async () => {
    fixture.library.store.setActiveSet(SYNCED_COURSE.id, 2);

    await fixture.syncNow();

    expect(fixture.network.listRequests('PUT')).toEqual([]);
    expect(fixture.getRecord()).toMatchObject({ syncState: 'synced', course: { activeSet: 2 } });
  });
});

describe('scheduling', () => {
  test('requests during a sync wait for it and run as one', async () => {
    const initialCount = fixture.network.listRequests('GET /courses').length;
    const deliverResponse = fixture.network.delayNextResponse('GET /courses');
    for (const title of ['First', 'Second', 'Third']) await fixture.editRemotely({ title });
    expect(fixture.network.listRequests('GET /courses')).toHaveLength(initialCount + 1);

    deliverResponse();
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.network.listRequests('GET /courses')).toHaveLength(initialCount + 2);
  });

  test('a 503 leaves the course pending and is retried within 2 s', async () => {
    fixture.network.respondOnce('PUT', 503);
    fixture.editLocally({ title: 'Mine' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(fixture.getRecord().syncState).toBe('pending');

    await jest.advanceTimersByTimeAsync(2000);

    expect(fixture.getRecord().syncState).toBe('synced');
  });

  test('an edit that full storage refuses is still uploaded', async () => {
    fixture.services.setStorageFull(true);

    fixture.editLocally({ title: 'Mine' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(fixture.getServerCourses()).toMatchObject([{ title: 'Mine' }]);
  });

  test('a failed write is retried while offline', async () => {
    fixture.services.setOnline(false);
    fixture.services.setStorageFull(true);
    fixture.editLocally({ title: 'Mine' });
    await jest.advanceTimersByTimeAsync(10_000);

    fixture.services.setStorageFull(false);
    await jest.advanceTimersByTimeAsync(60_000);
    await fixture.restartApp();

    expect(fixture.getRecord().course.title).toBe('Mine');
  });

  test('stopping during a sync leaves no timer', async () => {
    const deliverResponse = fixture.network.delayNextResponse('PUT');
    fixture.editLocally({ title: 'Mine' });
    await jest.advanceTimersByTimeAsync(1000);

    fixture.library.stop();
    deliverResponse();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the WebSocket', () => {
  test('reconnects within 2 s and pulls what it missed', async () => {
    await editRemotelyWithoutEvent('Theirs');

    await jest.advanceTimersByTimeAsync(2000);

    expect(fixture.getRecord().course.title).toBe('Theirs');
  });

  test('reconnects with a refreshed token after close code 4401', async () => {
    fixture.server.expireAccessTokens();
    await fixture.editRemotely({ title: 'Theirs' });

    await jest.advanceTimersByTimeAsync(2000);

    expect(fixture.getRecord().course.title).toBe('Theirs');
  });

  test('is replaced after 60 s without a message', async () => {
    const openSocket = jest.spyOn(fixture.services.server, 'openSocket');

    await jest.advanceTimersByTimeAsync(60_000);

    expect(openSocket).toHaveBeenCalledTimes(1);
  });
});
