import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/components/useFormatters';
import type { Course } from '@/domain/course/types';

/** Returns the accessible name of a map of `course`. */
export function useMapDescription(course: Course): string {
  const { t } = useTranslation();
  const { formatRingSize } = useFormatters();
  return t('map.description', {
    count: course.obstacles.length,
    ringSize: formatRingSize(course, course.units),
  });
}
