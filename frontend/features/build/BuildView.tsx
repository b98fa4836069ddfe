import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import MapPanelScreen from '@/components/MapPanelScreen';
import MeasuringProvider from '@/components/measuring/MeasuringProvider';
import EmptyList from '@/components/position-list/EmptyList';
import SegmentedControl from '@/components/SegmentedControl';
import { useTicks } from '@/components/ticks/useTicks';
import { useKeepScreenAwake } from '@/components/useKeepScreenAwake';
import { getPlacementKey } from '@/domain/build/getPlacementKey';
import type { Course } from '@/domain/course/types';
import { resolveSetNo } from '@/domain/numbering/numberSets';

import BuildHeader from './BuildHeader';
import BuildMap from './BuildMap';
import { resolveSelection, type BuildSelection } from './buildSelection';
import Checklist from './Checklist';
import NumberList from './NumberList';

const TABS = ['numbers', 'checklist'] as const;

type Props = {
  course: Course;
  /** The storage key of the checklist's ticks. */
  storageKey: string;
  /** Shown above the list. */
  notice?: ReactNode;
  /** Replaces the default back action. */
  onBack?: () => void;
  onSetChange?: (setNo: number) => void;
  /** Offered while the course has no obstacles. */
  onOpenEditor?: () => void;
};

/** The whole Build mode screen. It needs neither an account nor the course store. */
export default function BuildView({
  course,
  storageKey,
  notice,
  onBack,
  onSetChange,
  onOpenEditor,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number]>('numbers');
  const [chosenSetNo, setChosenSetNo] = useState(course.activeSet);
  const [chosenSelection, setChosenSelection] = useState<BuildSelection | null>(null);
  const ticks = useTicks(storageKey, course.obstacles.map(getPlacementKey));
  useKeepScreenAwake();

  const hasNumbers = course.numberSets.some(({ entries }) => entries.length > 0);
  const tab = hasNumbers ? chosenTab : 'checklist';
  const setNo = resolveSetNo(course, chosenSetNo);
  const selection = chosenSelection && resolveSelection(chosenSelection, course, setNo);
  const placedObstacleIds = course.obstacles
    .filter((obstacle) => ticks.tickedKeys.has(getPlacementKey(obstacle)))
    .map((obstacle) => obstacle.id);

  function changeSet(newSetNo: number): void {
    setChosenSetNo(newSetNo);
    onSetChange?.(newSetNo);
  }

  function selectFromMap(newSelection: BuildSelection): void {
    setChosenSelection(newSelection);
    if (newSelection.number === null) setChosenTab('checklist');
  }

  function renderList(): ReactElement {
    if (course.obstacles.length === 0) {
      const action = onOpenEditor && { label: t('build.openEditor'), onPress: onOpenEditor };
      return (
        <EmptyList
          title={t('build.emptyTitle')}
          message={t('build.emptyMessage')}
          action={action}
        />
      );
    }
    const listProps = { course, setNo, selection, onSelect: setChosenSelection };
    return tab === 'numbers' ? (
      <NumberList key={setNo} onOpenChecklist={() => setChosenTab('checklist')} {...listProps} />
    ) : (
      <Checklist ticks={ticks} {...listProps} />
    );
  }

  return (
    <MeasuringProvider course={course}>
      <MapPanelScreen
        ringSize={course}
        header={
          <BuildHeader course={course} setNo={setNo} onSetChange={changeSet} onBack={onBack} />
        }
        map={
          <BuildMap
            course={course}
            setNo={setNo}
            selection={selection}
            fadedObstacleIds={tab === 'checklist' ? placedObstacleIds : []}
            onSelect={selectFromMap}
          />
        }
        notice={notice}
        tabs={
          hasNumbers && (
            <SegmentedControl
              label={t('build.tabs.label')}
              optionRole="tab"
              options={TABS.map((value) => ({ value, label: t(`build.tabs.${value}`) }))}
              value={tab}
              onChange={setChosenTab}
            />
          )
        }
      >
        {renderList()}
      </MapPanelScreen>
    </MeasuringProvider>
  );
}
