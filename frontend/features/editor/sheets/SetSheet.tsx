import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet, { type SheetAction } from '@/components/ActionSheet';
import { COURSE_LIMITS } from '@/domain/course/limits';
import {
  canAddNumberSet,
  clearNumberSet,
  copyNumberSet,
  deleteNumberSet,
  listSetNumbers,
  reverseNumberSet,
} from '@/domain/numbering/numberSets';

import { getActiveEntries } from '../store/selection';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';

export default function SetSheet(): ReactElement {
  const { t } = useTranslation();
  const { editActiveSet, closeSheet } = useEditorActions();
  const course = useEditorStore((state) => state.course);
  const entryCount = getActiveEntries({ course }).length;
  const canCopy = canAddNumberSet(course);

  const actions: SheetAction[] = [
    {
      icon: 'copy-outline',
      label: t('editor.sets.copy'),
      description: canCopy
        ? undefined
        : t('editor.refusals.numberSetCount', { limit: COURSE_LIMITS.numberSetCount }),
      isDisabled: !canCopy,
      onPress: () => editActiveSet(copyNumberSet),
    },
    {
      icon: 'repeat',
      label: t('editor.sets.reverse'),
      description: t('editor.sets.reverseDescription'),
      isDisabled: entryCount < 2,
      onPress: () => editActiveSet(reverseNumberSet),
    },
    {
      icon: 'backspace-outline',
      label: t('editor.sets.clear'),
      isDisabled: entryCount === 0,
      onPress: () => editActiveSet(clearNumberSet),
    },
    {
      icon: 'trash-outline',
      label: t('editor.sets.delete'),
      description: t('editor.sets.deleteDescription'),
      isDestructive: true,
      isDisabled: listSetNumbers(course).length === 1,
      onPress: () => editActiveSet(deleteNumberSet),
    },
  ];
  return (
    <ActionSheet
      title={t('common.setName', { setNo: course.activeSet })}
      actions={actions}
      onClose={closeSheet}
    />
  );
}
