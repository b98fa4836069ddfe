import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Stepper from '@/components/Stepper';
import { useFormatters } from '@/components/useFormatters';
import type { Obstacle } from '@/domain/course/types';
import { reshapeObstacle } from '@/domain/editing/reshapeObstacle';
import { getObstacleCurve, getObstacleLength } from '@/domain/obstacles/centerLine';
import {
  TUNNEL_CURVE_RANGE,
  TUNNEL_LENGTH_RANGE,
  TUNNEL_LENGTH_STEP,
} from '@/domain/obstacles/tunnel';
import {
  getWeaveLength,
  getWeavePoleCount,
  WEAVE_POLE_COUNT_RANGE,
} from '@/domain/obstacles/weaves';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

const CURVE_STEP_DEGREES = 15;

type Props = { obstacle: Obstacle };

/** The pole count of weaves, or the length and bend of a tunnel. */
export default function ShapeFields({ obstacle }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { applyEdit } = useEditorActions();
  const units = useEditorStore((state) => state.course.units);

  function changeShape(changes: { length?: number; curve?: number }): void {
    applyEdit((course) => reshapeObstacle(course, obstacle.id, changes));
  }

  function describeCurve(curve: number): string {
    if (curve === 0) return t('editor.inspector.straight');
    return curve > 0
      ? t('editor.inspector.bendLeft', { degrees: curve })
      : t('editor.inspector.bendRight', { degrees: -curve });
  }

  if (obstacle.kind === 'weaves') {
    return (
      <Stepper
        {...WEAVE_POLE_COUNT_RANGE}
        label={t('editor.inspector.poleCount')}
        value={getWeavePoleCount(obstacle)}
        onChange={(poleCount) => changeShape({ length: getWeaveLength(poleCount) })}
      />
    );
  }
  if (obstacle.kind !== 'tunnel') return null;

  const tunnelLength = getObstacleLength(obstacle);
  const tunnelCurve = Math.round(getObstacleCurve(obstacle));
  return (
    <>
      <Stepper
        {...TUNNEL_LENGTH_RANGE}
        label={t('editor.inspector.length')}
        value={tunnelLength}
        valueText={formatDistance(tunnelLength, units)}
        step={TUNNEL_LENGTH_STEP}
        onChange={(length) => changeShape({ length })}
      />
      <Stepper
        {...TUNNEL_CURVE_RANGE}
        label={t('editor.inspector.bend')}
        value={tunnelCurve}
        valueText={describeCurve(tunnelCurve)}
        step={CURVE_STEP_DEGREES}
        // Rounding to a whole step lets a freely bent tunnel become straight again.
        onChange={(curve) =>
          changeShape({ curve: Math.round(curve / CURVE_STEP_DEGREES) * CURVE_STEP_DEGREES })
        }
      />
    </>
  );
}
