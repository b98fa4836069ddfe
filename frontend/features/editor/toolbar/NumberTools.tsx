import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getEntryTraversal,
  setTurnDirection,
  switchEntrySide,
} from '@/domain/numbering/passageOptions';

import { getSelectedEntry } from '../store/selection';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import NumberBadge from './NumberBadge';
import RotationIcon from './RotationIcon';
import type { Tool } from './tool';
import ToolStrip from './ToolStrip';
import { useSequenceTools } from './useSequenceTools';

const TURN_SIDES = ['left', 'right'] as const;

export default function NumberTools(): ReactElement {
  const { t } = useTranslation();
  const { editActiveSet, openSheet } = useEditorActions();
  const sequenceTools = useSequenceTools();
  const currentCourse = useEditorStore((state) => state.course);
  const entry = useEditorStore(getSelectedEntry);

  const listTool: Tool = {
    id: 'sequence',
    icon: 'list',
    label: t('editor.numbers.title'),
    onPress: () => openSheet('sequence'),
  };
  if (!entry) return <ToolStrip tools={[listTool, ...sequenceTools]} />;

  const { number, turnDirection } = entry;
  const passageTools: Tool[] = [
    {
      ...listTool,
      icon: <NumberBadge number={number} />,
      label: t('editor.numbers.titleShort'),
      accessibilityLabel: t('editor.numbers.openSequence', { number }),
    },
    {
      id: 'otherSide',
      icon: 'swap-horizontal',
      label: t('editor.numbers.otherSideShort'),
      accessibilityLabel: t('editor.numbers.otherSide'),
      isDisabled: getEntryTraversal(currentCourse, entry) !== 'eitherWay',
      onPress: () => editActiveSet((course, setNo) => switchEntrySide(course, setNo, number)),
    },
    ...TURN_SIDES.map((side): Tool => ({
      id: side,
      role: 'switch',
      icon: <RotationIcon isClockwise={side === 'right'} />,
      label: t(`editor.numbers.turns.${side}`),
      accessibilityLabel: t(`editor.numbers.turnTo.${side}`),
      isSelected: side === turnDirection,
      onPress: () =>
        editActiveSet((course, setNo) =>
          setTurnDirection(course, setNo, number, side === turnDirection ? 'auto' : side),
        ),
    })),
  ];
  return <ToolStrip tools={[...passageTools, ...sequenceTools]} />;
}
