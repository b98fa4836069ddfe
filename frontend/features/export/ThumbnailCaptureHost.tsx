import type { ReactElement } from 'react';

import CourseThumbnail from '@/components/course-map/CourseThumbnail';
import { useThumbnailCapture } from '@/features/sync/hooks';

import { useOffscreenCapture } from './useOffscreenCapture';

const THUMBNAIL_PIXEL_WIDTH = 600;

/** Renders the thumbnails that sync uploads. Mount it once, inside `LibraryProvider`. */
export default function ThumbnailCaptureHost(): ReactElement | null {
  const { capturePng, captureView } = useOffscreenCapture(THUMBNAIL_PIXEL_WIDTH);

  useThumbnailCapture((course) =>
    capturePng((width) => (
      <CourseThumbnail
        course={course}
        width={width}
        height={Math.round((width * course.length) / course.width)}
      />
    )),
  );

  return captureView;
}
