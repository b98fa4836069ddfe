import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import HeaderTitles from '@/components/HeaderTitles';
import { useFormatters } from '@/components/useFormatters';
import { usePageTitle } from '@/components/usePageTitle';
import { useSaveStatus } from '@/features/courses/store/hooks';

import { useEditorStore } from '../store/useEditorStore';

export default function EditorTitle(): ReactElement {
  const { t } = useTranslation();
  const { formatRingSize } = useFormatters();
  const courseId = useEditorStore((state) => state.course.id);
  const title = useEditorStore((state) => state.course.title);
  const width = useEditorStore((state) => state.course.width);
  const length = useEditorStore((state) => state.course.length);
  const units = useEditorStore((state) => state.course.units);
  const saveStatus = useSaveStatus(courseId);
  usePageTitle(title);

  return (
    <HeaderTitles
      isCompact
      title={title}
      subtitle={t(`editor.header.${saveStatus}`, {
        ringSize: formatRingSize({ width, length }, units),
      })}
      subtitleColor={saveStatus === 'failed' ? 'danger' : 'textSecondary'}
    />
  );
}
