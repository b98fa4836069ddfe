import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import { useMeasuring } from '@/components/measuring/useMeasuring';
import PositionRow from '@/components/position-list/PositionRow';
import type { ObstacleChange } from '@/domain/compare/compareCourses';
import { getLatestObstacle } from '@/domain/compare/obstaclePairing';
import { exceedsAngleTolerance, exceedsPositionTolerance } from '@/domain/compare/tolerances';

import ChangeBadge from './ChangeBadge';
import { getSymbolColor, type ChangeSymbol } from './changeStyles';

const BADGE_RADIUS = 15;

type Props = {
  change: ObstacleChange;
  symbol: ChangeSymbol;
  isSelected: boolean;
  onPress: () => void;
};

export default function ChangeRow({ change, symbol, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatEquipment, formatLength, labelObstacleEnds } = useMeasuring();
  const obstacle = getLatestObstacle(change);

  function listDifferences(): string[] {
    if (change.status === 'added' || change.status === 'removed')
      return [t(`compare.changes.${change.status}`)];
    const { distance, turnAngle, isBendChanged, isLengthChanged } = change;
    return [
      exceedsPositionTolerance(distance) &&
        t('compare.changes.moved', { distance: formatLength(distance) }),
      exceedsAngleTolerance(turnAngle) &&
        t('compare.changes.turned', { angle: Math.round(Math.abs(turnAngle)) }),
      isBendChanged && t('compare.changes.bendChanged'),
      isLengthChanged && t('compare.changes.lengthChanged'),
    ].filter((difference) => difference !== false);
  }

  const [mainDifference, ...otherDifferences] = listDifferences();
  const ends = change.target ? labelObstacleEnds(change.target) : [];
  const oldPositions =
    symbol === 'moved' && change.source
      ? [{ label: t('compare.oldPosition'), point: change.source }]
      : [];

  return (
    <PositionRow
      icon={
        <Svg aria-hidden width={2 * BADGE_RADIUS} height={2 * BADGE_RADIUS}>
          <ChangeBadge
            symbol={symbol}
            screenX={BADGE_RADIUS}
            screenY={BADGE_RADIUS}
            radius={BADGE_RADIUS}
          />
        </Svg>
      }
      title={formatEquipment(obstacle)}
      status={{ label: mainDifference, color: getSymbolColor(symbol) }}
      caption={otherDifferences.join('\n')}
      point={obstacle}
      details={[...ends, ...oldPositions]}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
