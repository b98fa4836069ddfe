import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '@/components/Badge';
import Chip from '@/components/Chip';
import { useFormatters } from '@/components/useFormatters';
import { useLayout } from '@/components/useLayout';
import { planChangeover } from '@/domain/compare/planChangeover';
import { summarizeChangeover } from '@/domain/compare/summarizeChangeover';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

/** A shorter window has no room for a touch target here. The menu opens the same sheet. */
const MIN_WINDOW_HEIGHT_FOR_BUTTON = 760;

/** The cost of the changeover from the underlay. It follows the committed course, not a drag. */
export default function NestingChip(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { height } = useLayout();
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
  const appearance = {
    icon: 'layers',
    tone: 'selection',
    label: t('editor.nesting.cost', cost),
    style: styles.chip,
  } as const;
  if (height < MIN_WINDOW_HEIGHT_FOR_BUTTON) return <Badge {...appearance} />;
  return (
    <Chip
      {...appearance}
      accessibilityLabel={t('editor.nesting.costDescription', cost)}
      onPress={() => openSheet('nesting')}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});
