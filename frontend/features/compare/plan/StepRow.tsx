import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasuring } from '@/components/measuring/useMeasuring';
import PositionRow from '@/components/position-list/PositionRow';
import TickCheckbox from '@/components/ticks/TickCheckbox';
import type { Ticks } from '@/components/ticks/useTicks';
import { getLatestObstacle, getPairingKey } from '@/domain/compare/obstaclePairing';
import type { ChangeoverStep } from '@/domain/compare/planChangeover';

import { getSymbolColor, STEP_SYMBOLS } from '../changeStyles';
import { describeOperations, describeStep } from './describeStep';

type Props = { step: ChangeoverStep; ticks: Ticks; isSelected: boolean; onPress: () => void };

export default function StepRow({ step, ticks, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const measuring = useMeasuring();
  const obstacle = getLatestObstacle(step);
  const [mainOperation, ...otherOperations] = describeOperations(step, measuring, t);
  const sourceLines =
    step.action === 'move'
      ? [t('compare.plan.from', { position: measuring.formatPosition(step.source) })]
      : [];

  return (
    <PositionRow
      checkbox={
        <TickCheckbox
          ticks={ticks}
          itemKey={getPairingKey(step)}
          label={t('compare.plan.tick', { step: describeStep(step, measuring, t) })}
        />
      }
      title={measuring.formatEquipment(obstacle)}
      status={{ label: mainOperation, color: getSymbolColor(STEP_SYMBOLS[step.action]) }}
      caption={[...sourceLines, ...otherOperations].join('\n')}
      point={obstacle}
      details={step.target ? measuring.labelObstacleEnds(step.target) : []}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
