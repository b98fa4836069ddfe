import type { TFunction } from 'i18next';

import { getLatestObstacle } from '@/domain/compare/obstaclePairing';
import type { ChangeoverStep } from '@/domain/compare/planChangeover';
import type { MeasuringFormatters } from '@/features/build/measuring/createMeasuringFormatters';

/** "Move 3.2 m" */
export function describeAction(
  step: ChangeoverStep,
  measuring: MeasuringFormatters,
  t: TFunction,
): string {
  switch (step.action) {
    case 'move':
      return t(`compare.plan.actions.${step.needsBending ? 'moveAndBend' : 'move'}`, {
        distance: measuring.formatLength(step.distance),
      });
    case 'turn':
      return t(
        `compare.plan.actions.${step.turnAngle > 0 ? 'turnAnticlockwise' : 'turnClockwise'}`,
        {
          angle: Math.round(Math.abs(step.turnAngle)),
        },
      );
    case 'bend':
      return t(`compare.plan.actions.${step.turnAngle === 0 ? 'bend' : 'bendAndTurn'}`);
    default:
      return t(`compare.plan.actions.${step.action}`);
  }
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
    action: describeAction(step, measuring, t),
    position: measuring.formatPosition(obstacle),
  };
  return step.action === 'move'
    ? t('compare.plan.text.stepBetween', {
        ...values,
        oldPosition: measuring.formatPosition(step.source),
      })
    : t('compare.plan.text.stepAt', values);
}
