import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import { useFormatters } from '@/components/useFormatters';
import { SIZES } from '@/constants/theme';
import { useLayout } from '@/components/useLayout';
import type { Course } from '@/domain/course/types';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { calculateCourseTimes } from '@/domain/rules/calculateCourseTimes';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

/** In a narrower window the time would leave room for only one set tab. More sets need more room. */
const MIN_WINDOW_WIDTH_FOR_TIME = { portrait: 385, landscape: 800 };

function useLengthAndTime(course: Course): { length: string; seconds: number | null } {
  const { formatDistance } = useFormatters();
  const { width, isLandscape } = useLayout();
  const length = formatDistance(buildDogPath(course, course.activeSet).totalLength, course.units);
  const minWindowWidth = MIN_WINDOW_WIDTH_FOR_TIME[isLandscape ? 'landscape' : 'portrait'];
  const extraTabCount = Math.min(Math.max(course.numberSets.length - 2, 0), 2);
  const canShowTime =
    course.rules.speed !== null && width >= minWindowWidth + extraTabCount * SIZES.touchTarget;
  const seconds = canShowTime
    ? calculateCourseTimes(course, course.activeSet).standardSeconds
    : null;
  return { length, seconds };
}

/** The only part of the chip that renders on each frame of a drag. */
function LiveLabel(): string {
  const { t } = useTranslation();
  const course = useEditorStore((state) => state.previewCourse ?? state.course);
  const { length, seconds } = useLengthAndTime(course);
  return seconds === null ? length : t('editor.header.lengthAndTime', { length, seconds });
}

/** The length of the dog path and the standard course time. Both follow the finger during a drag. */
export default function LengthChip(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const { length, seconds } = useLengthAndTime(useEditorStore((state) => state.course));
  const label =
    seconds === null
      ? t('editor.header.pathLength', { length })
      : t('editor.header.pathLengthAndTime', { length, seconds });

  return (
    <Chip label={label} onPress={() => openSheet('courseTime')}>
      <LiveLabel />
    </Chip>
  );
}
