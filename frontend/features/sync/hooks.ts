import { useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { LibrarySync, SyncStatus } from './engine/LibrarySync';
import type { CaptureThumbnail } from './engine/ThumbnailQueue';
import { LibrarySyncContext } from './LibrarySyncContext';

function useLibrarySync(): LibrarySync {
  const librarySync = useContext(LibrarySyncContext);
  if (!librarySync) throw new Error('useLibrarySync requires a LibraryProvider');
  return librarySync;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useLibrarySync().status);
}

export function useSyncActions(): Pick<LibrarySync, 'syncNow'> {
  return useLibrarySync();
}

/** Gives the thumbnail queue the function that renders a course as a PNG. */
export function useThumbnailCapture(capture: CaptureThumbnail): void {
  const { thumbnailQueue } = useLibrarySync();
  const captureWithLatestProps = useEffectEvent(capture);
  useEffect(
    () => thumbnailQueue.registerCapture((course) => captureWithLatestProps(course)),
    [thumbnailQueue],
  );
}

/** Keeps thumbnail captures off the UI thread while the calling component is mounted. */
export function usePauseThumbnails(): void {
  const { thumbnailQueue } = useLibrarySync();
  useEffect(() => thumbnailQueue.pause(), [thumbnailQueue]);
}

/** Uploads this course's thumbnail next, even from the editor, so that a shared link shows it. */
export function usePrioritizeThumbnail(courseId: string): void {
  const { thumbnailQueue } = useLibrarySync();
  useEffect(() => thumbnailQueue.prioritizeCourse(courseId), [courseId, thumbnailQueue]);
}
