import { randomUUID } from 'node:crypto';

import { createInMemoryStorage } from '@/dev/createInMemoryStorage';
import { createCourseFixture, createCourseFixtures } from '@/dev/testing/courseFixtures';
import type { Course } from '@/domain/course/types';
import type { KeyValueStorage } from '@/platform/services';
import { StorageWriteError } from '@/platform/StorageWriteError';

import { CourseStore } from './CourseStore';

const COURSE = createCourseFixture();
const COURSE_KEY = `course/${COURSE.id}`;

let storedItems: Map<string, string>;
let isStorageFull: boolean;
let storage: KeyValueStorage;
let store: CourseStore;

async function loadStore(): Promise<CourseStore> {
  const loadedStore = new CourseStore(storage, randomUUID);
  await loadedStore.load();
  return loadedStore;
}

async function saveAndWait(course: Course): Promise<void> {
  store.saveCourse(course);
  await store.waitForWrites();
}

beforeEach(async () => {
  storedItems = new Map();
  isStorageFull = false;
  storage = createInMemoryStorage(storedItems, () => isStorageFull);
  store = await loadStore();
});

test('a saved course is pending and survives a restart', async () => {
  await saveAndWait(COURSE);

  expect((await loadStore()).getRecords()).toMatchObject([
    { course: { ...COURSE, editedAt: expect.any(String) }, syncState: 'pending' },
  ]);
});

test('saving in a library of 2,000 courses writes one key', async () => {
  await store.addCourses(createCourseFixtures(2000));
  const setItems = jest.spyOn(storage, 'setItems');

  await saveAndWait(COURSE);

  expect(setItems.mock.calls).toEqual([[[[COURSE_KEY, expect.any(String)]]]]);
});

test('adding a course never replaces one with the same id', async () => {
  store.saveCourse(COURSE);

  await store.addCourses([{ ...COURSE, title: 'Imported' }]);

  expect(store.getRecords()).toMatchObject([{ course: { title: 'Spring Cup' } }]);
});

test('deleting a course keeps its record and sets deletedAt', () => {
  store.saveCourse(COURSE);

  store.deleteCourse(COURSE.id);

  expect(store.getRecord(COURSE.id)?.course.deletedAt).toEqual(expect.any(String));
});

test('a deleted course can be restored', () => {
  store.saveCourse({ ...COURSE, deletedAt: '2027-04-17T10:00:00.000Z' });

  store.restoreCourse(COURSE.id);

  expect(store.getRecord(COURSE.id)?.course.deletedAt).toBeNull();
});

test('a failed load is reported and can be repeated', async () => {
  await saveAndWait(COURSE);
  jest.spyOn(storage, 'listKeys').mockRejectedValueOnce(new Error('database is locked'));
  store = new CourseStore(storage, randomUUID);
  await expect(store.load()).rejects.toThrow('database is locked');
  expect(store.status.getState().loadState).toBe('failed');

  await store.load();

  expect(store.getRecords()).toHaveLength(1);
});

describe('full storage', () => {
  test('keeps the edit in memory and reports it', async () => {
    isStorageFull = true;

    await saveAndWait(COURSE);

    expect(store.getRecord(COURSE.id)?.course.title).toBe('Spring Cup');
    expect(store.status.getState().unsavedIds).toEqual([COURSE.id]);
  });

  test('a retry never replaces a later edit with the one that failed', async () => {
    isStorageFull = true;
    await saveAndWait({ ...COURSE, title: 'First' });
    isStorageFull = false;

    store.saveCourse({ ...COURSE, title: 'Second' });
    await store.retryFailedWrites();

    expect((await loadStore()).getRecord(COURSE.id)?.course.title).toBe('Second');
    expect(store.status.getState().unsavedIds).toEqual([]);
  });

  test('ends an import after the last stored batch', async () => {
    const addition = store.addCourses(createCourseFixtures(250), () => (isStorageFull = true));

    await expect(addition).rejects.toThrow(StorageWriteError);
    expect(store.getRecords()).toHaveLength(100);
  });
});

describe('an unreadable record', () => {
  beforeEach(() => store.addCourses([COURSE, ...createCourseFixtures(2)]));

  test.each<[string, (value: string) => string]>([
    ['truncated JSON', (value) => value.slice(0, 50)],
    ['null', () => 'null'],
    ['a missing field', (value) => value.replace('"obstacles"', '"other"')],
    ['a newer format', (value) => value.replace('"formatVersion":1', '"formatVersion":2')],
  ])('with %s is kept and reported, and the others load', async (_name, damageValue) => {
    const damagedValue = damageValue(storedItems.get(COURSE_KEY) ?? '');
    storedItems.set(COURSE_KEY, damagedValue);

    store = await loadStore();

    expect(store.getRecords()).toHaveLength(2);
    expect(store.status.getState().unreadableIds).toEqual([COURSE.id]);
    expect(storedItems.get(COURSE_KEY)).toBe(damagedValue);
  });

  test('whose read fails does not hide the rest of its batch', async () => {
    jest.spyOn(storage, 'getItems').mockRejectedValue(new Error('row too big'));
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('row too big'));

    store = await loadStore();

    expect(store.getRecords()).toHaveLength(2);
  });

  test.each([
    ['its course is written again', () => saveAndWait(COURSE)],
    ['the report is dismissed', () => store.dismissUnreadableRecords()],
  ])('moves to an archive key when %s', async (_name, runAction) => {
    storedItems.set(COURSE_KEY, '{damaged');
    store = await loadStore();

    await runAction();

    expect(await storage.getItems(await storage.listKeys('unreadable/'))).toEqual(['{damaged']);
    expect((await loadStore()).status.getState().unreadableIds).toEqual([]);
  });
});
