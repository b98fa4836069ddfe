import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasuring } from '@/components/measuring/useMeasuring';
import PositionRow from '@/components/position-list/PositionRow';
import TickCheckbox from '@/components/ticks/TickCheckbox';
import type { Ticks } from '@/components/ticks/useTicks';
import type { ChecklistItem } from '@/domain/build/checklist';
import { isHeavyObstacle } from '@/domain/build/equipment';
import { getPlacementKey } from '@/domain/build/getPlacementKey';

type Props = {
  item: ChecklistItem;
  /** False if the set has no numbers at all, as in a crew copy. */
  showNumbers: boolean;
  ticks: Ticks;
  isSelected: boolean;
  onPress: () => void;
};

export default function ChecklistRow({
  item,
  showNumbers,
  ticks,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatEquipment, formatPosition, labelObstacleEnds } = useMeasuring();
  const { obstacle, numbers } = item;
  const name = formatEquipment(obstacle);
  const numbersLabel =
    numbers.length > 0
      ? t('build.checklist.numbers', { count: numbers.length, numbers: numbers.join(', ') })
      : t('build.checklist.noNumber');
  const captionParts = [
    showNumbers && numbersLabel,
    isHeavyObstacle(obstacle) && t('build.equipment.heavy'),
  ];

  return (
    <PositionRow
      checkbox={
        <TickCheckbox
          ticks={ticks}
          itemKey={getPlacementKey(obstacle)}
          label={t('build.checklist.tick', { name, position: formatPosition(obstacle) })}
        />
      }
      title={name}
      caption={captionParts.filter(Boolean).join(' · ')}
      point={obstacle}
      details={labelObstacleEnds(obstacle)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
