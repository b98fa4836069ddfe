import { createCourseFixtures, createFixtureId } from '@/dev/testing/courseFixtures';
import { SyncFixture } from '@/dev/testing/SyncFixture';
import type { Course } from '@/domain/course/types';

let fixture: SyncFixture;

beforeEach(async () => {
  fixture = await SyncFixture.create();
});

afterEach(() => fixture.dispose());

describe('push', () => {
  test('an edit made during a long upload is sent with the next batch', async () => {
    const deliverResponse = fixture.network.delayNextResponse('PUT');
    await fixture.library.store.addCourses(createCourseFixtures(50));
    await jest.advanceTimersByTimeAsync(1000);

    fixture.editLocally({ title: 'Final' });
    deliverResponse();
    await jest.advanceTimersByTimeAsync(0);

    const titles = fixture.getServerCourses().map(({ title }) => title);
    expect(titles).toHaveLength(51);
    expect(titles.indexOf('Final')).toBe(5);
  });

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

  test('a refused course is not sent again by itself', async () => {
    fixture.editLocally({ title: 'a'.repeat(81) });

    await jest.advanceTimersByTimeAsync(300_000);

    expect(fixture.network.listRequests('PUT')).toHaveLength(1);
  });

  test('a refused course is sent again after an edit', async () => {
    fixture.editLocally({ title: 'a'.repeat(81) });
    await fixture.syncNow();

    fixture.editLocally({ title: 'Short' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(fixture.getRecord()).toMatchObject({ syncState: 'synced', refusal: null });
  });

  test.each([400, 403, 500])('a %i for one course does not prevent the pull', async (status) => {
    fixture.network.respondOnce('PUT', status);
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
  test('a large pull reports its progress after each page', async () => {
    const completedCounts = new Set<number | undefined>();
    fixture.library.sync.status.subscribe(({ progress }) =>
      completedCounts.add(progress?.completedCount),
    );

    fixture.server.seedCourses(fixture.userId, createCourseFixtures(250));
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

  test.each<[string, () => Promise<void>]>([
    ['failed', () => Promise.reject(new Error('storage is full'))],
    ['was interrupted', () => new Promise(() => undefined)],
  ])('the stored cursor does not pass a course whose write %s', async (_name, writeCourses) => {
    const { storage } = fixture.services;
    const { setItems } = storage;
    storage.setItems = (entries) =>
      entries[0][0].includes('/course/') ? writeCourses() : setItems(entries);
    await fixture.editRemotely({ title: 'Theirs' });
    fixture.library.stop();
    storage.setItems = setItems;

    await fixture.startApp();

    expect(fixture.getRecord().course.title).toBe('Theirs');
  });
});
