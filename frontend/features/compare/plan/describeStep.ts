import type { TFunction } from 'i18next';

import type { MeasuringFormatters } from '@/components/measuring/createMeasuringFormatters';
import { getLatestObstacle } from '@/domain/compare/obstaclePairing';
import type { ChangeoverStep } from '@/domain/compare/planChangeover';

/** ["Move 3.2 m", "Bend", "Turn 45° clockwise"]: everything that `step` needs, its action first. */
export function describeOperations(
  step: ChangeoverStep,
  measuring: MeasuringFormatters,
  t: TFunction,
): string[] {
  if (step.action === 'bringIn' || step.action === 'takeOut') {
    return [t(`compare.plan.actions.${step.action}`)];
  }
  const { action, distance, needsBending, turnAngle } = step;
  return [
    action === 'move' &&
      t('compare.plan.actions.move', { distance: measuring.formatLength(distance) }),
    needsBending && t('compare.plan.actions.bend'),
    turnAngle !== 0 &&
      t(`compare.plan.actions.${turnAngle > 0 ? 'turnAnticlockwise' : 'turnClockwise'}`, {
        angle: Math.round(Math.abs(turnAngle)),
      }),
  ].filter((operation) => operation !== false);
}

/** "Seesaw: Move 3.2 m, from 20.0 / 13.2 to 21.0 / 16.2" */
export function describeStep(
  step: ChangeoverStep,
  measuring: MeasuringFormatters,
  t: TFunction,
): string {
  const obstacle = getLatestObstacle(step);
  const values = {
    name: measuring.formatEquipment(obstacle),
    action: describeOperations(step, measuring, t).join(' · '),
    position: measuring.formatPosition(obstacle),
  };
  return step.action === 'move'
    ? t('compare.plan.text.stepBetween', {
        ...values,
        oldPosition: measuring.formatPosition(step.source),
      })
    : t('compare.plan.text.stepAt', values);
}
