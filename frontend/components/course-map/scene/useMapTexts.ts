import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/components/useFormatters';
import { convertToMeasuredPoint, type MeasuringOrigin } from '@/domain/build/measuringOrigin';
import type { Course, Point } from '@/domain/course/types';

import type { MapTexts } from './types';

export function useMapTexts(
  { width, length, units }: Course,
  rulerOrigin: MeasuringOrigin,
): MapTexts {
  const { t } = useTranslation();
  const { formatDistanceValue } = useFormatters();

  function formatLength(metres: number): string {
    return formatDistanceValue(metres, units);
  }

  function formatCoordinates(point: Point): string {
    const { x, y } = convertToMeasuredPoint(point, { width, length }, rulerOrigin);
    return `${formatLength(x)} / ${formatLength(y)}`;
  }

  return {
    captions: { start: t('common.obstacles.start'), finish: t('common.obstacles.finish') },
    formatLength,
    formatCoordinates,
  };
}
