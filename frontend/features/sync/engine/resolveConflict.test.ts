import { SYNCED_COURSE, SyncFixture } from '@/dev/testing/SyncFixture';
import type { Course } from '@/domain/course/types';
import { StorageWriteError } from '@/platform/StorageWriteError';

import { resolveConflict, type ConflictChoice } from './resolveConflict';

const DELETION = { deletedAt: '2027-04-17T10:00:00.000Z' };

let fixture: SyncFixture;

beforeEach(async () => {
  fixture = await SyncFixture.create();
});

afterEach(() => fixture.dispose());

async function editOnBothSides(
  localChanges: Partial<Course>,
  remoteChanges: Partial<Course>,
): Promise<void> {
  fixture.editLocally(localChanges);
  await fixture.editRemotely(remoteChanges);
}

async function keepVersion(choice: ConflictChoice): Promise<void> {
  await resolveConflict(fixture.library.store, SYNCED_COURSE.id, choice, '(conflict copy)');
  await fixture.syncNow();
}

function listUndeletedServerTitles(): string[] {
  return fixture
    .getServerCourses()
    .flatMap(({ title, deletedAt }) => (deletedAt ? [] : title))
    .sort();
}

test.each<[string, Partial<Course>, Partial<Course>, ConflictChoice, string[]]>([
  [
    'two edits, keep mine',
    { title: 'Mine' },
    { title: 'Theirs' },
    'mine',
    ['Mine', 'Theirs (conflict copy)'],
  ],
  [
    'two edits, keep server',
    { title: 'Mine' },
    { title: 'Theirs' },
    'server',
    ['Mine (conflict copy)', 'Theirs'],
  ],
  ['deleted here, keep mine', DELETION, { title: 'Theirs' }, 'mine', ['Theirs (conflict copy)']],
  ['deleted here, keep server', DELETION, { title: 'Theirs' }, 'server', ['Theirs']],
  ['deleted on the server, keep mine', { title: 'Mine' }, DELETION, 'mine', ['Mine']],
  [
    'deleted on the server, keep server',
    { title: 'Mine' },
    DELETION,
    'server',
    ['Mine (conflict copy)'],
  ],
])(
  'every edit survives: %s',
  async (_name, localChanges, remoteChanges, choice, expectedTitles) => {
    await editOnBothSides(localChanges, remoteChanges);

    await keepVersion(choice);

    expect(listUndeletedServerTitles()).toEqual(expectedTitles);
  },
);

test('two deletes agree', async () => {
  await editOnBothSides({ deletedAt: '2027-04-18T08:00:00.000Z' }, DELETION);

  expect(fixture.library.store.getRecords()).toMatchObject([
    { syncState: 'synced', course: DELETION },
  ]);
});

test('two deletes of different contents keep both restorable', async () => {
  await editOnBothSides({ title: 'Mine', ...DELETION }, { title: 'Theirs', ...DELETION });
  await jest.advanceTimersByTimeAsync(1000);

  expect(fixture.getServerCourses()).toMatchObject([
    { title: 'Theirs', ...DELETION },
    { title: 'Mine', ...DELETION },
  ]);
});

test('deleting a course that conflicts with a deletion ends the conflict', async () => {
  await editOnBothSides({ title: 'Mine' }, DELETION);

  fixture.library.store.deleteCourse(SYNCED_COURSE.id);
  await jest.advanceTimersByTimeAsync(1000);

  expect(fixture.getRecord().syncState).toBe('synced');
});

test('the same edit on two devices is no conflict', async () => {
  await editOnBothSides({ title: 'Final' }, { title: 'Final' });

  expect(fixture.getRecord().syncState).toBe('synced');
});

test("a pull refreshes a conflict's server version and keeps the local one", async () => {
  await editOnBothSides({ title: 'Mine' }, { title: 'Theirs' });

  await fixture.editRemotely({ title: 'Theirs, later' });

  expect(fixture.getRecord()).toMatchObject({
    course: { title: 'Mine' },
    serverCourse: { title: 'Theirs, later' },
  });
});

test('the conflict stays if the copy cannot be stored', async () => {
  await editOnBothSides({ title: 'Mine' }, { title: 'Theirs' });
  fixture.services.setStorageFull(true);

  await expect(keepVersion('server')).rejects.toThrow(StorageWriteError);

  expect(fixture.library.store.getRecords()).toMatchObject([
    { syncState: 'conflict', course: { title: 'Mine' } },
  ]);
});

test('an edit made while the copy is being stored survives', async () => {
  await editOnBothSides({ title: 'Mine' }, { title: 'Theirs' });

  const resolution = keepVersion('server');
  fixture.editLocally({ title: 'Mine, later' });
  await resolution;

  expect(listUndeletedServerTitles()).toContain('Mine, later (conflict copy)');
});
