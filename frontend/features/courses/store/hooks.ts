import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Course } from '@/domain/course/types';

import type { CourseRecord } from './courseRecord';
import type { CourseStore } from './CourseStore';
import { CourseStoreContext } from './CourseStoreContext';

type CourseActions = Pick<
  CourseStore,
  'saveCourse' | 'addCourses' | 'deleteCourse' | 'restoreCourse' | 'setActiveSet'
>;

export function useCourseStore(): CourseStore {
  const store = useContext(CourseStoreContext);
  if (!store) throw new Error('useCourseStore requires a LibraryProvider');
  return store;
}

export function useCourseActions(): CourseActions {
  return useCourseStore();
}

/** Also true after a failed load, which SyncNotices reports. */
export function useIsLibraryLoaded(): boolean {
  return useStore(useCourseStore().status, (status) => status.loadState !== 'loading');
}

/**
 * Every record, deleted courses included. A screen that is covered by another is updated when it
 * regains focus, so that the list under the editor adds nothing to the cost of an edit.
 */
export function useCourseRecords(): CourseRecord[] {
  const store = useCourseStore();
  const navigation = useContext(NavigationContext);
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribeWhileFocused, store.getRecords);
}

export function useCourseRecord(courseId: string | null | undefined): CourseRecord | undefined {
  const store = useCourseStore();
  return useSyncExternalStore(store.subscribe, () =>
    courseId ? store.getRecord(courseId) : undefined,
  );
}

/** Returns undefined for a missing or deleted course. */
export function useCourse(courseId: string | null | undefined): Course | undefined {
  const course = useCourseRecord(courseId)?.course;
  return course?.deletedAt ? undefined : course;
}

export function useUnsyncedCourseCount(): number {
  return useCourseRecords().filter((record) => record.syncState !== 'synced').length;
}

export function useSaveStatus(courseId: string): 'saved' | 'failed' {
  return useStore(useCourseStore().status, (status) =>
    status.unsavedIds.includes(courseId) ? 'failed' : 'saved',
  );
}
