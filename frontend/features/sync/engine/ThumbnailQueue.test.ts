import { createCourseFixtures } from '@/dev/testing/courseFixtures';
import { SYNCED_COURSE, SyncFixture } from '@/dev/testing/SyncFixture';
import type { Course } from '@/domain/course/types';

const PNG = new Uint8Array([0x89, 0x50, 0x4e, 0x47]);
const THUMBNAIL_ROUTE = `PUT /courses/${SYNCED_COURSE.id}/thumbnail`;

let fixture: SyncFixture;
let capture: jest.Mock<Promise<Uint8Array>, [Course]>;

beforeEach(async () => {
  fixture = await SyncFixture.create();
  capture = jest.fn().mockResolvedValue(PNG);
  fixture.library.sync.thumbnailQueue.registerCapture(capture);
});

afterEach(() => fixture.dispose());

async function editAndWaitForThumbnail(title = 'Mine'): Promise<void> {
  fixture.editLocally({ title });
  await jest.advanceTimersByTimeAsync(5000);
}

function getServerThumbnail(): Uint8Array | undefined {
  return fixture.server.getThumbnail(fixture.userId, SYNCED_COURSE.id);
}

test('an uploaded course gets one thumbnail and stays synced', async () => {
  await editAndWaitForThumbnail();

  expect(getServerThumbnail()).toEqual(PNG);
  expect(capture).toHaveBeenCalledTimes(1);
  expect(fixture.getRecord().syncState).toBe('synced');
});

test('a pulled course is not captured', async () => {
  await fixture.editRemotely({ title: 'Theirs' });
  await jest.advanceTimersByTimeAsync(5000);

  expect(capture).not.toHaveBeenCalled();
});

test('a pause defers the capture until it ends', async () => {
  const resume = fixture.library.sync.thumbnailQueue.pause();
  await editAndWaitForThumbnail();
  expect(capture).not.toHaveBeenCalled();

  resume();
  await jest.advanceTimersByTimeAsync(500);

  expect(getServerThumbnail()).toEqual(PNG);
});

test('a prioritized course ignores a pause', async () => {
  fixture.library.sync.thumbnailQueue.pause();
  fixture.library.sync.thumbnailQueue.prioritizeCourse(SYNCED_COURSE.id);

  await editAndWaitForThumbnail();

  expect(getServerThumbnail()).toEqual(PNG);
});

test.each([
  ['upload', () => fixture.network.respondOnce(THUMBNAIL_ROUTE, 503)],
  ['capture', () => capture.mockRejectedValueOnce(new Error('capture failed'))],
])('a failed %s is retried after the next sync', async (_step, failOnce) => {
  failOnce();
  await editAndWaitForThumbnail();
  expect(getServerThumbnail()).toBeUndefined();

  await fixture.syncNow();
  await jest.advanceTimersByTimeAsync(500);

  expect(getServerThumbnail()).toEqual(PNG);
});

test('a stale thumbnail is uploaded after a restart', async () => {
  fixture.editLocally({ title: 'Mine' });
  await fixture.syncNow();

  await fixture.restartApp();
  fixture.library.sync.thumbnailQueue.registerCapture(capture);
  await jest.advanceTimersByTimeAsync(500);

  expect(getServerThumbnail()).toEqual(PNG);
});

test('an edit during an upload syncs, and is captured afterwards', async () => {
  const deliverResponse = fixture.network.delayNextResponse(THUMBNAIL_ROUTE);
  await editAndWaitForThumbnail('First');
  await editAndWaitForThumbnail('Second');
  expect(fixture.getServerCourses()).toMatchObject([{ title: 'Second' }]);

  deliverResponse();
  await jest.advanceTimersByTimeAsync(500);

  expect(capture.mock.calls).toMatchObject([[{ title: 'First' }], [{ title: 'Second' }]]);
});

test('after a large import, one course is captured every 10 s', async () => {
  const courses = createCourseFixtures(100);

  await fixture.library.store.addCourses(courses);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(capture).toHaveBeenCalledTimes(3);
});
