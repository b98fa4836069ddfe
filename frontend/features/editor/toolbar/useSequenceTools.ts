import { useTranslation } from 'react-i18next';

import { reverseNumberSet } from '@/domain/numbering/numberSets';

import { getActiveEntries } from '../store/selection';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import type { Tool } from './tool';

/** The tools that change the sequence: for an insertion, the selected number, or the whole set. */
export function useSequenceTools(): Tool[] {
  const { t } = useTranslation();
  const { setInsertionNumber, deleteSelection, editActiveSet, openSheet } = useEditorActions();
  const number = useEditorStore((state) => state.selectedNumber);
  const isInserting = useEditorStore((state) => state.insertionNumber !== null);
  const canReverse = useEditorStore((state) => getActiveEntries(state).length > 1);

  if (isInserting) {
    return [
      {
        id: 'stopInserting',
        icon: 'checkmark-circle',
        label: t('editor.numbers.stopInserting'),
        color: 'selection',
        onPress: () => setInsertionNumber(null),
      },
    ];
  }
  if (number !== null) {
    return [
      {
        id: 'insert',
        icon: 'enter-outline',
        label: t('editor.numbers.insertShort'),
        accessibilityLabel: t('editor.numbers.insert', { number }),
        onPress: () => setInsertionNumber(number),
      },
      {
        id: 'remove',
        icon: 'backspace-outline',
        label: t('editor.numbers.removeShort'),
        accessibilityLabel: t('editor.numbers.remove', { number }),
        color: 'danger',
        onPress: deleteSelection,
      },
    ];
  }
  return [
    {
      id: 'reverse',
      icon: 'repeat',
      label: t('editor.sets.reverseShort'),
      isDisabled: !canReverse,
      onPress: () => editActiveSet(reverseNumberSet),
    },
    {
      id: 'setOptions',
      icon: 'albums-outline',
      label: t('editor.sets.options'),
      onPress: () => openSheet('set'),
    },
  ];
}
