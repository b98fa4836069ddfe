import { createFixtureId } from '@/dev/testing/courseFixtures';
import { SyncFixture } from '@/dev/testing/SyncFixture';

let fixture: SyncFixture;
let restoreBackup: () => void;

beforeEach(async () => {
  fixture = await SyncFixture.create();
  restoreBackup = fixture.server.createBackup(fixture.userId);
});

afterEach(() => fixture.dispose());

/** The first sync finds the new epoch, and the second uploads. */
async function syncAfterRestore(): Promise<void> {
  await fixture.syncNow();
  await jest.advanceTimersByTimeAsync(2000);
}

async function uploadTitles(...titles: string[]): Promise<void> {
  for (const title of titles) {
    fixture.editLocally({ title });
    await fixture.syncNow();
  }
}

test('a course edited after the backup is uploaded again without a conflict', async () => {
  await uploadTitles('Draft', 'Final');

  restoreBackup();
  await syncAfterRestore();

  expect(fixture.getServerCourses()).toMatchObject([{ title: 'Final' }]);
  expect(fixture.getRecord().syncState).toBe('synced');
});

test('a course created after the backup is uploaded again', async () => {
  fixture.editLocally({ id: createFixtureId(2), title: 'Final' });
  await fixture.syncNow();

  restoreBackup();
  await syncAfterRestore();

  expect(fixture.getServerCourses()).toMatchObject([{ title: 'Spring Cup' }, { title: 'Final' }]);
});

test("another device's edit that was pulled after the backup is uploaded again", async () => {
  await fixture.editRemotely({ title: 'Theirs' });

  restoreBackup();
  await syncAfterRestore();

  expect(fixture.getServerCourses()).toMatchObject([{ title: 'Theirs' }]);
});

test('a version number that another device has reused causes a conflict', async () => {
  await uploadTitles('Edited after the backup');
  restoreBackup();

  await fixture.editRemotely({ title: 'Edited after the restore' });
  await syncAfterRestore();

  expect(fixture.getRecord()).toMatchObject({
    syncState: 'conflict',
    course: { title: 'Edited after the backup' },
    serverCourse: { title: 'Edited after the restore', version: 2 },
  });
});

test('edits made between two restores conflict with the version in the newer backup', async () => {
  fixture.library.stop();
  await fixture.editRemotely({ title: 'In the newer backup' });
  const restoreNewerBackup = fixture.server.createBackup(fixture.userId);
  restoreBackup();
  await fixture.startApp();
  await uploadTitles('Draft', 'Between the restores');

  restoreNewerBackup();
  await syncAfterRestore();

  expect(fixture.getRecord()).toMatchObject({
    syncState: 'conflict',
    course: { title: 'Between the restores' },
    serverCourse: { title: 'In the newer backup' },
  });
});
