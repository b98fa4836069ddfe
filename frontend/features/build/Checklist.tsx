import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import CoordinateHeader from '@/components/position-list/CoordinateHeader';
import SelectionList from '@/components/position-list/SelectionList';
import TickProgress from '@/components/ticks/TickProgress';
import type { Ticks } from '@/components/ticks/useTicks';
import { listChecklistItems } from '@/domain/build/checklist';
import type { Course } from '@/domain/course/types';

import type { BuildSelection } from './buildSelection';
import ChecklistRow from './ChecklistRow';
import EquipmentSheet from './EquipmentSheet';

type Props = {
  course: Course;
  setNo: number;
  ticks: Ticks;
  selection: BuildSelection | null;
  onSelect: (selection: BuildSelection | null) => void;
};

export default function Checklist({
  course,
  setNo,
  ticks,
  selection,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isEquipmentOpen, setIsEquipmentOpen] = useState(false);
  const items = listChecklistItems(course, setNo);
  const hasNumbers = items.some(({ numbers }) => numbers.length > 0);
  const selectedIndex = items.findIndex(({ obstacle }) => obstacle.id === selection?.obstacleId);

  function toggleSelection(index: number): void {
    const { obstacle, numbers } = items[index];
    onSelect(
      index === selectedIndex ? null : { obstacleId: obstacle.id, number: numbers[0] ?? null },
    );
  }

  return (
    <>
      <TickProgress
        ticks={ticks}
        label={t('build.checklist.progress', {
          ticked: ticks.tickedKeys.size,
          total: ticks.itemCount,
        })}
      >
        <Chip
          icon="cube-outline"
          label={t('build.equipment.title')}
          onPress={() => setIsEquipmentOpen(true)}
        />
      </TickProgress>
      <SelectionList
        data={items}
        selectedIndex={selectedIndex}
        renderItem={({ item, index }) => (
          <ChecklistRow
            item={item}
            showNumbers={hasNumbers}
            ticks={ticks}
            isSelected={index === selectedIndex}
            onPress={() => toggleSelection(index)}
          />
        )}
        ListHeaderComponent={CoordinateHeader}
      />
      {isEquipmentOpen && (
        <EquipmentSheet obstacles={course.obstacles} onClose={() => setIsEquipmentOpen(false)} />
      )}
    </>
  );
}
