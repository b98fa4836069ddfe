import { createFixtureId } from '@/dev/testing/courseFixtures';
import { SYNCED_COURSE, SyncFixture } from '@/dev/testing/SyncFixture';
import type { Course } from '@/domain/course/types';

let fixture: SyncFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await SyncFixture.create();
});

afterEach(() => {
  fixture.library.stop();
  jest.useRealTimers();
});

describe('push', () => {
  test('an uploaded course keeps its object identity', async () => {
    const savedCourse = fixture.editLocally({ title: 'Final' });

    await fixture.syncNow();

    expect(fixture.getRecord().syncState).toBe('synced');
    expect(fixture.getRecord().course).toBe(savedCourse);
  });

  test('a response acknowledges only the revision that was sent', async () => {
    const deliverResponse = fixture.network.delayNextResponse('PUT');
    fixture.network.respondOnce('PUT', 503);
    fixture.editLocally({ title: 'First' });
    await jest.advanceTimersByTimeAsync(1000);

    fixture.editLocally({ title: 'Second' });
    deliverResponse();
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.getRecord()).toMatchObject({
      syncState: 'pending',
      course: { title: 'Second' },
      base: { version: 2 },
    });
  });

  test('an edit after a lost response and a restart causes no conflict', async () => {
    fixture.network.delayNextResponse('PUT');
    fixture.editLocally({ title: 'First' });
    await jest.advanceTimersByTimeAsync(1000);
    fixture.editLocally({ title: 'Second' });

    await fixture.restartApp();

    expect(fixture.getRecord().syncState).toBe('synced');
    expect(fixture.getServerCourses()).toMatchObject([{ title: 'Second', version: 3 }]);
  });

  test('offline edits add no unacknowledged revisions after the first attempt', async () => {
    fixture.services.setOnline(false);

    for (const title of ['First', 'Second', 'Third']) {
      fixture.editLocally({ title });
      await fixture.syncNow();
    }

    expect(fixture.getRecord().unacknowledgedRevisionIds).toHaveLength(1);
  });

  test('a refused course stays pending with its reason and does not hold up the others', async () => {
    fixture.editLocally({ title: 'a'.repeat(81) });
    fixture.editLocally({ id: createFixtureId(2) });

    await fixture.syncNow();

    expect(fixture.getRecord()).toMatchObject({
      syncState: 'pending',
      refusal: { code: 'limit_exceeded', limit: 80 },
    });
    expect(fixture.getRecord(createFixtureId(2)).syncState).toBe('synced');
  });

  test('a refused course is not sent again until it is edited', async () => {
    fixture.editLocally({ title: 'a'.repeat(81) });
    await jest.advanceTimersByTimeAsync(300_000);
    expect(fixture.network.listRequests('PUT')).toHaveLength(1);

    fixture.editLocally({ title: 'Short' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(fixture.getRecord()).toMatchObject({ syncState: 'synced', refusal: null });
  });

  test('a 500 for one course does not prevent the pull', async () => {
    fixture.network.respondOnce('PUT', 500);
    fixture.editLocally({ title: 'Mine' });

    await fixture.editRemotely({ id: createFixtureId(2) });

    expect(fixture.getRecord().syncState).toBe('pending');
    expect(fixture.getRecord(createFixtureId(2)).syncState).toBe('synced');
  });

  test("a captive portal's 200 acknowledges nothing", async () => {
    fixture.network.respondOnce('PUT', 200, '<html>Welcome</html>');
    fixture.editLocally({ title: 'Mine' });

    await fixture.syncNow();

    expect(fixture.getRecord()).toMatchObject({ syncState: 'pending', base: { version: 1 } });
  });

  test('the schema version and unknown fields of a pulled course are sent back', async () => {
    await fixture.editRemotely({ schemaVersion: 2, surface: 'sand' } as Partial<Course>);

    fixture.editLocally({ ...fixture.getRecord().course, title: 'Mine' });
    await fixture.syncNow();

    const [request] = fixture.network.listRequests('PUT');
    expect(JSON.parse(request.data)).toMatchObject({ schemaVersion: 2, surface: 'sand' });
  });
});

describe('pull', () => {
  function seedCourses(length: number): void {
    const courses = Array.from({ length }, (_, index) => ({
      ...SYNCED_COURSE,
      id: createFixtureId(index),
    }));
    fixture.server.seedCourses(fixture.userId, courses);
  }

  test('a large pull reports its progress after each page', async () => {
    const completedCounts = new Set<number | undefined>();
    fixture.library.sync.status.subscribe(({ progress }) =>
      completedCounts.add(progress?.completedCount),
    );

    seedCourses(250);
    await fixture.syncNow();

    expect([...completedCounts]).toEqual([undefined, 100, 200]);
    expect(fixture.library.store.getRecords()).toHaveLength(251);
  });

  test('a page that timed out is requested again at a quarter of the size', async () => {
    fixture.network.dropNextResponse('GET /courses');

    await fixture.syncNow();
    await fixture.syncNow();

    expect(fixture.network.listRequests('GET /courses').at(-1)?.params.limit).toBe(25);
  });

  test('a restart resumes from the stored cursor', async () => {
    await fixture.restartApp();

    const lastRequest = fixture.network.listRequests('GET /courses').at(-1);
    expect(lastRequest?.params.since).toBe(fixture.getServerCourses()[0].updatedAt);
  });

  test('the stored cursor does not pass a course whose write failed', async () => {
    const { storage } = fixture.services;
    const { setItems } = storage;
    storage.setItems = (entries) =>
      entries[0][0].includes('/course/') ? Promise.reject(new Error('full')) : setItems(entries);
    await fixture.editRemotely({ title: 'Theirs' });

    await fixture.restartApp();

    expect(fixture.getRecord().course.title).toBe('Theirs');
  });
});

describe('a restored backup', () => {
  let restoreBackup: () => void;

  beforeEach(async () => {
    restoreBackup = fixture.server.createBackup(fixture.userId);
    fixture.editLocally({ title: 'Edited after the backup' });
    fixture.editLocally({ id: createFixtureId(2), title: 'Created after the backup' });
    await fixture.syncNow();
  });

  test('gets the newer work again, without a conflict', async () => {
    restoreBackup();

    await fixture.syncNow();
    await jest.advanceTimersByTimeAsync(2000);

    expect(
      fixture
        .getServerCourses()
        .map(({ title }) => title)
        .sort(),
    ).toEqual(['Created after the backup', 'Edited after the backup']);
    expect(fixture.getRecord().syncState).toBe('synced');
  });

  test('causes a conflict if another device has reused the version number', async () => {
    restoreBackup();

    await fixture.editRemotely({ title: 'Edited after the restore' });
    await jest.advanceTimersByTimeAsync(2000);

    expect(fixture.getRecord()).toMatchObject({
      syncState: 'conflict',
      course: { title: 'Edited after the backup' },
      serverCourse: { title: 'Edited after the restore', version: 2 },
    });
  });
});
