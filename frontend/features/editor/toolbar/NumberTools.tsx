import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canSwitchEntrySide, setTurnDirection } from '@/domain/numbering/passageOptions';

import { getSelectedEntry } from '../store/selection';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import { useSwitchEntrySide } from '../useSwitchEntrySide';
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
  const switchEntrySide = useSwitchEntrySide();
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
      isDisabled: !canSwitchEntrySide(currentCourse, entry),
      onPress: () => switchEntrySide(entry),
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
