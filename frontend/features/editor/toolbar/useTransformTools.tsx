import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/components/useFormatters';

import { getNudgeDistance, ROTATION_STEP_DEGREES, SCREEN_AXES } from '../store/screenDirections';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import RotationIcon from './RotationIcon';
import type { Tool } from './tool';

const NUDGES = [
  { direction: 'left', icon: 'arrow-back' },
  { direction: 'up', icon: 'arrow-up' },
  { direction: 'down', icon: 'arrow-down' },
  { direction: 'right', icon: 'arrow-forward' },
] as const;

/** Degrees, anticlockwise. */
const ROTATIONS = [90, ROTATION_STEP_DEGREES, -ROTATION_STEP_DEGREES, -90];

type TransformTools = Record<'move' | 'rotate' | 'flip' | 'copyAndDelete', Tool[]>;

/** The tools that act on the selected obstacles, for both the toolbar and the inspector. */
export function useTransformTools(): TransformTools {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { nudgeSelection, rotateSelection, flipSelection, copySelection, deleteSelection } =
    useEditorActions();
  const units = useEditorStore((state) => state.course.units);
  const [isLargeStep, setIsLargeStep] = useState(false);
  const stepText = formatDistance(getNudgeDistance(units, isLargeStep), units);

  return {
    move: [
      ...NUDGES.map(({ direction, icon }) => ({
        id: direction,
        icon,
        label: t(`editor.tools.directions.${direction}`),
        accessibilityLabel: t(`editor.tools.nudge.${direction}`),
        onPress: () => nudgeSelection(direction, isLargeStep),
      })),
      {
        id: 'step',
        icon: isLargeStep ? 'footsteps' : 'footsteps-outline',
        label: stepText,
        accessibilityLabel: t('editor.tools.nudgeStep', { distance: stepText }),
        onPress: () => setIsLargeStep(!isLargeStep),
      },
    ],
    rotate: ROTATIONS.map((rotation) => {
      const degrees = Math.abs(rotation);
      const isClockwise = rotation < 0;
      return {
        id: String(rotation),
        icon: <RotationIcon isClockwise={isClockwise} />,
        label: `${degrees}°`,
        accessibilityLabel: isClockwise
          ? t('editor.tools.rotateClockwise', { degrees })
          : t('editor.tools.rotateAnticlockwise', { degrees }),
        onPress: () => rotateSelection(rotation),
      };
    }),
    flip: SCREEN_AXES.map((axis) => ({
      id: axis,
      icon: `swap-${axis}`,
      label: t(`editor.tools.axes.${axis}`),
      accessibilityLabel: t(`editor.tools.flipAlong.${axis}`),
      onPress: () => flipSelection(axis),
    })),
    copyAndDelete: [
      { id: 'copy', icon: 'copy-outline', label: t('editor.tools.copy'), onPress: copySelection },
      {
        id: 'delete',
        icon: 'trash-outline',
        label: t('common.delete'),
        color: 'danger',
        onPress: deleteSelection,
      },
    ],
  };
}
