import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet, { type SheetAction } from '@/components/ActionSheet';
import { mirrorCourse } from '@/domain/editing/mirroring';

import { convertToMirrorAxis, SCREEN_AXES } from '../store/screenDirections';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';

export default function MirrorSheet(): ReactElement {
  const { t } = useTranslation();
  const { applyEdit, closeSheet } = useEditorActions();
  const isViewRotated = useEditorStore((state) => state.isViewRotated);
  const actions = SCREEN_AXES.map((axis): SheetAction => ({
    icon: `swap-${axis}`,
    label: t(`editor.mirror.${axis}`),
    onPress: () =>
      applyEdit((course) => mirrorCourse(course, convertToMirrorAxis(axis, isViewRotated))),
  }));
  return <ActionSheet title={t('editor.menu.mirror')} actions={actions} onClose={closeSheet} />;
}
