import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import MapPanelScreen from '@/components/MapPanelScreen';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import Notice from '@/components/Notice';
import SegmentedControl from '@/components/SegmentedControl';
import { useFormatters } from '@/components/useFormatters';
import { useKeepScreenAwake } from '@/components/useKeepScreenAwake';
import { SPACING } from '@/constants/theme';
import { compareCourses } from '@/domain/compare/compareCourses';
import { getEnclosingRingSize } from '@/domain/compare/ringSizes';
import type { Course } from '@/domain/course/types';

import ChangeList from './ChangeList';
import CompareHeader from './CompareHeader';
import { createChangeMarkers, createStepMarkers } from './map/changeMarkers';
import CompareMap from './map/CompareMap';
import PlanList from './plan/PlanList';
import { useChangeover } from './plan/useChangeover';

const TABS = ['changes', 'plan'] as const;

type Props = { sourceCourse: Course; targetCourse: Course; onSwap: () => void };

export default function CompareView({ sourceCourse, targetCourse, onSwap }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRingSize } = useFormatters();
  const { units } = useMeasuring();
  const [tab, setTab] = useState<(typeof TABS)[number]>('changes');
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const changeover = useChangeover(sourceCourse, targetCourse);
  const comparison = useMemo(
    () => compareCourses(sourceCourse, targetCourse),
    [sourceCourse, targetCourse],
  );
  useKeepScreenAwake();

  const markers =
    tab === 'plan'
      ? createStepMarkers(changeover.plan.steps, changeover.ticks.tickedKeys)
      : createChangeMarkers(comparison.changes);
  const planTitle = t('compare.plan.text.title', {
    source: sourceCourse.title,
    target: targetCourse.title,
  });
  const ringNote = comparison.isRingResized
    ? t('compare.ringResized', {
        sourceSize: formatRingSize(sourceCourse, units),
        targetSize: formatRingSize(targetCourse, units),
      })
    : null;
  const listProps = {
    notice:
      ringNote === null ? null : <Notice icon="resize" message={ringNote} style={styles.notice} />,
    selectedKey,
    onSelect: setSelectedKey,
  };

  return (
    <MapPanelScreen
      ringSize={getEnclosingRingSize(sourceCourse, targetCourse)}
      header={
        <CompareHeader
          sourceTitle={sourceCourse.title}
          targetTitle={targetCourse.title}
          onSwap={onSwap}
        />
      }
      map={
        <CompareMap
          sourceCourse={sourceCourse}
          targetCourse={targetCourse}
          markers={markers}
          workAreas={tab === 'plan' ? changeover.workAreas : []}
          selectedKey={selectedKey}
          onSelect={setSelectedKey}
        />
      }
      tabs={
        <SegmentedControl
          label={t('compare.tabs.label')}
          optionRole="tab"
          options={TABS.map((value) => ({ value, label: t(`compare.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'plan' ? (
        <PlanList
          key={sourceCourse.id}
          changeover={changeover}
          titleLines={ringNote === null ? [planTitle] : [planTitle, ringNote]}
          {...listProps}
        />
      ) : (
        <ChangeList key={sourceCourse.id} comparison={comparison} {...listProps} />
      )}
    </MapPanelScreen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
});
