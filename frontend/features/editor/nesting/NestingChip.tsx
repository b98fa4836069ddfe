import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import { useFormatters } from '@/components/useFormatters';
import { planChangeover } from '@/domain/compare/planChangeover';
import { summarizeChangeover } from '@/domain/compare/summarizeChangeover';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

/** The cost of the changeover from the underlay. It follows the committed course, not a drag. */
export default function NestingChip(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { openSheet } = useEditorActions();
  const course = useEditorStore((state) => state.course);
  const underlayCourse = useEditorStore((state) => state.underlayCourse);
  if (!underlayCourse) return null;

  const summary = summarizeChangeover(planChangeover(underlayCourse, course));
  const cost = {
    movedCount: summary.movedCount,
    heavyCount: summary.heavyMovedCount,
    distance: formatDistance(summary.totalMoveDistance, course.units),
  };
  return (
    <Chip
      icon="layers"
      tone="selection"
      label={t('editor.nesting.cost', cost)}
      accessibilityLabel={t('editor.nesting.costDescription', cost)}
      onPress={() => openSheet('nesting')}
    />
  );
}
